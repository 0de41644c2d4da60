import type { TranscriptSegment } from '@/types/meeting';
import type { LiveText } from './parts';
import { joinSpeech } from './utterances';

/** A lecture has no pause long enough to end a turn, but still needs paragraphs. */
const LONGEST_TURN_MS = 30_000;

export const continuesTurn = (turn: TranscriptSegment, line: TranscriptSegment) =>
  line.startMs <= turn.endMs && line.startMs - turn.startMs < LONGEST_TURN_MS;

/** Joins the lines that follow each other with no real pause. */
export function toTurns(lines: TranscriptSegment[]): TranscriptSegment[] {
  const turns: TranscriptSegment[] = [];
  for (const line of lines) {
    const turn = turns.at(-1);
    if (turn && continuesTurn(turn, line)) {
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
