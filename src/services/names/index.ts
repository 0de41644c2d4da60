import type { Entity } from '@/types/note';
import type { SqlValue } from '@/types/storage';
import type { Core } from '../core';
import { LIST, list } from '../index/lists';
import { selectRows, toSummary } from '../notes/noteRows';
import { coalesce } from '../serial';
import { forgetDepartedNotes } from './mentions';
import { createNamesJob } from './namesJob';
import { createTopicsJob } from './topicsJob';

export type Names = ReturnType<typeof createNames>;

export interface CountedEntity extends Entity {
  noteCount: number;
}

const NOTES_FOR_A_HUB = 2;
/** The most contextual strings that Apple's recogniser takes. */
const MOST_HINTS = 100;

/** The people, places and topics that notes mention, which link the notes with no tags or folders. */
export function createNames(core: Core) {
  const { index, notes } = core;
  core.queue.register(createNamesJob(core));
  core.queue.register(createTopicsJob(core));

  const forgetDeparted = coalesce(() => index.transaction(forgetDepartedNotes));
  core.afterLaunch(forgetDeparted);
  notes.changed.subscribe(({ saved, removed }) => {
    if (removed.length > 0 || saved.some(({ fault }) => fault)) core.inBackground(forgetDeparted());
  });

  const select = (clauses: string, ...params: SqlValue[]) =>
    index.query<CountedEntity>(
      `SELECT id, type, name, note_count AS noteCount FROM entities ${clauses}`,
      params,
    );
  const mostLinked = 'ORDER BY note_count DESC, id DESC LIMIT ?';

  return {
    get: async (entityId: number) => (await select('WHERE id = ?', entityId))[0] ?? null,

    /** People, then places, then topics, the most mentioned first. */
    ofNote: (noteId: string) =>
      select(
        `JOIN mentions ON entity = id
         WHERE key = (SELECT key FROM notes WHERE notes.id = ?) ORDER BY type, place`,
        noteId,
      ),

    /** The notes that share a name, the newest first. */
    async notesWith(entityId: number, limit: number) {
      const rows = await selectRows(
        index,
        'JOIN mentions USING (key) WHERE entity = ? ORDER BY updated_at DESC, key DESC LIMIT ?',
        [entityId, limit],
      );
      return rows.map(toSummary);
    },

    hubs: (limit: number) => select(`WHERE note_count >= ? ${mostLinked}`, NOTES_FOR_A_HUB, limit),

    async countHubs() {
      const [row] = await index.query<{ count: number }>(
        'SELECT count(*) AS count FROM entities WHERE note_count >= ?',
        [NOTES_FOR_A_HUB],
      );
      return row?.count ?? 0;
    },

    /** Which of these notes mention which hubs. */
    hubLinks: (noteIds: readonly string[]) =>
      index.query<{ noteId: string; entityId: number }>(
        `SELECT notes.id AS noteId, entity AS entityId
         FROM notes CROSS JOIN mentions USING (key) CROSS JOIN entities ON entities.id = entity
         WHERE notes.id IN ${LIST} AND note_count >= ?`,
        [list(noteIds), NOTES_FOR_A_HUB],
      ),

    /** The best-known people and places, for the speech recogniser. */
    async hints() {
      const known = await select(`WHERE type != 'topic' ${mostLinked}`, MOST_HINTS);
      return known.map(({ name }) => name);
    },
  };
}
