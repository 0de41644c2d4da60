import { attempt } from 'es-toolkit/util';
import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Watchable } from '@/types/signal';
import type { KeyValueStore } from '@/types/storage';

export interface Setting<Value> extends Watchable<Value> {
  /** The value changes once it is stored. */
  set(value: Value): Promise<void>;
}

export interface Settings {
  /** Each feature defines its own settings, once. A stored value that does not fit is ignored. */
  define<Value>(key: string, schema: ZodType<Value>, fallback: NoInfer<Value>): Setting<Value>;
  /** Puts every setting back to its fallback. */
  clear(): Promise<void>;
}

export async function loadSettings(keyValues: KeyValueStore): Promise<Settings> {
  const stored = await keyValues.loadAll();
  const resets: (() => void)[] = [];
  return {
    define<Value>(key: string, schema: ZodType<Value>, fallback: Value) {
      const [, json] = attempt((): unknown => JSON.parse(stored[key] ?? ''));
      const parsed = key in stored ? schema.safeParse(json) : null;
      const store = createStore<Value>(() => (parsed?.success ? parsed.data : fallback));
      resets.push(() => store.setState(fallback, true));
      return {
        ...store,
        async set(value: Value) {
          await keyValues.set(key, JSON.stringify(schema.parse(value)));
          store.setState(value, true);
        },
      };
    },
    async clear() {
      await keyValues.clear();
      for (const reset of resets) reset();
    },
  };
}
