import { clamp, mean, median } from 'es-toolkit/math';
import type { Similarities } from '../vectors/nearest';
import { contentStems } from '../words';
import type { Candidate } from './keywords';

/** The cosine below which a passage is not a match by its vector. */
const FLOOR = 0.3;
const MOST_MATCHES = 24;
/** With fewer passages than this, what chance gives cannot be told. */
const LEAST_SAMPLE = 20;
/** How many standard deviations above chance a match must stand to count with no shared word. */
const STANDS_OUT = 3.5;
const WITNESSES = 5;
/** Likeness beyond shared words that is still only noise. */
const NOISE = 0.15;
const WEIGHT = 1;

/** Judges how far this question's vector can be believed, and what it adds to a passage. */
export function weighMeaning(question: string, similar: Similarities, byKeywords: number[]) {
  const { byPassage, sample } = similar;
  const isKnown = sample.length >= LEAST_SAMPLE;
  const usual = isKnown ? median(sample) : 0;
  const spread = isKnown ? 1.25 * mean(sample.map((value) => Math.abs(value - usual))) + 0.001 : 0;
  // An embedder that cannot tell the best keyword matches from chance is not worth blending in.
  const witnesses = byKeywords.slice(0, WITNESSES).flatMap((id) => byPassage.get(id) ?? []);
  const agreement = (mean(witnesses) - usual) / spread;
  const trust = isKnown && witnesses.length > 0 ? clamp(agreement - 1, 0, 1) : 1;
  const asked = contentStems(question);
  const matches = new Map(
    [...byPassage]
      .filter(([, cosine]) => cosine >= FLOOR)
      .sort((a, b) => b[1] - a[1])
      .slice(0, MOST_MATCHES),
  );
  const standsOut = (cosine: number) => cosine >= usual + STANDS_OUT * spread;

  return {
    ids: [...matches].flatMap(([id, cosine]) => (trust > 0 || standsOut(cosine) ? id : [])),
    of({ id, title, words }: Candidate) {
      const cosine = matches.get(id);
      if (cosine === undefined) return { score: 0, isStrong: false };
      // Shared words make vectors alike too, and the keyword score has counted those better.
      const held = contentStems(`${title} ${words}`);
      const shared = [...asked].filter((stem) => held.has(stem)).length;
      const beyondWords = cosine - shared / Math.sqrt(asked.size * held.size || 1);
      const isStrong = beyondWords >= FLOOR && standsOut(cosine);
      return {
        score: WEIGHT * (isStrong ? 1 : trust) * Math.max(0, beyondWords - NOISE),
        isStrong,
      };
    },
  };
}
