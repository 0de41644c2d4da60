import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { elapsed } from '@/services/text/times';
import type { Moment } from '@/types/meeting';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const LOOKS = {
  gaps: { label: 'Gap', icon: 'alert-circle-outline', color: colors.gold },
  jottings: { label: 'You jotted', icon: 'create-outline', color: colors.violetText },
} as const;

/** Something at a moment of the meeting that nobody said. */
export function Aside({ type, text, startMs }: Moment & { type: keyof typeof LOOKS }) {
  const { label, icon, color } = LOOKS[type];
  return (
    <View style={styles.aside}>
      <Icon name={icon} color={color} size={size.iconSmall} />
      <View style={styles.words}>
        <AppText variant="time" color={color}>
          {startMs === null ? label : `${label} · ${elapsed(startMs)}`}
        </AppText>
        <AppText variant="secondary">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  aside: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  words: { flex: 1, gap: space.hair },
});
