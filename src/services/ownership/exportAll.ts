import { lightFormat } from 'date-fns/lightFormat';
import { sumBy } from 'es-toolkit/math';
import { fail, succeed, type Result } from '@/types/result';
import type { StoredFile } from '@/types/storage';
import type { Core } from '../core';
import { MEDIA_ROOT, ownerOfMedia } from '../notes/media';
import { storageFailure } from '../storageFailure';
import { PIECE_BYTES, writeZip, type ZipEntry } from './zipFile';

export const EXPORT_FOLDER = 'export';
/** jszip writes no ZIP64, so an archive must stay under 4 GB and 65,535 files. */
const PART_BYTES = 2 * 1024 ** 3;
const PART_FILES = 60_000;

export interface ExportOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export function splitIntoParts<File extends StoredFile>(files: File[]): File[][] {
  const parts: File[][] = [];
  let bytes = 0;
  for (const file of files) {
    const part = parts.at(-1);
    bytes += file.size;
    if (part && part.length < PART_FILES && bytes <= PART_BYTES) {
      part.push(file);
    } else {
      parts.push([file]);
      bytes = file.size;
    }
  }
  return parts;
}

async function gatherEntries({ device: { files }, folder, index }: Core): Promise<ZipEntry[]> {
  await folder.scanned();
  const vault = folder.vault();
  const entries = new Map<string, ZipEntry>();
  for (const file of await vault.list()) {
    const readFrom = async (offset: number) => (offset === 0 ? vault.read(file.path) : null);
    entries.set(file.path, { ...file, readFrom });
  }
  // The media of deleted notes waits for a while, and is left out.
  const owners = await index.query<{ id: string }>('SELECT DISTINCT file_id AS id FROM notes');
  const living = new Set(owners.map(({ id }) => id));
  for (const file of await files.list(MEDIA_ROOT)) {
    const readFrom = (offset: number) => files.read(file.path, { offset, length: PIECE_BYTES });
    if (living.has(ownerOfMedia(file.path))) entries.set(file.path, { ...file, readFrom });
  }
  return [...entries.values()];
}

async function writeParts(
  core: Core,
  { signal, onProgress }: ExportOptions,
): Promise<Result<string[]>> {
  const { files, clock } = core.device;
  await files.remove(EXPORT_FOLDER);
  const entries = await gatherEntries(core);
  if (entries.length === 0) return fail('empty', 'There are no notes to export yet.');
  const total = sumBy(entries, ({ size }) => size);
  const lacking = total - (await files.freeBytes());
  if (lacking > 0) {
    const megabytes = Math.ceil(lacking / 1e6).toLocaleString('en');
    return fail('storage', `The export needs ${megabytes} MB more free space on this phone.`);
  }

  const parts = splitIntoParts(entries);
  const paths: string[] = [];
  let done = 0;
  for (const part of parts) {
    const numbering = parts.length > 1 ? `-part-${paths.length + 1}-of-${parts.length}` : '';
    const path = `${EXPORT_FOLDER}/Starkept-${lightFormat(clock.now(), 'yyyy-MM-dd')}${numbering}.zip`;
    await writeZip(core.device, path, part, (bytes) => {
      if (signal.aborted) throw new Error('Cancelled');
      onProgress((done += bytes) / total);
    });
    paths.push(path);
  }
  return succeed(paths);
}

/** Zips the vault and its media. The result is the zips' paths in the app's own storage. */
export async function exportAll(core: Core, options: ExportOptions): Promise<Result<string[]>> {
  try {
    // A job could otherwise replace a recording's chunks while they are being read.
    return await core.queue.holdFor(() => writeParts(core, options));
  } catch (error) {
    core.inBackground(core.device.files.remove(EXPORT_FOLDER));
    return options.signal.aborted
      ? fail('cancelled', 'The export was cancelled.')
      : storageFailure(error);
  }
}
