import { isPlainObject } from 'es-toolkit/predicate';
import { CORE_SCHEMA, load } from 'js-yaml';
import { parseDocument, stringify } from 'yaml';
import type { NoteFields } from '@/types/note';

const LINE_END = String.raw`(?:\r?\n|\r(?!\n))`;
const HEAD = new RegExp(
  String.raw`^(\uFEFF?---[ \t]*${LINE_END})((?:[^\r\n]*${LINE_END})*?)((?:---|\.\.\.)[ \t]*(?:${LINE_END}|$))`,
);
/** Bounds the search for a closing fence in a long note that opens with a rule. */
const MAX_HEAD_LENGTH = 64_000;
const UNFOLDED = { lineWidth: 0 };

export interface SplitFile {
  /** Everything before the body, byte for byte: the BOM and the front matter with its fences. */
  head: string;
  fields: NoteFields;
}

export const lineEndOf = (text: string) => /\r\n?|\n/.exec(text)?.[0];

/** Leaves out a list or map that an alias repeats, which could otherwise grow without end. */
function withoutRepeats(fields: object): NoteFields {
  const seen = new Set<unknown>();
  const once = (_key: string, value: unknown) => {
    if (typeof value !== 'object' || value === null) return value;
    if (seen.has(value)) return undefined;
    seen.add(value);
    return value;
  };
  return JSON.parse(JSON.stringify(fields, once)) as NoteFields;
}

/** Null for prose between two rules, which belongs to the body. Broken YAML has no fields. */
function readFields(yaml: string): NoteFields | null {
  if (!yaml.trim()) return {};
  try {
    // js-yaml reads four times as fast as yaml, but only yaml can edit and keep comments.
    const value = load(yaml, { schema: CORE_SCHEMA, json: true });
    return isPlainObject(value) ? withoutRepeats(value) : null;
  } catch {
    return /^\s*[^\s:]+:/.test(yaml) ? {} : null;
  }
}

export function splitFile(text: string): SplitFile {
  const match = HEAD.exec(text.slice(0, MAX_HEAD_LENGTH));
  const fields = match && readFields(match[2] ?? '');
  if (match && fields) return { head: match[0], fields };
  return { head: text.startsWith('\uFEFF') ? '\uFEFF' : '', fields: {} };
}

export const newHead = (fields: NoteFields) => `---\n${stringify(fields, UNFOLDED)}---\n`;

/** Sets and removes keys, keeping the comments, order and quoting of the others. */
export function changeHead(head: string, changes: NoteFields): string {
  return head.replace(HEAD, (_, opening: string, yaml: string, closing: string) => {
    const document = parseDocument(yaml.replace(/\r(?!\n)/g, '\n'), { uniqueKeys: false });
    for (const [key, value] of Object.entries(changes)) {
      if (value === undefined) document.delete(key);
      else document.set(key, value);
    }
    const lineEnd = lineEndOf(opening) ?? '\n';
    return opening + document.toString(UNFOLDED).replace(/\r?\n/g, lineEnd) + closing;
  });
}
