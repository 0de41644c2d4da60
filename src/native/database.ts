import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile, Sql } from '@/types/storage';
import { openOwnFolder } from '../../modules/vault';
import { castWholeNumbers } from './wholeNumbers';

// Finalising on close would free FTS5's own statements twice, and crash.
const OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

const folder = openOwnFolder('index');

function connect(sqlite: SQLiteDatabase) {
  let last: Promise<unknown> = Promise.resolve();
  let isClosing = false;

  // The library runs a statement in several calls, so a write could change the rows under a read.
  async function inTurn<Value>(start: () => Promise<Value>) {
    if (isClosing) throw new Error('The index has been closed.');
    const work = last.then(start, start);
    last = work;
    return work;
  }

  const sql: Sql = {
    query: (text, params = []) =>
      inTurn(() => sqlite.getAllAsync(castWholeNumbers(text, [params]), [...params])),
    runScript: (text) => inTurn(() => sqlite.execAsync(text)),
    runEach: (text, paramSets) =>
      inTurn(async () => {
        if (paramSets.length === 0) return;
        const statement = await sqlite.prepareAsync(castWholeNumbers(text, paramSets));
        try {
          for (const params of paramSets) await statement.executeAsync([...params]);
        } finally {
          await statement.finalizeAsync();
        }
      }),
  };

  /** SQLite refuses to close while a statement is open. */
  async function close() {
    isClosing = true;
    await Promise.allSettled([last]);
    await sqlite.closeAsync();
  }

  return { sql, close };
}

let connection: ReturnType<typeof connect> | null = null;

export const database: DatabaseFile = {
  async open() {
    connection ??= connect(await openDatabaseAsync('index.db', OPTIONS, folder.uri));
    return connection.sql;
  },
  async destroy() {
    const closing = connection;
    connection = null;
    await closing?.close();
    // The library's own delete would leave the write-ahead log, and the notes' words in it.
    await folder.removeAll('');
  },
};
