import { meanBy } from 'es-toolkit/math';
import type { TextLine } from '@/types/capture';
import { heightOf, rowsOf, runsOf, sizeRatio, slice } from './geometry';

/** What is read as one line: cells side by side, each a line or a caption over its value. */
export type Row = TextLine[][];

const PROSE_LINES = 3;
const PROSE_LETTERS = 22;
const CAPTION_RATIO = 1.2;
/** Gaps this close to the widest are of the same rank. */
const SAME_RANK = 0.8;

const isProse = (column: TextLine[]) =>
  column.length >= PROSE_LINES && meanBy(column, ({ text }) => text.length) >= PROSE_LETTERS;

/** "GATE" over "14", as on a ticket. Two rows of a receipt are alike in size, and are not. */
function isCaptioned([upper, lower, ...more]: TextLine[]): boolean {
  if (!upper || !lower || more.length > 0) return false;
  const gap = lower.top - upper.bottom;
  const isStacked = gap > -heightOf(upper) / 2 && gap < heightOf(upper) + heightOf(lower);
  return isStacked && (sizeRatio(upper, lower) > CAPTION_RATIO || /^[\p{Lu} ]+$/u.test(upper.text));
}

/** Cuts the page at its widest gaps until each piece is columns of prose, captions, or plain rows. */
export function inReadingOrder(lines: TextLine[]): Row[] {
  const columns = slice(lines, 'across').map((column) => rowsOf(column.lines).flat());
  if (columns.length > 1) {
    if (columns.every(isProse)) return columns.flatMap(inReadingOrder);
    if (columns.every(isCaptioned)) return [columns];
  }
  const bands = slice(lines, 'down');
  if (bands.length < 2) return rowsOf(lines).map((row) => row.map((line) => [line]));
  const widest = Math.max(...bands.map(({ gap }) => gap));
  return runsOf(bands, (_, { gap }) => gap < widest * SAME_RANK).flatMap((part) =>
    inReadingOrder(part.flatMap((band) => band.lines)),
  );
}
