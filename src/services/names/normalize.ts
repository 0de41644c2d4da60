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

export interface NormalizedName extends FoundName {
  normalized: string;
}
