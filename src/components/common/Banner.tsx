import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, faded } from '@/constants/colors';
import { opacity, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle-outline', color: colors.violetText },
  waiting: { icon: 'time-outline', color: colors.gold },
  failed: { icon: 'alert-circle-outline', color: colors.red },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  /** The ways out, as chips. */
  children?: ReactNode;
}

/** Something that the user should know about this screen, and what they can do about it. */
export function Banner({ tone = 'info', title, message, children }: Props) {
  const { icon, color } = TONES[tone];
  return (
    <Card
      role={tone === 'failed' ? 'alert' : undefined}
      style={[styles.banner, { borderColor: faded(color, opacity.disabled) }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.words}>
        {!!title && <AppText variant="strong">{title}</AppText>}
        <AppText variant="secondary">{message}</AppText>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: space.hair, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
