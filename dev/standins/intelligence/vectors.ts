import { hashOf } from '@/services/names/pieces';
import { toUnitLength } from '../../../modules/intelligence/src/vectors';
import { stemsOf } from './words';

const DIMENSIONS = 512;
/** With several places a word, one shared by chance does not make two short texts alike. */
const PLACES_A_WORD = 8;

/** Texts are alike as far as they share words. It knows no synonyms. */
export function hashedVector(text: string): Float32Array {
  const vector = new Float32Array(DIMENSIONS);
  for (const stem of stemsOf(text)) {
    let hash = hashOf(stem);
    for (let round = 0; round < PLACES_A_WORD; round++) {
      hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) + 1;
      const place = (hash >>> 12) % DIMENSIONS;
      vector[place] = (vector[place] ?? 0) + Math.sign(hash);
    }
  }
  return toUnitLength(vector);
}
