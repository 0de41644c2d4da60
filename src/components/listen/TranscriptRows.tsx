import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { listenSize } from '@/constants/listen';
import { radius, size, space } from '@/constants/theme';
import { elapsed } from '@/services/text/times';
import type { Moment, TranscriptSegment } from '@/types/meeting';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface TurnProps extends TranscriptSegment {
  isLatest: boolean;
  /** The words being spoken, which go on from `text`. */
  provisional?: string;
  onPress(turn: TranscriptSegment): void;
}

export const TurnRow = memo(function TurnRow({
  isLatest,
  provisional,
  onPress,
  ...turn
}: TurnProps) {
  return (
    <Touchable
      accessibilityHint="Names the speaker"
      onPress={() => onPress(turn)}
      style={styles.turn}
    >
      <AppText variant="time">
        {!!turn.speaker && (
          <AppText variant="time" color={colors.violetText}>
            {turn.speaker}
            {' · '}
          </AppText>
        )}
        {elapsed(turn.startMs)}
      </AppText>
      <AppText color={isLatest ? colors.text : colors.textSoft}>
        {turn.text}
        {!!provisional && (
          <AppText color={colors.textSoft}>
            {`${turn.text && ' '}${provisional}\u00a0`}
            <View style={styles.caret} />
          </AppText>
        )}
      </AppText>
    </Touchable>
  );
});

export function JottingRow({ text }: Moment) {
  return (
    <View style={styles.jotting}>
      <Icon name="create-outline" color={colors.violetText} size={size.iconSmall} />
      <AppText style={styles.jotted}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: space.hair },
  caret: {
    width: listenSize.caret,
    height: size.iconSmall,
    backgroundColor: colors.cyan,
    transform: [{ translateY: size.edge }],
  },
  jotting: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: space.sm,
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.selected,
  },
  jotted: { flexShrink: 1 },
});
