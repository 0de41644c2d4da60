import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { joinSamples } from '@/services/listen/wav';
import { SAMPLE_RATE, SAMPLES_PER_MS } from '@/types/listen';

/**
 * No recogniser runs in a browser or in Node, so stand-in speech carries each word in the lowest
 * bit of the samples where that word is loudest. It cannot be heard, it survives saving and
 * mixing, and a word whose audio is dropped or cut through is lost.
 */
const MARK = 0xb7_2c_e9;
const MARK_BITS = 24;
const MS_PER_LETTER = 55;
const PAUSE_MS = { sentence: 500, clause: 180, word: 20 };

interface SpokenWord {
  word: string;
  /** Without its region: `en`. */
  language: string;
}

export const baseOf = (language: string) => language.split('-')[0] ?? language;

export const silence = (ms: number) => new Int16Array(Math.round(ms * SAMPLES_PER_MS));

const toBits = (value: number, count: number) =>
  range(count).map((at) => (value >> (count - 1 - at)) & 1);

/** Marks `sound`, in place, as the speech of `text`. */
export function markWords(sound: Int16Array, text: string, language = 'en') {
  sound.forEach((sample, at) => (sound[at] = sample & ~1));
  const perLetter = sound.length / text.length;
  for (const { 0: word, index } of text.matchAll(/\S{1,40}/gu)) {
    const bytes = new TextEncoder().encode(`${baseOf(language)} ${word}`);
    const bits = [
      ...toBits(MARK, MARK_BITS),
      ...[bytes.length, ...bytes].flatMap((byte) => toBits(byte, 8)),
    ];
    const first = Math.ceil(index * perLetter);
    const places = range(first, first + word.length * perLetter - bits.length, 8);
    const start = maxBy(places, (at) => Math.abs(sound[at + (bits.length >> 1)] ?? 0)) ?? first;
    bits.forEach((bit, at) => (sound[start + at] = (sound[start + at] ?? 0) | bit));
  }
  return sound;
}

export function readWords(sound: Int16Array): SpokenWord[] {
  const words: SpokenWord[] = [];
  const byteAt = (at: number) =>
    sound.subarray(at, at + 8).reduce((byte, sample) => byte * 2 + (sample & 1), 0);
  for (let at = 0, recent = 0; at < sound.length;) {
    recent = ((recent << 1) | ((sound[at++] ?? 0) & 1)) & (2 ** MARK_BITS - 1);
    if (recent !== MARK) continue;
    const bytes = range(byteAt(at)).map((place) => byteAt(at + 8 * (place + 1)));
    at += 8 * (bytes.length + 1);
    const [language, word] = new TextDecoder().decode(Uint8Array.from(bytes)).split(' ');
    if (language && word && at <= sound.length) words.push({ word, language });
  }
  return words;
}

function hum(word: string) {
  const sound = silence(120 + word.length * MS_PER_LETTER);
  const pitch = 130 + (((word.codePointAt(0) ?? 0) * 7) % 50);
  return sound.map((_, at) => {
    const phase = (2 * Math.PI * pitch * at) / SAMPLE_RATE;
    const tone = Math.sin(phase) + Math.sin(3 * phase) / 2 + Math.sin(5 * phase) / 3;
    return 3000 * tone * Math.sin((Math.PI * at) / sound.length);
  });
}

function pauseAfter(word: string) {
  if (/[.!?]$/.test(word)) return PAUSE_MS.sentence;
  return word.endsWith(',') ? PAUSE_MS.clause : PAUSE_MS.word;
}

/** Hums any text with the rhythm of speech, in a way that the stand-in recogniser understands. */
export const speak = (text: string, language = 'en') =>
  joinSamples(
    (text.match(/\S{1,40}/gu) ?? []).flatMap((word) => [
      markWords(hum(word), word, language),
      silence(pauseAfter(word)),
    ]),
  );
