import { foldedWords, foldText } from '../text/fold';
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
  indoor / outdoor, upstairs / downstairs, hot warm / cold cool, public / private, oldest older / youngest younger,
  mother / father, grandmother / grandfather, aunt / uncle, daughter / son,
  niece / nephew, cat kitten / dog puppy, front / rear, morning / evening, summer / winter`
    .split(/,\s*/)
    .map((pair) => pair.split(' / ').map((side) => words(side).map(stemOf)));

/** "Open 7-22" also says when it closes. */
const RANGE = /\d\w* ?(?:[-–]|to|till|until) ?\d|\b(?:till|until)\b/i;

/** Of an adjective: a code for a lock does unlock it. */
const NEGATED = /^(?:un|in|im|non)(?=.{3,}(?:ed|[ae]nt|ive|ble|al|id|ct)$)/;
const ROUTE = /\bfrom (\w+) to (\w+)/g;

const allStems = (text: string) => new Set(foldedWords(text).map(stemOf));

/** Whether `written` has a word that `around` lacks, where `said` has its opposite. */
export function swapsAWord(written: string, said: string, around: string): boolean {
  if (RANGE.test(said)) return false;
  const [inWritten, inSaid, inAround] = [allStems(written), allStems(said), allStems(around)];
  const has = (stems: Set<string>, side: string[]) => side.some((stem) => stems.has(stem));
  const isSwapped = (one: string[], other: string[]) =>
    has(inWritten, one) && !has(inWritten, other) && !has(inAround, one) && has(inSaid, other);
  const prefixed = foldedWords(`${written} ${said}`)
    .filter((word) => NEGATED.test(word))
    .map((word) => [[stemOf(word)], [stemOf(word.replace(NEGATED, ''))]]);
  return [...PAIRS, ...prefixed].some(
    ([one = [], other = []]) => isSwapped(one, other) || isSwapped(other, one),
  );
}

/** "From Porto to Lisbon", where the only way in `around` is from Lisbon to Porto. */
export function swapsTheWay(written: string, around: string): boolean {
  const ways: string[] = foldText(around).match(ROUTE) ?? [];
  return [...foldText(written).matchAll(ROUTE)].some(
    ([way, from, to]) => !ways.includes(way) && ways.includes(`from ${to} to ${from}`),
  );
}
