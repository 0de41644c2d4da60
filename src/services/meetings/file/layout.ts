import type { Meeting, Moment } from '@/types/meeting';
import { plainText } from '../../text/plainText';
import { actionFormat, momentFormat, segmentFormat, type LineFormat, type Parsed } from './bullets';

/** In the order of the file. */
export const LISTS = [
  'keyPoints',
  'decisions',
  'actions',
  'jottings',
  'gaps',
  'transcript',
] as const;

export type ListName = (typeof LISTS)[number];
export type ItemOf = { [Name in ListName]: Meeting[Name][number] };

export const SECTIONS: {
  [Name in ListName]: { heading: string; format: LineFormat<ItemOf[Name]> };
} = {
  keyPoints: { heading: 'Key points', format: momentFormat },
  decisions: { heading: 'Decisions', format: momentFormat },
  actions: { heading: 'Actions', format: actionFormat },
  jottings: { heading: 'My jottings', format: momentFormat },
  gaps: { heading: 'Gaps', format: momentFormat },
  transcript: { heading: 'Transcript', format: segmentFormat },
};

export const WRITTEN_LINE = /^<!--written ([\w ]*)-->/;
const HEADING = /^(#{1,6})[ \t]+(.*)/;
const FENCE = /^(?:```|~~~)/;
const INDENTED = /^(?:\t| {2})\s*\S/;

export interface Entry<Value> extends Parsed<Value> {
  line: number;
  /** The last of the lines indented under it, or its own. */
  lastLine: number;
}

/** Where each part of a meeting stands in its body. Numbers are places in `lines`. */
export interface Layout {
  lines: string[];
  title: number | null;
  summary: number[];
  headings: Partial<Record<ListName, number>>;
  entries: { [Name in ListName]: Entry<ItemOf[Name]>[] };
  written: number | null;
  /** What the user added that is none of these. */
  others: number[];
}

function sectionNamed(heading: string): ListName | 'summary' | undefined {
  const name = heading.replace(/[#:*]/g, '').trim().toLowerCase();
  if (name === 'summary') return name;
  return LISTS.find((list) => SECTIONS[list].heading.toLowerCase() === name);
}

/** Most edits change or remove one entry or add to the end, and the others need no parsing again. */
function parsedBefore<Name extends ListName>(
  before: Layout,
  name: Name,
  place: number,
  text: string,
) {
  for (let at = place; at <= place + 1; at++) {
    const entry: Entry<ItemOf[Name]> | undefined = before.entries[name][at];
    if (entry && entry.line === entry.lastLine && before.lines[entry.line] === text) return entry;
  }
}

/** Gives the last line that the entry takes, or null if the line is no entry. */
function addEntry<Name extends ListName>(
  { lines, entries }: Layout,
  name: Name,
  line: number,
  before?: Layout,
) {
  const text = lines[line] ?? '';
  const hasDetails = INDENTED.test(lines[line + 1] ?? '');
  const known = before && !hasDetails && parsedBefore(before, name, entries[name].length, text);
  const parsed = known || SECTIONS[name].format.parse(text);
  if (!parsed) return null;
  let lastLine = line;
  if (hasDetails) {
    while (INDENTED.test(lines[lastLine + 1] ?? '')) lastLine++;
    const details = lines
      .slice(line + 1, lastLine + 1)
      .map(plainText)
      .join('\n');
    Object.assign(parsed.value, { details } satisfies Partial<Moment>);
  }
  entries[name].push({ value: parsed.value, markup: parsed.markup, line, lastLine });
  return lastLine;
}

function parseLayout(body: string, before?: Layout): Layout {
  const lines = body.split('\n');
  const layout: Layout = {
    lines,
    title: null,
    summary: [],
    headings: {},
    written: null,
    others: [],
    entries: { keyPoints: [], decisions: [], actions: [], jottings: [], gaps: [], transcript: [] },
  };
  const firstLine = lines.findIndex((text) => text.trim());
  let section: ListName | 'summary' | 'others' = 'summary';
  let fenceEnd = -1;
  for (let line = Math.max(0, firstLine); line < lines.length; line++) {
    const text = lines[line] ?? '';
    const fence = line > fenceEnd && FENCE.exec(text)?.[0];
    // A fence that is never closed must not swallow the transcript.
    if (fence) fenceEnd = lines.findIndex((other, at) => at > line && other.startsWith(fence));
    if (line > fenceEnd) {
      const heading = HEADING.exec(text);
      const named = heading && sectionNamed(heading[2] ?? '');
      if (line === firstLine && (!named || heading[1] === '#')) {
        layout.title = line;
        continue;
      }
      if (named) {
        section = named;
        if (named !== 'summary') layout.headings[named] ??= line;
        else if (layout.summary.every((above) => !lines[above]?.trim())) layout.summary = [];
        continue;
      }
      if (WRITTEN_LINE.test(text)) {
        layout.written = line;
        continue;
      }
      if (heading && (section === 'summary' || !text.startsWith('###'))) section = 'others';
      const taken =
        section === 'summary' || section === 'others'
          ? null
          : addEntry(layout, section, line, before);
      if (taken !== null) {
        line = taken;
        continue;
      }
    }
    layout[section === 'summary' ? 'summary' : 'others'].push(line);
  }
  return layout;
}

/** One change to a meeting is read by its job, its screen and the index in turn. */
let latest: { body: string; layout: Layout } | null = null;

export function layoutOf(body: string): Layout {
  if (latest?.body !== body) latest = { body, layout: parseLayout(body, latest?.layout) };
  return latest.layout;
}
