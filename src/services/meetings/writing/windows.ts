import { sumBy } from 'es-toolkit/math';
import type { TranscriptLine } from '@/types/intelligence';
import type { TranscriptSegment } from '@/types/meeting';
import { lineTokens, WINDOW_ROOM } from '@/types/modelRoom';
import { cutAtBreaks } from '../../text/cut';
import { clip } from '../../text/plainText';
import { isEnglish, isNumber, termsIn, wordsOf } from './terms';
import { ASSENT, MURMURS, SMALL_TALK } from './vocabulary';

/** A window is cut short of the room, so that a phrase recognised late still fits in it. */
const WINDOW_FILL = 0.9 * WINDOW_ROOM;
const LONGEST_JOINED_LINE = 280;
const LONGEST_PAUSE_IN_A_SENTENCE_MS = 2000;
const LONGEST_NAME = 40;
/** A longer line is cut, so that it fits a window even at a token a character. */
const LONGEST_LINE = 600;
const SENTENCE_END = /[.!?。！？]["”’)]?\s*$/;

/** What the model reads as one line: a sentence, or as much of one as was said in a breath. */
export interface Line extends TranscriptLine {
  /** Stays the same while the transcript grows around it. */
  id: string;
  tokens: number;
  segments: TranscriptSegment[];
}

export type Window = Line[];

function continues(line: Line, { speaker, text, startMs }: TranscriptSegment): boolean {
  const last = line.segments.at(-1);
  return (
    last?.speaker === speaker &&
    startMs - last.endMs <= LONGEST_PAUSE_IN_A_SENTENCE_MS &&
    line.text.length + text.length <= LONGEST_JOINED_LINE &&
    (!SENTENCE_END.test(last.text) || ASSENT.test(text))
  );
}

export function toLines(transcript: TranscriptSegment[], language: string): Line[] {
  const lines: Line[] = [];
  const linesAt = new Map<number, number>();
  for (const whole of transcript) {
    for (const { start, end } of cutAtBreaks(whole.text, LONGEST_LINE / 2, LONGEST_LINE)) {
      const said = whole.text.slice(start, end);
      const text = (isEnglish(language) ? said.replace(MURMURS, '') : said).trim();
      const segment = { ...whole, text };
      const last = lines.at(-1);
      const isEcho = ASSENT.test(text) && ASSENT.test(last?.segments.at(-1)?.text ?? '');
      if (!text || isEcho) continue;
      if (last && continues(last, segment)) {
        last.text += ` ${text}`;
        last.segments.push(segment);
        continue;
      }
      const ordinal = (linesAt.get(whole.startMs) ?? 0) + 1;
      linesAt.set(whole.startMs, ordinal);
      const speaker = clip(whole.speaker, LONGEST_NAME);
      lines.push({
        id: `${whole.startMs}.${ordinal}`,
        speaker,
        text,
        tokens: 0,
        segments: [segment],
      });
    }
  }
  for (const line of lines) line.tokens = lineTokens(line);
  return lines;
}

export const tokensIn = (window: Window) => sumBy(window, ({ tokens }) => tokens);

/** Groups items in order, each group as full as `limit` allows. */
export function fillGroups<Item>(items: Item[], limit: number, sizeOf: (item: Item) => number) {
  const groups: Item[][] = [];
  let filled = Infinity;
  for (const item of items) {
    filled += sizeOf(item);
    if (filled > limit) {
      groups.push([]);
      filled = sizeOf(item);
    }
    groups.at(-1)?.push(item);
  }
  return groups;
}

/**
 * Windows that each fit the model. `cuts` are the lines that began one before, so that a change
 * early in a transcript does not shift every window after it.
 */
export function planWindows(lines: Line[], cuts: readonly string[] = []): Window[] {
  const starts = new Set(cuts);
  const spans: Window[] = [];
  for (const line of lines) {
    if (spans.length === 0 || starts.has(line.id)) spans.push([]);
    spans.at(-1)?.push(line);
  }
  return spans.flatMap((span) =>
    tokensIn(span) <= WINDOW_ROOM ? [span] : fillGroups(span, WINDOW_FILL, ({ tokens }) => tokens),
  );
}

/** False for "test test test" or "bye", from which a model would invent a meeting. */
export function hasSubstance(window: Window, language: string): boolean {
  const words = wordsOf(window.map(({ text }) => text).join(' '));
  const telling = words.filter((word) => !SMALL_TALK.has(word) && !isNumber(word));
  const subjects = termsIn(telling, language).size;
  return subjects > 0 && subjects + new Set(telling).size > 4;
}
