import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/looks';
import { radius, size } from '@/constants/theme';
import { BUTTON_TONES, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Omit<ButtonProps, 'busy'> {
  icon: IconName;
  round?: boolean;
}

/** `label` is for screen readers. */
export function IconButton({
  label,
  icon,
  iconColor,
  tone = 'plain',
  round,
  style,
  ...rest
}: Props) {
  const { fill, edge, ink } = BUTTON_TONES[tone];
  const paint = { backgroundColor: fill, borderColor: edge };
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, round && styles.round, paint, style]}
    >
      <Icon
        name={icon}
        color={iconColor ?? ink}
        size={tone === 'primary' ? size.iconLarge : size.icon}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.card, borderWidth: size.line },
  round: { borderRadius: radius.round },
});
