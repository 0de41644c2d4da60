import type { ShownListening } from '@/types/handsFree';
import type { ListenState } from '@/types/listen';
import type { Core } from '../core';
import { serveRequests } from './inbox';
import { createPaymentSwitch } from './paymentReceiver';
import { createPerformer, type Uses } from './perform';
import { createVoiceSheet } from './voiceSheet';

/** While Listen starts or stops, what is shown stays as it was. */
const SHOWN: Partial<Record<ListenState['phase'], ShownListening>> = {
  idle: 'idle',
  recording: 'recording',
  paused: 'paused',
  interrupted: 'paused',
};

export type HandsFree = ReturnType<typeof createHandsFree>;

/** What reaches the app without a screen: Siri, the lock screen, shortcuts and automations. */
export function createHandsFree(core: Core, uses: Uses) {
  const { device } = core;
  const voiceSheet = createVoiceSheet(core);

  function show({ phase, elapsedMs }: ListenState) {
    const shown = SHOWN[phase];
    if (shown) core.inBackground(device.showListening(shown, elapsedMs));
  }

  uses.listen.state.subscribe((now, before) => now.phase !== before.phase && show(now));
  // Clears a timer left running on the lock screen by an app that was killed.
  show(uses.listen.state.getState());
  serveRequests(core, createPerformer(core, uses, voiceSheet.openListening));

  return {
    paymentReceiver: device.paymentReceiver && createPaymentSwitch(core, device.paymentReceiver),
    voiceSheet,
  };
}
