import type { MeetingAction } from '@/types/meeting';
import type { Note } from '@/types/note';

export function ActionReminder(_props: { meeting: Note; action: MeetingAction }) {
  return null;
}
