import { useState } from 'react';
import { dayOf, occurrenceFrom, suggestedTime } from '@/services/calendar/occurrences';
import { isReminderNote, readReminder } from '@/services/calendar/reminderFile';
import { useServices } from '@/store/context';
import { useSubscribersOnly } from '@/store/navigation';
import type { Note } from '@/types/note';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { AlarmBanner } from './AlarmBanner';
import { OccurrenceRow } from './OccurrenceRow';
import { ReminderSheet } from './ReminderSheet';

export function ReminderDetails({ note }: { note: Note }) {
  const now = useServices().device.clock.now();
  const [isEditing, setIsEditing] = useState(false);
  const edit = useSubscribersOnly()(() => setIsEditing(true));
  if (!isReminderNote(note)) return null;

  const reminder = readReminder(note);
  const blank = {
    noteId: note.id,
    title: note.title,
    type: note.kind === 'event' ? 'event' : 'reminder',
    dueAt: suggestedTime(now, now),
    repeat: 'none',
  } as const;
  return (
    <>
      {reminder.ok ? (
        <OccurrenceRow
          showsDay
          occurrence={occurrenceFrom(reminder.value, dayOf(now))}
          onPress={edit}
        />
      ) : (
        <Banner tone="failed" title="Not in the calendar" message={reminder.message}>
          {reminder.reason === 'field' && <Chip label="Set its time" onPress={edit} />}
        </Banner>
      )}
      {reminder.ok && !reminder.value.isDone && <AlarmBanner />}
      {isEditing && (
        <ReminderSheet
          initial={reminder.ok ? reminder.value : blank}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
