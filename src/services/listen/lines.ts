import { sortBy } from 'es-toolkit/array';
import type { TranscriptSegment } from '@/types/meeting';

/** Adding a line twice, as after a save whose reply was lost, keeps the first. */
export function withLines(transcript: TranscriptSegment[], added: TranscriptSegment[]) {
  const starts = new Set(transcript.map(({ startMs }) => startMs));
  const fresh = added.filter(({ startMs }) => !starts.has(startMs));
  return sortBy([...transcript, ...fresh], ['startMs']);
}
