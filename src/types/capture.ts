export type CaptureDevice = Record<never, never>;
