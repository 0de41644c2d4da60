import { addDays } from 'date-fns/addDays';
import type { Reminder } from '@/types/calendar';
import type { MeetingAction, MeetingFiles } from '@/types/meeting';
import type { Note } from '@/types/note';
import { fail, type Result } from '@/types/result';
import type { Core } from '../core';
import { suggestedTime } from './occurrences';
import type { Reminders } from './reminders';
import { remindersWithIds } from './reminderTable';
import { findWhen } from './spoken/findWhen';

const ACTION_GONE = fail('gone', 'This action is no longer in the meeting’s notes.');

export function createActionReminders(
  { device, index, links }: Core,
  meetings: MeetingFiles,
  reminders: Reminders,
) {
  /** "By Friday" counts from the meeting. With no date, or one gone by, it is tomorrow morning. */
  function dueTimeOf({ createdAt }: Note, { due, text }: MeetingAction): number {
    const now = device.clock.now();
    const [said] = [due ?? '', text].flatMap(
      (words) => findWhen(words, createdAt, device.locale().language) ?? [],
    );
    return said && said.dueAt > now ? said.dueAt : suggestedTime(addDays(now, 1).getTime(), now);
  }

  return {
    async reminderOf({ reminderId }: MeetingAction): Promise<Reminder | null> {
      return (reminderId && (await remindersWithIds(index, [reminderId]))[0]) || null;
    },

    async remindOf(meeting: Note, action: MeetingAction): Promise<Result<Note>> {
      // The id goes into the meeting first, so neither a second tap nor a kill can make two.
      let noteId: string | undefined;
      const marked = await meetings.update(meeting.id, ({ actions }) => ({
        actions: actions.map((other) => {
          if (other.text !== action.text || other.startMs !== action.startMs) return other;
          noteId ??= other.reminderId ?? device.newId();
          return { ...other, reminderId: noteId };
        }),
      }));
      if (!marked.ok) return marked;
      if (!noteId) return ACTION_GONE;

      const link = await links.markupFor(marked.value, { path: '', body: '' });
      return reminders.add(
        { title: action.text, type: 'reminder', dueAt: dueTimeOf(meeting, action), repeat: 'none' },
        { noteId, remark: link ? `From ${link}` : undefined },
      );
    },
  };
}
