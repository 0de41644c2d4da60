import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, faded } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { opacity, radius, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export const BUTTON_TONES = {
  primary: { fill: colors.violet, edge: colors.violet, ink: colors.text },
  plain: { fill: colors.raised, edge: colors.borderStrong, ink: colors.text },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.violetText },
  destructive: { fill: faded(colors.red, opacity.tint), edge: 'transparent', ink: colors.red },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: keyof typeof BUTTON_TONES;
  icon?: IconName;
  iconColor?: string;
  busy?: boolean;
}

export function Button({
  label,
  tone = 'primary',
  icon,
  iconColor,
  busy,
  style,
  ...rest
}: ButtonProps) {
  const { fill, edge, ink } = BUTTON_TONES[tone];
  return (
    <Touchable
      {...rest}
      disabled={busy || rest.disabled}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }, style]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={iconColor ?? ink} />
      )}
      <AppText variant="strong" color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: size.line,
  },
  label: { flexShrink: 1 },
});
