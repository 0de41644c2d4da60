import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chunkPath, createChunkWriter, readSpan, sealChunks } from '@/services/listen/chunks';
import { createIntake } from '@/services/listen/intake';
import { limitReached } from '@/services/listen/limits';
import { createPhraseCutter } from '@/services/listen/phraseCutter';
import { encodeWav, joinSamples } from '@/services/listen/wav';
import { createDisk } from '../../../dev/standins/disk';
import { createFiles } from '../../../dev/standins/files';
import { silence, speak } from '../../../dev/standins/listen/voice';

const QUICK = { seed: 7, numRuns: 25 };
const newFiles = () => createFiles(createDisk(), { now: () => 0 });
const isSame = (a, b) => Buffer.from(a.buffer).equals(Buffer.from(b.buffer));
const noiseAt = (at) => (Math.sin(at * at) * 1e4) % 1;
const RAMP = silence(70_000).map((_, at) => at * 7);

function cutInPieces(samples, size) {
  const cutter = createPhraseCutter();
  const phrases = [];
  for (let at = 0; at < samples.length; at += size)
    phrases.push(...cutter.push(samples.subarray(at, at + size)));
  return [...phrases, ...cutter.finish()];
}

test('the header is that of 16 kHz mono PCM', () => {
  expect(Buffer.from(encodeWav(Int16Array.of(1, -2))).toString('hex')).toBe(
    '524946462800000057415645666d74201000000001000100803e0000007d00000200100064617461040000000100feff',
  );
});

test('chunks read back as the input, however it arrived', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 30_000, max: 1_200_000 }), async (size) => {
      const files = newFiles();
      const writer = createChunkWriter(files, 'a');
      for (let at = 0; at < RAMP.length; at += size)
        await writer.append(RAMP.subarray(at, at + size));
      expect(await sealChunks(files, 'a')).toBe(70_000);
      expect(isSame(await readSpan(files, 'a', { startMs: 0, endMs: 70_000 }), RAMP)).toBe(true);
    }),
    QUICK,
  ));

test.each([
  [20, 30_000],
  [44 + 32_001, 31_000],
])('a last chunk cut off at %i bytes is mended', async (size, durationMs) => {
  const files = newFiles();
  await createChunkWriter(files, 'a').append(RAMP.subarray(0, 640_000));
  await files.write(chunkPath('a', 1), (await files.read(chunkPath('a', 1))).slice(0, size));
  expect(await sealChunks(files, 'a')).toBe(durationMs);
});

test('phrases hold all speech, loud or faint, in any room, and never overlap or pass 8 s', () => {
  const word = speak('something');
  const turn = fc.record({
    words: fc.integer({ min: 1, max: 25 }),
    overNoise: fc.constantFrom(2, 5, 30),
    pauseMs: fc.integer({ min: 0, max: 3000 }),
  });
  fc.assert(
    fc.property(
      fc.array(turn, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(4, 40, 600),
      (turns, noise) => {
        const middles = [];
        const pieces = [];
        let length = 0;
        for (const { words, overNoise, pauseMs } of turns) {
          const scaled = word.map((sample) => (sample * noise * overNoise) / 3000);
          for (const piece of [...Array(words).fill(scaled), silence(pauseMs)]) {
            if (piece === scaled) middles.push((length + piece.length / 2) / 16);
            length += piece.length;
            pieces.push(piece);
          }
        }
        const room = joinSamples(pieces).map((sample, at) => sample + noise * noiseAt(at));
        const phrases = cutInPieces(room, 1601);
        expect(phrases).toEqual(cutInPieces(room, room.length));
        const isWhole = (ms) =>
          phrases.some(({ startMs, endMs }) => startMs < ms - 150 && ms + 150 < endMs);
        expect(middles.filter((ms) => !isWhole(ms))).toEqual([]);
        phrases.forEach(({ startMs, endMs }, at) => {
          expect(startMs).toBeGreaterThanOrEqual(phrases[at - 1]?.endMs ?? 0);
          expect(endMs - startMs).toBeLessThanOrEqual(8000);
        });
      },
    ),
    QUICK,
  );
}, 30_000);

test.each([0, 20, 3000])('steady noise of amplitude %i is no phrase', (amplitude) => {
  expect(
    cutInPieces(
      silence(30_000).map((_, at) => amplitude * noiseAt(at)),
      1600,
    ),
  ).toEqual([]);
});

test('a recording takes exactly 4 hours of audio, and must then stop', async () => {
  const files = { append: async () => {}, freeBytes: async () => Infinity };
  const intake = createIntake(files, 'a', { onSaved() {}, onFailure: expect.unreachable });
  const sevenMinutes = silence(7 * 60_000);
  const why = () =>
    limitReached({ recordedMs: intake.savedMs(), pausedMs: 0, silentMs: 0, call: 'none' });
  for (let piece = 0; piece < 34; piece++) await intake.add(sevenMinutes);
  expect(why()).toBeNull();
  await intake.add(sevenMinutes);
  expect([intake.savedMs(), why()]).toEqual([14_400_000, expect.stringMatching(/4 hours/)]);
}, 30_000);
