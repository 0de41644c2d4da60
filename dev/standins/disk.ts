import { StorageError, type StoredFile } from '@/types/storage';

export interface DiskEntry {
  path: string;
  bytes: Uint8Array;
  modifiedAt: number;
}

/** Stores a set of changes whole, so that they outlive the page. */
export type Persist = (written: DiskEntry[], removed: string[]) => Promise<void>;

export type Disk = ReturnType<typeof createDisk>;

const keyOf = (path: string) => path.normalize('NFC').toLowerCase();

/** A file system in memory. Like a phone's shared storage, it ignores case in names. */
export function createDisk(initial: DiskEntry[] = [], persist?: Persist) {
  const entries = new Map(initial.map((entry) => [keyOf(entry.path), entry]));

  async function change(written: DiskEntry[], removed: string[] = []) {
    for (const path of removed) entries.delete(keyOf(path));
    const named = written.map((entry) => ({ ...entry, path: get(entry.path)?.path ?? entry.path }));
    for (const entry of named) entries.set(keyOf(entry.path), entry);
    await persist?.(named, removed);
  }

  const get = (path: string) => entries.get(keyOf(path));

  return {
    isFull: false,
    get,
    below: (prefix: string) => [...entries.values()].filter(({ path }) => path.startsWith(prefix)),
    async write(...written: DiskEntry[]) {
      if (this.isFull) throw new StorageError('full');
      await change(written);
    },
    remove: (paths: string[]) =>
      change(
        [],
        paths.flatMap((path) => get(path)?.path ?? []),
      ),
    async move(from: string, to: string) {
      const entry = get(from);
      if (!entry || get(to)) throw new Error(`Cannot move ${from} to ${to}`);
      await change([{ ...entry, path: to }], [entry.path]);
    },
  };
}

export const describeFile = ({ path, bytes, modifiedAt }: DiskEntry, root: string): StoredFile => ({
  path: path.slice(root.length),
  size: bytes.length,
  modifiedAt,
});
