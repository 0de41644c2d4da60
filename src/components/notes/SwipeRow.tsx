import { memo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, faded } from '@/constants/colors';
import { opacity, radius, size, space } from '@/constants/theme';
import { useIsBeingRecorded } from '@/store/listen';
import { askAbout, openNote } from '@/store/navigation';
import { useDeleteNote, type ListedNote } from '@/store/notes';
import type { NoteSummary } from '@/types/note';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { LinkPicker } from './LinkPicker';
import { NoteMenu } from './NoteMenu';
import { NoteRow } from './NoteRow';
import { RetryOrRemove } from './RetryOrRemove';

const SPOKEN_ACTIONS = [{ name: 'delete', label: 'Delete' }];

const drawBin = () => (
  <View style={styles.bin}>
    <Icon name="trash-outline" color={colors.red} size={size.iconLarge} />
  </View>
);

/** A row of the Notes list. A swipe deletes it, and a long press opens its menu. */
export const SwipeRow = memo(function SwipeRow(listed: ListedNote) {
  const { note } = listed;
  const deleteNote = useDeleteNote();
  const isBeingRecorded = useIsBeingRecorded(note.id);
  const swipeable = useRef<SwipeableMethods>(null);
  // A pointer that is let go after a swipe also counts as a press.
  const isSwiped = useRef(false);
  // A sheet keeps its note, since the row is given another when the list shifts.
  const [sheet, setSheet] = useState<{ type: 'menu' | 'link'; note: NoteSummary } | null>(null);
  const closeSheet = () => setSheet(null);

  async function remove() {
    await deleteNote(note);
    swipeable.current?.close();
  }

  return (
    <View>
      <View style={styles.row}>
        <Swipeable
          containerStyle={styles.fill}
          ref={swipeable}
          renderRightActions={drawBin}
          onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
          onSwipeableWillOpen={remove}
          onSwipeableClose={() => (isSwiped.current = false)}
        >
          <NoteRow
            {...listed}
            onPress={() => isSwiped.current || openNote(note)}
            onLongPress={() => {
              Keyboard.dismiss();
              if (!isSwiped.current) setSheet({ type: 'menu', note });
            }}
            accessibilityActions={SPOKEN_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && remove()
            }
          />
        </Swipeable>
        {note.status === 'processing' && !isBeingRecorded && (
          <IconButton label={`Remove ${note.title}`} icon="trash-outline" onPress={remove} />
        )}
      </View>
      {note.status === 'failed' && (
        <View role="group" aria-label={note.title} style={styles.waysOut}>
          <RetryOrRemove id={note.id} onRemove={remove} />
        </View>
      )}
      {sheet?.type === 'menu' && (
        <NoteMenu
          note={sheet.note}
          onAsk={() => askAbout(sheet.note)}
          onLink={() => setSheet({ ...sheet, type: 'link' })}
          onDelete={() => deleteNote(sheet.note)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'link' && <LinkPicker fromId={sheet.note.id} onClose={closeSheet} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  bin: {
    justifyContent: 'center',
    marginLeft: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: faded(colors.red, opacity.tint),
  },
  waysOut: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
});
