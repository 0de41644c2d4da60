import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { BEACON } from '@/constants/beacon';
import { colors } from '@/constants/colors';

const CANVAS = { width: '100%', height: '100%', viewBox: '-50 -50 100 100' };

interface Props {
  color: string;
}

export function BeaconHalo({ color }: Props) {
  const glow = useId();
  return (
    <Svg {...CANVAS}>
      <Defs>
        <RadialGradient id={glow}>
          {BEACON.glowStops.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={BEACON.glowRadius} fill={`url(#${glow})`} />
      {BEACON.rings.map(({ r, opacity }) => (
        <Circle
          key={r}
          r={r}
          fill="none"
          stroke={color}
          strokeOpacity={opacity}
          strokeWidth={BEACON.ringWidth}
        />
      ))}
    </Svg>
  );
}

export function BeaconMotes({ color }: Props) {
  return (
    <Svg {...CANVAS}>
      {BEACON.motes.map((mote) => (
        <Circle key={mote.cx} {...mote} fill={color} />
      ))}
    </Svg>
  );
}

export function BeaconCore({ color }: Props) {
  const shade = useId();
  return (
    <Svg {...CANVAS}>
      <Defs>
        <RadialGradient id={shade} cx="38%" cy="32%" fx="38%" fy="32%" r="75%">
          <Stop offset={0} stopColor={colors.white} />
          <Stop offset={0.4} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0.12} />
        </RadialGradient>
      </Defs>
      <Circle r={BEACON.coreRadius} fill={colors.ground} />
      <Circle r={BEACON.coreRadius} fill={`url(#${shade})`} />
    </Svg>
  );
}
