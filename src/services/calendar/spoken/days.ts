import { casual, GB, type ParsedResult } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { range } from 'es-toolkit/math';
import { MONTH, monthNumber, WEEKDAY, weekdayNumber } from '../../english/dateWords';
import { phrase } from '../../english/phrase';
import { TAKEN, type Rule, type Utterance } from '../../english/utterance';
import { DAY_PART } from './clockTimes';

/** Far enough ahead for "Friday the 31st" and "29 February" to come round. */
const YEARS_AHEAD = 5;
const DAY_COMPONENTS = ['day', 'weekday', 'month', 'year'] as const;
const NTH = '(?:st|nd|rd|th)';
/** Keeps "the 2nd floor" and "the first draft" from being dates. */
const NO_NOUN = String.raw`(?![:./-]\w|['’%])(?= ?(?:$|[^\w ])| (?:to|that|about|and|at|with|for|please|I)\b)`;
const OF_MONTH = `(?:of |in )?(?:(this|the|next) month|(${MONTH})(?: (\\d{4}))?)\\b`;

/** Month, from 0, and day. */
const HOLIDAYS: [string, number, number][] = [
  ['christmas eve', 11, 24],
  ['christmas(?: day)?', 11, 25],
  ['boxing day', 11, 26],
  ["new year(?:['’]?s)? eve", 11, 31],
  ["new year(?:['’]?s)? day", 0, 1],
  ["valentine['’]?s day", 1, 14],
  ['halloween', 9, 31],
];

/** The first day of each month that the words may mean. */
function monthsMeant(today: Date, [which, name, year]: (string | undefined)[] = []): Date[] {
  const ahead = (count: number) => new Date(today.getFullYear(), today.getMonth() + count);
  if (year) return [new Date(Number(year), monthNumber(name))];
  if (which === 'this' || which === 'next') return [ahead(which === 'next' ? 1 : 0)];
  return range(YEARS_AHEAD * 12)
    .map(ahead)
    .filter((month) => !name || month.getMonth() === monthNumber(name));
}

const dayOfEach = (months: Date[], day: number) =>
  months.flatMap((month) =>
    day >= 1 && day <= getDaysInMonth(month) ? addDays(month, day - 1) : [],
  );

const everyYear = (today: Date, month: number, day: number) =>
  dayOfEach(
    monthsMeant(today).filter((first) => first.getMonth() === month),
    day,
  );

const fallsOn = (weekday?: string) => (day: Date) => day.getDay() === weekdayNumber(weekday);

/** What chrono-node lacks, or would read as something else. */
const BEFORE_CHRONO: Rule<Date[], Date>[] = [
  [
    phrase`\b(?:([1-5])${NTH}|last) (${WEEKDAY}) ${OF_MONTH}`,
    ([place, weekday, ...month], today) =>
      monthsMeant(today, month).flatMap((first) => {
        const days = range(getDaysInMonth(first)).map((count) => addDays(first, count));
        return days.filter(fallsOn(weekday)).at(Number(place ?? 0) - 1) ?? [];
      }),
  ],
  [
    phrase`\b(?:end|last day) ${OF_MONTH}`,
    (month, today) =>
      monthsMeant(today, month).map((first) => addDays(first, getDaysInMonth(first) - 1)),
  ],
  [
    phrase`\bend of (?:the |this |(next) )?week\b`,
    ([next], today) => (next ? [11] : [4, 6]).map((count) => addDays(startOfISOWeek(today), count)),
  ],
  [
    phrase`\b(\d\d?)${NTH} (?:day |(?=(?:of )?\w+ month))${OF_MONTH}`,
    ([day, ...month], today) => dayOfEach(monthsMeant(today, month), Number(day)),
  ],
  [phrase`\bend of (?:the|this) year\b`, (_, today) => everyYear(today, 11, 31)],
  [
    phrase`\b(?:(start|beginning) |middle |mid[ -])${OF_MONTH}`,
    ([isStart, ...month], today) => dayOfEach(monthsMeant(today, month), isStart ? 1 : 15),
  ],
  [
    phrase`\b(?<!for )(a|\d\d?) weeks? (?:(?:on|from) (${WEEKDAY})|(today|tomorrow))\b`,
    ([count, weekday, day], today) => {
      const from = weekday
        ? comingWeekday(today, weekdayNumber(weekday))
        : addDays(today, day === 'today' ? 0 : 1);
      return [addDays(from, 7 * (Number(count) || 1))];
    },
  ],
  [
    phrase`\b(${WEEKDAY}) week\b${NO_NOUN}`,
    ([weekday], today) => [addDays(comingWeekday(today, weekdayNumber(weekday)), 7)],
  ],
  [
    phrase`\b(this|next) week,? (?:on )?(${WEEKDAY})\b`,
    ([which, weekday], today) => {
      const monday = addDays(startOfISOWeek(today), which === 'next' ? 7 : 0);
      return range(7)
        .map((count) => addDays(monday, count))
        .filter(fallsOn(weekday));
    },
  ],
  [
    phrase`\b(next|this) month,? (?:on )?the (\d\d?)${NTH}\b`,
    ([which, day], today) => dayOfEach(monthsMeant(today, [which]), Number(day)),
  ],
  [
    phrase`\b(${MONTH}) the (\d\d?)${NTH}\b(?:,? (\d{4})\b)?`,
    ([month, day, year], today) =>
      dayOfEach(monthsMeant(today, [undefined, month, year]), Number(day)),
  ],
  [
    phrase`\b(?:29(?:th)? (?:of )?feb(?:ruary)?|feb(?:ruary)? 29(?:th)?)\b(?!,? \d{4})`,
    (_, today) => everyYear(today, 1, 29),
  ],
  [
    phrase`\b(${WEEKDAY}),? (?:the )?(\d\d?)${NTH}?\b${NO_NOUN}(?!\W+${MONTH}\b)`,
    ([weekday, day], today) => dayOfEach(monthsMeant(today), Number(day)).filter(fallsOn(weekday)),
  ],
];

