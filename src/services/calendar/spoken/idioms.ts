import { FULL_WEEKDAY } from '../../english/dateWords';
import { phrase } from '../../english/phrase';

const A_DAY = `(?:to(?:day|night|morrow)|(?:this|next) (?:week|month|morning|afternoon|evening)|(?:on |this |next )?${FULL_WEEKDAY}|in the morning)`;

/** Loose ways to say a time, and the plain one that the rules know. */
const IDIOMS: [RegExp, string][] = [
  // In "leave early tomorrow", "early" is the task's.
  [
    phrase`(?:^early|\b(?:(?<!(?:day|week|month|year)s? )later(?: on)?|sometime|first thing)) (?=${A_DAY})`,
    '',
  ],
  [phrase`\bthis coming (?=${FULL_WEEKDAY}|weekend)`, 'this '],
  [phrase`\bthe week after next\b`, 'in 2 weeks'],
  [phrase`\b(in \S+ (?:day|week|fortnight|month|year)s?)(?:['’]s?)? time\b`, '$1'],
  [phrase`\bin (?:another|like|around|roughly) (?=\S+ (?:min|hour|day|week))`, 'in '],
  [phrase`\bin a couple (?=min|hour|day|week)`, 'in a couple of '],
  [phrase`\b(in \S+ (?:min(?:ute)?|hour|day|week)s?) or so\b`, '$1'],
  [phrase`\b(?:at|around) (\d[\d:]*(?: ?[ap]m| o['’]clock)?|noon)(?:-?ish| sharp)\b`, 'at $1'],
  [phrase`(?<!\S)@ ?(?=\d\d?(?::\d\d| ?[ap]m)\b)`, 'at '],
  [phrase`\bat (\d\d?)h(\d\d)\b`, 'at $1:$2'],
  [phrase`\bin (\d\d?)h ?(\d\d)m?\b`, 'in $1 hours $2 minutes'],
  [phrase`\bin (\d{1,3})m(?=$| to\b)`, 'in $1 minutes'],
];

export const inPlainWords = (words: string) =>
  IDIOMS.reduce((plain, [idiom, meaning]) => plain.replace(idiom, meaning), words);
