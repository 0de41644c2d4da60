import { createStore } from 'zustand/vanilla';
import type { Authentication, LockDevice } from '@/types/lock';
import type { BaseStandIns } from '../base';

export function createLockStandIns({ keep, clock }: BaseStandIns) {
  const biometrics = keep<{ outcome: Authentication }>('biometrics', { outcome: 'passed' });
  const seen = createStore(() => ({ prompts: 0, isHiddenFromSwitcher: false }));
  const guard = {
    biometrics,
    seen,
    uptime: clock.uptime,
    async authenticate(_reason: string) {
      seen.setState(({ prompts }) => ({ prompts: prompts + 1 }));
      return biometrics.getState().outcome;
    },
    hideFromAppSwitcher: async (isHiddenFromSwitcher: boolean) =>
      seen.setState({ isHiddenFromSwitcher }),
  };
  return { guard } satisfies LockDevice;
}
