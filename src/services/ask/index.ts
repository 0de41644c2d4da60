import type { Reply, SayOptions } from '@/types/assistant';
import type { Core } from '../core';
import type { Meetings } from '../meetings';
import type { Names } from '../names';

export type Ask = ReturnType<typeof createAsk>;

export function createAsk({ notes }: Core, _uses: { meetings: Meetings; names: Names }) {
  async function answer(question: string, _options: SayOptions): Promise<Reply> {
    const keywords = question.replace(/\b(wh\w+|how|is|are|the|my|did|do|i)\b/gi, '');
    const hits = await notes.search(keywords, { limit: 8 });
    const range = { start: 0, end: 0 };
    const sources = hits.map(({ note, snippet }) => ({
      note,
      quote: snippet,
      range,
      startMs: null,
    }));
    return {
      did: 'ask',
      text: sources[0]?.quote.text ?? 'Nothing saved about that yet.',
      answer: {
        ...{ thread: [question], statements: [], sources, close: [], notice: null },
        outcome: sources.length > 0 ? 'keywords' : 'nothing',
        retrieved: hits.map(({ note }) => note),
      },
    };
  }
  return { answer };
}
