import { clamp, sumBy } from 'es-toolkit/math';
import type { Meeting, Moment } from '@/types/meeting';
import { SUMMARIES_ROOM, summaryTokens } from '@/types/modelRoom';
import { elapsed } from '../../text/times';
import { fingerprint } from '../file/fingerprint';
import type { CheckedWindow } from './check';
import type { WrittenNotes } from './keepEdits';
import { mergeFindings } from './merge';
import { fillGroups, hasSubstance, planWindows, type Line, type Window } from './windows';
import type { Remark, Worksheet } from './worksheet';

/** Early summaries are condensed in groups this large when they no longer all fit one call. */
const GROUP_ROOM = SUMMARIES_ROOM / 3;
/** Kept free during the meeting for its last windows, so that Stop needs no further group. */
const SPARE_ROOM = SUMMARIES_ROOM / 4;

/** A meeting wraps up in this share of its lines. */
const CLOSE = { share: 0.15, leastLines: 20, mostLines: 120 };
/** With these before it, the model can tell what a remark's "it" is. */
const LEAD_UP_LINES = 3;

const GAP_CAUSES = {
  refused: 'the phone’s model declined this part',
  garbled: 'the phone’s model gave no readable reply',
  tooLong: 'this part was too long for the phone’s model',
};

/** One call to the model. `key` is where its reply goes on the worksheet. */
export type Call =
  | { kind: 'summarize'; key: string; window: Window; cuts: string[]; part: number; parts: number }
  | {
      kind: 'restate';
      key: string;
      window: Window;
      type: Remark['type'];
      part: number;
      parts: number;
    }
  | { kind: 'condense'; key: string; parts: CheckedWindow[] };

export type Talk = Pick<Meeting, 'transcript' | 'language'> & { lines: Line[] };

const keyOf = (language: string, texts: string[]) => {
  const asked = [language, ...texts].join('\n');
  return `${asked.length}.${fingerprint(asked)}`;
};

const keyOfLines = (asked: string, lines: Line[]) =>
  keyOf(
    asked,
    lines.map(({ id, speaker, text }) => `${id} ${speaker} ${text}`),
  );

const sizeOf = ({ summary }: CheckedWindow) => summaryTokens(summary);

function closeOf(lines: Line[]): Set<string> {
  const count = clamp(Math.round(lines.length * CLOSE.share), CLOSE.leastLines, CLOSE.mostLines);
  return new Set(lines.slice(-count).map(({ id }) => id));
}

function leadUpTo({ id }: Remark, window: Window): Window {
  const end = window.findIndex((line) => line.id === id) + 1;
  return window.slice(Math.max(0, end - 1 - LEAD_UP_LINES), end);
}

/** The first window or remark that the model has not seen, or else what it made of them all. */
function readWindows({ lines, language }: Talk, sheet: Worksheet, isWhole: boolean) {
  const windows = planWindows(lines, sheet.cuts);
  const cuts = windows.flatMap(([first]) => first?.id ?? []);
  const close = closeOf(isWhole ? lines : []);
  const read: CheckedWindow[] = [];
  const missed: { startMs: number; endMs: number; cause: string; place: number }[] = [];
  for (const [place, window] of (isWhole ? windows : windows.slice(0, -1)).entries()) {
    const key = keyOfLines(language, window);
    const progress = { part: place + 1, parts: windows.length };
    const reply = sheet.replies[key];
    if (typeof reply === 'object') {
      const findings = [...reply.findings];
      for (const remark of reply.overlooked ?? []) {
        if (remark.isOnlyAtClose && !close.has(remark.id)) continue;
        const call = { ...progress, type: remark.type, window: leadUpTo(remark, window) };
        const remarkKey = keyOfLines(remark.type, call.window);
        const restated = sheet.replies[remarkKey];
        if (!restated) return { ...call, kind: 'restate', key: remarkKey } satisfies Call;
        if (typeof restated === 'object') findings.push(...restated.findings);
      }
      read.push({ ...reply, findings });
    } else if (reply) {
      const adjoining = missed.at(-1)?.place === place - 1 ? missed.pop() : undefined;
      const startMs = (adjoining ?? window[0]?.segments[0])?.startMs ?? 0;
      const endMs = window.at(-1)?.segments.at(-1)?.endMs ?? startMs;
      missed.push({ startMs, endMs, cause: GAP_CAUSES[reply], place });
    } else if (hasSubstance(window, language)) {
      return { ...progress, kind: 'summarize', key, window, cuts } satisfies Call;
    }
  }
  const gaps: Moment[] = missed.map(({ startMs, endMs, cause }) => ({
    startMs,
    text: `No notes from ${elapsed(startMs)} to ${elapsed(endMs)}: ${cause}.`,
  }));
  return { kind: 'read', read, gaps, summaries: read.filter(({ summary }) => summary) } as const;
}

function condensed(
  parts: CheckedWindow[],
  language: string,
  sheet: Worksheet,
): CheckedWindow | Call {
  const key = keyOf(
    language,
    parts.map(({ summary }) => summary),
  );
  const reply = parts.length === 1 ? parts[0] : sheet.replies[key];
  return typeof reply === 'object' ? reply : { kind: 'condense', key, parts };
}

/** Condenses the earliest summaries until all of them fit `room`. */
function fitted(
  parts: CheckedWindow[],
  room: number,
  language: string,
  sheet: Worksheet,
): CheckedWindow[] | Call {
  let excess = sumBy(parts, sizeOf) - room;
  if (excess <= 0) return parts;
  const fewer: CheckedWindow[] = [];
  // Any two go together, however long, so each round leaves fewer.
  for (const group of fillGroups(parts, GROUP_ROOM, (part) =>
    Math.min(sizeOf(part), GROUP_ROOM / 2),
  )) {
    const short = excess > 0 ? condensed(group, language, sheet) : null;
    if (short && 'kind' in short) return short;
    if (short) excess -= sumBy(group, sizeOf) - sizeOf(short);
    fewer.push(...(short ? [short] : group));
  }
  return fitted(fewer, room, language, sheet);
}

/** What can be asked of the model while the meeting goes on. */
export function nextEarlyCall(talk: Talk, sheet: Worksheet): Call | null {
  const windows = readWindows(talk, sheet, false);
  if (windows.kind !== 'read') return windows;
  const parts = fitted(windows.summaries, SUMMARIES_ROOM - SPARE_ROOM, talk.language, sheet);
  return 'kind' in parts ? parts : null;
}

/** The next call that a whole transcript needs, or its notes when none is left. */
export function nextCallOrNotes(talk: Talk, sheet: Worksheet): Call | WrittenNotes {
  const { transcript, language } = talk;
  const windows = readWindows(talk, sheet, true);
  if (windows.kind !== 'read') return windows;
  const parts = fitted(windows.summaries, SUMMARIES_ROOM, language, sheet);
  if ('kind' in parts) return parts;
  const whole = parts.length > 0 ? condensed(parts, language, sheet) : null;
  if (whole && 'kind' in whole) return whole;
  return {
    title: whole?.title || (windows.read.find(({ title }) => title)?.title ?? ''),
    gaps: windows.gaps,
    ...mergeFindings(windows.read, whole?.summary ?? '', transcript, language),
  };
}
