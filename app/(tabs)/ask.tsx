import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AskHeader } from '@/components/ask/AskHeader';
import { Composer, DictationBar } from '@/components/ask/Composer';
import { Exchanges } from '@/components/ask/Exchanges';
import { VoiceProblem } from '@/components/ask/VoiceProblem';
import { Welcome } from '@/components/ask/Welcome';
import { Chip } from '@/components/common/Chip';
import { Screen } from '@/components/common/Screen';
import { space } from '@/constants/theme';
import { wentWrong } from '@/services/assistant/refusal';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { useSubscribersOnly } from '@/store/navigation';
import { useTalk } from '@/store/voice';

export default function AskScreen() {
  const { about = '', text: offered = '' } = useLocalSearchParams<{
    about?: string;
    text?: string;
  }>();
  const { conversation } = useServices().assistant;
  const { exchanges } = useStore(conversation.state);
  const { phase, words, problem, talk, finish, hush } = useTalk();
  const subscribersOnly = useSubscribersOnly();
  const { data: subject } = useLive(['askAbout', about], ({ notes }) => notes.get(String(about)));
  const aboutNoteId = subject?.id;

  // A link's words only fill the input: nothing from outside is sent unseen.
  const [typed, setTyped] = useState('');
  const text = String(offered) || typed;
  function setText(changed: string) {
    setTyped(changed);
    if (offered) router.setParams({ text: '' });
  }

  useFocusEffect(useCallback(() => hush, [hush]));

  const send = subscribersOnly(async (said: string) => {
    hush();
    Keyboard.dismiss();
    if (said === text) setText('');
    const reply = await conversation.send(said, { aboutNoteId });
    AccessibilityInfo.announceForAccessibility(reply.text);
    if (wentWrong(reply)) setTyped((since) => since || said);
  });

  const speak = subscribersOnly(async () => {
    const unsent = await talk({ aboutNoteId });
    if (unsent) setText(`${text} ${unsent}`.trim());
  });

  const thenHush = (action: () => void) => () => {
    action();
    hush();
  };

  const isListening = phase === 'opening' || phase === 'listening';
  const isWorking = exchanges.some(({ reply }) => !reply);
  const hasBegun = exchanges.length > 0;
  return (
    <Screen isTab>
      <AskHeader
        mood={isListening ? 'listening' : isWorking ? 'working' : 'resting'}
        onClear={hasBegun ? thenHush(conversation.clear) : undefined}
      />
      {hasBegun ? (
        <Exchanges exchanges={exchanges} />
      ) : (
        <Welcome isListening={isListening} aboutNoteId={aboutNoteId} onAsk={send} />
      )}
      <View style={styles.foot}>
        <VoiceProblem problem={problem} />
        {subject && (
          <Chip
            selected
            icon="close"
            label={`About “${subject.title}”`}
            aria-label={`About “${subject.title}”. Ask about all notes instead`}
            onPress={() => router.setParams({ about: '' })}
            style={styles.subject}
          />
        )}
        {isListening ? (
          <DictationBar
            words={words}
            isOpen={phase === 'listening'}
            onFinish={finish}
            onCancel={hush}
          />
        ) : (
          <Composer
            text={text}
            onChangeText={setText}
            onSend={() => send(text)}
            onSpeak={speak}
            onStop={isWorking || phase === 'speaking' ? thenHush(conversation.stop) : undefined}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  foot: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  subject: { alignSelf: 'flex-start' },
});
