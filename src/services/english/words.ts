import { stemmer } from 'stemmer';
import { foldedWords } from '../text/fold';
import { STOP_WORDS, WORD_FAMILIES } from './wordLists';

const FAMILIES = new Map(
  WORD_FAMILIES.flatMap((family) => family.map((word) => [stemmer(word), family] as const)),
);
const MOST_REMEMBERED = 20_000;
const stems = new Map<string, string>();

/** A folded word, and its forms that have another stem. */
export const formsOf = (word: string) => FAMILIES.get(stemmer(word)) ?? [word];

/** What all forms of a folded word have in common. */
export function stemOf(word: string): string {
  let stem = stems.get(word);
  if (stem === undefined) {
    if (stems.size === MOST_REMEMBERED) stems.clear();
    stem = stemmer(formsOf(word)[0] ?? word);
    stems.set(word, stem);
  }
  return stem;
}

export const contentStems = (text: string) =>
  new Set(foldedWords(text).flatMap((word) => (STOP_WORDS.has(word) ? [] : stemOf(word))));

/** "Wi-Fi" and "e-mail" as one word each, which is how the index also holds them. */
export const joinPrefixes = (text: string) =>
  text.replace(/(?<![\w-])([a-z]{1,2})-(?=[a-z])/gi, '$1');
