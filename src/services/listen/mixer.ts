import { clamp } from 'es-toolkit/math';
import { SAMPLES_PER_MS, type LiveSource } from '@/types/listen';
import { joinSamples } from './wav';

/** A source further behind has gone quiet. iOS sends app audio up to a second at a time. */
const LONGEST_LAG = 1300 * SAMPLES_PER_MS;

/** Adds the microphone and the system's audio, which arrive in pieces of their own. */
export function createMixer() {
  const waiting: Record<LiveSource, Int16Array> = {
    mic: new Int16Array(),
    systemAudio: new Int16Array(),
  };

  function mix(lag: number): Int16Array {
    const { mic, systemAudio } = waiting;
    const [behind, ahead] =
      mic.length < systemAudio.length ? [mic, systemAudio] : [systemAudio, mic];
    const mixed = ahead.slice(0, Math.max(behind.length, ahead.length - lag));
    behind.forEach((sample, at) => (mixed[at] = clamp(sample + (mixed[at] ?? 0), -32768, 32767)));
    waiting.mic = mic.subarray(mixed.length);
    waiting.systemAudio = systemAudio.subarray(mixed.length);
    return mixed;
  }

  return {
    /** Gives what can be mixed so far. */
    add(source: LiveSource, samples: Int16Array) {
      waiting[source] = joinSamples([waiting[source], samples]);
      return mix(LONGEST_LAG);
    },
    drain: () => mix(0),
  };
}
