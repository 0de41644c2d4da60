import { attempt } from 'es-toolkit/util';
import type { TextRange } from '@/types/note';
import { comparable, folderOf, withoutExtension } from './paths';

/** Code comes first, so that what looks like a link inside it is passed over. */
const CODE_OR_LINK =
  /(```|~~~)[^]*?(?:\1|$)|`[^`\n]+`|\[\[([^[\]|#\n]+?)(?:(?:#|\\?\|)[^[\]\n]*)?\]\]|\]\((<[^<>#\n]+(?=[>#])|[^()#\s]+(?=[)#\s]))[^()\n]*\)/g;

export interface LinkMention extends TextRange {
  /** The file that it names, without heading or alias. The range covers just this. */
  target: string;
  style: 'wiki' | 'markdown' | 'bracketed';
}

export const isRemote = (target: string) => /^([a-z][a-z\d+.-]*:|\/\/)/i.test(target);

export const unescapeTarget = (target: string) =>
  attempt(() => decodeURIComponent(target))[1] ?? target;

export function findLinks(text: string): LinkMention[] {
  if (!text.includes('[[') && !text.includes('](')) return [];
  const links: LinkMention[] = [];
  for (const { 2: wiki, 3: address, index } of text.matchAll(CODE_OR_LINK)) {
    const written = wiki ?? address?.replace(/^</, '');
    if (!written || (!wiki && isRemote(written))) continue;
    const style = wiki ? 'wiki' : written === address ? 'markdown' : 'bracketed';
    const start = index + (style === 'bracketed' ? 3 : 2);
    const target = wiki?.trim() ?? unescapeTarget(written);
    links.push({ target, style, start, end: start + written.length });
  }
  return links;
}

/** The text with these links pointing at the same folder's file of another name. */
export function retargetLinks(text: string, links: LinkMention[], name: string): string {
  const escaped = name.replace(/[ %()]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  const upToEach = links.map(({ start, end, style }, place) => {
    const old = text.slice(start, end).trim();
    const extension = old.slice(withoutExtension(old).length);
    const target = folderOf(old) + (style === 'markdown' ? escaped : name) + extension;
    return text.slice(links[place - 1]?.end, start) + target;
  });
  return upToEach.join('') + text.slice(links.at(-1)?.end);
}

function withoutDotSegments(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** Obsidian's order: the exact path, then one relative to the linking note, then the shortest. */
export function pickTarget<File extends { path: string }>(
  target: string,
  fromPath: string,
  files: readonly File[],
): File | null {
  const keyOf = (path: string) => comparable(withoutExtension(withoutDotSegments(path)));
  const at = (path: string) => files.find((file) => keyOf(file.path) === keyOf(path));
  const relative = at(folderOf(fromPath) + target);
  if (/^\.\.?\//.test(target)) return relative ?? null;
  const isFar = ({ path }: File) => Number(!path.startsWith(folderOf(fromPath)));
  const [nearest] = files
    .filter(({ path }) => keyOf(path).endsWith(`/${keyOf(target)}`))
    .sort((a, b) => isFar(a) - isFar(b) || a.path.length - b.path.length);
  return at(target) ?? relative ?? nearest ?? null;
}
