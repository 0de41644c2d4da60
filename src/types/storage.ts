export type StorageFault = 'unreachable' | 'full' | 'notDownloaded';

/** Thrown by the vault and the app's files for the faults that have words of their own. */
export class StorageError extends Error {
  constructor(readonly fault: StorageFault) {
    super(`Storage fault: ${fault}`);
  }
}

export interface StoredFile {
  path: string;
  size: number;
  /** Milliseconds since the epoch; 0 when the folder does not say. */
  modifiedAt: number;
}

/** The folder of Markdown files. Paths are relative, with `/`. Names may be case-insensitive. */
export interface Vault {
  /**
   * Every file below `folder` (the root by default), skipping names that start with a dot.
   * An absent subfolder is empty, an absent root is `unreachable`. Cloud placeholders are listed
   * under their real names.
   */
  list(folder?: string): Promise<StoredFile[]>;
  stat(path: string): Promise<StoredFile | null>;
  /** Null when absent. A cloud placeholder starts to download and throws `notDownloaded`. */
  read(path: string): Promise<Uint8Array | null>;
  /** Whole or not at all, creating folders as needed. */
  write(path: string, bytes: Uint8Array): Promise<StoredFile>;
  /** Creates folders as needed, and throws rather than overwrite. */
  move(from: string, to: string): Promise<void>;
  /** Removes one file; an absent one is no error. */
  remove(path: string): Promise<void>;
  /** An address that `<Image>` can show. */
  uriOf(path: string): Promise<string | null>;
}

export interface PickedFolder {
  /** Reopens the folder after a restart: a bookmark on iOS, a tree URI on Android. */
  handle: string;
  name: string;
}

/** Null is the app's own folder. */
export type VaultLocation = PickedFolder | null;

export interface Vaults {
  open(location: VaultLocation): Vault;
  /** Null when the user cancels. */
  pickFolder(): Promise<PickedFolder | null>;
  /** Gives up access to every folder that was ever picked. */
  forgetPickedFolders(): Promise<void>;
}

/** The app's own storage: recordings, pictures and waiting requests. Paths are relative. */
export interface AppFiles {
  /** An address for `<Image>` and for native code. */
  uriOf(path: string): string;
  /** Every file below `folder`; an absent folder is empty. */
  list(folder: string): Promise<StoredFile[]>;
  stat(path: string): Promise<StoredFile | null>;
  /** Throws when absent. A range past the end gives what there is. */
  read(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  /** Whole or not at all, creating folders as needed. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file and its folders as needed. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  overwrite(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Copies in a file from outside (picked, shared, or in the photo library), whole or not at all. */
  copyIn(uri: string, path: string): Promise<void>;
  /** Creates folders as needed, and throws rather than overwrite. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it; `''` is everything. An absent one is no error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export type SqlValue = string | number | Uint8Array | null;

export interface Sql {
  /** One statement with `?` parameters. Writes use it too, with `RETURNING` where they need rows. */
  query<Row = never>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** One statement, prepared once and run for each set of parameters. */
  runEach(sql: string, paramSets: readonly (readonly SqlValue[])[]): Promise<void>;
  /** Several statements without parameters. */
  runScript(sql: string): Promise<void>;
}

export interface DatabaseFile {
  /** The one connection. */
  open(): Promise<Sql>;
  /** Closes the connection and deletes the file. */
  destroy(): Promise<void>;
}

export interface KeyValueStore {
  loadAll(): Promise<Record<string, string>>;
  set(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}
