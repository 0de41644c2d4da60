import type { ReminderInput } from '@/types/calendar';
import { ENGLISH } from '../../assistant/english';
import { FULL_WEEKDAY, MONTH } from '../../english/dateWords';
import { NUMBER_IN_WORDS } from '../../english/numberWords';
import { phrase } from '../../english/phrase';

export const POLITELY = `^(?:(?:${[...ENGLISH.courtesies, ...ENGLISH.requests].join('|')}),? )*`;
const MAKE = '(?:set up|set|add|create|make|new|schedule)(?: me)?(?: an?)?(?: new)?';
const CALENDAR = '(?:to|in|on|into) (?:my |the )?(?:calendar|diary)';
const QUESTION = String.raw`(?:again,? )?(?:what|where|who|whose|which|why|how|whether|if|when)\b`;

interface RequestPhrase {
  /** Its groups hold the task and its time. */
  pattern: RegExp;
  type: ReminderInput['type'];
  /** Without a time, these words are a question or a search. */
  needsTime?: boolean;
}

export const REQUESTS: RequestPhrase[] = [
  {
    pattern: phrase`${POLITELY}remind me,? ((?:of|about|the(?! (?:day|night|week) (?:before|after))|my|again|\S+['’]s) .*)`,
    type: 'reminder',
    needsTime: true,
  },
  { pattern: phrase`${POLITELY}(?:remind (?:me|us)\b[:,]?|reminder:)(.*)`, type: 'reminder' },
  {
    pattern: phrase`${POLITELY}(?:(?:I (?:need to|have to|must) )?remember|(?:don['’]?t|do not) (?:let me )?forget) (to (?!always|never).*)`,
    type: 'reminder',
  },
  {
    pattern: phrase`${POLITELY}(?:${MAKE}|(?:give me|I need|I want) a) reminder\b[:,]?(.*)`,
    type: 'reminder',
  },
  { pattern: phrase`${POLITELY}add (.*?) ?to (?:my )?reminders\b[:,]?(.*)`, type: 'reminder' },
  { pattern: phrase`${POLITELY}(?:add|put) (.*?) ?${CALENDAR}\b[:,]?(.*)`, type: 'event' },
  { pattern: phrase`${POLITELY}${MAKE} (?:calendar )?event\b[:,]?(.*)`, type: 'event' },
  {
    pattern: phrase`${POLITELY}(?:${MAKE}|book an?) ((?:(?!note )(?:\S+ )?(?:meeting|appointment)(?! notes| agenda| minutes| summary)|(?:call|coffee|lunch|dinner) with)\b.*)`,
    type: 'event',
    needsTime: true,
  },
  {
    pattern: phrase`${POLITELY}schedule (?!for\b|of\b)(?:an? )?(.*)`,
    type: 'event',
    needsTime: true,
  },
  {
    pattern: phrase`^((?:at|on|in|every|next|this|today|tonight|tomorrow)\b.*?),? remind me (.*)`,
    type: 'reminder',
    needsTime: true,
  },
  {
    pattern: phrase`^(?!${QUESTION})(.*)[,.] (?:so |please )?remind me\W*$`,
    type: 'reminder',
    needsTime: true,
  },
];

/** "Remind me what the gate code is." */
export const ASKS_TO_RECALL = phrase`\bremind me[:,]? (?:of |about )?${QUESTION}`;

/** "What did I do today?" names a day, but is no answer to "When?". */
export const NEW_SUBJECT = phrase`${POLITELY}(?!(?:how|what) about)(?:${QUESTION}|(?:did|is|was|remind|remember)\b)`;

const PLANS = '(?:reminders|events|plans|appointments)';
const LIST_MINE = `(?:what are|(?:show|read|tell)(?: me)?|list) my (?:${PLANS}|calendar|schedule)`;

export const ASKS_WHAT_IS_NEXT = phrase`${POLITELY}(?:what|when)(?:['’]s| is) (?:my next (reminder|event)|next (?:on|in) my (?:calendar|diary))[?.!]*$`;

export const ASKS_FOR_AGENDA = phrase`${POLITELY}(?:what(?: ${PLANS})? (?:do I have|do I need to do|have I got)|what(?:['’]s| is)(?: my (?:schedule|agenda))?|${LIST_MINE}|am I (?:free|busy)|(?:do I have |have I got )?any(?:thing| ${PLANS}))(?: (?:planned|due|to do|coming up|happening|(?:on|in) my (?:calendar|diary|schedule)|on))? (?!in )(.+?)[?.!]*$`;

export const UNSUPPORTED_REPEAT = phrase`\b(?:every|each) (?:other (?:\w*day|week|month|year|morning|evening|night)|weekday|weekend|working day|year|hour|minute|fortnight|quarter|(?:\d+|two|three|four|five|six|ten|few|second) (?:minute|hour|day|week|month|year)s?|(?:first|second|third|fourth|last) ${FULL_WEEKDAY}|${FULL_WEEKDAY}(?:,| and| to) ${FULL_WEEKDAY})\b|${FULL_WEEKDAY} of (?:every|each) month|(?<!\b(?:about|for|of|the) )\bweek(?:day|end)s\b`;

/** In "remind me tomorrow to book a table for Friday", this word ends the time. Not so in "ten to eight". */
export const TASK_START = new RegExp(
  String.raw` (?=(?:to|that|about) (?!\d|noon|mid(?:day|night)|${NUMBER_IN_WORDS.source}))`,
  'gi',
);

/** A time that the task is about: "pack for tomorrow", "move the call to 4pm". */
export const TASKS_OWN_TIME = phrase`(?<=\S) (?:for|to|about|until) (?:\d\d?(?::\d\d| ?[ap]\.?m)|the \d\w+(?! (?!at|of)\w)\b|(?:to(?:day|night|morrow)|next (?:week|month)|(?:next )?${FULL_WEEKDAY}|${MONTH} \d\w*|\d\w* ${MONTH})\b(?!['’])).*`;

export const AROUND_TITLE =
  /^[\s,:.–-]*(?:(?:to|that|about|of|for|called)\b[\s,:]*)?|(?: is| are)?[\s,]*(?:\bplease|(?<=, )thank(?:s| you))?[\s,.?!]*$/gi;
