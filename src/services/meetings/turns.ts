import type { TranscriptSegment } from '@/types/meeting';
import { pausesBefore } from '../listen/turns';

/** For each line, whether it opens a turn: after a pause, or with another speaker. */
export function turnOpenings(transcript: TranscriptSegment[]): boolean[] {
  const pauses = pausesBefore(transcript);
  return transcript.map(({ speaker }, at) => pauses[at] || speaker !== transcript[at - 1]?.speaker);
}

/** The lines that were said in one go with the line at `place`. */
export function turnAround(transcript: TranscriptSegment[], place: number): TranscriptSegment[] {
  const openings = turnOpenings(transcript);
  const next = openings.indexOf(true, place + 1);
  return transcript.slice(openings.lastIndexOf(true, place), next < 0 ? undefined : next);
}

export const speakersOf = (transcript: TranscriptSegment[]) => [
  ...new Set(transcript.flatMap(({ speaker }) => speaker || [])),
];
