import { jest } from '@jest/globals';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => {
    const { Worker } = require('node:worker_threads');
    const worker = new Worker(require.resolve('../support/sqliteWorker.mjs'));
    const calls = [];
    worker.on('message', ({ id, value, error }) =>
      error ? calls[id].reject(new Error(error)) : calls[id].resolve(value),
    );
    worker.unref();
    const call = (method, ...args) =>
      new Promise((resolve, reject) =>
        worker.postMessage({ id: calls.push({ resolve, reject }) - 1, method, args }),
      );
    return {
      execAsync: (sql) => call('runScript', sql),
      getAllAsync: async (sql, params) => [...(await call('query', sql, params))],
      prepareAsync: async (sql) => ({
        executeAsync: (params) => call('query', sql, params),
        finalizeAsync: async () => {},
      }),
      closeAsync: () => worker.terminate(),
    };
  }),
}));
