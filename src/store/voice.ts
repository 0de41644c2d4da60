import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { wentWrong } from '@/services/assistant/refusal';
import type { SendOptions } from '@/types/assistant';
import type { VoiceFailure } from '@/types/voice';
import { useServices } from './context';

export type Talk = ReturnType<typeof useTalk>;

/** A turn of the conversation, typed or spoken. Words that could not be sent stay in `typed`. */
export function useTalk(draft = '') {
  const { voice, assistant, device } = useServices();
  const [typed, setTyped] = useState(draft);
  const [problem, setProblem] = useState<VoiceFailure | null>(null);
  const turns = useRef(0);

  const [actions] = useState(() => {
    /** Gives any words that were heard and could not be sent. */
    async function talk(options?: SendOptions): Promise<string> {
      const turn = ++turns.current;
      setProblem(null);
      const heard = await voice.dictate();
      if (!heard.ok) {
        if (heard.reason !== 'cancelled') setProblem(heard);
        return turn === turns.current ? voice.state.getState().words : '';
      }
      const reply = await assistant.conversation.send(heard.value, options);
      if (turn !== turns.current || reply.failure?.reason === 'stopped') return '';
      const spoken = await voice.speak(reply.text);
      if (!spoken.ok) setProblem(spoken);
      // Asked something back, the user should not have to tap again.
      const isAwaited =
        reply.resume && turn === turns.current && device.lifecycle.getState().inFront;
      return isAwaited ? talk() : '';
    }

    /** Ends the turn: nothing more is heard or spoken. */
    function hush() {
      turns.current++;
      setProblem(null);
      voice.cancel();
    }

    async function speak(options?: SendOptions) {
      const unsent = await talk(options);
      if (unsent) setTyped((before) => `${before} ${unsent}`.trim());
    }

    async function send(said: string, options?: SendOptions) {
      hush();
      Keyboard.dismiss();
      setTyped((before) => (before === said ? '' : before));
      const reply = await assistant.conversation.send(said, options);
      AccessibilityInfo.announceForAccessibility(reply.text);
      if (wentWrong(reply)) setTyped((since) => since || said);
    }

    function stop() {
      assistant.conversation.stop();
      hush();
    }
    return { speak, send, stop, hush, setTyped, finish: voice.finish };
  });

  const { phase, words } = useStore(voice.state);
  const isListening = phase === 'opening' || phase === 'listening';
  return { ...actions, phase, words, isListening, typed, problem };
}
