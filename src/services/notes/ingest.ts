import { partition } from 'es-toolkit/array';
import type { FileFault } from '@/types/note';
import { StorageError, type StoredFile, type Vault } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { decodeText, MAX_NOTE_BYTES, parseNoteFile, type NoteFile } from '../markdown/noteFile';
import { isNotePath } from '../markdown/paths';
import type { CatalogEntry } from './catalog';
import { selectTexts, type TextRow } from './noteRows';
import type { Shelf } from './shelf';
import type { Vanished } from './vanished';

/** Some editors empty a file and then write it. One emptied longer ago than this was meant. */
export const MID_SAVE_MS = 10_000;

export interface Reading {
  file: StoredFile;
  content: NoteFile;
  fault?: FileFault;
}

export interface ScanSoFar {
  vanished: Vanished;
  /** The next file's revision. It counts down, because the newest files come first. */
  topRevision: number;
  /** The index describes another folder, so a file at a known path is not that note. */
  isOtherFolder: boolean;
  /** A file was passed over because it is still being saved or downloaded. */
  isWaitingForFile?: boolean;
  /** A note turned up elsewhere, so the file at its old path is now unindexed. */
  hasLeftFileBehind?: boolean;
}

export async function readFile(vault: Vault, file: StoredFile): Promise<Reading | null> {
  const faulty = (fault: FileFault) => ({ file, fault, content: parseNoteFile(file.path, '') });
  if (file.size > MAX_NOTE_BYTES) return faulty('tooLarge');
  try {
    const bytes = await vault.read(file.path);
    if (!bytes) return null;
    const text = decodeText(bytes);
    return text === null ? faulty('notUtf8') : { file, content: parseNoteFile(file.path, text) };
  } catch (error) {
    if (!(error instanceof StorageError)) return faulty('unreadable');
    if (error.fault === 'notDownloaded') return faulty('notDownloaded');
    throw error;
  }
}

/** Throws for a file that cannot be read now, since it may be either. */
export async function isOurNote(vault: Vault, { path, size }: StoredFile): Promise<boolean> {
  const bytes = isNotePath(path) && size <= MAX_NOTE_BYTES ? await vault.read(path) : null;
  return !!bytes && parseNoteFile(path, decodeText(bytes) ?? '').id !== null;
}

export const isPassingFault = (fault: FileFault | null | undefined) =>
  fault === 'notDownloaded' || fault === 'unreadable';

export const isMidSave = ({ file, content, fault }: Reading, known: TextRow, now: number) =>
  !fault && !content.text && !!known.text && Math.abs(now - file.modifiedAt) < MID_SAVE_MS;

export const asEntry = (row: TextRow): CatalogEntry => ({
  id: row.id,
  file: { path: row.path, size: row.size, modifiedAt: row.modifiedAt },
  content: parseNoteFile(row.path, row.text),
  fault: row.fault ?? undefined,
  previous: row,
});

async function stillHoldsItsId(vault: Vault, row: TextRow, vanished: Vanished) {
  if (vanished.files.has(row.key)) return false;
  const reading = await readFile(vault, row);
  return !!reading && (reading.content.id === row.id || !reading.content.text);
}

/**
 * Reads files into the index, working out for each whether it is a known note (edited, renamed or
 * moved), a copy of one, or new. Notes that turn up leave `vanished`, and displaced ones join it.
 */
export async function ingest(shelf: Shelf, files: StoredFile[], scan: ScanSoFar): Promise<void> {
  const { vanished, topRevision, isOtherFolder } = scan;
  scan.topRevision -= files.length;
  const { index, catalog, device } = shelf;
  const vault = shelf.vault();
  const readings = await Promise.all(files.map((file) => readFile(vault, file)));
  const known = await selectTexts(
    index,
    `WHERE path IN ${LIST} OR id IN ${LIST} ORDER BY fault IS NOT 'missing'`,
    [
      list(files.map(({ path }) => path)),
      list(readings.flatMap((reading) => reading?.content.id ?? [])),
    ],
  );
  const byId = new Map(known.map((row) => [row.id, row]));
  const byPath = new Map(
    known
      .filter(({ key }) => !(isOtherFolder && vanished.files.has(key)))
      .map((row) => [row.path, row]),
  );
  const taken = new Set<string>();

  async function identify(reading: Reading, atPath: TextRow | undefined) {
    const { id } = reading.content;
    const holder = id ? byId.get(id) : undefined;
    // A note of ours is not taken over by another file of ours: it may have moved elsewhere.
    const isDisplaced = id && atPath?.fileId && atPath.fileId !== id;
    if (isDisplaced) vanished.add(atPath);
    const resident = isDisplaced ? undefined : atPath;
    const isCopy =
      id &&
      (taken.has(id) ||
        (holder && holder !== atPath && (await stillHoldsItsId(vault, holder, vanished))));
    if (id && !isCopy) {
      if (holder && resident && holder !== resident) vanished.add(resident);
      return { id, previous: holder ?? resident };
    }
    const previous = resident ?? (await vanished.findMoved(reading.file, reading.content.text));
    return { id: previous?.id ?? device.newId(), previous };
  }

  const entries: CatalogEntry[] = [];
  const unchanged: (StoredFile & { key: number })[] = [];
  // A file that carries a note's id has a better claim to it than one that has only its path.
  const byClaim = partition([...readings.entries()], ([, reading]) => !!reading?.content.id).flat();
  for (const [place, reading] of byClaim) {
    if (!reading) continue;
    const { file, content, fault } = reading;
    const row = byPath.get(file.path);
    const atPath = row && !taken.has(row.id) ? row : undefined;
    if (fault === 'notDownloaded') scan.isWaitingForFile = true;
    if (atPath && !atPath.fault && isPassingFault(fault)) continue;
    if (atPath && isMidSave(reading, atPath, device.clock.now())) {
      scan.isWaitingForFile = true;
      continue;
    }
    const { id, previous } = await identify(reading, atPath);
    taken.add(id);
    if (previous && !vanished.files.delete(previous.key) && previous !== atPath)
      scan.hasLeftFileBehind = true;
    const isSame = previous?.id === id && previous === atPath && previous.text === content.text;
    if (isSame && previous.fault === (fault ?? null))
      unchanged.push({ ...file, key: previous.key });
    else entries.push({ ...reading, id, previous, revision: topRevision - place });
  }
  await catalog.put(entries);
  await catalog.touch(unchanged);
}
