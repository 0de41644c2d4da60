import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import type { BaseDevice } from '@/types/device';
import type { Authentication, LockDevice } from '@/types/lock';
import { nativeLock } from '../../../modules/lock';

const OUTCOMES: Partial<Record<LocalAuthenticationError, Authentication>> = {
  lockout: 'lockedOut',
  // With the passcode as fallback, these two mean that the phone has no screen lock at all.
  not_enrolled: 'noPasscode',
  passcode_not_set: 'noPasscode',
};

export const createLockDevice = ({ lifecycle }: BaseDevice): LockDevice => ({
  guard: {
    async authenticate(promptMessage) {
      if (!lifecycle.getState().inFront) return 'cannotAsk';
      // Android rejects when there is no activity to show the prompt on.
      const result = await authenticateAsync({ promptMessage }).catch(() => null);
      if (!result) return 'cannotAsk';
      if (result.success) return 'passed';
      return OUTCOMES[result.error] ?? 'failed';
    },
    uptime: () => nativeLock.uptime(),
    hideFromAppSwitcher: (isHidden) => nativeLock.hideFromAppSwitcher(isHidden),
  },
});
