import type { Core } from '../core';
import type { Listen } from '../listen';

export type Capture = ReturnType<typeof createCapture>;

export function createCapture(_core: Core, _uses: { listen: Listen }) {
  return {};
}
