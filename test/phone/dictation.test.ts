import { beforeEach, expect, test, vi } from 'vitest';
import { dictation } from '@/native/voice/dictation';

const speech = vi.hoisted(() => {
  const listeners = new Map();
  return {
    start: vi.fn(),
    abort: vi.fn(),
    setAudioSessionActiveIOS: vi.fn(() => {
      throw new Error('The session is busy.');
    }),
    emit: (event, body) => listeners.get(event)?.(body),
    addListener(event, listener) {
      listeners.set(event, listener);
      return { remove: () => listeners.delete(event) };
    },
  };
});

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: speech }));
vi.mock('../../modules/audio', () => ({
  nativeAudio: { recognisesOnDevice: async (tag) => tag === 'en-GB' },
}));

beforeEach(() => void vi.clearAllMocks());

const listen = (language, { signal } = new AbortController()) =>
  dictation.listen({ language, hints: [] }, () => {}, signal);
const started = () => vi.waitFor(() => expect(speech.start).toHaveBeenCalled());

test('a language that iOS would send to a server is never started', async () => {
  expect(await listen('cy-GB')).toBe('failed');
  expect(speech.start).not.toHaveBeenCalled();
});

test('on iOS the app, and not the library’s timer, says when the speaker has finished', async () => {
  const outcome = listen('en-GB');
  await started();
  expect(speech.start.mock.lastCall[0]).toMatchObject({
    continuous: true,
    requiresOnDeviceRecognition: true,
  });
  for (const event of ['audiostart', 'nomatch', 'end']) speech.emit(event);
  expect(await outcome).toBe('done');
  expect(speech.setAudioSessionActiveIOS.mock.calls).toEqual([
    [false, { notifyOthersOnDeactivation: true }],
  ]);
});

test('a cancel made before the microphone has opened still closes it', async () => {
  const controller = new AbortController();
  const outcome = listen('en-GB', controller);
  await started();
  controller.abort();
  expect(speech.abort).not.toHaveBeenCalled();
  speech.emit('audiostart');
  expect(speech.abort).toHaveBeenCalledOnce();
  speech.emit('error', { error: 'aborted' });
  speech.emit('end');
  expect(await outcome).toBe('failed');
  expect(speech.setAudioSessionActiveIOS).not.toHaveBeenCalled();
});
