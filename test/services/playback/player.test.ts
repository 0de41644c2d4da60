import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { chunkFolderOf, chunkPath } from '@/services/listen/chunks';
import { encodeWav } from '@/services/listen/wav';
import { createPlayer } from '@/services/playback/player';
import { startPhone } from '../../support/phone';

const FOLDER = chunkFolderOf('meeting');
const wav = (seconds) => encodeWav(new Int16Array(seconds * 16_000));

async function withPlayer() {
  const phone = await startPhone();
  for (const [index, seconds] of [30, 30, 10].entries())
    await phone.device.files.write(chunkPath(FOLDER, index), wav(seconds));
  const playSound = vi.spyOn(phone.device, 'playSound');
  const recorder = createStore(() => ({ phase: 'idle' }));
  const failures = [];
  const player = createPlayer(phone.device, recorder, ({ reason }) => failures.push(reason));
  player.load({ audioPath: FOLDER, durationMs: 70_000 });
  return {
    phone,
    player,
    recorder,
    failures,
    state: player.state.getState,
    playing: () => playSound.mock.lastCall[0],
  };
}

test('it seeks into a chunk, plays across the next, and starts over after the end', async () => {
  const { phone, player, state, playing } = await withPlayer();
  player.playFrom(58_000);
  expect(playing()).toEqual({ path: chunkPath(FOLDER, 1), fromMs: 28_000, speed: 1 });
  await phone.pass(5000);
  expect(state()).toMatchObject({ isPlaying: true, positionMs: 63_000 });
  await phone.pass(8000);
  expect(state()).toMatchObject({ isPlaying: false, positionMs: 70_000 });
  player.resume();
  expect(playing()).toMatchObject({ path: chunkPath(FOLDER, 0), fromMs: 0 });
});

test('it keeps its place through a change of speed and the move to one file', async () => {
  const { phone, player, state, playing } = await withPlayer();
  player.playFrom(40_000);
  player.nextSpeed();
  await phone.pass(4000);
  const path = 'media/meeting/recording.m4a';
  await phone.device.files.write(path, wav(70));
  player.load({ audioPath: path, durationMs: 70_000 });
  expect(playing()).toEqual({ path, fromMs: 45_000, speed: 1.25 });
  player.load({ audioPath: null, durationMs: 70_000 });
  expect(state().isPlaying).toBe(false);
});

test('nothing plays while Listen records', async () => {
  const { phone, player, recorder, failures, state } = await withPlayer();
  player.playFrom(1000);
  recorder.setState({ phase: 'starting' });
  player.resume();
  await phone.pass(2000);
  expect(state()).toMatchObject({ isPlaying: false, positionMs: 1000 });
  expect(failures).toEqual(['recording']);
});

test('a missing chunk stops it with a message', async () => {
  const { phone, player, failures, state } = await withPlayer();
  await phone.device.files.remove(chunkPath(FOLDER, 1));
  player.playFrom(29_000);
  await phone.pass(2000);
  expect(state()).toMatchObject({ isPlaying: false, positionMs: 30_000 });
  expect(failures).toEqual(['unplayable']);
});
