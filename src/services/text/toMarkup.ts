/** What Markdown or Obsidian would read as markup. `C#`, `8%` and `snake_case` need no escape. */
const MARKUP =
  /[\\`*[<]|(?<=\])\(|(?<![a-z\d])_|_(?![a-z\d])|(?<!\S)[#^]|([~=%])(?=\1)|(?<=([~=%]))\2|&(?=#?\w+;)|\$(?=.{0,500}\S\$)/gi;
const BLOCK_START = /^(\d+(?=[.)](?: |$))|(?=[>|]|[-+](?: |$)|[-=|: ]+$))/;

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** One line of Markdown that shows exactly these words. */
export const toMarkup = (words: string) =>
  oneLine(words).replace(MARKUP, '\\$&').replace(BLOCK_START, '$1\\');
