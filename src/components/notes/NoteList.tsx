import { useEffect, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet, type FlatListProps } from 'react-native';
import { space } from '@/constants/theme';
import type { ListedNote } from '@/store/notes';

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
      keyExtractor={({ note }) => note.id}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...rest}
      contentContainerStyle={[styles.rows, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ rows: { flexGrow: 1, gap: space.sm } });
