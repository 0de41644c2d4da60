import type { Device } from '@/types/device';
import type { Note } from '@/types/note';
import type { JobProgress } from '@/types/queue';
import { fail, succeed, type Failure, type Result } from '@/types/result';
import { StorageError } from '@/types/storage';
import { isMediaPath } from '../../notes/media';
import { storageFailure } from '../../storageFailure';
import { keptFileOf } from '../attachments';
import { layOut } from '../layout';
import { unreadOf } from './fields';
import {
  readFrames,
  readPages,
  readSpeech,
  readTextFile,
  type Finding,
  type Reading,
  type Steps,
} from './parts';

const MISSING = fail('missing', 'Its file is not on this phone, so it cannot be read.');
const UNREADABLE: Record<string, string> = {
  pages: 'This PDF could not be read. It may be damaged or need a password.',
  frames: 'This video could not be read. It may be damaged or in an unusual format.',
};
const UNREADABLE_PICTURE = 'A picture could not be read. It may be damaged.';

export interface Outcome {
  findings: Finding[];
  failures: Map<string, Failure>;
}

interface Tools {
  device: Device;
  hear(file: string): Promise<Result<string>>;
}

async function* readPart(
  { device, hear }: Tools,
  note: Note,
  part: string,
  progress: JobProgress,
): Reading {
  const file = isMediaPath(part) ? part : keptFileOf(note.fields);
  if (!file || !(await device.files.stat(file))) return MISSING;
  if (part === 'speech') return yield* readSpeech(hear(file));
  if (part === 'text') return readTextFile(device, file);
  try {
    if (part === 'pages') return yield* readPages(device, file);
    if (part === 'frames') return yield* readFrames(device, file);
    yield progress;
    return succeed(layOut(await device.textReader.read(file)));
  } catch (error) {
    if (error instanceof StorageError) return storageFailure(error);
    return fail('unreadable', UNREADABLE[part] ?? UNREADABLE_PICTURE);
  }
}

/** A part that fails does not stop the others. */
export async function* readNote(tools: Tools, note: Note): Steps<Outcome> {
  const outcome: Outcome = { findings: [], failures: new Map() };
  const parts = unreadOf(note);
  for (const [place, part] of parts.entries()) {
    const what = parts.length > 1 ? `picture ${place + 1} of ${parts.length}` : 'text';
    const progress = { label: `Reading ${what}…`, fraction: place / parts.length };
    const read = yield* readPart(tools, note, part, progress);
    if (read.ok) outcome.findings.push(read.value);
    else outcome.failures.set(part, read);
  }
  return outcome;
}
