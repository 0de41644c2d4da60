import { uniqBy } from 'es-toolkit/array';
import type { SayOptions, Source } from '@/types/assistant';
import type { Core } from '../core';
import { nameOf } from '../markdown/paths';
import { ASKS_FOR_ALL } from './english';
import { readNotes, type Found } from './excerpts';
import { gather, overviewOf, readSection, type Overview } from './overview';
import { propertyLines } from './passages';
import type { Question } from './question';
import { retrieve, STRAY_COVERAGE, TOP_NOTES } from './retrieval';
import { RIVAL_SHARE } from './retrieval/order';
import { isGiven } from './retrieval/scope';
import { understand } from './understand';
import type { Vectors } from './vectors';

export const CLOSE_NOTES = 3;
/** As much of a chosen note as could fit the model's room. */
const FROM_THE_TOP = { start: 0, end: 9000 };
const NAMED_BY_TITLE = 0.99;

export interface Findings {
  question: Question;
  /** The question as it was put, after those that it follows up. */
  thread: string[];
  /** What may answer it, best first. Empty when nothing is saved about it. */
  found: Found[];
  /** Those of them that are worth reading. */
  likely: Found[];
  close: Found[];
  overview: Overview | null;
}

/** A note that the user means is read where it was quoted, where it matches, then from the top. */
function readWidely(found: Found, cited: Source[]): Found {
  const quoted = cited.flatMap(({ note, range }) => (note.id === found.note.id ? range : []));
  const best = [...quoted.slice(0, 2), ...found.passages].slice(0, 4);
  const properties = { start: -propertyLines(found.note).length, end: 0 };
  const passages = [...best, properties, FROM_THE_TOP].filter(({ start, end }) => start < end);
  return { ...found, passages };
}

/** Where the best note is named for the question, those that link to it match only by its name. */
function withoutSignposts(found: Found[]): Found[] {
  const [best, ...others] = found;
  if (!best?.note.snippet) return found;
  const link = `[[${nameOf(best.note.path)}`;
  return [best, ...others.filter(({ note }) => !note.body.includes(link))];
}

/** Finds what the notes hold on a question, with no help from the language model. */
export function createLookUp({ index, device }: Core, vectors: Vectors) {
  return async (text: string, options: SayOptions = {}): Promise<Findings> => {
    const now = device.clock.now();
    const { question, thread, scope, cited } = await understand(index, text, now, options);
    const nothing = { question, thread, found: [], likely: [], close: [], overview: null };
    const overview = scope && (await overviewOf(index, question, scope));
    if (overview) return { ...nothing, overview };

    const { hits, nearMisses } = await retrieve(index, question, scope, vectors.embed);
    // "What did we decide in the pricing review" names its meeting.
    const named = hits.flatMap((hit) => (hit.titleCoverage > NAMED_BY_TITLE ? hit.key : []));
    const section = await readSection(index, question, named);
    if (section) return { ...nothing, overview: section };

    const given = scope && isGiven(scope) ? scope.keys : [];
    const relevant = hits.filter(({ isRelevant }) => isRelevant);
    if (given.length === 0 && relevant.length === 0) {
      const byWords = hits.filter(({ coverage }) => coverage >= STRAY_COVERAGE);
      const byMeaning = nearMisses.map((passage) => ({ key: passage.key, passages: [passage] }));
      const close = uniqBy([...byWords, ...byMeaning], ({ key }) => key);
      return { ...nothing, close: await readNotes(index, close.slice(0, CLOSE_NOTES)) };
    }
    if (given.length === 0 && ASKS_FOR_ALL.test(text)) {
      return { ...nothing, overview: gather(await readNotes(index, relevant), question) };
    }

    const matched = hits.filter(({ key }) => relevant.length > 0 || given.includes(key));
    const scores = new Map(matched.map(({ key, score }) => [key, score]));
    const unmatched = given.flatMap((key) => (scores.has(key) ? [] : { key, passages: [] }));
    const isMeant = ({ note }: Found) => given.includes(note.key);
    const read = await readNotes(index, [...matched, ...unmatched].slice(0, TOP_NOTES));
    const found = read.map((each) => (isMeant(each) ? readWidely(each, cited) : each));
    // A note that is no rival to the best would only slow the model down.
    const least = RIVAL_SHARE * Math.max(...scores.values());
    const likely = found.filter(
      (each) => isMeant(each) || (scores.get(each.note.key) ?? 0) >= least,
    );
    const isNamedForIt = (matched[0]?.titleCoverage ?? 0) > NAMED_BY_TITLE && given.length === 0;
    return { ...nothing, found, likely: isNamedForIt ? withoutSignposts(likely) : likely };
  };
}
