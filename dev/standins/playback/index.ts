import type { PlaybackDevice } from '@/types/playback';
import type { BaseStandIns } from '../base';

export const createPlaybackStandIns = (_base: BaseStandIns) => ({}) satisfies PlaybackDevice;
