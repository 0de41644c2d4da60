import type { SayOptions } from '@/types/assistant';
import type { Index } from '@/types/queue';
import { carryOver, hasSubject, leaningOf, readQuestion } from './question';
import { scopeOfNotes, scopeOfQuestion } from './retrieval/scope';

const LONGEST_THREAD = 3;

/** Reads a question in the light of the conversation, and finds the notes that it points at. */
export async function understand(index: Index, text: string, now: number, options: SayOptions) {
  const own = readQuestion(text, now);
  const leaning = leaningOf(own);
  const followed = leaning ? options.previous?.answer : undefined;
  const earlier = followed?.thread.slice(-LONGEST_THREAD) ?? [];
  const question = [...earlier.map((each) => readQuestion(each, now)), own].reduce(carryOver);
  const cited = followed?.sources ?? [];

  function findScope() {
    if (options.aboutNoteId) return scopeOfNotes(index, [options.aboutNoteId], 'chosen');
    const citedIds = cited.map(({ note }) => note.id);
    const meansCited = !own.period && (leaning === 'refers' || (own.section && !hasSubject(own)));
    return meansCited && citedIds.length > 0
      ? scopeOfNotes(index, citedIds, 'meant')
      : scopeOfQuestion(index, question);
  }

  return { question, thread: [...earlier, text], cited, scope: await findScope() };
}
