import { maxBy } from 'es-toolkit/array';
import type { Source } from '@/types/assistant';
import type { MarkedText, TextRange } from '@/types/note';
import { numbersIn } from '../english/numbers';
import { STOP_WORDS } from '../english/wordLists';
import { contentStems, stemOf } from '../english/words';
import { FOLDED_LETTERS, foldText, unfoldOffset } from '../text/fold';
import { inNoteOrder, withSurroundings, type Excerpt, type Found } from './excerpts';
import type { Term } from './question';
import { sentencesIn, type Sentence } from './sentences';

const FOLDED_WORD = new RegExp(`[${FOLDED_LETTERS}]+`, 'g');
const ADDRESS = /https?:\S+/g;
const TABLE_RULE = /^\s*\|[ :]*--/;
const LONGEST_QUOTE = 360;
const FEW_WORDS = 4;
const LEAD_IN = 80;
/** A number that both hold says more than any shared word. */
const NUMBER_WORTH = 3;

/** Marks the words with these stems and these values, as one run where little stands between. */
function mark(text: string, stems: Set<string>, values: Set<string>): MarkedText {
  const ranges: TextRange[] = numbersIn(text)
    .filter(({ value }) => values.has(value))
    .map(({ start, end }) => ({ start, end: end + text.slice(end).search(/[^a-z%]|$/i) }));
  for (const { 0: word, index } of foldText(text).matchAll(FOLDED_WORD)) {
    if (STOP_WORDS.has(word) || !stems.has(stemOf(word))) continue;
    const end = unfoldOffset(text, index + word.length, 'end');
    ranges.push({ start: unfoldOffset(text, index, 'start'), end });
  }
  const marks: TextRange[] = [];
  for (const { start, end } of ranges.sort((a, b) => a.start - b.start)) {
    const last = marks.at(-1);
    const between = text.slice(last?.end, start);
    if (last && !/[.,;:] /.test(between) && contentStems(between).size === 0) {
      last.end = Math.max(last.end, end);
    } else marks.push({ start, end });
  }
  return { text, marks };
}

/** A sentence too long for a card is cut to the part that matters. */
function quote(text: string, stems: Set<string>, values: Set<string>): MarkedText {
  const whole = mark(text, stems, values);
  if (text.length <= LONGEST_QUOTE) return whole;
  const longest = maxBy(whole.marks, ({ start, end }) => end - start);
  const from = Math.max(0, Math.min((longest?.start ?? 0) - LEAD_IN, text.length - LONGEST_QUOTE));
  let part = text.slice(from, from + LONGEST_QUOTE);
  if (from > 0) part = part.replace(/^\S{0,20} |^./su, '…');
  if (from + LONGEST_QUOTE < text.length) part = part.replace(/ \S{0,20}$|.$/su, '…');
  return mark(part, stems, values);
}

export function toSource(
  { summary }: Found,
  { text, start, end, startMs }: Sentence,
  stems = new Set<string>(),
  values = new Set<string>(),
): Source {
  const range = { start: Math.max(0, start), end: Math.max(0, end) };
  return { note: summary, quote: quote(text, stems, values), range, startMs };
}

/** Scores sentences by the stems that they hold, a stem that few of them hold counting most. */
function scoreByStems(sentences: Sentence[], stems: Iterable<string>): number[] {
  const held = sentences.map(({ label, text }) =>
    contentStems(`${label} ${text.replace(ADDRESS, '')}`),
  );
  const worths = [...stems].map(
    (stem) => [stem, 1 + 1 / held.filter((each) => each.has(stem)).length] as const,
  );
  return held.map((each) =>
    worths.reduce((sum, [stem, worth]) => sum + (each.has(stem) ? worth : 0), 0),
  );
}

/** The sentence of an excerpt that best supports a claim, with what the claim took from it marked. */
export function supportFor(claim: string, excerpt: Excerpt, question: string): Source | null {
  const { sentences } = excerpt;
  const stems = contentStems(claim.replaceAll('%', ' percent'));
  const asked = contentStems(question);
  const news = [...stems].filter((stem) => !asked.has(stem));
  const values = new Set(numbersIn(claim).map(({ value }) => value));
  const [byAll, byNews] = [scoreByStems(sentences, stems), scoreByStems(sentences, news)];
  const best = maxBy([...sentences.entries()], ([place, { text, startMs }]) => {
    const numbers = new Set(
      numbersIn(text).flatMap(({ value }) => (values.has(value) ? value : [])),
    );
    const canBePlayed = startMs === null ? 0 : 0.5;
    return (byAll[place] ?? 0) + (byNews[place] ?? 0) + NUMBER_WORTH * numbers.size + canBePlayed;
  })?.[1];
  if (!best) return null;
  // Marking a whole sentence points at nothing.
  const isEchoed = [...contentStems(best.text)].every((stem) => stems.has(stem));
  const telling = news.length > FEW_WORDS ? asked : new Set(news);
  return toSource(excerpt, best, isEchoed ? telling : stems, values);
}

/** A note's best sentence for a question, with the question's words marked. */
export function bestSentenceOf(found: Found, terms: Term[]): Source {
  const { note, passages } = found;
  const ranges = [...passages.slice(0, 3), ...passages.slice(0, 1).map(withSurroundings)];
  const sentences = inNoteOrder(ranges.flatMap((range) => sentencesIn(note, range)));
  const stems = new Set(terms.map(({ stem }) => stem));
  const scores = scoreByStems(sentences, stems);
  // A heading or a question that matches only leads up to the answer.
  const leadsOn = ({ text, start, end }: Sentence) =>
    note.body[start] === '#' ||
    TABLE_RULE.test(note.body.slice(end, end + LEAD_IN)) ||
    /[?:？：]$/.test(text) ||
    [...contentStems(text)].every((stem) => stems.has(stem)) ||
    (text === note.title && !/\d|(?:\S+ ){4}/.test(text));
  const [best] =
    maxBy(
      sentences.map((sentence, place) => {
        const before = sentences[place - 1];
        const lent = before && leadsOn(before) ? 0.9 * (scores[place - 1] ?? 0) : 0;
        const own = scores[place] ?? 0;
        return [
          sentence,
          leadsOn(sentence) ? own / 4 - 0.1 : Math.max(own, lent) + own / 2,
        ] as const;
      }),
      ([, score]) => score,
    ) ?? [];
  return toSource(
    found,
    best ?? { start: 0, end: 0, text: note.title, label: '', startMs: null },
    stems,
  );
}
