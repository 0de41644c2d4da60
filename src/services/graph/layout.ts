import { forceLink, forceManyBody, forceSimulation, forceX, forceY, forceZ } from 'd3-force-3d';
import { clamp, meanBy } from 'es-toolkit/math';
import type { GraphContents, Point } from '@/types/graph';

const LINK_LENGTH = 34;
const REPULSION = { note: -45, hub: -260 };
const GRAVITY = 0.06;
/** Hubs keep near the plane that faces the user at first, so that they do not hide each other. */
const HUB_FLATTENING = 0.3;
const COOLING = 0.045;
const COLD = 0.01;
/** Enough for a new dot to find its place while the rest barely move. */
const GENTLE = 0.08;
/** A tick of this many dots takes about one frame on a phone. */
const DOTS_A_SLICE = 300;
/** A graph smaller than this is not blown up to fill the screen. */
const LEAST_RADIUS = 130;
/** Under 1, it opens up the crowded middle at the cost of the sparse rim. */
const SPREAD = 0.72;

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

/** Runs the forces until they rest, with a `pause` after each slice of the work. */
export async function settle(
  contents: GraphContents,
  known: (Point | undefined)[],
  pause: () => Promise<void>,
): Promise<Point[]> {
  const nodes = startingPoints(contents, known).map(([x, y, z] = [NaN, NaN, NaN], place) => ({
    ...{ x, y, z },
    isHub: !!contents.dots[place]?.hub,
  }));
  type Node = (typeof nodes)[number];
  const links = contents.edges.map(([source, target]) => ({ source, target }));
  const newcomers = known.filter((point) => !point).length;
  const simulation = forceSimulation(nodes, 3)
    .stop()
    .alpha(clamp((4 * (newcomers + 1)) / nodes.length, GENTLE, 1))
    .alphaDecay(COOLING)
    .force('links', forceLink<Node>(links).distance(LINK_LENGTH))
    .force(
      'repulsion',
      forceManyBody<Node>()
        .theta(1.2)
        .distanceMin(LINK_LENGTH / 4)
        .strength(({ isHub }) => (isHub ? REPULSION.hub : REPULSION.note)),
    )
    .force('x', forceX<Node>().strength(GRAVITY))
    .force('y', forceY<Node>().strength(GRAVITY))
    .force(
      'z',
      forceZ<Node>().strength(({ isHub }) => (isHub ? HUB_FLATTENING : GRAVITY)),
    );
  while (simulation.alpha() > COLD) {
    await pause();
    simulation.tick(Math.max(1, Math.floor(DOTS_A_SLICE / nodes.length)));
  }
  return nodes.map(({ x, y, z }) => [Math.round(x), Math.round(y), Math.round(z)]);
}

/** Centres the points and scales them into a ball of radius 1. */
export function intoUnitBall(points: Point[]): Point[] {
  const middle = (axis: 0 | 1 | 2) => meanBy(points, (point) => point[axis]);
  const [midX, midY, midZ] = [middle(0), middle(1), middle(2)];
  const centred = points.map(([x, y, z]): Point => [x - midX, y - midY, z - midZ]);
  const radius = Math.max(LEAST_RADIUS, ...centred.map((point) => Math.hypot(...point)));
  return centred.map(([x, y, z]) => {
    const distance = Math.hypot(x, y, z) || 1;
    const scale = (distance / radius) ** SPREAD / distance;
    return [x * scale, y * scale, z * scale];
  });
}
