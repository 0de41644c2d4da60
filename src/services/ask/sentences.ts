import type { Note, TextRange } from '@/types/note';
import { meetingLines, type MeetingLine, type MeetingSection } from '../meetings/file/places';
import { plainText } from '../text/plainText';
import { splitSentences } from '../text/sentences';
import { LINK_DEFINITION, propertyLines } from './passages';

/** How far a range grows to take in the whole of its first and last sentence. */
const REACH = 400;
/** A reminder made from a meeting ends in this line, which answers nothing. */
const ONLY_ITS_ORIGIN = /^From \[\[[^[\]]*\]\]$/;

/** `Tom Baker: `, as a chat or a transcript opens a turn. */
export const SPEAKER = /^(\p{Lu}[\p{L}.'-]*(?: \p{Lu}[\p{L}.'-]*){0,2}): /u;

const LABELS: Partial<Record<MeetingSection, string>> = {
  decisions: 'Decided',
  actions: 'Action',
  jottings: 'Jotted down',
};

export interface Sentence extends TextRange {
  /** Without Markdown. */
  text: string;
  /** Who said it, or what it is in a meeting's notes. */
  label: string;
  startMs: number | null;
}

const overlaps = (range: TextRange) => (other: TextRange) =>
  other.start < range.end && other.end > range.start;

export const lineAsSentence = ({ section, speaker, ...line }: MeetingLine): Sentence => ({
  ...line,
  label: speaker || (LABELS[section] ?? ''),
});

/** Parses only these lines, under their heading, as a whole meeting may have thousands. */
function meetingSentences(body: string, range: TextRange): Sentence[] {
  const lineAt = (at: number) => (at > 0 ? body.lastIndexOf('\n', at - 1) + 1 : 0);
  const endOfLine = (at: number) => body.indexOf('\n', at) + 1 || body.length;
  const from = lineAt(range.start);
  const headingAt = body.lastIndexOf('\n## ', from - 1) + 1;
  const heading = headingAt > 0 ? body.slice(headingAt, endOfLine(headingAt)) : '';
  const opening = from > 0 ? `# Title\n${heading}` : '';
  const shift = from - opening.length;
  return meetingLines(opening + body.slice(from, endOfLine(range.end - 1)))
    .filter(({ start }) => start >= opening.length)
    .flatMap((line) => {
      const whole = { ...lineAsSentence(line), start: line.start + shift, end: line.end + shift };
      if (line.text.length <= REACH) return whole;
      // Marks make these places a little early, which is no matter: a meeting opens at a moment.
      return splitSentences(line.text)
        .map(({ start, end }) => ({
          ...whole,
          start: whole.start + start,
          end: whole.start + end,
          text: line.text.slice(start, end),
        }))
        .filter(overlaps({ start: range.start - REACH / 4, end: range.end }));
    });
}

/** The whole sentences that a passage's range touches. */
export function sentencesIn(note: Note, range: TextRange): Sentence[] {
  const isProperties = range.start < 0;
  if (note.kind === 'meeting' && !isProperties) return meetingSentences(note.body, range);
  const source = isProperties ? propertyLines(note) : note.body;
  const origin = isProperties ? -source.length : 0;
  const from = Math.max(0, range.start - origin - REACH);
  const around = source.slice(from, range.end - origin + REACH);
  return splitSentences(around)
    .map(({ start, end }) => ({ start: start + from + origin, end: end + from + origin }))
    .filter(overlaps(range))
    .flatMap(({ start, end }) => {
      const markdown = source.slice(start - origin, end - origin);
      // A fact was stated, not written in Markdown: the stars in a password are stars.
      const text = note.kind === 'fact' ? markdown : plainText(markdown);
      return text && !LINK_DEFINITION.test(markdown) && !ONLY_ITS_ORIGIN.test(markdown)
        ? { start, end, text, label: '', startMs: null }
        : [];
    });
}
