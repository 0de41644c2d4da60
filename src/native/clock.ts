import type { Clock } from '@/types/system';

export const clock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    if (ms > 0) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    }
    // Even a timer of 0 waits for the next frame, and Android draws none in the background.
    const turn = requestIdleCallback(() => run());
    return () => cancelIdleCallback(turn);
  },
};
