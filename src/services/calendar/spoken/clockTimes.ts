import { MONTH, WEEKDAY } from '../../english/dateWords';
import { phrase } from '../../english/phrase';
import { openUtterance, type Rule, type Utterance } from '../../english/utterance';

interface ClockTime {
  hour: number;
  /** Negative in "quarter to". */
  minute: number;
  /** False when it could be morning or evening. */
  isCertain: boolean;
}

/** The hour that each means when no other is said. */
export const DAY_PARTS = { morning: 9, lunchtime: 12, afternoon: 15, evening: 18, night: 20 };
export type DayPart = keyof typeof DAY_PARTS;
export const DAY_PART = Object.keys(DAY_PARTS).join('|');

const AT = '(?:at|by|around|before|(?<!look )after|^for)(?: about| around)?';
const START = String.raw`(?<![\w:./$€£])`;
/** A bare number needs such a lead to be a time: not "read chapter 5 tonight" or "pages 10 to 12". */
const LED = String.raw`(?<=^|, |\b(?:${AT}|for|about|today|tomorrow|${WEEKDAY}) )`;
/** After these, "at 220" is a temperature or a price. */
const MEASURED = String.raw`\b(?:oven|bake|roast|preheat|fryer|sell|bid|shares|stock)\b[^,]{0,30}`;
const MERIDIEM = String.raw`[ .]?[ap]\.? ?m\b\.?|[ap]\b`;
/** A bare number is an hour only if what it might count does not follow: "at 5 Mill Lane". */
export const NO_NOUN = String.raw`(?![:./-]\d|%)(?= ?(?:$|[^\w ])| (?:to|that|about|and|or|so|with|at|in|on|for|if|I|the|this|next|every|daily|today|tonight|tomorrow|please|${WEEKDAY})\b)`;

function read(hours = '', minutes = '0', meridiem = ''): ClockTime | null {
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (hour > 24 || Math.abs(minute) > 59) return null;
  if (!meridiem || hour > 12)
    return { hour, minute, isCertain: hour > 12 || hours.startsWith('0') };
  return { hour: (hour % 12) + (meridiem.includes('p') ? 12 : 0), minute, isCertain: true };
}

const NAMED_HOURS: Record<string, [string, string?]> = {
  noon: ['12', 'pm'],
  midday: ['12', 'pm'],
  midnight: ['24'],
};
const NAMED_HOUR = Object.keys(NAMED_HOURS).join('|');

function readAround([amount = '', direction = 'past', hour = '', meridiem]: (
  string | undefined
)[]) {
  const minutes = { half: '30', quarter: '15' }[amount] ?? amount;
  const [hours, half] = NAMED_HOURS[hour] ?? [hour, meridiem];
  return read(hours, ['past', 'after'].includes(direction) ? minutes : `-${minutes}`, half);
}

const readPlain = ([hour, minute, meridiem]: (string | undefined)[]) =>
  read(hour, minute, meridiem);
const THE_HOUR = String.raw`(\d\d?|${NAMED_HOUR})(?: o['’ ]?clock\b)?(?:(${MERIDIEM})|\b${NO_NOUN})`;

