import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

/** State that a service owns and others watch; screens read it with zustand's `useStore`. */
export type Watchable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface Signal<Event = void> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export interface Emitter<Event = void> extends Signal<Event> {
  emit(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
