import type { Core } from '../core';
import type { Listen } from '../listen';

export type Voice = ReturnType<typeof createVoice>;

export function createVoice(_core: Core, _uses: { listen: Listen }) {
  return {};
}
