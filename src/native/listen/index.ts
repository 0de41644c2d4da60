import type { BaseDevice } from '@/types/device';
import type { ListenDevice } from '@/types/listen';

export const createListenDevice = (_base: BaseDevice): ListenDevice => ({});
