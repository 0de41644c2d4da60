// Folded words, English but for the negations. Other languages get by on word length.

const setOf = (words: string) => new Set(words.split(/\s+/));

/** What talk is padded with, beyond the words that a search passes over. */
export const FILLERS = setOf(`bit get go going gonna got kind know let like maybe mean need needs
  probably quite really something sort still thing things think want well`);

export const HESITATIONS = setOf('ah eh er erm hm hmm huh mhm mm oh uh um');

/** Sounds that only take up the model's room. "Mm" after a word may be millimetres. */
export const MURMURS =
  /(?<![\w'’-])(?:[Uu]h-huh|[Mm]m-hmm|[Uu][hm]|[Ee]rm|[Hh]mm?|Mm|(?<!\w )mm)(?![\w'’-])[,.?]? ?/g;

/** A whole remark that only agrees. */
export const ASSENT = /^(?:(?:yeah|yep|yes|ok|okay|'kay|right|alright|sure|oh)\b[,.! ]*)+$/i;

/** What people say while they check the microphone, arrive and leave. */
export const SMALL_TALK = setOf(`afternoon alright blah bye check checking cheers everybody everyone
  evening fine good goodbye great hear hello hey hi kay later mic microphone morning ok okay
  recording right see soon sorry sound sure test testing thank thanks working yeah yep yes`);

/** How notes report speech. These need not have been said, and name no subject. */
export const REPORTING = setOf(`agree agreed agrees chose chosen conversation decide decided decides
  decision discuss discussed discusses discussion group meeting mentioned noted participants said say
  settled speaker speakers team`);

export const NEGATIONS = setOf(`not no never nicht kein keine keinen pas non nao niet geen`);

/** Other ways to say no to something. */
export const REJECTING =
  /^(?:without|against|instead|rather|avoid|reject|drop|skip|scrap|cancel|exclud|omit|abandon|stop|remov|eliminat|unchanged|unnecessary|forget|ditch|rid$|none|nothing|neither)/;

/** How people say that a matter is still open. */
export const UNDECIDED =
  /(?:n['’]t|\bnot|\bnever|\bnothing|\bnobody|\bcannot)(?: (?:yet|really|quite|even|is|was|has|been))* (?:decided?|agreed?|settled?|chosen|made (?:a|any|the) decision)\b|\b(?:(?:needs?|ha(?:ve|s)|yet|still) to (?:be )?|(?:will|ll) )(?:decided?|agreed?|settled?)\b|\bno (?:final )?(?:decision|agreement)\b|\bundecided\b/i;

/** Words that take back what was decided before. "Actually" counts only as a sentence's opening. */
export const CHANGE_OF_MIND =
  /(?:^|[.!?] )(?:(?:so|no|well|ok|okay|wait|but),? )*actually\b|\b(?:instead|after all|in the end|second thoughts?|chang(?:e|ed|ing) (?:of|our|my|the|their) (?:minds?|plans?)|scra(?:p|pp(?:ed|ing)|tch)|cancel(?:l?ed|l?ing)?|call(?:ed)? off|revers(?:e|ed|ing)|overturn(?:ed)?|go(?:ing)? back on|no longer|any ?more|postpon(?:e|ed|ing))\b/gi;

/** A change of mind that names what it takes back. */
export const WITHDRAWAL =
  /\b(?:instead of|scrap|scratch|cancel|call(?:ed)? off|postpon)[^,.;!?]*?(?=[,.;!?]| and | because |$)/i;

/** These go with any subject, so sharing one makes no two decisions the same matter. */
export const LIGHT_VERBS = /\b(?:us|mak|tak)(?:e|es|ed|ing)\b|\b(?:put|keep|plan|idea)s?\b/gi;

export const ADDITION = /\b(?:also|as well|in addition|another)\b/i;

export const DATES =
  setOf(`monday tuesday wednesday thursday friday saturday sunday january february
  march april may june july august september october november december today tomorrow`);

/** A number after one of these, or before a unit, is an amount and not a name like "room 4". */
export const BEFORE_AN_AMOUNT = setOf('at be by from is of to');

export const UNITS = setOf(`percent euro euros dollar dollars pound pounds cents minutes hours days
  weeks months years`);
