import type { Embedding, Intelligence, ModelResult } from '@/types/intelligence';
import type { Note } from '@/types/note';
import type { JobKind, JobOutcome } from '@/types/queue';
import { succeed } from '@/types/result';
import type { SqlValue } from '@/types/storage';
import type { Core } from '../../core';
import { hashOf } from '../../names/pieces';
import { plainText } from '../../text/plainText';
import { LINK_DEFINITION, passagesOf, type Passage } from '../passages';
import { endToEnd, toBytes, toSketch } from './encoding';
import { thoughtsIn } from './thoughts';

export const EMBEDDING = 'embedding';
/** Then other jobs, and questions, have their turn. */
const EMBEDDED_A_STEP = 16;
const HASHED_A_STEP = 200;

interface Progress {
  revision: number;
  waiting: Passage[];
  hashes: Set<number>;
}

async function embedPassage(
  intelligence: Intelligence,
  { title }: Note,
  { markdown }: Passage,
): Promise<ModelResult<{ model: string; vectors: Embedding['vector'][] }>> {
  const lines = markdown.split('\n').filter((line) => !LINK_DEFINITION.test(line));
  const text = plainText(lines.join('\n'));
  const whole = await intelligence.embed(text.startsWith(title) ? text : `${title}\n${text}`);
  if (!whole.ok) return whole;
  const { model, vector } = whole.value;
  const vectors = [vector];
  const untitled = lines.filter((line) => plainText(line) !== title);
  for (const thought of thoughtsIn(untitled.join('\n'))) {
    const embedded = await intelligence.embed(thought);
    if (!embedded.ok && embedded.reason === 'busy') return embedded;
    if (embedded.ok && embedded.value.model === model) vectors.push(embedded.value.vector);
  }
  return succeed({ model, vectors });
}

export function createEmbeddingJob({ device, index, activity }: Core): JobKind {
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
      let [done, calls] = [0, 0];
      for (const passage of waiting.slice(0, HASHED_A_STEP)) {
        const hash = hashOf(note.title + passage.markdown.trim());
        if (hashes.has(hash)) kept.push([passage.id, note.key, hash]);
        else {
          if (calls >= EMBEDDED_A_STEP || activity.nextLull()) break;
          const embedded = await embedPassage(device.intelligence, note, passage);
          if (embedded.ok) {
            const { model, vectors } = embedded.value;
            const blobs = [toSketch, toBytes].map((encode) => endToEnd(vectors.map(encode)));
            made.push([note.key, hash, passage.id, model, ...blobs]);
            calls += vectors.length;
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
