import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { MOOD_LOOKS, type Mood } from '@/constants/looks';
import { BAR_TEXT_SCALE, radius, size, space } from '@/constants/theme';
import { goBack } from '@/store/navigation';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE };

interface Props {
  title: string;
  /** One line of plain status. */
  status: string;
  mood?: Mood;
  leading?: ReactNode;
  /** The "On device" badge by default, where there is room. */
  trailing?: ReactNode;
}

function Dot({ color }: { color: string }) {
  const glow = [{ offsetX: 0, offsetY: 0, blurRadius: size.dot, color }];
  return <View style={[styles.dot, { backgroundColor: color, boxShadow: glow }]} />;
}

export function BackButton({ onPress = goBack }: { onPress?(): unknown }) {
  return <IconButton label="Back" icon="arrow-back" iconColor={colors.cyan} onPress={onPress} />;
}

export function Header({ title, status, mood = 'resting', leading, trailing }: Props) {
  const [isNarrow, setIsNarrow] = useState(false);
  return (
    <View
      style={styles.header}
      onLayout={({ nativeEvent: { layout } }) => setIsNarrow(layout.width < size.narrowScreen)}
    >
      {leading}
      <View style={styles.words}>
        <View style={styles.inline}>
          <AppText variant="screenTitle" role="heading" {...ONE_LINE} style={styles.title}>
            {title}
          </AppText>
          <Dot color={MOOD_LOOKS[mood].color} />
        </View>
        <AppText variant="time" color={colors.textSoft} {...ONE_LINE}>
          {status}
        </AppText>
      </View>
      {trailing === undefined && !isNarrow ? (
        <View style={[styles.inline, styles.badge]}>
          <Dot color={colors.green} />
          <AppText variant="capitals" color={colors.textSoft} {...ONE_LINE} style={styles.tight}>
            On device
          </AppText>
        </View>
      ) : (
        <View style={styles.inline}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: size.line,
    borderBottomColor: colors.border,
  },
  words: { flex: 1 },
  title: { flexShrink: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: size.dot },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
  badge: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: colors.border,
  },
  tight: { letterSpacing: 0 },
});
