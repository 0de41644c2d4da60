import { createStore } from 'zustand/vanilla';
import type { BaseDevice } from '@/types/device';
import type { OutsideFile, PermissionName, PermissionState } from '@/types/system';
import { createClock } from './clock';
import { createFiles } from './files';
import { keepIn, type Host, type Keep } from './host';
import { createVaults } from './vaults';

function createPermissions(keep: Keep) {
  const states = keep<Partial<Record<PermissionName, PermissionState>>>('permissions', {});
  const prompt = keep<{ answer: PermissionState }>('permissionPrompt', { answer: 'granted' });
  const check = async (name: PermissionName) => states.getState()[name] ?? 'undetermined';
  return {
    states,
    /** What the user says when the system asks. */
    prompt,
    check,
    async request(name: PermissionName) {
      const isNew = (await check(name)) === 'undetermined';
      if (isNew) states.setState({ [name]: prompt.getState().answer });
      return check(name);
    },
    async openSettings() {},
  };
}

function createSystemUi() {
  const log = createStore(() => ({
    copied: '',
    openedUrls: [] as string[],
    sharedPaths: [] as string[],
    /** What the file picker answers. */
    nextPick: [] as OutsideFile[],
  }));
  return {
    log,
    tapFeedback() {},
    copyText: async (copied: string) => log.setState({ copied }),
    openUrl: async (url: string) =>
      log.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] })),
    pickFiles: async (_mimeTypes: string[]) => log.getState().nextPick,
    shareFile: async (path: string, _mimeType: string) =>
      log.setState(({ sharedPaths }) => ({ sharedPaths: [...sharedPaths, path] })),
  };
}

export type BaseStandIns = ReturnType<typeof createBaseStandIns>;

export function createBaseStandIns(host: Host) {
  const keep = keepIn(host);
  const clock = createClock(host, keep);
  const keyValues = keep<Record<string, string>>('keyValues', {});
  const base = {
    clock,
    vaults: createVaults(host.disk, clock, keep),
    files: createFiles(host.disk, clock),
    database: host.database,
    keyValues: {
      loadAll: async () => keyValues.getState(),
      set: async (key: string, value: string) => keyValues.setState({ [key]: value }),
      clear: async () => keyValues.setState({}, true),
    },
    lifecycle: createStore<{ inFront: boolean }>(() => ({ inFront: true })),
    permissions: createPermissions(keep),
    systemUi: createSystemUi(),
    locale: () => ({ language: 'en-GB', currency: 'EUR' as string | null }),
    newId: (): string => crypto.randomUUID(),
  } satisfies BaseDevice;
  return { ...base, keep, disk: host.disk };
}
