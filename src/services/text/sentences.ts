import type { TextRange } from '@/types/note';

/** Not inside a link, nor where an editor wrapped a long line that runs on in lower case. */
const SENTENCE_END =
  /[.!?]["”’)*_]*(?<!\b(?:Dr|Mrs?|Ms|St|Prof|No|vs|e\.g|i\.e|[A-Z])\.|(?:^|\n) *\d+\.) +(?![a-z]|[^[\]\n]{0,200}\][(\]])|[。！？](?![^[\]\n]{0,200}\][(\]])|\n(?:(?![a-z]+ )|(?<![^\n]{60}[\w,]\n))/g;

/** Where each sentence or line stands, without the space around it. */
export function splitSentences(text: string): TextRange[] {
  const ends = [...text.matchAll(SENTENCE_END)].map((match) => match.index + match[0].length);
  return [...ends, text.length].flatMap((end, place) => {
    const start = ends[place - 1] ?? 0;
    const piece = text.slice(start, end);
    const first = piece.search(/\S/);
    return first < 0 ? [] : { start: start + first, end: start + piece.trimEnd().length };
  });
}
