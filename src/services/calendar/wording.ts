import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReminderInput, Repeat } from '@/types/calendar';
import { shortDate, timeOfDay } from '../text/times';

type Timing = Pick<ReminderInput, 'dueAt' | 'repeat'>;

export const REPEAT_LABELS: Record<Repeat, string> = {
  none: 'Never',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

const RHYTHMS = {
  daily: "'every day at' HH:mm",
  weekly: "'every' EEEE 'at' HH:mm",
  monthly: "'every month on the' do 'at' HH:mm",
};

export const fullMoment = (time: number) => format(time, "EEEE d MMMM yyyy 'at' HH:mm");

/** `Fri 09:00` in the week ahead, otherwise `12 Mar 09:00`. */
export function briefMoment(time: number, now: number): string {
  const days = differenceInCalendarDays(time, now);
  const day = days > 0 && days < 7 ? format(time, 'EEE') : shortDate(time, now);
  return `${days === 0 ? 'Today' : day} ${timeOfDay(time)}`;
}

/** For a note's text, where it has to stay true on any later day. */
export const writtenTiming = ({ dueAt, repeat }: Timing) =>
  repeat === 'none'
    ? `on ${fullMoment(dueAt)}`
    : format(dueAt, `${RHYTHMS[repeat]}', from' d MMMM yyyy`);

/** `tomorrow at 17:00`, `on Friday 12 March at 09:00`, `every day at 08:00, starting today`. */
export function spokenTiming({ dueAt, repeat }: Timing, now: number): string {
  const day =
    ['today', 'tomorrow'][differenceInCalendarDays(dueAt, now)] ??
    format(dueAt, `'on' EEEE d MMMM${isSameYear(dueAt, now) ? '' : ' yyyy'}`);
  return repeat === 'none'
    ? `${day} at ${timeOfDay(dueAt)}`
    : `${format(dueAt, RHYTHMS[repeat])}, starting ${day}`;
}
