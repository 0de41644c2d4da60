import type { FileForm } from '@/types/capture';
import type { NoteFields } from '@/types/note';
import type { OutsideFile } from '@/types/system';
import { fileNameFor } from '../markdown/paths';
import { isMediaPath, mediaFolderOf } from '../notes/media';
import { baseNameOf, extensionOf } from '../text/fileNames';

/** The first that fits wins. Names come first: apps often call anything `application/octet-stream`. */
const SIGNS: [FileForm, RegExp][] = [
  ['picture', /^(png|jpe?g|hei[cf]|webp|gif|bmp|avif) /],
  ['pdf', /^pdf /],
  ['recording', /^(m4a|mp3|wav|aac|caf|aiff?|flac|og[ag]|opus|amr) /],
  ['text', /^(txt|text|md|markdown|csv|tsv|log) /],
  ['picture', / image\/(?!svg)/],
  ['pdf', / application\/pdf/],
  ['recording', / audio\//],
  ['video', /^(mp4|mov|m4v|webm|mkv) | video\//],
  ['text', / text\/(plain|(x-)?markdown)/],
];

export const titleOfFile = (name: string) => baseNameOf(name) || name;

export function formOf({ name, mimeType }: Pick<OutsideFile, 'name' | 'mimeType'>): FileForm {
  const described = `${extensionOf(name).slice(1)} ${mimeType ?? ''}`.toLowerCase();
  return SIGNS.find(([, sign]) => sign.test(described))?.[0] ?? 'other';
}

/** Another app chose the name, so it is made safe first. */
export const keptPath = (noteId: string, name: string) =>
  `${mediaFolderOf(noteId)}/${fileNameFor(baseNameOf(name))}${extensionOf(name)}`;

export const fileNameIn = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const keptFileOf = ({ file }: NoteFields) => (isMediaPath(file) ? file : null);

const UNITS = ['bytes', 'KB', 'MB', 'GB'];

/** In thousands, as phones count. */
export function fileSize(bytes: number): string {
  const power = Math.min(Math.floor(Math.log10(Math.max(bytes, 1)) / 3), UNITS.length - 1);
  const amount = bytes / 1000 ** power;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[power]}`;
}
