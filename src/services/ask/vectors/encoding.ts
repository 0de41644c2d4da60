import { Buffer } from 'buffer';
import { range } from 'es-toolkit/math';

const SKETCH_BITS = 256;
export const SKETCH_BYTES = SKETCH_BITS / 8;
const HALVES = SKETCH_BITS / 16;

/** A byte a dimension: a quarter of the room, and cosines stay within about 0.002. */
export function toBytes(vector: Float32Array): Uint8Array {
  const largest = vector.reduce((most, value) => Math.max(most, Math.abs(value)), 0) || 1;
  return new Uint8Array(vector.map((value) => Math.round((value * 127) / largest)));
}

/** A passage's vectors are stored end to end, and so are their sketches. */
export const endToEnd = (parts: Uint8Array[]) => new Uint8Array(Buffer.concat(parts));

export function cosine(unit: Float32Array, bytes: Uint8Array): number {
  const stored = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  let product = 0;
  let squares = 0;
  for (let at = 0, count = stored.length; at < count; at++) {
    const value = stored[at] as number;
    product += value * (unit[at] as number);
    squares += value * value;
  }
  return product / Math.sqrt(squares) || 0;
}

export const cosinesOf = (unit: Float32Array, vectors: Uint8Array) =>
  range(0, vectors.length, unit.length).map((start) =>
    cosine(unit, vectors.subarray(start, start + unit.length)),
  );

/**
 * The signs of the vector after a fixed rotation (sign flips, then Walsh-Hadamard). The share of
 * bits in which two sketches differ estimates the angle between their vectors.
 */
export function toSketch(vector: Float32Array): Uint8Array {
  const size = 2 ** Math.ceil(Math.log2(Math.max(vector.length, SKETCH_BITS)));
  const turned = new Float32Array(size);
  for (let at = 0, seed = 1; at < vector.length; at++) {
    seed = (seed * 48271) % 2147483647;
    turned[at] = (vector[at] as number) * (seed & 1024 ? 1 : -1);
  }
  for (let stride = 1; stride < size; stride *= 2) {
    for (let at = 0; at < size; at++) {
      if (at & stride) continue;
      const low = turned[at] as number;
      const high = turned[at + stride] as number;
      turned[at] = low + high;
      turned[at + stride] = low - high;
    }
  }
  const sketch = new Uint8Array(SKETCH_BYTES);
  for (let bit = 0; bit < SKETCH_BITS; bit++) {
    if ((turned[bit] as number) > 0) (sketch[bit >> 3] as number) |= 1 << (bit & 7);
  }
  return sketch;
}

let bitCounts: Uint8Array | undefined;

function countBits(): Uint8Array {
  const counts = new Uint8Array(2 ** 16);
  for (let bits = 1; bits < counts.length; bits++) {
    counts[bits] = (counts[bits >> 1] as number) + (bits & 1);
  }
  return counts;
}

/** In how many bits `sketch` differs from each of the sketches that lie end to end in `others`. */
export function distances(sketch: Uint8Array, others: Uint8Array): Uint16Array {
  const counts = (bitCounts ??= countBits());
  // Copied, because a blob need not start on an even byte.
  const [own, all] = [
    new Uint16Array(sketch.buffer),
    new Uint16Array(new Uint8Array(others).buffer),
  ];
  const found = new Uint16Array(all.length / HALVES);
  for (let half = 0; half < HALVES; half += 4) {
    const [a = 0, b = 0, c = 0, d = 0] = own.subarray(half);
    // Four at a time: without a JIT, the loop itself costs as much as the counting.
    for (let row = 0, at = half, rows = found.length; row < rows; row++, at += HALVES) {
      (found[row] as number) +=
        (counts[(all[at] as number) ^ a] as number) +
        (counts[(all[at + 1] as number) ^ b] as number) +
        (counts[(all[at + 2] as number) ^ c] as number) +
        (counts[(all[at + 3] as number) ^ d] as number);
    }
  }
  return found;
}