const CLOCK_RULES: Rule<ClockTime>[] = [
  [
    phrase`\b(?:from|between) (\d\d?)(?::(\d\d))?(${MERIDIEM})? ?(?:to|until|till|and|[-–]) ?\d\d?(?::\d\d)?(?:${MERIDIEM}|\b${NO_NOUN})`,
    readPlain,
  ],
  [
    phrase`${START}(?<!-)(\d\d?)(?::(\d\d))?(${MERIDIEM})?[-–]\d\d?(?::\d\d)?(?:${MERIDIEM}|(?<=:\d\d))`,
    readPlain,
  ],
  [
    phrase`${START}(?:a )?(half|quarter|(?:${LED}|(?!\d+ to))(?:5|10|15|20|25)) (past|after|to) ${THE_HOUR}`,
    readAround,
  ],
  [phrase`${START}(\d\d?) min(?:ute)?s? (past|after|to|before) ${THE_HOUR}`, readAround],
  [phrase`\b(half|quarter) (past) (\d\d?)\b`, readAround],
  [
    phrase`\b${AT} half ${THE_HOUR}`,
    ([hour, meridiem]) => readAround(['half', 'past', hour, meridiem]),
  ],
  // "20p" alone is money.
  [phrase`\b${AT} (\d\d?)(?:[:. ]?(\d\d))?(?::\d\d)?(${MERIDIEM})`, readPlain],
  [
    phrase`${START}(\d\d?)(?:(?:[:.]|(?<!${MONTH} \d\d?) (?!1[0-2]))?(\d\d))?(?::\d\d)?(?: o['’ ]?clock)?(?![ap]\b[^.]|[ap]$)(${MERIDIEM})`,
    readPlain,
  ],
  [phrase`${START}(\d\d?):(\d\d)(?::\d\d)?\b`, readPlain],
  [phrase`${START}(\d\d?) o['’ ]?clock\b`, readPlain],
  [
    phrase`\b(?:12 )?(noon|mid[ -]?(?:day|night))\b`,
    ([name = '']) => readAround(['0', 'past', name.replace(/\W/, '')]),
  ],
  [phrase`\b${AT} (\d\d?)(?:(?:[. ]| oh )(\d\d|(?<=oh )\d))?\b${NO_NOUN}`, readPlain],
  [phrase`\b(?<!${MEASURED})${AT} (?!\d00\b)(\d\d?)(\d\d)\b${NO_NOUN}`, readPlain],
  [
    phrase`${START}(?:${LED}|(?=\d\d?\.\d\d))(\d\d?)(?:[. ](\d\d))?(?=,? (?:tonight|(?:in the|this|at|tomorrow) (?:${DAY_PART}))\b)`,
    readPlain,
  ],
  // The whole answer to "When?".
  [phrase`^(\d\d?)(?:[. ](\d\d))?(?= (?:today|tomorrow)\b|\.?$)`, readPlain],
];

const exactly = (hour: number, minute = 0): ClockTime => ({ hour, minute, isCertain: true });

const OCCASIONS: Rule<ClockTime, Date>[] = [
  [phrase`\bend of (?:the )?day\b`, () => exactly(17)],
  [phrase`\b(at|after) lunch\b${NO_NOUN}`, ([when]) => exactly(when === 'at' ? 12 : 14)],
  [
    phrase`\b(?:same|this) time(?= (?:tomorrow|next|on|in)\b)`,
    (_, now) => exactly(now.getHours(), now.getMinutes()),
  ],
];

const PART_OF_A_NAME = phrase`(?<=\b(?:the|an?|my|our|your|their) )\d\d?(?::\d\d(?: ?[ap]m)?| ?[ap]m)\b`;

/** Takes the time out of the words. That of "the 7:42 train" is only mentioned, and stays in them. */
export function takeClock(utterance: Utterance, now: number) {
  const mentioned = openUtterance(utterance.setAside(PART_OF_A_NAME));
  return {
    stated:
      utterance.takeFirst(CLOCK_RULES, undefined) ?? utterance.takeFirst(OCCASIONS, new Date(now)),
    mentioned: mentioned.takeFirst(CLOCK_RULES, undefined),
  };
}

/** The hours after the day's start that a time may mean, likeliest first. */
export function likelyHours({ hour, isCertain }: ClockTime, part: DayPart | null): number[] {
  const early = hour % 12;
  // "Tonight at 1" is after midnight.
  if (isCertain) return [part === 'night' && hour < 5 ? hour + 24 : hour];
  if (part === 'morning') return [early];
  if (part === 'night' && early < 5) return [early + 24];
  if (part && part !== 'lunchtime') return [early + 12];
  // Nobody calls mum at five in the morning without saying so.
  return early < 7 ? [early + 12] : [early, early + 12];
}
