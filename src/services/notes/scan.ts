import { chunk, partition } from 'es-toolkit/array';
import type { FolderState } from '@/types/library';
import type { FileFault } from '@/types/note';
import type { StoredFile } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { isNotePath } from '../markdown/paths';
import { asEntry, ingest, isPassingFault, type ScanSoFar } from './ingest';
import { adoptMedia } from './media';
import { selectTexts } from './noteRows';
import { isProbe } from './relocate';
import type { Shelf } from './shelf';
import { trackVanished, type Vanished } from './vanished';

/** Small enough that parsing a batch never holds up a tap or a save for long. */
const BATCH_FILES = 150;
const BATCH_BYTES = 200_000;
const KNOWN_PAGE = 2000;
/** FAT and some document providers keep times to the nearest two seconds. */
const COARSE_TIME_MS = 2000;

interface KnownFile extends StoredFile {
  key: number;
  readAt: number;
  fault: FileFault | null;
}

async function loadKnown({ index }: Shelf): Promise<KnownFile[]> {
  const known: KnownFile[] = [];
  for (;;) {
    const page = await index.query<KnownFile>(
      `SELECT key, path, size, modified_at AS modifiedAt, read_at AS readAt, fault
       FROM notes WHERE key > ? ORDER BY key LIMIT ${KNOWN_PAGE}`,
      [known.at(-1)?.key ?? 0],
    );
    known.push(...page);
    if (page.length < KNOWN_PAGE) return known;
  }
}

function needsReading({ size, modifiedAt }: StoredFile, known: KnownFile | undefined): boolean {
  if (!known || known.size !== size || known.modifiedAt !== modifiedAt) return true;
  const mayHideAnEdit = modifiedAt % 1000 === 0 && known.readAt - modifiedAt < COARSE_TIME_MS;
  return !modifiedAt || mayHideAnEdit || isPassingFault(known.fault);
}

function* inBatches(files: StoredFile[]) {
  let batch: StoredFile[] = [];
  let bytes = 0;
  for (const file of files) {
    batch.push(file);
    bytes += file.size;
    if (batch.length < BATCH_FILES && bytes < BATCH_BYTES) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function settleVanished(shelf: Shelf, vanished: Vanished, keys: number[], forget: boolean) {
  const { index, catalog } = shelf;
  const rows = await selectTexts(index, `WHERE key IN ${LIST}`, [list(keys)]);
  // A note saved or renamed here since the listing has not vanished.
  const gone = rows.filter((row) => {
    const listed = vanished.files.get(row.key);
    return listed?.path === row.path && listed.modifiedAt === row.modifiedAt;
  });
  if (forget) return catalog.drop(gone);
  // Sync tools rename by copying and then deleting, so a surviving copy becomes the note.
  const copies = await selectTexts(
    index,
    `WHERE file_id != id AND file_id IN ${LIST} AND fault IS NULL`,
    [list(gone.map(({ id }) => id))],
  );
  const heirs = new Map(
    copies.filter(({ key }) => !vanished.files.has(key)).map((copy) => [copy.fileId, copy]),
  );
  await catalog.drop([...heirs.values()]);
  await catalog.put(
    gone.flatMap((row) => {
      const heir = heirs.get(row.id);
      if (heir) return { ...asEntry(heir), id: row.id, previous: row };
      return row.fault === 'missing' ? [] : { ...asEntry(row), fault: 'missing' as const };
    }),
  );
}

/**
 * Brings the index in step with the folder known as `folderKey`, newest files first.
 * Returns whether it should look again soon.
 */
export async function scanVault(
  shelf: Shelf,
  folderKey: string,
  report: (progress: FolderState['progress']) => void,
): Promise<boolean> {
  const { index, catalog, inTurn } = shelf;
  const known = await loadKnown(shelf);
  const listing = await shelf.vault().list();
  const files = listing.filter(({ path }) => isNotePath(path));
  const [indexed] = await index.query<{ value: string }>(
    "SELECT value FROM meta WHERE name = 'folder'",
  );
  // Notes left behind in another folder are not missing.
  const isOtherFolder = indexed?.value !== folderKey;
  const recordFolder = () =>
    index.transaction((sql) =>
      sql.query("INSERT OR REPLACE INTO meta VALUES ('folder', ?)", [folderKey]),
    );
  // So that a first scan that is cut short goes on from where it stopped.
  if (isOtherFolder && known.length === 0) await recordFolder();

  const listed = new Set(files.map(({ path }) => path));
  const [inPlace, lost] = partition(
    known,
    ({ path, fault }) => !isOtherFolder && listed.has(path) && fault !== 'missing',
  );
  const knownByPath = new Map(inPlace.map((file) => [file.path, file]));
  const vanished = trackVanished(index, lost);
  const stale = files
    .filter((file) => needsReading(file, knownByPath.get(file.path)))
    .sort((a, b) => b.modifiedAt - a.modifiedAt || a.path.length - b.path.length);

  const topRevision = catalog.reserveRevisions(stale.length);
  const scan: ScanSoFar = { vanished, isOtherFolder, topRevision };
  await index.inBulk(async () => {
    let done = 0;
    for (const batch of inBatches(stale)) {
      report({ done, total: stale.length });
      if (done > 0) await shelf.activity.nextLull();
      await inTurn(() => ingest(shelf, batch, scan));
      done += batch.length;
    }
  });
  for (const keys of chunk([...vanished.files.keys()], BATCH_FILES)) {
    await inTurn(() => settleVanished(shelf, vanished, keys, isOtherFolder));
  }
  if (isOtherFolder) await recordFolder();
  await adoptMedia(shelf, listing);
  for (const { path } of listing) if (isProbe(path)) await shelf.vault().remove(path);
  return scan.hasLeftFileBehind ? scanVault(shelf, folderKey, report) : !!scan.isWaitingForFile;
}
