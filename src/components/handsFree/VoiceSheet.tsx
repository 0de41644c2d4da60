import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { wentWrong } from '@/services/assistant/refusal';
import type { OpenVoiceSheet } from '@/services/handsFree/voiceSheet';
import { useServices } from '@/store/context';
import { useTalk } from '@/store/voice';
import type { SendOptions } from '@/types/assistant';
import { Composer, DictationBar } from '../ask/Composer';
import { ExchangeView } from '../ask/ExchangeView';
import { VoiceProblem } from '../ask/VoiceProblem';
import { Beacon } from '../beacon/Beacon';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';

const WORDS = {
  ask: { title: 'Ask', invitation: 'What would you like to know?', placeholder: 'A question…' },
  remember: { title: 'Remember', invitation: 'What should I remember?', placeholder: 'A fact…' },
};

/** One quick turn of Ask's conversation, over whatever is on screen. */
export function VoiceSheet({ purpose, draft, onClose }: OpenVoiceSheet & { onClose(): void }) {
  const { assistant, device, handsFree } = useServices();
  const { conversation } = assistant;
  const { phase, words, problem, talk, finish, hush } = useTalk();
  const { inFront } = useStore(device.lifecycle);
  const latest = useStore(conversation.state, ({ exchanges }) => exchanges.at(-1));
  const [earlierId] = useState(latest?.id);
  const exchange = latest?.id === earlierId ? undefined : latest;
  const [text, setText] = useState(draft);

  const isAnswering = !!exchange?.reply?.resume;
  const options: SendOptions = purpose === 'remember' && !isAnswering ? { as: 'remember' } : {};

  const speak = () =>
    talk(options).then((unsent) => unsent && setText((typed) => `${typed} ${unsent}`.trim()));

  async function send() {
    hush();
    Keyboard.dismiss();
    setText('');
    const reply = await conversation.send(text, options);
    AccessibilityInfo.announceForAccessibility(reply.text);
    if (wentWrong(reply)) setText((typed) => typed || text);
  }

  const speakIfInvited = useEffectEvent(() => handsFree.voiceSheet.takeInvitation() && speak());
  useEffect(() => {
    if (inFront) void speakIfInvited();
  }, [inFront]);
  useEffect(() => hush, [hush]);

  const isListening = phase === 'opening' || phase === 'listening';
  const isOffered = draft !== '' && text !== '';
  const isBusy = phase === 'speaking' || (exchange && !exchange.reply);
  const stop = () => {
    conversation.stop();
    hush();
  };

  return (
    <Sheet title={WORDS[purpose].title} onClose={onClose}>
      {exchange ? (
        <ExchangeView key={exchange.id} exchange={exchange} onOpen={onClose} />
      ) : (
        <View style={styles.invitation}>
          <Beacon mood={isListening ? 'listening' : 'resting'} size={size.beaconSmall} />
          <AppText color={colors.textSoft} style={styles.centred}>
            {isOffered ? 'Check the words, then send them.' : WORDS[purpose].invitation}
          </AppText>
          {isOffered && <AppText style={styles.centred}>“{text}”</AppText>}
        </View>
      )}
      <VoiceProblem problem={problem} />
      {isListening ? (
        <DictationBar
          words={words}
          isOpen={phase === 'listening'}
          onFinish={finish}
          onCancel={hush}
        />
      ) : (
        <Composer
          placeholder={WORDS[purpose].placeholder}
          text={text}
          onChangeText={setText}
          onSend={send}
          onSpeak={speak}
          onStop={isBusy ? stop : undefined}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', gap: space.sm, paddingBottom: space.md },
  centred: { textAlign: 'center' },
});
