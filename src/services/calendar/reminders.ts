import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import type { Occurrence, Reminder, ReminderInput } from '@/types/calendar';
import type { WriteResult } from '@/types/library';
import type { FieldChanges, Note } from '@/types/note';
import type { AlarmResponse } from '@/types/notifications';
import { fail, succeed, type Result } from '@/types/result';
import type { Core } from '../core';
import { oneLine } from '../text/toMarkup';
import { isUnanswered, readAlarmId } from './alarms';
import { dayOf } from './occurrences';
import { doneFields, readReminder, reminderEdit, reminderNote, snoozeFields } from './reminderFile';
import type { Schedule } from './schedule';

export const SNOOZE_MINUTES = { least: 5, most: 120, usual: 10 };
const LAST_MOMENT = Date.UTC(9999, 0);

function check(input: ReminderInput): Result<ReminderInput, 'title' | 'dueAt'> {
  const title = oneLine(input.title);
  if (!title) return fail('title', `Give the ${input.type} a title.`);
  const isInRange = input.dueAt > 0 && input.dueAt < LAST_MOMENT;
  return isInRange
    ? succeed({ ...input, title })
    : fail('dueAt', 'Choose a date between 1970 and 9998.');
}

interface AddOptions {
  /** Adding twice with one id makes one reminder. */
  noteId?: string;
  /** Markdown to go under the time. */
  remark?: string;
  askedAt?: number;
}

export type Reminders = ReturnType<typeof createReminders>;

export function createReminders(core: Core, schedule: Schedule) {
  const { notes, settings } = core;
  const { clock, lifecycle, notifications, permissions } = core.device;
  const { least, most, usual } = SNOOZE_MINUTES;
  const snoozeMinutes = settings.define('snoozeMinutes', z.int().min(least).max(most), usual);

  /** Awaited, since the phone may suspend the app as soon as Siri or a notification has its answer. */
  async function thenSchedule(saving: Promise<WriteResult>) {
    const saved = await saving;
    // The file is safe, and the next mend tries again.
    if (saved.ok) await schedule.mend(saved.value.id).catch(console.warn);
    return saved;
  }

  const change = (noteId: string, fieldsFor: (reminder: Reminder) => FieldChanges | null) =>
    thenSchedule(
      notes.update(noteId, (note) => {
        const reminder = readReminder(note);
        const fields = reminder.ok && fieldsFor(reminder.value);
        return fields ? { fields } : null;
      }),
    );

  async function askToNotify() {
    const mayAsk = lifecycle.getState().inFront && core.subscription.isActive();
    if (mayAsk && (await permissions.check('notifications')) === 'undetermined') {
      await permissions.request('notifications');
    }
  }

  return {
    snoozeMinutes,

    async add(
      input: ReminderInput,
      { noteId, remark, askedAt }: AddOptions = {},
    ): Promise<Result<Note>> {
      const checked = check(input);
      if (!checked.ok) return checked;
      await askToNotify();
      const saved = await thenSchedule(
        notes.create({ ...reminderNote(checked.value, remark), id: noteId }),
      );
      if (saved.ok) core.inBackground(schedule.ringIfJustDue(saved.value.id, askedAt));
      return saved;
    },

    async edit(noteId: string, input: ReminderInput): Promise<Result<Note>> {
      const checked = check(input);
      if (!checked.ok) return checked;
      const saved = await thenSchedule(
        notes.update(noteId, (note) => reminderEdit(note, checked.value)),
      );
      if (saved.ok) core.inBackground(schedule.ringIfJustDue(noteId));
      return saved;
    },

    setDone: ({ reminder, at }: Occurrence, isDone: boolean) =>
      change(reminder.noteId, (current) => doneFields(current, dayOf(at), isDone)),

    /** Done or Snooze on a notification. A press that arrives twice counts once. */
    async respond({ action, notificationId }: AlarmResponse): Promise<Result<void>> {
      const alarm = readAlarmId(notificationId);
      if (!alarm) return fail('gone', 'This notification is not a reminder.');
      const now = clock.now();
      const changed = await change(alarm.noteId, (reminder) => {
        if (!isUnanswered(reminder, alarm, now)) return null;
        return action === 'done'
          ? doneFields(reminder, alarm.day, true)
          : snoozeFields(
              reminder,
              alarm.day,
              now + snoozeMinutes.getState() * millisecondsInMinute,
            );
      });
      if (changed.ok || changed.reason === 'gone')
        return succeed(await notifications.dismiss(notificationId));
      await notifications.showNow({
        id: `unanswered.${alarm.noteId}`,
        title:
          action === 'done' ? 'The reminder was not marked done' : 'The reminder was not snoozed',
        body: changed.message,
        route: changed.reason === 'readOnly' ? '/paywall' : `/note/${alarm.noteId}`,
      });
      return changed;
    },
  };
}
