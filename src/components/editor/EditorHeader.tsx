import { KIND_LOOKS, type Mood } from '@/constants/looks';
import { shortWhen } from '@/services/text/times';
import { useServices } from '@/store/context';
import type { DraftState } from '@/types/library';
import { IconButton } from '../common/IconButton';
import { BackButton, Header } from '../navigation/Header';

const SAVE_LOOKS: Record<DraftState['status'], { label: string; mood: Mood }> = {
  saved: { label: 'Saved', mood: 'resting' },
  unsaved: { label: 'Saving…', mood: 'working' },
  failed: { label: 'Not saved', mood: 'failed' },
};

interface Props {
  state: DraftState;
  isEditable: boolean;
  /** Given while writing: it leads to the reading view. */
  onDone?(): void;
  onMenu(): void;
}

export function EditorHeader({ state: { note, status, text }, isEditable, onDone, onMenu }: Props) {
  const { clock } = useServices().device;
  const isBlank = !/\S/.test(text);
  const { label, mood } = SAVE_LOOKS[isBlank ? 'saved' : status];
  function describe() {
    if (!isEditable) return 'Read-only';
    if (status !== 'saved') return isBlank ? 'Empty, so not kept' : label;
    if (!note) return 'Saves as you type';
    return onDone ? label : `Edited ${shortWhen(note.updatedAt, clock.now())}`;
  }
  return (
    <Header
      title={note ? KIND_LOOKS[note.kind].label : 'New note'}
      status={describe()}
      mood={mood}
      leading={<BackButton />}
      trailing={
        <>
          {note && <IconButton label="More" icon="ellipsis-horizontal" onPress={onMenu} />}
          {onDone && !isBlank && (
            <IconButton label="Done" icon="checkmark" tone="primary" onPress={onDone} />
          )}
        </>
      }
    />
  );
}
