import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { SendOptions } from '@/types/assistant';
import type { VoiceFailure } from '@/types/voice';
import { useServices } from './context';

/** A spoken turn of the conversation: it listens, sends the words, and speaks the reply. */
export function useTalk() {
  const { voice, assistant, device } = useServices();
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
    return { talk, hush };
  });

  return { ...useStore(voice.state), ...actions, finish: voice.finish, problem };
}
