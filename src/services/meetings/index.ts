import type { Core } from '../core';

export type Meetings = ReturnType<typeof createMeetings>;

export function createMeetings(_core: Core) {
  return {};
}
