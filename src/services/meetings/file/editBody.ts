import { isEqual } from 'es-toolkit/predicate';
import type { Meeting, Moment } from '@/types/meeting';
import { toMarkup } from '../../text/toMarkup';
import { layoutOf, LISTS, SECTIONS, WRITTEN_LINE } from './layout';
import type { Entry, ItemOf, Layout, ListName } from './layout';

/** Changes by line number, so that making one moves no other. */
function createPatch({ lines }: Layout) {
  const kept: (string | null)[] = [...lines];
  const added = new Map<number, string[]>();
  return {
    set: (line: number, text: string | null) => void (kept[line] = text),
    addBefore(line: number, text: string) {
      if (!added.get(line)?.push(text)) added.set(line, [text]);
    },
    apply() {
      for (const [line, texts] of added) kept[line] = texts.concat(kept[line] ?? []).join('\n');
      return kept.filter((text) => text !== null).join('\n');
    },
  };
}

type Patch = ReturnType<typeof createPatch>;

const LIKENESSES: ((item: Moment) => unknown)[] = [
  (item) => item,
  ({ startMs, text }) => `${startMs} ${text}`,
  ({ startMs }) => startMs,
];

/** For each item, the entry that it is a version of. */
function pair<Value extends Moment>(entries: Entry<Value>[], items: Value[]) {
  const pairs = items.map((item, at) => (entries[at]?.value === item ? entries[at] : undefined));
  const unpaired = new Set(entries.filter((entry, at) => pairs[at] !== entry));
  for (const keyOf of LIKENESSES) {
    if (unpaired.size === 0) break;
    const waiting = new Map<unknown, Entry<Value>[]>();
    for (const entry of unpaired) {
      if (!waiting.get(keyOf(entry.value))?.push(entry)) waiting.set(keyOf(entry.value), [entry]);
    }
    items.forEach((item, at) => {
      const entry = (pairs[at] ??= waiting.get(keyOf(item))?.shift());
      if (entry) unpaired.delete(entry);
    });
  }
  return { pairs, unpaired };
}

const isBlank = (text = '') => !text.trim();

/** Adds a block before a line, with a blank line on either side. */
function addBlock({ lines }: Layout, patch: Patch, line: number, block: string) {
  const isAtEnd = line >= lines.length - 1;
  const before = line > 0 && (isAtEnd || !isBlank(lines[line - 1])) ? '\n' : '';
  patch.addBefore(line, before + block + (isBlank(lines[line]) ? '' : '\n'));
}

function startList(layout: Layout, patch: Patch, name: ListName, bullets: string) {
  const { headings, lines, written } = layout;
  const heading = headings[name];
  if (heading !== undefined) return addBlock(layout, patch, heading + 1, bullets);
  const next = LISTS.slice(LISTS.indexOf(name)).flatMap((later) => headings[later] ?? [])[0];
  const section = `## ${SECTIONS[name].heading}\n\n${bullets}`;
  addBlock(layout, patch, next ?? written ?? lines.length - 1, section);
}

/** Takes away the heading of a list that has been emptied, unless the user wrote under it. */
function closeList({ headings, entries, lines }: Layout, patch: Patch, name: ListName) {
  const heading = headings[name];
  if (heading === undefined || name === 'transcript') return;
  const bullets = new Set(entries[name].map(({ line }) => line));
  const next = lines.findIndex((text, at) => at > heading && !isBlank(text) && !bullets.has(at));
  if (!lines[next]?.startsWith('## ')) return;
  for (let line = heading; line < next; line++) patch.set(line, null);
}

function editList<Name extends ListName>(
  layout: Layout,
  patch: Patch,
  name: Name,
  items: ItemOf[Name][],
) {
  const entries = layout.entries[name];
  const { print } = SECTIONS[name].format;
  const printAfresh = (item: ItemOf[Name]) => print(item, toMarkup(item.text));
  if (!entries[0]) {
    if (items.length > 0) startList(layout, patch, name, items.map(printAfresh).join('\n'));
    return;
  }
  const { pairs, unpaired } = pair(entries, items);
  let nextLine = entries[0].line;
  items.forEach((item, at) => {
    const entry = pairs[at];
    if (!entry) return patch.addBefore(nextLine, printAfresh(item));
    nextLine = entry.lastLine + 1;
    if (entry.value === item || isEqual(entry.value, item)) return;
    patch.set(
      entry.line,
      entry.value.text === item.text ? print(item, entry.markup) : printAfresh(item),
    );
  });
  for (const { line, lastLine } of unpaired) {
    // What the user wrote under a line outlives a new transcription.
    for (let at = name === 'transcript' ? line : lastLine; at >= line; at--) patch.set(at, null);
  }
  if (items.length === 0) closeList(layout, patch, name);
}

function editSummary(layout: Layout, patch: Patch, summary: string) {
  const paragraphs = summary.split('\n').map(toMarkup).filter(Boolean).join('\n\n');
  const [first, ...rest] = layout.summary;
  if (first === undefined) return addBlock(layout, patch, (layout.title ?? -1) + 1, paragraphs);
  patch.set(first, paragraphs && `\n${paragraphs}\n`);
  for (const line of rest) patch.set(line, null);
}

/** The body with these parts changed. Every other line stays as it is. */
export function editBody(body: string, changes: Partial<Meeting>): string {
  const layout = layoutOf(body.endsWith('\n') ? body : `${body}\n`);
  const { lines } = layout;
  const patch = createPatch(layout);
  if (changes.title?.trim()) {
    const heading = `# ${toMarkup(changes.title)}`;
    if (layout.title === null) addBlock(layout, patch, 0, heading);
    else patch.set(layout.title, heading);
  }
  if (changes.summary !== undefined) editSummary(layout, patch, changes.summary);
  for (const name of LISTS) {
    const items: ItemOf[ListName][] | undefined = changes[name];
    if (items)
      editList(
        layout,
        patch,
        name,
        items.filter(({ text }) => !isBlank(text)),
      );
  }
  if (changes.written) {
    const record = `<!--written ${changes.written.join(' ')}-->`;
    if (layout.written === null) addBlock(layout, patch, lines.length - 1, record);
    else patch.set(layout.written, (lines[layout.written] ?? '').replace(WRITTEN_LINE, record));
  }
  return patch.apply();
}
