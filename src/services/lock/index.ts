import type { Core } from '../core';

export type Lock = ReturnType<typeof createLock>;

export function createLock(_core: Core) {
  return {};
}
