import { foldedWords, foldText } from '../../text/fold';
import { STOP_WORDS } from '../english';
import { stemOf } from '../words';

const CAPITALISED = /\p{L}*\p{Lu}[\p{L}\p{M}]*/gu;
const OPENS_SENTENCE = /(?:^|[.!?:] )[^\p{L}\p{N}]*$/u;
/** An address, or letters and figures together: `12A`, `TP1353`. */
const CODE = /[\w.+-]+@[\w.-]*\w|\b[a-z][\w-]+(?:\.[a-z]{2,})+\b|\b(?:[a-z]+\d|\d+[a-z])[a-z\d]*/gi;
/** A number with its unit or ending, which is compared by value. */
const MEASURE = /^\d+(?:st|nd|rd|th|s|k|bn|[kcm]?m|[km]?g|m?l|h|min|[kMGT]B)$/;

/** The codes of `claim` that `evidence` does not hold, however either spaces them. */
export function unsupportedCodes(claim: string, evidence: string): string[] {
  const folded = foldText(evidence);
  return (claim.match(CODE) ?? []).filter((code) => {
    const characters = [...foldedWords(code).join('')].join('[^a-z0-9]?');
    return (
      !MEASURE.test(code) && !new RegExp(`(?<![a-z0-9])${characters}(?![a-z0-9])`).test(folded)
    );
  });
}

/** A sentence's first word has a capital anyway, so only a dictionary can say that it is no name. */
async function isCommonWord(word: string): Promise<boolean> {
  const { default: nlp } = await import('compromise/two');
  const { one, two } = nlp.model() as Record<string, Record<string, Record<string, unknown>>>;
  const tags = [word, word.replace(/(?:s|ly|e?d|ing)$/, '')]
    .map((form) => [one?.lexicon?.[form], two?.switches?.[form]].join(''))
    .find(Boolean);
  return (
    !!tags && !/Name|Person|Place|City|Country|Region|Organization|Proper|Month|WeekDay/.test(tags)
  );
}

/** The capitalised words of `claim` that `evidence` does not hold. */
export async function unsupportedNames(claim: string, evidence: string): Promise<string[]> {
  const words = foldedWords(evidence);
  const held = new Set([...words, ...foldedWords(evidence.replaceAll('-', ''))].map(stemOf));
  const names: string[] = [];
  const text = claim.replace(/\b(\p{L}{1,2})-(?=\p{L})/gu, '$1');
  for (const { 0: written, index } of text.matchAll(CAPITALISED)) {
    // Chinese runs on into a Latin name with no space between.
    const word = foldedWords(written).find((each) => each.length > 1 && !held.has(stemOf(each)));
    if (!word) continue;
    const isFirst = OPENS_SENTENCE.test(text.slice(0, index));
    if (!isFirst || !(STOP_WORDS.has(word) || (await isCommonWord(word)))) names.push(written);
  }
  return names;
}