/** Weaker signs of a day, which count only when there is no other. */
const AFTER_CHRONO: Rule<Date[], Date>[] = [
  [
    phrase`(?:\b(?:the|on|by) |^)(\d\d?)${NTH}\b${NO_NOUN}|\bon (?:the )?(\d\d?)\b${NO_NOUN}`,
    ([nth, bare], today) => dayOfEach(monthsMeant(today), Number(nth ?? bare)),
  ],
  ...HOLIDAYS.map(([name, month, day]): Rule<Date[], Date> => [
    phrase`(?:\b(?:on|at|by|next|this) |^)${name}\b${NO_NOUN}`,
    (_, today) => everyYear(today, month, day),
  ]),
  [phrase`\bin a fortnight\b`, (_, today) => [addDays(today, 14)]],
];

/** "Sun", "sat" and "wed" are plain words too, so they are days only beside a preposition or a time. */
const PLAIN_WORD = new RegExp(
  String.raw`(?<!\b(?:on|by|this|next|until) |${TAKEN} |^)\b(?:sun|sat|wed|mon)\b(?!,? [\d${TAKEN}])|(?<=\b(?:the|some) )sun\b`,
  'gi',
);

/** The time has been taken already, so chrono-node must not swallow another: "John 3:16 tomorrow". */
const OTHER_TIME = new RegExp(
  String.raw`\b(?:\d\d?:\d\d|(?<!^|\b(?:on|by) |\.)\d\d?\.\d\d(?!\.\d)|\d\d? ?[ap]m|${DAY_PART})\b`,
  'gi',
);

/** Nor a number that only stands before the day: "room 12 tomorrow". */
const NUMBER_BEFORE_DAY = new RegExp(
  String.raw`(?<!${MONTH} |[\w./-])\d+(?:(?: to |-)\d+)?(?= (?:today|tomorrow|(?:on |this |next )?${WEEKDAY})\b)`,
  'gi',
);

const hide = (words: string) => '_'.repeat(words.length);

const comingWeekday = (today: Date, weekday: number) =>
  addDays(today, (weekday - today.getDay() + 7) % 7);

function namesADay({ text, index, start }: ParsedResult, words: string, today: Date): boolean {
  const before = words.slice(0, index);
  if (!DAY_COMPONENTS.some((component) => start.isCertain(component))) return false;
  // "For two days", "two days before the trip", or a name such as April.
  if (/^for\b|^now$|\b(?:before|after)$/i.test(text)) return false;
  // "Watch 28 Days Later".
  if (/\blater$/i.test(text) && /\w/.test(before)) return false;
  if (phrase`^${MONTH}$`.test(text)) return /\b(?:in|by|next) $|^$/i.test(before);
  // "Friday’s report", "last week".
  if (/^['’]s/.test(words.slice(index + text.length))) return false;
  return !(/\b(?:last|past|ago)\b/i.test(text) && start.date() < today);
}

function daysMeant({ text, start }: ParsedResult, today: Date): Date[] {
  const day = startOfDay(start.date());
  if (start.isCertain('month') && !start.isCertain('year'))
    return everyYear(today, day.getMonth(), day.getDate());
  const isBareWeekday =
    start.isCertain('weekday') && !start.isCertain('day') && !/next/i.test(text);
  if (!isBareWeekday) return [day];
  const coming = comingWeekday(today, day.getDay());
  return [coming, addDays(coming, 7)];
}

/** Takes the day out of the words, and gives each day that it may mean, soonest first. */
export function takeDays(utterance: Utterance, now: number, language: string): Date[] | null {
  const today = startOfDay(now);
  const ruled = utterance.takeFirst(BEFORE_CHRONO, today);
  if (ruled) return ruled;

  const words = [PLAIN_WORD, OTHER_TIME, NUMBER_BEFORE_DAY].reduce(
    (text, lure) => text.replace(lure, hide),
    utterance.text(),
  );
  // The day-first parser is for "3/4" only: it reads "October 14" as a month of 2014.
  const chrono = /\d[./-]\d/.test(words) && !/-(?:US|PH)\b/i.test(language) ? GB : casual;
  const found = chrono
    .parse(words, new Date(now))
    .filter((result) => namesADay(result, words, today));
  // In "book a table for Friday tomorrow", Friday belongs to the task.
  const isTopic = ({ index }: ParsedResult) =>
    /\b(?:for|about|of|to|from) $/i.test(words.slice(0, index));
  const chosen = found.filter((result) => !isTopic(result)).at(-1) ?? found.at(-1);
  const weaker = !chosen || isTopic(chosen) ? utterance.takeFirst(AFTER_CHRONO, today) : null;
  if (weaker || !chosen) return weaker;
  utterance.take(chosen.index, chosen.text.length);
  return daysMeant(chosen, today);
}
