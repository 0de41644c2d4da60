import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { phrase } from '../../english/phrase';
import type { Rule } from '../../english/utterance';

const UNIT_MS: Record<string, number> = {
  h: millisecondsInHour,
  m: millisecondsInMinute,
  s: millisecondsInSecond,
};
const AMOUNTS: Record<string, number> = {
  'half an': 0.5,
  'a half': 0.5,
  'a quarter of an': 0.25,
  'quarter of an': 0.25,
  '3 quarters of an': 0.75,
  'a couple of': 2,
  'a few': 3,
  an: 1,
  a: 1,
};
const LENGTH = String.raw`(${Object.keys(AMOUNTS).join('|')}|\d{1,4}(?:\.\d+)?)( and a half)?(?: |(?<=\d))(h(?:ou)?rs?|h|min(?:ute)?s?|sec(?:ond)?s)\b(?:( and a half)| (?:and )?(\d\d?) min(?:ute)?s?\b)?`;

function readLength([amount = '', half, unit = '', laterHalf, minutes]: (string | undefined)[]) {
  const count = (AMOUNTS[amount] ?? Number(amount)) + (half || laterHalf ? 0.5 : 0);
  return count * (UNIT_MS[unit.charAt(0)] ?? 0) + Number(minutes ?? 0) * millisecondsInMinute;
}

/** Elapsed time, which chrono-node would count on the wall clock and so get wrong at a clock change. */
export const DELAY_RULES: Rule<number>[] = [
  [phrase`\b(?:in|after|within) (?:about )?${LENGTH}(?: from now|['’]?s? time)?`, readLength],
  [phrase`\b${LENGTH} (?:from now|later)\b`, readLength],
  [phrase`^(?:right )?now\W*$|\bright now\b`, () => 0],
];

/** The hour in "an hour before 7pm". */
export const NOTICE: Rule<number> = [
  phrase`\b(?<!for )${LENGTH}(?= before (?:\d\d?(?::| ?[ap]\.?m| o['’]clock)|noon|mid))`,
  readLength,
];
