import { maxBy } from 'es-toolkit/array';
import type { EntityName, EntityType } from '@/types/note';
import { normalizeName, tidyName, type NormalizedName } from './normalize';

const MOST_A_NOTE: [EntityType, number][] = [
  ['person', 100],
  ['place', 100],
  ['topic', 5],
];
const LONGEST_NAME = 60;

/** A note's distinct names: people, then places, then topics, the most mentioned first. */
export function rankNames(mentions: EntityName[]): NormalizedName[] {
  const tallies = new Map<string, { name: string; types: EntityType[] }>();
  for (const { type, name } of mentions) {
    const normalized = normalizeName(name);
    if (normalized.length < 2 || name.length > LONGEST_NAME) continue;
    const tally = tallies.get(normalized) ?? { name: tidyName(name), types: [] };
    tally.types.push(type);
    tallies.set(normalized, tally);
  }
  const names = [...tallies]
    .sort(([, a], [, b]) => b.types.length - a.types.length)
    .map(([normalized, { name, types }]) => ({ normalized, name, type: likeliestType(types) }));
  return MOST_A_NOTE.flatMap(([type, most]) =>
    names.filter((name) => name.type === type).slice(0, most),
  );
}

/** A topic only if it was never taken for a person or a place. */
function likeliestType(types: EntityType[]): EntityType {
  const proper = [...new Set(types)].filter((type) => type !== 'topic');
  return maxBy(proper, (type) => types.filter((other) => other === type).length) ?? 'topic';
}
