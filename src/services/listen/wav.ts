import { SAMPLE_RATE } from '@/types/listen';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

export function wavHeader(sampleCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const tag = (offset: number, text: string) => header.set(new TextEncoder().encode(text), offset);
  tag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  tag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // the length of the format block
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // mono
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  tag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

export const toBytes = (samples: Int16Array) => new Uint8Array(samples.slice().buffer);

/** Half a sample at the end, which a kill can leave, is dropped. */
export const toSamples = (bytes: Uint8Array) =>
  new Int16Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 1);

/** `sampleCount` is what the header states, for a file that will grow. */
export function encodeWav(samples: Int16Array, sampleCount = samples.length): Uint8Array {
  const file = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  file.set(wavHeader(sampleCount));
  new Int16Array(file.buffer, WAV_HEADER_BYTES).set(samples);
  return file;
}

export function joinSamples(pieces: readonly Int16Array[]): Int16Array {
  const joined = new Int16Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}

/** False for zeros, give or take rounding. A real room is never that quiet. */
export const hasSound = (samples: Int16Array) => samples.some((sample) => Math.abs(sample) > 1);
