import { casual } from 'chrono-node/en';
import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import type { Span } from '@/types/calendar';
import { DAY, FULL_WEEKDAY, MONTH, monthNumber, weekdayNumber } from './dateWords';
import { phrase } from './phrase';
import { openUtterance, type Rule } from './utterance';

interface Period extends Span {
  /** Fit to follow a verb: "last week", "in March 2027". */
  label: string;
}

const STARTS = { day: startOfDay, week: startOfISOWeek, month: startOfMonth, year: startOfYear };
type Unit = keyof typeof STARTS;
const UNIT = Object.keys(STARTS).join('|');
const DATE = String.raw`(?:(?:the )?${DAY} (?:of )?${MONTH}|${MONTH} (?:the )?${DAY})(?:,? \d{4})?|\d{4}-\d\d-\d\d`;
const UNTIL = '(?:and|to|until|through)';
const POINT = String.raw`${DATE}|${MONTH}(?: \d{4})?|(?:last )?${FULL_WEEKDAY}|today|yesterday|(?:last|this) (?:${UNIT})|\d{4}`;

/** The calendar day, week, month or year that lies `shift` of them from `time`. Weeks start on Monday. */
export function spanOf(unit: Unit, time: number | Date, shift = 0): Span {
  const edge = (count: number) =>
    STARTS[unit](add(STARTS[unit](time), { [`${unit}s`]: count })).getTime();
  return { start: edge(shift), end: edge(shift + 1) };
}

const onDay = (day: Date): Period => ({
  ...spanOf('day', day),
  label: format(day, "'on' EEEE d MMMM yyyy"),
});

function readDate(words: string, now: number): Period | null {
  const [found] = casual.parse(words.replace('the ', ''), new Date(now));
  if (!found?.start.isCertain('day')) return null;
  const day = startOfDay(found.date());
  if (!found.start.isCertain('year')) {
    const year = new Date(now).getFullYear();
    if (day.setFullYear(year) > now) day.setFullYear(year - 1);
  }
  return onDay(day);
}

const pointAt = (words: string, now: number) =>
  findPeriod(words, now) ?? findPeriod(`in ${words}`, now);

function between(from = '', to = '', now: number): Period | null {
  const last = pointAt(to, now);
  const latest = pointAt(from, now);
  // "From Monday to Friday", said on a Wednesday, starts on the Monday before that Friday.
  const first = last && latest && latest.start >= last.end ? pointAt(from, last.start) : latest;
  if (!first || !last || first.start >= last.end) return null;
  const [start, end] = [first.start, last.end - 1].map((time) => format(time, 'd MMMM yyyy'));
  return {
    start: first.start,
    end: last.end,
    label: last.end > now ? `since ${start}` : `from ${start} to ${end}`,
  };
}

const RULES: Rule<Period, number>[] = [
  [
    phrase`\b(?:between|from) (${POINT}) ${UNTIL} (${POINT})\b`,
    ([from, to], now) => between(from, to, now),
  ],
  [
    phrase`\b(?:between|from) (?:the )?(${DAY}) ${UNTIL} (?:the )?(${DAY}) ((?:of )?${MONTH}(?: \d{4})?)\b`,
    ([from, to, month], now) => between(`${from} ${month}`, `${to} ${month}`, now),
  ],
  [
    phrase`\b(?:between|from) (${MONTH}) (${DAY}) ${UNTIL} (?:the )?(${DAY}(?:,? \d{4})?)\b`,
    ([month, from, to], now) => between(`${month} ${from}`, `${month} ${to}`, now),
  ],
  [phrase`\bsince (${POINT})\b`, ([from], now) => between(from, 'today', now)],
  [
    phrase`\b(?:(?:in|over|during) )?(?:(?:the )?(?:last|past) (\d{1,3})|(?:the )?past|the last) (${UNIT})s?\b(?! of)`,
    ([count, unit], now) => {
      const { end } = spanOf('day', now);
      const start = add(end, { [`${unit}s`]: -Number(count ?? 1) }).getTime();
      return { start, end, label: `in the last ${Number(count) > 1 ? `${count} ${unit}s` : unit}` };
    },
  ],
  [
    phrase`\b(this|last|(?:at|over|on) the) weekend\b`,
    ([which], now) => {
      const coming = addDays(startOfISOWeek(now), 5);
      const isOn = which !== 'last' && coming.getTime() <= now;
      const start = addDays(coming, isOn ? 0 : -7);
      return {
        start: start.getTime(),
        end: addDays(start, 2).getTime(),
        label: `${isOn ? 'this' : 'last'} weekend`,
      };
    },
  ],
  [
    phrase`\b(?:(?:in|during) )?(this|last|previous) (${UNIT})\b(?:['’]s)?`,
    ([which, unit], now) => ({
      ...spanOf(unit as Unit, now, which === 'this' ? 0 : -1),
      label: `${which === 'this' ? 'this' : 'last'} ${unit}`,
    }),
  ],
  [
    phrase`\b((\d{1,3}|a) (${UNIT})s? ago)\b`,
    ([label = '', count, unit], now) => ({
      ...spanOf(unit as Unit, now, count === 'a' ? -1 : -Number(count)),
      label,
    }),
  ],
  [
    phrase`\b(?:(?:in|during) )?(this|last) quarter\b(?! of)(?:['’]s)?`,
    ([which], now) => {
      const shift = -(new Date(now).getMonth() % 3) - (which === 'last' ? 3 : 0);
      const { end } = spanOf('month', now, shift + 2);
      return { ...spanOf('month', now, shift), end, label: `${which} quarter` };
    },
  ],
  [phrase`\bday before yesterday\b`, (_, now) => onDay(addDays(now, -2))],
  [
    phrase`\b(?:yesterday(?: (?:morning|afternoon|evening))?|last night)\b(?:['’]s)?`,
    (_, now) => ({ ...spanOf('day', now, -1), label: 'yesterday' }),
  ],
  [
    phrase`\b(?:today|tonight|this (?:morning|afternoon|evening))\b(?:['’]s)?`,
    (_, now) => ({ ...spanOf('day', now), label: 'today' }),
  ],
  [phrase`\b(?:${FULL_WEEKDAY},? )?(${DATE})\b`, ([words = ''], now) => readDate(words, now)],
  [
    phrase`\b(?:(on|last|this) |^)(${FULL_WEEKDAY})\b(?:['’]s)?`,
    ([which, name], now) => {
      const daysBack = (new Date(now).getDay() - weekdayNumber(name) + 7) % 7;
      return onDay(addDays(now, -(daysBack || (which === 'last' ? 7 : 0))));
    },
  ],
  [
    phrase`\b(in|during|last|this) (${MONTH})\b(?: (\d{4})\b)?(?!['’])`,
    ([which, name, year], now) => {
      const monthsBack = (new Date(now).getMonth() - monthNumber(name) + 12) % 12;
      const span = year
        ? spanOf('month', new Date(Number(year), monthNumber(name)))
        : spanOf('month', now, -(monthsBack || (which === 'last' ? 12 : 0)));
      return { ...span, label: format(span.start, "'in' MMMM yyyy") };
    },
  ],
  [
    phrase`\b(?:in|during) ((?:19|20)\d\d)\b`,
    ([year]) => ({ ...spanOf('year', new Date(Number(year), 0)), label: `in ${year}` }),
  ],
];

/** The stretch of the past that some words name, and the words without it. */
export function findPeriod(text: string, now: number): (Period & { rest: string }) | null {
  const utterance = openUtterance(text);
  const period = utterance.takeFirst(RULES, now);
  return period && { ...period, rest: utterance.rest() };
}
