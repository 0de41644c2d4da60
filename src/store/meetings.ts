import { useEffect, useState } from 'react';
import type { Note } from '@/types/note';
import { useServices } from './context';
import { useLive } from './live';

/** A meeting's note, with a correction that its file holds and the index does not yet. */
export function useMeetingNote(id: string) {
  const { meetings } = useServices();
  const query = useLive(['meeting', id], ({ notes }) => notes.get(id));
  const [corrected, setCorrected] = useState<Note | null>(null);
  useEffect(() => meetings.corrected.subscribe(setCorrected), [meetings]);
  const isAhead = corrected?.id === id && query.data && corrected.revision > query.data.revision;
  return { query, note: isAhead ? corrected : query.data };
}
