import type { Device } from '@/types/device';
import { LONGEST_RECORDING_MS, SAMPLES_PER_MS, type AudioDecoder } from '@/types/listen';
import { fail, succeed, type Result } from '@/types/result';
import { createChunkWriter, sealChunks } from './chunks';
import { requireRoom } from './limits';
import { BYTES_PER_SAMPLE, hasSound } from './wav';

const FAULTS = {
  corrupt: fail(
    'corrupt',
    'This file is damaged, or is not audio or video that this phone can play.',
  ),
  soundless: fail('soundless', 'This file has no sound, so there is nothing to transcribe.'),
  tooLong: fail(
    'tooLong',
    'This recording is longer than 4 hours. Split it, and import each part.',
  ),
};
/** Encoders pad their output, so a recording of exactly 4 hours comes back a little longer. */
const LONGEST_FILE_MS = LONGEST_RECORDING_MS + 1000;

type Decoded<Value> = Result<Value, keyof typeof FAULTS>;

export interface Work {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Refuses at once a file that cannot become a meeting, and otherwise lends its decoder. */
export async function withDecoder<Value>(
  { audioCodec }: Device,
  path: string,
  work: (decoder: AudioDecoder) => Promise<Decoded<Value>>,
): Promise<Decoded<Value>> {
  const decoder = await audioCodec.open(path);
  if (typeof decoder === 'string') return FAULTS[decoder];
  try {
    return decoder.durationMs > LONGEST_FILE_MS ? FAULTS.tooLong : await work(decoder);
  } finally {
    decoder.close();
  }
}

/** Hands over a file's sound piece by piece, and gives its length in milliseconds. */
export async function readPieces(
  decoder: AudioDecoder,
  { signal, onProgress }: Work,
  take?: (samples: Int16Array) => Promise<void>,
): Promise<Decoded<number>> {
  let readMs = 0;
  while (!signal?.aborted) {
    const samples = await decoder.read().catch(() => FAULTS.corrupt);
    if (!samples) break;
    if ('ok' in samples) return samples;
    readMs += samples.length / SAMPLES_PER_MS;
    if (readMs > LONGEST_FILE_MS) return FAULTS.tooLong;
    await take?.(samples);
    if (decoder.durationMs > 0) onProgress?.(Math.min(1, readMs / decoder.durationMs));
  }
  return succeed(readMs);
}

/** Writes a file's sound as chunks, as if it had been recorded, and gives its length. */
export const decodeToChunks = (device: Device, path: string, folder: string, work: Work) =>
  withDecoder(device, path, async (decoder) => {
    const { files } = device;
    await files.remove(folder);
    await requireRoom(files, decoder.durationMs * SAMPLES_PER_MS * BYTES_PER_SAMPLE);
    const writer = createChunkWriter(files, folder);
    let isAudible = false;
    const read = await readPieces(decoder, work, (samples) => {
      isAudible ||= hasSound(samples);
      return writer.append(samples);
    });
    const isWhole = read.ok && isAudible && !work.signal?.aborted;
    if (isWhole) return succeed(await sealChunks(files, folder));
    await files.remove(folder);
    return read.ok ? FAULTS.soundless : read;
  });
