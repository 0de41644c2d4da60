import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
/** In days. A past date this near needs no year. */
const ELEVEN_MONTHS = 334;

export const timeOfDay = (time: number) => format(time, 'HH:mm');

/** `4 Jan`, with the year when it is not this one. */
export const shortDate = (time: number, now: number) =>
  format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');

/** For a row: `10:42` today, `Wed` within the past week, otherwise the date. */
export function shortWhen(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return timeOfDay(time);
  if (daysAgo < 0 || daysAgo > ELEVEN_MONTHS) return shortDate(time, now);
  return format(time, daysAgo < 7 ? 'EEE' : 'd MMM');
}

/** `Today`, `Tomorrow`, `Yesterday` or `Fri 4 Jan`. */
export const dayName = (time: number, now: number) =>
  NEAR_DAYS[differenceInCalendarDays(time, now)] ??
  `${format(time, 'EEE')} ${shortDate(time, now)}`;

export const dayAndTime = (time: number, now: number) => `${dayName(time, now)} ${timeOfDay(time)}`;

/** A place in a recording: `12:04`, or `1:12:04` from an hour on. */
export function elapsed(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const hours = Math.floor(seconds / 3600);
  const pad = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
  return `${hours > 0 ? `${hours}:` : ''}${pad(seconds / 60)}:${pad(seconds)}`;
}
