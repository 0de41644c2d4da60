export type HandsFreeDevice = Record<never, never>;
