import type { Result } from '@/types/result';
import { createEmitter } from '@/types/signal';

export interface ToastMessage {
  text: string;
  tone?: 'done' | 'failed';
  action?: { label: string; run(): void };
}

export const toasts = createEmitter<ToastMessage>();

export const showToast = toasts.emit;

/** Shows a failure's words, and says whether it succeeded. */
export function reportFailure<Outcome extends Result<unknown>>(
  result: Outcome,
): result is Extract<Outcome, { ok: true }> {
  if (!result.ok) showToast({ text: result.message, tone: 'failed' });
  return result.ok;
}
