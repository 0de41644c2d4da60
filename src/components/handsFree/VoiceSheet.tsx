import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import type { OpenVoiceSheet } from '@/services/handsFree/voiceSheet';
import { useServices } from '@/store/context';
import { useTalk } from '@/store/voice';
import type { SendOptions } from '@/types/assistant';
import { Composer } from '../ask/Composer';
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
  const talk = useTalk(draft);
  const { typed: text, isListening, hush } = talk;
  const { inFront } = useStore(device.lifecycle);
  const latest = useStore(conversation.state, ({ exchanges }) => exchanges.at(-1));
  const [earlierId] = useState(latest?.id);
  const exchange = latest?.id === earlierId ? undefined : latest;

  const isAnswering = !!exchange?.reply?.resume;
  const options: SendOptions = purpose === 'remember' && !isAnswering ? { as: 'remember' } : {};

  const speak = () => talk.speak(options);
  const speakIfInvited = useEffectEvent(() => handsFree.voiceSheet.takeInvitation() && speak());
  useEffect(() => {
    if (inFront) void speakIfInvited();
  }, [inFront]);
  useEffect(() => hush, [hush]);

  const isOffered = draft !== '' && text !== '';

  return (
    <Sheet title={WORDS[purpose].title} onClose={onClose}>
      {exchange ? (
        <ExchangeView key={exchange.id} exchange={exchange} onOpen={onClose} />
      ) : (
        <View style={styles.invitation}>
          <Beacon mood={isListening ? 'listening' : 'resting'} size={size.beaconSmall} />
          <AppText color={colors.textSoft} centered>
            {isOffered ? 'Check the words, then send them.' : WORDS[purpose].invitation}
          </AppText>
          {isOffered && <AppText centered>“{text}”</AppText>}
        </View>
      )}
      <VoiceProblem problem={talk.problem} />
      <Composer
        {...{ talk, text }}
        placeholder={WORDS[purpose].placeholder}
        isWorking={!!exchange && !exchange.reply}
        onChangeText={talk.setTyped}
        onSend={() => talk.send(text, options)}
        onSpeak={speak}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', gap: space.sm, paddingBottom: space.md },
});
