import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { NOTE_TEXT } from '@/constants/notes';
import { size, space } from '@/constants/theme';
import type { Gutter, Row, Task } from '@/services/editor/rows';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { BlockView } from './BlockView';
import { ReadingContext } from './reading';

function Checkbox({ task, row }: { task: Task; row: Row }) {
  const { onToggle } = use(ReadingContext);
  const words = 'spans' in row ? row.spans.map(({ text }) => text).join('') : '';
  return (
    <Touchable
      role="checkbox"
      aria-checked={task.isDone}
      aria-label={words || 'Empty item'}
      disabled={!onToggle}
      onPress={() => onToggle?.(task)}
      style={styles.checkbox}
    >
      <Icon
        name={task.isDone ? 'checkbox' : 'square-outline'}
        color={task.isDone ? colors.green : colors.violetText}
        size={size.iconLarge}
      />
    </Touchable>
  );
}

function spacingOf(row: Row) {
  const innermost = row.gutters.at(-1);
  if (innermost?.type === 'item') return innermost.task ? styles.task : styles.item;
  return row.type === 'words' && row.level > 1 ? styles.heading : styles.block;
}

export function RowView({ row }: { row: Row }) {
  const spacing = spacingOf(row);
  function drawGutter(gutter: Gutter, place: number) {
    if (gutter.type === 'quote') return <View key={place} style={styles.quote} />;
    if (gutter.task) return <Checkbox key={place} task={gutter.task} row={row} />;
    return (
      <AppText key={place} color={colors.violetText} style={[styles.label, spacing]}>
        {gutter.label}
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      {row.gutters.map(drawGutter)}
      <View style={[styles.fill, spacing]}>
        <BlockView row={row} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  block: { paddingVertical: space.md / 2 },
  heading: { paddingTop: space.lg, paddingBottom: space.hair },
  item: { paddingVertical: space.hair },
  task: { paddingVertical: (size.target - NOTE_TEXT.lineHeight) / 2 },
  label: { ...NOTE_TEXT, minWidth: space.xl, paddingHorizontal: space.xs },
  checkbox: { alignSelf: 'flex-start', alignItems: 'center', marginLeft: -space.md },
  quote: { width: size.edge, marginRight: space.md, backgroundColor: colors.violetGlow },
});
