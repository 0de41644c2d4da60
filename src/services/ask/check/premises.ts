import { difference, intersection } from 'es-toolkit/array';
import type { ModelPassage } from '@/types/intelligence';
import { findPeriod } from '../../english/periods';
import { countIn, stemsIn, textOf } from './grounds';
import { unsupportedNames } from './names';
import { unsupportedNumbers } from './numbers';

const YEAR = /\b(?:1\d|20)\d\d\b/g;
const FULL_NAME = /(?<= )\p{Lu}\p{L}+ \p{Lu}\p{L}+/gu;
/** A note on the second puppy seldom calls it that. */
const EARLY_ORDINAL = /\b(?:first|second|third)\b/gi;

/** A date in a question only says where to look. */
function undated(question: string): string {
  const period = findPeriod(question, 0);
  return period ? undated(period.rest) : question;
}

/** A note may know "Priya Shah" by either name alone. */
const withoutPartlyKnownNames = (question: string, source: string) =>
  question.replace(FULL_NAME, (name) =>
    countIn([...stemsIn(name)], stemsIn(source)) > 0 ? 'them' : name,
  );

/** What a question takes for granted and a claim goes along with, though its source is about another. */
export async function assumptionIn(
  claim: string,
  question: string,
  cited: ModelPassage[],
  passages: ModelPassage[],
): Promise<string | undefined> {
  const [source, asked] = [textOf(cited), undated(question)];
  const isAround = (year: string) =>
    source.includes(year) ||
    cited.some(({ date }) => Math.abs(new Date(date).getFullYear() - Number(year)) <= 1);
  const years = (question.match(YEAR) ?? []).filter((year) => !isAround(year));
  const numbers = intersection(
    unsupportedNumbers(claim, source),
    unsupportedNumbers(asked.replace(EARLY_ORDINAL, ' '), source),
  );
  // "My Volvo" may be the note's "car", unless another note knows the Volvo.
  const names = difference(
    intersection(
      await unsupportedNames(claim, source),
      await unsupportedNames(withoutPartlyKnownNames(asked, source), source),
    ),
    await unsupportedNames(asked, textOf(passages)),
  );
  return [...years, ...numbers, ...names][0];
}
