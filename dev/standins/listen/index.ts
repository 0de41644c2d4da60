import type { ListenDevice } from '@/types/listen';
import type { BaseStandIns } from '../base';

export const createListenStandIns = (_base: BaseStandIns) => ({}) satisfies ListenDevice;
