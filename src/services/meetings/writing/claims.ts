import { isNumber, shareIn, termsIn, wordsOf } from './terms';
import {
  BEFORE_AN_AMOUNT,
  CHANGE_OF_MIND,
  DATES,
  NEGATIONS,
  SMALL_TALK,
  UNITS,
} from './vocabulary';

/** An item taken apart, so that two can be compared. */
export interface Claim {
  subject: Set<string>;
  /** Its amounts and dates. */
  values: Set<string>;
  isNegative: boolean;
}

/** A fuller wording may add this much to a subject and still be the same item. */
const SAME_SUBJECT = 0.6;
const OPENING_REMARKS = /^(?:\w+, )+/;

function isValue(word: string, at: number, words: string[]): boolean {
  if (DATES.has(word) || UNITS.has(word)) return true;
  const [before = '', after = ''] = [words[at - 1], words[at + 1]];
  return (
    isNumber(word) &&
    (BEFORE_AN_AMOUNT.has(before) || UNITS.has(after) || DATES.has(before) || DATES.has(after))
  );
}

export function toClaim(text: string, language: string): Claim {
  const isRemark = (word: string) => SMALL_TALK.has(word) || NEGATIONS.has(word);
  const words = wordsOf(
    text
      .replace(CHANGE_OF_MIND, ' ')
      .replace(OPENING_REMARKS, (opening) => (wordsOf(opening).some(isRemark) ? '' : opening)),
  );
  return {
    subject: termsIn(
      words.filter((word, at) => !isValue(word, at, words)),
      language,
    ),
    values: new Set(words.filter(isValue)),
    isNegative: words.some((word) => NEGATIONS.has(word)),
  };
}

const isWithin = (part: Set<string>, whole: Set<string>) =>
  part.size === 0 || shareIn(part, whole) === 1;

/** Whether `fuller` says all that `claim` does, and not much more. */
export const covers = (fuller: Claim, claim: Claim) =>
  fuller.isNegative === claim.isNegative &&
  isWithin(claim.subject, fuller.subject) &&
  isWithin(claim.values, fuller.values) &&
  shareIn(fuller.subject, claim.subject) >= SAME_SUBJECT;

/** Whether both cannot stand: the same matter with the opposite answer, or another amount or date. */
export function contradicts(later: Claim, earlier: Claim): boolean {
  // A narrower subject ("not for students") is an exception, which leaves the rule standing.
  if (shareIn(later.subject, earlier.subject) < 1) return false;
  if (later.isNegative !== earlier.isNegative) {
    return isWithin(later.values, earlier.values) || earlier.values.size === 0;
  }
  return (
    !later.isNegative &&
    later.subject.size === earlier.subject.size &&
    !isWithin(later.values, earlier.values) &&
    !isWithin(earlier.values, later.values)
  );
}
