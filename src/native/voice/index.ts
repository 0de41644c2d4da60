import type { BaseDevice } from '@/types/device';
import type { VoiceDevice } from '@/types/voice';
import { dictation } from './dictation';
import { speaker } from './speaker';

export const createVoiceDevice = (_base: BaseDevice): VoiceDevice => ({ dictation, speaker });
