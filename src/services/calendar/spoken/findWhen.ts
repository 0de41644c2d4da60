import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { Repeat } from '@/types/calendar';
import { DAY, FULL_WEEKDAY, MONTH, WEEKDAY } from '../../english/dateWords';
import { phrase } from '../../english/phrase';
import { openUtterance, TAKEN, type Rule } from '../../english/utterance';
import { DEFAULT_HOUR, STEPS } from '../occurrences';
import { DAY_PART, DAY_PARTS, likelyHours, NO_NOUN, takeClock, type DayPart } from './clockTimes';
import { takeDays } from './days';
import { inPlainWords } from './idioms';
import { DELAY_RULES, NOTICE } from './lengths';

export interface When {
  /** In the past only if the words leave no other reading. */
  dueAt: number;
  repeat: Repeat;
  /** False for a bare time such as "at 5". */
  hasDay: boolean;
  /** False for "tomorrow" and "tonight". */
  hasClock: boolean;
  /** The words that were not about time. */
  rest: string;
}

/** Words that settle a bare hour. */
const HINTS: [RegExp, DayPart][] = [
  [/\b(?:dinner|supper|drinks|party|concert|cinema|to bed)\b/i, 'evening'],
  [/\b(?:wake|get up|breakfast)\b/i, 'morning'],
];
/** What is left of a date or time that does not exist: "31 February", "25:70". */
const MISREAD = phrase`\b${DAY} (?:of )?(?!may\b)${MONTH}\b|\b${MONTH} \d\d?(?!\d)|\bat \d\d:\d\d`;

const OTHER_ZONE = new RegExp(`${TAKEN} (?:UTC|GMT|BST|CES?T|[ECMP][SD]T)\\b`);

const REPEAT_RULES: Rule<Repeat>[] = [
  [
    phrase`\b(?:every|each) day\b|\beveryday\b${NO_NOUN}|\b(?:every|each)(?= (?:${DAY_PART})\b)`,
    () => 'daily',
  ],
  [phrase`\b(?:every|each|once a) week\b|\b(?:every|each)(?= ${WEEKDAY}\b)`, () => 'weekly'],
  [phrase`\b(?:of )?(?:every|each|once a) month\b`, () => 'monthly'],
  [phrase`(?<=(?:^|\bon )${FULL_WEEKDAY})s\b`, () => 'weekly'],
  // Not "the weekly report".
  [
    phrase`\b(daily|weekly|monthly)\b(?= ?(?:$|[^\w ])| (?:at|on|to|from|starting)\b)`,
    ([word]) => word as Repeat,
  ],
];

const PART_RULES: Rule<{ part: DayPart; isToday: boolean }>[] = [
  [
    phrase`\btonight\b(?!['’])|\bthis (${DAY_PART})\b(?!['’])`,
    ([part = 'night']) => ({ part: part as DayPart, isToday: true }),
  ],
  [
    phrase`(?:\b(?:in the|at) |(?<=^|(?:tomorrow|today|${TAKEN}),? )|(?<=${WEEKDAY},? )(?=\w+\b${NO_NOUN}))(${DAY_PART})s?\b(?!['’])`,
    ([part]) => ({ part: part as DayPart, isToday: false }),
  ],
];

const timeOn = (day: Date, hour: number, minute = 0) => new Date(day).setHours(hour, minute, 0, 0);

/** A repeat keeps the hour of its first day, so it cannot start on the night that skips that hour. */
function firstTime(day: Date, repeat: Repeat, hour: number, minute = 0): number {
  const time = timeOn(day, hour, minute);
  const meant = new Date(Date.UTC(2000, 0, 1, hour, minute)).getUTCHours();
  const isSkipped = new Date(time).getHours() !== meant;
  return isSkipped && repeat !== 'none' ? timeOn(STEPS[repeat].add(day, 1), hour, minute) : time;
}

/** The next moment that some English words name, in the phone's time zone. `task` may settle a bare hour. */
export function findWhen(text: string, now: number, language: string, task = ''): When | null {
  const utterance = openUtterance(inPlainWords(text));
  const repeat = utterance.takeFirst(REPEAT_RULES, undefined) ?? 'none';
  const delay = utterance.takeFirst(DELAY_RULES, undefined);
  if (delay !== null)
    return {
      dueAt: now + Math.round(delay),
      repeat,
      hasDay: true,
      hasClock: true,
      rest: utterance.rest(),
    };

  const notice = utterance.takeFirst([NOTICE], undefined) ?? 0;
  const { stated, mentioned } = takeClock(utterance, now);
  const { part = null, isToday } = utterance.takeFirst(PART_RULES, undefined) ?? {};
  const clock = stated ?? (part ? null : mentioned);
  const today = startOfDay(now);
  const named = isToday ? [today] : takeDays(utterance, now, language);
  const rest = utterance.rest();
  if (!named && !clock && !part && repeat === 'none') return null;
  if ((!named || !clock) && MISREAD.test(rest) && !(named && findWhen(rest, now, language)))
    return null;

  if (OTHER_ZONE.test(utterance.text())) return null;

  const days = named ?? [today, addDays(today, 1)];
  const hours = clock
    ? likelyHours(clock, part ?? HINTS.find(([words]) => words.test(rest + task))?.[1] ?? null)
    : [part ? DAY_PARTS[part] : DEFAULT_HOUR];
  // "At 8", said at ten in the morning, is this evening. "Every day at 8" and "Friday at 8" are not.
  const mayBeEvening = repeat === 'none' && (!named || named.length === 1);
  const times = days.flatMap((day) =>
    hours
      .slice(0, mayBeEvening ? 2 : 1)
      .map((hour) => firstTime(day, repeat, hour, clock?.minute) - notice),
  );
  const next = times.find((time) => time > now);
  // "Tonight" or today's date, said after its usual hour, is the next full hour.
  const isTodayMeant =
    !clock &&
    repeat === 'none' &&
    days.some((day) => isSameDay(day, now)) &&
    (next ?? Infinity) > addDays(today, 8).getTime();
  const nextHour = Math.min(timeOn(today, new Date(now).getHours() + 1), timeOn(today, 23, 59));
  const dueAt = isTodayMeant ? nextHour : (next ?? times[0]);
  return dueAt === undefined
    ? null
    : { dueAt, repeat, hasDay: named !== null, hasClock: clock !== null, rest };
}
