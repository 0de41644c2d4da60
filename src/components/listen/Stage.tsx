import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { listenSize } from '@/constants/listen';
import { MOOD_LOOKS } from '@/constants/looks';
import { BAR_TEXT_SCALE, size, space } from '@/constants/theme';
import { elapsed } from '@/services/text/times';
import { useListenState } from '@/store/listen';
import { AppText } from '../common/AppText';
import { LanguageChip } from './LanguageChip';
import { PHASE_LOOKS } from './phases';
import { RecordButton } from './RecordButton';

/** The beacon, the timer and the language, stacked or, when room is short, in a row. */
export function Stage({ isCompact, onPress }: { isCompact: boolean; onPress(): unknown }) {
  const phase = useListenState((state) => state.phase);
  const elapsedMs = useListenState((state) => state.elapsedMs);
  const { mood, word } = PHASE_LOOKS[phase];
  return (
    <View style={isCompact ? styles.row : styles.middle}>
      <RecordButton
        label={phase === 'recording' ? 'Pause recording' : 'Resume recording'}
        size={isCompact ? listenSize.beaconBeside : size.beacon}
        onPress={onPress}
      />
      <View style={isCompact ? styles.fill : styles.middle}>
        <AppText
          variant={isCompact ? 'display' : 'timer'}
          role="timer"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {elapsed(elapsedMs)}
        </AppText>
        <AppText
          variant="capitals"
          color={mood === 'resting' ? colors.violetText : MOOD_LOOKS[mood].color}
          aria-live="polite"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {word}
        </AppText>
      </View>
      <View style={!isCompact && styles.corner}>
        <LanguageChip brief />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  middle: { alignItems: 'center', gap: space.hair },
  fill: { flex: 1 },
  corner: { position: 'absolute', top: 0, right: 0 },
});
