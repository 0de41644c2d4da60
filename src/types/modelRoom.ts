import type { ModelPassage, TranscriptLine } from './intelligence';

// Each room fits in what the instructions, the schema and the reply leave of MODEL_TOKEN_LIMIT.

/** For the passages of one answer together, counted by `passageTokens`. */
export const PASSAGES_ROOM = 2400;
/** For a question. */
export const QUESTION_ROOM = 400;
/** For the lines of one transcript window together, counted by `lineTokens`. */
export const WINDOW_ROOM = 2200;
/** For the summaries that one call condenses, counted by `summaryTokens`. */
export const SUMMARIES_ROOM = 2800;
/** For the opening of a note, from which its topics are named. */
export const OPENING_ROOM = 600;

const LATIN_LETTERS_A_TOKEN = 4;
const FIRST_SYLLABIC_SCRIPT = 0x900;

function tokensOf(code: number): number {
  const lowerCase = code | 0x20;
  if (code === 0x20 || (lowerCase >= 0x61 && lowerCase <= 0x7a)) return 1 / LATIN_LETTERS_A_TOKEN;
  return code < 0x80 || code >= FIRST_SYLLABIC_SCRIPT ? 1 : 0.6;
}

/** Errs on the high side. A digit, a punctuation mark and a CJK character are a token each. */
export function estimateTokens(text: string): number {
  let tokens = 0;
  for (let at = 0; at < text.length; at++) tokens += tokensOf(text.charCodeAt(at));
  return Math.ceil(tokens);
}

/** With the number and the date that the prompt gives it. */
export const passageTokens = ({ title, text }: Pick<ModelPassage, 'title' | 'text'>) =>
  estimateTokens(title) + estimateTokens(text) + 32;

export const lineTokens = ({ speaker, text }: TranscriptLine) =>
  estimateTokens(speaker) + estimateTokens(text) + 6;

export const summaryTokens = (summary: string) => estimateTokens(summary) + 6;

/** The opening of a text, up to this many tokens. */
export function clipToTokens(text: string, room: number): string {
  let end = 0;
  for (let tokens = 0; end < text.length; end++) {
    tokens += tokensOf(text.charCodeAt(end));
    if (tokens > room) break;
  }
  return text.slice(0, end).replace(/[\ud800-\udbff]$/, '');
}
