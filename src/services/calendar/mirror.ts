import { millisecondsInMinute } from 'date-fns/constants';
import { subYears } from 'date-fns/subYears';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { colors } from '@/constants/colors';
import type { MirroredEvent, Reminder } from '@/types/calendar';
import { fail, succeed, type Failure, type Result } from '@/types/result';
import type { Core } from '../core';
import { createSerial } from '../serial';
import { occurrencesOf } from './occurrences';
import { remindersAround } from './reminderTable';

const MINUTES_LONG = { reminder: 15, event: 60 };
const MONTHS_SPELLED_OUT = 36;

const DENIED = fail(
  'denied',
  'Starkept has no access to your calendar. Allow full access in the phone’s Settings.',
);
const REFUSED = fail(
  'refused',
  'The phone’s calendar would not take the change. Check its accounts, then try again.',
);
const LEFT_BEHIND = fail(
  'leftBehind',
  'Mirroring is off, but the Starkept calendar could not be removed. Delete it in your calendar app.',
);

/** Kept apart from the index, so that rebuilding that doubles no event. */
const mirroredSchema = z
  .object({ calendarId: z.string(), eventIds: z.record(z.string(), z.string()) })
  .nullable();

function eventsFor(reminder: Reminder, now: number): MirroredEvent[] {
  const { title, type, dueAt, repeat } = reminder;
  const from = (start: number) => ({
    title,
    start,
    end: start + MINUTES_LONG[type] * millisecondsInMinute,
  });
  // A calendar's own monthly rule skips the months that lack the day.
  if (repeat !== 'monthly' || new Date(dueAt).getDate() <= 28) return [{ ...from(dueAt), repeat }];
  return occurrencesOf(reminder, {
    start: subYears(now, 1).getTime(),
    limit: MONTHS_SPELLED_OUT,
  }).map(({ at }) => ({ ...from(at), repeat: 'none' }));
}

/** Copies titles and times, one way, into a calendar of the app's own. */
export function createMirror({ device, index, settings }: Core) {
  const { systemCalendars, permissions, clock } = device;
  const mirrored = settings.define('calendarMirror', mirroredSchema, null);
  const problem = createStore<Failure | null>(() => null);
  const inTurn = createSerial();

  async function openCalendar() {
    const known = mirrored.getState();
    if (known && (await systemCalendars.exists(known.calendarId))) return known;
    const eventIds: Record<string, string> = {};
    const made = {
      calendarId: await systemCalendars.create('Starkept', colors.violetGlow),
      eventIds,
    };
    await mirrored.set(made);
    return made;
  }

  async function copy() {
    const { calendarId, eventIds: before } = await openCalendar();
    let eventIds = before;
    const wanted = new Map(
      (await remindersAround(index, 0)).flatMap((reminder) =>
        eventsFor(reminder, clock.now()).map(
          (event) => [JSON.stringify([reminder.noteId, event]), event] as const,
        ),
      ),
    );
    for (const [key, eventId] of Object.entries(before)) {
      if (wanted.has(key)) continue;
      await systemCalendars.removeEvent(eventId);
      eventIds = omit(eventIds, [key]);
      await mirrored.set({ calendarId, eventIds });
    }
    for (const [key, event] of wanted) {
      if (key in before) continue;
      eventIds = { ...eventIds, [key]: await systemCalendars.addEvent(calendarId, event) };
      await mirrored.set({ calendarId, eventIds });
    }
  }

  async function removeCalendar() {
    const calendarId = mirrored.getState()?.calendarId;
    if (calendarId && (await systemCalendars.exists(calendarId)))
      await systemCalendars.remove(calendarId);
  }

  const isAllowed = async () => (await permissions.check('calendar')) === 'granted';

  async function withAccess(work: () => Promise<void>): Promise<Result<void>> {
    const result = (await isAllowed()) ? await work().then(succeed, () => REFUSED) : DENIED;
    problem.setState(result.ok ? null : result, true);
    return result;
  }

  async function mend() {
    if (mirrored.getState()) await withAccess(copy);
    else if (problem.getState() && (await isAllowed())) problem.setState(null, true);
  }

  /** It always goes off, even if the calendar has to stay behind. */
  async function turnOff() {
    if (!mirrored.getState()) return;
    const removed = await withAccess(removeCalendar);
    await mirrored.set(null);
    if (!removed.ok) problem.setState(LEFT_BEHIND, true);
  }

  return {
    /** Null while mirroring is off. */
    mirrored,
    problem,
    mend: () => inTurn(mend),
    turnOff: () => inTurn(turnOff),
    async turnOn() {
      await permissions.request('calendar');
      return inTurn(() => withAccess(copy));
    },
  };
}
