import type { EntityType } from './note';
import type { Failure, Success } from './result';

/** What one call to the model may hold: instructions, input and reply together. */
export const MODEL_TOKEN_LIMIT = 4096;

export type UnavailableCause = 'phone' | 'switchedOff' | 'downloading' | 'language';

export type ModelFailure =
  | (Failure<'unavailable'> & { cause: UnavailableCause })
  | Failure<'busy' | 'refused' | 'tooLong' | 'garbled'>;

export type ModelResult<Value> = Success<Value> | ModelFailure;

export interface Embedding {
  /** Vectors of different models cannot be compared. */
  model: string;
  /** Unit length, and centred so that unrelated texts score near 0. */
  vector: Float32Array;
}

export interface ModelPassage {
  title: string;
  /** The note's date, in milliseconds since the epoch. */
  date: number;
  text: string;
}

export interface AnswerContext {
  now: number;
  /** The exchange that a follow-up refers to. */
  previous?: { question: string; answer: string };
}

/** A sentence of an answer, with the zero-based places of the passages that it cites. Unchecked. */
export interface Claim {
  text: string;
  passages: number[];
}

/** An answer whose source lacks some of the question's words. */
export interface Doubt {
  question: string;
  answer: string;
  evidence: ModelPassage[];
  lacking: string[];
}

export type Likeness = 'same' | 'unsure' | 'different';

export interface TranscriptLine {
  /** Empty when nobody was named. */
  speaker: string;
  text: string;
}

/** What the model found in a window. `line` is a zero-based place in that window. Unchecked. */
export interface Finding {
  type: 'keyPoint' | 'decision' | 'action';
  text: string;
  line: number;
  owner?: string;
  /** As it was said: "by Friday". */
  due?: string;
}

export interface WindowSummary {
  title: string;
  summary: string;
  findings: Finding[];
}

/** An `unsure` one is a name only if another note shows it to be, as with `priya` in lower case. */
export interface FoundName {
  type: EntityType | 'unsure';
  name: string;
}

export interface Intelligence {
  /** Whether answers and summaries can be written, in the phone's language unless one is given. */
  checkAvailability(language?: string): Promise<ModelResult<void>>;
  embed(text: string): Promise<ModelResult<Embedding>>;
  /** No claims means that the passages hold no answer. */
  answer(
    question: string,
    passages: ModelPassage[],
    context: AnswerContext,
  ): Promise<ModelResult<Claim[]>>;
  /** Whether the evidence is about what was asked, though it is put in other words. */
  compare(doubt: Doubt, now: number): Promise<ModelResult<Likeness>>;
  summarize(transcript: TranscriptLine[], language: string): Promise<ModelResult<WindowSummary>>;
  /** Puts the decision or task in the last of a few English lines into a few words. Unchecked. */
  restate(lines: TranscriptLine[], type: 'decision' | 'action'): Promise<ModelResult<Finding[]>>;
  /** Joins the summaries of a meeting's windows into one. */
  condense(
    summaries: string[],
    language: string,
  ): Promise<ModelResult<Pick<WindowSummary, 'title' | 'summary'>>>;
  /** Each mention in a short text. It needs no language model. */
  extractEntities(text: string): Promise<ModelResult<FoundName[]>>;
  /** What the language model takes a note to be about, from its opening. Unchecked. */
  suggestTopics(text: string): Promise<ModelResult<string[]>>;
}
