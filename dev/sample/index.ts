import type { World } from '../panel/world';
import { addSampleCaptures } from './captures';
import { addSampleMeetings } from './meetings';
import { addSampleNotes } from './notes';
import { addSamplePlans } from './plans';
import { createSampler } from './sampler';

/** Every sample has a fixed id, so opening the library twice doubles nothing. */
export async function openSampleLibrary(world: World) {
  const { device, services } = world;
  if (!services.subscription.isActive()) {
    device.billing.setEntitlement('trial');
    await services.subscription.refresh();
  }
  await services.isOnboarded.set(true);
  const sampler = createSampler(world);
  for (const add of [addSampleNotes, addSampleMeetings, addSampleCaptures, addSamplePlans]) {
    await add(sampler);
  }
}
