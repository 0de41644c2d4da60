import type { LiveSource, MicrophoneEvent, SystemAudioEvent } from '@/types/listen';
import { fail, succeed, type Result } from '@/types/result';
import type { Unsubscribe } from '@/types/signal';
import { onComingToFront } from '../lifecycle';
import { createSerial } from '../serial';
import { createCallAudio } from './callAudio';
import type { ListenParts } from './parts';

/** If the microphone is back this soon after stopping the recogniser, the recogniser had it. */
const BLAME_WITHIN_MS = 2000;
/** A stream can also just stop, with no word from the system. */
const STALLED_AFTER_MS = 2000;

const BUSY = fail(
  'busy',
  'Another app or a call is using the microphone. Try again when it is free.',
);
const DECLINED = fail('declined', 'The other app’s audio was not shared. Try again, and allow it.');

interface InputListener {
  onAudio(samples: Int16Array): void;
  /** The source changed, or an interruption began or ended. */
  onChange(): void;
  onGap(lengthMs: number): void;
  onStopRequest(): void;
}

/** One stream of audio from the chosen sources, kept going through whatever the phone does. */
export function createInput(
  { core, device, notices, recognition }: ListenParts,
  listener: InputListener,
) {
  const { microphone, systemAudio, clock, lifecycle } = device;
  const inTurn = createSerial();
  let call: ReturnType<typeof createCallAudio> | null = null;
  let lost: { at: number; mayBeRecogniser: boolean } | null = null;
  let wasBlamed = false;
  let isOpen = false;
  let cancelStallTimer: Unsubscribe | undefined;

  function announce() {
    const isSuspected = !call && lost?.mayBeRecogniser === true;
    recognition.isBarred = isSuspected || notices.has('recogniserTookMicrophone');
    (['interrupted', 'cannotResume', 'ownVoiceMissing'] as const).forEach(notices.clear);
    if (lost && call) call.microphoneLost();
    // iOS suspends an interrupted app, so there may be no later chance to say so.
    else if (lost) notices.raise('interrupted');
    listener.onChange();
  }

  function loseMicrophone() {
    if (lost) return;
    lost = { at: clock.now(), mayBeRecogniser: recognition.abort() };
    announce();
  }

  function regainMicrophone() {
    if (!lost) return;
    const lengthMs = clock.now() - lost.at;
    const isBlamed = lost.mayBeRecogniser && lengthMs < BLAME_WITHIN_MS;
    // Once could be a call that was declined at once.
    if (isBlamed && wasBlamed) notices.raise('recogniserTookMicrophone');
    wasBlamed = isBlamed;
    lost = null;
    listener.onGap(lengthMs);
    announce();
  }

  const reopen = () =>
    inTurn(async (): Promise<Result<void, 'busy'>> => {
      if (!isOpen) return succeed(undefined);
      if (await microphone.reopen()) return succeed(regainMicrophone());
      loseMicrophone();
      notices.clear('interrupted');
      if (!call) notices.raise('cannotResume');
      return BUSY;
    });

  function expectAudio() {
    cancelStallTimer?.();
    cancelStallTimer = clock.after(STALLED_AFTER_MS, () => lost ?? core.inBackground(reopen()));
  }

  function onMicrophone(event: MicrophoneEvent) {
    expectAudio();
    if (event.type === 'interrupted') loseMicrophone();
    else if (event.type === 'stopRequested') listener.onStopRequest();
    else if (event.type !== 'audio') core.inBackground(reopen());
    else if (call) call.add('mic', event.samples);
    else if (!lost) listener.onAudio(event.samples);
  }

  function onSystemAudio(event: SystemAudioEvent) {
    if (event.type === 'audio') call?.add('systemAudio', event.samples);
    else if (event.type === 'began') call?.sharingBegan();
    else if (call) {
      notices.raise('callEnded');
      core.inBackground(leaveCall());
    }
  }

  async function joinCall() {
    if (!(await systemAudio.open(onSystemAudio))) return false;
    notices.clear('callEnded');
    call = createCallAudio(notices, listener.onAudio);
    announce();
    return true;
  }

  async function leaveCall() {
    if (!call) return;
    call.end();
    call = null;
    announce();
    await systemAudio.close();
  }

  // iOS does not always say that an interruption has ended.
  const stopWatching = onComingToFront(lifecycle, () => lost && core.inBackground(reopen()));

  return {
    source: (): LiveSource => (call ? 'systemAudio' : 'mic'),
    isInterrupted: () => lost !== null && !call,
    reopen,

    open: (source: LiveSource) =>
      inTurn(async (): Promise<Result<void, 'busy' | 'declined'>> => {
        if (source === 'systemAudio' && !(await joinCall())) return DECLINED;
        isOpen = await microphone.open(onMicrophone, { besideOtherApps: call !== null });
        expectAudio();
        return isOpen ? succeed(undefined) : BUSY;
      }),

    async switchTo(source: LiveSource): Promise<Result<void, 'busy' | 'declined'>> {
      if (source === 'mic') await leaveCall();
      else if (!call && !(await joinCall())) return DECLINED;
      // The recording may have been stopped while the system asked for consent.
      return isOpen ? reopen() : succeed(await leaveCall());
    },

    close: () =>
      inTurn(async () => {
        isOpen = false;
        stopWatching();
        cancelStallTimer?.();
        await Promise.allSettled([leaveCall(), microphone.close()]);
        recognition.isBarred = false;
      }),
  };
}
