import type { BaseDevice } from '@/types/device';
import type { CaptureDevice } from '@/types/capture';

export const createCaptureDevice = (_base: BaseDevice): CaptureDevice => ({});
