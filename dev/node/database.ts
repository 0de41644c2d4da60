import loadSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { sqlOn } from '../public/sql.mjs';

const sqlite = loadSqlite({ print: () => undefined });

/** Real SQLite, in memory. It outlives the services, as a file would. */
export function createNodeDatabase() {
  let database: Database | null = null;

  async function destroy() {
    database?.close();
    database = null;
  }

  return {
    destroy,
    async open() {
      const { oo1 } = await sqlite;
      database ??= new oo1.DB();
      // What a killed app had not committed is lost.
      database.exec('SAVEPOINT launch; ROLLBACK');
      return sqlOn(database);
    },
    /** Lets `change` at the bytes of the database file. */
    async damage(change: (bytes: Uint8Array) => void) {
      const { oo1, capi, wasm } = await sqlite;
      if (!database) return;
      const bytes = capi.sqlite3_js_db_export(database);
      change(bytes);
      await destroy();
      database = new oo1.DB();
      const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
      const pointer = wasm.allocFromTypedArray(bytes);
      capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags);
    },
  };
}
