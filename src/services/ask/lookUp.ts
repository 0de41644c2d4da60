import type { Answer, SayOptions } from '@/types/assistant';
import type { Core } from '../core';
import { ASKS_FOR_ALL } from './english';
import { readNotes, type Found } from './excerpts';
import { gather, listNotes, readSection, type Overview } from './overview';
import { propertyLines } from './passages';
import { carryOver, hasSubject, leaningOf, readQuestion, type Question } from './question';
import { retrieve, TOP_NOTES } from './retrieval';
import { isGiven, scopeOfNotes, scopeOfQuestion, type Scope } from './retrieval/scope';
import type { Vectors } from './vectors';

const LONGEST_THREAD = 3;
export const CLOSE_NOTES = 3;
/** Less than this is a stray word, and not worth showing as close. */
const CLOSE_COVERAGE = 0.15;
/** As much of a chosen note as could fit the model's room. */
const FROM_THE_TOP = { start: 0, end: 9000 };
const NAMED_BY_TITLE = 0.99;

export interface Findings {
  question: Question;
  /** The question as it was put, after those that it follows up. */
  thread: string[];
  /** What may answer it, best first. Empty when nothing is saved about it. */
  found: Found[];
  close: Found[];
  overview: Overview | null;
}

/** Finds what the notes hold on a question, with no help from the language model. */
export function createLookUp({ index, device }: Core, vectors: Vectors) {
  async function understand(text: string, aboutNoteId?: string, previous?: Answer) {
    const read = (words: string) => readQuestion(words, device.clock.now());
    const own = read(text);
    const leaning = previous ? leaningOf(own) : null;
    const earlier = previous && leaning ? previous.thread.slice(-LONGEST_THREAD) : [];
    const question = [...earlier.map(read), own].reduce(carryOver);
    const cited = previous && leaning ? previous.sources : [];
    const isOfCited = !own.period && (leaning === 'refers' || (!!own.section && !hasSubject(own)));
    const ids = aboutNoteId ? [aboutNoteId] : isOfCited ? cited.map(({ note }) => note.id) : [];
    const scope = await (ids.length > 0
      ? scopeOfNotes(index, ids, aboutNoteId ? 'chosen' : 'meant')
      : scopeOfQuestion(index, question));
    return { question, thread: [...earlier, text], scope, cited };
  }

  async function overviewOf(question: Question, scope: Scope) {
    if (hasSubject(question)) return null;
    const section = await readSection(index, question, scope.keys);
    const wantsNotes = !isGiven(scope) && (question.section ?? 'summary') === 'summary';
    const isOfAnyKind = question.section === 'summary' && question.kinds.length === 0;
    return wantsNotes && (!section || isOfAnyKind)
      ? listNotes(index, question, scope.keys)
      : section;
  }

  return async (text: string, options: SayOptions = {}): Promise<Findings> => {
    const { aboutNoteId, previous } = options;
    const { question, thread, scope, cited } = await understand(
      text,
      aboutNoteId,
      previous?.answer,
    );
    const findings = { question, thread, found: [], close: [], overview: null };
    const overview = scope && (await overviewOf(question, scope));
    if (overview) return { ...findings, overview };

    const hits = await retrieve(index, question, scope, vectors.embed(text));
    // "What did we decide in the pricing review" names its meeting.
    const named = hits.filter(({ titleCoverage }) => titleCoverage > NAMED_BY_TITLE);
    const section = await readSection(
      index,
      question,
      named.map(({ key }) => key),
    );
    if (section) return { ...findings, overview: section };

    const given = scope && isGiven(scope) ? scope.keys : [];
    const isAnyRelevant = hits.some(({ isRelevant }) => isRelevant);
    if (!isAnyRelevant && given.length === 0) {
      const close = hits.filter(({ coverage }) => coverage >= CLOSE_COVERAGE);
      return { ...findings, close: await readNotes(index, close.slice(0, CLOSE_NOTES)) };
    }

    if (given.length === 0 && ASKS_FOR_ALL.test(text)) {
      const relevant = await readNotes(
        index,
        hits.filter(({ isRelevant }) => isRelevant),
      );
      if (relevant.length > 0) return { ...findings, overview: gather(relevant, question) };
    }

    const matched = hits.filter(({ key }) => isAnyRelevant || given.includes(key));
    const unmatched = given
      .filter((key) => !matched.some((hit) => hit.key === key))
      .map((key) => ({ key, passages: [] }));
    const found = await readNotes(index, [...matched, ...unmatched].slice(0, TOP_NOTES));
    for (const each of found.filter(({ note }) => given.includes(note.key))) {
      const quoted = cited.flatMap(({ note, range }) => (note.id === each.note.id ? range : []));
      const properties = { start: -propertyLines(each.note).length, end: 0 };
      const [best, rest] = [
        [...quoted.slice(0, 2), ...each.passages].slice(0, 4),
        [properties, FROM_THE_TOP],
      ];
      each.passages = [...best, ...rest].filter(({ start, end }) => start < end);
    }
    return { ...findings, found };
  };
}
