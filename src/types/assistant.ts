import type { MarkedText, NoteSummary, TextRange } from './note';
import type { Failure, Result } from './result';

export interface Source {
  note: NoteSummary;
  quote: MarkedText;
  /** Where the quote stands in the note's body. */
  range: TextRange;
  /** The moment in a meeting. */
  startMs: number | null;
}

export interface Answer {
  outcome: 'answered' | 'nothing' | 'keywords';
  sources: Source[];
  /** What retrieval returned, best first. */
  retrieved: NoteSummary[];
}

export interface Reply {
  did: 'ask' | 'remember' | 'remind' | 'spending' | 'listen';
  /** Fit to be spoken. */
  text: string;
  answer?: Answer;
  /** The note that was saved. */
  note?: NoteSummary;
  dueAt?: number;
  undo?(): Promise<Result<unknown>>;
  /** Set when the request was not carried out; `text` says why. */
  failure?: Failure;
  /** Set when `text` asks something back ("When?"): it takes the user's next words. */
  resume?(text: string, request: SayOptions): Promise<Reply>;
}

export interface SayOptions {
  /** The id for a note that this saves, so that a request delivered twice makes one. */
  noteId?: string;
  /** After this long, the best passage is quoted in place of the model's answer. */
  patienceMs?: number;
  /** The reply before this one, in a conversation. */
  previous?: Reply;
  /** Confines a question to one note. */
  aboutNoteId?: string;
  signal?: AbortSignal;
}

/** A familiar phrase that goes straight to its action. It gives null for other words. */
export type Command = (text: string, options: SayOptions) => Promise<Reply | null>;

export interface Assistant {
  /** A command if the words are one, else a question. */
  say(text: string, options?: SayOptions): Promise<Reply>;
  /** Always a question. */
  ask(text: string, options?: SayOptions): Promise<Reply>;
}
