import { setAudioModeAsync } from 'expo-audio';
import { SAMPLE_RATE, type Microphone } from '@/types/listen';
import { nativeAudio } from '../../../modules/audio';
import { samplesOf } from './pcm';
import { didSucceed, startStream, type Stream } from './stream';

/**
 * expo-audio's stream records while it can. Its session silences other apps and cannot be started
 * in the background, so a locked start, a call and every restart use the buffered microphone.
 */
export function createIosMicrophone(): Microphone {
  let subscriptions: { remove(): void }[] = [];
  let stream: Stream | null = null;

  async function reopen() {
    // Stopping the stream would end the audio session, which a locked phone does not give back.
    stream?.mute();
    return didSucceed(nativeAudio.startBufferedMicrophone());
  }

  async function close() {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    stream?.stop();
    stream = null;
    await nativeAudio.releaseMicrophone();
    // The session is left as record-only, in which spoken answers would be silent.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }

  return {
    reopen,
    close,
    async open(listener, { besideOtherApps }) {
      subscriptions = [
        nativeAudio.addListener('onInterruption', ({ hasBegun }) =>
          listener(hasBegun ? { type: 'interrupted' } : { type: 'interruptionEnded' }),
        ),
        nativeAudio.addListener('onRouteChange', () => listener({ type: 'routeChanged' })),
        nativeAudio.addListener('onAudioBuffered', () =>
          listener({ type: 'audio', samples: samplesOf(nativeAudio.takeBufferedAudio()) }),
        ),
      ];
      if ((await nativeAudio.claimMicrophone()) || besideOtherApps) return reopen();

      stream = await startStream(({ data, sampleRate, channels }) =>
        listener(
          sampleRate === SAMPLE_RATE && channels === 1
            ? { type: 'audio', samples: new Int16Array(data) }
            : { type: 'routeChanged' },
        ),
      ).catch(() => null);
      return stream !== null || reopen();
    },
  };
}
