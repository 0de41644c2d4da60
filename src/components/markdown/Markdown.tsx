import { useMemo } from 'react';
import { View } from 'react-native';
import { rowsOf } from '@/services/editor/rows';
import { ReadingContext } from './reading';
import { RowView } from './RowView';

/** A short piece of Markdown, to read only. `path` is the note that it comes from. */
export function Markdown({ text, path }: { text: string; path: string }) {
  const rows = useMemo(() => rowsOf(text, { start: 0, end: text.length, lead: '' }), [text]);
  return (
    <ReadingContext value={{ path }}>
      <View>
        {rows.map((row, place) => (
          <RowView key={place} row={row} />
        ))}
      </View>
    </ReadingContext>
  );
}
