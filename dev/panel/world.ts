import { createContext, use } from 'react';
import type { Services } from '@/services/createServices';
import type { StandInDevice } from '../standins';

export interface World {
  device: StandInDevice;
  services: Services;
}

export const WorldContext = createContext<World | null>(null);

export function useWorld(): World {
  const world = use(WorldContext);
  if (!world) throw new Error('A section must be mounted inside the panel.');
  return world;
}

/** Goes past onboarding and the Paywall, on a trial. */
export async function skipSetUp({ device, services }: World) {
  if (!services.subscription.isActive()) {
    device.billing.setEntitlement('trial');
    await services.subscription.refresh();
  }
  await services.isOnboarded.set(true);
}
