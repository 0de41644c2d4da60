import type { Device } from '@/types/device';
import type { Finding, ModelResult, WindowSummary } from '@/types/intelligence';
import { fail, type Failure } from '@/types/result';
import { within } from '../../lifecycle';
import { clip } from '../../text/plainText';
import { checkWindow, type CheckedWindow } from './check';
import type { Call } from './plan';
import { momentOf, namesASubject, overlookedIn, weighFindings } from './standing';
import { sentencesOf } from './terms';
import { tokensIn, toLines, type Window } from './windows';
import { MISSES, type Miss, type Worksheet } from './worksheet';

const PATIENCE_MS = 120_000;
/** A refused window is halved down to this size, so that one remark costs few notes. */
const SMALLEST_REFUSED_WINDOW = 600;
const FALLBACK_SENTENCES = 4;
const LONGEST_TITLE = 80;
const NO_ANSWER = fail('noAnswer', 'The phone’s model stopped answering. The transcript is safe.');

/** A failure that is about the model, and not about what it was asked. */
type Setback = Failure<'unavailable' | 'busy' | 'noAnswer'>;

const isMiss = (reason: string): reason is Miss => MISSES.some((miss) => miss === reason);

/** Opening sentences from across the meeting, for when the model will not join them. */
function openingsOf(parts: CheckedWindow[]): string {
  const stride = Math.ceil(parts.length / FALLBACK_SENTENCES);
  const spread = parts.filter((_, place) => place % stride === 0);
  return spread.map(({ summary }) => sentencesOf(summary)[0]).join(' ');
}

function readOverview(
  reply: Omit<WindowSummary, 'findings'> | null,
  parts: CheckedWindow[],
  language: string,
) {
  const source = parts.map(({ summary }) => ({ startMs: 0, endMs: 0, speaker: '', text: summary }));
  const checked =
    reply && checkWindow({ ...reply, findings: [] }, toLines(source, language), language);
  return {
    title: checked?.title ?? '',
    summary: checked?.summary || openingsOf(parts),
    findings: [],
  };
}

function readWindow(reply: WindowSummary, window: Window, language: string) {
  const checked = checkWindow(reply, window, language);
  const findings = weighFindings(checked.findings, window, language);
  return { ...checked, findings, overlooked: overlookedIn(window, findings, language) };
}

function readRemark(
  findings: Finding[],
  { window, type }: Call & { kind: 'restate' },
  language: string,
) {
  const checked = checkWindow({ title: '', summary: '', findings }, window, language);
  const startMs = momentOf(window.at(-1)?.segments ?? [], type);
  return {
    ...checked,
    findings: checked.findings.filter(namesASubject).map((found) => ({ ...found, startMs })),
  };
}

/** Makes one call, and gives the worksheet with its outcome. */
export async function makeCall(
  { intelligence, clock }: Pick<Device, 'intelligence' | 'clock'>,
  call: Call,
  language: string,
  sheet: Worksheet,
): Promise<Worksheet | Setback> {
  async function ask<Value>(request: () => Promise<ModelResult<Value>>) {
    const once = async () => (await within(clock, PATIENCE_MS, request())) ?? NO_ANSWER;
    const reply = await once();
    return !reply.ok && reply.reason === 'garbled' ? once() : reply;
  }
  const withReply = (reply: Worksheet['replies'][string]) => ({
    cuts: call.kind === 'summarize' ? call.cuts : sheet.cuts,
    replies: {
      ...sheet.replies,
      [call.key]:
        typeof reply === 'string' ? reply : { ...reply, title: clip(reply.title, LONGEST_TITLE) },
    },
  });

  if (call.kind === 'condense') {
    const summaries = call.parts.map(({ summary }) => summary);
    const reply = await ask(() => intelligence.condense(summaries, language));
    if (!reply.ok && !isMiss(reply.reason)) return fail(reply.reason, reply.message);
    return withReply(readOverview(reply.ok ? reply.value : null, call.parts, language));
  }

  const { window } = call;
  const lines = window.map(({ speaker, text }) => ({ speaker, text }));
  if (call.kind === 'restate') {
    const reply = await ask(() => intelligence.restate(lines, call.type));
    if (reply.ok) return withReply(readRemark(reply.value, call, language));
    return isMiss(reply.reason) ? withReply(reply.reason) : fail(reply.reason, reply.message);
  }

  const reply = await ask(() => intelligence.summarize(lines, language));
  if (reply.ok) return withReply(readWindow(reply.value, window, language));
  const { reason } = reply;
  if (!isMiss(reason)) return fail(reason, reply.message);
  const middle = window[Math.ceil(window.length / 2)];
  const isWorthHalving = reason === 'tooLong' || tokensIn(window) > SMALLEST_REFUSED_WINDOW;
  return middle && isWorthHalving
    ? { ...sheet, cuts: [...call.cuts, middle.id] }
    : withReply(reason);
}
