import { millisecondsInDay } from 'date-fns/constants';
import type { BaseDevice } from '@/types/device';
import type { NoteFields } from '@/types/note';
import type { Index } from '@/types/queue';
import type { StoredFile } from '@/types/storage';
import type { Shelf } from './shelf';

export const MEDIA_ROOT = 'media';
const DELETED = 'deleted';
/** Long enough for a note fetched back out of `.trash` to still have its recording. */
const KEPT_AFTER_DELETION = 30 * millisecondsInDay;

/** Where a note's recordings, pictures and files go, in the app's own storage. */
export const mediaFolderOf = (noteId: string) => `${MEDIA_ROOT}/${noteId}`;

/** Paths come from front matter that anyone can edit, so none may lead out of the media folders. */
export const isMediaPath = (path: unknown): path is string =>
  typeof path === 'string' && /^media\/[\w-]+(\/(?!\.)[^/\\]+)+$/.test(path);

export const imagesOf = ({ images }: NoteFields): string[] =>
  Array.isArray(images) ? images.filter(isMediaPath) : [];

export const ownerOfMedia = (path: string) => path.split('/')[1] ?? '';

/** An unzipped export has its media beside the notes; the app's own storage takes a copy. */
export async function adoptMedia({ device, index, vault }: Shelf, listing: StoredFile[]) {
  for (const { path } of listing.filter((file) => isMediaPath(file.path))) {
    if (await device.files.stat(path)) continue;
    const id = ownerOfMedia(path);
    const users = await index.query(
      'SELECT 1 FROM notes JOIN texts USING (key) WHERE id = ? AND instr(fields, ?)',
      [id, mediaFolderOf(id)],
    );
    const uri = users.length > 0 ? await vault().uriOf(path) : null;
    if (uri) await device.files.copyIn(uri, path);
  }
}

export async function releaseMedia({ files }: BaseDevice, noteId: string): Promise<void> {
  if ((await files.list(mediaFolderOf(noteId))).length === 0) return;
  await files.write(`${DELETED}/${noteId}`, new Uint8Array());
}

/** Whether a note that had media was deleted lately. */
export const wasDeleted = async ({ files }: BaseDevice, noteId: string) =>
  (await files.stat(`${DELETED}/${noteId}`)) !== null;

export async function sweepReleasedMedia({ files, clock }: BaseDevice, index: Index) {
  for (const marker of await files.list(DELETED)) {
    if (clock.now() - marker.modifiedAt < KEPT_AFTER_DELETION) continue;
    const id = marker.path.slice(DELETED.length + 1);
    const users = await index.query('SELECT 1 FROM notes WHERE file_id = ? LIMIT 1', [id]);
    if (users.length === 0) await files.remove(mediaFolderOf(id));
    await files.remove(marker.path);
  }
}
