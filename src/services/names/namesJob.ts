import type { EntityName, Note } from '@/types/note';
import type { JobKind } from '@/types/queue';
import type { Core } from '../core';
import { LIST, list } from '../index/lists';
import { replaceMentions } from './mentions';
import { cutIntoPieces, hashOf, proseOf } from './pieces';
import { rankNames } from './rank';

/** Then other jobs have their turn. */
const TAGGED_A_STEP = 8;
const HASHED_A_BREATH = 100;

interface Reading {
  revision: number;
  pieces: string[];
  /** Of the pieces read so far. */
  hashes: number[];
  /** JSON, by the hash of the piece. */
  names: Map<number, string>;
}

/** Finds what a note names, a short piece at a time, and links the note to it. */
export function createNamesJob({ device, index }: Core): JobKind {
  const letScreenDraw = () => new Promise<void>((resolve) => device.clock.after(0, resolve));
  let unfinished: Reading | null = null;

  async function startReading({ key, revision, body }: Note): Promise<Reading> {
    const rows = await index.query<{ hash: number; names: string }>(
      'SELECT hash, names FROM named_pieces WHERE key = ?',
      [key],
    );
    const names = new Map(rows.map((row) => [row.hash, row.names]));
    return { revision, pieces: cutIntoPieces(body), hashes: [], names };
  }

  return {
    name: 'names',
    lane: 'indexing',
    isWanted: () => true,
    async run(note, { commit }) {
      const reading =
        unfinished?.revision === note.revision ? unfinished : await startReading(note);
      unfinished = null;
      const { pieces, hashes, names } = reading;
      const tagged: [number, number, string][] = [];
      for (const piece of pieces.slice(hashes.length)) {
        if (tagged.length === TAGGED_A_STEP) break;
        const hash = hashOf(piece);
        const isNew = !names.has(hash);
        hashes.push(hash);
        // Timers stop in the background, where there is no screen to wait for either.
        const isDue = isNew || hashes.length % HASHED_A_BREATH === 0;
        if (isDue && device.lifecycle.getState().inFront) await letScreenDraw();
        if (!isNew) continue;
        const found = await device.intelligence.extractEntities(proseOf(piece));
        if (!found.ok && (found.reason === 'busy' || found.reason === 'unavailable')) {
          return found.reason;
        }
        const json = JSON.stringify(found.ok ? found.value : []);
        names.set(hash, json);
        tagged.push([note.key, hash, json]);
      }

      const isRead = hashes.length === pieces.length;
      await commit(async (sql) => {
        await sql.runEach('INSERT OR REPLACE INTO named_pieces VALUES (?, ?, ?)', tagged);
        if (!isRead) return;
        const outdated = `DELETE FROM named_pieces WHERE key = ? AND hash NOT IN ${LIST}`;
        await sql.query(outdated, [note.key, list(hashes)]);
        const all = hashes.flatMap((hash) => JSON.parse(names.get(hash) ?? '[]') as EntityName[]);
        await replaceMentions(sql, note.key, rankNames(all));
      });
      unfinished = isRead ? null : reading;
      return isRead ? 'done' : 'more';
    },
  };
}
