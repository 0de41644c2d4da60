import type { Hypothesis } from '@/types/listen';
import { foldedWords } from '../text/fold';

interface Utterance {
  text: string;
  words: string[];
}

/** Up to this many words can be said twice on purpose, or be rewritten beyond recognition. */
const FEW_WORDS = 2;
/** A recogniser that repeats a longer text may have revised some of it. */
const SHARE_KEPT = 0.75;
const ENDS_WITHOUT_SPACE = /[\u0e00-\u0eff\u3000-\u9fff\uff00-\uffef]$/;

/** Joins pieces of speech, with a space where their script uses one. */
export const joinSpeech = (pieces: string[]) =>
  pieces
    .filter(Boolean)
    .reduce((all, piece) => (!all || ENDS_WITHOUT_SPACE.test(all) ? all : `${all} `) + piece, '');

function beginsWith(words: string[], earlier: string[]) {
  if (earlier.length <= 2 * FEW_WORDS) return earlier.every((word, at) => words[at] === word);
  const kept = earlier.filter((word, at) =>
    words.slice(Math.max(0, at - 2), at + 3).includes(word),
  );
  return words[0] === earlier[0] && kept.length >= earlier.length * SHARE_KEPT;
}

/** Whether the recogniser threw away its text after a pause, rather than revised it. */
function startsAfresh(open: Utterance, next: Utterance) {
  const becameFigures = /\d/.test(next.text) && open.words.length <= 3 * FEW_WORDS;
  if (becameFigures) return false;
  if (open.words.length > FEW_WORDS) return next.words.length <= open.words.length / 2;
  const signs = [
    next.words.length < open.words.length,
    /[.!?。]$/.test(open.text),
    open.words[0]?.[0] !== next.words[0]?.[0],
  ];
  return signs.filter(Boolean).length >= 2;
}

/** Gathers one job's text from a recogniser that may repeat it, replace it or never finalise it. */
export function createUtterances() {
  const settled: Utterance[] = [];
  let open: Utterance | null = null;

  /** Where the utterances begin that `next` says all over again, or -1. */
  function findRepeated({ words }: Utterance, isFinal: boolean) {
    // An open utterance is only growing, and a word or two after a final result is a new one.
    if (!isFinal && (open || words.length < FEW_WORDS)) return -1;
    const all = open ? [...settled, open] : settled;
    return settled.findIndex((_, from) => {
      const earlier = all.slice(from).flatMap((utterance) => utterance.words);
      const isSaidAgain = !isFinal && words.length === earlier.length && words.length <= FEW_WORDS;
      return !isSaidAgain && beginsWith(words, earlier);
    });
  }

  return {
    add({ text, isFinal }: Hypothesis) {
      const next = { text: text.trim(), words: foldedWords(text) };
      if (next.words.length > 0) {
        const repeated = findRepeated(next, isFinal);
        if (repeated >= 0) settled.length = repeated;
        else if (open && startsAfresh(open, next)) settled.push(open);
        open = next;
      }
      if (isFinal && open) {
        settled.push(open);
        open = null;
      }
    },
    text: () => joinSpeech([...settled.map(({ text }) => text), open?.text ?? '']),
  };
}
