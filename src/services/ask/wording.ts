import type { Answer } from '@/types/assistant';
import type { ModelFailure } from '@/types/intelligence';
import { counted } from '../text/counted';

export const NOTHING_SAVED = 'Nothing saved about that yet.';
export const NEEDS_MODEL = 'Needs on-device intelligence';

export const unreadWords = (count: number) =>
  `${counted(count, 'note')} ${count === 1 ? 'is' : 'are'} still being read`;

/** Why there is no written answer. Null is a model that never replied. */
export function noticeOf(failure: ModelFailure | null): NonNullable<Answer['notice']> {
  return {
    title: failure?.reason === 'unavailable' ? NEEDS_MODEL : 'No written answer this time',
    message: failure?.message ?? 'The on-device model took too long. Try again in a moment.',
  };
}

const asSentence = (text: string) => (/[.!?。！？]["”’)]?$/.test(text) ? text : `${text}.`);

/** An answer as plain words, to be spoken or copied. */
export function spokenAnswer({ outcome, heading, statements, sources, notice, unread }: Answer) {
  if (outcome === 'nothing') {
    return unread > 0 ? `${NOTHING_SAVED} ${unreadWords(unread)}.` : NOTHING_SAVED;
  }
  const [best] = sources;
  if (notice && best) {
    const from = best.quote.text.startsWith(best.note.title)
      ? 'your notes'
      : `“${best.note.title}”`;
    return `From ${from}: ${asSentence(best.quote.text)} ${notice.title}. ${notice.message}`;
  }
  const texts = statements.map(({ text }) => text);
  return heading ? [heading, ...texts.map(asSentence)].join('\n') : texts.join(' ');
}
