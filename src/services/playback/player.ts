import { clamp } from 'es-toolkit/math';
import { createStore } from 'zustand/vanilla';
import type { Meeting } from '@/types/meeting';
import type { PlaybackDevice, PlayEvent } from '@/types/playback';
import { fail, type Failure } from '@/types/result';
import type { Unsubscribe, Watchable } from '@/types/signal';
import { CHUNK_MS, chunkPath, isChunkFolder } from '../listen/chunks';

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];
const RECORDING = fail('recording', 'Audio cannot play while Listen is recording.');
const UNPLAYABLE = fail('unplayable', 'This part of the audio is missing or damaged.');

interface PlayerState {
  /** Null until the user has played or picked a moment. */
  positionMs: number | null;
  isPlaying: boolean;
  speed: number;
}

type Audio = Pick<Meeting, 'audioPath' | 'durationMs'>;

export type Player = ReturnType<typeof createPlayer>;

/** Plays one meeting as a whole, whether it is still in chunks or has become one file. */
export function createPlayer(
  { playSound }: PlaybackDevice,
  recorder: Watchable<{ phase: string }>,
  onFailure: (failure: Failure) => void,
) {
  const state = createStore<PlayerState>(() => ({ positionMs: null, isPlaying: false, speed: 1 }));
  let audio: Audio = { audioPath: null, durationMs: 0 };
  let endings: Unsubscribe[] = [];

  function silence() {
    for (const end of endings.splice(0)) end();
  }

  function pause() {
    silence();
    state.setState({ isPlaying: false });
  }

  function playFrom(ms: number) {
    const { audioPath, durationMs } = audio;
    state.setState({ positionMs: ms });
    if (!audioPath || ms >= durationMs) return pause();
    if (recorder.getState().phase !== 'idle') return onFailure(RECORDING);

    const chunk = isChunkFolder(audioPath) ? Math.floor(ms / CHUNK_MS) : null;
    const startMs = (chunk ?? 0) * CHUNK_MS;
    const endMs = chunk === null ? durationMs : Math.min(startMs + CHUNK_MS, durationMs);
    function follow(event: PlayEvent) {
      // A seek can land a sample early, which would mark the line before.
      if (event.type === 'position')
        state.setState({ positionMs: clamp(startMs + event.ms, ms, endMs) });
      else if (event.type === 'ended') playFrom(endMs);
      else pause();
      if (event.type === 'failed') onFailure(UNPLAYABLE);
    }

    silence();
    state.setState({ isPlaying: true });
    const path = chunk === null ? audioPath : chunkPath(audioPath, chunk);
    endings = [
      playSound({ path, fromMs: ms - startMs, speed: state.getState().speed }, follow),
      recorder.subscribe(({ phase }) => phase !== 'idle' && pause()),
    ];
  }

  function seek(ms: number) {
    if (state.getState().isPlaying) playFrom(ms);
    else state.setState({ positionMs: ms });
  }

  function restartIfPlaying() {
    const { isPlaying, positionMs } = state.getState();
    if (isPlaying) playFrom(positionMs ?? 0);
  }

  return {
    state: state as Watchable<PlayerState>,
    /** Without audio, it only marks the moment. */
    playFrom,
    seek,
    pause,
    resume() {
      const positionMs = state.getState().positionMs ?? 0;
      playFrom(positionMs < audio.durationMs ? positionMs : 0);
    },
    nextSpeed() {
      state.setState(({ speed }) => ({ speed: SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1 }));
      restartIfPlaying();
    },
    /** It plays on from the same moment when chunks give way to the compressed file. */
    load(next: Audio) {
      audio = next;
      restartIfPlaying();
    },
  };
}
