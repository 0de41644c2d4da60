import { maxBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Claim, ModelPassage } from '@/types/intelligence';
import { contentStems } from '../../english/words';
import { LIGHT_WORDS } from '../english';
import { spelledOut } from './spellings';

/** Words with which a model frames an answer. */
const FRAMING = contentStems(`yes note saved include lately unknown ${LIGHT_WORDS.join(' ')}`);
/** In characters: a few short sentences, such as a question and its reply. A long one stands alone. */
const STRETCH = 280;
const LONG_SENTENCE = 110;
const LEANS_BACK = /^.{0,20}\b(?:it|its|he|she|they|their|this|that|these|there|then)\b/i;
/** A heading, or an item of a list. What follows may be about it, however far down. */
const HEADING = /^.{0,60}[^.!?\]"”]$/;
const MOST_SOURCES = 3;
/** What a claim adds to the question says more of its source than what it repeats. */
const ADDED_WORTH = 2;
/** A stretch that holds this share of what the best one does is also where the answer stands. */
const HOLDS_THE_ANSWER = 0.6;

/** A claim's telling stems. */
export interface Stems {
  added: string[];
  repeated: string[];
}

export const citedBy = (claim: Claim, passages: ModelPassage[]) =>
  claim.passages.flatMap((place) => passages[place] ?? []);

export const textOf = (passages: ModelPassage[]) =>
  passages
    .map(({ title, text }) => `${title}\n${text}`)
    .join('\n')
    .normalize('NFKC');

export function stemsIn(text: string): Set<string> {
  const respelled = spelledOut(text);
  return contentStems(respelled === text ? text : `${text} ${respelled}`);
}

export const tellingStems = (text: string) =>
  [...contentStems(spelledOut(text))].filter((stem) => !FRAMING.has(stem));

export function stemsOfClaim(claim: string, question: string): Stems {
  const asked = stemsIn(question);
  const stems = tellingStems(claim);
  return {
    added: stems.filter((stem) => !asked.has(stem)),
    repeated: stems.filter((stem) => asked.has(stem)),
  };
}

export const countIn = (stems: string[], held: Set<string>) =>
  sumBy(stems, (stem) => Number(held.has(stem)));

export const fitOf = ({ added, repeated }: Stems, held: Set<string>) =>
  ADDED_WORTH * countIn(added, held) + countIn(repeated, held);

/** For each sentence, which of a claim's stems it holds along with its lead-up and its headings. */
function stretchesOf({ title, text }: ModelPassage, { added, repeated }: Stems): Set<string>[] {
  function heldBy(words: string) {
    const held = stemsIn(words);
    return [...added, ...repeated].filter((stem) => held.has(stem));
  }
  const above = heldBy(title);
  const recent: { length: number; stems: string[] }[] = [];
  return text.split('\n').map((sentence) => {
    const stems = heldBy(sentence);
    const leansBack = LEANS_BACK.test(sentence) || sentence.length < LONG_SENTENCE / 2;
    if (!leansBack && (recent.at(-1)?.length ?? 0) > LONG_SENTENCE) recent.length = 0;
    recent.push({ length: sentence.length, stems });
    while (recent.length > (leansBack ? 2 : 1) && sumBy(recent, ({ length }) => length) > STRETCH)
      recent.shift();
    if (HEADING.test(sentence)) above.push(...stems);
    return new Set([...above, ...recent.flatMap((each) => each.stems)]);
  });
}

/**
 * The passages that a claim rests on. A small model often names the wrong one, or the first three,
 * so its own citation only breaks a tie, or adds a passage that holds more of the answer.
 */
export function sourcesOf(claim: Claim, passages: ModelPassage[], question: string): number[] {
  const stems = stemsOfClaim(claim.text, question);
  const weighed = passages.map((passage, place) => {
    const stretches = stretchesOf(passage, stems);
    const held = new Set(stretches.flatMap((stretch) => [...stretch]));
    const isCited = claim.passages.includes(place);
    const together = Math.max(...stretches.map((stretch) => fitOf(stems, stretch)));
    const isQuoted = isCited && passage.text.includes(claim.text);
    const answers = countIn(stems.added, held) > 0;
    return { place, held, isCited, isQuoted, answers, fit: together + fitOf(stems, held) };
  });
  const ranked = orderBy(weighed, ['isQuoted', 'answers', 'fit', 'isCited'], ['desc']);
  const sources: number[] = [];
  let missing = stems.added;
  for (const { place, held, isCited } of ranked) {
    if (sources.length > 0 && (!isCited || countIn(missing, held) === 0)) continue;
    sources.push(place);
    missing = missing.filter((stem) => !held.has(stem));
  }
  return sources.slice(0, MOST_SOURCES);
}

/** The sentence that holds most of a claim, and the same with its neighbours. */
export function closestTo(stems: Stems, cited: ModelPassage[]) {
  const sentences = cited.flatMap(({ text }) => text.split('\n'));
  const at =
    maxBy([...sentences.keys()], (place) => fitOf(stems, stemsIn(sentences[place] ?? ''))) ?? 0;
  const titles = cited.map(({ title }) => title);
  return {
    sentence: sentences[at] ?? '',
    around: [...titles, ...sentences.slice(Math.max(0, at - 1), at + 2)].join('\n'),
  };
}

/** Whether the question's words come from one place in the source, and the answer from another. */
export function isStitched(stems: Stems, cited: ModelPassage[]): boolean {
  const places = orderBy(
    cited
      .flatMap((passage) => stretchesOf(passage, stems))
      .map((held) => ({
        answer: countIn(stems.added, held),
        asked: countIn(stems.repeated, held),
      })),
    ['asked', 'answer'],
    ['desc'],
  );
  const mostAnswer = Math.max(...places.map(({ answer }) => answer));
  const [ofQuestion] = places;
  const ofAnswer = places.find(({ answer }) => answer >= mostAnswer * HOLDS_THE_ANSWER);
  if (!ofQuestion?.asked || !ofAnswer) return false;
  const isWhole = ofQuestion.answer >= Math.min(2, mostAnswer / 2);
  return !isWhole && ofAnswer.asked <= ofQuestion.asked / 2;
}
