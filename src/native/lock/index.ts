import type { BaseDevice } from '@/types/device';
import type { LockDevice } from '@/types/lock';

export const createLockDevice = (_base: BaseDevice): LockDevice => ({});
