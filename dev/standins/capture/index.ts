import type { CaptureDevice, IncomingShare } from '@/types/capture';
import type { OutsideFile } from '@/types/system';
import { addressOf } from '../addresses';
import type { BaseStandIns } from '../base';
import { createPhotos } from './photos';
import { createDescribedReader } from './textReader';

const BLANK: IncomingShare = { text: '', title: '', description: '', files: [], sourceApp: null };

export const outsideFile = (name: string, bytes: Uint8Array, mimeType?: string): OutsideFile => ({
  uri: addressOf(bytes),
  name,
  mimeType: mimeType ?? null,
  size: bytes.length,
});

export function createCaptureStandIns(base: BaseStandIns) {
  const undelivered: IncomingShare[] = [];
  let receiver: ((share: IncomingShare) => void) | null = null;
  const deliver = () => receiver && undelivered.splice(0).forEach((share) => receiver?.(share));

  const device = {
    photos: createPhotos(base),
    textReader: createDescribedReader(base.files),
    // The stand-in's addresses are not files, so there is nothing to delete.
    async discardCopies(_uris: string[]) {},
    onShare(receive) {
      receiver = receive;
      deliver();
      return () => void (receiver = null);
    },
  } satisfies CaptureDevice;

  return {
    ...device,
    /** Shares from another app. Before the services exist, this is a cold start. */
    shareIn(share: Partial<IncomingShare>) {
      undelivered.push({ ...BLANK, ...share });
      deliver();
    },
  };
}
