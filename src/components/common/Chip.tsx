import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { radius, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  iconColor?: string;
  /** Draws it filled. For one choice among several, also pass `role="radio"`. */
  selected?: boolean;
}

export function Chip({ label, icon, iconColor, selected, style, ...rest }: Props) {
  const ink = selected ? colors.text : colors.textSoft;
  return (
    <Touchable
      aria-checked={rest.role === 'radio' ? !!selected : undefined}
      {...rest}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} color={iconColor ?? ink} size={size.iconSmall} />}
        <AppText variant="control" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.violetText },
  label: { flexShrink: 1 },
});
