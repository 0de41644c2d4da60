import type { Note } from '@/types/note';

export function PurchaseDetails(_props: { note: Note }) {
  return null;
}
