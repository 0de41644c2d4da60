import { z } from 'zod';
import type { Reply } from '@/types/assistant';
import type { Requests } from './requests';

const textOf = (request: unknown) => z.object({ text: z.string() }).parse(request).text;

function carriedOut(reply: Reply): Reply {
  if (reply.failure) throw new Error(reply.text);
  return reply;
}

export const askRequests: Requests = {
  async ask({ assistant }, request) {
    const { text, answer } = carriedOut(await assistant.ask(textOf(request)));
    return {
      outcome: answer?.outcome ?? 'answered',
      text,
      sources:
        answer?.sources.map(({ note, quote }) => ({ path: note.path, quote: quote.text })) ?? [],
      retrieved: answer?.retrieved.map(({ path }) => path) ?? [],
    };
  },

  async say({ assistant }, request) {
    const { did, text, note, dueAt } = carriedOut(
      await assistant.conversation.send(textOf(request)),
    );
    return { did, text, path: note?.path, dueAt: dueAt && new Date(dueAt).toISOString() };
  },
};
