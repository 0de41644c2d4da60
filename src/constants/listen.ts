export const listenSize = {
  /** With less room than this, the beacon moves beside the timer to leave some for the words. */
  roomyHeight: 620,
  beaconAtRest: 208,
  beaconBeside: 68,
  caret: 5,
  /** A reader this near the end of the transcript is taken to be following it. */
  followSlack: 32,
} as const;
