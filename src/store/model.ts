import { useLive } from './live';

/** Undefined until the phone has answered. */
export const useModelAvailability = () =>
  useLive(['model'], ({ device }) => device.intelligence.checkAvailability(), {
    follows: 'nothing',
  }).data;
