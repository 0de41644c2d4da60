import type { BaseDevice } from '@/types/device';
import type { PlaybackDevice } from '@/types/playback';

export const createPlaybackDevice = (_base: BaseDevice): PlaybackDevice => ({});
