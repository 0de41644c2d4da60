import { minBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { GRAPH, HUB_GLOW } from '@/constants/graph';
import { size } from '@/constants/theme';
import type { Dot, Frame } from '@/types/graph';
import { shorten } from '../text/shorten';
import type { Spot } from './camera';

const MOST_LABELS = 16;
/** Notes show their titles too, once no more dots than this are in view. */
const FEW_DOTS = 24;
const DOUBLE_WIDTH = /[\u1100-\ud7ff\uf900-\uffef]/g;

interface Box extends Frame {
  left: number;
  top: number;
}

export interface Label {
  spot: Spot;
  text: string;
  box: Box;
}

const overlap = (a: Box, b: Box) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

const around = ({ x, y, radius }: Pick<Spot, 'x' | 'y' | 'radius'>): Box => ({
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

/** Its label below the dot, and then above it. */
function placesFor(spot: Spot, frame: Frame): Label[] {
  const { characterWidth, height, gap, longest } = GRAPH.label;
  const text = shorten(spot.dot.hub ? spot.dot.hub.name : spot.dot.note.title, longest);
  const width = text.replace(DOUBLE_WIDTH, '..').length * characterWidth + 2 * gap;
  const left = clamp(spot.x - width / 2, gap, frame.width - width - gap);
  const clearance = spot.radius * HUB_GLOW.ringReach + gap;
  return [spot.y + clearance, spot.y - clearance - height]
    .filter((top) => top >= 0 && top + height <= frame.height)
    .map((top) => ({ spot, text, box: { left, top, width, height } }));
}

/** Labels for the leading dots in view. One that would cover a label or a larger hub is left out. */
export function placeLabels(spots: Spot[], frame: Frame): Label[] {
  const inView = spots.filter(({ x, y }) => x > 0 && y > 0 && x < frame.width && y < frame.height);
  const named = inView.length <= FEW_DOTS ? inView : inView.filter(({ dot }) => dot.hub);
  const taken = named
    .slice(0, MOST_LABELS)
    .filter(({ dot }) => dot.hub)
    .map(around);
  const labels: Label[] = [];
  for (const spot of named) {
    if (labels.length === MOST_LABELS) break;
    const free = placesFor(spot, frame).filter(
      ({ box }) => !labels.some((other) => overlap(box, other.box)),
    );
    const clear = free.find(({ box }) => !taken.some((hub) => overlap(box, hub)));
    const label =
      clear ??
      free.find(
        ({ box }) => spot.dot.hub && !labels.some((other) => overlap(box, around(other.spot))),
      );
    if (label) labels.push(label);
  }
  return labels;
}

/** What a tap means: the label under it, or else the nearest dot within a thumb's reach. */
export function dotAt(tap: { x: number; y: number }, spots: Spot[], labels: Label[]): Dot | null {
  const gapTo = ({ x, y, radius }: Spot) => Math.hypot(x - tap.x, y - tap.y) - radius;
  const nearest = minBy(spots, gapTo);
  const label = labels.find(({ box }) => overlap(box, around({ ...tap, radius: 0 })));
  return (
    (label?.spot ?? (nearest && gapTo(nearest) < size.target / 2 ? nearest : null))?.dot ?? null
  );
}
