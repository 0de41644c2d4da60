import { capitalize } from 'es-toolkit/string';
import type { Links, MarkedToken, Token, Tokens } from 'marked';
import { lex } from './dialect';
import type { Piece } from './pieces';
import { spansOf, wordsInHtml, type Locate, type Span } from './spans';

export interface Task {
  /** Where the character between its brackets stands in the note. */
  at: number;
  isDone: boolean;
}

export type Block =
  /** `level` is a heading's, and 0 for a paragraph. */
  | { type: 'words'; level: number; spans: Span[] }
  | { type: 'code'; spans: Span[] }
  | { type: 'table'; cells: Span[][][]; align: Tokens.Table['align'] }
  | { type: 'rule' };

/** What stands to the left of a block: a quote's bar, or a list item's mark or the room under it. */
export type Gutter = { type: 'quote' } | { type: 'item'; label?: string; task?: Task };

/** A block and its gutters, outermost first. `end` is where its last line ends in the note. */
export type Row = Block & { gutters: Gutter[]; end: number };

const TASK_OPENING = /^[\s>]*(?:(?:[-*+]|\d+[.)])\s[\s>]*)+\[(?=[ xX]\](?:\s|$))/;
const EMPTY_TASK = /^\[[ xX]\]\s*$/;
/** A longer first line is a paragraph, and would be hard to read in the title's type. */
const LONGEST_TITLE = 120;
const CALLOUT = /^\[!(\w+)\][+-]? */;

const withoutSpaces = (text = '') => text.replace(/\s/g, '');

const breaksIn = (text: string) => text.split('\n').length - 1;

function blockOf(token: MarkedToken, locate: Locate): Block | null {
  const plain = (text: string): Span[] => [{ text, start: locate(text), styles: [] }];
  switch (token.type) {
    case 'heading':
    case 'paragraph':
    case 'text': {
      const level = token.type === 'heading' ? token.depth : 0;
      return { type: 'words', level, spans: spansOf(token.tokens ?? [], locate) };
    }
    case 'html': {
      const text = wordsInHtml(token.text).trim();
      return text ? { type: 'words', level: 0, spans: plain(text) } : null;
    }
    case 'code':
      return { type: 'code', spans: plain(token.text) };
    case 'table': {
      const cells = [token.header, ...token.rows].map((row) =>
        row.map((cell) => spansOf(cell.tokens, locate)),
      );
      return { type: 'table', cells, align: token.align };
    }
    case 'hr':
      return { type: 'rule' };
    default:
      return null;
  }
}

/** `> [!tip] Title` opens one of Obsidian's callouts. */
function withCalloutTitle(row: Row): Row {
  if (row.type !== 'words') return row;
  const [first, ...others] = row.spans;
  const [mark, kind = ''] = CALLOUT.exec(first?.text ?? '') ?? [];
  if (!first || !mark) return row;
  const text = first.text.slice(mark.length) || capitalize(kind);
  const title: Span = { text, start: first.start + mark.length, styles: ['strong'] };
  return { ...row, spans: [title, ...others] };
}

/** The lexer gives no positions, so the line breaks in its tokens are counted instead. */
export function rowsOf(body: string, { start, end, lead }: Piece, definitions?: Links): Row[] {
  const source = lead + body.slice(start, end);
  const shift = start - lead.length;
  const lines = source.split('\n');
  let length = 0;
  const lineStarts = lines.map((line) => (length += line.length + 1) - line.length - 1);
  const startOf = (line: number) => lineStarts[line] ?? source.length + 1;
  const endOf = (line: number) => shift + startOf(line + 1) - 1;

  function locateFrom(line: number): Locate {
    let cursor = startOf(line);
    return (words) => {
      const found = source.indexOf(words, cursor);
      if (found < 0) return shift + cursor;
      cursor = found + words.length;
      return shift + found;
    };
  }

  function taskOn(line: number): Task | undefined {
    const opening = TASK_OPENING.exec(lines[line] ?? '');
    const at = opening && shift + startOf(line) + opening[0].length;
    return at ? { at, isDone: body[at] !== ' ' } : undefined;
  }

  /** The count can fall short inside nested quotes, so an item's line is confirmed by its words. */
  let lastTaskLine = -1;
  function lineOf(item: Tokens.ListItem, counted: number): number {
    const opening = withoutSpaces(item.raw.split('\n', 1)[0]);
    for (let line = Math.max(counted, lastTaskLine + 1); line < lines.length; line++) {
      if (withoutSpaces(lines[line]).endsWith(opening)) return line;
    }
    return lines.length;
  }

  function itemRows(item: Tokens.ListItem, label: string, counted: number, outer: Gutter[]): Row[] {
    const line = lineOf(item, counted);
    const isEmptyTask = EMPTY_TASK.test(item.text);
    const task = item.task || isEmptyTask ? taskOn(line) : undefined;
    if (task) lastTaskLine = line;
    const gutters: Gutter[] = [...outer, { type: 'item' }];
    const blank: Row = { type: 'words', level: 0, spans: [], gutters, end: endOf(line) };
    const [first = blank, ...others] = isEmptyTask ? [] : walk(item.tokens, line, gutters);
    const marked = [...first.gutters];
    marked[outer.length] = { type: 'item', label, task };
    return [{ ...first, gutters: marked }, ...others];
  }

  function eachByLine<Part extends Token>(
    parts: Part[],
    firstLine: number,
    rowsAt: (part: Part, line: number, place: number) => Row[],
  ) {
    let nextLine = firstLine;
    return parts.flatMap((part, place) => {
      const line = nextLine;
      nextLine += breaksIn(part.raw);
      return rowsAt(part, line, place);
    });
  }

  const walk = (tokens: Token[], firstLine: number, gutters: Gutter[]): Row[] =>
    eachByLine(tokens as MarkedToken[], firstLine, (token, line) => {
      if (token.type === 'blockquote') {
        return walk(token.tokens, line, [...gutters, { type: 'quote' }]).map(withCalloutTitle);
      }
      if (token.type === 'list') {
        const labelAt = (place: number) =>
          token.ordered ? `${Number(token.start) + place}.` : '•';
        return eachByLine(token.items, line, (item, itemLine, place) =>
          itemRows(item, labelAt(place), itemLine, gutters),
        );
      }
      const block = blockOf(token, locateFrom(line));
      return block ? [{ ...block, gutters, end: endOf(line + breaksIn(token.raw.trimEnd())) }] : [];
    });

  return walk(lex(source, definitions), 0, []);
}

/** A note's first line is its title, whether or not it is written as a heading. */
export function withTitle(rows: Row[]): Row[] {
  const [first, ...others] = rows;
  if (first?.type !== 'words' || first.gutters.length > 0) return rows;
  const lineEnd = first.spans.findIndex(({ text }) => text === '\n');
  const end = first.spans[lineEnd]?.start;
  const length = (end ?? first.end) - (first.spans[0]?.start ?? 0);
  if (length > LONGEST_TITLE) return rows;
  if (end === undefined) return [{ ...first, level: 1 }, ...others];
  return [
    { ...first, level: 1, spans: first.spans.slice(0, lineEnd), end },
    { ...first, spans: first.spans.slice(lineEnd + 1) },
    ...others,
  ];
}

export const toggleTask = (body: string, { at, isDone }: Task) =>
  body.slice(0, at) + (isDone ? ' ' : 'x') + body.slice(at + 1);
