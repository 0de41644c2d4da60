import type { AppFiles } from '@/types/storage';
import type { Clock } from '@/types/system';
import { addressOf, bytesAt } from './addresses';
import { describeFile, type Disk } from './disk';

const ROOT = 'support/';
const ROOM_TO_SPARE = 32 * 1024 ** 3;
const NOTHING = new Uint8Array();

export function createFiles(disk: Disk, clock: Clock): AppFiles {
  const write = (path: string, bytes: Uint8Array) =>
    disk.write({ path: ROOT + path, bytes, modifiedAt: clock.now() });

  function bytesOf(path: string) {
    const entry = disk.get(ROOT + path);
    if (!entry) throw new Error(`No such file: ${path}`);
    return entry.bytes;
  }

  function splice(path: string, old: Uint8Array, offset: number, bytes: Uint8Array) {
    const joined = new Uint8Array(Math.max(old.length, offset + bytes.length));
    joined.set(old);
    joined.set(bytes, offset);
    return write(path, joined);
  }

  const below = (folder: string) => disk.below(folder ? `${ROOT}${folder}/` : ROOT);

  return {
    write: async (path, bytes) => write(path, bytes.slice()),
    uriOf: (path) => addressOf(disk.get(ROOT + path)?.bytes ?? NOTHING),
    list: async (folder) => below(folder).map((entry) => describeFile(entry, ROOT)),
    async stat(path) {
      const entry = disk.get(ROOT + path);
      return entry ? describeFile(entry, ROOT) : null;
    },
    read: async (path, range) =>
      bytesOf(path).slice(range?.offset, range && range.offset + range.length),
    async append(path, bytes) {
      const old = disk.get(ROOT + path)?.bytes ?? NOTHING;
      await splice(path, old, old.length, bytes);
    },
    overwrite: async (path, offset, bytes) => splice(path, bytesOf(path), offset, bytes),
    copyIn: async (uri, path) => write(path, bytesAt(uri)),
    move: (from, to) => disk.move(ROOT + from, ROOT + to),
    remove: (path) => disk.remove([ROOT + path, ...below(path).map((entry) => entry.path)]),
    freeBytes: async () => (disk.isFull ? 0 : ROOM_TO_SPARE),
  };
}
