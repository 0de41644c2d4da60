import { BYTES_PER_SAMPLE, WAV_HEADER_BYTES } from '@/services/listen/wav';
import { SAMPLES_PER_MS } from '@/types/listen';
import type { PlaybackDevice } from '@/types/playback';
import type { BaseStandIns } from '../base';

const TICK_MS = 250;

/** Makes no sound: it takes as long on the clock as the WAV file would to play. */
export const createPlaybackStandIns = ({ files, clock }: BaseStandIns): PlaybackDevice => ({
  playSound({ path, fromMs, speed }, listener) {
    const startedAt = clock.now();
    let isStopped = false;
    async function tick() {
      const file = await files.stat(path);
      if (isStopped) return;
      if (!file || file.size < WAV_HEADER_BYTES) return listener({ type: 'failed' });
      const ms = fromMs + (clock.now() - startedAt) * speed;
      const lengthMs = (file.size - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE / SAMPLES_PER_MS;
      if (ms >= lengthMs) return listener({ type: 'ended' });
      listener({ type: 'position', ms });
      clock.after(TICK_MS, tick);
    }
    void tick();
    return () => void (isStopped = true);
  },
});
