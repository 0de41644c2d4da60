import type { StandInDevice } from '../../standins';
import { asPicked } from '../../standins/capture/photos';
import { pickFromComputer, toOutsideFile } from '../systemUi';
import { createBrowserReader } from './textReader';

/** What a browser does better than the plain stand-in. */
export const captureInBrowser = ({ photos, files }: StandInDevice): Partial<StandInDevice> => ({
  textReader: createBrowserReader(files),
  photos: {
    ...photos,
    async pick() {
      const picked = await pickFromComputer({ accept: 'image/*', multiple: true });
      const dated = picked.map(async (file) => ({
        ...asPicked(await toOutsideFile(file)),
        takenAt: file.lastModified,
      }));
      return Promise.all(dated);
    },
  },
});
