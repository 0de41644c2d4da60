const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

export const FULL_WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|tues|thurs?|${WEEKDAYS.join('|')})`;
export const MONTH = `(?:january|february|march|april|june|july|august|september|october|november|december|sept|${MONTHS.join('|')})`;

const placeIn =
  (names: string[]) =>
  (name = '') =>
    names.indexOf(name.slice(0, 3).toLowerCase());

/** As `Date` counts them: Sunday and January are 0. */
export const weekdayNumber = placeIn(WEEKDAYS);
export const monthNumber = placeIn(MONTHS);

/** A case-blind pattern with other patterns set into it. */
export const phrase = (parts: TemplateStringsArray, ...insets: string[]) =>
  new RegExp(String.raw(parts, ...insets), 'i');

const CARDINALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const UNITS = [...CARDINALS.slice(0, 9), ...ORDINALS.slice(0, 9)];

const VALUES = new Map([
  ...[CARDINALS, ORDINALS].flatMap((words) =>
    words.map((word, place) => [word, place + 1] as const),
  ),
  ...TENS.map((word, place) => [word, (place + 2) * 10] as const),
  ['thirtieth', 30],
]);

export const NUMBER_IN_WORDS = new RegExp(
  `\\b(?:(?:${TENS.join('|')})[ -](?:${UNITS.join('|')})|${[...VALUES.keys()].join('|')})\\b`,
  'gi',
);

/** `twenty-two` is `22`. Every ordinal ends in `th`, which the date rules accept. */
export function toFigures(number: string): string {
  const words = number.toLowerCase().split(/[ -]/);
  const value = words.reduce((sum, word) => sum + (VALUES.get(word) ?? 0), 0);
  return /(?:st|nd|rd|th)$/i.test(number) ? `${value}th` : String(value);
}
