import type { HandsFreeDevice } from '@/types/handsFree';
import type { BaseStandIns } from '../base';

export const createHandsFreeStandIns = (_base: BaseStandIns) => ({}) satisfies HandsFreeDevice;
