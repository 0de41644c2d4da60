import { fail } from '@/types/result';
import { StorageError, type StorageFault } from '@/types/storage';

const WORDS: Record<StorageFault, string> = {
  unreachable:
    'The notes folder cannot be reached. Check that it still exists, or pick it again in Settings.',
  full: 'This phone is out of storage. Free some space, then try again.',
  notDownloaded: 'This file is still downloading to the phone. Try again in a moment.',
};

/** Words for whatever the vault, the app's files or the index threw. */
export function storageFailure(error: unknown) {
  if (error instanceof StorageError) return fail('storage', WORDS[error.fault]);
  if (/disk is full/.test(String(error))) return fail('storage', WORDS.full);
  console.warn(error);
  return fail('storage', 'The phone’s storage did not respond. Try again.');
}
