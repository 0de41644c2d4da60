import { partition, sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { TranscriptSegment } from '@/types/meeting';
import type { CheckedWindow } from './check';
import { covers, toClaim, type Claim } from './claims';
import { undoneBy, type Item } from './reversals';
import { sentencesOf } from './terms';

/** A long meeting keeps fewer key points from each window, so that the list can still be read. */
const USUAL_KEY_POINTS = 30;
const LEAST_KEY_POINTS_A_WINDOW = 2;

const areAlike = (one: Claim, other: Claim) => covers(one, other) || covers(other, one);

/** Says each thing once: where it was first said, unless a later wording says more. */
function addOnce(items: Item[], item: Item): Item[] {
  const twin = items.find(
    ({ claim, owner }) =>
      (!owner || !item.owner || owner === item.owner) && areAlike(claim, item.claim),
  );
  if (!twin) return [...items, item];
  const joined = covers(twin.claim, item.claim) ? { ...item, ...twin } : { ...twin, ...item };
  return items.map((other) => (other === twin ? joined : other));
}

const toMoments = (items: Item[]) =>
  sortBy(items, ['startMs']).map((item) => omit(item, ['type', 'claim']));

/** One meeting's notes from its windows: nothing twice, and each decision as it ended. */
export function mergeFindings(
  windows: CheckedWindow[],
  summary: string,
  transcript: TranscriptSegment[],
  language: string,
) {
  const itemsOf = (type: Item['type'], mostAWindow = Infinity) =>
    sortBy(
      windows.flatMap(({ findings }) =>
        findings.filter((found) => found.type === type).slice(0, mostAWindow),
      ),
      ['startMs'],
    ).map((found) => ({ ...found, claim: toClaim(found.text, language) }));

  let decisions: Item[] = [];
  const reversed: Item[] = [];
  for (const decision of itemsOf('decision')) {
    const [repeats, others] = partition(decisions, ({ claim }) => areAlike(claim, decision.claim));
    const undone = repeats.length > 0 ? [] : undoneBy(decision, others, transcript, language);
    reversed.push(...undone);
    decisions = addOnce(
      decisions.filter((other) => !undone.includes(other)),
      decision,
    );
  }
  const actions = itemsOf('action').reduce(addOnce, []);

  const isAmong = (items: Item[], said: Claim) => items.some(({ claim }) => areAlike(claim, said));
  const share = Math.max(LEAST_KEY_POINTS_A_WINDOW, Math.ceil(USUAL_KEY_POINTS / windows.length));
  const listed = [...decisions, ...reversed, ...actions];
  const keyPoints = itemsOf('keyPoint', share)
    .filter(({ claim }) => !isAmong(listed, claim))
    .reduce(addOnce, []);
  const isOutdated = (claim: Claim) => isAmong(reversed, claim) && !isAmong(decisions, claim);
  // A reversal is judged by wording alone, so the earlier decision stays in sight.
  const changed = reversed
    .filter(({ claim }) => isOutdated(claim))
    .map((item) => ({ ...item, text: `Later changed: ${item.text}` }));

  return {
    summary: sentencesOf(summary)
      .filter((sentence) => !isOutdated(toClaim(sentence, language)))
      .join(' '),
    keyPoints: toMoments([...keyPoints, ...changed]),
    decisions: toMoments(decisions),
    actions: toMoments(actions),
  };
}
