import type { ModelPassage } from '@/types/intelligence';
import { foldedWords, foldText } from '../../text/fold';
import { SPEAKER } from '../sentences';
import { fitOf, stemsIn, type Stems } from './grounds';

const OF_ONESELF = /\b(?:I|me|my|we|our)\b/i;
const OF_THE_LISTENER = /\byour?\b/i;
const ARTICLES = new Set(['a', 'an', 'the', 'my', 'our']);

interface Turn {
  /** A folded first name. */
  speaker: string;
  sentences: string[];
}

/** Each sentence of a passage, with the "Name: " under which it stands. */
export function spokenLines({ text }: ModelPassage) {
  let label = '';
  return text.split('\n').map((line) => {
    const [own = ''] = SPEAKER.exec(line) ?? [];
    label = own || label;
    return { label, sentence: line.slice(own.length) };
  });
}

function turnsIn(passage: ModelPassage): Turn[] {
  const turns: Turn[] = [];
  for (const { label, sentence } of spokenLines(passage)) {
    const [speaker] = foldedWords(label);
    if (speaker && speaker !== turns.at(-1)?.speaker) turns.push({ speaker, sentences: [] });
    turns.at(-1)?.sentences.push(sentence);
  }
  return turns;
}

const isOfListener = (sentence: string) =>
  OF_THE_LISTENER.test(sentence) && !OF_ONESELF.test(sentence);

/** Asked about Ana, a small model answers with what Tom told her of himself. */
export function isOfAnotherSpeaker(
  { added, repeated }: Stems,
  cited: ModelPassage[],
  question: string,
): boolean {
  const turns = cited.flatMap(turnsIn);
  const asked = foldedWords(question);
  // "Wifi: otter" looks like a turn, but nobody is called "the wifi".
  const isNamed = (name: string) =>
    asked.some((word, at) => word === name && !ARTICLES.has(asked[at - 1] ?? ''));
  const subjects = turns.map(({ speaker }) => speaker).filter(isNamed);
  if (subjects.length === 0) return false;

  const names = stemsIn(subjects.join(' '));
  const stems = { added, repeated: repeated.filter((stem) => !names.has(stem)) };
  const fit = (sentences: string[]) => fitOf(stems, stemsIn(sentences.join(' ')));
  // Not "Thanks, Ana!", which only addresses her.
  const naming = new RegExp(
    `\\b(?:${subjects.join('|')})(?:['’]s)? \\w|(?:with|and|to|for) (?:${subjects.join('|')})\\b`,
  );
  const isOfSubject = (sentence: string) =>
    isOfListener(sentence) ? !sentence.endsWith('?') : naming.test(foldText(sentence));

  let [forSubject, forOthers] = [0, 0];
  for (const { speaker, sentences } of turns) {
    const isSubject = subjects.includes(speaker);
    forSubject = Math.max(forSubject, fit(isSubject ? sentences : sentences.filter(isOfSubject)));
    const own = sentences.filter((sentence) => !isOfListener(sentence) && !isOfSubject(sentence));
    if (!isSubject && OF_ONESELF.test(own.join(' '))) forOthers = Math.max(forOthers, fit(own));
  }
  return forOthers > forSubject;
}
