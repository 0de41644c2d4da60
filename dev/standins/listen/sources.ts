import { createStore } from 'zustand/vanilla';
import { joinSamples } from '@/services/listen/wav';
import {
  SAMPLE_RATE,
  SAMPLES_PER_MS,
  type Microphone,
  type MicrophoneEvent,
  type SystemAudio,
  type SystemAudioEvent,
} from '@/types/listen';
import type { Clock } from '@/types/system';
import { silence, speak } from './voice';

const BUFFER_MS = 100;
const LONGEST_BUFFER_MS = 10_000;
const END_OF_TURN_MS = 1200;
/** Even, so that adding it leaves the words' marks alone. */
const ROOM_NOISE = new Int16Array(SAMPLE_RATE).map(
  (_, at) => ((Math.sin(at * at) * 1e4) % 12) & ~1,
);

/** Delivers what has been played into it, and then its background, as the clock passes. */
function createStream(clock: Clock, background: Int16Array) {
  let waiting: Int16Array = new Int16Array();
  let cancel: (() => void) | undefined;

  function take(ms: number) {
    const samples = silence(ms);
    for (let at = 0; at < samples.length; at += background.length) {
      samples.set(background.subarray(0, samples.length - at), at);
    }
    waiting
      .subarray(0, samples.length)
      .forEach((sample, at) => (samples[at] = sample + (samples[at] ?? 0)));
    waiting = waiting.subarray(samples.length);
    return samples;
  }

  const play = (sound: Int16Array) => void (waiting = joinSamples([waiting, sound]));

  return {
    controls: {
      play,
      say: (text: string, language?: string) =>
        play(joinSamples([speak(text, language), silence(END_OF_TURN_MS)])),
      hush: () => void (waiting = new Int16Array()),
      waitingMs: () => Math.ceil(waiting.length / SAMPLES_PER_MS),
    },
    start(deliver: (samples: Int16Array) => void) {
      let deliveredTo = clock.now();
      function tick() {
        deliveredTo = Math.min(deliveredTo, clock.now());
        const ms = Math.min(clock.now() - deliveredTo, LONGEST_BUFFER_MS);
        deliveredTo += ms;
        cancel = clock.after(ms === LONGEST_BUFFER_MS ? 0 : BUFFER_MS, tick);
        deliver(take(ms));
      }
      cancel = clock.after(BUFFER_MS, tick);
    },
    stop: () => cancel?.(),
  };
}

export function createMicrophone(clock: Clock) {
  const stream = createStream(clock, ROOM_NOISE);
  const state = createStore(() => ({
    isOpen: false,
    isTaken: false,
    canResume: true,
    opensOnSample: true,
  }));
  let listener: ((event: MicrophoneEvent) => void) | null = null;
  let isFlowing = false;

  const microphone: Microphone = {
    async open(onEvent) {
      if (state.getState().isTaken) return false;
      listener = onEvent;
      isFlowing = true;
      state.setState({ isOpen: true });
      stream.start((samples) => isFlowing && onEvent({ type: 'audio', samples }));
      return true;
    },
    reopen: async () => (isFlowing ||= state.getState().canResume && !state.getState().isTaken),
    async close() {
      if (listener) stream.controls.hush();
      listener = null;
      stream.stop();
      state.setState({ isOpen: false });
    },
  };

  return {
    ...microphone,
    ...stream.controls,
    state,
    /** A call begins or ends. */
    setTaken(isTaken: boolean) {
      state.setState({ isTaken });
      isFlowing = false;
      listener?.({ type: isTaken ? 'interrupted' : 'interruptionEnded' });
    },
    changeHeadset() {
      isFlowing = false;
      listener?.({ type: 'routeChanged' });
    },
    pressStopInNotification: () => listener?.({ type: 'stopRequested' }),
  };
}

type Sharing = 'shared' | 'withheld' | 'declined';

export function createSystemAudio(clock: Clock) {
  const stream = createStream(clock, silence(1000));
  const state = createStore(() => ({ isOpen: false, sharing: 'shared' as Sharing }));
  let listener: ((event: SystemAudioEvent) => void) | null = null;

  const systemAudio: SystemAudio = {
    async open(onEvent) {
      if (state.getState().sharing === 'declined') return false;
      listener = onEvent;
      state.setState({ isOpen: true });
      stream.start(
        (samples) => state.getState().sharing === 'shared' && onEvent({ type: 'audio', samples }),
      );
      return true;
    },
    async close() {
      listener = null;
      stream.stop();
      stream.controls.hush();
      state.setState({ isOpen: false });
    },
  };

  return {
    ...systemAudio,
    ...stream.controls,
    state,
    endSharing: () => listener?.({ type: 'ended' }),
  };
}
