import { clamp, meanBy } from 'es-toolkit/math';
import type { GraphContents, Point } from '@/types/graph';
import { LINK_LENGTH, simulate } from './forces';

const COOLING = 0.045;
const COLD = 0.01;
/** Enough for a new dot to find its place while the rest barely move. */
const GENTLE = 0.08;
/** When this share of the graph has changed, all of it is free to move. */
const UPHEAVAL = 0.4;
/** A tick of this many dots takes about one frame on a phone. */
const DOTS_A_SLICE = 300;
/** A graph smaller than this is not blown up to fill the screen. */
const LEAST_RADIUS = 110;
/** This share of the dots spreads over most of the ball; strays are drawn in to its rim. */
const BULK = 0.8;
const SPREAD = 1.35;

/** A new dot starts beside a neighbour that has a place; d3 scatters the others. */
function startingPoints({ edges }: GraphContents, known: (Point | undefined)[]) {
  const points = [...known];
  for (const [a, b] of edges) {
    const [newcomer, near] = known[a] ? [b, known[a]] : [a, known[b]];
    const aside = (turn: number) => (Math.sin(newcomer * turn + turn) * LINK_LENGTH) / 2;
    if (near) points[newcomer] ??= [near[0] + aside(1), near[1] + aside(2), near[2] + aside(5)];
  }
  return points;
}

/** Runs the forces until they rest, in slices. Before each it awaits `mayGoOn`. */
export async function settle(
  contents: GraphContents,
  known: (Point | undefined)[],
  changedEdges: number,
  mayGoOn: () => Promise<boolean>,
): Promise<Point[]> {
  const bodies = startingPoints(contents, known).map(([x, y, z] = [NaN, NaN, NaN], place) => ({
    x,
    y,
    z,
    hub: contents.dots[place]?.hub,
  }));
  const changes = 1 + changedEdges + known.filter((point) => !point).length;
  const simulation = simulate(bodies, contents.edges)
    .alpha(clamp(changes / bodies.length / UPHEAVAL, GENTLE, 1))
    .alphaDecay(COOLING);
  while (simulation.alpha() > COLD && (await mayGoOn())) {
    simulation.tick(Math.max(1, Math.floor(DOTS_A_SLICE / bodies.length)));
  }
  return bodies.map(({ x, y, z }) => [Math.round(x), Math.round(y), Math.round(z)]);
}

/** Centres the points and scales them into a ball of radius 1. */
export function intoUnitBall(points: Point[]): Point[] {
  const middle = (axis: 0 | 1 | 2) => meanBy(points, (point) => point[axis]);
  const [midX, midY, midZ] = [middle(0), middle(1), middle(2)];
  const centred = points.map(([x, y, z]): Point => [x - midX, y - midY, z - midZ]);
  const distances = centred.map((point) => Math.hypot(...point)).sort((a, b) => a - b);
  const radius = Math.max(LEAST_RADIUS, distances[Math.floor(distances.length * BULK)] ?? 0);
  return centred.map(([x, y, z]) => {
    const distance = Math.hypot(x, y, z) || 1;
    const scale = Math.tanh((SPREAD * distance) / radius) / distance;
    return [x * scale, y * scale, z * scale];
  });
}
