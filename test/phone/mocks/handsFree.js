import { mockNativeModule } from '../support/nativeModule';

const stored = new Map();
const callers = new Map();

mockNativeModule('StarkeptHandsFree', {
  waiting: async () => Object.fromEntries(stored),
  async reply(id, json) {
    callers.get(id)?.(JSON.parse(json));
    return callers.delete(id);
  },
  forget: async (id) => void stored.delete(id),
  showListening: async () => {},
  paymentToken: () => null,

  /** What an intent does. */
  send: (id, request) =>
    new Promise((resolve) => {
      stored.set(id, JSON.stringify({ ...request, at: Date.now() }));
      callers.set(id, resolve);
      globalThis.expo.modules.StarkeptHandsFree.emit('onRequest');
    }),
});
