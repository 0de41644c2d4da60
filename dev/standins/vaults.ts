import { mapValues } from 'es-toolkit/object';
import { StorageError, type PickedFolder, type Vault, type VaultLocation } from '@/types/storage';
import type { Clock } from '@/types/system';
import { addressOf } from './addresses';
import { describeFile, type Disk } from './disk';
import type { Keep } from './host';

export const rootOf = (location: VaultLocation) =>
  location ? `folders/${location.handle}/` : 'documents/';

export function createVaults(disk: Disk, clock: Clock, keep: Keep) {
  const switches = keep('vaults', {
    reachable: true,
    /** By handle: false once the access that picking gave has been given up. */
    grants: {} as Record<string, boolean>,
    /** Paths that a cloud service has not downloaded. */
    placeholders: [] as string[],
    /** What the folder picker answers. */
    nextPick: { handle: 'My vault', name: 'My vault' } as PickedFolder | null,
  });

  function open(location: VaultLocation): Vault {
    const root = rootOf(location);
    function at(path: string) {
      const { reachable, grants } = switches.getState();
      if (!reachable || (location && grants[location.handle] === false))
        throw new StorageError('unreachable');
      const isLegal = (name: string) => name !== '..' && new Blob([name]).size <= 255;
      if (!path.split('/').every(isLegal)) throw new Error(`Illegal path: ${path}`);
      return root + path;
    }
    async function stat(path: string) {
      const entry = disk.get(at(path));
      return entry ? { ...describeFile(entry, root), path } : null;
    }
    return {
      stat,
      async list(folder) {
        const prefix = at(folder ? `${folder}/` : '');
        return disk
          .below(prefix)
          .filter(({ path }) => !/(^|\/)\./.test(path.slice(prefix.length)))
          .map((entry) => describeFile(entry, root));
      },
      async read(path) {
        if (switches.getState().placeholders.includes(path))
          throw new StorageError('notDownloaded');
        return disk.get(at(path))?.bytes ?? null;
      },
      async write(path, bytes) {
        const entry = { path: at(path), bytes, modifiedAt: clock.now() };
        await disk.write(entry);
        return describeFile(entry, root);
      },
      move: async (from, to) => disk.move(at(from), at(to)),
      remove: async (path) => disk.remove([at(path)]),
      async uriOf(path) {
        const entry = disk.get(at(path));
        return entry ? addressOf(entry.bytes) : null;
      },
    };
  }

  return {
    switches,
    open,
    async pickFolder() {
      const { nextPick, grants } = switches.getState();
      if (nextPick) switches.setState({ grants: { ...grants, [nextPick.handle]: true } });
      return nextPick;
    },
    forgetPickedFolders: async () =>
      switches.setState(({ grants }) => ({ grants: mapValues(grants, () => false) })),
  };
}
