import { expect, test, vi } from 'vitest';
import { createPlaybackDevice } from '@/native/playback';
import { nextTurn } from '../../support/phone';

const expoAudio = vi.hoisted(() => ({ calls: [], emit: undefined }));

vi.mock('expo-audio', () => {
  const logged =
    (name) =>
    (...args) =>
      void expoAudio.calls.push([name, ...args].join(' '));
  const methods = ['seekTo', 'setPlaybackRate', 'play', 'pause', 'remove', 'release'];
  return {
    setAudioModeAsync: async () => logged('setAudioMode')(),
    createAudioPlayer: () => ({
      ...Object.fromEntries(methods.map((name) => [name, logged(name)])),
      addListener(_name, listener) {
        expoAudio.emit = (status) => listener({ isLoaded: true, duration: 30, ...status });
        return { remove() {} };
      },
    }),
  };
});

function play() {
  expoAudio.calls = [];
  const events = [];
  const { playSound } = createPlaybackDevice({ files: { uriOf: (path) => `file:///${path}` } });
  const stop = playSound({ path: 'a.wav', fromMs: 12_500, speed: 2 }, (event) =>
    events.push(event),
  );
  return { events, stop };
}

test('it seeks exactly once loaded, and tells a pause by the phone from the file’s end', async () => {
  const { events } = play();
  expoAudio.emit({ currentTime: 0 });
  expoAudio.emit({ currentTime: 12.5 });
  await nextTurn();
  expect(expoAudio.calls).toEqual(['setAudioMode', 'seekTo 12.5 0 0', 'setPlaybackRate 2', 'play']);

  expoAudio.emit({ playing: true, currentTime: 13 });
  expoAudio.emit({ currentTime: 14 });
  expoAudio.emit({ currentTime: 30 });
  expect(events).toEqual([
    { type: 'position', ms: 13_000 },
    { type: 'interrupted' },
    { type: 'ended' },
  ]);
});

test('a sound stopped while it starts never plays', async () => {
  const { stop } = play();
  expoAudio.emit({ currentTime: 0 });
  stop();
  await nextTurn();
  expect(expoAudio.calls).toEqual(['setAudioMode', 'pause', 'remove', 'release']);
});
