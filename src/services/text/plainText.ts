/** One line of what some Markdown says, for rows and quotes. It may be handed a cut-off piece. */
export function plainText(markdown: string): string {
  return markdown
    .replace(/^[ \t>]*(?:#{1,6} |[-*+] (?:\[[ xX]\] )?|\[!\w+\]|```.*|[-*_=|: ]{3,}$)?/gm, '')
    .replace(/!\[\[[^\]\n]*\]\]|!\[[^\]\n]*\]\([^)\n]*\)|<!--.*?-->|<\/?[a-z]+( [^<>\n]*)?>/g, ' ')
    .replace(/\[\[(?:[^\]|\n]*\|)?([^\]\n]*)\]\]|\[([^\]\n]*)\]\([^)\n]*\)/g, '$1$2')
    .replace(/(\*\*|__|~~|==|`|\*)(\S(?:.*?\S)??)\1/g, '$2')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Cuts between characters, never inside one. */
export function clip(text: string, characters: number): string {
  if (text.length <= characters) return text;
  return [...text.slice(0, characters * 2)].slice(0, characters).join('').trimEnd();
}
