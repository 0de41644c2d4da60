import { MONTH } from '../../english/dateWords';
import { phrase } from '../../english/phrase';
import { STOP_WORDS } from '../../english/wordLists';
import { stemOf } from '../../english/words';
import { FOLDED_LETTERS } from '../../text/fold';
import type { Term } from '../question';
import { KIN_LENGTH } from './keywords';

const WORD_OR_MARK = new RegExp(`[${FOLDED_LETTERS}]+|[.!?](?!\\S)|\\n`, 'g');
const A_MONTH = phrase`^${MONTH}$`;
/** "Books" has the stem of "booking", and is less likely to be meant. */
const OTHER_FORM_WEIGHT = 0.6;
const KIN_WEIGHT = 0.2;

/** What a word is to a question: the place of its term, or one of these. */
const [OTHER, STOP, FULL_STOP, EXPECTED, FIRST_KIN] = [-1, -2, -3, -4, -5];

/** Sets of terms are bits, by the terms' places in the question. */
interface MatchedSentence {
  bits: number;
  /** It holds the sort of word that was asked for, such as a time for "when". */
  hasExpected: boolean;
}

/** Asked about 16 March, it finds each 16 that stands beside no March. */
function strayDayOf(terms: Term[]): RegExp | null {
  const framing = terms.flatMap(({ word, isSubject }) => (isSubject ? [] : word));
  const day = framing.find((word) => /^\d\d?(?!\d)/.test(word));
  const month = framing.find((word) => A_MONTH.test(word))?.slice(0, 3);
  if (!day || !month) return null;
  return new RegExp(`(?<!${month}\\w*\\.? (?:the )?)\\b${day}\\b(?! (?:of )?${month})`, 'g');
}

/** Gives a function that finds where a question's terms stand in some folded text. */
export function createMatcher(terms: Term[], expected?: RegExp) {
  const roles = new Map<string, number>([...'.!?\n'].map((mark) => [mark, FULL_STOP]));
  const places = new Map(terms.map(({ stem }, place) => [stem, place]));
  // Stemming is slow, and leaves a word's opening alone.
  const openings = new Set(terms.flatMap(({ forms }) => forms.map((form) => form.slice(0, 2))));
  const kin = terms.map(({ stem }) => (stem.length < KIN_LENGTH ? '' : stem.slice(0, KIN_LENGTH)));

  const strayDay = strayDayOf(terms);

  function findRole(word: string): number {
    const mayMatch = openings.has(word.slice(0, 2));
    const place = mayMatch ? places.get(stemOf(word)) : undefined;
    if (place !== undefined) return place;
    if (STOP_WORDS.has(word)) return STOP;
    const kinPlace = mayMatch ? kin.indexOf(word.slice(0, KIN_LENGTH)) : -1;
    if (kinPlace >= 0) return FIRST_KIN - kinPlace;
    return expected?.test(word) ? EXPECTED : OTHER;
  }

  return (folded: string) => {
    const counts = terms.map(() => 0);
    const sentences: MatchedSentence[] = [];
    let [all, pairs, bits, last, hasExpected] = [0, 0, 0, OTHER, false];
    let others = 0;
    const text = strayDay ? folded.replace(strayDay, '') : folded;
    for (const word of `${text}\n`.match(WORD_OR_MARK) ?? []) {
      let role = roles.get(word);
      if (role === undefined) roles.set(word, (role = findRole(word)));
      if (role === STOP) continue;
      if (role === OTHER) others++;
      if (role >= 0) {
        (counts[role] as number) += word === terms[role]?.word ? 1 : OTHER_FORM_WEIGHT;
        bits |= 1 << role;
        if (last >= 0 && role === last + 1) pairs |= 1 << last;
      } else if (role === FULL_STOP) {
        if (bits || hasExpected) sentences.push({ bits, hasExpected });
        all |= bits;
        bits = 0;
        hasExpected = false;
      } else if (role === EXPECTED) hasExpected = true;
      else if (role !== OTHER) (counts[FIRST_KIN - role] as number) += KIN_WEIGHT;
      last = role;
    }
    return { counts, sentences, all, pairs, others };
  };
}
