import { createBaseStandIns } from './base';
import { createBilling } from './billing';
import { createCalendarStandIns } from './calendar';
import { createCaptureStandIns } from './capture';
import { createHandsFreeStandIns } from './handsFree';
import type { Host } from './host';
import { createIntelligence } from './intelligence';
import { createListenStandIns } from './listen';
import { createLockStandIns } from './lock';
import { createPlaybackStandIns } from './playback';
import { createVoiceStandIns } from './voice';

/** A `Device` whose parts also have the switches that play the outside world. */
export type StandInDevice = ReturnType<typeof createStandInDevice>;

export function createStandInDevice(host: Host) {
  const base = createBaseStandIns(host);
  return {
    ...base,
    intelligence: createIntelligence(base),
    billing: createBilling(base),
    ...createListenStandIns(base),
    ...createPlaybackStandIns(base),
    ...createVoiceStandIns(base),
    ...createCaptureStandIns(base),
    ...createCalendarStandIns(base),
    ...createHandsFreeStandIns(base),
    ...createLockStandIns(base),
  };
}
