import {
  forceCollide,
  forceLink,
  forceManyBody,
  forceSimulation,
  forceX,
  forceY,
  forceZ,
} from 'd3-force-3d';
import { clamp, meanBy } from 'es-toolkit/math';
import { GRAPH } from '@/constants/graph';
import type { GraphContents, Point } from '@/types/graph';

const LINK_LENGTH = 60;
const REPULSION = { note: -90, hub: -330 };
const GRAVITY = 0.1;
/** Hubs keep nearer middle depth, where they are large enough to lead. */
const DEPTH_GRAVITY = { note: GRAVITY, hub: 0.35 };
/** The room that a hub and its notes take, as seen from the front. */
const HUB_ROOM = { least: 22, perLink: 5, most: 60 };
const DOT_ROOM = { note: 8, hub: 24 };
/** With more dots than this, there is no keeping them all apart. */
const ROOMY = 120;
const COOLING = 0.045;
const COLD = 0.01;
/** Enough for a new dot to find its place while the rest barely move. */
const GENTLE = 0.08;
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

/** Runs the forces until they rest, with a `pause` after each slice of the work. */
export async function settle(
  contents: GraphContents,
  known: (Point | undefined)[],
  changedEdges: number,
  pause: () => Promise<void>,
): Promise<Point[]> {
  const nodes = startingPoints(contents, known).map(([x, y, z] = [NaN, NaN, NaN], place) => ({
    ...{ x, y, z },
    hub: contents.dots[place]?.hub,
  }));
  type Node = (typeof nodes)[number];
  const each =
    ({ hub, note }: typeof REPULSION) =>
    (node: Node) =>
      node.hub ? hub : note;
  const links = contents.edges.map(([source, target]) => ({ source, target }));
  const changes = 1 + changedEdges + known.filter((point) => !point).length;
  /** Collides in two dimensions, so that these dots do not hide each other until the graph is turned. */
  function apartFromTheFront(among: Node[], room: (node: Node) => number) {
    const force = forceCollide(room).strength(0.5);
    force.initialize?.(among, simulation.randomSource(), 2);
    return (alpha: number) => force(alpha);
  }
  const mainHubs = nodes.slice(0, GRAPH.mainHubs).filter(({ hub }) => hub);
  const clusterRoom = ({ hub }: Node) =>
    Math.min(HUB_ROOM.most, HUB_ROOM.least + HUB_ROOM.perLink * (hub?.noteCount ?? 0));

  const simulation = forceSimulation(nodes, 3).stop();
  simulation
    .alpha(clamp((2.5 * changes) / nodes.length, GENTLE, 1))
    .alphaDecay(COOLING)
    .force('links', forceLink<Node>(links).distance(LINK_LENGTH))
    .force(
      'repulsion',
      forceManyBody<Node>()
        .theta(1.2)
        .distanceMin(LINK_LENGTH / 4)
        .strength(each(REPULSION)),
    )
    .force('hubsApart', apartFromTheFront(mainHubs, clusterRoom))
    .force('dotsApart', nodes.length > ROOMY ? null : apartFromTheFront(nodes, each(DOT_ROOM)))
    .force('x', forceX<Node>().strength(GRAVITY))
    .force('y', forceY<Node>().strength(GRAVITY))
    .force('z', forceZ<Node>().strength(each(DEPTH_GRAVITY)));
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
  const distances = centred.map((point) => Math.hypot(...point)).sort((a, b) => a - b);
  const radius = Math.max(LEAST_RADIUS, distances[Math.floor(distances.length * BULK)] ?? 0);
  return centred.map(([x, y, z]) => {
    const distance = Math.hypot(x, y, z) || 1;
    const scale = Math.tanh((SPREAD * distance) / radius) / distance;
    return [x * scale, y * scale, z * scale];
  });
}
