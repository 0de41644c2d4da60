import { upperFirst } from 'es-toolkit/string';
import type { IncomingShare } from '@/types/capture';
import { unescapeTarget } from '../../markdown/linkSyntax';
import { oneLine } from '../../text/toMarkup';

const ADDRESS = /\bhttps?:\/\/[^\s<>"“”]+/gi;
const PARTS = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#\s]+)([^?#\s]*)/i;
/** Words beside an address that are few enough to be what the page is called. */
const CAPTION = /^.{1,120}$/;

export interface SharedLink {
  url: string;
  title: string;
  /** What else was shared with it. */
  words: string;
}

/** Null for anything but a web address, so nothing else in front matter is ever opened. */
export const hostOf = (url: unknown) => (typeof url === 'string' && PARTS.exec(url)?.[1]) || null;

/** The sentence's own full stop or closing bracket is no part of the address. */
function trimmed(address: string): string {
  let unopened = address.split(')').length - address.split('(').length;
  let end = address.length;
  for (; end > 0; end--) {
    const last = address.charAt(end - 1);
    if (last === ')' && unopened > 0) unopened--;
    else if (!/[.,;:!?'’]/.test(last)) break;
  }
  return address.slice(0, end);
}

/** Nothing is fetched, so a bare address is named from its own words. */
function titleFromAddress(url: string): string {
  const slugs = unescapeTarget(PARTS.exec(url)?.[2] ?? '')
    .replace(/\.\w+$/, '')
    .split('/')
    .map((slug) => slug.split(/[-_+ ]+/).filter((word) => /^(\p{L}+|\d{1,4})$/u.test(word)))
    .filter((words) => words.length > 1 && /\p{L}{3}/u.test(words.join(' ')));
  return upperFirst(slugs.at(-1)?.join(' ') ?? '') || (hostOf(url) ?? url);
}

/** Text with several addresses in it is a piece of writing, and has no one source. */
export function linkIn({ text, title, description }: IncomingShare): SharedLink | null {
  const [url, ...others] = new Set(text.match(ADDRESS)?.map(trimmed));
  if (!url || others.length > 0) return null;
  const whole = text.trim();
  const isAtAnEnd = whole.startsWith(url) || trimmed(whole).endsWith(url);
  const beside = isAtAnEnd
    ? whole
        .replace(ADDRESS, '')
        .trim()
        .replace(/ ?[:–—|-]$/, '')
    : whole;
  const named = oneLine(title) || (isAtAnEnd && CAPTION.test(beside) ? beside : '');
  const words = beside && beside !== named ? beside : description.trim();
  return { url, words, title: named || (words ? '' : titleFromAddress(url)) };
}
