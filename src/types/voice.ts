export type VoiceDevice = Record<never, never>;
