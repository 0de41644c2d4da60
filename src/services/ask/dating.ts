import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { RELATIVE_TIME } from './english';
import { toModelPassage, type Excerpt } from './excerpts';
import { supportFor } from './quotes';

/** A small model gives a note's own day for what the note puts "last week". */
function withNotesOwnTime(text: string, excerpt: Excerpt): string {
  const [weekday, day, month, year] = format(excerpt.note.createdAt, 'EEEE d MMMM yyyy').split(' ');
  const ownDay = new RegExp(
    `\\bon (?:${weekday},? )?(?:${day} ${month}|${month} ${day}\\b)(?:,? ${year})?`,
  );
  if (!ownDay.test(text)) return text;
  const said = supportFor(text.replace(ownDay, ''), excerpt, excerpt.note.title)?.quote.text ?? '';
  const [relative] = RELATIVE_TIME.exec(said) ?? [];
  const namesTheDay = ownDay.test(said) || /\bto(?:day|night)\b/i.test(said);
  return relative && !namesTheDay && !RELATIVE_TIME.test(text)
    ? text.replace(
        ownDay,
        relative.replace(/^./, (first) => first.toLowerCase()),
      )
    : text;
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
