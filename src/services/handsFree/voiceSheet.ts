import { createStore } from 'zustand/vanilla';
import type { VoicePurpose } from '@/types/handsFree';
import type { Watchable } from '@/types/signal';
import type { Core } from '../core';

/** Time to unlock the app. After that, a microphone that opened by itself would be a surprise. */
const INVITATION_MS = 30_000;

export interface OpenVoiceSheet {
  id: string;
  purpose: VoicePurpose;
  draft: string;
}

export function createVoiceSheet({ device: { clock, newId } }: Core) {
  const state = createStore<OpenVoiceSheet | null>(() => null);
  let invitedAt = -Infinity;

  function open(purpose: VoicePurpose, draft: string, isInvited: boolean) {
    invitedAt = isInvited ? clock.now() : -Infinity;
    state.setState({ id: newId(), purpose, draft }, true);
  }

  return {
    state: state as Watchable<OpenVoiceSheet | null>,
    /** For a link, which may never start the microphone. */
    openWithDraft: (purpose: VoicePurpose, draft: string) => open(purpose, draft, false),
    /** For the app's own shortcuts. */
    openListening: (purpose: VoicePurpose) => open(purpose, '', true),
    close: () => state.setState(null, true),

    /** Whether the sheet should start listening by itself. True once at most. */
    takeInvitation() {
      const isFresh = clock.now() - invitedAt < INVITATION_MS;
      invitedAt = -Infinity;
      return isFresh;
    },
  };
}
