import { partition, sortBy } from 'es-toolkit/array';
import type { Meeting, MeetingAction } from '@/types/meeting';
import { oneLine } from '../../text/toMarkup';
import { isMarkOf, markPrefix, writtenMark } from '../file/fingerprint';

const WRITTEN_LISTS = ['keyPoints', 'decisions', 'actions', 'gaps'] as const;

type WrittenList = (typeof WRITTEN_LISTS)[number];

export type WrittenNotes = Pick<Meeting, 'title' | 'summary' | WrittenList>;

export const hasNotes = ({ summary, keyPoints, decisions, actions }: WrittenNotes) =>
  [summary, keyPoints, decisions, actions].some(({ length }) => length > 0);

function renewList(list: WrittenList, meeting: Meeting, fresh: MeetingAction[]) {
  const markOf = ({ text, owner, due, startMs }: MeetingAction) =>
    writtenMark(list, [text, owner, due].join('\n'), startMs);
  const marks = meeting.written.filter((mark) => isMarkOf(list, mark));
  const [untouched, theirs] = partition<MeetingAction>(
    meeting[list],
    (item) =>
      marks.includes(markOf(item)) &&
      !(item.done || item.reminderId || item.details || item.isStyled),
  );
  const untouchedMarks = new Set(untouched.map(markOf));
  // These stay on record, so that what the user corrected or removed never comes back.
  const touchedMarks = marks.filter((mark) => !untouchedMarks.has(mark));
  const isSettled = (item: MeetingAction) =>
    touchedMarks.some((mark) => mark.startsWith(markPrefix(list, item.startMs))) ||
    theirs.some(({ text }) => text === item.text);
  const ours = fresh.filter((item) => untouchedMarks.has(markOf(item)) || !isSettled(item));
  return {
    items: sortBy([...theirs, ...ours], [({ startMs }) => startMs ?? Infinity]),
    marks: [...touchedMarks, ...ours.map(markOf)],
  };
}

/** Puts fresh notes in place of those that the app wrote before. What the user touched stays. */
export function withFreshNotes(meeting: Meeting, fresh: WrittenNotes): Partial<Meeting> {
  const changes: Partial<Meeting> = {};
  const written: string[] = [];
  for (const part of ['title', 'summary'] as const) {
    const markOf = (words: string) => writtenMark(part, oneLine(words));
    if (meeting[part] && !meeting.written.includes(markOf(meeting[part]))) continue;
    changes[part] = part === 'title' ? fresh.title || meeting.title : fresh.summary;
    written.push(markOf(changes[part]));
  }
  for (const list of WRITTEN_LISTS) {
    const { items, marks } = renewList(list, meeting, fresh[list]);
    changes[list] = items;
    written.push(...marks);
  }
  return { ...changes, written };
}
