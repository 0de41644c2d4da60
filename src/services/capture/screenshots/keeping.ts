import type { Screenshot } from '@/types/capture';
import type { Note } from '@/types/note';
import { fail, type Result } from '@/types/result';
import { StorageError } from '@/types/storage';
import type { OutsideFile } from '@/types/system';
import type { Core } from '../../core';
import { wasDeleted } from '../../notes/media';
import { storageFailure } from '../../storageFailure';
import { keptPath } from '../attachments';
import { datedTitle } from '../noteText';
import { toBeRead } from '../reading/fields';
import { addToLedger, readLedger } from './ledger';

export const NOT_HANDED_OVER = fail(
  'unavailable',
  'The photo library would not hand over a screenshot. It may still be downloading.',
);

type PictureFile = Pick<OutsideFile, 'uri' | 'name'>;

/** Each step can be repeated, so a kill at any point still ends with one note a screenshot. */
export function createKeeping({ device, notes, index }: Core) {
  const { files, photos } = device;
  let loaded: Map<string, string> | undefined;
  const ledger = async () => (loaded ??= await readLedger(files));
  index.emptied.subscribe(() => (loaded = undefined));

  /** Android numbers its photos alike on every phone, so the time is part of the id. */
  const noteIdOf = ({ id, takenAt }: Screenshot) =>
    loaded?.get(id) ?? `shot-${id.replace(/\W/g, '').slice(-44)}-${Math.round(takenAt)}`;

  async function record(shot: Screenshot) {
    await addToLedger(files, shot.id, noteIdOf(shot));
    (await ledger()).set(shot.id, noteIdOf(shot));
  }

  return {
    noteIdOf,

    async onlyNew(shots: Screenshot[]): Promise<Screenshot[]> {
      const known = await ledger();
      const fresh: Screenshot[] = [];
      for (const shot of shots.filter(({ id }) => !known.has(id))) {
        // The app may have died between making its note and recording that.
        if (await wasDeleted(device, noteIdOf(shot))) await record(shot);
        else fresh.push(shot);
      }
      return fresh;
    },

    async keep(shot: Screenshot, picked?: PictureFile): Promise<Result<Note>> {
      try {
        await ledger();
        const id = noteIdOf(shot);
        const { uri, name } = picked ?? (await photos.fileOf(shot.id));
        const picture = (await notes.get(id))?.thumbnail ?? keptPath(id, name);
        if (!(await files.stat(picture))) await files.copyIn(uri, picture);
        const title = datedTitle('Screenshot', shot.takenAt);
        const fields = { images: [picture], ...toBeRead([picture], title) };
        const saved = await notes.create(
          { id, kind: 'screenshot', body: `# ${title}\n`, createdAt: shot.takenAt, fields },
          { underWay: true },
        );
        if (saved.ok) await record(shot);
        return saved;
      } catch (error) {
        return error instanceof StorageError ? storageFailure(error) : NOT_HANDED_OVER;
      }
    },
  };
}
