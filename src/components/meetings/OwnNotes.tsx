import { useMemo, type ReactNode } from 'react';
import { addedByUser } from '@/services/meetings/file/places';
import { useLive } from '@/store/live';
import { SectionLabel } from '../common/SectionLabel';
import { Markdown } from '../markdown/Markdown';
import { LinkedNotes } from '../notes/LinkedNotes';
import { Aside } from './Aside';
import { ItemList } from './ItemList';
import type { PlayingProps } from './parts';

/** What stands under the summary whether or not notes were written: gaps and the user's own words. */
export function OwnNotes({ above, ...shared }: PlayingProps & { above: ReactNode }) {
  const { note, meeting } = shared;
  const added = useMemo(() => addedByUser(note.body), [note.body]);
  const { data: incoming = [] } = useLive(['incoming', note.id], ({ links }) =>
    links.incoming(note.id),
  );
  return (
    <ItemList
      {...shared}
      list="jottings"
      above={
        <>
          {above}
          {meeting.gaps.length > 0 && <SectionLabel>Gaps</SectionLabel>}
          {meeting.gaps.map((gap, place) => (
            <Aside key={place} type="gaps" {...gap} />
          ))}
          {meeting.jottings.length > 0 && <SectionLabel>My jottings</SectionLabel>}
        </>
      }
      below={
        <>
          {!!added && (
            <>
              <SectionLabel>Also in this note</SectionLabel>
              <Markdown text={added} path={note.path} />
            </>
          )}
          {incoming.length > 0 && <SectionLabel>What links here</SectionLabel>}
          <LinkedNotes notes={incoming} />
        </>
      }
    />
  );
}
