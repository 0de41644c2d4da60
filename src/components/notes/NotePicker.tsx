import { useState } from 'react';
import { useNoteList } from '@/store/notes';
import type { NoteSummary } from '@/types/note';
import { EmptyState, NotLoaded } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import { NoteList } from './NoteList';
import { NoteRow } from './NoteRow';
import { SearchField } from './SearchField';

interface Props {
  /** The note that the link starts from, which is left out. */
  fromId?: string;
  onPick(note: NoteSummary): Promise<void>;
  onClose(): void;
}

/** One tap picks a note and closes it. */
export function NotePicker({ fromId, onPick, onClose }: Props) {
  const [text, setText] = useState('');
  const { query, rows, loadMore } = useNoteList(text);
  // It stays up until the link is in, so nothing can be typed in between.
  const pick = (note: NoteSummary) => onPick(note).finally(onClose);
  const nothing = text.trim() ? 'No other note matches' : 'No other notes yet';
  return (
    <Sheet title="Link to a note" onClose={onClose} tall>
      <SearchField label="Find a note" value={text} onChangeText={setText} />
      <NoteList
        subject={text}
        data={rows?.filter(({ note }) => note.id !== fromId)}
        renderItem={({ item }) => <NoteRow {...item} onPress={pick} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          rows ? <EmptyState icon="link-outline" title={nothing} /> : <NotLoaded query={query} />
        }
      />
    </Sheet>
  );
}
