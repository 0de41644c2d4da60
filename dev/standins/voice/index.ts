import { createStore } from 'zustand/vanilla';
import type { Hypothesis } from '@/types/listen';
import type { Dictation, VoiceDevice } from '@/types/voice';
import type { BaseStandIns } from '../base';

const MS_A_WORD = 250;

function createDictation({ clock }: BaseStandIns) {
  let unsaid: string[] = [];
  let open: { sayNext(): void; end(outcome: 'done' | 'failed'): void } | null = null;

  const listen: Dictation['listen'] = (_request, onHypothesis, signal) =>
    new Promise((resolve) => {
      const heard: string[] = [];
      const hypothesis = (isFinal: boolean): Hypothesis => ({ text: heard.join(' '), isFinal });
      let stopTimer: (() => void) | undefined;
      function sayNext() {
        stopTimer?.();
        if (unsaid.length === 0) return;
        stopTimer = clock.after(MS_A_WORD, () => {
          heard.push(...unsaid.splice(0, 1));
          onHypothesis(hypothesis(false));
          sayNext();
        });
      }
      function end(outcome: 'done' | 'failed') {
        stopTimer?.();
        if (outcome === 'done') onHypothesis(hypothesis(true));
        [open, unsaid] = [null, []];
        resolve(outcome);
      }
      signal.addEventListener('abort', () => end('failed'));
      open = { sayNext, end };
      sayNext();
    });

  return {
    listen,
    finish: () => open?.end('done'),
    /** As when a call comes in. */
    interrupt: () => open?.end('failed'),
    /** The user says these words, as soon as the microphone is open. */
    say(text: string) {
      unsaid = text.split(/\s+/);
      open?.sayNext();
    },
  };
}

function createSpeaker() {
  const state = createStore(() => ({ hasVoice: true as boolean, spoken: [] as string[] }));
  return {
    state,
    async speak(text: string, _language: string, _signal: AbortSignal) {
      if (!state.getState().hasVoice) return 'noVoice' as const;
      state.setState(({ spoken }) => ({ spoken: [...spoken, text] }));
      return 'done' as const;
    },
  };
}

export const createVoiceStandIns = (base: BaseStandIns) =>
  ({ dictation: createDictation(base), speaker: createSpeaker() }) satisfies VoiceDevice;
