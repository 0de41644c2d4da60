import { unescape } from 'es-toolkit/string';
import type { MarkedToken, Token } from 'marked';
import { isRemote, unescapeTarget } from '../markdown/linkSyntax';

export type SpanStyle = 'strong' | 'em' | 'del' | 'highlight' | 'code';

export interface SpanLink {
  target: string;
  isRemote: boolean;
}

/** A run of words in one style. `start` is where they stand in the note. */
export interface Span {
  text: string;
  start: number;
  styles: SpanStyle[];
  link?: SpanLink;
  /** A picture's address; `text` describes it. */
  image?: string;
}

type InlineToken =
  | MarkedToken
  | { type: 'wikiLink'; raw: string; href: string; text: string }
  | { type: 'highlight'; raw: string; tokens: Token[] };

/** Where the next occurrence of some words stands in the note. */
export type Locate = (words: string) => number;

/** Anything else in angle brackets, such as `<your name>`, is taken as the writer's own words. */
const MARKUP =
  /<!--[^]*?(?:-->|$)|<\/?(?:a|b|i|u|s|p|em|strong|span|div|font|mark|small|su[bp]|kbd|code|pre|center|details|summary|img|h[1-6]|[ou]l|li|table|thead|tbody|t[rdh]|iframe|video|audio|source)(?:\s[^<>]*)?\/?>/gi;

export const wordsInHtml = (html: string) =>
  unescape(html.replace(/<br\s*\/?>/gi, '\n').replace(MARKUP, ''));

export function spansOf(
  tokens: Token[],
  locate: Locate,
  outer: Pick<Span, 'styles' | 'link'> = { styles: [] },
): Span[] {
  const span = (text: string, written = text): Span => ({ ...outer, text, start: locate(written) });
  const styles = (style: SpanStyle) => [...outer.styles, style];
  return (tokens as InlineToken[]).flatMap((token): Span | Span[] => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
      case 'highlight':
        return spansOf(token.tokens, locate, { ...outer, styles: styles(token.type) });
      case 'link': {
        const link = isRemote(token.href)
          ? { target: token.href, isRemote: true }
          : { target: unescapeTarget(token.href), isRemote: false };
        return spansOf(token.tokens, locate, { ...outer, link });
      }
      case 'wikiLink':
        return { ...span(token.text, token.raw), link: { target: token.href, isRemote: false } };
      case 'image':
        return { ...span(token.text, token.raw), image: token.href };
      case 'codespan':
        return { ...span(token.text), styles: styles('code') };
      case 'br':
        return span('\n');
      case 'html':
        return span(wordsInHtml(token.raw), token.raw);
      case 'escape':
        return span(token.text);
      case 'text':
        return span(unescape(token.text.replaceAll('&nbsp;', '\u00a0')), token.raw);
      default:
        return [];
    }
  });
}
