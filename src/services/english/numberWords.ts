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
