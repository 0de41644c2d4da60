import type { MeetingAction } from '@/types/meeting';
import type { TextRange } from '@/types/note';
import { plainText } from '../../text/plainText';
import { BULLET } from './bullets';
import { layoutOf, LISTS, type ListName } from './layout';

export { withoutTimeMarks } from './bullets';

/** `jottings` and `others` are the user's own words, and were not said. */
export type MeetingSection = ListName | 'title' | 'summary' | 'others';

/** A line of a meeting's body. The range is the whole line, marks included. */
export interface MeetingLine extends TextRange {
  section: MeetingSection;
  startMs: number | null;
  speaker: string;
  /** Its words, without Markdown or time marks. */
  text: string;
}

function withOwnerAndDue({ text, owner, due }: MeetingAction): string {
  if (!owner && !due) return text;
  const facts = [owner && `owner ${owner}`, due && `due ${due}`].filter(Boolean);
  return `${text.replace(/\.$/, '')} (${facts.join(', ')})`;
}

/** Every line that says something, in the order of the body. The app's own headings are left out. */
export function meetingLines(body: string): MeetingLine[] {
  const layout = layoutOf(body);
  let offset = 0;
  const starts = layout.lines.map(({ length }) => (offset += length + 1) - length - 1);
  const found: MeetingLine[] = [];
  function add(line: number, section: MeetingSection, said: Partial<MeetingLine> = {}) {
    const raw = layout.lines[line] ?? '';
    const start = starts[line] ?? 0;
    const { startMs = null, speaker = '' } = said;
    const text = said.text ?? plainText(raw.trim().replace(/^#+ /, '').replace(BULLET, ''));
    if (text) found.push({ start, end: start + raw.length, section, startMs, speaker, text });
  }

  if (layout.title !== null) add(layout.title, 'title');
  for (const line of layout.summary) add(line, 'summary');
  for (const line of layout.others) add(line, 'others');
  for (const name of LISTS) {
    for (const { value, line, lastLine } of layout.entries[name]) {
      add(line, name, { ...value, text: withOwnerAndDue(value) });
      for (let under = line + 1; under <= lastLine; under++) add(under, 'others');
    }
  }
  return found.sort((a, b) => a.start - b.start);
}

/** The Markdown that the user added around the app's own parts: sections, paragraphs and links. */
export function addedByUser(body: string): string {
  const { lines, others } = layoutOf(body);
  return others
    .map((line) => lines[line])
    .join('\n')
    .trim();
}
