import type { Answer, Reply, SayOptions } from '@/types/assistant';
import { estimateTokens, QUESTION_ROOM } from '@/types/modelRoom';
import { fail } from '@/types/result';
import { refusal } from '../assistant/refusal';
import type { Core } from '../core';
import { within } from '../lifecycle';
import type { Meetings } from '../meetings';
import type { Names } from '../names';
import { CLOSE_NOTES, createLookUp, type Findings } from './lookUp';
import { askModel } from './modelAnswer';
import { readOpening } from './overview';
import { passageIndexer } from './passages';
import { hasSubject } from './question';
import { bestSentenceOf } from './quotes';
import { createSuggest } from './suggestions';
import { keepVectors } from './vectors';
import { noticeOf, spokenAnswer } from './wording';

const PATIENCE_MS = 30_000;
const KEYWORD_RESULTS = 5;
const STOPPED = fail('stopped', 'Stopped.');
const TOO_LONG = fail('tooLong', 'That question is too long. Ask it in a sentence or two.');

export type Ask = ReturnType<typeof createAsk>;

export function createAsk(core: Core, uses: { meetings: Meetings; names: Names }) {
  const { device, index, folder, queue } = core;
  core.addIndexer(passageIndexer);
  const vectors = keepVectors(core);
  const lookUp = createLookUp(core, vectors);

  /** Notes whose words or meaning an answer cannot draw on yet. */
  async function countUnread(): Promise<number> {
    const [processing] = await index.query<{ count: number }>(
      "SELECT count(*) AS count FROM notes WHERE status = 'processing' AND fault IS NULL",
    );
    const { done = 0, total = 0 } = folder.state.getState().progress ?? {};
    return total - done + (processing?.count ?? 0) + (await vectors.countWaiting());
  }

  async function conclude(findings: Findings, options: SayOptions): Promise<Partial<Answer>> {
    const { question, found, likely, close, overview } = findings;
    const quote = (notes: typeof found) =>
      notes.map((each) => bestSentenceOf(each, question.terms));
    if (overview) return { outcome: 'answered', ...overview };
    if (found.length === 0 || options.signal?.aborted) return { close: quote(close) };

    const retrieved = found.map(({ summary }) => summary);
    options.onReading?.(retrieved);
    const patience = options.patienceMs ?? PATIENCE_MS;
    const replied = await within(device.clock, patience, askModel(device, findings, options));
    if (!replied?.ok) {
      const sources = quote(likely.slice(0, KEYWORD_RESULTS));
      return { outcome: 'keywords', retrieved, sources, notice: noticeOf(replied) };
    }
    if (replied.value.sources.length > 0)
      return { outcome: 'answered', retrieved, ...replied.value };
    // Whatever the model makes of "what is this about", the note itself is saved.
    const [chosen] =
      options.aboutNoteId && question.section === 'summary' && !hasSubject(question) ? found : [];
    if (chosen) return { outcome: 'answered', ...readOpening(chosen) };
    return { retrieved, close: quote(likely.slice(0, CLOSE_NOTES)) };
  }

  async function reply(text: string, options: SayOptions): Promise<Reply> {
    const [findings, unread] = await Promise.all([lookUp(text, options), countUnread()]);
    const answer: Answer = {
      outcome: 'nothing',
      thread: findings.thread,
      unread,
      heading: null,
      notice: null,
      statements: [],
      sources: [],
      close: [],
      retrieved: [],
      ...(await conclude(findings, options)),
    };
    return { did: 'ask', text: spokenAnswer(answer), answer };
  }

  /** It only reads: nothing that a note or the model says can set off an action. */
  async function answer(text: string, options: SayOptions): Promise<Reply> {
    const { signal } = options;
    if (estimateTokens(text) > QUESTION_ROOM) return refusal('ask', TOO_LONG);
    if (signal?.aborted) return refusal('ask', STOPPED);
    const stopped = new Promise<Reply>((resolve) =>
      signal?.addEventListener('abort', () => resolve(refusal('ask', STOPPED))),
    );
    return queue.holdFor(() => Promise.race([stopped, reply(text, options)]));
  }

  return { answer, lookUp, countUnread, suggest: createSuggest(core, uses) };
}
