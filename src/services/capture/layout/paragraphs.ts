import type { TextLine } from '@/types/capture';
import { boxAround, heightOf, letterWidth, runsOf, sizeRatio, widthOf } from './geometry';
import type { Row } from './readingOrder';

/** Words that belong together, with the lines that they were printed on. */
export interface Phrase {
  text: string;
  lines: TextLine[];
}

export interface Paragraph {
  /** Several when they stand side by side. */
  phrases: Phrase[];
  /** Whether the picture leaves clear space before it. */
  isSetApart: boolean;
}

const BULLET = /^(?:[•·▪◦*–-] |\d{1,2}[.)] )/;
const LEFT_HANGING = /(?:[,&]|\p{L}-| (?:an?|the|and|or|of|to|in|on|at|by|for|from|with))$/u;
const FINISHED = /[.!?:。！？]["”’)]?$/;
const UNSPACED = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]$/;
const ADDRESS = /(?:https?:\/\/|www\.)\S+$/;
const SAME_TYPE = 1.25;
/** A last line of a few narrow words measures smaller than it is. */
const LIKE_TYPE = 1.4;
/** The most space between the lines of a paragraph, in line heights. */
const LEADING = 1.25;
/** A line this long, in letters or as a share of the picture, ended for want of room. */
const LONG_LETTERS = 32;
const LONG_SHARE = 0.6;
/** Shorter lines are a list, whatever their case. */
const LIST_LETTERS = 24;
/** Only print splits words. A phone's short lines break at hyphens that belong. */
const PRINT_LETTERS = 50;

function wrapsInto(above: TextLine, below: TextLine, pictureWidth: number): boolean {
  const height = Math.max(heightOf(above), heightOf(below));
  const indent = Math.abs(above.left - below.left);
  const offCentre = Math.abs(above.left + above.right - below.left - below.right) / 2;
  const isNext = below.top > above.top && below.top - above.bottom < height * LEADING;
  if (!isNext || Math.min(indent, offCentre) > height * 2) return false;
  const runsOn = /^\p{Ll}/u.test(below.text);
  if (sizeRatio(above, below) > (runsOn ? LIKE_TYPE : SAME_TYPE)) return false;
  if (BULLET.test(below.text)) return false;

  const firstWord = below.text.split(' ', 1).join().length + 1;
  const hadRoom = widthOf(above) + (firstWord + 1) * letterWidth(below) < widthOf(below);
  if (hadRoom) return false;
  if (LEFT_HANGING.test(above.text)) return true;
  const isLong = above.text.length >= LONG_LETTERS || widthOf(above) > pictureWidth * LONG_SHARE;
  if (runsOn) return isLong || above.text.length >= LIST_LETTERS;
  return isLong && !FINISHED.test(above.text);
}

function joinWrapped(text: string, { text: next }: TextLine, place: number, lines: TextLine[]) {
  const before = lines[place - 1]?.text ?? '';
  if (before.length > PRINT_LETTERS && /\p{Ll}-$/u.test(before) && /^\p{Ll}/u.test(next)) {
    return text.slice(0, -1) + next;
  }
  const isMidAddress = ADDRESS.test(text) && /^\S*[/=?&_-]/.test(next);
  const isTight = !before || /\p{L}-$/u.test(before) || UNSPACED.test(before) || isMidAddress;
  return isTight ? text + next : `${text} ${next}`;
}

const phraseOf = (lines: TextLine[]): Phrase => ({ lines, text: lines.reduce(joinWrapped, '') });

export function paragraphsOf(rows: Row[], pictureWidth: number): Paragraph[] {
  const runs = runsOf(rows, (before, row) => {
    const [above, below, ...more] = [...before.flat(), ...row.flat()];
    return !!above && !!below && more.length === 0 && wrapsInto(above, below, pictureWidth);
  });
  return runs.map((run, place) => {
    const opening = run[0].flat();
    const gap = boxAround(opening).top - boxAround(runs[place - 1]?.flat(2) ?? []).bottom;
    return {
      phrases: run.length > 1 ? [phraseOf(run.flat(2))] : run[0].map(phraseOf),
      isSetApart: Math.abs(gap) > Math.min(...opening.map(heightOf)) * LEADING,
    };
  });
}
