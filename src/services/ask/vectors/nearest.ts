import type { Embedding } from '@/types/intelligence';
import type { Index } from '@/types/queue';
import { LIST, list } from '../../index/lists';
import { PLACE_BITS } from '../passages';
import { cosinesOf, distances, SKETCH_BYTES, toSketch } from './encoding';

/** Passages a query. The screen draws while the next are read, and none stays in memory. */
const PAGE = 12_000;
const SHORTLIST = 96;
const SAMPLE = 40;

export interface Similarities {
  /** Each passage's best cosine: of the nearest passages, and of those that were asked for. */
  byPassage: Map<number, number>;
  /** Cosines of passages taken evenly from the library: what chance alone gives. */
  sample: number[];
  /** How many vectors were compared. */
  count: number;
}

async function scanSketches(index: Index, { model, vector }: Embedding, keys: number[] | null) {
  const sketch = toSketch(vector);
  const scope = keys ? `AND passage >> ${PLACE_BITS} IN ${LIST}` : '';
  const readPage = (after: number) =>
    index.query<{ ids: string; sizes: string; sketches: Uint8Array | null }>(
      `SELECT json_group_array(passage) AS ids, json_group_array(length(sketch) / ${SKETCH_BYTES}) AS sizes,
              CAST(group_concat(sketch, '') AS BLOB) AS sketches
       FROM (SELECT passage, sketch FROM vectors INDEXED BY sketches
             WHERE model = ? AND passage > ? ${scope} ORDER BY passage LIMIT ${PAGE})`,
      keys ? [model, after, list(keys)] : [model, after],
    );
  let nearest: { id: number; distance: number }[] = [];
  const spread: number[] = [];
  let count = 0;
  for (let reading = readPage(-1); ;) {
    const [page] = await reading;
    if (!page?.sketches) break;
    const ids = JSON.parse(page.ids) as number[];
    const last = ids[PAGE - 1];
    // SQLite reads the next page while this one is compared.
    reading = last === undefined ? Promise.resolve([]) : readPage(last);
    const sizes = JSON.parse(page.sizes) as number[];
    const found = distances(sketch, page.sketches);
    const bound = nearest[SHORTLIST - 1]?.distance ?? found.slice().sort()[SHORTLIST] ?? Infinity;
    for (let row = 0, at = 0; row < ids.length; row++) {
      let distance = found[at++] as number;
      for (let left = sizes[row] as number; left > 1; left--) {
        distance = Math.min(distance, found[at++] as number);
      }
      if (distance <= bound) nearest.push({ id: ids[row] as number, distance });
    }
    nearest = nearest.sort((a, b) => a.distance - b.distance || b.id - a.id).slice(0, SHORTLIST);
    spread.push(...takeEvenly(ids));
    count += found.length;
  }
  return { nearest: nearest.map(({ id }) => id), sample: takeEvenly(spread), count };
}

function takeEvenly(ids: number[]): number[] {
  const length = Math.min(SAMPLE, ids.length);
  return Array.from({ length }, (_, at) => ids[Math.floor((at * ids.length) / length)] as number);
}

/** Sketches choose a shortlist, and only its vectors are read. `keys` confines it to some notes. */
export async function findNearest(
  index: Index,
  question: Embedding,
  { also, keys }: { also: number[]; keys: number[] | null },
): Promise<Similarities> {
  const { nearest, sample, count } = await scanSketches(index, question, keys);
  const rows = await index.query<{ passage: number; vector: Uint8Array }>(
    `SELECT passage, vector FROM vectors WHERE model = ? AND passage IN ${LIST}`,
    [question.model, list([...nearest, ...sample, ...also])],
  );
  const cosines = new Map(rows.map((row) => [row.passage, cosinesOf(question.vector, row.vector)]));
  return {
    byPassage: new Map([...cosines].map(([id, each]) => [id, Math.max(...each)])),
    sample: sample.flatMap((id) => cosines.get(id) ?? []),
    count,
  };
}
