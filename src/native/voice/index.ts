import type { BaseDevice } from '@/types/device';
import type { VoiceDevice } from '@/types/voice';

export const createVoiceDevice = (_base: BaseDevice): VoiceDevice => ({});
