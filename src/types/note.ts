export const NOTE_KINDS = [
  'note',
  'meeting',
  'saved',
  'screenshot',
  'reminder',
  'event',
  'purchase',
  'fact',
] as const;

export type NoteKind = (typeof NOTE_KINDS)[number];

export type NoteStatus = 'processing' | 'ready' | 'failed';

/** Why a note's file cannot be read. Such a note is listed as failed, and never rewritten unasked. */
export type FileFault = 'missing' | 'notUtf8' | 'tooLarge' | 'notDownloaded' | 'unreadable';

/** Front matter. People edit it by hand, so a feature validates the keys that it reads. */
export interface NoteFields {
  [key: string]: unknown;
}

/** Front matter to set. `undefined` removes a key. The named keys mean the same for every kind. */
export interface FieldChanges extends NoteFields {
  /** Absent when the note is ready. */
  status?: 'processing' | 'failed';
  /** Why it failed, in the user's words. */
  problem?: string;
  /** Pictures in the app's own storage; the first is the thumbnail. */
  images?: string[];
  sourceApp?: string;
  sourceUrl?: string;
}

/** What a list shows. Times are milliseconds since the epoch. */
export interface NoteSummary {
  id: string;
  kind: NoteKind;
  title: string;
  /** Relative to the vault. */
  path: string;
  /** The opening words after the title, without Markdown. */
  snippet: string;
  /** From the front matter, else the file name, else the file's time. */
  createdAt: number;
  updatedAt: number;
  status: NoteStatus;
  problem: string | null;
  fault: FileFault | null;
  /** A path in the app's own storage. */
  thumbnail: string | null;
  /** False for another tool's file, which is never renamed or given front matter. */
  ours: boolean;
}

export interface Note extends NoteSummary {
  /** Its row in the index, for other tables to refer to. */
  key: number;
  /** Grows whenever the text changes. */
  revision: number;
  /** The Markdown after the front matter, with `\n` line ends. */
  body: string;
  fields: NoteFields;
}

export interface TextRange {
  start: number;
  end: number;
}

/** Text in its original spelling, with the ranges to highlight. */
export interface MarkedText {
  text: string;
  marks: TextRange[];
}

export type EntityType = 'person' | 'place' | 'topic';

export interface EntityName {
  type: EntityType;
  name: string;
}

export interface Entity extends EntityName {
  id: number;
}
