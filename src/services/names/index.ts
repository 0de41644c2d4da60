import type { Core } from '../core';

export type Names = ReturnType<typeof createNames>;

export function createNames(_core: Core) {
  return {};
}
