import type { Index } from '@/types/queue';
import { createEmitter } from '@/types/signal';
import type { DatabaseFile, Sql, SqlValue } from '@/types/storage';
import { createSerial } from '../serial';
import { MIGRATIONS } from './migrations';

/** Pages of the write-ahead log between two checkpoints. Every read waits for one under way. */
const LOG_PAGES = { usual: 300, inBulk: 3000 };
const checkpointEvery = (pages: number) => `PRAGMA wal_autocheckpoint = ${pages}`;

const isDamage = (error: unknown) =>
  /disk image is malformed|malformed database|not a database|corrupt|vtable constructor failed|unsupported file format|invalid fts5 file format/i.test(
    String(error),
  );

async function inTransaction<Value>(sql: Sql, work: (sql: Sql) => Promise<Value>): Promise<Value> {
  try {
    await sql.runScript('BEGIN');
    const value = await work(sql);
    await sql.runScript('COMMIT');
    return value;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one to report.
    await sql.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function connect(file: DatabaseFile): Promise<Sql> {
  const sql = await file.open();
  // A commit lost to a power cut is read again from the files.
  await sql.runScript(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; ${checkpointEvery(LOG_PAGES.usual)}`,
  );
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) return startAfresh(file);
  for (const [place, migration] of MIGRATIONS.entries()) {
    if (place < version) continue;
    await inTransaction(sql, () =>
      sql.runScript(`${migration} PRAGMA user_version = ${place + 1}`),
    );
  }
  return sql;
}

async function startAfresh(file: DatabaseFile): Promise<Sql> {
  await file.destroy();
  return connect(file);
}

export async function openIndex(file: DatabaseFile): Promise<Index> {
  const committed = createEmitter();
  const emptied = createEmitter();
  const inTurn = createSerial();
  let connection = connect(file).catch((error: unknown) => {
    if (isDamage(error)) return startAfresh(file);
    throw error;
  });
  await connection;

  const replace = (damaged: Promise<Sql>) =>
    inTurn(async () => {
      if (connection !== damaged) return;
      connection = startAfresh(file);
      await connection;
      emptied.emit();
      committed.emit();
    });

  async function query<Row>(statement: string, params?: readonly SqlValue[]) {
    const used = connection;
    try {
      return await (await used).query<Row>(statement, params);
    } catch (error) {
      if (!isDamage(error) && used === connection) throw error;
      await replace(used);
      return (await connection).query<Row>(statement, params);
    }
  }

  return {
    committed,
    emptied,
    reset: () => replace(connection),
    query,

    async inBulk(work) {
      await query(checkpointEvery(LOG_PAGES.inBulk));
      await work().finally(() => query(checkpointEvery(LOG_PAGES.usual)));
    },

    async transaction(work) {
      const used = connection;
      try {
        const value = await inTurn(async () => inTransaction(await connection, work));
        committed.emit();
        return value;
      } catch (error) {
        if (isDamage(error)) await replace(used);
        throw error;
      }
    },
  };
}
