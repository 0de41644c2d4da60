import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { openNote } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import type { Draft } from '@/types/library';
import type { NoteKind, NoteSummary } from '@/types/note';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { RetryOrRemove } from '../notes/RetryOrRemove';

/** Their attachments show how their reading is going. */
const SELF_REPORTING: NoteKind[] = ['screenshot', 'saved'];

/** A banner that stays under the header while the note scrolls. */
export function Notice(props: ComponentProps<typeof Banner>) {
  return (
    <View style={styles.notice}>
      <Banner {...props} />
    </View>
  );
}

function StatusNotice({ note, onRemove }: { note: NoteSummary; onRemove(): unknown }) {
  const step = useStore(useServices().queue.progress, (progress) => progress[note.id]?.label);
  if (note.status === 'ready' || (SELF_REPORTING.includes(note.kind) && !note.fault)) return null;
  const isFailed = note.status === 'failed';
  const problem = note.problem ?? 'This could not be finished.';
  const remedy = note.fault === 'missing' ? ' Edit the note to write its file again.' : '';
  return (
    <Notice
      tone={isFailed ? 'failed' : 'waiting'}
      message={isFailed ? problem + remedy : (step ?? 'Processing…')}
    >
      <RetryOrRemove id={note.id} onRemove={onRemove} />
    </Notice>
  );
}

/** The most pressing thing that is wrong with a draft. One at a time leaves room to type. */
export function DraftNotice({ draft, onRemove }: { draft: Draft; onRemove(): unknown }) {
  const { note, problem, conflictCopy } = useStore(draft.state);
  const [seenCopyId, setSeenCopyId] = useState<string | null>(null);
  if (problem) {
    return (
      <Notice tone="failed" message={problem}>
        <Chip label="Try again" selected onPress={() => draft.save().then(reportFailure)} />
      </Notice>
    );
  }
  if (conflictCopy && conflictCopy.id !== seenCopyId) {
    return (
      <Notice
        title="Another app changed this note too"
        message="This is the newer version. The other is kept as a copy."
      >
        <Chip label="Open the copy" selected onPress={() => openNote(conflictCopy)} />
        <Chip label="Dismiss" onPress={() => setSeenCopyId(conflictCopy.id)} />
      </Notice>
    );
  }
  return note && <StatusNotice note={note} onRemove={onRemove} />;
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginTop: space.md } });
