import { beforeEach, expect, test, vi } from 'vitest';
import { createIosMicrophone } from '@/native/listen/iosMicrophone';
import { createRecogniser } from '@/native/listen/recogniser';
import { nextTurn } from '../../support/phone';

const { speech, nativeAudio, stream } = await vi.hoisted(async () => {
  const { EventEmitter } = await import('node:events');
  function nativeObject(...methods) {
    const events = new EventEmitter();
    return {
      ...Object.fromEntries(methods.map((name) => [name, vi.fn(async () => {})])),
      emit: (...args) => events.emit(...args),
      addListener: (...args) => events.on(...args) && { remove: () => events.off(...args) },
    };
  }
  return {
    speech: nativeObject('start', 'abort'),
    stream: nativeObject('start', 'stop'),
    nativeAudio: nativeObject(
      ...['recognisesOnDevice', 'claimMicrophone', 'releaseMicrophone'],
      ...['startBufferedMicrophone', 'takeBufferedAudio'],
    ),
  };
});

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: speech }));
vi.mock('../../../modules/audio', () => ({ nativeAudio }));
vi.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  AudioModule: {
    AudioStream: function AudioStream() {
      return stream;
    },
  },
}));

beforeEach(() => void vi.resetAllMocks());

const recognise = () =>
  createRecogniser({ uriOf: (path) => `file:///${path}` }).recognise(
    { path: 'phrase.wav', language: 'nl-NL', hints: [] },
    () => {},
    new AbortController().signal,
  );

test('iOS is never handed audio in a language that it would send to a server', async () => {
  nativeAudio.recognisesOnDevice.mockResolvedValue(false);
  expect(await recognise()).toBe('failed');
  expect(speech.start).not.toHaveBeenCalled();
});

test.each([
  ['end audiostart result end', 'done'],
  ['audiostart error:no-speech end', 'done'],
  ['audiostart result error:network end', 'failed'],
  ['error:busy end', 'failed'],
  ['audiostart end', 'failed'],
])('a job that goes %s is %s', async (events, expected) => {
  nativeAudio.recognisesOnDevice.mockResolvedValue(true);
  const outcome = recognise();
  await nextTurn();
  for (const [name, error] of events.split(' ').map((event) => event.split(':'))) {
    speech.emit(name, { error, results: [] });
  }
  expect(await outcome).toBe(expected);
  expect(speech.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(true);
});

test('a microphone started from the lock screen is taken over with its audio', async () => {
  nativeAudio.claimMicrophone.mockResolvedValue(true);
  nativeAudio.takeBufferedAudio.mockReturnValue(Uint8Array.of(1, 0, 255, 255));
  const listener = vi.fn();
  await createIosMicrophone().open(listener, { besideOtherApps: false });
  nativeAudio.emit('onAudioBuffered');
  expect(listener).toHaveBeenCalledWith({ type: 'audio', samples: Int16Array.of(1, -1) });
  expect(stream.start).not.toHaveBeenCalled();
});

test('a restart silences the old stream, but ends its session only at Stop', async () => {
  const listener = vi.fn();
  const microphone = createIosMicrophone();
  await microphone.open(listener, { besideOtherApps: false });
  await microphone.reopen();
  stream.emit('audioStreamBuffer', { data: new ArrayBuffer(2), sampleRate: 16_000, channels: 1 });
  expect(listener).not.toHaveBeenCalled();
  expect(stream.stop).not.toHaveBeenCalled();
  await microphone.close();
  expect(stream.stop).toHaveBeenCalledOnce();
});
