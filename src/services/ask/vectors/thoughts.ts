import { contentStems } from '../../english/words';
import { plainText } from '../../text/plainText';

const LEAST_STEMS = 3;

/**
 * The lines of a list or a conversation, which each get a vector beside their passage's. In that
 * one, "Parked on level 3" is drowned by the rest of the day's jottings.
 */
export function thoughtsIn(passage: string): string[] {
  const lines = passage.trim().split('\n');
  if (lines.length === 1) return [];
  const thoughts = lines.map(plainText).filter((line) => contentStems(line).size >= LEAST_STEMS);
  return thoughts.length > 1 ? thoughts : [];
}
