import type { Core } from '../core';
import type { Listen } from '../listen';
import { NOTHING_TO_READ } from './reading/fields';
import { createReadingJob } from './reading/job';
import { createScreenshots } from './screenshots';
import { createShares } from './shares';

export function createCapture(core: Core, { listen }: { listen: Listen }) {
  core.queue.register(createReadingJob(core, listen));
  return {
    screenshots: createScreenshots(core),
    shares: createShares(core, listen),
    /** Accepts a note whose reading failed as it is. */
    leaveUnread: (id: string) => core.notes.update(id, () => ({ fields: NOTHING_TO_READ })),
  };
}
