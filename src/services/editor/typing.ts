import type { TextRange } from '@/types/note';

export interface Typing {
  text: string;
  selection: TextRange;
}

export type LineStyle = 'heading' | 'list' | 'checkbox';

const LINE_PARTS = /^([ \t>]*)(#{1,6} |(?:[-*+]|\d{1,9}[.)]) (?:\[[ xX]\] )?)?(.*)/s;

/** What each button makes of a line's present mark. Heading steps through three sizes. */
const NEXT_MARK: Record<LineStyle, (mark: string) => string> = {
  heading: (mark) => (mark.startsWith('###') ? '' : mark.startsWith('#') ? `#${mark}` : '# '),
  list: (mark) => (/^[-*+] $/.test(mark) ? '' : '- '),
  checkbox: (mark) => (mark.includes('[') ? '' : '- [ ] '),
};

export const caretAt = (at: number): TextRange => ({ start: at, end: at });

const lineStartAt = (text: string, at: number) => (at > 0 ? text.lastIndexOf('\n', at - 1) + 1 : 0);

function partsOf(line: string) {
  const [, indent = '', mark = '', words = ''] = LINE_PARTS.exec(line) ?? [];
  return { indent, mark, words };
}

function replace(text: string, { start, end }: TextRange, words: string): Typing {
  return {
    text: text.slice(0, start) + words + text.slice(end),
    selection: caretAt(start + words.length),
  };
}

/** Gives the selected lines a style, or takes it away if the first has it. */
export function styleLines({ text, selection }: Typing, style: LineStyle): Typing {
  const start = lineStartAt(text, selection.start);
  const lineEnd = text.indexOf('\n', Math.max(selection.start, selection.end - 1));
  const end = lineEnd < 0 ? text.length : lineEnd;
  const lines = text.slice(start, end).split('\n').map(partsOf);
  const newMark = NEXT_MARK[style](lines[0]?.mark ?? '');
  const styled = lines.map(({ indent, mark, words }) => {
    const isGap = lines.length > 1 && !mark && !words;
    const keepsItsTick = newMark.includes('[') && mark.includes('[');
    return indent + (isGap || keepsItsTick ? mark : newMark) + words;
  });
  const result = replace(text, { start, end }, styled.join('\n'));
  const newEnd = result.selection.end;
  if (selection.start < selection.end) return { ...result, selection: { start, end: newEnd } };
  const wordsAfterCaret = Math.min(end - selection.end, lines[0]?.words.length ?? 0);
  return { ...result, selection: caretAt(newEnd - wordsAfterCaret) };
}

/** Puts a link after the selection. It goes below the title, which would otherwise change. */
export function insertLink({ text, selection }: Typing, link: string, hasTitle: boolean): Typing {
  const titleEnd = hasTitle ? /^\s*\S.*/.exec(text)?.[0].length : undefined;
  const at = Math.min(selection.end, text.length);
  if (titleEnd && at <= titleEnd) return replace(text, caretAt(titleEnd), `\n${link}`);
  const before = /[^\s(]/.test(text.charAt(at - 1)) ? ' ' : '';
  const after = /[\p{L}\p{N}[]/u.test(text.charAt(at)) ? ' ' : '';
  return replace(text, caretAt(at), before + link + after);
}

/** If `typed` is `text` with Return pressed at `at` in a list, starts the next item or ends the list. */
export function continueList(text: string, typed: string, at: number): Typing | null {
  if (typed[at] !== '\n' || typed !== replace(text, caretAt(at), '\n').text) return null;
  const start = lineStartAt(text, at);
  const { indent, mark, words } = partsOf(text.slice(start, at));
  if (!mark || mark.startsWith('#')) return null;
  if (!words && (text[at] ?? '\n') === '\n') return replace(text, { start, end: at }, '\n');
  const nextMark = mark.replace(/\d+/, (number) => String(Number(number) + 1)).replace(/x/i, ' ');
  return replace(text, caretAt(at), `\n${indent}${nextMark}`);
}
