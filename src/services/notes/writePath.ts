import type { NotesFolder, WriteOptions, WriteResult } from '@/types/library';
import { fail, succeed } from '@/types/result';
import { encodeText, MAX_NOTE_BYTES, parseNoteFile } from '../markdown/noteFile';
import { storageFailure } from '../storageFailure';
import { READ_ONLY } from '../subscription';
import type { CatalogEntry } from './catalog';
import { isMidSave, readFile } from './ingest';
import { FAULT_WORDS, selectTexts, type TextRow } from './noteRows';
import type { Shelf } from './shelf';

export const GONE = fail('gone', 'This note has been deleted.');
const TOO_LARGE = fail(
  'tooLarge',
  'A note can hold 5 MB at most. Move some of it to another note.',
);

export const unreadable = (row: Pick<TextRow, 'fault'>) =>
  fail('unreadable', FAULT_WORDS[row.fault ?? 'unreadable']);

export type WritePath = ReturnType<typeof createWritePath>;

/** Every change to the vault goes through here: entitlement, whole-or-absent file, index, event. */
export function createWritePath(shelf: Shelf, folder: NotesFolder, isSubscribed: () => boolean) {
  const { index, catalog, device, inTurn } = shelf;
  /** Set when a write broke off, and so may have left the index behind the files. */
  let needsRescan = false;

  const rowOf = async (id: string) => (await selectTexts(index, 'WHERE id = ?', [id]))[0];

  async function putOne(entry: CatalogEntry): Promise<WriteResult> {
    const [note] = await catalog.put([entry]);
    return note ? succeed(note) : GONE;
  }

  /** Checks the file and indexes an edit made outside. Call it in turn. */
  async function currentRow(id: string): Promise<TextRow | undefined> {
    const row = await rowOf(id);
    if (!row) return undefined;
    const file = await shelf.vault().stat(row.path);
    const reading = file && (await readFile(shelf.vault(), file));
    const isAnotherNote = reading?.content.id && reading.content.id !== row.fileId;
    if (!reading || isAnotherNote) return { ...row, fault: 'missing' };
    if (reading.fault) return { ...row, fault: reading.fault };
    if (isMidSave(reading, row, device.clock.now())) return row;
    if (reading.content.text === row.text && !row.fault) return row;
    await putOne({ ...reading, id, previous: row });
    return rowOf(id);
  }

  /** Writes a note's file and indexes it. Call it in turn. */
  async function store(
    id: string,
    path: string,
    text: string,
    replacing?: Pick<CatalogEntry, 'previous' | 'onWritten'>,
  ) {
    // No character takes less than a byte, so a huge text is refused without encoding it.
    const bytes = text.length > MAX_NOTE_BYTES ? null : encodeText(text);
    if (!bytes || bytes.length > MAX_NOTE_BYTES) return TOO_LARGE;
    const file = await shelf.vault().write(path, bytes);
    return putOne({ id, file, content: parseNoteFile(path, text), ...replacing });
  }

  async function guarded<Value>(
    { underWay }: WriteOptions,
    work: () => Promise<WriteResult<Value>>,
  ): Promise<WriteResult<Value>> {
    if (!underWay && !isSubscribed()) return READ_ONLY;
    if (needsRescan) await folder.rescan();
    needsRescan = false;
    try {
      return await work();
    } catch (error) {
      needsRescan = true;
      return storageFailure(error);
    }
  }

  const run = <Value>(options: WriteOptions, work: () => Promise<WriteResult<Value>>) =>
    guarded(options, () => inTurn(work));

  /** As `run`, on the note as its file now stands. */
  const runOn = <Value>(
    id: string,
    options: WriteOptions,
    work: (row: TextRow) => Promise<WriteResult<Value>>,
  ) =>
    guarded<Value>(options, async () => {
      const inPlace = await inTurn(async () => {
        const row = await currentRow(id);
        return row && row.fault !== 'missing' ? work(row) : null;
      });
      if (inPlace) return inPlace;
      // It may have been renamed outside, or the index may be being rebuilt.
      await folder.rescan();
      return inTurn(async () => {
        const row = await currentRow(id);
        return row ? work(row) : GONE;
      });
    });

  return { run, runOn, rowOf, currentRow, store, putOne };
}
