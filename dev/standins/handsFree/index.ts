import { omit } from 'es-toolkit/object';
import type { HandsFreeDevice, HandsFreeReply, ShownListening } from '@/types/handsFree';
import { createEmitter } from '@/types/signal';
import type { BaseStandIns } from '../base';

const PATIENCE_MS = 20_000;
const STORED_ACTIONS = ['remember', 'remind', 'logPayment', 'done', 'snooze'];

export interface SentRequest {
  action: string;
  answers?: string[];
  [field: string]: unknown;
}

function createRequests({ keep, clock, newId }: BaseStandIns) {
  const stored = keep<Record<string, string>>('requests', {});
  const passing = new Map<string, string>();
  const callers = new Map<string, (reply: HandsFreeReply | null) => void>();
  const arrived = createEmitter();

  async function reply(id: string, reply: HandsFreeReply | null) {
    passing.delete(id);
    callers.get(id)?.(reply);
    return callers.delete(id);
  }

  return {
    arrived,
    reply,
    waiting: async () => ({ ...stored.getState(), ...Object.fromEntries(passing) }),
    forget: async (id: string) => stored.setState(omit(stored.getState(), [id]), true),

    /** As an intent or a tile does. Null when the app does not answer in time. */
    send: (request: SentRequest) =>
      new Promise<HandsFreeReply | null>((resolve) => {
        const id = newId();
        const json = JSON.stringify({ ...request, at: clock.now() });
        if (STORED_ACTIONS.includes(request.action)) stored.setState({ [id]: json });
        else passing.set(id, json);
        callers.set(id, resolve);
        clock.after(PATIENCE_MS, () => reply(id, null));
        arrived.emit();
      }),
  };
}

export function createHandsFreeStandIns(base: BaseStandIns) {
  const requests = createRequests(base);
  const token = base.keep<string | null>('paymentToken', null);
  /** What the control and the Live Activity show. Like them, it outlives the app. */
  const lockScreen = base.keep('lockScreen', {
    shown: 'idle' as ShownListening,
    elapsedMs: 0,
    asOf: 0,
  });

  const device = {
    requests,
    showListening: async (shown: ShownListening, elapsedMs: number) =>
      lockScreen.setState({ shown, elapsedMs, asOf: base.clock.now() }),
    paymentReceiver: {
      token: token.getState,
      setToken: async (next: string | null) => token.setState(next, true),
    },
  } satisfies HandsFreeDevice;
  return { ...device, lockScreen };
}
