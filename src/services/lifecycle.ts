import type { Clock, Lifecycle } from '@/types/system';

export const onComingToFront = (lifecycle: Lifecycle, run: () => unknown) =>
  lifecycle.subscribe((now, before) => now.inFront && !before.inFront && run());

export const onLeavingFront = (lifecycle: Lifecycle, run: () => unknown) =>
  lifecycle.subscribe((now, before) => !now.inFront && before.inFront && run());

/** What `work` gives, or null if it takes longer than `ms`. The work itself is not stopped. */
export function within<Value>(clock: Clock, ms: number, work: Promise<Value>) {
  return new Promise<Value | null>((resolve, reject) => {
    const cancel = clock.after(ms, () => resolve(null));
    work.then(resolve, reject).finally(cancel);
  });
}

/** Await it between slices of long work. */
export const letScreenDraw = (clock: Clock) =>
  new Promise<void>((resolve) => clock.after(0, resolve));
