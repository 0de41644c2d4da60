import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { colors, faded } from '@/constants/colors';
import { MOOD_LOOKS } from '@/constants/looks';
import { BAR_TEXT_SCALE, opacity, radius, size, space } from '@/constants/theme';
import { NOTICE_WORDS } from '@/services/listen/notices';
import { elapsed } from '@/services/text/times';
import { useServices } from '@/store/context';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PHASE_LOOKS } from './phases';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE };

/** Sits above the tabs while Listen is on, and leads back to it. */
export function RecordingBar() {
  const { listen } = useServices();
  const { phase, elapsedMs, notices } = useStore(listen.state);
  const lastWords = useStore(listen.liveText, ({ lines }) => lines.at(-1)?.text);
  if (phase === 'idle') return null;

  const { mood, word } = PHASE_LOOKS[phase];
  const notice = notices[0] && NOTICE_WORDS[notices[0]].title;
  const { color } = MOOD_LOOKS[notice ? 'working' : mood];
  return (
    <Touchable
      aria-label={`${notice ?? word}. Back to Listen`}
      onPress={() => router.navigate('/listen')}
      style={[styles.bar, { borderColor: faded(color, opacity.disabled) }]}
    >
      <Icon name={phase === 'recording' ? 'mic-outline' : 'pause-outline'} color={color} />
      <AppText variant="amount" color={color} {...ONE_LINE}>
        {elapsed(elapsedMs)}
      </AppText>
      <AppText variant="secondary" {...ONE_LINE} style={styles.words}>
        {notice ?? ((phase === 'recording' && lastWords) || word)}
      </AppText>
      <Icon name="chevron-up" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.bar,
    borderWidth: size.line,
    backgroundColor: colors.raised,
  },
  words: { flex: 1 },
});
