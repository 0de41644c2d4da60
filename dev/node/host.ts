import type { DatabaseFile } from '@/types/storage';
import { createDisk } from '../standins/disk';
import type { Host } from '../standins/host';

/** A phone held in memory, whose clock stands at `startTime` until it is moved. */
export function createNodeHost<Database extends DatabaseFile>(
  startTime: number,
  database: Database,
) {
  const memory = new Map<string, string>();
  return {
    disk: createDisk(),
    database,
    memory: {
      getItem: (key: string) => memory.get(key) ?? null,
      setItem: (key: string, value: string) => void memory.set(key, value),
    },
    realTime: () => startTime,
    // Time stands still, so only a timer of no length fires by itself.
    setTimer(run: () => void, ms: number) {
      const immediate = ms <= 0 ? setImmediate(run) : undefined;
      return () => clearImmediate(immediate);
    },
  } satisfies Host;
}
