import { numbersIn, type Numeral } from '../../english/numbers';

/** Numbers with only a space or a dash between: "555 0123", "seven seven eight one". */
function runsIn(text: string): Numeral[][] {
  const runs: Numeral[][] = [];
  for (const numeral of numbersIn(text)) {
    const run = runs.at(-1);
    const gap = text.slice(run?.at(-1)?.end, numeral.start);
    if (run && /^[ )-]{1,2}$/.test(gap)) run.push(numeral);
    else runs.push([numeral]);
  }
  return runs;
}

/** "One" and "first" where they count nothing. */
const UNCOUNTED =
  /\b(?:one of|(?:the|this|that|which|no|each|every|any)(?: \w+)? one|at first|^first(?=,))\b/gi;

/** The numbers of `claim` that `evidence` does not hold, compared by value. */
export function unsupportedNumbers(claim: string, evidence: string): string[] {
  const joined = (text: string, run: Numeral[]) =>
    run.map(({ start, end, value }) => /^\d+$/.exec(text.slice(start, end))?.[0] ?? value).join('');
  const spoken = evidence.replace(/\boh\b/gi, 'zero');
  const held = new Set(
    runsIn(spoken).flatMap((run) => [joined(spoken, run), ...run.map(({ value }) => value)]),
  );
  const counted = claim.replace(UNCOUNTED, ' ');
  return runsIn(counted)
    .filter((run) => !held.has(joined(counted, run)))
    .flatMap((run) => run.map(({ value }) => value).filter((value) => !held.has(value)));
}
