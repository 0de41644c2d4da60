import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { listenSize } from '@/constants/listen';
import { size, space } from '@/constants/theme';
import { onLeavingFront } from '@/services/lifecycle';
import { useServices } from '@/store/context';
import { useSpeechLanguage } from '@/store/listen';
import { useSubscribersOnly } from '@/store/navigation';
import type { LiveSource } from '@/types/listen';
import type { Failure } from '@/types/result';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { ScreenBody } from '../common/Screen';
import { ImportButton } from './ImportButton';
import { LanguageChip } from './LanguageChip';
import { RecordButton } from './RecordButton';
import { SourceToggle } from './SourceToggle';
import { SpeechBanner } from './SpeechBanner';

const HINTS: Record<LiveSource, string> = {
  mic: 'For a meeting, a lecture or a class. It carries on with the phone locked. Tell people that you are recording.',
  systemAudio:
    'Your phone will ask to share the screen. Only the sound is kept. Then go to your call, and tell people that you are recording.',
};

export function ReadyView({ onImported }: { onImported(meetingId: string): void }) {
  const { listen, device } = useServices();
  const subscribersOnly = useSubscribersOnly();
  const language = useSpeechLanguage();
  const [source, setSource] = useState<LiveSource>('mic');
  const [refusal, setRefusal] = useState<Failure | null>(null);
  // The user may be leaving to mend its cause.
  useEffect(() => onLeavingFront(device.lifecycle, () => setRefusal(null)), [device]);

  async function start() {
    setRefusal(null);
    const started = await listen.start({ source });
    if (!started.ok) setRefusal(started);
  }

  return (
    <ScreenBody contentContainerStyle={styles.body}>
      <SourceToggle value={source} onChange={setSource} />
      {refusal ? (
        <Banner tone="failed" title="Listen could not start" message={refusal.message}>
          {refusal.reason === 'denied' && (
            <Chip
              label="Open Settings"
              icon="settings-outline"
              onPress={device.permissions.openSettings}
            />
          )}
        </Banner>
      ) : (
        <SpeechBanner language={language.tag} />
      )}
      <View style={styles.stage}>
        <RecordButton
          label="Start recording"
          size={listenSize.beaconAtRest}
          onPress={subscribersOnly(start)}
        />
        <AppText variant="display" centered>
          Tap to listen
        </AppText>
        <AppText color={colors.textSoft} centered style={styles.hint}>
          {HINTS[source]}
        </AppText>
        <LanguageChip />
      </View>
      <ImportButton onImported={onImported} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  hint: { maxWidth: size.column },
});
