import { millisecondsInDay } from 'date-fns/constants';
import { partition } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { Span } from '@/types/calendar';
import type { TextRange } from '@/types/note';
import { NEVER_REPLACED } from '../english';
import type { Question } from '../question';
import { isGiven, type Scope } from './scope';

const BOOSTS = { meant: 3, dated: 2, ofKind: 1.3 };
/** People write of a day in the week that follows it, and of a month in the next. */
const SOON_AFTER_DAYS = { least: 7, most: 31 };
/** A sentence or a title that meets this share of the question's need states what was asked. */
const STATES_IT = 0.8;
/** A note that says the same as the best one may score this much lower, being longer or untitled. */
export const RIVAL_SHARE = 0.45;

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

/** Falls from the boost of the period itself to halfway, and then away. */
function boostAfter({ start, end }: Span, createdAt: number): number {
  const { least, most } = SOON_AFTER_DAYS;
  const soon = clamp(end - start, least * millisecondsInDay, most * millisecondsInDay);
  const lateness = (createdAt - end) / soon;
  return lateness >= 0 && lateness < 1 ? 1 + (BOOSTS.dated - 1) * (1 - lateness / 2) : 1;
}

/** Orders hits by their scores and by what the question says of time and kind. */
export function orderHits(hits: Hit[], question: Question, scope: Scope | null): Hit[] {
  const { period, wantsLatest, text } = question;
  const inScope = new Set(scope?.keys);
  const isDated = !!period || wantsLatest;

  function boostOf({ key, createdAt }: Hit) {
    if (inScope.has(key) && isGiven(scope)) return BOOSTS.meant;
    if (inScope.has(key)) return isDated ? BOOSTS.dated : BOOSTS.ofKind;
    return period ? boostAfter(period, createdAt) : 1;
  }

  const boosted = hits
    .map((hit) => ({ ...hit, score: hit.score * boostOf(hit) }))
    .sort((a, b) => b.score - a.score || b.createdAt - a.createdAt || b.key - a.key);
  // Where the day or the meeting that was named states it, other days would only mislead.
  const named = isDated ? boosted.filter(({ key }) => inScope.has(key)) : [];
  const isStatedThen = named.some(statesIt);
  const kept = isStatedThen ? named : boosted;
  const isAboutThePast = NEVER_REPLACED.test(text) || (period && !isStatedThen);
  return isAboutThePast ? kept : newestFirst(kept);
}
