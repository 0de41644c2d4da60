import type { Core } from '../core';
import type { Names } from '../names';

export type Graph = ReturnType<typeof createGraph>;

export function createGraph(_core: Core, _uses: { names: Names }) {
  return {};
}
