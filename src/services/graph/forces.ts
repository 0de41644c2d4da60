import {
  forceCollide,
  forceLink,
  forceManyBody,
  forceSimulation,
  forceX,
  forceY,
  forceZ,
} from 'd3-force-3d';
import { GRAPH } from '@/constants/graph';
import type { Dot, Edge } from '@/types/graph';

type Body = { x: number; y: number; z: number; hub: Dot['hub'] };

const byType = (note: number, hub: number) => (body: Body) => (body.hub ? hub : note);

export const LINK_LENGTH = 60;
/** Hubs are pulled in harder, so that their notes have room on the rim's side too. */
const gravity = byType(0.085, 0.2);
/** Hubs keep nearer middle depth, where they are large enough to lead. */
const depthGravity = byType(0.1, 0.35);
const repulsion = byType(-90, -330);
/** Coarser than d3's own, which saves time and does not show. */
const APPROXIMATION = 1.2;
const dotRoom = byType(8, 24);
const clusterRoom = ({ hub }: Body) => Math.min(LINK_LENGTH, 22 + 5 * (hub?.noteCount ?? 0));
/** With more dots than this, there is no keeping them all apart. */
const MOST_KEPT_APART = 120;

/** A stopped simulation, which moves the bodies each time that it is ticked. */
export function simulate(bodies: Body[], edges: Edge[]) {
  const simulation = forceSimulation(bodies, 3).stop();
  /** Collides in two dimensions, so that these do not hide each other until the graph is turned. */
  function apartFromTheFront(among: Body[], room: (body: Body) => number) {
    const force = forceCollide(room).strength(0.5);
    force.initialize?.(among, simulation.randomSource(), 2);
    return (alpha: number) => force(alpha);
  }
  const links = edges.map(([source, target]) => ({ source, target }));
  const mainHubs = bodies.slice(0, GRAPH.mainHubs).filter(({ hub }) => hub);
  const pushing = forceManyBody<Body>().strength(repulsion).theta(APPROXIMATION);
  return simulation
    .force('links', forceLink<Body>(links).distance(LINK_LENGTH))
    .force('repulsion', pushing.distanceMin(LINK_LENGTH / 4))
    .force('clusters', apartFromTheFront(mainHubs, clusterRoom))
    .force('dots', bodies.length > MOST_KEPT_APART ? null : apartFromTheFront(bodies, dotRoom))
    .force('x', forceX<Body>().strength(gravity))
    .force('y', forceY<Body>().strength(gravity))
    .force('z', forceZ<Body>().strength(depthGravity));
}
