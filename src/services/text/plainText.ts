const ESCAPE = /\\([!-/:-@[-`{-~])/g;
/** Escaped marks wait in the private-use area while the real markup is taken out. */
const HIDING_PLACE = 0xe000;
const HIDDEN = /[\ue021-\ue07e]/g;

// Each pattern gives up at the next opening mark, or a line of unclosed ones would take minutes.
const LABEL = String.raw`[^[\]\n]*`;
const ADDRESS = String.raw`\([^()\n]*(?:\([^()\n]*\)[^()\n]*)?\)`;
const UNSAID = new RegExp(
  String.raw`!\[\[${LABEL}\]\]|!\[${LABEL}\]${ADDRESS}|<!--[^]*?(?:-->|$)|</?[a-z]+(?: [^<>\n]*)?>`,
  'g',
);
const LINK = new RegExp(
  String.raw`\[\[(?:[^[\]|\n]*\|)?(${LABEL})\]\]|\[(${LABEL})\]${ADDRESS}`,
  'g',
);
const STYLED = /(\*\*|__|~~|==|`|\*)(\S(?:(?:(?!\s\1).)*?\S)??)\1/g;

const shift = (mark: string, by: number) => String.fromCharCode(mark.charCodeAt(0) + by);

/** One line of what some Markdown says, for rows and quotes. It may be handed a cut-off piece. */
export function plainText(markdown: string): string {
  return markdown
    .replace(ESCAPE, (_, mark: string) => shift(mark, HIDING_PLACE))
    .replace(/^[ \t>]*(?:#{1,6} |[-*+] (?:\[[ xX]\] )?|\[!\w+\]|```.*|[-*_=|: ]{3,}$)?/gm, '')
    .replace(UNSAID, ' ')
    .replace(LINK, '$1$2')
    .replace(STYLED, '$2')
    .replace(/^\|.*/gm, (tableRow) => tableRow.replaceAll('|', ' '))
    .replace(HIDDEN, (mark) => shift(mark, -HIDING_PLACE))
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** Cuts between characters, never inside one. */
export function clip(text: string, characters: number): string {
  if (text.length <= characters) return text;
  return [...text.slice(0, characters * 2)].slice(0, characters).join('').trimEnd();
}
