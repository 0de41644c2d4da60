import { createStore } from 'zustand/vanilla';
import type { Assistant, Conversation, Exchange } from '@/types/assistant';
import { succeed } from '@/types/result';

const KEPT_EXCHANGES = 50;

export function createConversation(assistant: Assistant): Conversation {
  const state = createStore(() => ({ exchanges: [] as Exchange[] }));
  let underWay: AbortController | null = null;
  let lastId = 0;

  const stop = () => underWay?.abort();
  const change = (id: number, changes: Partial<Exchange>) =>
    state.setState(({ exchanges }) => ({
      exchanges: exchanges.map((each) => (each.id === id ? { ...each, ...changes } : each)),
    }));

  return {
    state,
    stop,

    async send(said, { as = 'say', aboutNoteId } = {}) {
      stop();
      const { signal } = (underWay = new AbortController());
      const id = ++lastId;
      const earlier = state.getState().exchanges.slice(1 - KEPT_EXCHANGES);
      state.setState({
        exchanges: [...earlier, { id, said, reading: [], reply: null, isUndone: false }],
      });
      const reply = await assistant[as](said, {
        aboutNoteId,
        signal,
        previous: earlier.at(-1)?.reply ?? undefined,
        onReading: (reading) => change(id, { reading }),
      });
      change(id, { reply });
      return reply;
    },

    async undo({ id, reply }) {
      const undone = (await reply?.undo?.()) ?? succeed(undefined);
      if (undone.ok) change(id, { isUndone: true });
      return undone;
    },

    clear() {
      stop();
      state.setState({ exchanges: [] });
    },
  };
}
