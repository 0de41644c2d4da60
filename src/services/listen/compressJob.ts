import type { Note } from '@/types/note';
import type { JobKind } from '@/types/queue';
import { stageOf } from '../meetings/file/facts';
import { mediaFolderOf } from '../notes/media';
import { chunkFolderOf, listChunks, sealChunks } from './chunks';
import { readPieces, withDecoder } from './decoding';
import { importFolderOf } from './importing';
import type { ListenParts } from './parts';
import { outcomeOf } from './recovery';

/** AAC adds up to a few frames of 64 ms, and a decoder may trim one. */
const MOST_PADDING_MS = 500;
const MOST_TRIMMED_MS = 130;

const isFinished = (note: Note) => ['needsModel', 'done'].includes(stageOf(note) ?? '');

/** Joins a finished meeting's chunks into one small file, and deletes them once that plays whole. */
export function createCompressJob({ device, meetings }: ListenParts): JobKind {
  const { files, audioCodec } = device;

  async function playsWhole(path: string, durationMs: number) {
    if (!(await files.stat(path))) return false;
    const read = await withDecoder(device, path, (decoder) => readPieces(decoder, {}));
    const extraMs = read.ok ? read.value - durationMs : Infinity;
    return extraMs >= -MOST_TRIMMED_MS && extraMs <= MOST_PADDING_MS;
  }

  return {
    name: 'compress audio',
    lane: 'indexing',
    // Also when the file names no chunks, since a kill may have come just before they were deleted.
    isWanted: isFinished,
    async run(note) {
      const folder = chunkFolderOf(note.id);
      const path = `${mediaFolderOf(note.id)}/recording.m4a`;
      const chunks = await listChunks(files, folder);
      if (chunks.length === 0) return 'done';
      let meeting = meetings.read(note);

      if (meeting.audioPath === folder) {
        const durationMs = await sealChunks(files, folder);
        // Transcribing again unpacks the file that is already there, which needs no second loss.
        if (!(await playsWhole(path, durationMs))) {
          await audioCodec.compress(chunks, path).catch(() => files.remove(path));
          if (!(await playsWhole(path, durationMs))) {
            await files.remove(path);
            return 'later';
          }
        }
        const saved = await meetings.update(
          note.id,
          ({ audioPath, stage }) =>
            audioPath === folder && stage !== 'transcribing' ? { audioPath: path } : {},
          { underWay: true },
        );
        if (!saved.ok) return outcomeOf(saved);
        meeting = meetings.read(saved.value);
      }

      if (meeting.audioPath !== path || !(await files.stat(path))) return 'done';
      await files.remove(importFolderOf(note.id));
      await files.remove(folder);
      return 'done';
    },
  };
}
