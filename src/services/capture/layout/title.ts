import { maxBy } from 'es-toolkit/array';
import { meanBy, medianBy } from 'es-toolkit/math';
import { isControl } from './clutter';
import { typeSize } from './geometry';
import type { Phrase } from './paragraphs';

const CALENDAR_WORD =
  /\b(?:[ap]m|today|yesterday|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\b/gi;
const REAL_WORD = /\p{L}{3}|[\u3040-\u9fff\uac00-\ud7af]{2}/u;
/** Past this, larger type is a logo or a number on display rather than a better heading. */
const LARGEST_HEADING = 1.8;
/** What the last phrase on the page loses against the first. */
const LOWEST_PENALTY = 0.5;
const WORTH_BY_WORDS = [0, 0.7, 0.9];
const LONGEST_HEADING = 80;

/** Without the back arrow or bullet before it, or the full stop after. */
export const tidyTitle = (text: string) =>
  text.replace(/^[^\p{L}\p{N}\s]+\s+|\s+[^\p{L}\p{N}\s]+$|[.,:;]$/gu, '');

const couldBeTitle = ({ text }: Phrase) =>
  REAL_WORD.test(text.replace(CALENDAR_WORD, '')) && !isControl(text);

/** The phrase that most looks like a heading: large, high up, a few words long and clearly read. */
export function pickTitle(phrases: Phrase[]): Phrase | undefined {
  const usualSize = medianBy(
    phrases.flatMap(({ lines }) => lines),
    typeSize,
  );
  const candidates = phrases.filter(couldBeTitle).map((phrase, place, all) => {
    const { text, lines } = phrase;
    const factors = [
      Math.min(meanBy(lines, typeSize) / usualSize, LARGEST_HEADING),
      1 - LOWEST_PENALTY * Math.sqrt(place / (all.length + 1)),
      WORTH_BY_WORDS[tidyTitle(text).split(' ').length] ?? 1,
      text.length > LONGEST_HEADING || /^\p{Ll}{2}/u.test(text) ? 0.6 : 1,
      (1 + meanBy(lines, ({ confidence }) => confidence)) / 2,
    ];
    return { phrase, worth: factors.reduce((product, factor) => product * factor) };
  });
  return maxBy(candidates, ({ worth }) => worth)?.phrase;
}
