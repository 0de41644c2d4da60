import type { FoundName } from '@/types/intelligence';
import { foldedWords } from '../text/fold';

/** As a chip shows it: single spaces, and no possessive. */
export const tidyName = (name: string) =>
  name
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/['’]s?$/i, '');

/** The same for a name whatever its case, accents, spacing or possessive. */
export const normalizeName = (name: string) => foldedWords(tidyName(name)).join('');

/** What a normalized topic would be in the other number: `price` and `prices`, `city` and `cities`. */
export const otherNumbersOf = (topic: string) =>
  [
    topic.replace(/(?<=\w{2}[^s])s$/, ''),
    topic.replace(/(?<=x|ch|sh|ss)es$/, ''),
    topic.replace(/ies$/, 'y'),
    topic.replace(/(?<=\w{2}[^s])$/, 's'),
    topic.replace(/(?<=x|ch|sh|ss)$/, 'es'),
    topic.replace(/y$/, 'ies'),
  ].filter((other) => other !== topic);

export interface NormalizedName extends FoundName {
  normalized: string;
}
