import { createStore } from 'zustand/vanilla';
import type { PaymentReceiver } from '@/types/handsFree';
import { succeed, type Result } from '@/types/result';
import type { Watchable } from '@/types/signal';
import type { Core } from '../core';
import { storageFailure } from '../storageFailure';

/** Where an automation app sends its broadcast. */
export const PAYMENT_ADDRESS = {
  packageName: 'app.starkept',
  className: 'app.starkept.handsfree.PaymentReceiver',
  action: 'app.starkept.LOG_PAYMENT',
};

export function createPaymentSwitch({ device, wipeSteps }: Core, receiver: PaymentReceiver) {
  const token = createStore(() => receiver.token());

  async function setToken<Token extends string | null>(next: Token): Promise<Result<Token>> {
    try {
      await receiver.setToken(next);
    } catch (error) {
      return storageFailure(error);
    }
    token.setState(next, true);
    return succeed(next);
  }

  const turnOff = () => setToken(null);
  wipeSteps.push(turnOff);

  return {
    address: PAYMENT_ADDRESS,
    /** Null while it is off. */
    token: token as Watchable<string | null>,
    /** Makes a new token, and the old one stops working. */
    turnOn: () => setToken(device.newId()),
    turnOff,
  };
}
