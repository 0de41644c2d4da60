import type { MeetingAction, TranscriptSegment } from '@/types/meeting';
import { plainText } from '../../text/plainText';
import { elapsed } from '../../text/times';
import { oneLine, toMarkup } from '../../text/toMarkup';

export const BULLET = /^ ?(?:[-*+]|\d+[.)])[ \t]+(?:\[(.)\](?: +|$))?/;
const TIME = /(?<!\\)`((?:\d+:)?\d+:\d\d)`/;
/** Hidden when rendered: `t` is milliseconds past the shown second, `d` the length in milliseconds. */
const EXACT = /(?<!\\)<!--t(\d+)(?:d(\d+))?(?: reminder:([\w-]+))?-->/;
const SEGMENT = new RegExp(`^(?:[-*+] +)?${TIME.source} *(?:\\*\\*(.+?):\\*\\*(?: +|$))?(.*)`);
const OWNER = /(?: ·)? \*\*Owner:\*\*(.*?)(?=(?: ·)? \*\*Due:|$)/m;
const DUE = /(?: ·)? \*\*Due:\*\*(.*?)(?=(?: ·)? \*\*Owner:|$)/m;
const TIME_MARKS = new RegExp(` ?(?:${TIME.source}|${EXACT.source})`, 'g');

/** A parsed line, and its words as they are spelled there, with the user's links and emphasis. */
export interface Parsed<Value> {
  value: Value;
  markup: string;
}

export interface LineFormat<Value> {
  parse(line: string): Parsed<Value> | null;
  print(value: Value, markup: string): string;
}

/** Few lines hold any markup, and a transcript has thousands. */
const wordsIn = (markup: string) =>
  /[\\`*[<_~=]/.test(markup) ? plainText(markup) : markup.trim();

export const isStyled = (markup: string) => toMarkup(plainText(markup)) !== oneLine(markup);

const toMs = (time: string, extra = '0') =>
  time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) * 1000 + Number(extra);

export const withoutTimeMarks = (markdown: string) => markdown.replace(TIME_MARKS, '');

export const segmentFormat: LineFormat<TranscriptSegment> = {
  parse(line) {
    const exact = EXACT.exec(line);
    const match = SEGMENT.exec(exact ? line.replace(exact[0], '') : line);
    if (!match) return null;
    const startMs = toMs(match[1] ?? '', exact?.[1]);
    const endMs = startMs + Number(exact?.[2] ?? 0);
    const markup = match[3]?.trim() ?? '';
    const speaker = match[2] ? wordsIn(match[2]) : '';
    return { markup, value: { startMs, endMs, speaker, text: wordsIn(markup) } };
  },
  print({ startMs, endMs, speaker }, markup) {
    const start = Math.round(startMs);
    const length = Math.max(0, Math.round(endMs) - start);
    const name = speaker.trim() && `**${toMarkup(speaker)}:** `;
    return `- \`${elapsed(start)}\` ${name}${markup} <!--t${start % 1000}d${length}-->`;
  },
};

function parseItem(line: string, isAction: boolean): Parsed<MeetingAction> | null {
  const bullet = BULLET.exec(line);
  if (!bullet) return null;
  const exact = EXACT.exec(line);
  const time = TIME.exec(line)?.[1];
  // The break ends the owner or the date, so words typed after the time belong to the text.
  const rest = line.slice(bullet[0].length).replace(EXACT, '\n').replace(TIME, '\n');
  const markup = oneLine(isAction ? rest.replace(OWNER, '').replace(DUE, '') : rest);
  const value: MeetingAction = {
    text: wordsIn(markup),
    startMs: time ? toMs(time, exact?.[1]) : null,
    ...(isStyled(markup) && { isStyled: true }),
  };
  if (isAction) {
    const [owner, due] = [OWNER, DUE].map((field) => wordsIn(field.exec(rest)?.[1] ?? ''));
    if (owner) value.owner = owner;
    if (due) value.due = due;
    if (bullet[1]?.toLowerCase() === 'x') value.done = true;
    if (exact?.[3]) value.reminderId = exact[3];
  }
  return value.text ? { value, markup } : null;
}

function printMoment({ startMs, reminderId }: MeetingAction): string {
  const start = Math.round(startMs ?? 0);
  const shown = startMs === null ? '' : ` \`${elapsed(start)}\``;
  const reminder = reminderId ? ` reminder:${reminderId}` : '';
  return shown + (start % 1000 || reminder ? ` <!--t${start % 1000}${reminder}-->` : '');
}

export const momentFormat: LineFormat<MeetingAction> = {
  parse: (line) => parseItem(line, false),
  print: (moment, markup) => `- ${markup}${printMoment(moment)}`,
};

export const actionFormat: LineFormat<MeetingAction> = {
  parse: (line) => parseItem(line, true),
  print(action, markup) {
    const field = (name: string, words = '') =>
      words.trim() && ` · **${name}:** ${toMarkup(words)}`;
    const fields = field('Owner', action.owner) + field('Due', action.due);
    return `- [${action.done ? 'x' : ' '}] ${markup}${fields}${printMoment(action)}`;
  },
};
