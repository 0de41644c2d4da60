import type { Answer, SayOptions, Source } from '@/types/assistant';
import type { Device } from '@/types/device';
import type { Claim, ModelFailure } from '@/types/intelligence';
import { PASSAGES_ROOM } from '@/types/modelRoom';
import { succeed, type Success } from '@/types/result';
import { checkClaims } from './check';
import { settleDoubts } from './check/doubts';
import { dated } from './dating';
import { packExcerpts, toModelPassage, type Excerpt } from './excerpts';
import type { Findings } from './lookUp';
import { supportFor } from './quotes';

type Cited = Pick<Answer, 'statements' | 'sources'>;

function cite(claims: Claim[], excerpts: Excerpt[], question: string, now: number): Cited {
  const sources: Source[] = [];
  function placeOf(source: Source): number {
    const known = sources.findIndex(
      ({ note, quote }) => note.id === source.note.id && quote.text === source.quote.text,
    );
    return known >= 0 ? known : sources.push(source) - 1;
  }
  const statements = claims.map(({ text, passages }) => {
    const cited = excerpts.filter((_, place) => passages.includes(place));
    const support = cited.flatMap((excerpt) => supportFor(text, excerpt, question) ?? []);
    return { text: dated(text, cited, now), sources: support.map(placeOf) };
  });
  return { statements, sources };
}

/** Has the model answer from what was found, and keeps only the statements that pass the check. */
export async function askModel(
  { intelligence, clock }: Device,
  { question, thread, likely }: Findings,
  { previous, signal }: SayOptions,
): Promise<Success<Cited> | ModelFailure> {
  const { period } = question;
  // The dates are already honoured, and a small model handed "last week" gets the sum wrong.
  const isDated =
    thread.length === 1 &&
    period &&
    (question.isAboutNoting || question.kinds.length > 0) &&
    likely.every(({ note }) => note.createdAt >= period.start && note.createdAt < period.end);
  const before = thread.slice(0, -1).join(' ');
  const context = {
    now: clock.now(),
    previous: before && previous ? { question: before, answer: previous.text } : undefined,
  };

  for (let room = PASSAGES_ROOM; ; room /= 2) {
    const excerpts = packExcerpts(likely, room);
    const passages = excerpts.map(toModelPassage);
    if (passages.length === 0) return succeed({ statements: [], sources: [] });
    const replied = await intelligence.answer(
      isDated ? period.rest : question.text,
      passages,
      context,
    );
    if (replied.ok) {
      const asked = thread.join('\n');
      const sound = await checkClaims(replied.value, passages, asked);
      const settled = await settleDoubts(signal?.aborted ? [] : sound, passages, asked, (doubt) =>
        intelligence.compare(doubt, context.now),
      );
      return settled.ok ? succeed(cite(settled.value, excerpts, asked, context.now)) : settled;
    }
    if (replied.reason !== 'tooLong' || room <= PASSAGES_ROOM / 4 || signal?.aborted)
      return replied;
  }
}
