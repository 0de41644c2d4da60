import { maxBy } from 'es-toolkit/array';
import type { TranscriptSegment } from '@/types/meeting';
import type { CheckedFinding } from './check';
import { contradicts, type Claim } from './claims';
import { namesIn, sentencesOf, shareIn, termsOf } from './terms';
import { ADDITION, CHANGE_OF_MIND, LIGHT_VERBS, WITHDRAWAL } from './vocabulary';

/** How much of its subject a change of mind must share with the decision that it undoes. */
const SAME_MATTER = 0.5;
/** "Scrap that" leads into a decision. A long sentence before one is about something else. */
const LONGEST_LEAD_IN = 80;

export interface Item extends CheckedFinding {
  claim: Claim;
}

/** A decision's own words, the sentence that it came from, and the one before that. */
function wordsAround(
  { text, startMs, claim }: Item,
  transcript: TranscriptSegment[],
  language: string,
) {
  const place = transcript.findIndex((segment) => segment.startMs === startMs);
  const [before = [], own = []] = [place - 1, place].map((at) =>
    sentencesOf(transcript[at]?.text ?? ''),
  );
  const source =
    maxBy(own, (sentence) => shareIn(claim.subject, termsOf(sentence, language))) ?? '';
  const said = [...before, ...own];
  const leadIn = said[said.lastIndexOf(source) - 1] ?? '';
  return [text, source, leadIn.length <= LONGEST_LEAD_IN ? leadIn : ''];
}

/** The earlier decisions that this one contradicts, or the one that it takes back in so many words. */
export function undoneBy(
  decision: Item,
  standing: Item[],
  transcript: TranscriptSegment[],
  language: string,
): Item[] {
  const contradicted = standing.filter(({ claim }) => contradicts(decision.claim, claim));
  const sentences = wordsAround(decision, transcript, language);
  const change = sentences.filter((sentence) => sentence.search(CHANGE_OF_MIND) >= 0).join(' ');
  if (contradicted.length > 0 || !change || ADDITION.test(sentences.join(' '))) return contradicted;

  const matterOf = (text: string) =>
    termsOf(text.replace(CHANGE_OF_MIND, ' ').replace(LIGHT_VERBS, ' '), language);
  const withdrawal = WITHDRAWAL.exec(change)?.[0] ?? '';
  const [withdrawn, matter] = [matterOf(withdrawal), matterOf(decision.text)];
  const essential = /^instead/i.test(withdrawal) ? withdrawn : namesIn(withdrawal, language);
  function closeness({ text }: Item) {
    const earlier = matterOf(text);
    if (withdrawn.size === 0) return Math.max(shareIn(earlier, matter), shareIn(matter, earlier));
    return [...essential].every((term) => earlier.has(term)) ? shareIn(withdrawn, earlier) : 0;
  }
  const closest = maxBy([...standing].reverse(), closeness);
  return closest && closeness(closest) >= SAME_MATTER ? [closest] : [];
}
