import type { Notes } from '@/types/library';
import { succeed } from '@/types/result';
import { nameOf, numberedPath } from '../markdown/paths';
import { asEntry } from './ingest';
import { releaseMedia } from './media';
import type { TextRow } from './noteRows';
import type { Shelf } from './shelf';
import type { WritePath } from './writePath';

export const TRASH = '.trash';

export function createRemove(shelf: Shelf, writes: WritePath): Notes['remove'] {
  async function moveBeside(from: string, to: string): Promise<string> {
    for (let number = 1; ; number++) {
      const path = numberedPath(to, number);
      if (await shelf.vault().stat(path)) continue;
      await shelf.vault().move(from, path);
      return path;
    }
  }

  const putBack = (row: TextRow) => writes.putOne({ ...asEntry(row), previous: undefined });

  async function discard(row: TextRow): Promise<string | null> {
    await releaseMedia(shelf.device, row.id);
    // Index first: if the app dies between the two, the next scan finds the note whole.
    await shelf.catalog.drop([row]);
    if (row.fault === 'missing') return null;
    try {
      return await moveBeside(row.path, `${TRASH}/${nameOf(row.path)}.md`);
    } catch (error) {
      await putBack(row);
      throw error;
    }
  }

  return (id, options = {}) =>
    writes.runOn(id, options, async (row) => {
      const trashed = await discard(row);
      const restore = async () =>
        putBack({ ...row, path: trashed ? await moveBeside(trashed, row.path) : row.path });
      return succeed({ undo: () => writes.run({ underWay: true }, restore) });
    });
}
