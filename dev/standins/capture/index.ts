import type { CaptureDevice } from '@/types/capture';
import type { BaseStandIns } from '../base';

export const createCaptureStandIns = (_base: BaseStandIns) => ({}) satisfies CaptureDevice;
