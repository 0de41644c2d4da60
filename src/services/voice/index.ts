import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { fail, succeed, type Success } from '@/types/result';
import type { Watchable } from '@/types/signal';
import type { VoiceFailure, VoiceState } from '@/types/voice';
import type { Core } from '../core';
import { onLeavingFront } from '../lifecycle';
import type { Listen } from '../listen';
import { startDictation } from './dictation';

const CANCELLED = fail('cancelled', 'Dictation was cancelled.');
const BUSY = fail('busy', 'Listen is using the microphone. Type instead, or stop the recording.');
const SILENCE = fail('silence', 'No words were heard. Tap the microphone and try again.');
const FAILED = fail('failed', 'Speech recognition stopped early. Try again, or type instead.');
const NO_VOICE = fail(
  'noVoice',
  'This phone has no offline voice for your language. Add one in its text-to-speech settings.',
);

export type Voice = ReturnType<typeof createVoice>;

/** Dictation and the spoken answer. One runs at a time, and neither while Listen records. */
export function createVoice({ device, settings, wipeSteps }: Core, { listen }: { listen: Listen }) {
  const state = createStore<VoiceState>(() => ({ phase: 'idle', words: '' }));
  const isMuted = settings.define('answersMuted', z.boolean(), false);
  const isRecording = () => listen.state.getState().phase !== 'idle';
  let current: AbortController | null = null;
  let finish: (() => void) | null = null;

  function cancel() {
    current?.abort();
    state.setState({ phase: 'idle' });
  }

  async function during<Value>(
    phase: VoiceState['phase'],
    work: (signal: AbortSignal) => Promise<Value>,
  ) {
    current?.abort();
    const { signal } = (current = new AbortController());
    state.setState({ phase, words: '' });
    try {
      return await work(signal);
    } finally {
      if (!signal.aborted) {
        current = finish = null;
        state.setState({ phase: 'idle' });
      }
    }
  }

  async function hear(signal: AbortSignal) {
    const request = { language: listen.language.getState(), hints: await listen.hints() };
    if (signal.aborted) return CANCELLED;
    state.setState({ phase: 'listening' });
    const onWords = (words: string) => state.setState({ words });
    const dictation = startDictation(device, request, onWords, signal);
    finish = dictation.finish;
    const outcome = await dictation.ended;
    if (signal.aborted) return CANCELLED;
    // Half a sentence must not be saved as a fact.
    if (outcome === 'failed') return FAILED;
    const { words } = state.getState();
    return words ? succeed(words) : SILENCE;
  }

  listen.state.subscribe((_, before) => before.phase === 'idle' && isRecording() && cancel());
  // Android counts its own permission question as leaving the app.
  onLeavingFront(device.lifecycle, () => state.getState().phase === 'opening' || cancel());
  isMuted.subscribe((muted) => muted && state.getState().phase === 'speaking' && cancel());
  wipeSteps.push(async () => cancel());

  return {
    state: state as Watchable<VoiceState>,
    isMuted,
    /** Drops a dictation, or stops the speech. */
    cancel,
    /** Ends a dictation now, with the words heard so far. */
    finish: () => finish?.(),

    /** The words said, once the speaker has finished. */
    dictate: () =>
      during('opening', async (signal): Promise<Success<string> | VoiceFailure> => {
        if (isRecording()) return BUSY;
        const allowed = await listen.checkSpeech();
        return allowed.ok ? listen.borrowRecogniser(() => hear(signal)) : allowed;
      }),

    async speak(text: string): Promise<Success<void> | VoiceFailure> {
      const isHeard = device.lifecycle.getState().inFront && !isMuted.getState();
      const isFree = !isRecording() && ['idle', 'speaking'].includes(state.getState().phase);
      const say = (signal: AbortSignal) =>
        device.speaker.speak(text, listen.language.getState(), signal);
      const outcome = isHeard && isFree ? await during('speaking', say) : 'done';
      return outcome === 'done' ? succeed(undefined) : NO_VOICE;
    },
  };
}
