import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listenSize } from '@/constants/listen';
import { space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { useIsKeyboardUp } from '@/store/keyboard';
import { useListenState, useSpeechLanguage, useSpeechProblem } from '@/store/listen';
import { reportFailure } from '@/store/toasts';
import { Button } from '../common/Button';
import { JotField } from './JotField';
import { LiveTranscript } from './LiveTranscript';
import { Notices } from './Notices';
import { SourceToggle } from './SourceToggle';
import { SpeechBanner } from './SpeechBanner';
import { Stage } from './Stage';

export function RecordingView() {
  const { listen } = useServices();
  const phase = useListenState((state) => state.phase);
  const source = useListenState((state) => state.source);
  const hasNotices = useListenState(({ notices }) => notices.length > 0);
  const language = useSpeechLanguage().tag;
  const hasBanners = useSpeechProblem(language) !== null || hasNotices;
  const isKeyboardUp = useIsKeyboardUp();
  const [isShort, setIsShort] = useState(false);
  useFocusEffect(listen.showProvisionalText);

  const isHalted = phase === 'paused' || phase === 'interrupted';
  const pauseOrResume = () => (isHalted ? listen.resume().then(reportFailure) : listen.pause());

  return (
    <View
      style={styles.body}
      onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < listenSize.roomyHeight)}
    >
      {!isKeyboardUp && (
        <SourceToggle
          value={source}
          onChange={(to) => void listen.switchSource(to).then(reportFailure)}
        />
      )}
      <Stage isCompact={isShort || hasBanners} onPress={pauseOrResume} />
      {hasBanners && !isKeyboardUp && (
        <ScrollView tabIndex={0} style={styles.banners} contentContainerStyle={styles.stack}>
          <Notices />
          <SpeechBanner language={language} />
        </ScrollView>
      )}
      <LiveTranscript
        placeholder={hasBanners || isHalted ? '' : 'Words appear here as people speak.'}
      />
      <JotField />
      {!isKeyboardUp && (
        <View style={styles.buttons}>
          <Button
            label={isHalted ? 'Resume' : 'Pause'}
            icon={isHalted ? 'mic' : 'pause'}
            tone="plain"
            disabled={phase === 'stopping'}
            onPress={pauseOrResume}
            style={styles.fill}
          />
          <Button
            label="Stop"
            icon="stop"
            busy={phase === 'stopping'}
            onPress={listen.stop}
            style={styles.fill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm, padding: space.lg },
  banners: { flexGrow: 0, maxHeight: '45%' },
  stack: { gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  fill: { flex: 1 },
});
