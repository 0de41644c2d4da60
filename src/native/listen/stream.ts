import { AudioModule, type AudioStreamBuffer } from 'expo-audio';
import { SAMPLE_RATE } from '@/types/listen';

export type Stream = Awaited<ReturnType<typeof startStream>>;

/** The hardware may deliver another rate than the one asked for, so each buffer states its own. */
export async function startStream(onBuffer: (buffer: AudioStreamBuffer) => void) {
  const stream = new AudioModule.AudioStream({
    sampleRate: SAMPLE_RATE,
    channels: 1,
    encoding: 'int16',
  });
  const subscription = stream.addListener('audioStreamBuffer', onBuffer);
  try {
    await stream.start();
  } catch (error) {
    stream.release();
    throw error;
  }
  return {
    mute: () => subscription.remove(),
    stop() {
      subscription.remove();
      stream.stop();
    },
  };
}

export const didSucceed = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );
