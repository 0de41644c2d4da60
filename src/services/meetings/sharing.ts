import type { Note } from '@/types/note';
import { succeed } from '@/types/result';
import type { Core } from '../core';
import { encodeText } from '../markdown/noteFile';
import { fileNameFor } from '../markdown/paths';
import { storageFailure } from '../storageFailure';

const OUTBOX = 'shared-meeting';
const OWN_COMMENTS = / ?(?<!\\)<!--(?:t\d|written )[\w :-]*-->/g;

/** Hands the share sheet a copy without the front matter and hidden marks that only the app needs. */
export function createSharing({ device: { files, systemUi }, afterLaunch }: Core) {
  // The other app may read the copy after the sheet has closed.
  afterLaunch(() => files.remove(OUTBOX));

  return async function shareAsMarkdown({ title, body }: Note) {
    const path = `${OUTBOX}/${fileNameFor(title)}.md`;
    try {
      await files.write(path, encodeText(`${body.replace(OWN_COMMENTS, '').trim()}\n`));
      return succeed(await systemUi.shareFile(path, 'text/markdown'));
    } catch (error) {
      return storageFailure(error);
    }
  };
}
