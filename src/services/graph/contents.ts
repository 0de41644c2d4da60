import { groupBy, uniqBy } from 'es-toolkit/array';
import type { Dot, Edge } from '@/types/graph';
import type { NoteSummary } from '@/types/note';
import type { Index } from '@/types/queue';
import type { Core } from '../core';
import { LIST, list } from '../index/lists';
import { pickTarget } from '../markdown/linkSyntax';
import type { Names } from '../names';
import { hashOf } from '../names/pieces';

const MOST_DOTS = 300;
/** How many hubs stay when there is no room for everything. */
const HUBS_KEPT = 30;
/** More would hide the dots, and slow every frame. */
const MOST_EDGES = 600;

interface WikiLinkRow {
  fromId: string;
  fromPath: string;
  target: string;
  id: string;
  path: string;
}

/** The wiki links that start and end among these notes. */
async function wikiLinksAmong(index: Index, notes: NoteSummary[]) {
  const ids = list(notes.map(({ id }) => id));
  // The + keeps SQLite from trying every name against every note.
  const rows = await index.query<WikiLinkRow>(
    `SELECT source.id AS fromId, source.path AS fromPath, target, namesake.id, namesake.path
     FROM notes AS source CROSS JOIN links USING (key)
       CROSS JOIN notes AS namesake ON namesake.name = links.name
     WHERE source.id IN ${LIST} AND +links.name IN (SELECT name FROM notes WHERE id IN ${LIST})
     LIMIT ?`,
    [ids, ids, 2 * MOST_EDGES],
  );
  const byLink = groupBy(rows, ({ fromId, target }) => `${fromId} ${target}`);
  return Object.values(byLink).flatMap((namesakes) => {
    const [first] = namesakes;
    if (!first) return [];
    const isPlain = namesakes.length === 1 && !first.target.includes('/');
    return isPlain ? first : (pickTarget(first.target, first.fromPath, namesakes) ?? []);
  });
}

/** Each note's first link comes before any note's second, so a cut leaves none adrift. */
function fairShare(edges: Edge[]): Edge[] {
  const counts: number[] = [];
  return uniqBy(edges, ([a, b]) => Math.min(a, b) * MOST_DOTS + Math.max(a, b))
    .map((edge) => ({ edge, turn: (counts[edge[0]] = (counts[edge[0]] ?? 0) + 1) }))
    .sort((a, b) => a.turn - b.turn)
    .slice(0, MOST_EDGES)
    .map(({ edge }) => edge);
}

/** What Home draws: everything if it fits, or else the main hubs and the newest notes. */
export async function loadContents({ notes, index }: Core, names: Names) {
  const [noteCount, hubCount] = await Promise.all([notes.count(), names.countHubs()]);
  const hubs = await names.hubs(Math.max(HUBS_KEPT, MOST_DOTS - noteCount));
  const newest = await notes.list({ limit: MOST_DOTS - hubs.length });
  const [mentions, wikiLinks] = await Promise.all([
    names.hubLinks(newest.map(({ id }) => id)),
    wikiLinksAmong(index, newest),
  ]);

  const dots: Dot[] = [
    ...hubs.map((hub) => ({ key: hashOf(`${hub.type} ${hub.name}`), hub })),
    ...newest.map((note) => ({ key: hashOf(note.id), note })),
  ];
  const places = new Map(dots.map(({ hub, note }, place) => [(hub ?? note).id, place]));
  function between(fromId: string, toId: string | number): Edge[] {
    const [from, to] = [places.get(fromId), places.get(toId)];
    return from === undefined || to === undefined || from === to ? [] : [[from, to]];
  }
  const edges = fairShare([
    ...mentions.flatMap(({ noteId, entityId }) => between(noteId, entityId)),
    ...wikiLinks.flatMap(({ fromId, id }) => between(fromId, id)),
  ]);
  return {
    dots,
    edges,
    noteCount,
    hubCount,
    isPartial: dots.length < noteCount + hubCount,
  };
}
