// How people sound, in English, when they settle something or take on work.
import { FULL_WEEKDAY } from '../../english/dateWords';
import { UNDECIDED } from './vocabulary';

/**
 * - `firm`: it is one, whether or not the model noticed.
 * - `firmAtClose`: as firm while a meeting wraps up, when work is handed out, and else possible.
 * - `possible`: it is one if the model says so.
 */
export type Cue = 'firm' | 'firmAtClose' | 'possible' | null;

const oneOf = (patterns: string) => `(?:${patterns.replace(/,\s+/g, '|')})`;
const anyOf = (parts: TemplateStringsArray, ...insets: string[]) =>
  new RegExp(`\\b${oneOf(String.raw(parts, ...insets))}\\b`, 'gi');

const ADVERBS = `(?: ${oneOf('just, also, then, all, both, only, now, still, definitely, actually, basically')})*`;
const WILL = `(?:'ll| will| shall|(?:'m|'re|'s| am| are| is)${ADVERBS} (?:gonna|going to))${ADVERBS}`;
const WILL_NOT = `(?: won't| will not|(?:'re| are) not (?:gonna|going to))`;
const MUST = `${ADVERBS}(?:(?: needs?| ha(?:s|ve)|'ve got|(?:'re|'s| are| is) supposed| promised?) to| should| must)`;

const CHOOSE =
  oneOf(`go (?:with|ahead|for(?! (?:a )?(?:lunch|coffee|break))), stick (?:with|to), use(?![^.]* example), keep(?! going| an eye), drop, skip, scrap, cancel, pick,
  choose, switch, postpone, get rid of, leave (?:\\w+ )?out, hire, launch, raise, cut`);

const SETTLES = anyOf`(?:we|team|board|everyone)(?:'ve|'re| \w+){0,3}?(?<! already) (?:decided|agreed|settled on|chose|chosen|opted),
  (?:it|that)(?:'s| is| was) (?:been )?(?:decided|agreed|settled|approved|carried), (?:decision|conclusion|verdict) (?:is|was),
  (?:we${WILL}(?: have to)?|let's${ADVERBS}(?: not)?) ${CHOOSE}, we${WILL_NOT} (?:${CHOOSE}|have|do),
  (?<!that )we(?:'re| are)?${ADVERBS} (?:go|going|stick|sticking) (?:with|for|ahead),
  we(?:'re| are)${ADVERBS} (?:not (?:hav|us)|keep|dropp|switch|cancell?|postpon)ing,
  we (?:definitely|don't${ADVERBS}|do not) (?:want|need)(?! to), so no(?! (?:one|problem|okay|no)) \w+,
  (?:yes|okay|right|good),? let's do (?:it|that), (?<=^|[,.] )(?!(?:ye|no|so|oh|well|and|but|t?here))\w+ it is(?=[.!]|$|,? then)`;

const MAY_SETTLE = anyOf`we(?:${WILL}|${WILL_NOT}|${MUST}), let's, will be, should(?: \w+)? (?:be|have|stay), must,
  decide\w*, agreed?, settled, approved?, signed off, confirmed, final, consensus, in favou?r, voted?, (?:going|go|went) (?:with|for),
  (?:so|then|okay|right),? (?:\w+ )?(?:we|our|no), we(?:'re| are)(?: not)? \w+ing, it is(?=[.,!]|$| then),
  (?:goal|aim|plan|target|deadline|budget) is, (?:moves|stays|goes up|goes down|is off|is out)`;

const CHORE =
  oneOf(`work(?:ing)? (?:on|together), look(?:ing)? (?:more )?into, look (?:it|that) up, find out, research,
  investigat, check, send, e-?mail, writ, draft, prepar, book, order, call, phone, ring, contact, speak to,
  ask (?!you), follow up, chas, updat, fix, review, fill, schedul, set up, arrang, organi[sz], get back to you,
  take care, circulat, submit, come up with, make (?:an?|the) (?:report|plan|list)`);
const LATER =
  oneOf(`tomorrow, tonight, this (?:afternoon|evening|week), next (?:meeting|time|week|month),
  after (?:lunch|the meeting|this meeting), end of (?:the )?(?:day|week|month), ${FULL_WEEKDAY}`);
