import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors } from '@/constants/colors';
import { meetingSize } from '@/constants/meetings';
import { BAR_TEXT_SCALE, radius, size, space } from '@/constants/theme';
import { elapsed } from '@/services/text/times';
import { AppText } from '../common/AppText';

const STEP_MS = 15_000;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  positionMs: number;
  durationMs: number;
  onSeek(ms: number): void;
}

export function Scrubber({ positionMs, durationMs, onSeek }: Props) {
  const [width, setWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const inRange = (ms: number) => Math.round(clamp(ms, 0, durationMs));
  const shownMs = inRange(draggedMs ?? positionMs);
  const momentAt = ({ x }: { x: number }) => inRange((x / width) * durationMs);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((touch) => setDraggedMs(momentAt(touch)))
    .onEnd((touch) => onSeek(momentAt(touch)))
    .onFinalize(() => setDraggedMs(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => onSeek(momentAt(touch)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(shownMs / 1000)}
        aria-valuetext={`${elapsed(shownMs)} of ${elapsed(durationMs)}`}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSeek(inRange(shownMs + (actionName === 'increment' ? STEP_MS : -STEP_MS)))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: `${(100 * shownMs) / durationMs}%` }]}>
            <View style={styles.thumb} />
          </View>
        </View>
        <View style={styles.times}>
          {[shownMs, durationMs].map((ms, place) => (
            <AppText key={place} variant="time" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {elapsed(ms)}
            </AppText>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingBottom: space.hair,
  },
  track: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.selected },
  played: {
    height: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.cyan,
  },
  thumb: {
    position: 'absolute',
    right: -meetingSize.scrubberThumb / 2,
    width: meetingSize.scrubberThumb,
    height: meetingSize.scrubberThumb,
    borderRadius: radius.round,
    backgroundColor: colors.cyan,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
