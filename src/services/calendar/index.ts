import type { Command } from '@/types/assistant';
import type { Core } from '../core';
import type { Meetings } from '../meetings';

export type Calendar = ReturnType<typeof createCalendar>;

export function createCalendar(_core: Core, _uses: { meetings: Meetings }) {
  return { command: (async () => null) as Command };
}
