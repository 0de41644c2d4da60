import { File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { StorageError, type AppFiles } from '@/types/storage';
import { confined, openOwnFolder } from '../../modules/vault';

/** Both systems refuse writes somewhat before the last byte is used. */
const NEARLY_FULL_BYTES = 16 * 1024 ** 2;

const folder = openOwnFolder('files');

// The library's own join leaves brackets as they are, and Android then rejects the address.
const uriOf = (path: string) =>
  [folder.uri.replace(/\/$/, ''), ...confined(path).split('/').map(encodeURIComponent)].join('/');

function withHandle<Value>(file: File, mode: FileMode, work: (handle: FileHandle) => Value) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** The library has no code for a full disk, and its messages are in the phone's language. */
function noticingFullDisk(write: () => void) {
  try {
    write();
  } catch (error) {
    throw Paths.availableDiskSpace < NEARLY_FULL_BYTES ? new StorageError('full') : error;
  }
}

export const files: AppFiles = {
  uriOf,
  list: folder.list,
  stat: folder.stat,
  copyIn: folder.copyIn,
  move: folder.move,
  remove: folder.removeAll,
  write: async (path, bytes) => void (await folder.write(path, bytes)),
  freeBytes: async () => Paths.availableDiskSpace,

  async read(path, range) {
    const file = new File(uriOf(path));
    if (!range) return file.bytes();
    return withHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    });
  },

  async append(path, bytes) {
    const file = new File(uriOf(path));
    noticingFullDisk(() => {
      if (!file.exists) file.create({ intermediates: true });
      withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    });
  },

  async overwrite(path, offset, bytes) {
    const file = new File(uriOf(path));
    // Android would create it.
    if (!file.exists) throw new Error(`No such file: ${path}`);
    noticingFullDisk(() =>
      withHandle(file, FileMode.ReadWrite, (handle) => {
        handle.offset = offset;
        handle.writeBytes(bytes);
      }),
    );
  },
};
