import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { FoundName } from '@/types/intelligence';
import { normalizeName, tidyName, type NormalizedName } from './normalize';

const MOST_TOPICS = 5;
const LONGEST_NAME = 60;

export interface Tally extends FoundName {
  count: number;
}

const total = (tallies: Tally[]) => sumBy(tallies, ({ count }) => count);

/** A person or a place, if a third of the mentions that stand out say so. */
function likeliest<Spelling extends Tally>(spellings: Spelling[]) {
  const proper = spellings.find(({ type }) => type === 'person' || type === 'place');
  const topics = spellings.filter(({ type }) => type === 'topic');
  return proper && proper.count * 2 >= total(topics)
    ? proper
    : (topics[0] ?? spellings.slice(0, 1));
}

/**
 * A note's distinct names, the most mentioned first, from its tallies in that order. The model's
 * topics go before those that are merely repeated.
 */
export function rankNames(tallies: Tally[], suggestedTopics: string[]): NormalizedName[] {
  const suggested = suggestedTopics.map((name): Tally => ({ type: 'topic', name, count: 0 }));
  const isSuggested = (group: Tally[]) => Number(group.some(({ count }) => count === 0));
  const spellings = [...tallies, ...suggested]
    .map((tally) => ({
      ...tally,
      name: tidyName(tally.name),
      normalized: normalizeName(tally.name),
    }))
    .filter(({ name, normalized }) => normalized.length > 1 && name.length <= LONGEST_NAME);
  // The mark keeps a name such as "constructor" from meeting an object's own members.
  const groups = Object.values(groupBy(spellings, ({ normalized }) => `#${normalized}`));

  let topicCount = 0;
  return groups
    .sort((a, b) => isSuggested(b) - isSuggested(a) || total(b) - total(a))
    .flatMap(likeliest)
    .map(({ type, name, normalized }) => {
      const isSpare = type === 'topic' && ++topicCount > MOST_TOPICS;
      return { type: isSpare ? 'unsure' : type, name, normalized };
    });
}
