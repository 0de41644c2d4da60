import type { Signal } from './signal';

export interface HandsFreeReply {
  /**
   * `kept`: it stays on disk, to be saved later.
   * `asks`: `text` is a question; send the request again with what the user says in `answers`.
   * `needsApp`: it can work once the app is open.
   */
  status: 'done' | 'kept' | 'asks' | 'needsApp' | 'refused';
  /** Fit to be spoken. */
  text: string;
  sources: { title: string; quote: string }[];
}

/** The one way in for Siri, controls, tiles, shortcuts and automations. */
export interface RequestBridge {
  arrived: Signal;
  /** Each request's JSON by its id. One that writes is on disk, and outlives the app. */
  waiting(): Promise<Record<string, string>>;
  /** False when nobody is there to hear it: the caller gave up, or cannot take a reply. */
  reply(id: string, reply: HandsFreeReply): Promise<boolean>;
  forget(id: string): Promise<void>;
}

export type ShownListening = 'idle' | 'recording' | 'paused';

/** Takes payments from automation apps, but only with the token. Null turns it off. */
export interface PaymentReceiver {
  token(): string | null;
  setToken(token: string | null): Promise<void>;
}

export interface HandsFreeDevice {
  requests: RequestBridge;
  /** Keeps the control and the Live Activity, or the tile, in step with Listen. */
  showListening(shown: ShownListening, elapsedMs: number): Promise<void>;
  /** Null on iOS, where a Wallet automation calls an intent. */
  paymentReceiver: PaymentReceiver | null;
}

export const VOICE_PURPOSES = ['ask', 'remember'] as const;

export type VoicePurpose = (typeof VOICE_PURPOSES)[number];
