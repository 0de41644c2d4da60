import { groupBy } from 'es-toolkit/array';
import type { Index } from '@/types/queue';
import type { StoredFile } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { nameOf } from '../markdown/paths';
import { selectTexts, type TextRow } from './noteRows';

export type Vanished = ReturnType<typeof trackVanished>;

/** Indexed notes whose files a scan has not found where they were. */
export function trackVanished(index: Index, lost: (StoredFile & { key: number })[]) {
  const files = new Map<number, StoredFile>(lost.map((file) => [file.key, file]));
  const bySize = groupBy(lost, ({ size }) => size);
  const byName = groupBy(lost, ({ path }) => `/${nameOf(path)}`);

  return {
    /** By key. A note that turns up is taken out. */
    files,

    /** A file with no id is the vanished one that had its text, or else its name. */
    async findMoved({ path, size }: StoredFile, text: string): Promise<TextRow | undefined> {
      const keys = [...(bySize[size] ?? []), ...(byName[`/${nameOf(path)}`] ?? [])]
        .map(({ key }) => key)
        .filter((key) => files.has(key));
      if (keys.length === 0) return undefined;
      const rows = await selectTexts(index, `WHERE key IN ${LIST} AND file_id IS NOT id`, [
        list(keys),
      ]);
      const hasText = (row: TextRow) => row.text === text;
      const namesakes = rows.filter((row) => nameOf(row.path) === nameOf(path));
      return namesakes.find(hasText) ?? rows.find(hasText) ?? namesakes[0];
    },
  };
}
