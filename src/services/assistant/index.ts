import type { Assistant, Command } from '@/types/assistant';
import type { Ask } from '../ask';
import type { Core } from '../core';
import type { Listen } from '../listen';

export function createAssistant(
  _core: Core,
  _uses: { ask: Ask; listen: Listen; commands: Command[] },
): Assistant {
  const ask = () => Promise.reject(new Error('The assistant is not built yet.'));
  return { say: ask, ask };
}
