import { millisecondsInDay } from 'date-fns/constants';
import type { BaseDevice } from '@/types/device';
import type { NoteFields } from '@/types/note';
import type { Index } from '@/types/queue';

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

export async function releaseMedia({ files }: BaseDevice, noteId: string): Promise<void> {
  if ((await files.list(mediaFolderOf(noteId))).length === 0) return;
  await files.write(`${DELETED}/${noteId}`, new Uint8Array());
}

export async function sweepReleasedMedia({ files, clock }: BaseDevice, index: Index) {
  for (const marker of await files.list(DELETED)) {
    if (clock.now() - marker.modifiedAt < KEPT_AFTER_DELETION) continue;
    const id = marker.path.slice(DELETED.length + 1);
    const users = await index.query('SELECT 1 FROM notes WHERE file_id = ? LIMIT 1', [id]);
    if (users.length === 0) await files.remove(mediaFolderOf(id));
    await files.remove(marker.path);
  }
}
