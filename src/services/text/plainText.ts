const ESCAPE = /\\([!-/:-@[-`{-~])/g;
/** Escaped marks wait in the private-use area while the real markup is taken out. */
const HIDING_PLACE = 0xe000;
const HIDDEN = /[\ue021-\ue07e]/g;

const shift = (mark: string, by: number) => String.fromCharCode(mark.charCodeAt(0) + by);

/** One line of what some Markdown says, for rows and quotes. It may be handed a cut-off piece. */
export function plainText(markdown: string): string {
  return markdown
    .replace(ESCAPE, (_, mark: string) => shift(mark, HIDING_PLACE))
    .replace(/^[ \t>]*(?:#{1,6} |[-*+] (?:\[[ xX]\] )?|\[!\w+\]|```.*|[-*_=|: ]{3,}$)?/gm, '')
    .replace(
      /!\[\[[^\]\n]*\]\]|!\[[^\]\n]*\]\([^)\n]*\)|<!--[^]*?(?:-->|$)|<\/?[a-z]+( [^<>\n]*)?>/g,
      ' ',
    )
    .replace(/\[\[(?:[^\]|\n]*\|)?([^\]\n]*)\]\]|\[([^\]\n]*)\]\([^)\n]*\)/g, '$1$2')
    .replace(/(\*\*|__|~~|==|`|\*)(\S(?:.*?\S)??)\1/g, '$2')
    .replace(/^\|.*/gm, (tableRow) => tableRow.replaceAll('|', ' '))
    .replace(HIDDEN, (mark) => shift(mark, -HIDING_PLACE))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Cuts between characters, never inside one. */
export function clip(text: string, characters: number): string {
  if (text.length <= characters) return text;
  return [...text.slice(0, characters * 2)].slice(0, characters).join('').trimEnd();
}
