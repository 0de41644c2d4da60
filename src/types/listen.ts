export type ListenDevice = Record<never, never>;
