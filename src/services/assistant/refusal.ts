import type { Reply } from '@/types/assistant';
import type { Failure } from '@/types/result';

/** The reply to a request that was not carried out. */
export const refusal = (did: Reply['did'], failure: Failure): Reply => ({
  did,
  text: failure.message,
  failure,
});
