import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { WRITING_LABEL } from '@/services/meetings/writing/job';
import { useServices } from '@/store/context';
import { useSpeechProblem } from '@/store/listen';
import { Beacon } from '../beacon/Beacon';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { SpeechBanner } from '../listen/SpeechBanner';
import type { MeetingProps } from './parts';

function StillRecording() {
  return (
    <View style={styles.middle}>
      <Beacon mood="listening" />
      <AppText variant="heading" centered>
        Still recording
      </AppText>
      <Button label="Open Listen" tone="plain" onPress={() => router.navigate('/listen')} />
    </View>
  );
}

/** Stands where the notes will be, from Stop until they are written. */
export function WritingNotes({ note, meeting: { stage, language } }: MeetingProps) {
  const progress = useStore(useServices().queue.progress, (all) => all[note.id]);
  const speechProblem = useSpeechProblem(language);
  if (stage === 'recording') return <StillRecording />;
  if (stage === 'transcribing' && speechProblem && !progress?.fraction)
    return <SpeechBanner language={language} />;
  const waiting = stage === 'transcribing' ? 'Finishing the transcript' : 'Waiting for the model';
  return (
    <View style={styles.middle}>
      <Beacon mood="working" />
      <AppText variant="heading" centered>
        {WRITING_LABEL}
      </AppText>
      <ProgressBar label={WRITING_LABEL} fraction={progress?.fraction ?? 0} />
      <AppText variant="capitals" color={colors.gold} centered>
        {progress
          ? progress.label.replace(WRITING_LABEL, '').trim() || 'Reading the transcript'
          : waiting}
      </AppText>
      <AppText variant="secondary" centered>
        You can leave this screen. It goes on while Starkept is open.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    maxWidth: size.column,
    paddingHorizontal: space.xxl,
  },
});
