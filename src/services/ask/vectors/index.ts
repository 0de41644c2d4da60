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
    if (!model) return;
    // As two ranges of the index, since `!=` would read every row.
    const ofOthers = 'FROM vectors WHERE model < ? OR model > ?';
    if ((await index.query(`SELECT 1 ${ofOthers} LIMIT 1`, [model, model])).length === 0) return;
    await queue.holdFor(async () => {
      await queue.redo(EMBEDDING);
      await index.transaction((sql) => sql.query(`DELETE ${ofOthers}`, [model, model]));
    });
  });

  const forgetDeparted = coalesce(async () => {
    await index.transaction((sql) =>
      sql.query(
        `DELETE FROM vectors WHERE passage IS NULL
         AND NOT EXISTS (SELECT 1 FROM notes WHERE notes.key = vectors.key)`,
      ),
    );
  });

  core.afterLaunch(forgetDeparted);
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
