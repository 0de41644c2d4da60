import { useEffect, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet, type FlatListProps } from 'react-native';
import type { ListedNote } from '@/store/notes';
import { RowGap } from '../common/RowGap';

/** Each key of a search changes every row that is drawn, and waits for a batch under way. */
const SCREENS_DRAWN = 4;
const ROWS_A_BATCH = 5;

interface Props extends FlatListProps<ListedNote> {
  /** What is listed. When it changes, the list goes back to its top. */
  subject?: string;
}

/** A long list of notes that draws only the rows near the screen. */
export function NoteList({ subject, contentContainerStyle, ...rest }: Props) {
  const list = useRef<FlatList<ListedNote>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return (
    <FlatList
      ref={list}
      // By place, so that each key of a search refills the rows and builds none.
      keyExtractor={(_, place) => String(place)}
      ItemSeparatorComponent={RowGap}
      windowSize={SCREENS_DRAWN}
      maxToRenderPerBatch={ROWS_A_BATCH}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...rest}
      contentContainerStyle={[styles.rows, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ rows: { flexGrow: 1 } });
