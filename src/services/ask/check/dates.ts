import { casual } from 'chrono-node/en';
import type { ModelPassage } from '@/types/intelligence';
import { FULL_WEEKDAY, MONTH, monthNumber, weekdayNumber } from '../../english/dateWords';

const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:,? (\d{4}))?`;
const WEEKDAY = `(?:(${FULL_WEEKDAY}),? )?`;

type Part = 'weekday' | 'day' | 'month' | 'year';

const FORMS = (
  [
    [String.raw`(\d{4})-(\d\d)-(\d\d)`, 'year', 'month', 'day'],
    [`${WEEKDAY}(?:the )?${DAY} (?:of )?(${MONTH})${YEAR}`, 'weekday', 'day', 'month', 'year'],
    [`${WEEKDAY}(${MONTH}) (?:the )?${DAY}${YEAR}`, 'weekday', 'month', 'day', 'year'],
    [String.raw`${WEEKDAY}the (\d\d?)(?:st|nd|rd|th)(?! [a-z]{3})`, 'weekday', 'day'],
    [`(${MONTH})${YEAR}`, 'month', 'year'],
    [`(${FULL_WEEKDAY})`, 'weekday'],
    [String.raw`(?:in|of|since|from|during) (\d{4})`, 'year'],
  ] as [string, ...Part[]][]
).map(([pattern, ...parts]) => ({ pattern: new RegExp(`\\b${pattern}\\b`, 'gi'), parts }));

const AGREES: Record<Part, (written: string, date: Date) => boolean> = {
  weekday: (written, date) => weekdayNumber(written) === date.getDay(),
  day: (written, date) => Number(written) === date.getDate(),
  month: (written, date) => (Number(written) || monthNumber(written) + 1) === date.getMonth() + 1,
  year: (written, date) => Number(written) === date.getFullYear(),
};

/** A note's own date, and the dates that it speaks of: its "tomorrow" is the day after. */
function datesOf({ text, date }: ModelPassage): Date[] {
  const written = new Date(date);
  const spokenOf = [false, true].flatMap((forwardDate) =>
    casual.parse(text, written, { forwardDate }),
  );
  return [written, ...spokenOf.map((found) => found.date())];
}

/**
 * Takes out of a claim the dates that its notes bear or speak of. Only whole dates go, so a note of
 * 3 March does not vouch for "level 3".
 */
export function withoutKnownDates(claim: string, cited: ModelPassage[]): string {
  let known: Date[] | undefined;
  return FORMS.reduce(
    (text, { pattern, parts }) =>
      text.replace(pattern, (whole: string, ...groups: (string | undefined)[]) => {
        known ??= cited.flatMap(datesOf);
        const isKnown = known.some((date) =>
          parts.every((part, place) => !groups[place] || AGREES[part](groups[place], date)),
        );
        return isKnown ? ' ' : whole;
      }),
    claim,
  );
}
