import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { GraphContents, Sky } from '@/types/graph';
import type { Watchable } from '@/types/signal';
import type { Core } from '../core';
import { letScreenDraw } from '../lifecycle';
import type { Names } from '../names';
import { coalesce } from '../serial';
import { loadContents } from './contents';
import { intoUnitBall, settle } from './layout';

export type Graph = ReturnType<typeof createGraph>;

const layoutSchema = z.object({
  shape: z.number(),
  edgeCount: z.number(),
  keys: z.array(z.number()),
  points: z.array(z.tuple([z.number(), z.number(), z.number()])),
});

/** Equal for the same dots joined in the same way, in whatever order. */
function shapeOf({ dots, edges }: GraphContents): number {
  const keys = dots.map(({ key }) => key);
  const joins = edges.map(([a, b]) => Math.imul(keys[a] ?? 0, keys[b] ?? 0));
  return [...keys, ...joins].reduce((sum, part) => (sum + part) | 0, 0);
}

export function createGraph(core: Core, { names }: { names: Names }) {
  const kept = core.settings.define('graphLayout', layoutSchema, {
    shape: 0,
    edgeCount: 0,
    keys: [],
    points: [],
  });
  const sky = createStore<Sky | null>(() => null);
  let wanted: GraphContents | null = null;
  const mayGoOn = () => letScreenDraw(core.device.clock).then(() => wanted !== null);

  const arrangeWanted = coalesce(async () => {
    const contents = wanted;
    if (!contents) return;
    const before = kept.getState();
    const placed = new Map(before.keys.map((key, place) => [key, before.points[place]]));
    const keys = contents.dots.map(({ key }) => key);
    const known = keys.map((key) => placed.get(key));
    const shape = shapeOf(contents);
    let points = known.filter((point) => point !== undefined);
    const hasChanged = shape !== before.shape || points.length < keys.length;
    const edgeCount = contents.edges.length;
    if (hasChanged && keys.length > 0) {
      points = await settle(contents, known, Math.abs(edgeCount - before.edgeCount), mayGoOn);
    }
    if (!wanted) return;
    sky.setState({ ...contents, points: intoUnitBall(points) }, true);
    if (hasChanged) await kept.set({ shape, edgeCount, keys, points });
  });

  core.index.emptied.subscribe(() => sky.setState((wanted = null), true));

  return {
    load: () => loadContents(core, names),
    /** The graph as last arranged. It stays while a changed one settles. */
    sky: sky as Watchable<Sky | null>,
    /** Gives each dot a place. Places are kept, so only a graph that has changed is settled again. */
    arrange(contents: GraphContents) {
      wanted = contents;
      return arrangeWanted();
    },
    /** Settling a graph that is out of view would slow the screen that is in view. */
    stopArranging() {
      wanted = null;
    },
  };
}
