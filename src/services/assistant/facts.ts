import type { Reply, SayOptions } from '@/types/assistant';
import type { Note } from '@/types/note';
import type { Core } from '../core';
import { createSerial } from '../serial';
import { refusal } from './refusal';

/** Search puts the shortest matching titles first, so the same sentence is among these. */
const LIKELY_REPEATS = 20;

/** Typing and dictation differ in these, and in nothing that carries meaning. */
const wording = (sentence: string) =>
  sentence
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[,.!]*(\s+|$)/g, ' ')
    .trim();

export function createFactKeeper({ notes, device }: Core) {
  const inTurn = createSerial();

  async function findRepeat(fact: string): Promise<Note | null> {
    for (const hit of await notes.search(fact, { kinds: ['fact'], limit: LIKELY_REPEATS })) {
      const note = await notes.get(hit.note.id);
      if (note && wording(note.body) === wording(fact)) return note;
    }
    return null;
  }

  return (fact: string, { noteId: id, saidAt: createdAt = device.clock.now() }: SayOptions) =>
    inTurn(async (): Promise<Reply> => {
      const repeat = await findRepeat(fact);
      // Said again, it is true as of now, and leads whatever was said in between.
      const fields = { createdAt: new Date(createdAt).toISOString() };
      const saved = await (repeat
        ? notes.update(repeat.id, () => ({ body: fact, fields }))
        : notes.create({ id, kind: 'fact', body: fact, createdAt }));
      if (!saved.ok) return refusal('remember', saved);
      const note = saved.value;
      return {
        did: 'remember',
        note,
        fact,
        text: `${repeat ? 'Already remembered' : 'Remembered'}: ${fact}`,
        undo: repeat ? undefined : () => notes.remove(note.id, { underWay: true }),
      };
    });
}
