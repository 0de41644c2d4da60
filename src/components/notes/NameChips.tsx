import type { Note } from '@/types/note';

export function NameChips(_props: { note: Note }) {
  return null;
}
