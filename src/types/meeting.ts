import type { WriteOptions, WriteResult } from './library';
import type { Note } from './note';

export interface TranscriptSegment {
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
}

export interface MeetingAction extends Moment {
  owner?: string;
  /** As it was said: "by Friday". */
  due?: string;
  reminderId?: string;
}

export type MeetingSource = 'mic' | 'systemAudio' | 'imported';

/** The work that comes next. A failed meeting keeps its stage, and Retry goes on from there. */
export type MeetingStage = 'recording' | 'transcribing' | 'writing' | 'done';

/** All that a meeting's Markdown file holds. */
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
  summary: string;
  keyPoints: Moment[];
  decisions: Moment[];
  actions: MeetingAction[];
  /** What the user typed meanwhile; never reported as said. */
  jottings: Moment[];
  /** Where the recording or its transcript has a hole, and why. */
  gaps: Moment[];
  transcript: TranscriptSegment[];
}

export interface MeetingFiles {
  read(note: Note): Meeting;
  create(
    meeting: Pick<Meeting, 'stage' | 'source' | 'language'> & Partial<Meeting>,
    options?: WriteOptions & { id?: string; createdAt?: number },
  ): Promise<WriteResult>;
  update(
    id: string,
    edit: (meeting: Meeting) => Partial<Meeting>,
    options?: WriteOptions,
  ): Promise<WriteResult>;
}
