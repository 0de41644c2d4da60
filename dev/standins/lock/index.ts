import type { LockDevice } from '@/types/lock';
import type { BaseStandIns } from '../base';

export const createLockStandIns = (_base: BaseStandIns) => ({}) satisfies LockDevice;
