import { millisecondsInMinute } from 'date-fns/constants';
import type { Alarm } from '@/types/notifications';
import type { Core } from '../core';
import { createSerial } from '../serial';
import { isUnanswered, nearestAlarms, readAlarmId, type AlarmName } from './alarms';
import { remindersAround, remindersWithIds } from './reminderTable';

/** A reminder set for this very minute is already in the past, and must still ring. */
export const JUST_DUE_MS = millisecondsInMinute;

export type Schedule = ReturnType<typeof createSchedule>;

/** Keeps the phone's notifications in step with the reminders in the index. */
export function createSchedule({ device, index }: Core) {
  const { notifications, permissions, clock } = device;
  const inTurn = createSerial();
  /** What this run has set. Android still lists alarms that a force stop has lost, so a launch sets all again. */
  let alreadySet = new Map<string, string>();

  const areAllowed = async () =>
    ['granted', 'limited'].includes(await permissions.check('notifications'));

  async function listAlarms(noteId?: string) {
    const named = (ids: string[]) =>
      ids
        .flatMap((id) => readAlarmId(id) ?? [])
        .filter((name) => !noteId || name.noteId === noteId);
    return {
      waiting: named(await notifications.scheduledIds()),
      shown: named(await notifications.shownIds()),
    };
  }

  async function clearStale(wanted: Alarm[], now: number, noteId?: string) {
    const { waiting, shown } = await listAlarms(noteId);
    const unwanted = waiting.filter(({ id }) => !wanted.some((alarm) => alarm.id === id));
    const reminders = await remindersWithIds(
      index,
      [...unwanted, ...shown].map((name) => name.noteId),
    );
    const stillStands = (name: AlarmName) =>
      reminders.some(
        (reminder) => reminder.noteId === name.noteId && isUnanswered(reminder, name, now),
      );
    for (const name of unwanted) {
      // An inexact alarm may be running late.
      if (name.ringsAt > now || !stillStands(name)) await notifications.cancel(name.id);
    }
    for (const name of shown) if (!stillStands(name)) await notifications.dismiss(name.id);
  }

  async function mend(noteId?: string) {
    const now = clock.now();
    const wanted = nearestAlarms(await remindersAround(index, now), now);
    await clearStale(wanted, now, noteId);
    const before = alreadySet;
    alreadySet = new Map();
    if (wanted.length === 0 || !(await areAllowed())) return;
    const areExact = await notifications.areExact();
    for (const alarm of wanted) {
      const description = JSON.stringify([alarm, areExact]);
      if (before.get(alarm.id) !== description) await notifications.schedule(alarm);
      alreadySet.set(alarm.id, description);
    }
  }

  return {
    /** With a `noteId` it takes away only that note's alarms, so it is safe on a half-built index. */
    mend: (noteId?: string) => inTurn(() => mend(noteId)),

    /** Rings a reminder that fell due between being asked for and being saved. */
    async ringIfJustDue(noteId: string, askedAt = clock.now()) {
      const now = clock.now();
      const [alarm] = nearestAlarms(await remindersWithIds(index, [noteId]), askedAt - JUST_DUE_MS);
      if (alarm && alarm.at <= now && (await areAllowed())) await notifications.schedule(alarm);
    },

    /** What keeps reminders from ringing on time. */
    async obstacle(): Promise<'notifications' | 'exactAlarms' | null> {
      if (!(await areAllowed())) return 'notifications';
      return (await notifications.areExact()) ? null : 'exactAlarms';
    },

    /** Other features' notices go too: they may quote a note. */
    clear: () =>
      inTurn(async () => {
        alreadySet.clear();
        for (const id of await notifications.scheduledIds()) await notifications.cancel(id);
        for (const id of await notifications.shownIds()) await notifications.dismiss(id);
      }),
  };
}
