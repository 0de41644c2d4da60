import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { size, space } from '@/constants/theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface Action {
  label: string;
  icon: IconName;
  onPress(): unknown;
}

/** A screen's two main actions, under the thumb. */
export function ActionDock({ wide, round }: { wide: Action; round: Action }) {
  return (
    <View style={styles.dock}>
      <Button {...wide} tone="plain" iconColor={colors.cyan} style={styles.wide} />
      <IconButton {...round} tone="primary" round style={styles.round} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
  },
  wide: { flex: 1 },
  round: { width: size.button, height: size.button },
});
