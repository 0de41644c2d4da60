import type { ReactNode } from 'react';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { BackButton, Header } from '../navigation/Header';

/** The editor's frame with no note in it. Without children, it says that the note has gone. */
export function NoteAbsent({ children }: { children?: ReactNode }) {
  return (
    <Screen>
      <Header
        title="Note"
        status={children ? 'Opening…' : 'Not found'}
        leading={<BackButton />}
        trailing={null}
      />
      {children ?? (
        <EmptyState
          icon="trash-outline"
          title="This note is no longer here"
          message="A deleted note’s file is in .trash in your notes folder."
        />
      )}
    </Screen>
  );
}
