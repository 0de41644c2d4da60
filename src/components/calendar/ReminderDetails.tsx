import type { Note } from '@/types/note';

export function ReminderDetails(_props: { note: Note }) {
  return null;
}
