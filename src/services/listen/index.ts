import type { Core } from '../core';
import type { Meetings } from '../meetings';
import type { Names } from '../names';

export type Listen = ReturnType<typeof createListen>;

export function createListen(_core: Core, _uses: { meetings: Meetings; names: Names }) {
  return {};
}
