import { clamp, sumBy } from 'es-toolkit/math';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '@/constants/colors';
import { TABLE_COLUMN } from '@/constants/notes';
import { radius, size, space } from '@/constants/theme';
import type { Block } from '@/services/editor/rows';
import { AppText } from '../common/AppText';
import { Spans } from './Spans';

export function Table({ cells, align }: Extract<Block, { type: 'table' }>) {
  const { perCharacter, narrowest, widest } = TABLE_COLUMN;
  const { fontScale } = useWindowDimensions();
  const columns = align.map((textAlign, column) => {
    const lengths = cells.map((row) => sumBy(row[column] ?? [], ({ text }) => text.length));
    const width = clamp(Math.max(...lengths) * perCharacter + 2 * space.md, narrowest, widest);
    return { width: width * fontScale, textAlign: textAlign ?? undefined };
  });
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.grow}>
      <View role="table" style={styles.grow}>
        {cells.map((row, place) => (
          <View key={place} role="row" style={[styles.row, place === 0 && styles.head]}>
            {row.map((spans, column) => (
              <AppText
                key={column}
                role={place === 0 ? 'columnheader' : 'cell'}
                variant={place === 0 ? 'control' : 'secondary'}
                color={colors.text}
                style={[styles.cell, columns[column]]}
              >
                <Spans spans={spans} />
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.tile, borderWidth: size.line, borderColor: colors.border },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', borderTopWidth: size.line, borderTopColor: colors.border },
  head: { borderTopWidth: 0, backgroundColor: colors.raised },
  cell: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
});
