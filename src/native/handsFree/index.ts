import type { BaseDevice } from '@/types/device';
import type { HandsFreeDevice } from '@/types/handsFree';

export const createHandsFreeDevice = (_base: BaseDevice): HandsFreeDevice => ({});
