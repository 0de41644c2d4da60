import { plainText } from '../../text/plainText';

/** What Markdown or Obsidian would read as markup. `C#`, `8%` and `snake_case` need no escape. */
const MARKUP =
  /[\\`*[<]|(?<=\])\(|(?<![a-z\d])_|_(?![a-z\d])|(?<!\S)[#^]|([~=%])(?=\1)|(?<=([~=%]))\2|&(?=#?\w+;)|\$(?=.*\S\$)/gi;
const BLOCK_START = /^(\d+(?=[.)](?: |$))|(?=>|[-+](?: |$)|[-=|: ]+$))/;
const MAY_HOLD_MARKUP = /[\\`*[<_~=]/;
const ESCAPE = /\\([!-/:-@[-`{-~])/g;
/** Escaped marks wait in the private-use area while the real markup is taken out. */
const HIDING_PLACE = 0xe000;
const HIDDEN = /[\ue021-\ue07e]/g;

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** One line of Markdown that shows exactly these words. */
export const toMarkup = (words: string) =>
  oneLine(words).replace(MARKUP, '\\$&').replace(BLOCK_START, '$1\\');

export function toWords(markup: string): string {
  if (!MAY_HOLD_MARKUP.test(markup)) return markup.trim();
  const shift = (mark: string, by: number) => String.fromCharCode(mark.charCodeAt(0) + by);
  const hidden = markup.replace(ESCAPE, (_, mark: string) => shift(mark, HIDING_PLACE));
  return plainText(hidden).replace(HIDDEN, (mark) => shift(mark, -HIDING_PLACE));
}
