import { SAMPLES_PER_MS, type Span } from '@/types/listen';
import type { AppFiles } from '@/types/storage';
import { mediaFolderOf } from '../notes/media';
import {
  BYTES_PER_SAMPLE,
  encodeWav,
  toBytes,
  toSamples,
  WAV_HEADER_BYTES,
  wavHeader,
} from './wav';

export const CHUNK_MS = 30_000;
const CHUNK_SAMPLES = CHUNK_MS * SAMPLES_PER_MS;

export const chunkFolderOf = (meetingId: string) => `${mediaFolderOf(meetingId)}/chunks`;

export const isChunkFolder = (audioPath: string) => audioPath.endsWith('/chunks');

export const chunkPath = (folder: string, index: number) =>
  `${folder}/${String(index).padStart(4, '0')}.wav`;

/** The paths of a recording's chunks, in order. All but the last hold exactly 30 s. */
export async function listChunks(files: AppFiles, folder: string): Promise<string[]> {
  const paths = (await files.list(folder)).map(({ path }) => path);
  return paths.filter((path) => /\/\d{4}\.wav$/.test(path)).sort();
}

/** Each append must end before the next begins. */
export function createChunkWriter(files: Pick<AppFiles, 'append'>, folder: string) {
  let written = 0;
  return {
    writtenMs: () => Math.floor(written / SAMPLES_PER_MS),
    async append(samples: Int16Array) {
      for (let taken = 0; taken < samples.length;) {
        const filled = written % CHUNK_SAMPLES;
        const piece = samples.subarray(taken, taken + CHUNK_SAMPLES - filled);
        // The header states a full chunk, so only a recording's last one needs mending.
        const bytes = filled === 0 ? encodeWav(piece, CHUNK_SAMPLES) : toBytes(piece);
        await files.append(chunkPath(folder, Math.floor(written / CHUNK_SAMPLES)), bytes);
        written += piece.length;
        taken += piece.length;
      }
    },
  };
}

/** Makes the last chunk's header true, and gives the recording's length in milliseconds. */
export async function sealChunks(files: AppFiles, folder: string): Promise<number> {
  const paths = await listChunks(files, folder);
  const last = paths.pop();
  if (!last) return 0;
  const size = (await files.stat(last))?.size ?? 0;
  const sampleCount = Math.max(0, Math.floor((size - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE));
  if (sampleCount > 0) await files.overwrite(last, 0, wavHeader(sampleCount));
  else await files.remove(last);
  return paths.length * CHUNK_MS + Math.floor(sampleCount / SAMPLES_PER_MS);
}

/** What a power cut took from the end of a chunk reads as silence, so later moments stay put. */
export async function readSpan(files: AppFiles, folder: string, { startMs, endMs }: Span) {
  const samples = new Int16Array((endMs - startMs) * SAMPLES_PER_MS);
  const bytesIn = (ms: number) => ms * SAMPLES_PER_MS * BYTES_PER_SAMPLE;
  for (let at = startMs; at < endMs;) {
    const within = at % CHUNK_MS;
    const lengthMs = Math.min(CHUNK_MS - within, endMs - at);
    const range = { offset: WAV_HEADER_BYTES + bytesIn(within), length: bytesIn(lengthMs) };
    const bytes = await files.read(chunkPath(folder, Math.floor(at / CHUNK_MS)), range);
    samples.set(toSamples(bytes), (at - startMs) * SAMPLES_PER_MS);
    at += lengthMs;
  }
  return samples;
}
