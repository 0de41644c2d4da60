import type { StandInDevice } from '../standins';

/** Real sound, through the browser's own player. */
export const playbackInBrowser = ({ files }: StandInDevice): Partial<StandInDevice> => ({
  playSound({ path, fromMs, speed }, listener) {
    const audio = Object.assign(new Audio(files.uriOf(path)), {
      currentTime: fromMs / 1000,
      playbackRate: speed,
    });
    const stopping = new AbortController();
    const { signal } = stopping;
    const on = (name: string, run: () => void) => audio.addEventListener(name, run, { signal });
    on('timeupdate', () => listener({ type: 'position', ms: audio.currentTime * 1000 }));
    on('pause', () => listener({ type: audio.ended ? 'ended' : 'interrupted' }));
    on('error', () => listener({ type: 'failed' }));
    // A browser refuses to play until the page has been touched.
    audio.play().catch(() => signal.aborted || listener({ type: 'interrupted' }));
    return () => {
      stopping.abort();
      audio.pause();
    };
  },
});
