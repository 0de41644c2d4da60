import { SAMPLES_PER_MS, type LiveSource } from '@/types/listen';
import { createMixer } from './mixer';
import type { Notices } from './notices';
import { hasSound } from './wav';

const NOTICED_AFTER_MS = 8000;
/** Less than this is a chime on joining, not the call. */
const PROOF_MS = 2000;

/** Mixes another app's audio with the microphone, and notices when the system withholds it. */
export function createCallAudio(notices: Notices, deliver: (samples: Int16Array) => void) {
  const mixer = createMixer();
  const silentMs = { mic: 0, systemAudio: 0 };
  let heardMs = 0;

  return {
    add(source: LiveSource, samples: Int16Array) {
      const mixed = mixer.add(source, samples);
      silentMs.mic += mixed.length / SAMPLES_PER_MS;
      silentMs.systemAudio += mixed.length / SAMPLES_PER_MS;
      const isAudible = hasSound(samples);
      if (isAudible) silentMs[source] = 0;
      if (isAudible && source === 'systemAudio') {
        heardMs += samples.length / SAMPLES_PER_MS;
        notices.clear('callSilent');
      }
      // Once the call has been heard, its silence only means that the user is the one talking.
      const isSuspect = heardMs < PROOF_MS || silentMs.mic >= NOTICED_AFTER_MS;
      if (isSuspect && silentMs.systemAudio >= NOTICED_AFTER_MS) notices.raise('callSilent');
      deliver(mixed);
    },

    /** The wait for sound counts from here. */
    sharingBegan() {
      silentMs.systemAudio = 0;
      notices.clear('callSilent');
    },

    /** There may be no more audio at all to count the silence by. Any that comes clears this. */
    microphoneLost() {
      notices.raise('callSilent');
      notices.raise('ownVoiceMissing');
    },

    end() {
      notices.clear('callSilent');
      notices.clear('ownVoiceMissing');
      deliver(mixer.drain());
    },
  };
}
