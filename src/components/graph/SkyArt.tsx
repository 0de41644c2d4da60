import { memo, useId } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { GRAPH, HUB_GLOW } from '@/constants/graph';
import { ENTITY_LOOKS } from '@/constants/looks';
import type { Spot } from '@/services/graph/camera';
import { linkPaths, notePaths, PATH_UNIT } from '@/services/graph/paths';
import type { Edge, Frame } from '@/types/graph';

const FARTHEST_HUB_OPACITY = 0.5;

const HubGlows = memo(function HubGlows({ id }: { id: string }) {
  return (
    <Defs>
      {Object.entries(ENTITY_LOOKS).map(([type, { color }]) => (
        <RadialGradient key={type} id={id + type}>
          {HUB_GLOW.stops.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      ))}
    </Defs>
  );
});

export function SkyArt({ spots, edges, frame }: { spots: Spot[]; edges: Edge[]; frame: Frame }) {
  const glow = useId();
  return (
    <Svg width={frame.width} height={frame.height}>
      <HubGlows id={glow} />
      <G transform={`scale(${PATH_UNIT})`}>
        {linkPaths(spots, edges).map(({ opacity, d }) => (
          <Path
            key={opacity}
            d={d}
            fill="none"
            stroke={colors.violetText}
            strokeOpacity={opacity}
            strokeWidth={GRAPH.linkWidth / PATH_UNIT}
          />
        ))}
        {notePaths(spots).map(({ key, color, opacity, d }) => (
          <Path key={key} d={d} fill={color} fillOpacity={opacity} />
        ))}
      </G>
      {spots.map(
        ({ dot: { hub }, x, y, radius, nearness }) =>
          hub && (
            <Circle
              key={hub.id}
              cx={x}
              cy={y}
              r={radius * HUB_GLOW.reach}
              fill={`url(#${glow}${hub.type})`}
              opacity={Math.min(1, FARTHEST_HUB_OPACITY + nearness)}
            />
          ),
      )}
    </Svg>
  );
}
