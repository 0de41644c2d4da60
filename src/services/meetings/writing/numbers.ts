const numbered = (words: string, valueAt: (place: number) => number) =>
  words.split(/\s+/).map((word, place) => [word, valueAt(place)] as const);

const SMALL = new Map([
  ...numbered(
    `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen`,
    (place) => place,
  ),
  ...numbered(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
    fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
    (place) => place + 1,
  ),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety', (place) => 20 + place * 10),
  ['thirtieth', 30],
]);

const SCALES = new Map([
  ['hundred', 100],
  ...numbered('thousand million billion', (place) => 1000 ** (place + 1)),
]);

export const isNumber = (word: string) => /^\d+$/.test(word);

/** Spells figures as they are spoken: `€12.5k` is "12 50 thousand". */
export const loosenFigures = (text: string) =>
  text
    .replace(/(\d)[,.](?=\d{3}\b)/g, '$1')
    .replace(/(\d)(?:[.,:]00?|st|nd|rd|th)\b/g, '$1')
    .replace(/(\d)[.,](\d)(?!\d)/g, (_, whole: string, tenths: string) => `${whole} ${tenths}0`)
    .replace(/(\d)k\b/gi, '$1 thousand')
    .replace(/(\d)(?=[ap]m\b)/gi, '$1 ')
    .replace(/%|\bper cent\b/g, ' percent');

/** Reads one number from `start`, and says where it ends. */
function readNumber(words: string[], start: number) {
  let total = 0;
  let group = 0;
  /** The next word belongs to this number only if it is below this. */
  let room = Infinity;
  let end = start;
  for (; end < words.length; end++) {
    const word = words[end] ?? '';
    const scale = SCALES.get(word);
    const value = end === start && isNumber(word) ? Number(word) : SMALL.get(word);
    if (scale) {
      group = (group || 1) * scale;
      if (scale > 100) [total, group] = [total + group, 0];
      room = scale;
    } else if (value !== undefined && value < room) {
      group += words[end - 1] === 'point' && value < 10 ? value * 10 : value;
      room = value >= 20 && value % 10 === 0 ? 10 : 0;
    } else {
      const joins = word === 'and' && SCALES.has(words[end - 1] ?? '') && end > start;
      if (!joins || !SMALL.has(words[end + 1] ?? '')) break;
    }
  }
  return { value: total + group, end };
}

/** "twenty five" and "25" become the same word. */
export function withDigits(words: string[]): string[] {
  const result: string[] = [];
  for (let at = 0; at < words.length;) {
    const { value, end } = readNumber(words, at);
    result.push(end > at ? String(value) : (words[at] ?? ''));
    at = Math.max(end, at + 1);
  }
  return result;
}
