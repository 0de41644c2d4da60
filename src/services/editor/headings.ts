import type { TextRange } from '@/types/note';
import { foldedWords } from '../text/fold';

/** Where a link's `#heading` stands in a note, whether it is written out or as a slug. */
export function findHeading(body: string, name: string): TextRange | undefined {
  const wanted = foldedWords(name).join('');
  for (const { 0: line, 1: words = '', index } of body.matchAll(/^#{1,6} +(.*)/gm)) {
    const end = index + line.length;
    if (foldedWords(words).join('') === wanted) return { start: end - words.length, end };
  }
  return undefined;
}
