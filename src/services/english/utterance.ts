import { oneLine } from '../text/toMarkup';
import { NUMBER_IN_WORDS, toFigures } from './numberWords';

/** Stands where words have been taken, so that their neighbours do not read as one phrase. */
export const TAKEN = '\uFFFC';
const LEAD_IN =
  /(?:\bstarting )?(?:\b(?:on|at|in|by|for|from|around|before|until) )?(?:\b(?:the|about|around) )?$/i;
/** These need no "on" or "at", so one before them is the task's: "turn it on tomorrow". */
const STANDS_ALONE =
  /^\W*(?:on|at|in|by|from|to(?:day|night|morrow)|yesterday|this|next|every|each)\b/i;
const DEADLINE = /(?:\b(?:starting|by|for|from|before|until) )?$/i;

export type Utterance = ReturnType<typeof openUtterance>;

/** A pattern, and what its groups mean. Null passes the match over. */
export type Rule<Value, Context = void> = [
  RegExp,
  (groups: (string | undefined)[], context: Context) => Value | null,
];

/** Rules read the words with numbers as figures and take what they understand; the rest stays as it was said. */
export function openUtterance(words: string) {
  const said = oneLine(words);
  // What each character of `text` stands for in `said`.
  const sources = said.split('');
  let shrinkage = 0;
  let text = said.replace(NUMBER_IN_WORDS, (number, at: number) => {
    const figures = toFigures(number);
    sources.splice(
      at - shrinkage,
      number.length,
      number,
      ...Array<string>(figures.length - 1).fill(''),
    );
    shrinkage += number.length - figures.length;
    return figures;
  });

  /** Takes the words that lead into the phrase too: "by the". */
  function take(at: number, length: number) {
    const start = text.slice(0, at).search(STANDS_ALONE.test(text.slice(at)) ? DEADLINE : LEAD_IN);
    const end = at + length;
    sources.fill(' ', start, end);
    text = text.slice(0, start) + TAKEN.repeat(end - start) + text.slice(end);
  }

  return {
    text: () => text,
    take,
    /** Hides a phrase from the rules, leaves it in the rest, and gives it. */
    setAside(pattern: RegExp): string {
      const [found = ''] = pattern.exec(text) ?? [];
      text = text.replace(pattern, '_'.repeat(found.length));
      return found;
    },
    /** Takes the phrase of the first rule that understands one. */
    takeFirst<Value, Context>(rules: Rule<Value, Context>[], context: Context): Value | null {
      for (const [pattern, read] of rules) {
        const match = pattern.exec(text);
        const value =
          match &&
          read(
            match.slice(1).map((group) => group?.toLowerCase()),
            context,
          );
        if (!match || value === null) continue;
        take(match.index, match[0].length);
        return value;
      }
      return null;
    },
    rest: () =>
      sources
        .join('')
        .replace(/ +/g, ' ')
        .replace(/ ([,.?!])(?= |$)/g, '$1')
        .trim(),
  };
}
