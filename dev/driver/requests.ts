import type { Services } from '@/services/createServices';
import type { Result } from '@/types/result';

/** Handlers by a request's `do`. What one throws becomes `{"error": …}`. */
export type Requests = Record<string, (services: Services, request: unknown) => Promise<object>>;

export function valueOf<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(result.message);
  return result.value;
}
