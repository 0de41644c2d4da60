import type { TranscriptSegment } from '@/types/meeting';
import type { LiveText } from './parts';
import { joinSpeech } from './utterances';

/** A lecture has no pause long enough to end a turn, but still needs paragraphs. */
const LONGEST_TURN_MS = 30_000;

type Span = Pick<TranscriptSegment, 'startMs' | 'endMs'>;

export const continuesTurn = (turn: Span, line: Span) =>
  line.startMs <= turn.endMs && line.startMs - turn.startMs < LONGEST_TURN_MS;

/** For each line, whether a real pause comes before it. */
export function pausesBefore(lines: Span[]): boolean[] {
  const turn = { startMs: -Infinity, endMs: -Infinity };
  return lines.map((line) => {
    const opensTurn = !continuesTurn(turn, line);
    if (opensTurn) turn.startMs = line.startMs;
    turn.endMs = line.endMs;
    return opensTurn;
  });
}

/** Joins the lines that follow each other with no real pause. */
export function toTurns(lines: TranscriptSegment[]): TranscriptSegment[] {
  const turns: TranscriptSegment[] = [];
  const pauses = pausesBefore(lines);
  for (const [place, line] of lines.entries()) {
    const turn = turns.at(-1);
    if (turn && !pauses[place]) {
      turn.endMs = line.endMs;
      turn.text = joinSpeech([turn.text, line.text]);
    } else turns.push({ ...line });
  }
  return turns;
}

export function withSpeaker(
  { lines, provisional }: LiveText,
  turnStartMs: number,
  speaker: string,
) {
  const turns = toTurns(provisional ? [...lines, provisional] : lines);
  const endMs = turns.find(({ startMs }) => startMs === turnStartMs)?.endMs ?? turnStartMs;
  const name = (line: TranscriptSegment) =>
    line.startMs >= turnStartMs && line.startMs < endMs ? { ...line, speaker } : line;
  return { lines: lines.map(name), provisional: provisional && name(provisional) };
}
