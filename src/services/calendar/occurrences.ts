import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Occurrence, Reminder } from '@/types/calendar';

export const DEFAULT_HOUR = 9;

export const STEPS = {
  daily: { add: addDays, between: differenceInCalendarDays },
  weekly: { add: addWeeks, between: differenceInCalendarWeeks },
  monthly: { add: addMonths, between: differenceInCalendarMonths },
};

/** Nothing repeats more often than daily, so its local day names an occurrence. */
export const dayOf = (time: number) => formatISO(time, { representation: 'date' });

function occurrenceAt(reminder: Reminder, at: number): Occurrence {
  const { isDone, doneOn, snooze } = reminder;
  const day = dayOf(at);
  if (isDone || doneOn.includes(day)) return { reminder, at, state: 'done', snoozedUntil: null };
  return snooze?.day === day
    ? { reminder, at, state: 'snoozed', snoozedUntil: snooze.until }
    : { reminder, at, state: 'pending', snoozedUntil: null };
}

/**
 * Each is counted from the first on the local calendar, so 08:00 outlasts a clock change and the
 * 31st comes back after February. Give an `end` or a `limit`.
 */
export function occurrencesOf(
  reminder: Reminder,
  { start, end = Infinity, limit = Infinity }: { start: number; end?: number; limit?: number },
): Occurrence[] {
  const { dueAt, repeat } = reminder;
  if (repeat === 'none')
    return dueAt >= start && dueAt < end ? [occurrenceAt(reminder, dueAt)] : [];
  const { add, between } = STEPS[repeat];
  const found: Occurrence[] = [];
  for (let step = Math.max(0, between(start, dueAt)); found.length < limit; step++) {
    const at = add(dueAt, step).getTime();
    if (at >= end) break;
    if (at >= start) found.push(occurrenceAt(reminder, at));
  }
  return found;
}

/** The only occurrence, or a repeat's first from `day` on. */
export function occurrenceFrom(reminder: Reminder, day: string): Occurrence {
  const [next] = occurrencesOf(reminder, { start: parseISO(day).getTime(), limit: 1 });
  return next ?? occurrenceAt(reminder, reminder.dueAt);
}

/** What a new reminder on `day` starts with: 09:00, or today the next full hour. */
export const suggestedTime = (day: number, now: number) =>
  new Date(day).setHours(
    dayOf(day) === dayOf(now) ? new Date(now).getHours() + 1 : DEFAULT_HOUR,
    0,
    0,
    0,
  );
