import { z } from 'zod';
import type { NoteSummary } from '@/types/note';
import { valueOf, type Requests } from './requests';

const EVERY_NOTE = { limit: Number.MAX_SAFE_INTEGER };

export const notesRequests: Requests = {
  async notes({ notes, names }) {
    async function describe({ id, path, title, kind, status }: NoteSummary) {
      const entities = await names.ofNote(id);
      const [people, places, topics] = ['person', 'place', 'topic'].map((wanted) =>
        entities.filter(({ type }) => type === wanted).map(({ name }) => name),
      );
      return { path, title, kind, status, people, places, topics };
    }
    return { notes: await Promise.all((await notes.list(EVERY_NOTE)).map(describe)) };
  },

  async save({ notes }, request) {
    const { body, path } = z
      .object({ body: z.string(), path: z.string().nullish() })
      .parse(request);
    const note = path ? await notes.getByPath(path) : null;
    if (path && !note) throw new Error(`There is no note at ${path}.`);
    const saved = note
      ? notes.update(note.id, () => ({ body }))
      : notes.create({ kind: 'note', body });
    return { path: valueOf(await saved).path };
  },

  async search({ notes }, request) {
    const { text } = z.object({ text: z.string() }).parse(request);
    return { paths: (await notes.search(text, EVERY_NOTE)).map(({ note }) => note.path) };
  },
};
