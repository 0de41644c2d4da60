import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/theme';

interface Props {
  label: string;
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color = colors.gold }: Props) {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.xs,
    alignSelf: 'stretch',
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  fill: { height: '100%', borderRadius: radius.round },
});
