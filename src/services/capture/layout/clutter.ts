import { medianBy } from 'es-toolkit/math';
import type { PictureText, TextLine } from '@/types/capture';
import { oneLine } from '../../text/toMarkup';
import { heightOf, letterWidth, rowsOf } from './geometry';

const CLOCK = /\b[012]?\d[:.][0-5]\d(?: ?[ap]m)?\b/gi;
const SIGNAL = /\b(?:(?:vo)?lte|[345]g\w*|wi-?fi|vpn|sos)\b|\d ?%/gi;
const CONTROL =
  /^(?:[<‹←] ?)?(?:back|done|cancel|edit|close|search|menu|share|save|next|skip|more|follow)$/i;
const WORD = /\p{L}{4}/u;
/** As shares of the picture's shorter side, since a scrolled screenshot can be any length. */
const BAR_DEPTH = 0.13;
const TALLEST_CLOCK = 0.055;
/** How far down the bar may be when the screen is pictured inside a phone's frame. */
const FRAMED_BAR_DEPTH = 0.5;
const SQUAREST_SCREEN = 1.3;
const SURE = 0.8;
const WIDEST_LETTER = 1.6;
const SPECK = 0.4;

/** Icons come back as symbols or stray letters. Short capitals and numbers are seats and sizes. */
function isIcon(line: TextLine, usualHeight: number): boolean {
  const { text, confidence } = line;
  if (/^[a-z]$|^[=|[\]].$|^[^\p{L}\p{N}]*$/u.test(text)) return true;
  const isFlat = letterWidth(line) > heightOf(line) * WIDEST_LETTER;
  if (text.length <= 3 && (isFlat || heightOf(line) < usualHeight * SPECK)) return true;
  return confidence < SURE && /^[a-z]{2}$/.test(text);
}

export const isControl = (text: string) => CONTROL.test(text);

function isStatusBar(row: TextLine[], { width, height }: PictureText): boolean {
  const side = Math.min(width, height);
  const words = row.map(({ text }) => text).join(' ');
  const clock = row.find(({ text }) => text.match(CLOCK));
  if (!clock || words.match(CLOCK)?.length !== 1) return false;
  if (heightOf(clock) > side * TALLEST_CLOCK) return false;
  if (Math.max(width, height) < side * SQUAREST_SCREEN) return false;
  // Beside a signal or a battery, a word is the carrier's name or the date.
  if (clock.bottom < side * BAR_DEPTH && words.match(SIGNAL)) return true;
  const rest = words.replace(CLOCK, '').replace(SIGNAL, '');
  return height > width && clock.bottom < side * FRAMED_BAR_DEPTH && !WORD.test(rest);
}

/** A picture's lines without its icons, its status bar, and the buttons just below that. */
export function withoutClutter(picture: PictureText): TextLine[] {
  const usualHeight = medianBy(picture.lines, heightOf);
  const lines = picture.lines
    .map((line) => ({ ...line, text: oneLine(line.text) }))
    .filter((line) => !isIcon(line, usualHeight));
  const rows = rowsOf(lines);
  if (rows[0] && isStatusBar(rows[0], picture)) rows.shift();
  const [bar = [], ...below] = rows;
  return [...bar.filter(({ text }) => !isControl(text)), ...below.flat()];
}
