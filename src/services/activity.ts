import type { BaseDevice } from '@/types/device';
import type { Unsubscribe } from '@/types/signal';
import { onLeavingFront } from './lifecycle';

/** Long enough for the screen to answer a tap, and to span the gap between two keystrokes. */
const LULL_MS = 1000;

export type Activity = ReturnType<typeof watchActivity>;

/** Lets indexing give way while the user taps or types. */
export function watchActivity({ clock, lifecycle }: BaseDevice) {
  let nextLull: Promise<void> | null = null;
  let release = () => {};
  let cancelTimer: Unsubscribe | undefined;

  function beginLull() {
    nextLull = null;
    release();
  }
  onLeavingFront(lifecycle, beginLull);

  return {
    noteInput() {
      nextLull ??= new Promise((resolve) => (release = resolve));
      cancelTimer?.();
      cancelTimer = clock.after(LULL_MS, beginLull);
    },
    /** Null during a lull. */
    nextLull: () => nextLull,
  };
}
