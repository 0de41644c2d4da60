import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { radius, size, space } from '@/constants/theme';
import type { LineStyle } from '@/services/editor/typing';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';

const LINE_STYLES: [LineStyle, string, IconName][] = [
  ['heading', 'Heading', 'text-outline'],
  ['list', 'List', 'list-outline'],
  ['checkbox', 'Checkbox', 'checkbox-outline'],
];

export function FormatBar({
  onStyle,
  onLink,
}: {
  onStyle(style: LineStyle): void;
  onLink(): void;
}) {
  return (
    <View role="toolbar" aria-label="Formatting" style={styles.bar}>
      {LINE_STYLES.map(([style, label, icon]) => (
        <IconButton
          key={style}
          label={label}
          icon={icon}
          tone="quiet"
          onPress={() => onStyle(style)}
        />
      ))}
      <Chip label="Link" icon="link-outline" selected onPress={onLink} style={styles.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: size.dot,
    borderRadius: radius.bar,
    borderWidth: size.line,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  link: { marginLeft: 'auto' },
});
