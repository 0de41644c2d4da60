import { SAMPLE_RATE, type Span } from '@/types/listen';
import type { Moment, TranscriptSegment } from '@/types/meeting';
import { fail } from '@/types/result';
import { readSpan } from './chunks';
import type { ListenParts } from './parts';
import { createPhraseCutter, LONGEST_PHRASE_MS } from './phraseCutter';
import { NOT_HEARD, type Vocabulary } from './recognition';

/** This much audio is recognised between saves, and before other jobs have their turn. */
const STEP_MS = 120_000;
const TRIES = 3;
const MOST_LOST_IN_A_ROW = 2;

export const LOST_PHRASE = 'A few seconds here could not be transcribed.';
export const RECOGNISER_FAILED = fail(
  'failed',
  'Speech recognition stopped working. The audio is safe. Check that dictation is on in the phone’s settings, and try again.',
);

export interface Step {
  lines: TranscriptSegment[];
  gaps: Moment[];
  /** What is left after this step. */
  unheard: Span[];
  /** Set when the recogniser cannot be used now. */
  isStuck: boolean;
}

interface Backlog {
  folder: string;
  vocabulary: Vocabulary;
  signal?: AbortSignal;
  onReached(ms: number): void;
}

/** Recognises the next couple of minutes of saved audio. */
export async function hearNextStep(
  { device, recognition }: ListenParts,
  unheard: Span[],
  { folder, vocabulary, signal, onReached }: Backlog,
): Promise<Step> {
  const step: Step = { lines: [], gaps: [], unheard, isStuck: false };
  const hear = (samples: Int16Array) => recognition.hear('backlog', samples, vocabulary);

  async function cut(span: Span): Promise<{ phrases: Span[]; endMs: number }> {
    if (span.endMs - span.startMs <= LONGEST_PHRASE_MS)
      return { phrases: [span], endMs: span.endMs };
    const endMs = Math.min(span.endMs, span.startMs + STEP_MS);
    const cutter = createPhraseCutter(span.startMs);
    const phrases = cutter.push(await readSpan(device.files, folder, { ...span, endMs }));
    if (endMs < span.endMs) return { phrases, endMs: cutter.settledMs() };
    return { phrases: [...phrases, ...cutter.finish()], endMs };
  }

  async function hearWithRetries(phrase: Span) {
    const samples = await readSpan(device.files, folder, phrase);
    let best = NOT_HEARD;
    for (let tries = 0; tries < TRIES && !best.isWhole; tries++) {
      const heard = await hear(samples);
      if (heard.isWhole || heard.text.length > best.text.length) best = heard;
    }
    return best;
  }

  /** A recogniser that gets through a second of silence was not the one at fault. */
  const isRecogniserWell = async () =>
    device.lifecycle.getState().inFront && (await hear(new Int16Array(SAMPLE_RATE))).isWhole;

  /** Phrases that failed, held back until it is clear that the recogniser itself works. */
  let lost: TranscriptSegment[] = [];

  function advanceTo(ms: number, line?: TranscriptSegment) {
    step.gaps.push(...lost.map(({ startMs }) => ({ startMs, text: LOST_PHRASE })));
    step.lines.push(...[...lost, ...(line ? [line] : [])].filter(({ text }) => text));
    lost = [];
    step.unheard = step.unheard
      .filter(({ endMs }) => endMs > ms)
      .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, ms), endMs }));
    onReached(ms);
  }

  for (let doneMs = 0, span; doneMs < STEP_MS / 2 && (span = step.unheard[0]);) {
    const { phrases, endMs } = await cut(span);
    for (const phrase of phrases) {
      if (signal?.aborted) return step;
      const { text, isWhole } = await hearWithRetries(phrase);
      const line = { ...phrase, text, speaker: '' };
      if (isWhole) advanceTo(phrase.endMs, line);
      else if (lost.push(line) > MOST_LOST_IN_A_ROW || !(await isRecogniserWell())) {
        return { ...step, isStuck: true };
      }
    }
    advanceTo(endMs);
    doneMs += endMs - span.startMs;
  }
  return step;
}
