import { DEPTH_OPACITY, NOTE_HALOS } from '@/constants/graph';
import { KIND_LOOKS } from '@/constants/looks';
import type { Edge } from '@/types/graph';
import type { Spot } from './camera';

const BANDS = DEPTH_OPACITY.dots.length;
/** Beyond this many, links fade so that the dots still lead. */
const FULL_STRENGTH_LINKS = 100;

const bandOf = (nearness: number) => Math.min(BANDS - 1, Math.floor(nearness * BANDS));

/** Paths are written in whole tenths of a point, since fractions are slow to print and to parse. */
export const PATH_UNIT = 0.1;
const units = (points: number) => Math.round(points / PATH_UNIT);

function disc({ x, y }: Spot, radius: number): string {
  const r = units(radius);
  const half = `a${r} ${r} 0 1 0 `;
  return `M${units(x) - r} ${units(y)}${half}${2 * r} 0${half}${-2 * r} 0`;
}

/** The links as one path for each band of depth. */
export function linkPaths(spots: Spot[], edges: Edge[]) {
  const ends = spots.map(({ x, y }) => `${units(x)} ${units(y)}`);
  const thinning = Math.min(1, (FULL_STRENGTH_LINKS / edges.length) ** 0.4);
  const paths = DEPTH_OPACITY.links.map((opacity) => ({ opacity: opacity * thinning, d: '' }));
  for (const edge of edges) {
    const nearness = ((spots[edge[0]]?.nearness ?? 0) + (spots[edge[1]]?.nearness ?? 0)) / 2;
    const path = paths[bandOf(nearness)];
    if (path) path.d += `M${ends[edge[0]]}L${ends[edge[1]]}`;
  }
  return paths.filter(({ d }) => d);
}

/** The notes as a few paths for each colour, so that a frame changes dozens of views, not hundreds. */
export function notePaths(spots: Spot[]) {
  const opacities = [...NOTE_HALOS.map(({ opacity }) => opacity), ...DEPTH_OPACITY.dots];
  const layersByColor: Record<string, string[]> = {};
  for (const spot of spots) {
    if (!spot.dot.note) continue;
    const layers = (layersByColor[KIND_LOOKS[spot.dot.note.kind].color] ??= opacities.map(
      () => '',
    ));
    const band = bandOf(spot.nearness);
    // The farther a dot, the fewer of the brighter halos it has.
    NOTE_HALOS.forEach(({ reach }, layer) => {
      if (layer <= band + 1) layers[layer] += disc(spot, spot.radius * reach);
    });
    layers[NOTE_HALOS.length + band] += disc(spot, spot.radius);
  }
  return opacities.flatMap((opacity, layer) =>
    Object.entries(layersByColor).flatMap(([color, layers]) =>
      layers[layer] ? { key: `${color} ${layer}`, color, opacity, d: layers[layer] } : [],
    ),
  );
}
