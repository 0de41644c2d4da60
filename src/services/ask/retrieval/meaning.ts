import { clamp, mean, median, sumBy } from 'es-toolkit/math';
import { contentStems } from '../../english/words';
import { foldText } from '../../text/fold';
import { thoughtsIn } from '../vectors/thoughts';
import type { Similarities } from '../vectors/nearest';
import type { Candidate, WeighedTerm } from './keywords';

/** The cosine below which a passage is not a match by its vector. */
const FLOOR = 0.3;
const NEAR_MISS = 0.25;
/** A name has no paraphrase, and a long question would share some word with its answer. */
const HIGHER_FLOOR = { missingName: 0.15, aWord: 0.05, fromWord: 3, mostForWords: 0.2 };
const MOST_MATCHES = 16;
/** With fewer passages than this, what chance gives cannot be told. */
const LEAST_SAMPLE = 20;
const LEAST_DEVIATIONS = 3;
const LEAST_MARGIN = 0.2;
const LEAST_SPREAD = 0.05;
const WITNESSES = 5;
/** Likeness beyond shared words that is still only noise. */
const NOISE = 0.1;

/** What to embed. A name that is everywhere would bring up whichever passage says it most. */
export function gistOf(question: string, terms: WeighedTerm[]): string {
  const familiar = terms.flatMap((term) => (term.isName && term.isEverywhere ? term.word : []));
  return question.replace(/(\p{Lu}\p{L}+)(['’]s\b)?/gu, (whole, name: string, owning?: string) => {
    if (!familiar.includes(foldText(name))) return whole;
    return owning ? 'their' : 'they';
  });
}

/** The passages that a question's vector finds, nearest first. */
export const matchesOf = ({ byPassage }: Similarities) =>
  [...byPassage]
    .filter(([, cosine]) => cosine >= FLOOR)
    .sort((a, b) => b[1] - a[1])
    .slice(0, MOST_MATCHES)
    .map(([id]) => id);

/** What an unrelated passage scores, and what the luckiest of them all might. */
function chanceOf({ sample, count }: Similarities) {
  if (sample.length < LEAST_SAMPLE) return { usual: 0, spread: 0, luckiest: 0 };
  const usual = median(sample);
  // A standard deviation that one true match in the sample hardly moves.
  const spread = 1.25 * mean(sample.map((cosine) => Math.abs(cosine - usual)));
  const deviations = Math.max(LEAST_DEVIATIONS, Math.sqrt(2 * Math.log(count)));
  const isAllNoise = 2 * spread > FLOOR;
  return {
    usual,
    spread,
    luckiest: isAllNoise ? Infinity : usual + Math.max(LEAST_MARGIN, deviations * spread),
  };
}

/** The passages that stand out from the library and yet fall just short of the floor. */
export function nearMissesOf(similar: Similarities): number[] {
  const least = Math.max(NEAR_MISS, chanceOf(similar).luckiest - (FLOOR - NEAR_MISS));
  return [...similar.byPassage].flatMap(([id, cosine]) =>
    cosine >= least && cosine < FLOOR ? id : [],
  );
}

/** The cosine that an embedder which only counted words would give. */
function overlapOf(asked: Set<string>, held: Set<string>): number {
  const shared = [...asked].filter((stem) => held.has(stem)).length;
  return shared / Math.sqrt(asked.size * held.size || 1);
}

/**
 * What its vector adds to each passage, as far as the embedder has earned trust on this question.
 * A strong match counts in full, and needs no shared word.
 */
export function weighMeaning(
  { gist, terms }: { gist: string; terms: WeighedTerm[] },
  similar: Similarities,
  byKeywords: number[],
  candidates: Candidate[],
) {
  const { byPassage } = similar;
  const { usual, spread, luckiest } = chanceOf(similar);
  const asked = contentStems(gist);
  const { missingName, aWord, fromWord, mostForWords } = HIGHER_FLOOR;
  const floor = FLOOR + clamp(aWord * (asked.size - fromWord), 0, mostForWords);
  // One shared word is much of a short question, and must not count against its note.
  const overlapCost = asked.size <= fromWord ? 0.5 : 1;

  const matches = matchesOf(similar).map((id) => {
    const { title = '', words = '' } = candidates.find((each) => each.id === id) ?? {};
    const held = contentStems(`${title} ${words}`);
    const embedded = [held, ...thoughtsIn(words).map(contentStems)];
    const overlap = Math.max(...embedded.map((stems) => overlapOf(asked, stems)));
    const cosine = byPassage.get(id) ?? 0;
    const beyondWords = cosine - overlap;
    const lacksName = terms.some(({ stem, isName }) => isName && !held.has(stem));
    const isStrong =
      cosine >= luckiest &&
      beyondWords > NOISE &&
      cosine - overlapCost * overlap >= floor + (lacksName ? missingName : 0);
    return { id, beyondWords, isStrong };
  });

  // It must see more than shared words, which the keyword score counts better, in several passages,
  const seen = sumBy(matches.slice(0, WITNESSES), ({ beyondWords }) => beyondWords);
  const insight = seen / WITNESSES / NOISE;
  // and it must tell the best keyword matches from chance.
  const witnesses = byKeywords.slice(0, WITNESSES).flatMap((id) => byPassage.get(id) ?? []);
  const agreement =
    luckiest === Infinity ? 0 : (mean(witnesses) - usual) / Math.max(spread, LEAST_SPREAD);
  const trust = clamp(insight - 1, 0, 1) * clamp(agreement - 1, 0, 1) || 0;

  return (id: number) => {
    const isStrong = matches.some((match) => match.id === id && match.isStrong);
    // A note saved a moment ago has no vector yet, and must not lose by that.
    const cosine = byPassage.get(id) ?? (mean(witnesses) || 0);
    return { likeness: (isStrong ? 1 : trust) * Math.max(0, cosine - usual), isStrong };
  };
}
