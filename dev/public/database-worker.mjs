// Served as it is, because Metro cannot bundle sqlite-wasm.
import { sqlOn } from './sql.mjs';

const SQLITE = './vendor/sqlite/sqlite3.mjs';
const FILE = '/index.db';

// SQLite warns that it cannot set up its other kind of storage, which is not used here.
globalThis.sqlite3ApiConfig = {
  warn: (...words) => /install OPFS sqlite3_vfs/.test(words[0]) || console.warn(...words),
};

// After a reload, the last page's worker may hold the files a moment longer.
const storage = new Promise((granted) =>
  navigator.locks.request('database', () => new Promise(() => granted())),
)
  .then(() => import(SQLITE))
  .then((module) => module.default())
  .then((sqlite) => sqlite.installOpfsSAHPoolVfs({}));
let database;

async function answer(method, args) {
  const pool = await storage;
  if (method === 'destroy') {
    database?.close();
    database = undefined;
    return void pool.unlink(FILE);
  }
  // This storage has no shared memory, so it keeps a write-ahead log only under an exclusive lock.
  database ??= new pool.OpfsSAHPoolDb(FILE).exec('PRAGMA locking_mode = EXCLUSIVE');
  return sqlOn(database)[method](...args);
}

self.onmessage = ({ data: { id, method, args } }) =>
  answer(method, args).then(
    (value) => self.postMessage({ id, value }),
    (error) => self.postMessage({ id, error: String(error) }),
  );
