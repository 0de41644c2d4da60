// Real SQLite for the Jest checks, in a worker because Jest's sandbox cannot load it.
import { parentPort } from 'node:worker_threads';
import loadSqlite from '@sqlite.org/sqlite-wasm';
import { sqlOn } from '../../../dev/public/sql.mjs';

const { oo1 } = await loadSqlite({ print: () => undefined });
const sql = sqlOn(new oo1.DB());

parentPort.on('message', ({ id, method, args }) =>
  sql[method](...args).then(
    (value) => parentPort.postMessage({ id, value }),
    (error) => parentPort.postMessage({ id, error: String(error) }),
  ),
);
