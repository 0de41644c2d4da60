import type { Assistant, Reply } from '@/types/assistant';
import type { HandsFreeReply, VoicePurpose } from '@/types/handsFree';
import { fail, type Failure, type Result } from '@/types/result';
import type { Calendar } from '../calendar';
import type { Core } from '../core';
import { within } from '../lifecycle';
import type { Listen } from '../listen';
import type { Lock } from '../lock';
import type { Spending } from '../spending';
import { READ_ONLY } from '../subscription';
import type { Request } from './requests';

/** Counted from when it was said, since Siri may stop waiting after about ten seconds. */
const PATIENCE_MS = 8000;
/** A note may have been edited in another app while this one was closed. */
const SCAN_PATIENCE_MS = 2000;

const NO_PERIOD = fail('period', 'Ask about a time or a shop, such as “last month” or “at Lidl”.');
const NO_REMINDER = fail('reminder', 'Say what and when, such as “call Ana tomorrow at 5”.');

export interface Uses {
  assistant: Assistant;
  listen: Listen;
  calendar: Calendar;
  spending: Spending;
  lock: Lock;
}

export type Outcome = HandsFreeReply | Failure;

export const replyOf = (status: HandsFreeReply['status'], text: string): HandsFreeReply => ({
  status,
  text,
  sources: [],
});

const doneIf = (result: Result<unknown>, text: string): Outcome =>
  result.ok ? replyOf('done', text) : result;

const outcomeOf = ({ failure, resume, text, fact, answer }: Reply): Outcome =>
  failure ?? {
    status: resume ? 'asks' : 'done',
    // "Already remembered" would let a stranger test guesses on a locked phone.
    text: fact ? `Remembered: ${fact}` : text,
    sources: (answer?.sources ?? []).map(({ note, quote }) => ({
      title: note.title,
      quote: quote.text,
    })),
  };

/** Takes each request to the service that does it. Its id is the id of the note that it saves. */
export function createPerformer(
  { device, subscription, folder }: Core,
  { assistant, listen, calendar, spending, lock }: Uses,
  openVoiceSheet: (purpose: VoicePurpose) => void,
) {
  async function reading(answer: () => Promise<Outcome>): Promise<Outcome> {
    if (!subscription.isActive()) return READ_ONLY;
    const allowed = await lock.authorizeReading();
    return allowed.ok ? answer() : replyOf('needsApp', allowed.message);
  }

  async function startListening(): Promise<Outcome> {
    const { phase } = listen.state.getState();
    const isHalted = phase === 'paused' || phase === 'interrupted';
    const started: Result<unknown> = await (isHalted ? listen.resume() : listen.start());
    // Only a screen can ask for the permission.
    if (!started.ok && started.reason === 'denied') return replyOf('needsApp', started.message);
    return doneIf(started, phase === 'recording' ? 'Already listening.' : 'Listening.');
  }

  return async function perform(request: Request): Promise<Outcome> {
    const { id: noteId, at } = request;
    switch (request.action) {
      case 'ask':
        return reading(async () => {
          await within(device.clock, SCAN_PATIENCE_MS, folder.scanned());
          const patienceMs = Math.max(0, at + PATIENCE_MS - device.clock.now());
          return outcomeOf(
            (await spending.command(request.text, {})) ??
              (await calendar.agenda(request.text, {})) ??
              (await assistant.ask(request.text, { patienceMs })),
          );
        });

      case 'spending':
        return reading(async () => {
          const reply =
            (await spending.command(request.text, {})) ??
            (await spending.command(`how much did I spend ${request.text}`, {}));
          return reply ? outcomeOf(reply) : NO_PERIOD;
        });

      case 'remember':
      case 'remind': {
        const options = { noteId, saidAt: at };
        let reply =
          request.action === 'remember'
            ? await assistant.remember(request.text, options)
            : ((await calendar.command(request.text, options)) ??
              (await calendar.command(`remind me: ${request.text}`, options)));
        for (const answer of request.answers) {
          if (reply?.resume) reply = await reply.resume(answer, options);
        }
        return reply ? outcomeOf(reply) : NO_REMINDER;
      }

      case 'startListen':
        return startListening();

      case 'stopListen': {
        const stopped = await listen.stop();
        if (!stopped.ok) return stopped;
        return replyOf('done', stopped.value.remark ?? 'Stopped. The recording is saved.');
      }

      case 'logPayment': {
        const logged = await spending.logPayment(request.payment, { noteId, receivedAt: at });
        return doneIf(logged, 'The payment is logged.');
      }

      case 'done':
      case 'snooze':
        // It shows its own notification when it fails.
        await calendar.respond(request);
        return replyOf('done', '');

      case 'talk':
        openVoiceSheet(request.purpose);
        return replyOf('done', '');
    }
  };
}
