import { clamp, mean, median, sumBy } from 'es-toolkit/math';
import { contentStems } from '../../english/words';
import type { Question } from '../question';
import type { Similarities } from '../vectors/nearest';
import type { Candidate } from './keywords';

/** The cosine below which a passage is not a match by its vector. */
const FLOOR = 0.3;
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

/**
 * What its vector adds to each passage, as far as the embedder has earned trust on this question.
 * A strong match counts in full, and needs no shared word.
 */
export function weighMeaning(
  question: Question,
  similar: Similarities,
  byKeywords: number[],
  candidates: Candidate[],
) {
  const { byPassage } = similar;
  const { usual, spread, luckiest } = chanceOf(similar);
  const asked = contentStems(question.text);
  const { missingName, aWord, fromWord, mostForWords } = HIGHER_FLOOR;
  const floor = FLOOR + clamp(aWord * (asked.size - fromWord), 0, mostForWords);

  const matches = matchesOf(similar).map((id) => {
    const { title = '', words = '' } = candidates.find((each) => each.id === id) ?? {};
    const held = contentStems(`${title} ${words}`);
    const shared = [...asked].filter((stem) => held.has(stem)).length;
    const cosine = byPassage.get(id) ?? 0;
    const beyondWords = cosine - shared / Math.sqrt(asked.size * held.size || 1);
    const lacksName = question.terms.some(({ stem, isName }) => isName && !held.has(stem));
    const isStrong = cosine >= luckiest && beyondWords >= floor + (lacksName ? missingName : 0);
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
