import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { StorageError, type StoredFile, type Vault } from '@/types/storage';

/** A vault on a real folder. */
export function openFolderVault(root: string): Vault {
  function at(path: string) {
    if (!fs.existsSync(root)) throw new StorageError('unreachable');
    return join(root, path);
  }

  function describe(path: string): StoredFile | null {
    const stats = fs.statSync(at(path), { throwIfNoEntry: false });
    return stats?.isFile() ? { path, size: stats.size, modifiedAt: stats.mtimeMs } : null;
  }

  function listBelow(prefix: string): StoredFile[] {
    if (!fs.existsSync(at(prefix))) return [];
    return fs.readdirSync(at(prefix), { withFileTypes: true }).flatMap((entry) => {
      if (entry.name.startsWith('.')) return [];
      const path = prefix + entry.name;
      return entry.isDirectory() ? listBelow(`${path}/`) : (describe(path) ?? []);
    });
  }

  const makeRoomFor = (path: string) => fs.mkdirSync(dirname(at(path)), { recursive: true });

  return {
    list: async (folder) => listBelow(folder ? `${folder}/` : ''),
    stat: async (path) => describe(path),
    read: async (path) => (fs.existsSync(at(path)) ? fs.readFileSync(join(root, path)) : null),
    async write(path, bytes) {
      makeRoomFor(path);
      const unfinished = join(dirname(at(path)), `.${crypto.randomUUID()}`);
      fs.writeFileSync(unfinished, bytes);
      fs.renameSync(unfinished, at(path));
      return { path, size: bytes.length, modifiedAt: fs.statSync(at(path)).mtimeMs };
    },
    async move(from, to) {
      if (fs.existsSync(at(to))) throw new Error(`${to} exists`);
      makeRoomFor(to);
      fs.renameSync(at(from), at(to));
    },
    remove: async (path) => fs.rmSync(at(path), { force: true }),
    uriOf: async (path) => pathToFileURL(at(path)).href,
  };
}
