import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '@/constants/theme';

/** One line of chips inside a screen's margins. It scrolls out to the screen's edges. */
export function ChipRow(props: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
