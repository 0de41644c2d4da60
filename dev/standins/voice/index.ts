import type { VoiceDevice } from '@/types/voice';
import type { BaseStandIns } from '../base';

export const createVoiceStandIns = (_base: BaseStandIns) => ({}) satisfies VoiceDevice;
