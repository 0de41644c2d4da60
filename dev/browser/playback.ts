import type { StandInDevice } from '../standins';

/** What a browser does better than the plain stand-in. */
export const playbackInBrowser = (_device: StandInDevice): Partial<StandInDevice> => ({});
