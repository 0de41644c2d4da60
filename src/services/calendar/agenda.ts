import type { Answer, Command, Source } from '@/types/assistant';
import type { Occurrence, Span } from '@/types/calendar';
import type { Note } from '@/types/note';
import { spokenAnswer } from '../ask/wording';
import type { Core } from '../core';
import { spanOf } from '../english/periods';
import { openUtterance } from '../english/utterance';
import { oneLine } from '../text/toMarkup';
import { nextOccurrences, occurrencesIn } from './reminderTable';
import { takeDays } from './spoken/days';
import { ASKS_FOR_AGENDA, ASKS_WHAT_IS_NEXT } from './spoken/requests';
import { spokenTiming } from './wording';

/** More than this cannot be followed by ear. */
const MAX_NAMED = 8;

function spanMeant(words: string, now: number, language: string): Span | null {
  const today = spanOf('day', now);
  const [, which, unit] = /^(?:for )?(this|next) (week|month)$/.exec(words.toLowerCase()) ?? [];
  if (unit === 'week' || unit === 'month') {
    return which === 'next' ? spanOf(unit, now, 1) : { ...spanOf(unit, now), start: today.start };
  }
  // The whole day is read out, since an afternoon has no sharp edges.
  const utterance = openUtterance(
    words
      .replace(/tonight|this (?:morning|afternoon|evening)/i, 'today')
      .replace(/ (?:morning|afternoon|evening|night)$/i, ''),
  );
  const day = takeDays(utterance, now, language)?.find((each) => each.getTime() >= today.start);
  if (!day || utterance.rest()) return null;
  return { start: day.getTime(), end: spanOf(/weekend/i.test(words) ? 'week' : 'day', day).end };
}

const sourceOf = (note: Note): Source => ({
  note,
  quote: { text: note.snippet, marks: [] },
  range: { start: 0, end: 0 },
  startMs: null,
});

/** "What do I have tomorrow?" With nothing in the calendar, the question is left to the notes. */
export function createAgenda({ device, index, notes }: Core): Command {
  async function askedFor(said: string, now: number): Promise<Occurrence[]> {
    const [asksForNext, type] = ASKS_WHAT_IS_NEXT.exec(said.toLowerCase()) ?? [];
    if (asksForNext) {
      const coming = await nextOccurrences(index, now);
      return coming.filter(({ reminder }) => !type || reminder.type === type).slice(0, 1);
    }
    const words = ASKS_FOR_AGENDA.exec(said)?.[1];
    const span = words && spanMeant(words, now, device.locale().language);
    return span ? (await occurrencesIn(index, span)).filter(({ state }) => state !== 'done') : [];
  }

  return async (text) => {
    const now = device.clock.now();
    const open = await askedFor(oneLine(text), now);
    if (open.length === 0) return null;

    const named = open.slice(0, MAX_NAMED);
    const noteIds = [...new Set(named.map(({ reminder }) => reminder.noteId))];
    const retrieved = (await Promise.all(noteIds.map(notes.get))).flatMap((note) => note ?? []);
    const answer: Answer = {
      outcome: 'answered',
      thread: [text],
      close: [],
      notice: null,
      unread: 0,
      retrieved,
      heading:
        open.length > MAX_NAMED
          ? `The first ${MAX_NAMED} of ${open.length} in your calendar:`
          : 'In your calendar:',
      sources: retrieved.map(sourceOf),
      statements: named.map(({ reminder, at }) => ({
        text: `${reminder.title}, ${spokenTiming({ dueAt: at, repeat: 'none' }, now)}.`,
        sources: retrieved.flatMap(({ id }, place) => (id === reminder.noteId ? place : [])),
      })),
    };
    return { did: 'ask', text: spokenAnswer(answer), answer };
  };
}
