import { isEqual } from 'es-toolkit/predicate';
import {
  encodeWav,
  joinSamples,
  toSamples,
  WAV_HEADER_BYTES,
  wavHeader,
} from '@/services/listen/wav';
import { SAMPLE_RATE, SAMPLES_PER_MS, type AudioCodec } from '@/types/listen';
import type { AppFiles } from '@/types/storage';

const PIECE_SAMPLES = 10 * SAMPLE_RATE;

export type Decoded = Int16Array | 'corrupt' | 'soundless';

/** Null unless the file is 16 kHz mono WAV whose header tells the truth. */
function readPlainWav(bytes: Uint8Array) {
  const samples = toSamples(bytes.subarray(WAV_HEADER_BYTES));
  const header = [...bytes.subarray(0, WAV_HEADER_BYTES)];
  return isEqual(header, [...wavHeader(samples.length)]) ? samples : null;
}

/** There is no AAC encoder here, so the joined file is WAV under its `.m4a` name. */
export function createAudioCodec(
  files: AppFiles,
  decodeOtherFormat?: (bytes: Uint8Array) => Promise<Decoded>,
): AudioCodec {
  return {
    async open(path) {
      const bytes = (await files.stat(path)) && (await files.read(path));
      const samples = bytes && (readPlainWav(bytes) ?? (await decodeOtherFormat?.(bytes)));
      if (!(samples instanceof Int16Array)) return samples ?? 'corrupt';
      let offset = 0;
      return {
        durationMs: samples.length / SAMPLES_PER_MS,
        read: async () =>
          offset < samples.length ? samples.subarray(offset, (offset += PIECE_SAMPLES)) : null,
        close() {},
      };
    },

    async compress(chunkPaths, path) {
      const pieces: Int16Array[] = [];
      for (const chunkPath of chunkPaths) {
        const samples = readPlainWav(await files.read(chunkPath));
        if (!samples) throw new Error(`Not a WAV file: ${chunkPath}`);
        pieces.push(samples);
      }
      await files.write(path, encodeWav(joinSamples(pieces)));
    },
  };
}
