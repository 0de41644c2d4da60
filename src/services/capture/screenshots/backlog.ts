import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core';

/** Counts screenshots from when they are found until their text has been read. */
export function createBacklog({ notes, index, afterLaunch }: Core) {
  const progress = createStore<{ done: number; total: number } | null>(() => null);
  const unfinished = new Set<string>();
  let done = 0;

  function publish() {
    if (unfinished.size === 0) done = 0;
    progress.setState(unfinished.size > 0 ? { done, total: done + unfinished.size } : null, true);
  }

  function add(noteIds: string[]) {
    for (const id of noteIds) unfinished.add(id);
    publish();
  }

  /** In a transaction, so that no note is finished between being listed and being counted. */
  const addUnread = () =>
    index.transaction(async (sql) => {
      const unread = await sql.query<{ id: string }>(
        "SELECT id FROM notes WHERE kind = 'screenshot' AND status = 'processing' AND fault IS NULL",
      );
      add(unread.map(({ id }) => id));
    });

  function finish(noteIds: string[]) {
    const finished = noteIds.filter((id) => unfinished.delete(id)).length;
    done += finished;
    if (finished > 0) publish();
  }

  notes.changed.subscribe(({ saved, removed }) => {
    const ended = [...saved.filter(({ status }) => status !== 'processing'), ...removed];
    finish(ended.map(({ id }) => id));
  });
  index.emptied.subscribe(() => finish([...unfinished]));
  afterLaunch(addUnread);

  return { progress, add, addUnread, finish };
}
