import { SAMPLE_RATE, type Microphone } from '@/types/listen';
import { nativeAudio } from '../../../modules/audio';
import { samplesOf } from './pcm';
import { didSucceed, startStream, type Stream } from './stream';

/** Android never stops a recorder: it follows a headset by itself, and gives zeros during a call. */
export function createAndroidMicrophone(): Microphone {
  let subscriptions: { remove(): void }[] = [];
  let stream: Stream | null = null;

  return {
    async open(listener) {
      subscriptions = [
        nativeAudio.addListener('onInterruption', ({ hasBegun }) =>
          listener(hasBegun ? { type: 'interrupted' } : { type: 'interruptionEnded' }),
        ),
        nativeAudio.addListener('onStopPressed', () => listener({ type: 'stopRequested' })),
      ];
      if (!(await didSucceed(nativeAudio.startRecordingService()))) return false;
      stream = await startStream(({ data, sampleRate }) => {
        const pcm = new Uint8Array(data);
        const resampled = sampleRate === SAMPLE_RATE ? pcm : nativeAudio.resample(pcm, sampleRate);
        listener({ type: 'audio', samples: samplesOf(resampled) });
      }).catch(() => null);
      return stream !== null;
    },

    reopen: async () => !nativeAudio.isMicrophoneSilenced(),

    async close() {
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      stream?.stop();
      stream = null;
      nativeAudio.stopRecordingService();
    },
  };
}
