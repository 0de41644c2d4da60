import type { FieldChanges, MarkedText, Note, NoteKind, NoteSummary } from './note';
import type { Result } from './result';
import type { Signal, Watchable } from './signal';
import type { Vault, VaultLocation } from './storage';

export type WriteFault = 'readOnly' | 'blank' | 'gone' | 'unreadable' | 'tooLarge' | 'storage';

export type WriteResult<Value = Note> = Result<Value, WriteFault>;

export interface WriteOptions {
  /** Finishes work that began while subscribed, so it is saved even after a lapse. */
  underWay?: boolean;
}

export interface UpdateOptions extends WriteOptions {
  /** Called once the file holds the change, before the index does. */
  onWritten?(note: Note): void;
}

export interface NewNote {
  /** With an id of the caller's, creating twice gives the first note again. `[\w-]`, up to 64. */
  id?: string;
  kind: NoteKind;
  /** Its first non-empty line is the title. */
  body: string;
  fields?: FieldChanges;
  createdAt?: number;
}

export interface NoteEdit {
  body?: string;
  fields?: FieldChanges;
}

export interface PageRequest {
  kinds?: readonly NoteKind[];
  limit: number;
}

export interface SearchHit {
  note: NoteSummary;
  title: MarkedText;
  snippet: MarkedText;
}

export interface Removal {
  undo(): Promise<WriteResult>;
}

export interface Notes {
  /** Fires once the index holds the change, whether it was made here or found in the folder. */
  changed: Signal<{ saved: NoteSummary[]; removed: NoteSummary[] }>;

  get(id: string): Promise<Note | null>;
  getByPath(path: string): Promise<Note | null>;
  /** The notes with these index keys, in the order given. */
  summaries(keys: readonly number[]): Promise<NoteSummary[]>;
  /** Newest first. `after` is the last note of the page before. */
  list(page: PageRequest & { after?: NoteSummary }): Promise<NoteSummary[]>;
  search(text: string, page: PageRequest & { offset?: number }): Promise<SearchHit[]>;
  count(): Promise<number>;

  create(note: NewNote, options?: WriteOptions): Promise<WriteResult>;
  /**
   * Hands `edit` the note as its file now stands and saves what it returns; null changes nothing.
   * A new title renames a file of ours and mends the links to it.
   */
  update(
    id: string,
    edit: (note: Note) => NoteEdit | null,
    options?: UpdateOptions,
  ): Promise<WriteResult>;
  /** Moves the file to the vault's `.trash`. */
  remove(id: string, options?: WriteOptions): Promise<WriteResult<Removal>>;
  /** Reads a faulty file again, or sets a failed note back to processing. */
  retry(id: string): Promise<WriteResult>;
}

export interface Links {
  /** The note that a link's target (`Plan`, `work/Plan#Goals`) means, seen from `fromPath`. */
  resolve(target: string, fromPath: string): Promise<NoteSummary | null>;
  /** An address for a picture in the vault or the app's storage. Remote ones give null. */
  resolveImage(target: string, fromPath: string): Promise<string | null>;
  /** The `[[wiki link]]` to insert, or null if `to` is that note itself or `body` links to it. */
  markupFor(to: NoteSummary, from: { path: string; body: string }): Promise<string | null>;
  /** Appends a link to a note. A self-link or a duplicate changes nothing. */
  add(fromId: string, to: NoteSummary): Promise<WriteResult>;
  outgoing(id: string): Promise<NoteSummary[]>;
  incoming(id: string): Promise<NoteSummary[]>;
}

export interface DraftState {
  text: string;
  /** Null until a new note is first saved. */
  note: Note | null;
  status: 'saved' | 'unsaved' | 'failed';
  /** Why the last save failed. */
  problem: string | null;
  /** The copy that holds the other version, after an edit outside crossed with one here. */
  conflictCopy: NoteSummary | null;
}

/** One note open in the editor. It saves every 2 s and when the app goes to the background. */
export interface Draft {
  state: Watchable<DraftState>;
  /** False when it was opened without a subscription, or its file cannot be read. */
  editable: boolean;
  setText(text: string): void;
  /** Whether it has unsaved text, or had a keystroke a moment ago. */
  isBeingTypedIn(): boolean;
  save(): Promise<WriteResult<void>>;
  /** Saves, discards a blank note and renames a retitled file. On failure the draft stays open. */
  close(): Promise<WriteResult<void>>;
  /** Closes without saving. */
  abandon(): void;
}

export interface FolderState {
  location: VaultLocation;
  /** Files read so far, while a scan or a move is under way. */
  progress: { done: number; total: number } | null;
  /** Why the folder cannot be read. */
  problem: string | null;
}

export interface NotesFolder {
  state: Watchable<FolderState>;
  vault(): Vault;
  /** Reads what changed. It runs by itself at launch and on coming to the front. */
  rescan(): Promise<void>;
  /** Resolves when the folder has been scanned, and no scan is under way. */
  scanned(): Promise<void>;
  changeLocation(to: VaultLocation, options: { bringNotes: boolean }): Promise<Result<void>>;
}
