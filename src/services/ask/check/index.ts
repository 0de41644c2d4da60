import type { Claim, ModelPassage } from '@/types/intelligence';
import { swapsAWord, swapsTheWay } from '../../english/opposites';
import { STOP_WORDS } from '../../english/wordLists';
import { stemOf } from '../../english/words';
import { foldedWords, foldText } from '../../text/fold';
import {
  ASKS_FOR_MORE,
  ASKS_FOR_ONE,
  ASKS_WHETHER,
  DENIED,
  DENIES,
  LACKS,
  REFUSES,
} from '../english';
import { withoutKnownDates } from './dates';
import {
  citedBy,
  closestTo,
  countIn,
  isStitched,
  sourcesOf,
  stemsIn,
  stemsOfClaim,
  textOf,
  type Stems,
} from './grounds';
import { unsupportedCodes, unsupportedNames } from './names';
import { unsupportedNumbers } from './numbers';
import { assumptionIn } from './premises';
import { isOfAnotherSpeaker } from './speakers';
import { settleTimes } from './times';

const LONGEST_CLAIM = 1200;
/** A claim may be put in other words, but this share of what it adds must come from its source. */
const LEAST_GROUNDED = 0.25;
/** What such a sentence is about may have been named any way back. */
const OPENS_WITH_PRONOUN = /^(?:[^:]{1,30}: )?(?:It|They)\b/;

function isGrounded({ added, repeated }: Stems, source: string): boolean {
  const telling = added.length > 0 ? added : repeated;
  const grounded = countIn(telling, stemsIn(source));
  return grounded > 0 && grounded >= telling.length * LEAST_GROUNDED;
}

/** Asked for the alarm code, a small model gives the gate code if that is the only code it sees. */
function isOfAnother(source: string, question: string): boolean {
  const [which, thing] = foldedWords(ASKS_FOR_ONE.exec(question)?.slice(1).join(' ') ?? '');
  if (!which || !thing || stemsIn(source).has(stemOf(which))) return false;
  const mentions = [...foldText(source).matchAll(new RegExp(`(?:([a-z]+) )?\\b${thing}\\b`, 'g'))];
  return mentions.length > 0 && mentions.every(([, before]) => before && !STOP_WORDS.has(before));
}

/** The first time, number, code or name in a claim that the evidence lacks. */
async function inventionIn(claim: string, evidence: string): Promise<string | undefined> {
  const { rest, unsupported: times } = settleTimes(claim, evidence);
  const [figure] = [
    ...times,
    ...unsupportedNumbers(rest, evidence),
    ...unsupportedCodes(rest, evidence),
  ];
  return figure ?? (await unsupportedNames(rest, evidence))[0];
}

const deniedIn = (text: string) => [...stemsIn(text.match(DENIED)?.join(' ') ?? '')];

/** "The gym closes at 7", from "The gym opens at 7". */
function isReversed(
  claim: string,
  { sentence, around }: ReturnType<typeof closestTo>,
  source: string,
): boolean {
  if (swapsTheWay(claim, source)) return true;
  if (DENIES.test(claim)) {
    const denied = deniedIn(claim);
    const mentions = source.split('\n').filter((line) => countIn(denied, stemsIn(line)) > 0);
    return ![around, ...mentions].some((text) => LACKS.test(text));
  }
  if (!DENIES.test(sentence)) return swapsAWord(claim, sentence, around);
  const [claimed, affirmed] = [stemsIn(claim), stemsIn(around.replace(DENIED, ' '))];
  return (
    !REFUSES.test(claim) &&
    deniedIn(sentence).some((stem) => claimed.has(stem) && !affirmed.has(stem))
  );
}

/**
 * Why a claim must not be shown, or null if it stands in the passages that it cites. `thread` is
 * the question, on the line after those that it follows up.
 */
export async function faultOf(
  claim: Claim,
  passages: ModelPassage[],
  thread: string,
): Promise<string | null> {
  const cited = citedBy(claim, passages);
  const [text, source] = [claim.text.normalize('NFKC'), textOf(cited)];
  const [question = '', ...earlier] = thread.normalize('NFKC').split('\n').reverse();
  const asksWhether = ASKS_WHETHER.test(question);
  // "Is the code 1234?" is no ground for "Yes, it is 1234."
  const evidence = [source, ...earlier, asksWhether && !DENIES.test(text) ? '' : question].join(
    '\n',
  );
  const undated = withoutKnownDates(text, cited);
  const invented = await inventionIn(undated, evidence);
  if (invented) return `invented: ${invented}`;
  if (isOfAnother(source, question)) return 'another subject';

  const stems = stemsOfClaim(text, thread);
  if (isOfAnotherSpeaker(stems, cited, question)) return 'another speaker';
  if (stems.added.length + stems.repeated.length > 0 && source.includes(text)) return null;

  const { rest } = settleTimes(undated, evidence);
  const addsFigure =
    unsupportedNumbers(text, thread).length > 0 ||
    stemsOfClaim(rest, thread).added.length < stems.added.length;
  if (!addsFigure && !isGrounded(stems, source)) return 'ungrounded';
  if (asksWhether) return null;
  if (!addsFigure && stems.added.length === 0 && ASKS_FOR_MORE.test(question)) return 'empty';
  const assumed = await assumptionIn(rest, question, cited, passages);
  if (assumed) return `assumed: ${assumed}`;
  const closest = closestTo(stems, cited);
  if (isReversed(text, closest, source)) return 'reversed';
  return !OPENS_WITH_PRONOUN.test(closest.sentence) && isStitched(stems, cited) ? 'stitched' : null;
}

const isWellFormed = ({ text, passages: cited }: Claim, passages: ModelPassage[]) =>
  text.length <= LONGEST_CLAIM && cited.length > 0 && cited.every((place) => passages[place]);

/**
 * The claims that may be shown, each citing what it rests on. What follows a faulty one may lean on
 * it, and goes with it.
 */
export async function checkClaims(claims: Claim[], passages: ModelPassage[], thread: string) {
  const [first, second, ...others] = claims;
  // "Yes." holds nothing to check, so it stands or falls with its reason.
  const whole =
    first && second && /^(?:yes|no)\W*$/i.test(first.text)
      ? [{ ...second, text: `${first.text} ${second.text}` }, ...others]
      : claims;
  const sound: Claim[] = [];
  for (const given of whole) {
    if (!isWellFormed(given, passages)) break;
    const claim = { ...given, passages: sourcesOf(given, passages, thread) };
    if (await faultOf(claim, passages, thread)) break;
    if (!sound.some(({ text }) => text === claim.text)) sound.push(claim);
  }
  return sound;
}
