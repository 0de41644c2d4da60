import type { Claim, ModelPassage } from '@/types/intelligence';
import { STOP_WORDS } from '../../english/wordLists';
import { contentStems, joinPrefixes, stemOf } from '../../english/words';
import { foldedWords, foldText } from '../../text/fold';
import { ASKS_FOR_ONE } from '../english';
import { withoutKnownDates } from './dates';
import { unsupportedCodes, unsupportedNames } from './names';
import { unsupportedNumbers } from './numbers';
import { settleTimes } from './times';

const LONGEST_CLAIM = 1200;
/** A claim may be put in other words, but this share of what it adds must come from its source. */
const LEAST_GROUNDED = 0.25;
/** Words with which a model frames an answer. */
const FRAMING = contentStems('yes according note notes say says mention mentioned saved');

function isGrounded(claim: string, source: string, question: string): boolean {
  const [held, asked] = [contentStems(source), contentStems(question)];
  const stems = [...contentStems(claim)].filter((stem) => !FRAMING.has(stem));
  const added = stems.filter((stem) => !asked.has(stem));
  const telling = added.length > 0 ? added : stems;
  const grounded = telling.filter((stem) => held.has(stem)).length;
  return grounded > 0 && grounded >= telling.length * LEAST_GROUNDED;
}

/** Asked for the alarm code, a small model gives the gate code if that is the only code it sees. */
function isOfAnother(source: string, question: string): boolean {
  const [which, thing] = foldedWords(ASKS_FOR_ONE.exec(question)?.slice(1).join(' ') ?? '');
  if (!which || !thing || contentStems(joinPrefixes(source)).has(stemOf(which))) return false;
  const mentions = [...foldText(source).matchAll(new RegExp(`(?:([a-z]+) )?\\b${thing}\\b`, 'g'))];
  return mentions.length > 0 && mentions.every(([, before]) => before && !STOP_WORDS.has(before));
}

/** Why a claim of the model's must not be shown, or null if it stands in the passages that it cites. */
export async function faultOf(
  claim: Claim,
  passages: ModelPassage[],
  question: string,
): Promise<string | null> {
  const cited = claim.passages.flatMap((place) => passages[place] ?? []);
  if (cited.length === 0 || cited.length < claim.passages.length) return 'citation';
  if (claim.text.length > LONGEST_CLAIM) return 'length';

  const text = claim.text.normalize('NFKC');
  const source = cited.map((passage) => `${passage.title}\n${passage.text}`).join('\n');
  const evidence = `${source}\n${question}`.normalize('NFKC');
  const { rest, unsupported: times } = settleTimes(withoutKnownDates(text, cited), evidence);
  const [figure] = [
    ...times,
    ...unsupportedNumbers(rest, evidence),
    ...unsupportedCodes(rest, evidence),
  ];
  const invented = figure ?? (await unsupportedNames(rest, evidence))[0];
  if (invented) return `invented: ${invented}`;
  if (isOfAnother(source, question)) return 'another subject';

  const addsFigure = rest !== text || unsupportedNumbers(rest, question).length > 0;
  return addsFigure || isGrounded(text, source, question) ? null : 'ungrounded';
}

/** The claims that may be shown. What follows a faulty one may lean on it, and goes with it. */
export async function checkClaims(claims: Claim[], passages: ModelPassage[], question: string) {
  const [first, second, ...others] = claims;
  // "Yes." holds nothing to check, so it stands or falls with its reason.
  const whole =
    first && second && /^(?:yes|no)\W*$/i.test(first.text)
      ? [{ ...second, text: `${first.text} ${second.text}` }, ...others]
      : claims;
  const sound: Claim[] = [];
  for (const claim of whole) {
    if (await faultOf(claim, passages, question)) break;
    if (!sound.some(({ text }) => text === claim.text)) sound.push(claim);
  }
  return sound;
}
