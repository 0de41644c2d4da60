import type { Claim, Doubt, Likeness, ModelPassage, ModelResult } from '@/types/intelligence';
import { succeed } from '@/types/result';
import { FOREIGN_STOP_WORDS } from '../english';
import { LEADING_NOTES } from '../excerpts';
import { readQuestion } from '../question';
import { evidenceIn } from './evidence';
import { citedBy, stemsIn, stemsOfClaim, tellingStems, textOf } from './grounds';

const WORD = /[\p{L}\p{N}](?:[^\s,;:?!"“”()]*[\p{L}\p{M}\p{N}])?/gu;

/** The question's words with these stems, as phrases where they stand together. */
function phrasesWith(stems: string[], question: string): string[] {
  const phrases: string[] = [];
  let end = NaN;
  for (const { 0: word, index } of question.matchAll(WORD)) {
    if (!tellingStems(word).some((stem) => stems.includes(stem))) continue;
    phrases.push(index === end + 1 ? `${phrases.pop()} ${word}` : word);
    end = index + word.length;
  }
  return [...new Set(phrases)];
}

/**
 * What code cannot settle about a sound claim: a note's "aunt" is not the question's "uncle", but
 * its "parked" is "left the car". Null when the source has all of the question's words.
 */
export function doubtAbout(claim: Claim, passages: ModelPassage[], thread: string): Doubt | null {
  const question = thread.slice(thread.lastIndexOf('\n') + 1);
  const subjects = readQuestion(question, 0).terms.filter(
    ({ isSubject, word }) => isSubject && !FOREIGN_STOP_WORDS.has(word),
  );
  const asked = tellingStems(question).filter((stem) =>
    subjects.some((term) => term.stem === stem),
  );
  const stems = { ...stemsOfClaim(claim.text, thread), repeated: asked };
  const evidence = citedBy(claim, passages).map((passage) => evidenceIn(passage, stems));
  const held = stemsIn(textOf(evidence));
  const lacking = phrasesWith(
    asked.filter((stem) => !held.has(stem)),
    question,
  );
  return lacking.length > 0 ? { question: thread, answer: claim.text, evidence, lacking } : null;
}

/**
 * The claims before the first that the model finds to be about something else. Only the best
 * matches get the benefit of its doubt.
 */
export async function settleDoubts(
  claims: Claim[],
  passages: ModelPassage[],
  thread: string,
  compare: (doubt: Doubt) => Promise<ModelResult<Likeness>>,
): Promise<ModelResult<Claim[]>> {
  for (const [place, claim] of claims.entries()) {
    const doubt = doubtAbout(claim, passages, thread);
    if (!doubt) continue;
    const likeness = await compare(doubt);
    if (!likeness.ok) return likeness;
    const isLeading = Math.min(...claim.passages) < LEADING_NOTES;
    const stands = likeness.value === 'same' || (likeness.value === 'unsure' && isLeading);
    if (!stands) return succeed(claims.slice(0, place));
  }
  return succeed(claims);
}
