import { Lexer, Marked, type Links, type TokenizerExtension } from 'marked';

const WIKI_LINK = /^(!?)\[\[([^[\]|\n]+?)(?:\\?\|([^[\]\n]*))?\]\]/;
const PICTURE = /\.(png|jpe?g|gif|webp|bmp|heic|avif)$/i;
const DEFINITION = /^\[[^\]\n^]+\]: .+$/gm;

const wikiLink: TokenizerExtension = {
  name: 'wikiLink',
  level: 'inline',
  tokenizer(source) {
    const [raw, embeds, target = '', alias] = WIKI_LINK.exec(source) ?? [];
    if (!raw) return undefined;
    const href = target.trim();
    if (embeds && PICTURE.test(href)) return { type: 'image', raw, href, text: href };
    const text = alias?.trim() || href.replace(/^#/, '').replace('#', ' › ');
    return { type: 'wikiLink', raw, href, text };
  },
};

const highlight: TokenizerExtension = {
  name: 'highlight',
  level: 'inline',
  start: (source) => source.indexOf('=='),
  tokenizer(source) {
    const [raw, text = ''] = /^==([^\s=](?:.*?\S)??)==/.exec(source) ?? [];
    return raw ? { type: 'highlight', raw, tokens: this.lexer.inlineTokens(text) } : undefined;
  },
};

/** GitHub's Markdown with Obsidian's wiki links, highlights and line breaks. */
const { defaults } = new Marked({
  breaks: true,
  extensions: [wikiLink, highlight],
  // A one-word footnote would otherwise vanish as a link's definition.
  tokenizer: { def: (source) => (source.startsWith('[^') ? undefined : false) },
});

export function lex(markdown: string, definitions: Links = {}) {
  const lexer = new Lexer(defaults);
  Object.assign(lexer.tokens.links, definitions);
  return lexer.lex(markdown);
}

/** A note's `[label]: address` lines, which any piece of it may use. */
export const definitionsIn = (body: string): Links =>
  lex(body.match(DEFINITION)?.join('\n\n') ?? '').links;
