import { groupBy } from 'es-toolkit/array';
import type { Embedding } from '@/types/intelligence';
import type { Index } from '@/types/queue';
import { EXPECTED_WORDS } from '../english';
import type { Question } from '../question';
import { findNearest } from '../vectors/nearest';
import { findCandidates, readCandidates, weighTerms, type Candidate } from './keywords';
import { gistOf, matchesOf, nearMissesOf, weighMeaning } from './meaning';
import { orderHits, type Hit } from './order';
import { isClosed, type Scope } from './scope';
import { createScorer } from './scoring';

export const TOP_NOTES = 8;
/** Some note must meet this share of the question's need, or nothing is saved about it. */
const ENOUGH_COVERAGE = 0.42;
/** Less than this is a stray word. */
export const STRAY_COVERAGE = 0.15;
/** Against the keyword score. A note found by meaning alone gets more as the best such score falls. */
const MEANING_WEIGHTS = { always: 1.5, whenWordsFail: 2 };

/** The best notes for a question. They answer it only if one of them `isRelevant`. */
export async function retrieve(
  index: Index,
  question: Question,
  scope: Scope | null,
  embed: (text: string) => Promise<Embedding | null>,
): Promise<{ hits: Hit[]; nearMisses: Candidate[] }> {
  const { terms, passagesANote } = await weighTerms(index, question.terms);
  const gist = gistOf(question.text, terms);
  const embedding = embed(gist);
  const byKeywords = [
    ...(scope?.keys.length ? await findCandidates(index, terms, scope.keys) : []),
    ...(isClosed(scope) ? [] : await findCandidates(index, terms, null)),
  ];
  const embedded = await embedding;
  const keys = scope && isClosed(scope) ? scope.keys : null;
  const similar = embedded && (await findNearest(index, embedded, { also: byKeywords, keys }));
  const nearMisses = similar ? nearMissesOf(similar) : [];
  const candidates = await readCandidates(index, [
    ...byKeywords,
    ...(similar ? matchesOf(similar) : []),
    ...nearMisses,
  ]);

  const meaningOf = similar && weighMeaning({ gist, terms }, similar, byKeywords, candidates);
  const believed = candidates.filter(
    ({ id }) => byKeywords.includes(id) || meaningOf?.(id).likeness,
  );

  const expected = EXPECTED_WORDS.find(([asking]) => asking.test(question.text))?.[1];
  const scoreWords = createScorer(terms, passagesANote, expected);
  const notes = Object.values(groupBy(believed, ({ key }) => key)).map(scoreWords);
  const topScore = Math.max(...notes.flatMap(({ passages }) => passages.map(({ score }) => score)));
  const { always, whenWordsFail } = MEANING_WEIGHTS;

  const hits = notes.flatMap(({ passages: scored, coverage, titleCoverage }): Hit | [] => {
    const isStrong = scored.some(({ id }) => meaningOf?.(id).isStrong);
    const isByMeaning = isStrong && coverage < STRAY_COVERAGE;
    const weight = always + (isByMeaning ? whenWordsFail * Math.max(0, 1 - topScore) : 0);
    const passages = scored
      .map((passage) => ({ ...passage, likeness: meaningOf?.(passage.id).likeness ?? 0 }))
      .sort((a, b) => b.score - a.score + weight * (b.likeness - a.likeness));
    const most = (measure: 'score' | 'likeness' | 'sentenceCoverage') =>
      Math.max(...passages.map((passage) => passage[measure]));
    const score = most('score') + weight * most('likeness');
    if (!passages[0] || score === 0) return [];
    const { key, createdAt } = passages[0];
    return {
      key,
      createdAt,
      score,
      coverage,
      titleCoverage,
      passages,
      sentenceCoverage: most('sentenceCoverage'),
      isRelevant: coverage >= ENOUGH_COVERAGE || isStrong,
    };
  });
  return {
    hits: orderHits(hits, question, scope).slice(0, TOP_NOTES),
    nearMisses: candidates.filter(({ id }) => nearMisses.includes(id)),
  };
}
