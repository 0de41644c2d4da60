import { isEqual } from 'es-toolkit/predicate';
import type { Meeting, Moment } from '@/types/meeting';
import { createSerial } from '../serial';
import { withLines } from './lines';
import type { ListenParts, LiveText } from './parts';

export interface Snapshot extends Pick<LiveText, 'lines' | 'jottings'> {
  gaps: Moment[];
  facts: Pick<Meeting, 'language' | 'source' | 'durationMs' | 'unheard'> & Partial<Meeting>;
}

const withMoments = (moments: Moment[], added: Moment[]) => [
  ...moments,
  ...added.filter((moment) => !moments.some((other) => isEqual(other, moment))),
];

/** Saves only what is new since the last save, so edits made to the file meanwhile stay. */
export function createMeetingWriter({ meetings }: ListenParts, id: string) {
  const inTurn = createSerial();
  let saved: Snapshot | null = null;

  function changesTo(meeting: Meeting, { lines, jottings, gaps, facts }: Snapshot) {
    const isSameLanguage = meeting.language === facts.language;
    const before = new Map(isSameLanguage ? saved?.lines.map((line) => [line.startMs, line]) : []);
    const changed = lines.filter((line) => before.get(line.startMs) !== line);
    const speakers = new Map(changed.map(({ startMs, speaker }) => [startMs, speaker]));
    const kept = (isSameLanguage ? meeting.transcript : []).map((line) => ({
      ...line,
      speaker: speakers.get(line.startMs) ?? line.speaker,
    }));
    return {
      ...facts,
      transcript: withLines(
        kept,
        changed.filter(({ startMs }) => !before.has(startMs)),
      ),
      jottings: withMoments(meeting.jottings, jottings.slice(saved?.jottings.length)),
      gaps: withMoments(meeting.gaps, gaps.slice(saved?.gaps.length)),
    };
  }

  return (snapshot: Snapshot) =>
    inTurn(async () => {
      const edit = (meeting: Meeting) => changesTo(meeting, snapshot);
      const result = await meetings.update(id, edit, { underWay: true });
      if (result.ok) saved = snapshot;
      return result;
    });
}
