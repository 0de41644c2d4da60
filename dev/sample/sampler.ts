import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { World } from '../panel/world';

export type Sampler = ReturnType<typeof createSampler>;

export function createSampler(world: World) {
  const { clock } = world.device;
  return {
    ...world,
    /** Does `work` with the clock set back, so that what it saves is dated then. */
    async backThen<Value>(
      daysAgo: number,
      time: `${number}:${number}`,
      work: () => Promise<Value>,
    ) {
      const [hours, minutes] = time.split(':').map(Number);
      const then = set(subDays(clock.now(), daysAgo), { hours, minutes }).getTime();
      const setBack = Math.max(0, clock.now() - then);
      clock.set(clock.now() - setBack);
      try {
        return await work();
      } finally {
        clock.set(clock.now() + setBack);
      }
    },
  };
}
