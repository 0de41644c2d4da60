import { skipSetUp, type World } from '../panel/world';
import { addSampleCaptures } from './captures';
import { addSampleMeetings } from './meetings';
import { addSampleNotes } from './notes';
import { addSamplePlans } from './plans';
import { createSampler } from './sampler';

/** Every sample has a fixed id, so opening the library twice doubles nothing. */
export async function openSampleLibrary(world: World) {
  await skipSetUp(world);
  const sampler = createSampler(world);
  for (const add of [addSampleNotes, addSampleMeetings, addSampleCaptures, addSamplePlans]) {
    await add(sampler);
  }
}
