import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AskHeader } from '@/components/ask/AskHeader';
import { Composer } from '@/components/ask/Composer';
import { Exchanges } from '@/components/ask/Exchanges';
import { VoiceProblem } from '@/components/ask/VoiceProblem';
import { Welcome } from '@/components/ask/Welcome';
import { Chip } from '@/components/common/Chip';
import { Screen } from '@/components/common/Screen';
import { space } from '@/constants/theme';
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
  const talk = useTalk();
  const { isListening, hush } = talk;
  const subscribersOnly = useSubscribersOnly();
  const { data: subject } = useLive(['askAbout', about], ({ notes }) => notes.get(String(about)));
  const aboutNoteId = subject?.id;

  // A link's words only fill the input: nothing from outside is sent unseen.
  const text = String(offered) || talk.typed;
  function setText(changed: string) {
    talk.setTyped(changed);
    if (offered) router.setParams({ text: '' });
  }

  useFocusEffect(useCallback(() => hush, [hush]));

  const send = subscribersOnly((said: string) => {
    setText(text);
    return talk.send(said, { aboutNoteId });
  });

  const speak = subscribersOnly(() => {
    setText(text);
    return talk.speak({ aboutNoteId });
  });

  function clear() {
    conversation.clear();
    hush();
  }

  const isWorking = exchanges.some(({ reply }) => !reply);
  const hasBegun = exchanges.length > 0;
  return (
    <Screen isTab>
      <AskHeader
        mood={isListening ? 'listening' : isWorking ? 'working' : 'resting'}
        onClear={hasBegun ? clear : undefined}
      />
      {hasBegun ? (
        <Exchanges exchanges={exchanges} />
      ) : (
        <Welcome isListening={isListening} aboutNoteId={aboutNoteId} onAsk={send} />
      )}
      <View style={styles.foot}>
        <VoiceProblem problem={talk.problem} />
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
        <Composer
          {...{ talk, text, isWorking }}
          onChangeText={setText}
          onSend={() => send(text)}
          onSpeak={speak}
        />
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
