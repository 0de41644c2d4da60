import { STOP_WORDS } from '../../english/wordLists';
import { stemOf } from '../../english/words';
import { foldedWords, foldText } from '../../text/fold';
import { spelledOut } from './spellings';

const CAPITALISED = /[\p{L}\d]*\p{Lu}[\p{L}\p{M}\d]*/gu;
const OPENS_SENTENCE = /(?:^|[.!?:] )[^\p{L}\p{N}]*$/u;
const CODE = new RegExp(
  [
    // A mail or web address.
    /[\w.+-]+@[\w.-]*\w|\b[a-z][\w-]+(?:\.[a-z]{2,})+\b/,
    // Letters and figures together: `12A`, `amber-otter-52`.
    /\b(?:(?:[a-z]+[-_]){2,}\d|[a-z]+\d|\d+[a-z])[a-z\d]*/,
    // One word in quote marks.
    /(?<=["“`])[\w-]+(?=[.,]?["”`])/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);
/** As a statement's first word, these are people. */
const ALSO_NAMES = new Set(['will', 'may']);
const NAME_TAG = /Name|Person|Place|City|Country|Region|Organization|Proper|Month|WeekDay/;
const COMMON_ENDING = /...(?:tion|ment|ness|rent|able|ous|ive|ful|ing|[at]ely|[nc]tly|ally)s?$/;
/** A number with its unit or ending, which is compared by value. */
const MEASURE = /^\d+(?:st|nd|rd|th|s|k|bn|[kcm]?m|[km]?g|m?l|h|min|[kMGT]B)$/;

/** The codes of `claim` that `evidence` does not hold, however either spaces them. */
export function unsupportedCodes(claim: string, evidence: string): string[] {
  const folded = foldText(evidence);
  return (claim.match(CODE) ?? []).filter((code) => {
    const characters = [...foldedWords(code).join('')].join('[^a-z0-9]{0,3}');
    return (
      !MEASURE.test(code) && !new RegExp(`(?<![a-z0-9])${characters}(?![a-z0-9])`).test(folded)
    );
  });
}

/** A sentence's first word has a capital anyway, so only a dictionary can say that it is no name. */
async function isCommonWord(word: string): Promise<boolean> {
  if (STOP_WORDS.has(word)) return !ALSO_NAMES.has(word);
  const { default: nlp } = await import('compromise/two');
  const { one, two } = nlp.model() as Record<string, Record<string, Record<string, unknown>>>;
  const tags = [word, word.replace(/(?:s|ly|e?d|ing)$/, '')]
    .map((form) => [one?.lexicon?.[form], two?.switches?.[form]].join(''))
    .find(Boolean);
  // The dictionary leaves out words that their ending gives away.
  return tags ? !NAME_TAG.test(tags) : COMMON_ENDING.test(word);
}

/** The capitalised words of `claim` that `evidence` does not hold. */
export async function unsupportedNames(claim: string, evidence: string): Promise<string[]> {
  const held = new Set(foldedWords(`${evidence} ${spelledOut(evidence)}`).map(stemOf));
  const names: string[] = [];
  const text = spelledOut(claim);
  for (const { 0: written, index } of text.matchAll(CAPITALISED)) {
    // Chinese runs on into a Latin name with no space between.
    const word = foldedWords(written).find(
      (each) => each !== each.toUpperCase() && !held.has(stemOf(each)),
    );
    if (!word || word === 'i' || /\d/.test(word)) continue;
    const isFirst = OPENS_SENTENCE.test(text.slice(0, index));
    if (!isFirst || !(await isCommonWord(word))) names.push(written);
  }
  return names;
}
