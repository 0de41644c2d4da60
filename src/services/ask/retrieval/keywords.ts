import type { TextRange } from '@/types/note';
import type { Index } from '@/types/queue';
import { formsOf, stemOf } from '../../english/words';
import { LIST, list } from '../../index/lists';
import { FOREIGN_STOP_WORDS } from '../english';
import { keyOf, PLACE_BITS } from '../passages';
import type { Term } from '../question';
import { respellings } from './spelling';

/** Words that start alike for this long are kin: "recommend", "recommendation", or a slip in one. */
export const KIN_LENGTH = 5;
/** The commonest words stop bringing in passages once the rarer ones have brought this many. */
const MOST_MATCHES = 3000;
const RANKED = 300;
const CANDIDATES = 64;
const CANDIDATES_A_NOTE = 10;
const NEWEST = 6;
/** In a library of three notes no word is rare, so need is judged as if there were this many more. */
const IMAGINED_NOTES = 1000;
const NAME_NEED = 1.5;
const EVERYWHERE = { share: 0.25, leastPassages: 20 };

export interface WeighedTerm extends Term {
  passageCount: number;
  /** So much of the library holds it that it tells few notes apart. */
  isEverywhere: boolean;
  /** What a match adds to a score. */
  worth: number;
  /** Its share in deciding whether a note is about the question at all. The shares add up to 1. */
  need: number;
}

/** Folded words hold no quote mark, so nothing typed is read as FTS5 syntax. */
const anyForm = ({ forms }: Term) => `(${forms.map((form) => `"${form}"`).join(' OR ')})`;
const rarity = (count: number, total: number) => Math.log((total + 1) / (count + 0.5));

async function firstHeld(index: Index, matches: string[]) {
  const [row] = await index.query<{ key: number }>(
    `SELECT key FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM passages WHERE passages MATCH value) LIMIT 1`,
    [list(matches)],
  );
  return row?.key ?? 0;
}

/** A word that no note holds becomes the one that it was a slip for, if a note holds that. */
async function mend(index: Index, term: Term): Promise<Term> {
  const spellings = respellings(term.forms[0] ?? '');
  const place = spellings.length && (await firstHeld(index, [anyForm(term), ...spellings]));
  const mended = spellings[place - 1];
  return mended ? { ...term, word: mended, stem: stemOf(mended), forms: formsOf(mended) } : term;
}

export async function weighTerms(index: Index, typed: Term[]) {
  const terms = await Promise.all(typed.map((term) => mend(index, term)));
  const [[totals], rows] = await Promise.all([
    index.query<{ passages: number; notes: number }>(
      `SELECT (SELECT count(*) FROM passages_docsize) AS passages,
              (SELECT count(*) FROM notes) AS notes`,
    ),
    index.query<{ counts: string }>(
      `SELECT (SELECT json_array(count(*), count(DISTINCT rowid >> ${PLACE_BITS}))
               FROM passages WHERE passages MATCH value) AS counts FROM json_each(?)`,
      [list(terms.map(anyForm))],
    ),
  ]);
  const { passages = 0, notes = 0 } = totals ?? {};
  const hasSubject = terms.some(({ isSubject }) => isSubject);
  const weighed = terms.map((term, place): WeighedTerm => {
    const [passageCount = 0, noteCount = 0] = JSON.parse(rows[place]?.counts ?? '[]') as number[];
    const isForeign = noteCount === 0 && FOREIGN_STOP_WORDS.has(term.forms[0] ?? '');
    const isNeeded = (term.isSubject || !hasSubject) && !isForeign;
    const need = rarity(noteCount, notes + IMAGINED_NOTES) * (term.isName ? NAME_NEED : 1);
    return {
      ...term,
      passageCount,
      isEverywhere: passageCount >= Math.max(EVERYWHERE.leastPassages, EVERYWHERE.share * passages),
      worth: (term.weight * (rarity(passageCount, passages) + rarity(noteCount, notes))) / 2,
      need: isNeeded ? term.weight * need : 0,
    };
  });
  const allNeed = weighed.reduce((sum, { need }) => sum + need, 0) || 1;
  return {
    terms: weighed.map((term) => ({ ...term, need: term.need / allNeed })),
    passagesANote: passages / Math.max(1, notes),
  };
}

function anyOf(terms: WeighedTerm[], budget: number): string {
  const wanted: string[] = [];
  let matches = 0;
  for (const term of [...terms].sort((a, b) => a.passageCount - b.passageCount)) {
    if (matches > 0 && matches + term.passageCount > budget) break;
    matches += term.passageCount;
    if (term.passageCount > 0) wanted.push(anyForm(term));
    else if (term.stem.length >= KIN_LENGTH) wanted.push(`"${term.stem.slice(0, KIN_LENGTH)}"*`);
  }
  // A Chinese or Japanese word is a run of characters, each of which is common alone.
  terms.forEach(({ stem }, place) => {
    const pair = `${terms[place - 1]?.stem} ${stem}`;
    if (/^[^\0-\x7f] [^\0-\x7f]$/.test(pair)) wanted.push(`"${pair}"`);
  });
  return wanted.join(' OR ');
}

/** The ids of the passages worth scoring, best first. `keys` confines them to some notes. */
export async function findCandidates(index: Index, terms: WeighedTerm[], keys: number[] | null) {
  const scope = keys ? `AND passages.rowid >> ${PLACE_BITS} IN ${LIST}` : '';
  async function select(match: string, join: string, order: string) {
    if (!match) return [];
    const [row] = await index.query<{ ids: string }>(
      `SELECT json_group_array(found) AS ids FROM (
         SELECT passages.rowid AS found FROM passages ${join}
         WHERE passages MATCH ? ${scope} ORDER BY ${order})`,
      keys ? [match, list(keys)] : [match],
    );
    return JSON.parse(row?.ids ?? '[]') as number[];
  }

  const needed = terms.filter(
    (term) => term.need > 0 && term.passageCount > 0 && term.weight === 1,
  );
  const [best, newest] = await Promise.all([
    select(
      anyOf(terms, keys ? Infinity : MOST_MATCHES),
      '',
      `bm25(passages, 0.5), found DESC LIMIT ${RANKED}`,
    ),
    // Of a thousand notes that say where the car is parked, the last matters.
    select(
      needed.map(anyForm).join(' AND '),
      `CROSS JOIN notes ON key = passages.rowid >> ${PLACE_BITS}`,
      `created_at DESC, found DESC LIMIT ${NEWEST}`,
    ),
  ]);
  // Every passage of a long note matches its title, and they must not crowd out other notes.
  const taken = new Map<number, number>();
  const varied = best.filter((id) => {
    const count = taken.get(keyOf(id)) ?? 0;
    taken.set(keyOf(id), count + 1);
    return count < CANDIDATES_A_NOTE;
  });
  return [...varied.slice(0, CANDIDATES), ...newest];
}

export interface Candidate extends TextRange {
  id: number;
  key: number;
  /** Both folded. */
  title: string;
  words: string;
  /** To the minute if it is only the file's time, since files copied together are as old. */
  createdAt: number;
  /** Of the note's file, in bytes. */
  size: number;
}

export const readCandidates = (index: Index, ids: number[]) =>
  index.query<Candidate>(
    `SELECT passages.rowid AS id, key, passages.title, words, start, finish AS "end",
            size, iif(file_id IS NULL AND created_at = updated_at,
                      created_at / 60000 * 60000, created_at) AS createdAt
     FROM passages CROSS JOIN notes ON key = passages.rowid >> ${PLACE_BITS}
     WHERE passages.rowid IN ${LIST}`,
    [list(ids)],
  );
