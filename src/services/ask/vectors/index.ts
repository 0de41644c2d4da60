import type { Embedding } from '@/types/intelligence';
import type { Core } from '../../core';
import { onComingToFront, within } from '../../lifecycle';
import { coalesce } from '../../serial';
import { createEmbeddingJob, EMBEDDING } from './embeddingJob';

/** A question goes on with keywords alone rather than wait longer for its vector. */
const EMBEDDER_PATIENCE_MS = 2000;
const PROBE = 'Which model is embedding these notes?';

export type Vectors = ReturnType<typeof keepVectors>;

/** Keeps a vector for every passage, made by the embedder that the phone has now. */
export function keepVectors(core: Core) {
  const { device, index, queue, notes } = core;
  queue.register(createEmbeddingJob(core));
  let hasEmbedder = false;

  async function embed(text: string): Promise<Embedding | null> {
    const embedding = device.intelligence.embed(text);
    const embedded = await within(device.clock, EMBEDDER_PATIENCE_MS, embedding);
    hasEmbedder = !!embedded?.ok;
    return embedded?.ok ? embedded.value : null;
  }

  const followModel = coalesce(async () => {
    const model = (await embed(PROBE))?.model;
    const [known] = await index.query<{ value: string }>(
      "SELECT value FROM meta WHERE name = 'embedder'",
    );
    if (!model || model === known?.value) return;
    await index.transaction(async (sql) => {
      await sql.query("INSERT OR REPLACE INTO meta VALUES ('embedder', ?)", [model]);
      if (known) await sql.query('DELETE FROM vectors WHERE model != ?', [model]);
    });
    if (known) await queue.redo(EMBEDDING);
  });

  const forgetDeparted = coalesce(async () => {
    await index.transaction((sql) =>
      sql.query(
        `DELETE FROM vectors WHERE passage IS NULL
         AND NOT EXISTS (SELECT 1 FROM notes WHERE notes.key = vectors.key)`,
      ),
    );
  });

  core.afterLaunch(followModel);
  onComingToFront(device.lifecycle, () => core.inBackground(followModel()));
  notes.changed.subscribe(
    ({ removed }) => removed.length > 0 && core.inBackground(forgetDeparted()),
  );

  return {
    embed,
    /** Notes that wait for an embedder which this phone lacks are as read as they can be. */
    countWaiting: async () => (hasEmbedder ? queue.countWaiting(EMBEDDING) : 0),
  };
}
