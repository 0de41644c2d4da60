import type { StandInDevice } from '../standins';

/** What a browser does better than the plain stand-in. */
export const listenInBrowser = (_device: StandInDevice): Partial<StandInDevice> => ({});
