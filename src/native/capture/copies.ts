import { File, Paths } from 'expo-file-system';

/** What the iOS share extension leaves beside a share: a raw screenshot, or a video's thumbnail. */
const LEFTOVER = /^(screenshot_[\dA-F-]{36}\.png|[\w+=]{48,}\.jpg)$/;

export async function discardCopies(uris: string[]): Promise<void> {
  const leftovers = Object.values(Paths.appleSharedContainers)
    .flatMap((container) => container.list())
    .filter(({ name }) => LEFTOVER.test(name));
  // A `content://` address is the other app's original.
  const copies = uris.filter((uri) => uri.startsWith('file://')).map((uri) => new File(uri));
  for (const file of [...copies, ...leftovers]) if (file.exists) file.delete();
}
