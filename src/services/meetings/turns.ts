import type { TranscriptSegment } from '@/types/meeting';

/** Neither platform says who spoke, so a pause this long stands for a change of speaker. */
const TURN_PAUSE_MS = 700;

export const startsTurn = (line: TranscriptSegment, before: TranscriptSegment | undefined) =>
  before?.speaker !== line.speaker || line.startMs - before.endMs >= TURN_PAUSE_MS;

/** The lines that were said in one go with the line at `place`. */
export function turnAround(transcript: TranscriptSegment[], place: number): TranscriptSegment[] {
  const starts = transcript.map((line, at) => startsTurn(line, transcript[at - 1]));
  const next = starts.indexOf(true, place + 1);
  return transcript.slice(starts.lastIndexOf(true, place), next < 0 ? undefined : next);
}

/** The place of the line being said at a moment: the last to have begun, or else the first. */
export function placeAt(lines: readonly { startMs: number }[], ms: number): number {
  let place = 0;
  while ((lines[place + 1]?.startMs ?? Infinity) <= ms) place++;
  return place;
}
