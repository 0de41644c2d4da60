import type { DatabaseFile } from '@/types/storage';

interface WorkerReply {
  id: number;
  value: never;
  error?: string;
}

/** Real SQLite in a worker, on the browser's private file system. */
export function createBrowserDatabase(): DatabaseFile {
  const worker = new globalThis.Worker('/database-worker.mjs', { type: 'module' });
  const waiting = new Map<number, (reply: WorkerReply) => void>();
  let lastId = 0;
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
    waiting.get(data.id)?.(data);
    waiting.delete(data.id);
  };

  const remote =
    (method: string) =>
    (...args: unknown[]) =>
      new Promise<never>((resolve, reject) => {
        const id = ++lastId;
        waiting.set(id, ({ value, error }) => (error ? reject(new Error(error)) : resolve(value)));
        worker.postMessage({ id, method, args });
      });

  return {
    open: async () => ({
      query: remote('query'),
      runEach: remote('runEach'),
      runScript: remote('runScript'),
    }),
    destroy: remote('destroy'),
  };
}
