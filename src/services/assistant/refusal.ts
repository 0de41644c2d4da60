import type { Reply } from '@/types/assistant';
import type { Failure } from '@/types/result';

/** The reply to a request that was not carried out. */
export const refusal = (did: Reply['did'], failure: Failure): Reply => ({
  did,
  text: failure.message,
  failure,
});

/** Whether something went wrong, rather than being called off by the user. */
export const wentWrong = ({ failure }: Reply) =>
  !!failure && failure.reason !== 'stopped' && failure.reason !== 'cancelled';
