import { groupBy, partition } from 'es-toolkit/array';
import type { Embedding } from '@/types/intelligence';
import type { TextRange } from '@/types/note';
import type { Index } from '@/types/queue';
import { ABOUT_EARLIER, WHEN_QUESTION } from '../english';
import type { Question } from '../question';
import { findNearest } from '../vectors/nearest';
import { findCandidates, readCandidates, weighTerms } from './keywords';
import { weighMeaning } from './meaning';
import { isClosed, isGiven, type Scope } from './scope';
import { createScorer } from './scoring';

export const TOP_NOTES = 8;
/** Some note must meet this share of the question's need, or nothing is saved about it. */
const ENOUGH_COVERAGE = 0.4;
const BOOSTS = { meant: 3, dated: 2, ofKind: 1.3, soonAfter: 1.5 };
/** People write of a day in the week that follows it. */
const SOON_AFTER_MS = 7 * 24 * 3600_000;
/** A note that says the same as the best one may score this much lower, being longer or untitled. */
const RIVAL_SHARE = 0.5;
const RIVAL_COVERAGE = 0.75;
const ROUNDING = 0.001;

export interface Hit {
  key: number;
  createdAt: number;
  score: number;
  /** Shares of the question's need that the note, its best sentence and its title meet. */
  coverage: number;
  sentenceCoverage: number;
  titleCoverage: number;
  isRelevant: boolean;
  /** Best first. */
  passages: (TextRange & { score: number })[];
}

function boostOf(createdAt: number, isInScope: boolean, question: Question, scope: Scope | null) {
  const { period, wantsLatest } = question;
  if (isInScope && isGiven(scope)) return BOOSTS.meant;
  if (isInScope) return period || wantsLatest ? BOOSTS.dated : BOOSTS.ofKind;
  const sincePeriod = period ? createdAt - period.end : -1;
  return sincePeriod >= 0 && sincePeriod < SOON_AFTER_MS ? BOOSTS.soonAfter : 1;
}

/** Of the notes that state what was asked as fully as the best one does, the newest leads. */
function newestFirst(hits: Hit[]): Hit[] {
  const [best] = hits;
  const stated = ({ sentenceCoverage, titleCoverage }: Hit) =>
    Math.max(sentenceCoverage, titleCoverage);
  if (!best || stated(best) < RIVAL_COVERAGE) return hits;
  const [rivals, rest] = partition(
    hits,
    (hit) =>
      stated(hit) >= Math.min(stated(best), 0.85) - ROUNDING &&
      hit.score >= best.score * RIVAL_SHARE,
  );
  return [...rivals.sort((a, b) => b.createdAt - a.createdAt), ...rest];
}

/** The best notes for a question. They answer it only if one of them `isRelevant`. */
export async function retrieve(
  index: Index,
  question: Question,
  scope: Scope | null,
  embedding: Promise<Embedding | null>,
): Promise<Hit[]> {
  const { terms, passagesANote } = await weighTerms(index, question.terms);
  const byKeywords = [
    ...(scope?.keys.length ? await findCandidates(index, terms, scope.keys) : []),
    ...(isClosed(scope) ? [] : await findCandidates(index, terms, null)),
  ];
  const embedded = await embedding;
  const keys = scope && isClosed(scope) ? scope.keys : null;
  const similar = embedded && (await findNearest(index, embedded, { also: byKeywords, keys }));
  const meaning = similar && weighMeaning(question.text, similar, byKeywords);
  const candidates = await readCandidates(index, [...byKeywords, ...(meaning?.ids ?? [])]);

  const scoreWords = createScorer(terms, passagesANote, WHEN_QUESTION.test(question.text));
  const inScope = new Set(scope?.keys);
  const hits = Object.values(groupBy(candidates, ({ key }) => key)).flatMap((ofNote): Hit | [] => {
    const { passages, coverage, titleCoverage } = scoreWords(ofNote);
    let isRelevant = coverage >= ENOUGH_COVERAGE;
    for (const passage of passages) {
      const { score = 0, isStrong = false } = meaning?.of(passage) ?? {};
      passage.score += score;
      isRelevant ||= isStrong;
    }
    const [best] = passages.sort((a, b) => b.score - a.score);
    if (!best?.score) return [];
    const { key, createdAt, sentenceCoverage } = best;
    const score = best.score * boostOf(createdAt, inScope.has(key), question, scope);
    return {
      key,
      createdAt,
      score,
      coverage,
      sentenceCoverage,
      titleCoverage,
      isRelevant,
      passages,
    };
  });
  hits.sort((a, b) => b.score - a.score || b.createdAt - a.createdAt || b.key - a.key);

  // Where the day or meeting that was named has all that any note has, the others would mislead.
  const dated =
    question.period || question.wantsLatest ? hits.filter(({ key }) => inScope.has(key)) : [];
  const isAllThere = dated.some(({ sentenceCoverage }) => sentenceCoverage >= RIVAL_COVERAGE);
  const kept = isAllThere ? dated : hits;
  return (ABOUT_EARLIER.test(question.text) ? kept : newestFirst(kept)).slice(0, TOP_NOTES);
}
