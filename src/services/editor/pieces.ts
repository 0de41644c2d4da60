import type { TextRange } from '@/types/note';

/** A stretch of a note that can be parsed without the rest. */
export interface Piece extends TextRange {
  /** The fence or table header that reopens a block that was cut. */
  lead: string;
}

/** About a screen of text. From here on, a list, table or code block is cut between its lines. */
const LONG = 1500;
/** Even an indented block or a single line is cut at this length. */
const LONGEST = 8000;
/** The most text that may stand in a piece above the place that the reader is taken to. */
const LEAD_IN = 200;

const FENCE = /^[ \t]*(?:(?:[-*+]|\d+[.)]) +)?(`{3,}(?!.*`)|~{3,})/;
const OPEN_COMMENT = /^<!--(?!.*-->)/;
const TABLE_RULE = /^(?=.*\|)(?=.*-)[-|: \t]+$/;
const NUMBERED = /^\d+[.)] /;

interface Verbatim {
  lead: string;
  closer: RegExp;
}

function verbatimFrom(line: string): Verbatim | null {
  const fence = FENCE.exec(line)?.[1];
  if (fence) return { lead: `${fence}\n`, closer: new RegExp(`^\\s*${fence}+\\s*$`) };
  return OPEN_COMMENT.test(line) ? { lead: '<!--\n', closer: /-->/ } : null;
}

function cutInLine(body: string, from: number): number {
  const space = body.slice(from, from + LONGEST).lastIndexOf(' ');
  const at = from + (space > LONG ? space + 1 : LONGEST);
  return /[\udc00-\udfff]/.test(body.charAt(at)) ? at - 1 : at;
}

/** Cuts Markdown between its blocks, so that only what is on screen need be parsed. */
export function cutForReading(body: string, focus = -1): Piece[] {
  const pieces: Piece[] = [];
  let piece = { start: 0, lead: '' };
  function cut(at: number, lead: string) {
    if (at > piece.start) pieces.push({ ...piece, end: at });
    piece = { start: at, lead };
  }

  let verbatim = null as Verbatim | null;
  let tableHead = '';
  let previous = '';
  let isInNumberedList = false;
  piece.start = body.lastIndexOf('\n', body.search(/\S|$/)) + 1;
  for (let at = piece.start; at < body.length;) {
    const next = body.indexOf('\n', at) + 1 || body.length;
    const line = body.slice(at, Math.min(next, at + LONG)).trimEnd();
    if (!line) tableHead = '';
    const length = at - piece.start;
    const isFlush = /^\S/.test(line);
    const isDue = length > (at <= focus && focus < next ? LEAD_IN : LONG);
    const opensBlock = !verbatim && !previous && !(isInNumberedList && NUMBERED.test(line));
    const closes: boolean = verbatim?.closer.test(line) ?? false;
    if (
      !closes &&
      ((isFlush && opensBlock) || (isDue && (isFlush || verbatim)) || length > LONGEST)
    ) {
      cut(at, verbatim?.lead ?? tableHead);
    }
    for (let from = at; next - from > LONGEST; from = piece.start) {
      cut(cutInLine(body, from), verbatim?.lead ?? '');
    }

    if (!verbatim && previous && TABLE_RULE.test(line)) tableHead ||= `${previous}\n${line}\n`;
    if (isFlush) isInNumberedList = NUMBERED.test(line);
    verbatim = closes ? null : (verbatim ?? verbatimFrom(line));
    previous = line;
    at = next;
  }
  cut(body.length, '');
  return pieces;
}
