import type { PhotoLibrary, PickedPicture } from '@/types/capture';
import { createEmitter } from '@/types/signal';
import type { OutsideFile } from '@/types/system';
import { addressOf } from '../addresses';
import type { BaseStandIns } from '../base';

const ROOT = 'photos/';

export const asPicked = (file: OutsideFile): PickedPicture => ({
  id: `${file.name}/${file.size}`,
  takenAt: null,
  ...file,
});

export function createPhotos({ disk, clock, permissions, systemUi, newId }: BaseStandIns) {
  const changed = createEmitter();
  const library = {
    changed,
    async screenshotsSince(time) {
      if ((await permissions.check('photos')) !== 'granted') return [];
      const shots = disk
        .below(ROOT)
        .map(({ path, modifiedAt }) => ({ id: path, takenAt: modifiedAt }));
      return shots.filter(({ takenAt }) => takenAt >= time);
    },
    async fileOf(id) {
      const entry = disk.get(id);
      if (!entry) throw new Error(`No such photo: ${id}`);
      return { uri: addressOf(entry.bytes), name: 'Screenshot.png' };
    },
    pick: async () => (await systemUi.pickFiles(['image/*'])).map(asPicked),
  } satisfies PhotoLibrary;

  return {
    ...library,
    /** Gives its id in the library. */
    async takeScreenshot(bytes: Uint8Array, takenAt = clock.now()) {
      const path = ROOT + newId();
      await disk.write({ path, bytes, modifiedAt: takenAt });
      changed.emit();
      return path;
    },
    async deleteScreenshot(id: string) {
      await disk.remove([id]);
      changed.emit();
    },
  };
}
