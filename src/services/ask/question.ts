import { uniqBy } from 'es-toolkit/array';
import type { NoteKind } from '@/types/note';
import { findPeriod } from '../english/periods';
import { STOP_WORDS } from '../english/wordLists';
import { contentStems, formsOf, joinPrefixes, stemOf } from '../english/words';
import type { MeetingSection } from '../meetings/file/places';
import { foldedWords } from '../text/fold';
import * as english from './english';

const MOST_TERMS = 24;
const LIGHT_WEIGHT = 0.3;
/** Of a word carried over from the question before. */
const INHERITED_WEIGHT = 0.5;
/** Words in quote marks are only words, even "Monday" or "meeting". */
const QUOTED = /[“"][^”"]*[”"]/g;
const LIGHT_STEMS = new Set(english.LIGHT_WORDS.map(stemOf));

export interface Term {
  /** Folded, as it was put. */
  word: string;
  stem: string;
  /** Folded words to search for. */
  forms: string[];
  weight: number;
  isName: boolean;
  /** False for words that only say where to look ("meeting", "March"), which a note need not hold. */
  isSubject: boolean;
}

export interface Question {
  text: string;
  terms: Term[];
  period: ReturnType<typeof findPeriod>;
  kinds: NoteKind[];
  section: MeetingSection | null;
  /** "The last meeting". */
  wantsLatest: boolean;
  /** "What did I note…": its period is when the notes were made, and nothing else. */
  isAboutNoting: boolean;
}

const has = (text: string, pattern: RegExp) => text.search(pattern) >= 0;

function termsOf(text: string, subject: Set<string>): Term[] {
  // In Title Case or capitals throughout, a capital says nothing.
  const capitalised = / \p{Ll}/u.test(text) && text.match(/(?<=[^\s.!?]\s+)\p{Lu}\p{L}+/gu);
  const names = new Set(foldedWords((capitalised || []).join(' ')));
  const terms = foldedWords(text)
    .filter((word) => names.has(word) || !STOP_WORDS.has(word))
    .map((word) => {
      const stem = stemOf(word);
      const isName = names.has(word);
      const isSubject = subject.has(stem) || STOP_WORDS.has(word);
      const weight = LIGHT_STEMS.has(stem) && !isName ? LIGHT_WEIGHT : 1;
      return { word, stem, forms: formsOf(word), weight, isName, isSubject };
    });
  return uniqBy(terms, ({ stem }) => stem).slice(0, MOST_TERMS);
}

/** Parts a question into what it is about, and when and in what kind of note to look. */
export function readQuestion(text: string, now: number): Question {
  const named = findPeriod(text.replace(QUOTED, ''), now) && findPeriod(text, now);
  // "In 1973" or "on Friday" may be what a note says rather than when it was made.
  const isNamedDate = /\d{4}/.test(named?.label ?? '');
  const isComing = isNamedDate && !/\d{4}/.test(text) && english.PRESENT_TENSE.test(text);
  const period = isComing ? null : named;
  const undated = period?.rest ?? text;
  const kinds = english.KIND_PHRASES.filter(([phrase]) => has(text, phrase));
  const sections = english.SECTION_PHRASES.filter(([phrase]) => has(undated, phrase));
  const without = (words: string, phrases: RegExp[]) =>
    joinPrefixes(phrases.reduce((left, phrase) => left.replace(phrase, ' '), words));
  const unsaid = [english.GREETING, english.ASKS_FOR_ALL, english.LATEST, english.NOTING];
  const framing = [...kinds, ...sections].map(([phrase]) => phrase);
  const dateless = contentStems(without(undated, []));
  const unframed = contentStems(
    without(text, [english.LATEST, ...framing, ...unsaid, english.FILLER]),
  );
  const subject = new Set([...unframed].filter((stem) => dateless.has(stem)));
  for (const stem of contentStems(text.match(QUOTED)?.join(' ') ?? '')) subject.add(stem);
  return {
    text,
    terms: termsOf(without(isNamedDate ? text : undated, unsaid), subject),
    period,
    kinds: kinds.flatMap(([, named]) => named),
    section: sections[0]?.[1] ?? null,
    wantsLatest: has(text, english.LATEST),
    isAboutNoting: has(text, english.NOTING),
  };
}

export const hasSubject = ({ terms }: Question) => terms.some(({ isSubject }) => isSubject);

/** How a question leans on the one before: by a pronoun, by carrying on from it, or not at all. */
export function leaningOf({ text, terms }: Question): 'refers' | 'continues' | null {
  const pronounAt = text.search(english.REFERS_BACK);
  // In "where did Tom leave his bike", "his" is Tom's.
  const before = contentStems(text.slice(0, Math.max(0, pronounAt)));
  const isSettled = before.size > 1 || terms.some(({ stem, isName }) => isName && before.has(stem));
  if ((pronounAt >= 0 && !isSettled) || contentStems(text).size === 0) return 'refers';
  return english.CONTINUES.test(text) ? 'continues' : null;
}

/** A follow-up, with what it leaves unsaid taken from the question before. */
export function carryOver(earlier: Question, later: Question): Question {
  const isSameSubject = !hasSubject(later) && !later.section && later.kinds.length === 0;
  const inherited = earlier.terms
    .filter(({ isSubject }) => isSubject || !later.period)
    .map((term) =>
      isSameSubject ? term : { ...term, weight: term.weight * INHERITED_WEIGHT, isSubject: false },
    );
  return {
    text: later.text,
    terms: uniqBy([...later.terms, ...inherited], ({ stem }) => stem).slice(0, MOST_TERMS),
    period: later.period ?? earlier.period,
    kinds: later.kinds.length > 0 ? later.kinds : earlier.kinds,
    section: isSameSubject ? earlier.section : later.section,
    wantsLatest: later.wantsLatest || (earlier.wantsLatest && !later.period),
    isAboutNoting: later.isAboutNoting || (isSameSubject && earlier.isAboutNoting),
  };
}
