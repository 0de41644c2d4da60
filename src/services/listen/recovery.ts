import { millisecondsInDay } from 'date-fns/constants';
import type { WriteResult } from '@/types/library';
import type { Note } from '@/types/note';
import type { JobOutcome } from '@/types/queue';
import type { Clock } from '@/types/system';
import { stageOf } from '../meetings/file/facts';
import { chunkFolderOf, sealChunks } from './chunks';
import type { ListenParts } from './parts';

const CUT_OFF = 'Starkept was closed while recording. The audio up to then is safe.';

/** A synced folder also shows the meetings that another phone is still working on. */
export const mayBeOnAnotherPhone = (note: Note, clock: Clock) =>
  clock.now() - note.updatedAt < millisecondsInDay;

export const outcomeOf = (saved: WriteResult, next: JobOutcome = 'done'): JobOutcome =>
  saved.ok ? next : saved.reason === 'storage' ? 'busy' : saved;

/** Deals with a meeting whose file says that it is being recorded, when it is not. */
export function createRecovery({ core, device, meetings, state }: ListenParts) {
  const unsaved = new Map<string, () => Promise<WriteResult>>();

  core.queue.register({
    name: 'recover recording',
    lane: 'awaited',
    isWanted: (note) => note.status === 'processing' && stageOf(note) === 'recording',
    async run(note) {
      const { id } = note;
      // The job stays in the queue, so that it is still there after a kill.
      if (id === state.getState().meetingId) return 'later';
      const finished = await unsaved.get(id)?.();
      if (finished?.ok) unsaved.delete(id);
      if (finished) return outcomeOf(finished);

      const durationMs = await sealChunks(device.files, chunkFolderOf(id));
      if (durationMs === 0 && mayBeOnAnotherPhone(note, device.clock)) return 'later';
      const recovered = { stage: 'transcribing', durationMs, problem: CUT_OFF } as const;
      const edit = ({ stage }: { stage: string }) => (stage === 'recording' ? recovered : {});
      return outcomeOf(await meetings.update(id, edit, { underWay: true }));
    },
  });

  return {
    /** For a recording that ended well, but whose last save failed. */
    keepTrying(id: string, finish: () => Promise<WriteResult>) {
      unsaved.set(id, finish);
    },
  };
}
