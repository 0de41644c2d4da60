import type { Occurrence, Reminder } from '@/types/calendar';
import type { Alarm } from '@/types/notifications';
import { timeOfDay } from '../text/times';
import { dayOf, occurrenceFrom, occurrencesOf } from './occurrences';

/** iOS keeps only 64 notifications waiting. */
const MAX_ALARMS = 60;

/** Made from the file alone, so a rebuilt index arrives at the same ids and doubles nothing. */
const alarmIdOf = ({ reminder, at, snoozedUntil }: Occurrence) =>
  `reminder.${reminder.noteId}.${dayOf(at)}.${snoozedUntil ?? at}`;

export interface AlarmName {
  id: string;
  noteId: string;
  day: string;
  ringsAt: number;
}

/** Null for a notification that is not a reminder's. */
export function readAlarmId(id: string): AlarmName | null {
  const [, noteId, day, ringsAt] = /^reminder\.([\w-]+)\.(\d{4}-\d\d-\d\d)\.(\d+)$/.exec(id) ?? [];
  return noteId && day ? { id, noteId, day, ringsAt: Number(ringsAt) } : null;
}

/** Whether an alarm that has rung still waits for an answer: not done, and not put off since. */
export function isUnanswered(reminder: Reminder, { day, ringsAt }: AlarmName, now: number) {
  const { at, state, snoozedUntil } = occurrenceFrom(reminder, day);
  if (state === 'done') return false;
  if (snoozedUntil) return snoozedUntil === ringsAt;
  // A repeat's time moves with the time zone, so its day is what counts.
  return at <= now || at === ringsAt || (reminder.repeat !== 'none' && dayOf(at) === day);
}

const ringTimeOf = ({ at, snoozedUntil }: Occurrence) => snoozedUntil ?? at;

function toAlarm(occurrence: Occurrence): Alarm {
  const { reminder, at } = occurrence;
  return {
    id: alarmIdOf(occurrence),
    at: ringTimeOf(occurrence),
    title: reminder.title,
    body: `${reminder.type === 'event' ? 'Starts' : 'Due'} at ${timeOfDay(at)}`,
    route: `/note/${reminder.noteId}`,
  };
}

export function nearestAlarms(reminders: Reminder[], after: number): Alarm[] {
  let nearest: Occurrence[] = [];
  for (const reminder of reminders.filter(({ isDone }) => !isDone)) {
    const last = nearest[MAX_ALARMS - 1];
    const end = last ? ringTimeOf(last) + 1 : Infinity;
    const limit = MAX_ALARMS + reminder.doneOn.filter((day) => day >= dayOf(after)).length;
    const ringing = occurrencesOf(reminder, { start: after + 1, end, limit }).filter(
      ({ state }) => state === 'pending',
    );
    const snoozed = reminder.snooze && occurrenceFrom(reminder, reminder.snooze.day);
    if (snoozed?.snoozedUntil && snoozed.snoozedUntil > after) ringing.push(snoozed);
    if (ringing.length === 0) continue;
    nearest = [...nearest, ...ringing]
      .sort(
        (a, b) => ringTimeOf(a) - ringTimeOf(b) || (a.reminder.noteId < b.reminder.noteId ? -1 : 1),
      )
      .slice(0, MAX_ALARMS);
  }
  return nearest.map(toAlarm);
}
