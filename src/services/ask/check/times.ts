import { numbersIn } from '../../english/numbers';

const HALF_DAY = 720;
const TIME = /\b(\d\d?)(?:(?:[:.](\d\d))? ?([ap])\.?m\b|:(\d\d)\b)/gi;
const MINUTES_SAID: [RegExp, number][] = [
  [/half(?: past)? $/i, 30],
  [/quarter past $/i, 15],
  [/quarter to $/i, -15],
];

/** The minutes since midnight that a clock time may mean. */
function readingsOf(hour: number, minute: number, half?: string): number[] {
  const morning = (hour % 12) * 60 + minute;
  if (half) return [half.toLowerCase() === 'a' ? morning : morning + HALF_DAY];
  return hour > 12 || hour === 0 ? [hour * 60 + minute] : [morning, morning + HALF_DAY];
}

const readTime = ([, hour = '', minute, half, plainMinute]: (string | undefined)[]) =>
  readingsOf(
    Number(hour),
    Number(minute ?? plainMinute ?? 0),
    half ?? (hour[0] === '0' ? 'a' : undefined),
  );

/** "Three", "three thirty", "3.30" and "half past three" may each be a time. */
function looseTimesIn(text: string): number[] {
  return numbersIn(text).flatMap(({ start, end, value }, place, all) => {
    const hour = Math.floor(Number(value));
    if (hour > 23) return [];
    const next = all[place + 1];
    const before = text.slice(Math.max(0, start - 16), start);
    const minute =
      MINUTES_SAID.find(([words]) => words.test(before))?.[1] ??
      (next?.start === end + 1 ? Number(next.value) : Math.round((Number(value) - hour) * 100));
    return readingsOf(hour, minute);
  });
}

/** Takes out of a claim the clock times that the evidence holds, and lists those that it does not. */
export function settleTimes(claim: string, evidence: string) {
  const held = new Set([
    ...[...evidence.matchAll(TIME)].flatMap(readTime),
    ...looseTimesIn(evidence.replace(TIME, ' ')),
    ...(/\b(?:noon|midday)\b/i.test(evidence) ? [HALF_DAY] : []),
    ...(/\bmidnight\b/i.test(evidence) ? [0] : []),
  ]);
  const unsupported = [...claim.matchAll(TIME)]
    .filter((time) => !readTime(time).some((minutes) => held.has(minutes)))
    .map(([written]) => written);
  return { rest: claim.replace(TIME, ' '), unsupported };
}
