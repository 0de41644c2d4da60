import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { radius, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface Props extends Pick<ViewProps, 'role' | 'aria-checked'> {
  icon: IconName;
  color?: string;
  title: string;
  detail?: string;
  /** In a row that can be pressed, this must not be a control of its own. */
  trailing?: ReactNode;
  onPress?(): unknown;
}

/** A row of Settings, or of a menu in a sheet. */
export function ListRow({
  icon,
  color = colors.violetText,
  title,
  detail,
  trailing,
  ...rest
}: Props) {
  return (
    <Card {...rest} style={styles.row}>
      <IconTile icon={icon} color={color} />
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {!!detail && <AppText variant="secondary">{detail}</AppText>}
      </View>
      {trailing}
    </Card>
  );
}

interface SwitchProps extends Pick<Props, 'icon' | 'color' | 'title' | 'detail'> {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rest }: SwitchProps) {
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      {...rest}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={track}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: {
    width: size.target,
    padding: space.hair,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: colors.violet,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.violet },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.round,
    backgroundColor: colors.textFaint,
  },
  thumbOn: { backgroundColor: colors.text },
});