/** These follow "you will" or "I'll" where nobody is taking on work. */
const NOT_WORK = `(?! ${oneOf(`see, need(?! to), be(?! \\w+ing), receive, get(?! back|(?: \\w+){1,3} (?:out|done|to)\\b),
  have(?! to), (?:have to )?(?:agree|say|admit), start, begin, show, explain, tell (?:you|us|about), talk about,
  discuss, invite \\w+ to (?:discuss|present|speak), present, draw, wrap, guess, just, (?:go|come|move|run) (?:back|on|first|through|over|into|with|for)`)}\\b)`;
const THINGS = oneOf('we, it, that, this, there, which, what, one, they, people, and, so');
const ROLE = oneOf(
  'designer, developer, engineer, manager, expert, analyst, lawyer, accountant, secretary, treasurer',
);
const SOMEONE_ELSE = `(?:you|you (?:two|guys)|he|she|every(?:one|body)|${ROLE})`;
const ANYONE = String.raw`(?!${THINGS}\b)\w+`;
const ASKS = `(?:(?:can|could|would|will) (?:you|someone)(?: please)?|please)`;
const OFFERS = `(?:I can|let me|I'd better)`;

const TAKES_ON = anyOf`(?:${ANYONE}${WILL}(?<!just)(?: be| have to)?|${ASKS}|I can|${ROLE}(?:${MUST}| can)) ${CHORE}\w*(?! (?:that|it|this) down),
  (?:(?:we|${ANYONE})(?:${WILL}|${MUST})|${ASKS}|${OFFERS})${NOT_WORK} [^.?!,]{3,80} ${LATER},
  action item, (?:your|the) (?:task|homework|assignment) (?:is|will be)`;

const HANDS_OUT = anyOf`${SOMEONE_ELSE}${WILL}${NOT_WORK} \w+, (?:I'm|you're) supposed to,
  (?<!')\w+(?:${WILL}|${MUST})(?: be| go| have to)? ${CHORE}\w*, (?<=^|\. )(?:fill|send|remember to|don't forget) \w+,
  (?:for|before|by) (?:the )?next (?:meeting|time|week)(?![^.]*\?)`;

const MAY_TAKE_ON = anyOf`(?:(?:I|${SOMEONE_ELSE})${MUST}|${ANYONE}${WILL}|${ROLE} can|${ASKS}|${OFFERS})${NOT_WORK} \w+,
  ${ANYONE} (?:needs|has) to, (?:remember|forget) to, make sure, assigned, responsible, (?:by|before|due) (?:on )?${LATER}`;

/** How a task that someone else has named is taken on. */
const VOLUNTEERS = anyOf`I(?:'ll| will| can) \w+ (?:it|that|them|care), leave (?:it|that) (?:to|with) me, I'm on it, will do`;

/** Earlier in its clause, one of these makes a cue a mere possibility. */
const SUPPOSING =
  /\b(?:if|whether|unless|once|until|could|would|\w+'d|might|maybe|perhaps|how|wonder|don't (?:think|know))\b[^,.?!]*$/i;
const ASKING = /\b(?:do|did|are|shall|will|should|have|what|where) $/i;
const REQUEST = /^(?:can|could|would) you\b/i;

function holds(said: string, cue: RegExp): boolean {
  const text = said.replaceAll('’', "'");
  return [...text.matchAll(cue)].some(({ 0: words, index }) => {
    const before = text.slice(0, index);
    return REQUEST.test(words) || (!SUPPOSING.test(before) && !ASKING.test(before));
  });
}

export const CUES: Record<'decision' | 'action', (said: string) => Cue> = {
  decision(said) {
    if (!holds(said, SETTLES)) return holds(said, MAY_SETTLE) ? 'possible' : null;
    return UNDECIDED.test(said) || /\?\s*$/.test(said) ? 'possible' : 'firm';
  },
  action(said) {
    if (holds(said, TAKES_ON)) return 'firm';
    if (holds(said, HANDS_OUT)) return 'firmAtClose';
    return holds(said, MAY_TAKE_ON) || volunteers(said) ? 'possible' : null;
  },
};

/** How a proposal is accepted. A bare "yeah" is only someone listening. */
const ACCEPTS = anyOf`agreed, I agree, ^deal, (?:sounds|all) (?:good|great), (?:good|great) (?:idea|call),
  (?:fine|works) (?:by|with|for) me, let's do (?:it|that), ^do it, yes please, settled`;

export const volunteers = (said: string) => holds(said, VOLUNTEERS);
export const accepts = (said: string) => holds(said, ACCEPTS);
