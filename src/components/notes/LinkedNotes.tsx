import { useState } from 'react';
import { PAGE_SIZE } from '@/store/notes';
import type { NoteSummary } from '@/types/note';
import { Button } from '../common/Button';
import { NoteRow } from './NoteRow';

const SHOWN_AT_FIRST = 5;

interface Props {
  notes: NoteSummary[];
  onPress?(note: NoteSummary): unknown;
}

/** Rows inside something else that scrolls, so a long list opens a page at a time. */
export function LinkedNotes({ notes, onPress }: Props) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {notes.slice(0, limit).map((note) => (
        <NoteRow key={note.id} note={note} onPress={onPress} />
      ))}
      {notes.length > limit && (
        <Button
          label={`Show more (${(notes.length - limit).toLocaleString('en')})`}
          tone="quiet"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
