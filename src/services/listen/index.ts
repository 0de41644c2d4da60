import type { ListenState } from '@/types/listen';
import type { Watchable } from '@/types/signal';
import type { Core } from '../core';
import type { Meetings } from '../meetings';
import type { Names } from '../names';
import { createCompressJob } from './compressJob';
import { createImporting } from './importing';
import { createListenParts, type LiveText } from './parts';
import { SCRATCH_FOLDER } from './recognition';
import { createRecorder } from './recorder';
import { createTranscribeJob } from './transcribeJob';

export type Listen = ReturnType<typeof createListen>;

/** Turns sound into a meeting's transcript: recorded here, taken from another app, or imported. */
export function createListen(
  core: Core,
  { meetings, names }: { meetings: Meetings; names: Names },
) {
  const parts = createListenParts(core, meetings, names);
  const { speech, viewers } = parts;
  const { files, clock } = core.device;
  const recorder = createRecorder(parts);
  core.queue.register(createTranscribeJob(parts));
  core.queue.register(createCompressJob(parts));

  const launchedAt = clock.now();

  core.afterLaunch(async () => {
    for (const { path, modifiedAt } of await files.list(SCRATCH_FOLDER)) {
      if (modifiedAt < launchedAt) await files.remove(path);
    }
  });

  return {
    ...recorder,
    ...createImporting(parts),
    state: parts.state as Watchable<ListenState>,
    liveText: parts.liveText as Watchable<LiveText>,
    /** How loud the voice is, from 0 to 1. */
    level: parts.level as Watchable<number>,
    dismissNotice: parts.notices.clear,

    /** Words still being spoken cost battery, so they are recognised only while a screen asks. */
    showProvisionalText() {
      const viewer = {};
      viewers.add(viewer);
      return () => void viewers.delete(viewer);
    },

    language: speech.language,
    hints: names.hints,
    listLanguages: speech.listLanguages,
    downloadLanguage: speech.download,
    /** Whether speech can be recognised on the phone. It asks for a permission that was skipped. */
    checkSpeech: speech.check,
    peekSpeech: speech.peek,
    speechChanged: { subscribe: speech.changed.subscribe },
    /** Runs `work` while no job of Listen's uses the recogniser. */
    borrowRecogniser: parts.recognition.lend,
  };
}
