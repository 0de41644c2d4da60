import type { Note } from '@/types/note';
import type { JobKind, JobOutcome } from '@/types/queue';
import type { SqlValue } from '@/types/storage';
import type { Core } from '../../core';
import { hashOf } from '../../names/pieces';
import { plainText } from '../../text/plainText';
import { passagesOf, type Passage } from '../passages';
import { toBytes, toSketch } from './encoding';

export const EMBEDDING = 'embedding';
/** Then other jobs, and questions, have their turn. */
const EMBEDDED_A_STEP = 16;
const HASHED_A_STEP = 200;

interface Progress {
  revision: number;
  waiting: Passage[];
  hashes: Set<number>;
}

function textToEmbed({ title }: Note, { markdown }: Passage): string {
  const text = plainText(markdown);
  return text.startsWith(title) ? text : `${title}\n${text}`;
}

export function createEmbeddingJob({ device, index }: Core): JobKind {
  let unfinished: Progress | null = null;

  async function start(note: Note): Promise<Progress> {
    const rows = await index.query<{ hash: number }>('SELECT hash FROM vectors WHERE key = ?', [
      note.key,
    ]);
    const hashes = new Set(rows.map(({ hash }) => hash));
    return { revision: note.revision, waiting: passagesOf(note), hashes };
  }

  return {
    name: EMBEDDING,
    lane: 'indexing',
    // A note that is processing changes every few seconds. Keywords find it meanwhile.
    isWanted: ({ status }) => status !== 'processing',
    async run(note, { commit }) {
      const progress = unfinished?.revision === note.revision ? unfinished : await start(note);
      unfinished = null;
      const { waiting, hashes } = progress;
      const made: SqlValue[][] = [];
      const kept: SqlValue[][] = [];
      let halt: JobOutcome | null = null;
      let done = 0;
      for (const passage of waiting.slice(0, HASHED_A_STEP)) {
        const hash = hashOf(note.title + passage.markdown.trim());
        if (hashes.has(hash)) kept.push([passage.id, note.key, hash]);
        else {
          if (made.length === EMBEDDED_A_STEP) break;
          const embedded = await device.intelligence.embed(textToEmbed(note, passage));
          if (embedded.ok) {
            const { model, vector } = embedded.value;
            made.push([note.key, hash, passage.id, model, toSketch(vector), toBytes(vector)]);
            hashes.add(hash);
          } else if (embedded.reason === 'busy') halt = 'busy';
          // One passage in a language without an embedder must not hold up all the others.
          else if (embedded.reason === 'unavailable' && embedded.cause !== 'language') {
            halt = 'unavailable';
          }
        }
        if (halt) break;
        done++;
      }

      const isDone = done === waiting.length;
      if (done > 0) {
        await commit(async (sql) => {
          await sql.runEach('INSERT OR REPLACE INTO vectors VALUES (?, ?, ?, ?, ?, ?)', made);
          await sql.runEach(
            'UPDATE OR REPLACE vectors SET passage = ? WHERE key = ? AND hash = ?',
            kept,
          );
          const outdated = 'DELETE FROM vectors WHERE key = ? AND passage IS NULL';
          if (isDone) await sql.query(outdated, [note.key]);
        });
      }
      if (halt || isDone) return halt ?? 'done';
      unfinished = { ...progress, waiting: waiting.slice(done) };
      return 'more';
    },
  };
}
