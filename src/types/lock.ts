export type LockDevice = Record<never, never>;
