import type { Meeting } from '@/types/meeting';
import type { Note } from '@/types/note';
import type { JobKind } from '@/types/queue';
import { stageOf } from '../meetings/file/facts';
import { mediaFolderOf } from '../notes/media';
import { createSerial } from '../serial';
import { chunkFolderOf, listChunks, sealChunks } from './chunks';
import { readPieces, withDecoder } from './decoding';

import type { ListenParts } from './parts';

/** AAC adds up to a few frames of 64 ms, and a decoder may trim one. */
const MOST_PADDING_MS = 500;
const MOST_TRIMMED_MS = 130;

const isFinished = (note: Note) => ['needsModel', 'done'].includes(stageOf(note) ?? '');

/** Joins a finished meeting's chunks into one small file, and deletes them once that plays whole. */
export function createCompressJob({ core, device, meetings }: ListenParts): JobKind {
  const { files, audioCodec } = device;
  const inTurn = createSerial();
  const underWay = new Set<string>();

  async function playsWhole(path: string, durationMs: number) {
    if (!(await files.stat(path))) return false;
    const read = await withDecoder(device, path, (decoder) => readPieces(decoder, {}));
    const extraMs = read.ok ? read.value - durationMs : Infinity;
    return extraMs >= -MOST_TRIMMED_MS && extraMs <= MOST_PADDING_MS;
  }

  async function writeVerified(folder: string, path: string) {
    const durationMs = await sealChunks(files, folder);
    // Transcribing again unpacks the file that is already there, which needs no second loss.
    if (await playsWhole(path, durationMs)) return true;
    await audioCodec
      .compress(await listChunks(files, folder), path)
      .catch(() => files.remove(path));
    if (await playsWhole(path, durationMs)) return true;
    await files.remove(path);
    return false;
  }

  async function audioPathOf(id: string) {
    const note = await core.notes.get(id);
    return note && meetings.read(note).audioPath;
  }

  async function compress(id: string) {
    const folder = chunkFolderOf(id);
    const path = `${mediaFolderOf(id)}/recording.m4a`;
    if ((await audioPathOf(id)) === folder && (await writeVerified(folder, path))) {
      const adopt = ({ audioPath, stage }: Meeting) =>
        audioPath === folder && stage !== 'transcribing' ? { audioPath: path } : {};
      await meetings.update(id, adopt, { underWay: true });
      // The user may have deleted the audio while it was being compressed.
      if ((await listChunks(files, folder)).length === 0) await files.remove(path);
    }
    if ((await audioPathOf(id)) === path && (await files.stat(path))) await files.remove(folder);
  }

  return {
    name: 'compress audio',
    lane: 'indexing',
    // Also when the file names no chunks, since a kill may have come just before they were deleted.
    isWanted: isFinished,
    // It can take minutes, so it runs beside the queue. The job stays until the chunks are gone.
    async run({ id }) {
      if ((await listChunks(files, chunkFolderOf(id))).length === 0) return 'done';
      if (!underWay.has(id)) {
        underWay.add(id);
        core.inBackground(inTurn(() => compress(id)).finally(() => underWay.delete(id)));
      }
      return 'later';
    },
  };
}
