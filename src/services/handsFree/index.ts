import type { Core } from '../core';
import type { Assistant } from '@/types/assistant';
import type { Listen } from '../listen';
import type { Calendar } from '../calendar';
import type { Spending } from '../spending';
import type { Lock } from '../lock';

export type HandsFree = ReturnType<typeof createHandsFree>;

export function createHandsFree(
  _core: Core,
  _uses: {
    assistant: Assistant;
    listen: Listen;
    calendar: Calendar;
    spending: Spending;
    lock: Lock;
  },
) {
  return {};
}
