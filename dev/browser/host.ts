import { clear, createStore, promisifyRequest, values } from 'idb-keyval';
import { createDisk, type DiskEntry, type Persist } from '../standins/disk';
import type { Host } from '../standins/host';
import { createBrowserDatabase } from './database';

const RESET_REQUESTED = 'reset';
const OTHER_TAB_WAIT_MS = 3000;

const files = createStore('starkept', 'disk');

const persist: Persist = (written, removed) =>
  files('readwrite', (store) => {
    for (const path of removed) store.delete(path);
    for (const entry of written) store.put(entry, entry.path);
    return promisifyRequest(store.transaction);
  });

/** The database's storage admits one tab, so a second one waits here until the first closes. */
function becomeTheOnlyTab(onWaiting: () => void) {
  const patience = setTimeout(onWaiting, OTHER_TAB_WAIT_MS);
  return new Promise<void>((granted) => {
    void navigator.locks.request('tab', () => new Promise(() => granted(clearTimeout(patience))));
  });
}

export async function openBrowserHost(onWaitingForOtherTab: () => void): Promise<Host> {
  await becomeTheOnlyTab(onWaitingForOtherTab);
  const database = createBrowserDatabase();
  if (sessionStorage.getItem(RESET_REQUESTED)) {
    localStorage.clear();
    await Promise.all([clear(files), database.destroy()]);
    sessionStorage.removeItem(RESET_REQUESTED);
  }
  return {
    database,
    disk: createDisk(await values<DiskEntry>(files), persist),
    memory: localStorage,
    realTime: Date.now,
    setTimer(run, ms) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  };
}

/** Kills the app with no warning, and launches it again. */
export const restart = () => location.replace('/');

/** Erases at the next launch, when nothing is left running that could write. */
export function reinstall() {
  sessionStorage.setItem(RESET_REQUESTED, 'yes');
  restart();
}
