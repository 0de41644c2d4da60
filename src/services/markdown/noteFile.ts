import { parseISO } from 'date-fns/parseISO';
import { NOTE_KINDS, type NoteFields, type NoteKind } from '@/types/note';
import { clip, plainText } from '../text/plainText';
import { oneLine } from '../text/toMarkup';
import { splitFile } from './frontMatter';
import { nameOf } from './paths';

export const MAX_NOTE_BYTES = 5 * 1024 * 1024;
const MAX_TITLE_LENGTH = 120;
const SNIPPET_LENGTH = 140;
/** Passes over what has no words to give: pasted front matter, a rule, a fence, a bare `#`. */
const TITLE_LINE =
  /^[\s\u200b]*(?:---\n\w+:(?:.*\n){1,50}?---\n\s*)?(?:(?:#+|[-*_]{3,}|```\w*)[ \t]*\n\s*){0,4}(.*)/;
const OPENS_WITH_HEADING = /^\s*#{1,6}[ \t]+\S/;

/** Ids name media folders, so they hold nothing that a path would read. */
export const isNoteId = (id: unknown): id is string =>
  typeof id === 'string' && /^[\w-]{1,64}$/.test(id);

export interface NoteFile {
  text: string;
  /** The id in the front matter; null for another tool's file. */
  id: string | null;
  kind: NoteKind;
  title: string;
  snippet: string;
  createdAt: number | null;
  bodyStart: number;
  body: string;
  fields: NoteFields;
}

export const withUnixLineEnds = (text: string) => text.replace(/\r\n?/g, '\n');

/** Typed or shared text as a note's body holds it. */
export const asBody = (text: string) => withUnixLineEnds(text).replaceAll('\0', '');

export function titleOf(body: string, kind?: NoteKind): string {
  const line = TITLE_LINE.exec(body)?.[1]?.slice(0, MAX_TITLE_LENGTH * 8) ?? '';
  const words = line.replace(/^#+\s*|\s#+\s*$/g, '');
  // A fact was stated, not written in Markdown: the stars in a password are stars.
  return clip(kind === 'fact' ? oneLine(words) : plainText(words), MAX_TITLE_LENGTH);
}

function readDate(value: unknown): number | null {
  // Obsidian users write dates bare, or as links to their daily notes.
  const iso = /\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d[\d:.]*(?:Z|[+-]\d\d:?\d\d)?)?/;
  const date = typeof value === 'string' ? iso.exec(value) : null;
  const time = date ? parseISO(date[0]).getTime() : NaN;
  return Number.isNaN(time) ? null : time;
}

const opensWithTitle = (body: string, ours: boolean) => ours || OPENS_WITH_HEADING.test(body);

/** The body without the line that gave the title. */
export const textAfterTitle = ({ body, ours }: { body: string; ours: boolean }) =>
  opensWithTitle(body, ours) ? body.replace(TITLE_LINE, '') : body;

export function parseNoteFile(path: string, text: string): NoteFile {
  const { head, fields } = splitFile(text);
  const body = withUnixLineEnds(text.slice(head.length));
  const kind = NOTE_KINDS.find((known) => known === fields.kind);
  const statedDate = readDate(fields.createdAt);
  const id = kind && statedDate !== null && isNoteId(fields.id) ? fields.id : null;
  const ours = id !== null;
  const opening = textAfterTitle({ body, ours }).trimStart();
  return {
    text,
    id,
    kind: (ours && kind) || 'note',
    title: (opensWithTitle(body, ours) && titleOf(body, ours ? kind : 'note')) || nameOf(path),
    snippet: clip(plainText(opening.slice(0, SNIPPET_LENGTH * 3)), SNIPPET_LENGTH),
    createdAt:
      statedDate ?? readDate(fields.created) ?? readDate(fields.date) ?? readDate(nameOf(path)),
    bodyStart: head.length,
    body,
    fields,
  };
}

/** Null when the bytes are not UTF-8 text. The BOM is kept, so that an edit can write it back. */
export function decodeText(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
    // The index would cut it short at a NUL.
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}

export const encodeText = (text: string) => new TextEncoder().encode(text);
