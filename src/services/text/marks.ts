import type { MarkedText, TextRange } from '@/types/note';
import { FOLDED_LETTERS, foldText, unfoldOffset } from './fold';
import { plainText } from './plainText';

/** Short enough that the match shows in a one-line row on the smallest phone. */
const LEAD_IN = 18;
const SNIPPET_LENGTH = 160;
/** Placing a mark reads the text from its start. */
const MOST_MARKS = 100;
/** A note is folded some lines at a time, so one that matches early is not read to its end. */
const STRETCH = 400;

/** Finds, in folded text, words that start with any of these phrases of folded words. */
export function phrasePattern(phrases: readonly (readonly string[])[]): RegExp {
  const gap = `[^${FOLDED_LETTERS}]`;
  const alternatives = phrases
    .map((words) => [...words.join('')].join(`${gap}{0,2}`))
    .sort((a, b) => b.length - a.length);
  return new RegExp(`(?<![${FOLDED_LETTERS}])(?:${alternatives.join('|')})`, 'g');
}

export function markMatches(text: string, pattern: RegExp): MarkedText {
  const marks: TextRange[] = [];
  for (const { 0: match, index } of foldText(text).matchAll(pattern)) {
    marks.push({
      start: unfoldOffset(text, index, 'start'),
      end: unfoldOffset(text, index + match.length, 'end'),
    });
    if (marks.length === MOST_MARKS) break;
  }
  return { text, marks };
}

function firstMatch(text: string, pattern: RegExp): number {
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + STRETCH) + 1 || text.length;
    const stretch = text.slice(start, end);
    const at = foldText(stretch).search(pattern);
    if (at >= 0) return start + unfoldOffset(stretch, at, 'start');
    start = end;
  }
  return -1;
}

/** The words around the first match in some Markdown, or null if nothing matches. */
export function snippetAround(markdown: string, pattern: RegExp): MarkedText | null {
  const at = firstMatch(markdown, pattern);
  if (at < 0) return null;
  const lineStart = markdown.lastIndexOf('\n', at) + 1;
  const raw = markdown.slice(Math.max(lineStart, at - SNIPPET_LENGTH), at + SNIPPET_LENGTH);
  const plain = plainText(raw);
  // A match inside a link's address is only in the raw text.
  const text = firstMatch(plain, pattern) < 0 ? raw.replace(/\s+/g, ' ') : plain;
  const start = firstMatch(text, pattern);
  if (start <= LEAD_IN) return markMatches(text, pattern);
  const leadIn = text.slice(start - LEAD_IN, start).replace(/^\S* |^[\udc00-\udfff]/, '');
  return markMatches(`…${leadIn}${text.slice(start)}`, pattern);
}
