import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { openNote, useIsSubscribed } from '@/store/navigation';
import { useDeleteNote } from '@/store/notes';
import type { Occurrence, Reminder } from '@/types/calendar';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { OccurrenceRow } from './OccurrenceRow';
import { ReminderSheet } from './ReminderSheet';

const noteOf = ({ noteId, type, title }: Reminder) => ({ id: noteId, kind: type, title });

export function DayList({ occurrences }: { occurrences: Occurrence[] }) {
  const isSubscribed = useIsSubscribed();
  const deleteNote = useDeleteNote();
  const [editing, setEditing] = useState<Reminder | null>(null);
  const close = () => setEditing(null);

  function open(reminder: Reminder) {
    close();
    openNote(noteOf(reminder));
  }

  async function remove(reminder: Reminder) {
    if (await deleteNote(noteOf(reminder))) close();
  }

  return (
    <>
      {occurrences.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="Nothing on this day"
          message="Tap +, or tell Ask “Remind me to call Ana tomorrow at 5”."
        />
      )}
      {occurrences.map((occurrence) => (
        <OccurrenceRow
          key={occurrence.reminder.noteId}
          occurrence={occurrence}
          onPress={() => (isSubscribed ? setEditing : open)(occurrence.reminder)}
        />
      ))}
      {editing && (
        <ReminderSheet
          initial={editing}
          onClose={close}
          footer={
            <View style={styles.actions}>
              <Button
                label="Open note"
                tone="plain"
                onPress={() => open(editing)}
                style={styles.action}
              />
              <Button
                label={editing.repeat === 'none' ? 'Delete' : 'Delete series'}
                tone="destructive"
                onPress={() => remove(editing)}
                style={styles.action}
              />
            </View>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
});
