export type PlaybackDevice = Record<never, never>;
