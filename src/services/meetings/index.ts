import type { Core } from '../core';
import { createMeetingFiles } from './file';

export type Meetings = ReturnType<typeof createMeetings>;

export function createMeetings(core: Core) {
  return createMeetingFiles(core);
}
