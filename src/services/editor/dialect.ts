import {
  Lexer,
  Marked,
  type Links,
  type Token,
  type TokenizerExtension,
  type TokensList,
} from 'marked';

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

/** Past this, marks inside marks are plain words: a line of `>` would overflow the stack. */
const DEEPEST = 12;

class ShallowLexer extends Lexer {
  private depth = 0;

  private deeper(source: string, tokens: Token[], read: () => Token[]): Token[] {
    if (this.depth === DEEPEST) {
      const words = { type: 'text', raw: source, text: source };
      tokens.push({ ...words, tokens: [words] });
      return tokens;
    }
    this.depth++;
    const found = read();
    this.depth--;
    return found;
  }

  override blockTokens(source: string, tokens: Token[] = [], isClipped?: boolean) {
    return this.deeper(source, tokens, () =>
      super.blockTokens(source, tokens, isClipped),
    ) as TokensList;
  }

  override inlineTokens(source: string, tokens: Token[] = []) {
    return this.deeper(source, tokens, () => super.inlineTokens(source, tokens));
  }
}

export function lex(markdown: string, definitions: Links = {}) {
  const lexer = new ShallowLexer(defaults);
  Object.assign(lexer.tokens.links, definitions);
  return lexer.lex(markdown);
}

/** A note's `[label]: address` lines, which any piece of it may use. */
export const definitionsIn = (body: string): Links =>
  lex(body.match(DEFINITION)?.join('\n\n') ?? '').links;
