import { createStore } from 'zustand/vanilla';
import type { ListenState } from '@/types/listen';
import type { MeetingFiles, Moment, TranscriptSegment } from '@/types/meeting';
import type { Core } from '../core';
import type { Names } from '../names';
import { createNotices } from './notices';
import { createRecognition } from './recognition';
import { createSpeech } from './speech';

export interface LiveText {
  lines: TranscriptSegment[];
  /** The words being spoken, which may yet change. */
  provisional: TranscriptSegment | null;
  jottings: Moment[];
}

export const IDLE: ListenState = {
  phase: 'idle',
  meetingId: null,
  source: 'mic',
  elapsedMs: 0,
  notices: [],
};

export const NO_TEXT: LiveText = { lines: [], provisional: null, jottings: [] };

export type ListenParts = ReturnType<typeof createListenParts>;

/** What recording, importing and the jobs that follow them have in common. */
export function createListenParts(core: Core, meetings: MeetingFiles, names: Pick<Names, 'hints'>) {
  const state = createStore(() => IDLE);
  return {
    core,
    device: core.device,
    meetings,
    names,
    state,
    liveText: createStore(() => NO_TEXT),
    level: createStore<number>(() => 0),
    /** The screens that show the live transcript. */
    viewers: new Set<unknown>(),
    notices: createNotices(core, state),
    speech: createSpeech(core),
    recognition: createRecognition(core.device),
  };
}
