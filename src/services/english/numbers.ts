import type { TextRange } from '@/types/note';
import { NUMBER_IN_WORDS, toFigures } from './numberWords';

const SCALES: Record<string, number> = {
  dozen: 12,
  hundred: 100,
  thousand: 1e3,
  grand: 1e3,
  million: 1e6,
  billion: 1e9,
  k: 1e3,
  bn: 1e9,
};
const SCALE = '(?:dozen|hundred|thousand|million|billion)';
const SMALL = `(?:${NUMBER_IN_WORDS.source}|\\b(?:zero|nought)\\b)`;
const FIGURES = String.raw`\d{1,3}(?:,\d{3})+(?:\.\d+)?(?!\d)|\d{1,3}(?:\.\d{3})+,\d+|\d+(?:[.,]\d+(?![.,]?\d))?`;
const SCALED = `(?:[ -]${SCALE}\\b(?:(?: and)? ${SMALL})?)`;
const NUMBER = new RegExp(
  `(?:${FIGURES}|${SMALL}(?: point(?: ${SMALL})+)?|\\ba(?= ${SCALE}))(?: and a half)?(?:(?:k|bn| grand)\\b|${SCALED}*)`,
  'gi',
);
const PART = new RegExp(
  `${FIGURES}|point(?: ${SMALL})+|${SMALL}|half|${Object.keys(SCALES).join('|')}`,
  'gi',
);

export interface Numeral extends TextRange {
  /** The same however it was written: `1,200`, `1200.00` and "twelve hundred" are `1200`. */
  value: string;
}

function readFigures(figures: string): number {
  const hasDecimalComma = /,(?:\d\d?|\d{4,})$|\..*,/.test(figures);
  return Number(
    hasDecimalComma ? figures.replaceAll('.', '').replace(',', '.') : figures.replaceAll(',', ''),
  );
}

const readWord = (word: string) => parseInt(toFigures(word), 10);

function valueOf(written: string): string {
  // A code's leading zeros are part of it.
  if (/^(?:0\d{2,}|\d{13,})$/.test(written)) return written;
  let [total, group] = [0, 0];
  for (const part of written.toLowerCase().match(PART) ?? []) {
    const scale = SCALES[part];
    if (scale && scale < 1000) group = (group || 1) * scale;
    else if (scale) [total, group] = [total + (group || 1) * scale, 0];
    else if (part === 'half') group += 0.5;
    else if (part.startsWith('point'))
      group += Number(`.${part.split(' ').slice(1).map(readWord).join('')}`);
    else group += /\d/.test(part) ? readFigures(part) : readWord(part);
  }
  return String(Number((total + group).toPrecision(14)));
}

/** Every number in a text, in figures or in English words. */
export const numbersIn = (text: string): Numeral[] =>
  [...text.matchAll(NUMBER)].map(({ 0: written, index }) => ({
    start: index,
    end: index + written.length,
    value: valueOf(written),
  }));
