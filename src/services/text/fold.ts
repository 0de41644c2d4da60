const SPELLED_OUT: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};

const NEEDS_FOLDING = /[^\0-\x7f]|\+\+|#/gu;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible joiners. */
const IGNORED = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u00ad\ufe0f\u200c-\u200d]/g;
/** Scripts written without spaces, and emoji: each character is a word. */
const STANDS_ALONE =
  /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}\p{Extended_Pictographic}]/u;
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;

/** The characters of a folded word, as a class. FTS5's `ascii` tokenizer agrees with it. */
export const FOLDED_LETTERS = 'a-z0-9\\u0080-\\uffff';
const FOLDED_WORD = new RegExp(`[${FOLDED_LETTERS}]+`, 'g');

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = '';
    for (const part of character.normalize('NFKD').toLowerCase().replace(IGNORED, '')) {
      if (STANDS_ALONE.test(part)) folded += ` ${part} `;
      else folded += WORD_CHARACTER.test(part) ? (SPELLED_OUT[part] ?? part) : ' ';
    }
    foldedCharacters.set(character, folded);
  }
  return folded;
}

function foldMatch(match: string, at: number, text: string): string {
  if (match !== '++' && match !== '#') return foldCharacter(match);
  // C++ and C# are words of their own, not the letter C.
  if (!/(^|\W)[a-z]$/i.test(text.slice(Math.max(0, at - 2), at))) return match;
  return match === '#' ? 'sharp' : 'plusplus';
}

/** Text as the index sees it: lower case, without accents, CJK split into characters. */
export function foldText(text: string): string {
  return text.replace(NEEDS_FOLDING, foldMatch).toLowerCase();
}

export function foldedWords(text: string): string[] {
  return foldText(text).match(FOLDED_WORD) ?? [];
}

/** Where a place in `foldText(text)` stands in `text`. An end that splits a character includes it. */
export function unfoldOffset(text: string, offset: number, side: 'start' | 'end'): number {
  let growth = 0;
  for (const { 0: match, index } of text.matchAll(NEEDS_FOLDING)) {
    const start = index + growth;
    const { length } = foldMatch(match, index, text);
    if (offset < start || (offset === start && length > 0)) break;
    if (offset < start + length) return side === 'start' ? index : index + match.length;
    growth += length - match.length;
  }
  return offset - growth;
}
