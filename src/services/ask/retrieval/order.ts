import { partition } from 'es-toolkit/array';
import type { TextRange } from '@/types/note';
import { NEVER_REPLACED } from '../english';
import type { Question } from '../question';
import { isGiven, type Scope } from './scope';

const BOOSTS = { meant: 3, dated: 2, ofKind: 1.3, soonAfter: 1.5 };
/** People write of a day in the week that follows it. */
const SOON_AFTER_MS = 7 * 24 * 3600_000;
/** A sentence or a title that meets this share of the question's need states what was asked. */
const STATES_IT = 0.8;
/** A note that says the same as the best one may score this much lower, being longer or untitled. */
const RIVAL_SHARE = 0.45;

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
  passages: TextRange[];
}

const statesIt = (hit: Hit) => hit.sentenceCoverage >= STATES_IT;

/** Of the notes that state what was asked, the newest leads. */
function newestFirst(hits: Hit[]): Hit[] {
  const [best] = hits;
  if (!best || !statesIt(best)) return hits;
  const [rivals, rest] = partition(
    hits,
    (hit) => statesIt(hit) && hit.score >= best.score * RIVAL_SHARE,
  );
  return [...rivals.sort((a, b) => b.createdAt - a.createdAt), ...rest];
}

/** Orders hits by their scores and by what the question says of time and kind. */
export function orderHits(hits: Hit[], question: Question, scope: Scope | null): Hit[] {
  const { period, wantsLatest, text } = question;
  const inScope = new Set(scope?.keys);
  const isDated = !!period || wantsLatest;

  function boostOf({ key, createdAt }: Hit) {
    if (inScope.has(key) && isGiven(scope)) return BOOSTS.meant;
    if (inScope.has(key)) return isDated ? BOOSTS.dated : BOOSTS.ofKind;
    const sincePeriod = period ? createdAt - period.end : -1;
    return sincePeriod >= 0 && sincePeriod < SOON_AFTER_MS ? BOOSTS.soonAfter : 1;
  }

  const boosted = hits
    .map((hit) => ({ ...hit, score: hit.score * boostOf(hit) }))
    .sort((a, b) => b.score - a.score || b.createdAt - a.createdAt || b.key - a.key);
  // Where the day or the meeting that was named states it, other days would only mislead.
  const named = isDated ? boosted.filter(({ key }) => inScope.has(key)) : [];
  const kept = named.some(statesIt) ? named : boosted;
  return NEVER_REPLACED.test(text) ? kept : newestFirst(kept);
}
