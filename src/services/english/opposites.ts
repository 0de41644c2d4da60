import { foldedWords } from '../text/fold';
import { words } from './wordLists';
import { stemOf } from './words';

/** Words on one side of a stroke mean much the same. "Lend" and "borrow" are one event, so not here. */
const PAIRS =
  `open / close shut, start begin / end finish stop, arrive arrival land / depart departure,
  raise increase rise grow higher high more up / lower decrease reduce cut fall drop decline low less fewer down,
  most highest largest biggest maximum / least lowest smallest minimum, large larger big / small smaller,
  buy / sell, import / export, win gain / lose, hire / fire,
  accept approve / reject refuse, support / oppose, allow permit / forbid ban prohibit, include / exclude,
  succeed success / fail failure, like love enjoy / dislike hate, best better / worst worse,
  before / after, early earlier earliest / late later latest, cheap cheaper cheapest / expensive,
  long longer longest / short shorter shortest, fast faster fastest / slow slower slowest,
  strong strengthen / weak weaken, rich richer / poor poorer, major majority / minor minority,
  north northern / south southern, east eastern / west western, upper / lower, inside / outside,
  indoor / outdoor, upstairs / downstairs, hot warm / cold cool, public / private, oldest older / youngest younger`
    .split(/,\s*/)
    .map((pair) => pair.split(' / ').map((side) => words(side).map(stemOf)));

/** "Open 7-22" also says when it closes. */
const RANGE = /\d\w* ?(?:[-–]|to|till|until) ?\d|\b(?:till|until)\b/i;

const allStems = (text: string) => new Set(foldedWords(text).map(stemOf));

/** Whether `written` has a word that `around` lacks, where `said` has its opposite. */
export function swapsAWord(written: string, said: string, around: string): boolean {
  if (RANGE.test(said)) return false;
  const [inWritten, inSaid, inAround] = [allStems(written), allStems(said), allStems(around)];
  const has = (stems: Set<string>, side: string[]) => side.some((stem) => stems.has(stem));
  const isSwapped = (one: string[], other: string[]) =>
    has(inWritten, one) && !has(inWritten, other) && !has(inAround, one) && has(inSaid, other);
  return PAIRS.some(([one = [], other = []]) => isSwapped(one, other) || isSwapped(other, one));
}
