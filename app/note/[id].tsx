import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId } from 'react';
import { NotLoaded } from '@/components/common/EmptyState';
import { Editor } from '@/components/editor/Editor';
import { NoteAbsent } from '@/components/editor/NoteAbsent';
import { useServices } from '@/store/context';

export default function NoteScreen() {
  const { id, start, end } = useLocalSearchParams<{ id: string; start?: string; end?: string }>();
  const { notes, folder } = useServices();
  // Read afresh for each opening, and only once: from then on the draft follows the file.
  const query = useQuery({
    queryKey: ['opened-note', id, useId()],
    queryFn: async () => (await notes.get(id)) ?? folder.scanned().then(() => notes.get(id)),
    staleTime: 'static',
    gcTime: 0,
  });
  if (!query.data) {
    return <NoteAbsent>{query.isSuccess ? null : <NotLoaded query={query} />}</NoteAbsent>;
  }
  const range = { start: Number(start), end: Number(end) };
  return (
    <Editor key={id} opened={query.data} range={range.start < range.end ? range : undefined} />
  );
}
