import type { Note } from './note';
import type { Failure } from './result';
import type { Signal, Watchable } from './signal';
import type { Sql } from './storage';

/** Keeps a feature's tables in step with the notes, inside the transaction that indexes them. */
export interface Indexer {
  /** Gets readable notes only. A changed note is removed first. */
  add(sql: Sql, notes: readonly Note[]): Promise<void>;
  remove(sql: Sql, keys: readonly number[]): Promise<void>;
}

/** The SQLite index. All of it can be rebuilt from the files. */
export interface Index {
  query: Sql['query'];
  /** Transactions run one at a time. Inside one, touch nothing but `sql`. */
  transaction<Value>(work: (sql: Sql) => Promise<Value>): Promise<Value>;
  /** Runs many large transactions faster, though a read meanwhile may wait longer. */
  inBulk(work: () => Promise<void>): Promise<void>;
  /** Fires after each transaction. */
  committed: Signal;
  /** Fires when the index has been replaced by an empty one, so caches of it are void. */
  emptied: Signal;
  /** Deletes the database. A rescan follows by itself. */
  reset(): Promise<void>;
}

/**
 * - `done`: finished, or nothing to do.
 * - `more`: did one step; run again after other kinds have had their turn.
 * - `busy`: this kind backs off and tries again.
 * - `unavailable`: this kind waits for `wake`.
 * - `later`: this one job waits for `wake`, and what it last reported stays shown.
 * - A failure ends the job, and marks a processing note as failed with its message.
 */
export type JobOutcome = 'done' | 'more' | 'busy' | 'unavailable' | 'later' | Failure;

export interface JobProgress {
  /** Shown in the note's row: "Writing notes… part 3 of 7". */
  label: string;
  fraction?: number;
}

export interface JobContext {
  /** Aborts when the note leaves the index, or on `interrupt`. The outcome is then ignored. */
  signal: AbortSignal;
  report(progress: JobProgress): void;
  /** Writes to the index, unless the note has gone or changed since the job read it. */
  commit(work: (sql: Sql) => Promise<void>): Promise<void>;
}

export interface JobKind {
  name: string;
  /** `awaited` work, which the user waits for, goes before `indexing`. */
  lane: 'awaited' | 'indexing';
  /** Asked whenever a note is indexed. This is the only way in, so jobs follow from the files. */
  isWanted(note: Note): boolean;
  run(note: Note, context: JobContext): Promise<JobOutcome>;
}

export interface Queue {
  /** Progress by note id. */
  progress: Watchable<Record<string, JobProgress>>;
  register(kind: JobKind): void;
  countWaiting(name: string): Promise<number>;
  /** Queues this kind again for every note that wants it, as after a change of model. */
  redo(name: string): Promise<void>;
  /** Gives waiting jobs another try. It runs by itself on coming to the front. */
  wake(): void;
  /** Starts no job until `work` ends, so that a question has the model to itself. */
  holdFor<Value>(work: () => Promise<Value>): Promise<Value>;
  /** Aborts the job that is running. It stays queued. */
  interrupt(): void;
  /** Resolves when no job can run now. */
  drained(): Promise<void>;
}
