import type { Command } from '@/types/assistant';
import type { Core } from '../core';

export type Spending = ReturnType<typeof createSpending>;

export function createSpending(_core: Core) {
  return { command: (async () => null) as Command };
}
