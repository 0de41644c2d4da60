import type { MarkedText, NoteSummary, TextRange } from './note';
import type { Failure, Result } from './result';
import type { Watchable } from './signal';

export interface Source {
  note: NoteSummary;
  quote: MarkedText;
  /** Where the quote stands in the note's body. */
  range: TextRange;
  /** The moment in a meeting. */
  startMs: number | null;
}

/** A checked sentence of an answer, with the places in `Answer.sources` that support it. */
export interface Statement {
  text: string;
  sources: number[];
}

export interface Answer {
  outcome: 'answered' | 'nothing' | 'keywords';
  /** The question, after those that it follows up. */
  thread: string[];
  /** Set when the statements are a list: "Decided in “Pricing review”:". */
  heading: string | null;
  /** Empty unless it was answered. */
  statements: Statement[];
  /** What the statements cite, or the keyword results. */
  sources: Source[];
  /** Notes that came close, when nothing answers. */
  close: Source[];
  /** Why there are keyword results in place of an answer. */
  notice: { title: string; message: string } | null;
  /** What retrieval returned, best first. */
  retrieved: NoteSummary[];
  /** How many notes were still being read when it was asked. */
  unread: number;
}

export interface Reply {
  did: 'ask' | 'remember' | 'remind' | 'spending' | 'listen';
  /** Fit to be spoken. */
  text: string;
  answer?: Answer;
  /** The note that was saved. */
  note?: NoteSummary;
  /** The sentence that was remembered. */
  fact?: string;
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
  /** When the words were said, for a request that was stored and is carried out later. */
  saidAt?: number;
  /** After this long, the best passage is quoted in place of the model's answer. */
  patienceMs?: number;
  /** The reply before this one, in a conversation. */
  previous?: Reply;
  /** Confines a question to one note. */
  aboutNoteId?: string;
  signal?: AbortSignal;
  /** Called with the notes that the model is about to read. */
  onReading?(notes: NoteSummary[]): void;
}

/** A familiar phrase that goes straight to its action. It gives null for other words. */
export type Command = (text: string, options: SayOptions) => Promise<Reply | null>;

export interface Assistant {
  /** A command if the words are one, else a question. */
  say(text: string, options?: SayOptions): Promise<Reply>;
  /** Always a question. */
  ask(text: string, options?: SayOptions): Promise<Reply>;
  /** A fact or a reminder, with or without its opening "remember". Never a question. */
  remember(text: string, options?: SayOptions): Promise<Reply>;
}

export interface Exchange {
  id: number;
  said: string;
  /** What the model is reading, while there is no reply. */
  reading: NoteSummary[];
  reply: Reply | null;
  isUndone: boolean;
}

export interface SendOptions extends Pick<SayOptions, 'aboutNoteId'> {
  /** `say` by default. */
  as?: keyof Assistant;
}

/** Held in memory only. */
export interface Conversation {
  state: Watchable<{ exchanges: Exchange[] }>;
  /** Stops a question that is still under way. */
  send(text: string, options?: SendOptions): Promise<Reply>;
  stop(): void;
  undo(exchange: Exchange): Promise<Result<unknown>>;
  clear(): void;
}
