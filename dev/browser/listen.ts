import { once } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';
import { SAMPLE_RATE } from '@/types/listen';
import type { StandInDevice } from '../standins';
import { addressOf } from '../standins/addresses';
import { createAudioCodec, type Decoded } from '../standins/listen/codec';
import { markSampleMeeting } from '../standins/listen/sampleMeeting';

const isVideo = (bytes: Uint8Array) =>
  new Promise<boolean>((resolve) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => resolve(true);
    video.onerror = () => resolve(false);
    video.src = addressOf(bytes);
  });

async function decode(bytes: Uint8Array): Promise<Decoded> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const audio = await context.decodeAudioData(bytes.slice().buffer).catch(() => null);
  if (!audio) return (await isVideo(bytes)) ? 'soundless' : 'corrupt';
  return new Int16Array(audio.getChannelData(0).map((sample) => clamp(sample, -1, 1) * 32767));
}

export const loadSampleMeeting = once(async () => {
  const response = await fetch('/sample-meeting.ogg');
  const sound = await decode(new Uint8Array(await response.arrayBuffer()));
  if (typeof sound === 'string') throw new Error(`The sample meeting is ${sound}.`);
  return markSampleMeeting(sound);
});

/** A browser decodes real audio and video files, and a meeting begins when Listen does. */
export const listenInBrowser = ({
  files,
  microphone,
  systemAudio,
}: StandInDevice): Partial<StandInDevice> => ({
  audioCodec: createAudioCodec(files, decode),
  microphone: {
    ...microphone,
    async open(listener, options) {
      const room = options.besideOtherApps ? systemAudio : microphone;
      const isWanted = microphone.state.getState().opensOnSample && room.waitingMs() === 0;
      if (isWanted) room.play(await loadSampleMeeting());
      return microphone.open(listener, options);
    },
  },
});
