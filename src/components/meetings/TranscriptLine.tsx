import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { markMatches } from '@/services/text/marks';
import { elapsed } from '@/services/text/times';
import type { TranscriptSegment } from '@/types/meeting';
import { AppText } from '../common/AppText';
import { Marked } from '../common/Marked';
import { Touchable } from '../common/Touchable';
import { CorrectButton } from './CorrectButton';

interface Props {
  line: TranscriptSegment;
  opensTurn: boolean;
  isCurrent: boolean;
  /** What is being searched for. */
  pattern?: RegExp;
  onPlay(startMs: number): void;
  onCorrect(line: TranscriptSegment): void;
}

export const TranscriptLine = memo(function TranscriptLine({
  line,
  opensTurn,
  isCurrent,
  pattern,
  onPlay,
  onCorrect,
}: Props) {
  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      <Touchable aria-current={isCurrent} onPress={() => onPlay(line.startMs)} style={styles.words}>
        {opensTurn && (
          <AppText variant="time" color={isCurrent ? colors.cyan : undefined}>
            {!!line.speaker && (
              <AppText variant="time" color={colors.violetText}>{`${line.speaker} · `}</AppText>
            )}
            {elapsed(line.startMs)}
          </AppText>
        )}
        <AppText color={isCurrent ? colors.text : colors.textSoft}>
          {pattern ? <Marked {...markMatches(line.text, pattern)} /> : line.text}
        </AppText>
        {!!line.details && (
          <AppText variant="secondary" color={colors.violetText}>
            {line.details}
          </AppText>
        )}
      </Touchable>
      {/* The room is always kept, so that words do not reflow as the mark moves on. */}
      <View style={styles.margin}>
        {isCurrent && (
          <CorrectButton
            label="Correct this line or name its speaker"
            onPress={() => onCorrect(line)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.cyanEdge, backgroundColor: colors.surface },
  words: { flex: 1, gap: space.hair, padding: space.sm, paddingRight: 0 },
  margin: { width: size.target },
});
