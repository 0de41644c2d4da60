import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DatabaseFile } from '@/types/storage';
import type { Disk } from './disk';

/** What outlives the app, supplied by the browser or by Node. */
export interface Host {
  disk: Disk;
  database: DatabaseFile;
  memory: Pick<Storage, 'getItem' | 'setItem'>;
  /** The time before the clock is moved. Tests hold it still. */
  realTime(): number;

  setTimer(run: () => void, ms: number): () => void;
}

/** State of the world outside the app. It survives a restart, and the panel can watch it. */
export type Keep = <State>(key: string, initial: State) => StoreApi<State>;

export const keepIn =
  ({ memory }: Host): Keep =>
  <State>(key: string, initial: State) => {
    const kept = memory.getItem(key);
    const store = createStore<State>(() => (kept ? (JSON.parse(kept) as State) : initial));
    store.subscribe((state) => memory.setItem(key, JSON.stringify(state)));
    return store;
  };
