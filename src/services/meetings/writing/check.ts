import { maxBy } from 'es-toolkit/array';
import type { Finding, WindowSummary } from '@/types/intelligence';
import { swapsAWord } from '../../english/opposites';
import { oneLine } from '../../text/toMarkup';
import {
  isEnglish,
  isNumber,
  namesIn,
  saysNo,
  sentencesOf,
  shareIn,
  termOf,
  termsIn,
  termsOf,
  wordsOf,
} from './terms';
import { NEGATIONS, UNDECIDED } from './vocabulary';
import type { Line, Window } from './windows';

/** An item may draw on this many lines either side of its own. */
const REACH = 3;
/** The model paraphrases, so only this share of an item's words need have been said. */
const ENOUGH_SUPPORT = 0.5;
/** "not to raise", "not going to raise". */
const NEGATION_REACH = 3;
const FIRST_PERSON = /^(?:i|me|myself|speaker)$/i;
const NOBODY =
  /^(?:we|us|you|they|he|she|it|someone|somebody|nobody|no one|none|everyone|(?:the )?(?:team|group|participants))$/i;

export interface CheckedFinding extends Omit<Finding, 'line'> {
  startMs: number;
}

export interface CheckedWindow extends Omit<WindowSummary, 'findings'> {
  findings: CheckedFinding[];
}

interface HeardLine extends Line {
  words: string[];
  /** The speaker's name among them. */
  terms: Set<string>;
}

const termSets = (lines: HeardLine[]) => lines.map(({ terms }) => terms);

/** Figures and names are never paraphrased, so each must have been said. */
function inventsFacts(text: string, near: HeardLine[], all: HeardLine[], language: string) {
  const figures = new Set(wordsOf(text).filter((word) => isNumber(word) && Number(word) > 2));
  // Only English has its spoken numbers read here.
  const canCompare = isEnglish(language) || near.some(({ text: said }) => /\d/.test(said));
  const names = namesIn(text, language);
  return (
    (canCompare && figures.size > 0 && shareIn(figures, ...termSets(near)) < 1) ||
    (names.size > 0 && shareIn(names, ...termSets(all)) < 1)
  );
}

/** The first telling word after each "not" in a clause. */
function deniedTerms(text: string, language: string): string[] {
  return text.split(/[,.;!?] /).flatMap((clause) =>
    wordsOf(clause).flatMap((word, at, words) => {
      if (!NEGATIONS.has(word)) return [];
      const following = words.slice(at + 1, at + 1 + NEGATION_REACH);
      return following.flatMap((next) => termOf(next, language) ?? []).slice(0, 1);
    }),
  );
}

function saysTheOpposite(
  { type, text }: Finding,
  line: HeardLine,
  near: HeardLine[],
  language: string,
) {
  const around = near.map((heard) => heard.text).join(' ');
  if (!saysNo(line.words) && swapsAWord(text, line.text, around)) return true;
  const words = wordsOf(text);
  if (words.some((word) => NEGATIONS.has(word))) return !near.some((heard) => saysNo(heard.words));
  if (saysNo(words)) return false;
  // A task is often to get what is lacking, so only its verb must not have been denied.
  const terms = new Set([...termsIn(words, language)].slice(0, type === 'action' ? 1 : undefined));
  const timesSaid = (term: string) =>
    line.words.filter((word) => termOf(word, language) === term).length;
  return deniedTerms(line.text, language).some((term) => terms.has(term) && timesSaid(term) === 1);
}

function leavesOpen({ text }: HeardLine, terms: Set<string>, language: string): boolean {
  const clauses = sentencesOf(text).flatMap((sentence) => sentence.split(/ but |, so /));
  // Of two that fit as well, the later has the last word.
  const closest = maxBy(clauses.reverse(), (clause) => shareIn(terms, termsOf(clause, language)));
  return UNDECIDED.test(closest ?? '');
}

function ownerAndDue(
  { owner = '', due = '' }: Finding,
  line: HeardLine,
  near: HeardLine[],
  language: string,
) {
  const said = new Set(near.flatMap(({ words }) => words));
  const name = oneLine(FIRST_PERSON.test(owner) ? line.speaker : owner.replace(NOBODY, ''));
  const isNamed =
    near.some(({ speaker }) => speaker === name) || shareIn(new Set(wordsOf(name)), said) === 1;
  const isDueSaid = shareIn(termsOf(due, language), ...termSets(near)) === 1;
  return { ...(name && isNamed && { owner: name }), ...(isDueSaid && { due: oneLine(due) }) };
}

function checkFinding(finding: Finding, heard: HeardLine[], language: string): CheckedFinding | [] {
  const text = oneLine(finding.text);
  const terms = termsOf(text, language);
  const around = (place: number, reach = REACH) =>
    heard.slice(Math.max(0, place - reach), place + reach + 1);
  // A word said further off counts half: people name a subject once and then say "it".
  const inWindow = shareIn(terms, ...termSets(heard));
  const candidates = heard.flatMap((line, place) => {
    const own = shareIn(terms, line.terms);
    if (own === 0) return [];
    if ((inWindow + shareIn(terms, ...termSets(around(place)))) / 2 < ENOUGH_SUPPORT) return [];
    // Small models miscount lines, so the one cited only breaks a near tie.
    return { line, place, fit: own + 0.25 / (1 + Math.abs(place - finding.line) || Infinity) };
  });
  const best = maxBy(candidates, ({ fit }) => fit);
  const segment =
    best && maxBy(best.line.segments, (said) => shareIn(terms, termsOf(said.text, language)));
  if (!best || !segment) return [];
  const near = around(best.place);
  if (inventsFacts(text, near, heard, language)) return [];
  if (saysTheOpposite(finding, best.line, near, language)) return [];
  const checked = { type: finding.type, text, startMs: segment.startMs };
  if (finding.type === 'decision' && leavesOpen(best.line, terms, language)) {
    return UNDECIDED.test(text) ? { ...checked, type: 'keyPoint' } : [];
  }
  if (finding.type !== 'action') return checked;
  const action = { ...checked, ...ownerAndDue(finding, best.line, near, language) };
  const stranger = termsOf(action.owner ? '' : (finding.owner ?? ''), language);
  const namesStranger =
    shareIn(stranger, terms) === 1 && shareIn(stranger, ...termSets(heard)) === 0;
  return namesStranger ? [] : action;
}

/** Keeps what the window's own words support, and gives each item the moment when it was said. */
export function checkWindow(reply: WindowSummary, window: Window, language: string): CheckedWindow {
  const heard = window.map((line) => {
    const words = wordsOf(line.text);
    return { ...line, words, terms: termsIn([...words, ...wordsOf(line.speaker)], language) };
  });
  const support = (text: string) => shareIn(termsOf(text, language), ...termSets(heard));
  const isSupported = (sentence: string) =>
    support(sentence) >= ENOUGH_SUPPORT && !inventsFacts(sentence, heard, heard, language);
  return {
    title: support(reply.title) > 0 ? oneLine(reply.title) : '',
    summary: sentencesOf(oneLine(reply.summary)).filter(isSupported).join(' '),
    findings: reply.findings.flatMap((finding) => checkFinding(finding, heard, language)),
  };
}
