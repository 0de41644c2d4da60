import type { Note } from '@/types/note';
import { fail } from '@/types/result';
import type { Core } from '../core';
import { mediaFolderOf } from '../notes/media';
import { storageFailure } from '../storageFailure';
import { createCorrections } from './corrections';
import { createMeetingFiles } from './file';
import { isTranscribed } from './file/facts';
import { notifyOfWaitingNotes } from './notice';
import { createSharing } from './sharing';
import { createWritingJob } from './writing/job';

const NOT_TRANSCRIBED = fail('unfinished', 'Wait until the transcript is finished.');

export type Meetings = ReturnType<typeof createMeetings>;

export function createMeetings(core: Core) {
  const { intelligence, files } = core.device;
  const meetings = createMeetingFiles(core);
  core.queue.register(createWritingJob(core, meetings));
  notifyOfWaitingNotes(core);

  return {
    ...meetings,
    ...createCorrections(core, meetings),
    shareAsMarkdown: createSharing(core),

    /** What the user added, corrected, ticked or removed stays so. */
    async writeAgain(note: Note) {
      const { stage, language } = meetings.read(note);
      if (!isTranscribed(stage)) return NOT_TRANSCRIBED;
      const model = await intelligence.checkAvailability(language);
      return model.ok
        ? meetings.update(note.id, () => ({ stage: 'writing', problem: null }))
        : model;
    },

    /** Accepts a meeting whose notes could not be written. */
    keepAsItIs: (id: string) =>
      meetings.update(id, ({ stage }) =>
        isTranscribed(stage) ? { stage: 'done', problem: null } : {},
      ),

    async deleteAudio(id: string) {
      const current = await meetings.update(id, () => ({}));
      if (!current.ok) return current;
      if (!isTranscribed(meetings.read(current.value).stage)) return NOT_TRANSCRIBED;
      // The audio goes first: that works on a full disk, and a kill leaves none behind unseen.
      const forgetIt = () => meetings.update(id, () => ({ audioPath: null }));
      return files.remove(mediaFolderOf(id)).then(forgetIt, storageFailure);
    },
  };
}
