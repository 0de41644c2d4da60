import type { StoreApi } from 'zustand/vanilla';
import type { ListenNotice, ListenState } from '@/types/listen';
import type { Core } from '../core';
import { createSerial } from '../serial';

export const NOTICE_WORDS: Record<ListenNotice, { title: string; body: string }> = {
  silence: {
    title: 'Still recording?',
    body: 'Nobody has spoken for 15 minutes. Listen goes on until you stop it.',
  },
  interrupted: {
    title: 'Listen is paused',
    body: 'A call or another app has the microphone. Listen resumes once it is free, or when you next open Starkept.',
  },
  cannotResume: {
    title: 'Listen could not resume',
    body: 'The microphone could not be taken back. Tap Resume in Listen once it is free.',
  },
  recogniserStalled: {
    title: 'The live transcript has stalled',
    body: 'The audio is safe, and the missing words will be filled in from it.',
  },
  recogniserTookMicrophone: {
    title: 'No live transcript on this phone',
    body: 'Its speech recognition takes the microphone from the recording, so the transcript will be written when you stop.',
  },
  callSilent: {
    title: 'No sound from the other app',
    body: 'Phones keep the audio of many calls from other apps. Put the call on speaker and use the microphone, or share the call’s recording to Starkept afterwards.',
  },
  callEnded: {
    title: 'The other app’s audio has ended',
    body: 'Listen goes on with the microphone.',
  },
  ownVoiceMissing: {
    title: 'Your own voice is not being recorded',
    body: 'The other app has the microphone to itself.',
  },
  notSaved: {
    title: 'The notes folder cannot be written',
    body: 'The audio is safe on this phone. The transcript is saved once the folder is back.',
  },
};

/** These need an answer, so they reach the user outside the app too. */
const URGENT: ListenNotice[] = [
  'silence',
  'interrupted',
  'cannotResume',
  'callSilent',
  'callEnded',
];

const idOf = (notice: ListenNotice) => `listen-${notice}`;

export type Notices = ReturnType<typeof createNotices>;

export function createNotices({ device, inBackground }: Core, state: StoreApi<ListenState>) {
  const { notifications, permissions, lifecycle } = device;
  // A dismissal must not overtake the notification that it is for.
  const inTurn = createSerial();
  const has = (notice: ListenNotice) => state.getState().notices.includes(notice);

  function raise(notice: ListenNotice) {
    if (has(notice)) return;
    state.setState(({ notices }) => ({ notices: [...notices, notice] }));
    if (!URGENT.includes(notice) || lifecycle.getState().inFront) return;
    const words = NOTICE_WORDS[notice];
    inBackground(
      inTurn(() => notifications.showNow({ id: idOf(notice), ...words, route: '/listen' })),
    );
  }

  function clear(notice: ListenNotice) {
    if (!has(notice)) return;
    state.setState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) }));
    inBackground(inTurn(() => notifications.dismiss(idOf(notice))));
  }

  async function askToNotify() {
    const wasSkipped = (await permissions.check('notifications')) === 'undetermined';
    if (wasSkipped && lifecycle.getState().inFront) await permissions.request('notifications');
  }

  return {
    has,
    raise,
    clear,
    askToNotify,
    clearAll: () => state.getState().notices.forEach(clear),
  };
}
