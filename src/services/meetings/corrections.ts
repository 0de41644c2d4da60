import type { WriteResult } from '@/types/library';
import type {
  Meeting,
  MeetingAction,
  MeetingFiles,
  Moment,
  TranscriptSegment,
} from '@/types/meeting';
import type { Note } from '@/types/note';
import { fail, succeed, type Result } from '@/types/result';
import { createEmitter, type Signal } from '@/types/signal';
import type { Core } from '../core';
import { oneLine } from '../text/toMarkup';
import { turnAround } from './turns';

export type ItemList = 'keyPoints' | 'decisions' | 'actions' | 'jottings';

const NO_WORDS = fail('blank', 'This cannot be empty.');
const CHANGED_MEANWHILE = fail(
  'changed',
  'This line has just been changed elsewhere. Open it again to correct it.',
);

/** The user's changes to a meeting. Each finds its line in the file as it now stands. */
export function createCorrections({ inBackground }: Core, meetings: MeetingFiles) {
  const corrected = createEmitter<Note>();

  /** Resolves once the file is written: indexing hours of speech again takes far longer. */
  const correct = (id: string, edit: (meeting: Meeting) => Partial<Meeting>) =>
    new Promise<WriteResult>((resolve, reject) => {
      function onWritten(note: Note) {
        corrected.emit(note);
        resolve(succeed(note));
      }
      inBackground(meetings.update(id, edit, { onWritten }).then(resolve, reject));
    });

  async function atLine(
    id: string,
    list: ItemList | 'transcript',
    { startMs, text }: Moment,
    edit: (meeting: Meeting, place: number) => Partial<Meeting>,
  ): Promise<Result<unknown>> {
    let place = -1;
    const saved = await correct(id, (meeting) => {
      place = meeting[list].findIndex((other) => other.startMs === startMs && other.text === text);
      return place < 0 ? {} : edit(meeting, place);
    });
    return saved.ok && place < 0 ? CHANGED_MEANWHILE : saved;
  }

  return {
    /** Gives a corrected note before the index can. */
    corrected: corrected as Signal<Note>,

    correctSummary: (id: string, summary: string) => correct(id, () => ({ summary })),

    rename: async (id: string, title: string) =>
      title.trim() ? correct(id, () => ({ title })) : NO_WORDS,

    async correctItem(id: string, list: ItemList, item: Moment, changes: Partial<MeetingAction>) {
      if (changes.text?.trim() === '') return NO_WORDS;
      return atLine(id, list, item, (meeting, place) => ({
        [list]: meeting[list].map((other, at) => (at === place ? { ...other, ...changes } : other)),
      }));
    },

    removeLine: (id: string, list: ItemList | 'transcript', line: Moment) =>
      atLine(id, list, line, (meeting, place) => ({
        [list]: meeting[list].filter((_, at) => at !== place),
      })),

    /** The speaker's name goes on the line's whole turn, or `everywhere` that the old name stands. */
    async correctLine(
      id: string,
      line: TranscriptSegment,
      {
        text,
        everywhere,
        ...changes
      }: Pick<TranscriptSegment, 'text' | 'speaker'> & { everywhere?: boolean },
    ) {
      if (!text.trim()) return NO_WORDS;
      const speaker = oneLine(changes.speaker);
      const hasOldName = (name = '') => !!everywhere && !!name && name === line.speaker;
      return atLine(id, 'transcript', line, ({ transcript, actions }, place) => {
        const turn = new Set(turnAround(transcript, place));
        return {
          actions: actions.map((action) =>
            hasOldName(action.owner) ? { ...action, owner: speaker } : action,
          ),
          transcript: transcript.map((other, at) =>
            turn.has(other) || hasOldName(other.speaker)
              ? { ...other, speaker, text: at === place ? text : other.text }
              : other,
          ),
        };
      });
    },
  };
}
