const EXTENSION = /\.(md|markdown)$/i;
/** File systems allow 255 bytes; the rest is room for a number, a conflict mark and a temporary name. */
const MAX_NAME_BYTES = 180;
/** Illegal on some file system that a vault may sync to, or inside a wiki link. */
const ILLEGAL = /[\0-\x1f\x7f<>:"/\\|?*#^[\]]|\p{Cs}/gu;
/** Pasted text brings these, and a name that holds one cannot be typed. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

export const isNotePath = (path: string) => EXTENSION.test(path);

export const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/') + 1);

export const withoutExtension = (path: string) => path.replace(EXTENSION, '');

/** The file's name without its folder or `.md`. */
export const nameOf = (path: string) => withoutExtension(path.slice(path.lastIndexOf('/') + 1));

/** Equal for names that a case-insensitive file system, or Obsidian, takes to be the same. */
export const comparable = (name: string) => name.normalize('NFC').toLowerCase();

export function fileNameFor(title: string): string {
  const encoder = new TextEncoder();
  const legal = title.normalize('NFC').replace(INVISIBLE, '').replace(ILLEGAL, ' ');
  const characters = [...legal.replace(/\s+/g, ' ')];
  // Apple's file systems may store a name decomposed, which is longer.
  const bytes = (text: string) => encoder.encode(text.normalize('NFD')).length;
  let excess = bytes(characters.join('')) - MAX_NAME_BYTES;
  while (excess > 0) excess -= bytes(characters.pop() ?? '');
  const name = characters.join('').replace(/^[. ]+|[. ]+$/g, '');
  return name.replace(RESERVED_ON_WINDOWS, '$1_') || 'Untitled';
}

/** `Plan.md`, then `Plan 2.md`, `Plan 3.md` and so on. */
export function numberedPath(path: string, number: number): string {
  return number === 1 ? path : path.replace(/(\.[^./]*)?$/, ` ${number}$1`);
}
