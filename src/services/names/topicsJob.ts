import { millisecondsInDay } from 'date-fns/constants';
import type { JobKind } from '@/types/queue';
import type { Core } from '../core';
import { linkNote } from './mentions';
import { NAMES_JOB } from './namesJob';

const SHORTEST_BODY = 200;
// The system rations the model, and a whole library would use up what questions need.
const RECENT_MS = 7 * millisecondsInDay;
const MOST_NOTES = 30;

/** Asks the model what the newest notes are about. Others keep their repeated phrases as topics. */
export function createTopicsJob(core: Core): JobKind {
  const { device, index } = core;
  return {
    name: 'topics',
    lane: 'indexing',
    isWanted: ({ status, body, updatedAt }) =>
      status === 'ready' &&
      body.length >= SHORTEST_BODY &&
      device.clock.now() - updatedAt < RECENT_MS,
    async run(note, { commit }) {
      const newer = await index.query('SELECT 1 FROM notes WHERE revision > ? LIMIT ?', [
        note.revision,
        MOST_NOTES,
      ]);
      if (newer.length === MOST_NOTES) return 'done';
      if (!device.lifecycle.getState().inFront) return 'unavailable';
      if (core.isBeingTypedIn(note.id)) return 'busy';

      const topics = await device.intelligence.suggestTopics(note.body);
      if (!topics.ok) {
        // A note in a language that the model lacks must not hold up the others.
        if (topics.reason === 'unavailable')
          return topics.cause === 'language' ? 'done' : 'unavailable';
        return topics.reason === 'busy' ? 'busy' : 'done';
      }
      await commit(async (sql) => {
        await sql.query('DELETE FROM suggested_topics WHERE key = ?', [note.key]);
        await sql.runEach(
          'INSERT OR IGNORE INTO suggested_topics VALUES (?, ?)',
          topics.value.map((name) => [note.key, name]),
        );
        // While its pieces are out of date, the names job will link it.
        const waiting = await sql.query('SELECT 1 FROM jobs WHERE key = ? AND name = ?', [
          note.key,
          NAMES_JOB,
        ]);
        if (waiting.length === 0) await linkNote(sql, note);
      });
      return 'done';
    },
  };
}
