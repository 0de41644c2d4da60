import type { Index } from '@/types/queue';
import type { StoredFile } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { nameOf } from '../markdown/paths';
import { selectTexts, type TextRow } from './noteRows';

type KeyedFile = StoredFile & { key: number };

const traitsOf = ({ size, path }: StoredFile) => [size, nameOf(path)];

export type Vanished = ReturnType<typeof trackVanished>;

/** Indexed notes whose files a scan has not found where they were. */
export function trackVanished(index: Index, lost: KeyedFile[]) {
  const files = new Map<number, StoredFile>();
  /** Keys by a file's size, and by its name. */
  const likenesses = new Map<number | string, number[]>();

  function add(file: KeyedFile) {
    files.set(file.key, file);
    for (const trait of traitsOf(file)) {
      if (!likenesses.get(trait)?.push(file.key)) likenesses.set(trait, [file.key]);
    }
  }
  lost.forEach(add);

  return {
    add,
    /** By key. A note that turns up is taken out. */
    files,

    /** A file with no id is the vanished one that had its text, or else its name. */
    async findMoved(file: StoredFile, text: string): Promise<TextRow | undefined> {
      const keys = traitsOf(file)
        .flatMap((trait) => likenesses.get(trait) ?? [])
        .filter((key) => files.has(key));
      if (keys.length === 0) return undefined;
      const rows = await selectTexts(index, `WHERE key IN ${LIST} AND file_id IS NOT id`, [
        list(keys),
      ]);
      const hasText = (row: TextRow) => row.text === text;
      const namesakes = rows.filter((row) => nameOf(row.path) === nameOf(file.path));
      return namesakes.find(hasText) ?? rows.find(hasText) ?? namesakes[0];
    },
  };
}
