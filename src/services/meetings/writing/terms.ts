import { numbersIn } from '../../english/numbers';
import { STOP_WORDS } from '../../english/wordLists';
import { stemOf } from '../../english/words';
import { foldedWords } from '../../text/fold';
import { splitSentences } from '../../text/sentences';
import { FILLERS, HESITATIONS, NEGATIONS, REJECTING, REPORTING } from './vocabulary';

/** Without a stemmer for the language, a word's opening stands for all its forms. */
const STEM_LENGTH = 5;
const SHORT_WORD = /^[a-z\u0370-\u052f]{1,3}$/;
const NAME_INSIDE_A_SENTENCE = /(?<=[\p{Ll},] )\p{Lu}\p{Ll}+/gu;

export const isEnglish = (language: string) => /^en\b/i.test(language);

export const isNumber = (word: string) => /^\d+$/.test(word);

/** Decimals are spelled as prices are said, so that 12.5 is also "twelve fifty". */
const withFigures = (text: string) =>
  numbersIn(text).reduceRight((spelled, { start, end, value }) => {
    const [whole, decimals] = value.split('.');
    const rest = spelled.slice(end).replace(/^(?:st|nd|rd|th)\b/, '');
    return `${spelled.slice(0, start)} ${whole} ${decimals?.padEnd(2, '0') ?? ''} ${rest}`;
  }, text);

/** Folded words, spelled one way whether they were spoken or written. */
export const wordsOf = (text: string) =>
  foldedWords(
    withFigures(text)
      .replace(/%|\bper cent\b/g, ' percent')
      .replace(/\b(?:\w+n['’]t|cannot)\b/gi, 'not'),
  );

/** A word's stem, or null if it says nothing of the subject. */
export function termOf(word: string, language: string): string | null {
  if (isNumber(word)) return word;
  if (NEGATIONS.has(word) || HESITATIONS.has(word)) return null;
  if (isEnglish(language)) {
    return STOP_WORDS.has(word) || FILLERS.has(word) || REPORTING.has(word) ? null : stemOf(word);
  }
  return SHORT_WORD.test(word) ? null : word.slice(0, STEM_LENGTH);
}

export const termsIn = (words: string[], language: string) =>
  new Set(words.flatMap((word) => termOf(word, language) ?? []));

export const termsOf = (text: string, language: string) => termsIn(wordsOf(text), language);

/** English only, since German capitalises every noun. */
export const namesIn = (text: string, language: string) =>
  termsOf((isEnglish(language) && text.match(NAME_INSIDE_A_SENTENCE)?.join(' ')) || '', language);

export const sentencesOf = (text: string) =>
  splitSentences(text).map(({ start, end }) => text.slice(start, end));

export const saysNo = (words: string[]) =>
  words.some((word) => NEGATIONS.has(word) || REJECTING.test(word));

/** The share of `terms` that any of the sets holds. */
export function shareIn(terms: Set<string>, ...sets: Set<string>[]): number {
  let found = 0;
  for (const term of terms) if (sets.some((set) => set.has(term))) found++;
  return terms.size > 0 ? found / terms.size : 0;
}
