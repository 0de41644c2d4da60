import type { Candidate, WeighedTerm } from './keywords';
import { createMatcher } from './matching';

const USUAL_PASSAGE_LENGTH = 350;
/** BM25's k1: a repeat says little within a passage, and more across a note. */
const PASSAGE_SATURATION = 0.6;
const NOTE_SATURATION = 1.2;
/** BM25's b. */
const LENGTH_DISCOUNT = 0.5;
/** Each against a passage's own BM25. */
const WEIGHTS = { note: 0.6, title: 0.6, pair: 0.3, sentence: 0.3, expected: 0.8, neighbour: 0.15 };

interface ScoredPassage extends Candidate {
  score: number;
  /** The share of the question's need that its title or a sentence meets, along with an answer. */
  sentenceCoverage: number;
}

/** Scores by BM25 of passage and note, and by the question's words standing together. */
export function createScorer(terms: WeighedTerm[], passagesANote: number, expected?: RegExp) {
  const read = createMatcher(terms, expected);

  /** Sums over the terms whose bits are set. */
  function total(bits: number, measure: 'worth' | 'need'): number {
    let sum = 0;
    for (let place = 0; bits >> place; place++) {
      if ((bits >> place) & 1) sum += terms[place]?.[measure] ?? 0;
    }
    return sum;
  }

  function bm25(countOf: (place: number) => number, relativeLength: number, saturation: number) {
    const damping = saturation * (1 - LENGTH_DISCOUNT + LENGTH_DISCOUNT * relativeLength);
    return terms.reduce((sum, { worth }, place) => {
      const count = countOf(place);
      return sum + (worth * count * (saturation + 1)) / (count + damping);
    }, 0);
  }

  const pairWorth = (pairs: number) =>
    terms.reduce(
      (sum, { worth }, place) =>
        (pairs >> place) & 1 ? sum + Math.min(worth, terms[place + 1]?.worth ?? 0) : sum,
      0,
    );
  /** So that a passage which holds each word once scores about 1. */
  const scale = total(2 ** terms.length - 1, 'worth') * (1 + WEIGHTS.note + WEIGHTS.sentence) || 1;

  /** Takes the candidates of one note. */
  return (candidates: Candidate[]) => {
    const title = read(candidates[0]?.title ?? '');
    const readings = new Map(candidates.map(({ id, words }) => [id, read(words)]));
    const countIn = (id: number, place: number) => readings.get(id)?.counts[place] ?? 0;
    const noteScore = bm25(
      (place) =>
        candidates.reduce((sum, { id }) => sum + countIn(id, place), title.counts[place] ?? 0),
      (candidates[0]?.size ?? 0) / (passagesANote * USUAL_PASSAGE_LENGTH),
      NOTE_SATURATION,
    );
    // A note named for the subject goes before one that only links to it.
    const titleScore = total(title.all, 'worth') / (1 + title.others / 2);
    const shared = WEIGHTS.note * noteScore + WEIGHTS.title * titleScore;
    const titleCoverage = total(title.all, 'need');
    let inNote = title.all;
    const passages = candidates.map((candidate): ScoredPassage => {
      const { id, words } = candidate;
      const { sentences = [], all = 0, pairs = 0 } = readings.get(id) ?? {};
      inNote |= all;
      const own = bm25(
        (place) =>
          countIn(id, place) +
          (title.counts[place] ?? 0) +
          WEIGHTS.neighbour * (countIn(id - 1, place) + countIn(id + 1, place)),
        words.length / USUAL_PASSAGE_LENGTH,
        PASSAGE_SATURATION,
      );
      let [together, sentenceCoverage] = [0, expected ? 0 : titleCoverage];
      for (const { bits, hasExpected } of sentences) {
        const weight = WEIGHTS.sentence + (hasExpected ? WEIGHTS.expected : 0);
        together = Math.max(together, weight * total(bits | title.all, 'worth'));
        if (expected && !hasExpected) continue;
        sentenceCoverage = Math.max(sentenceCoverage, titleCoverage, total(bits, 'need'));
      }
      const score = own + together + WEIGHTS.pair * pairWorth(pairs) + shared;
      return { ...candidate, score: score / scale, sentenceCoverage };
    });
    return { passages, coverage: total(inNote, 'need'), titleCoverage };
  };
}
