import { AppRegistry, Platform } from 'react-native';
import type { BaseDevice } from '@/types/device';
import type { HandsFreeDevice } from '@/types/handsFree';
import { handsFreeModule as native } from '../../../modules/hands-free';

/** As long as a caller may wait for its reply. */
const AWAKE_MS = 20_000;

export function createHandsFreeDevice({ clock }: BaseDevice): HandsFreeDevice {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) {
    // Requests come as events. The task is only there because timers run while it lasts.
    const stayAwake = () => new Promise<void>((resolve) => clock.after(AWAKE_MS, resolve));
    AppRegistry.registerHeadlessTask('StarkeptRequest', () => stayAwake);
  }

  return {
    requests: {
      arrived: {
        subscribe(listener) {
          const subscription = native.addListener('onRequest', listener);
          return () => subscription.remove();
        },
      },
      waiting: () => native.waiting(),
      reply: (id, reply) => native.reply(id, JSON.stringify(reply)),
      forget: (id) => native.forget(id),
    },
    showListening: (shown, elapsedMs) => native.showListening(shown, elapsedMs),
    paymentReceiver: isAndroid
      ? { token: () => native.paymentToken(), setToken: (token) => native.setPaymentToken(token) }
      : null,
  };
}
