import type { Unsubscribe } from './signal';

interface PlayRequest {
  /** In the app's own storage. */
  path: string;
  fromMs: number;
  speed: number;
}

export type PlayEvent =
  | { type: 'position'; ms: number }
  /** `interrupted`: the phone paused it, for a call or unplugged headphones. */
  | { type: 'ended' | 'interrupted' | 'failed' };

export interface PlaybackDevice {
  /** Plays one file. The function that it returns ends the sound and its events, and must be called. */
  playSound(request: PlayRequest, listener: (event: PlayEvent) => void): Unsubscribe;
}
