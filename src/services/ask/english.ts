import type { NoteKind } from '@/types/note';
import { words } from '../english/wordLists';
import type { MeetingSection } from '../meetings/file/places';

/** Words that shape a question and seldom stand in its answer. */
export const LIGHT_WORDS = words(`kind type sort name call thing example happen mention say tell
  like likely use get make go take put long often way recently current currently know remember
  remind describe according`);

/** Other languages' question words. A library that lacks them may still hold the answer. */
export const FOREIGN_STOP_WORDS = new Set(
  words(`wer wie wo wann warum welche welcher welches ist sind hat habe ich wir mein meine meinen der
    die das den dem ein eine von fur qui que quoi quel quelle ou quand comment pourquoi combien est ce
    sont je ai mon ma mes le la les un une de du des cual quien donde cuando como cuanto es esta mi
    mis el los las del por para qual quem onde quando meu minha chi che cosa dove quale mio mia il`),
);

/** Questions whose answer holds a word of a known sort, and folded words of that sort. */
export const EXPECTED_WORDS: [RegExp, RegExp][] = [
  [
    /^\W*(?:and )?(?:when|(?:what|which) (?:year|date|day|time))\b/i,
    /^(?:\d|(?:yesterday|today|tomorrow|tonight|ago|last|next|weeks?|weekend|months?|years?|\w{3,}day)$)/,
  ],
  [
    /\b(?:how (?:much|many|old|far)|number|code|pin)\b/i,
    /\d|^(?:two|three|four|five|six|seven|eight|nine|ten|twenty|hundred|thousand|million)$/,
  ],
];

/** Words about the notes themselves, rather than what they say. */
export const NOTING =
  /\b(?:(?:i|we)(?:['’]ve)? (?:noted?|saved?|(?:write|wrote|written|jot|jotted) down|recorded?|record|captured?)|notes?(?: did i (?:take|make|write))?|(?<=what did i )write)\b/gi;
export const FILLER =
  /\b(?:(?:show|tell|give|read|remind) me|^list|(?:do you )?remember|anything|everything|made|says?|said)\b/gi;

export const KIND_PHRASES: [RegExp, NoteKind[]][] = [
  [
    /\b(?:meetings?|lectures?|recordings?|(?<=the |s |last |latest )(?:call|class))\b/gi,
    ['meeting'],
  ],
  [/\bscreenshots?(?: did i take)?\b/gi, ['screenshot']],
  [
    /\b(?:saved (?:items?|links?|posts?|videos?|articles?)|(?:links|posts|videos|articles)(?= did i save))\b/gi,
    ['saved'],
  ],
  [/\breminders?(?: did i set)?\b/gi, ['reminder', 'event']],
  [/\b(?:purchases?|payments)\b/gi, ['purchase']],
  [/\b(?:facts|(?:ask|asked|tell|told) you to remember)\b/gi, ['fact']],
];

export const SECTION_PHRASES: [RegExp, MeetingSection][] = [
  [/\b(?:decided?|decisions?|agreed?)\b/gi, 'decisions'],
  [/\b(?:action (?:items?|points?)|actions|next steps)\b/gi, 'actions'],
  [/\b(?:(?:key|main) points|takeaways)\b/gi, 'keyPoints'],
  [
    /\b(?:summar(?:y|i[sz]e)|recap|discuss(?:ed)?|talk(?:ed)? about|happened|about(?=\W*$))\b/gi,
    'summary',
  ],
];

export const LATEST =
  /\b(?:last|latest|most recent|newest)\b(?= (?:meeting|lecture|recording|call|class|screenshot|note|purchase|reminder|saved)\b)/gi;
/** A newer note does not replace an earlier state, an explanation, or what someone else did. */
export const NEVER_REPLACED =
  /\b(?:old|older|previous|previously|earlier|first|original|originally|before|used to|why|how (?:do|does|to|can)|what is an?|did(?! (?:i|we)\b))\b/i;
/** These want one particular, which a list of notes does not give. */
export const ASKS_FOR_DETAIL = /\b(?:when|where|who|whose|why|how(?! many| about)|what time)\b/i;

export const CONTINUES = /^\W*(?:and|also|but|then|what about|how about)\b/i;
export const REFERS_BACK =
  /\b(?:it|its|he|she|they|him|her|his|them|their|those|else)\b|\b(?:that|this|there|then)(?: one)?\W*$|\b(?:is|was|does|did|will|of|for|in|at|about) that\b/i;

/** "What do I run on Tuesday" is about what notes say of Tuesdays, not about last Tuesday's notes. */
export const PRESENT_TENSE =
  /^(?!.*\b(?:did|was|were|had|last|from)\b).*\b(?:do|does|is|are|am|will|should)\b/i;
export const ASKS_FOR_ALL = /\b(?:what do (?:i|we|you) (?:know|have)|everything|all) about\b/i;
/** Sorts of recording that a title is likely to name. */
export const TITLED_SORT = /\b(?:lecture|class)\b/i;
export const GREETING =
  /^(?:\W*(?:hey|hi|hello|ok|okay|siri|starkept)\b)+|\b(?:thanks|thank you)\W*$/gi;
/** "What is the alarm code": a thing, and which one. Some first words say nothing of which. */
export const ASKS_FOR_ONE =
  /(?:\bis|\bwas|['’]s) (?:the|my|our) (?!(?:new|old|current|latest|last|right|full|exact) )(\p{L}+) (\p{L}+)\W*$/iu;
/** Saying such a question back is no answer to it. */
export const ASKS_FOR_MORE = /^(?!.* or ).*\b(?:what|which|where|when|why|how)\b/i;
export const ASKS_WHETHER =
  /^\W*(?:is|are|was|were|did|does|has|have|do (?:i|we))\b(?!.*\b(?:than|over|under|before|after)\b)/i;
export const DENIES = /\b(?:no|not|never)\b|n['’]t\b/i;
/** Words that count from the day on which they were written. */
export const RELATIVE_TIME =
  /\b(?:(?<!\bthe )(?:last|next|this) (?:week|weekend|month|year|\w{3,6}day|spring|summer|autumn|winter)|(?:a few |a couple of |\w+ )(?:day|week|month|year)s? ago)\b/i;
/** The word after a "not". What did not happen until May did happen. */
export const DENIED = /(?<=(?:\bnot|\bnever|n['’]t) )\w+\b(?!.* until )/gi;
/** Other ways to say "not". */
export const REFUSES =
  /\b(?:nor|none|nothing|nobody|cannot|without|lack|avoid|hate|dislike|stop|quit|cancel|refus|ban|forbid|instead)/i;
/** What a "not" may rest on. */
export const LACKS = new RegExp(
  `${DENIES.source}|${REFUSES.source}|\\b(?:allerg|away|closed|free|un[a-z]{4})`,
  'i',
);
