import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { lowerFirst } from 'es-toolkit/string';
import { RELATIVE_TIME } from './english';
import { toModelPassage, type Excerpt } from './excerpts';
import { supportFor } from './quotes';

/** The time in "sold the piano that I bought last year" is not that of the sale. */
const ASIDE = /(?<=\w) (?:that|which|who|since|because|after|from|for|(?<!ago )(?:I|we))\b.*/;

/** A small model gives a note's own day for what the note puts "last week". */
function withNotesOwnTime(text: string, excerpt: Excerpt): string {
  const [weekday, day, month, year] = format(excerpt.note.createdAt, 'EEEE d MMMM yyyy').split(' ');
  const ownDay = new RegExp(
    `\\bon (?:${weekday},? )?(?:${day} ${month}|${month} ${day}\\b)(?:,? ${year})?`,
  );
  if (!ownDay.test(text)) return text;
  const said = supportFor(text.replace(ownDay, ''), excerpt, excerpt.note.title)?.quote.text ?? '';
  const [relative] = RELATIVE_TIME.exec(said.replace(ASIDE, '')) ?? [];
  const namesTheDay = ownDay.test(said) || /\bto(?:day|night)\b/i.test(said);
  if (!relative || namesTheDay || RELATIVE_TIME.test(text)) return text;
  return text.replace(ownDay, lowerFirst(relative));
}

/** Puts right a claim that takes an old note's "next month" for its own day, or for today's. */
export function dated(claim: string, cited: Excerpt[], now: number): string {
  const text = cited.reduce(withNotesOwnTime, claim);
  const words = RELATIVE_TIME.exec(text)?.[0].toLowerCase();
  const origin =
    words && cited.find((excerpt) => toModelPassage(excerpt).text.toLowerCase().includes(words));
  if (!origin || isSameDay(origin.note.createdAt, now)) return text;
  return text.replace(/[.!]?$/, ` (as of ${format(origin.note.createdAt, 'd MMMM yyyy')})$&`);
}
