import { millisecondsInHour as HOUR, millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { LONGEST_RECORDING_MS } from '@/types/listen';
import { StorageError, type AppFiles } from '@/types/storage';

export const ASK_AFTER_SILENT_MS = 15 * MINUTE;
/** Recording ends while there is still room to save the transcript and its index. */
const RESERVED_BYTES = 30 * 1024 ** 2;

export async function requireRoom(files: AppFiles, bytes = 0) {
  if ((await files.freeBytes()) < RESERVED_BYTES + bytes) throw new StorageError('full');
}

export const whyStorageEnded = (error: unknown) =>
  error instanceof StorageError && error.fault === 'full'
    ? 'Recording stopped because the phone’s storage is full.'
    : 'Recording stopped because the phone’s storage did not respond.';

interface Progress {
  recordedMs: number;
  pausedMs: number;
  silentMs: number;
  call: 'none' | 'heard' | 'withheld';
}

/** Why the recording must end now, if it must. */
export function limitReached({ recordedMs, pausedMs, silentMs, call }: Progress): string | null {
  if (recordedMs >= LONGEST_RECORDING_MS) return 'Recording stopped at its limit of 4 hours.';
  if (pausedMs >= 2 * HOUR) return 'Recording stopped after being paused for 2 hours.';
  const minutes = { none: Infinity, heard: 30, withheld: 5 }[call];
  if (silentMs < minutes * MINUTE) return null;
  return `Recording stopped because nothing was heard from the call for ${minutes} minutes.`;
}
