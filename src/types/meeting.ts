import type { UpdateOptions, WriteOptions, WriteResult } from './library';
import type { Note } from './note';

export interface TranscriptSegment extends Pick<Moment, 'details'> {
  startMs: number;
  endMs: number;
  /** Empty until the user names who spoke. */
  speaker: string;
  text: string;
}

export interface Moment {
  text: string;
  /** Null for a line that the user added without a time. */
  startMs: number | null;
  /** What the user indented under it in another app. An update leaves it as it is. */
  readonly details?: string;
  /** The user gave its words links or emphasis in another app. */
  readonly isStyled?: boolean;
}

export interface MeetingAction extends Moment {
  owner?: string;
  /** As it was said: "by Friday". */
  due?: string;
  done?: boolean;
  reminderId?: string;
}

export const MEETING_SOURCES = ['mic', 'systemAudio', 'imported'] as const;

type MeetingSource = (typeof MEETING_SOURCES)[number];

/**
 * The work that comes next. A failed meeting keeps its stage, and Retry goes on from there.
 * At `needsModel` the transcript is whole and the note is ready; notes follow when the model can.
 */
export const MEETING_STAGES = [
  'recording',
  'transcribing',
  'writing',
  'needsModel',
  'done',
] as const;

type MeetingStage = (typeof MEETING_STAGES)[number];

/** All that a meeting's Markdown file holds. Every text is plain words, not Markdown. */
export interface Meeting {
  title: string;
  stage: MeetingStage;
  /** Set when it failed. The note's status follows from this and the stage. */
  problem: string | null;
  source: MeetingSource;
  /** BCP 47. */
  language: string;
  durationMs: number;
  /** In the app's own storage: a folder of 30 s WAV chunks, or the one compressed file. */
  audioPath: string | null;
  /** Audio that is still to be recognised. */
  unheard: { startMs: number; endMs: number }[];
  summary: string;
  keyPoints: Moment[];
  decisions: Moment[];
  actions: MeetingAction[];
  /** What the user typed meanwhile; never reported as said. */
  jottings: Moment[];
  /** Where the recording or its transcript has a hole, and why. */
  gaps: Moment[];
  transcript: TranscriptSegment[];
  /** Fingerprints of what the app wrote, which tell it from the user's edits. */
  written: string[];
}

export interface MeetingFiles {
  read(note: Note): Meeting;
  /** A title given here lasts until the notes bring a better one. */
  create(
    meeting: Pick<Meeting, 'stage' | 'source' | 'language'> & Partial<Meeting>,
    options?: WriteOptions & { id?: string; createdAt?: number },
  ): Promise<WriteResult>;
  /** Changes only the lines that differ. A title set here is the user's, and stays. */
  update(
    id: string,
    edit: (meeting: Meeting) => Partial<Meeting>,
    options?: UpdateOptions,
  ): Promise<WriteResult>;
}
