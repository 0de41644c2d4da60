import { compact, uniq } from 'es-toolkit/array';
import type { FoundName } from '@/types/intelligence';
import type { Note } from '@/types/note';
import type { JobKind } from '@/types/queue';
import type { Core } from '../core';
import { LIST, list } from '../index/lists';
import { letScreenDraw } from '../lifecycle';
import { meetingLines } from '../meetings/file/places';
import { linkNote } from './mentions';
import { cutIntoPieces, hashOf, proseOf } from './pieces';

export const NAMES_JOB = 'names';

/** Then other jobs have their turn. */
const TAGGED_A_STEP = 16;
const HASHED_A_FRAME = 200;

interface Reading {
  revision: number;
  pieces: string[];
  speakers: FoundName[];
  /** Of the pieces read so far. */
  hashes: number[];
  /** Of the pieces whose names are stored. */
  stored: Set<number>;
}

/** Finds what a note names, a short piece at a time, and links the note to it. */
export function createNamesJob({ device, index, activity }: Core): JobKind {
  let unfinished: Reading | null = null;
  index.emptied.subscribe(() => (unfinished = null));

  async function startReading({ key, revision, kind, body }: Note): Promise<Reading> {
    const rows = await index.query<{ hash: number }>(
      'SELECT hash FROM named_pieces WHERE key = ?',
      [key],
    );
    const lines = kind === 'meeting' ? meetingLines(body) : [{ text: body, speaker: '' }];
    const speakers = compact(uniq(lines.map(({ speaker }) => speaker)));
    return {
      revision,
      pieces: cutIntoPieces(lines.map(({ text }) => text).join('\n')),
      speakers: speakers.map((name) => ({ type: 'person', name })),
      hashes: [],
      stored: new Set(rows.map(({ hash }) => hash)),
    };
  }

  return {
    name: NAMES_JOB,
    lane: 'indexing',
    isWanted: ({ status }) => status !== 'processing',
    async run(note, { commit }) {
      const reading =
        unfinished?.revision === note.revision ? unfinished : await startReading(note);
      unfinished = null;
      const { pieces, speakers, hashes, stored } = reading;
      // No piece is empty, so that hash is free for the names that need no tagging.
      const found = new Map([[hashOf(''), speakers]]);
      for (const piece of pieces.slice(hashes.length)) {
        if (found.size > TAGGED_A_STEP) break;
        const hash = hashOf(piece);
        if (!stored.has(hash) || (hashes.length + 1) % HASHED_A_FRAME === 0)
          await letScreenDraw(device.clock);
        // Tagging holds the thread on which a tap is being answered.
        if (activity.nextLull()) break;
        hashes.push(hash);
        if (stored.has(hash)) continue;
        const names = await device.intelligence.extractEntities(proseOf(piece));
        if (!names.ok && (names.reason === 'busy' || names.reason === 'unavailable')) {
          return names.reason;
        }
        found.set(hash, names.ok ? names.value : []);
        stored.add(hash);
      }

      const isRead = hashes.length === pieces.length;
      await commit(async (sql) => {
        await sql.runEach(
          'INSERT OR REPLACE INTO named_pieces VALUES (?, ?, ?)',
          [...found].map(([hash, names]) => [note.key, hash, JSON.stringify(names)]),
        );
        if (!isRead) return;
        const outdated = `DELETE FROM named_pieces WHERE key = ? AND hash NOT IN ${LIST}`;
        await sql.query(outdated, [note.key, list([...hashes, hashOf('')])]);
        await linkNote(sql, note);
      });
      unfinished = isRead ? null : reading;
      return isRead ? 'done' : 'more';
    },
  };
}
