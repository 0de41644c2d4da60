import type { Index, Indexer, JobKind } from '@/types/queue';
import { LIST, list } from '../index/lists';
import { selectTexts, toNote } from '../notes/noteRows';

const REDO_PAGE = 100;

/** The queue's durable side: a row for each note and each kind of job that it still wants. */
export function createJobTable(index: Index, kinds: readonly JobKind[]) {
  const indexer: Indexer = {
    add: (sql, notes) =>
      sql.runEach(
        'INSERT INTO jobs (key, name, revision) VALUES (?, ?, ?)',
        kinds.flatMap((kind) =>
          notes.filter(kind.isWanted).map((note) => [note.key, kind.name, note.revision]),
        ),
      ),
    async remove(sql, keys) {
      await sql.query(`DELETE FROM jobs WHERE key IN ${LIST}`, [list(keys)]);
    },
  };

  return {
    indexer,

    /** The most recently changed note that waits for this kind. */
    async next(name: string, skippedRevisions: number[]) {
      const [row] = await selectTexts(
        index,
        `WHERE key = (SELECT key FROM jobs WHERE name = ? AND revision NOT IN ${LIST}
                      ORDER BY revision DESC LIMIT 1)`,
        [name, list(skippedRevisions)],
      );
      return row ? toNote(row) : null;
    },

    /** A job queued again by a later change stays. */
    async finish(name: string, revision: number) {
      await index.transaction((sql) =>
        sql.query('DELETE FROM jobs WHERE name = ? AND revision = ?', [name, revision]),
      );
    },

    async count(name: string) {
      const [row] = await index.query<{ count: number }>(
        'SELECT count(*) AS count FROM jobs WHERE name = ?',
        [name],
      );
      return row?.count ?? 0;
    },

    async refill(kind: JobKind) {
      for (let after: number | undefined = 0; after !== undefined;) {
        const page = `WHERE key > ? AND fault IS NULL ORDER BY key LIMIT ${REDO_PAGE}`;
        const rows = await selectTexts(index, page, [after]);
        const wanted = rows.map(toNote).filter(kind.isWanted);
        await index.transaction((sql) =>
          sql.query(
            `INSERT OR IGNORE INTO jobs SELECT key, ?, revision FROM notes WHERE revision IN ${LIST}`,
            [kind.name, list(wanted.map(({ revision }) => revision))],
          ),
        );
        after = rows.at(-1)?.key;
      }
    },
  };
}
