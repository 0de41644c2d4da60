import type { Core } from '../core';
import type { Meetings } from '../meetings';
import type { Names } from '../names';

export type Ask = ReturnType<typeof createAsk>;

export function createAsk(_core: Core, _uses: { meetings: Meetings; names: Names }) {
  return {};
}
