import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { VOICE_PURPOSES } from '@/types/handsFree';
import { isNoteId } from '../markdown/noteFile';

const request = <Action extends string, Fields extends z.ZodRawShape>(
  actions: [Action, ...Action[]],
  fields: Fields,
) => z.object({ action: z.enum(actions), at: z.number(), ...fields });

// Requests wait on disk across updates, so a shape here may gain fields but never change.
const requestSchema = z.discriminatedUnion('action', [
  request(['ask', 'spending'], { text: z.string() }),
  request(['remember', 'remind'], { text: z.string(), answers: z.array(z.string()).default([]) }),
  request(['startListen', 'stopListen'], {}),
  request(['logPayment'], { payment: z.record(z.string(), z.unknown()) }),
  request(['done', 'snooze'], { notificationId: z.string() }),
  request(['talk'], { purpose: z.enum(VOICE_PURPOSES) }),
]);

export type Request = z.infer<typeof requestSchema> & { id: string };

export function readRequest(id: string, json: string): Request | null {
  const [, value] = attempt((): unknown => JSON.parse(json));
  const parsed = requestSchema.safeParse(value);
  return parsed.success && isNoteId(id) ? { ...parsed.data, id } : null;
}
