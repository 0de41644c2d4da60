import type { Note } from '@/types/note';

export function NoteAttachments(_props: { note: Note }) {
  return null;
}
