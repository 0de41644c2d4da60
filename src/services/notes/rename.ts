import { z } from 'zod';
import type { WriteResult } from '@/types/library';
import { succeed } from '@/types/result';
import { findLinks, pickTarget, retargetLinks } from '../markdown/linkSyntax';
import { comparable, fileNameFor, folderOf, nameOf } from '../markdown/paths';
import type { Settings } from '../settings';
import { findFreePath } from './freePath';
import { asEntry, isPassingFault } from './ingest';
import { selectRows, toNote, type TextRow } from './noteRows';
import type { Shelf } from './shelf';
import type { WritePath } from './writePath';

const journalSchema = z.array(z.object({ id: z.string(), from: z.string() }));

export type Renamer = ReturnType<typeof createRenamer>;

export function createRenamer(shelf: Shelf, writes: WritePath, settings: Settings) {
  const { index } = shelf;
  /** Renames whose links may not all be mended yet; it outlives a kill. */
  const journal = settings.define('unfinishedRenames', journalSchema, []);

  /** False if a note that may link to it cannot be read just now. */
  async function mendLinks(from: string, to: string): Promise<boolean> {
    const name = comparable(nameOf(from));
    const namesakes = await selectRows(index, 'WHERE name = ?', [name]);
    const renamed = { path: from };
    const linkers = await selectRows(index, 'WHERE key IN (SELECT key FROM links WHERE name = ?)', [
      name,
    ]);
    let isFinished = true;
    for (const { id } of linkers) {
      const row = await writes.currentRow(id);
      if (isPassingFault(row?.fault)) isFinished = false;
      if (!row || row.fault) continue;
      const broken = findLinks(row.text).filter(
        ({ target }) => pickTarget(target, row.path, [...namesakes, renamed]) === renamed,
      );
      if (broken.length === 0) continue;
      const mended = retargetLinks(row.text, broken, nameOf(to));
      await writes.store(id, row.path, mended, { previous: row });
    }
    return isFinished;
  }

  async function finishJournal() {
    const unfinished = [];
    for (const { id, from } of journal.getState()) {
      const row = await writes.rowOf(id);
      if (row && row.path !== from && !(await mendLinks(from, row.path)))
        unfinished.push({ id, from });
    }
    if (journal.getState().length > 0) await journal.set(unfinished);
    return succeed(undefined);
  }

  async function rename(row: TextRow): Promise<WriteResult> {
    const name = fileNameFor(row.title);
    const fits = comparable(name) === comparable(nameOf(row.path));
    if (fits || row.fault || !row.fileId) return succeed(toNote(row));
    const { path } = await findFreePath(shelf, `${folderOf(row.path)}${name}.md`);
    await journal.set([...journal.getState(), { id: row.id, from: row.path }]);
    await shelf.vault().move(row.path, path);
    await writes.putOne({ ...asEntry({ ...row, path }), previous: row });
    await finishJournal();
    return succeed(toNote((await writes.rowOf(row.id)) ?? row));
  }

  return {
    /** Names a file of ours after its title, and mends the links to it. */
    nameAfterTitle: (id: string) => writes.runOn(id, { underWay: true }, rename),
    resume: () => writes.run({ underWay: true }, finishJournal),
  };
}
