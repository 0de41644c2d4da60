import type { Meeting, TranscriptSegment } from '@/types/meeting';
import { foldedWords, foldText } from '../text/fold';
import { phrasePattern } from '../text/marks';
import { turnOpenings } from './turns';

export type TimelineRow = { key: string; startMs: number } & (
  | { type: 'line'; line: TranscriptSegment; opensTurn: boolean }
  | { type: 'jottings' | 'gaps'; text: string }
);

/** The transcript, with jottings and gaps at their moments. */
export function timelineOf(
  meeting: Pick<Meeting, 'transcript' | 'jottings' | 'gaps'>,
): TimelineRow[] {
  const asides = (['gaps', 'jottings'] as const).flatMap((type) =>
    meeting[type].flatMap(({ text, startMs }, at) =>
      startMs === null ? [] : { type, text, startMs, key: `${type}${at}` },
    ),
  );
  const openings = turnOpenings(meeting.transcript);
  const lines = meeting.transcript.map((line, at): TimelineRow => ({
    type: 'line',
    line,
    startMs: line.startMs,
    opensTurn: !!openings[at],
    key: `line${at}`,
  }));
  return [...asides, ...lines].sort((a, b) => a.startMs - b.startMs);
}

/** The place of the line being said at a moment: the last to have begun, or else the first. */
export function placeAt(rows: TimelineRow[], ms: number): number {
  let place = -1;
  for (let at = 0; at < rows.length && (place < 0 || (rows[at]?.startMs ?? 0) <= ms); at++) {
    if (rows[at]?.type === 'line') place = at;
  }
  return place;
}

/** Folds the transcript once, for a search that runs at every key. */
export function createTranscriptSearch(rows: TimelineRow[]) {
  const lines = rows.flatMap((row) =>
    row.type === 'line'
      ? {
          row: { ...row, opensTurn: true },
          folded: foldText(`${row.line.speaker} ${row.line.text}`),
        }
      : [],
  );
  /** The lines that hold every word, or null when `text` has none. */
  return (text: string) => {
    const words = foldedWords(text).map((word) => [word]);
    if (words.length === 0) return null;
    const patterns = words.map((word) => phrasePattern([word]));
    const found = lines.filter(({ folded }) =>
      patterns.every((pattern) => folded.search(pattern) >= 0),
    );
    return { rows: found.map(({ row }) => row), pattern: phrasePattern(words) };
  };
}
