import type { Answer, Source } from '@/types/assistant';
import type { Index } from '@/types/queue';
import { meetingLines, type MeetingSection } from '../meetings/file/places';
import { counted } from '../text/counted';
import { ASKS_FOR_DETAIL } from './english';
import { readNotes, type Found } from './excerpts';
import { hasSubject, type Question } from './question';
import { bestSentenceOf, toSource } from './quotes';
import { TOP_NOTES } from './retrieval';
import { isGiven, type Scope } from './retrieval/scope';
import { lineAsSentence } from './sentences';

const MOST_MEETINGS = 4;
const MOST_LINES = 12;
const MOST_GATHERED = 6;
const OPENING = { start: 0, end: 200 };

const HEADINGS: Partial<Record<MeetingSection, string>> = {
  decisions: 'Decided in',
  actions: 'Actions from',
  keyPoints: 'Key points of',
  summary: 'Summary of',
};

/** An answer that code can read straight out of the notes, so the model is not asked. */
export type Overview = Pick<Answer, 'heading' | 'statements' | 'sources' | 'retrieved'>;

const toOverview = (heading: string, items: { text: string; source: Source }[]): Overview => ({
  heading,
  statements: items.map(({ text }, place) => ({ text, sources: [place] })),
  sources: items.map(({ source }) => source),
  retrieved: [...new Set(items.map(({ source }) => source.note))],
});

const readOpenings = (index: Index, keys: number[]) =>
  readNotes(
    index,
    keys.map((key) => ({ key, passages: [OPENING] })),
  );

function itemsOf(found: Found, section: MeetingSection) {
  const lines = found.note.kind === 'meeting' ? meetingLines(found.note.body) : [];
  return lines
    .filter((line) => line.section === section)
    .map((line) => {
      const said = lines.find(
        (each) => each.section === 'transcript' && each.startMs === line.startMs,
      );
      return { text: line.text, source: toSource(found, lineAsSentence(said ?? line)) };
    });
}

/** "What did we decide in yesterday's meeting": that section of those meetings. */
export async function readSection(
  index: Index,
  { section, period, text }: Question,
  keys: number[],
) {
  if (!section || ASKS_FOR_DETAIL.test(text)) return null;
  const meetings = await readOpenings(index, keys.slice(0, period ? MOST_MEETINGS : 1));
  const items = meetings.flatMap((meeting) => itemsOf(meeting, section));
  if (items.length === 0) return null;
  const shown = items.slice(0, MOST_LINES);
  const titles = [...new Set(shown.map(({ source }) => `“${source.note.title}”`))].join(' and ');
  const limits = [
    period && keys.length > MOST_MEETINGS && `the newest of ${keys.length} meetings`,
    items.length > MOST_LINES && `the first ${MOST_LINES} of ${items.length}`,
  ].filter(Boolean);
  const remark = limits.length > 0 ? ` (${limits.join('; ')})` : '';
  return toOverview(`${HEADINGS[section]} ${titles}${remark}:`, shown);
}

/** "What did I note last week": the notes themselves. */
async function listNotes(index: Index, question: Question, keys: number[]) {
  const { period, kinds, wantsLatest, text } = question;
  if (ASKS_FOR_DETAIL.test(text)) return null;
  const found = await readOpenings(index, keys.slice(0, TOP_NOTES));
  const [kind = 'note'] = kinds;
  if (!found.some(({ note }) => kinds.length === 0 || kinds.includes(note.kind))) return null;
  const noun = kind === 'saved' ? 'saved item' : kind;
  const when = period ? ` ${period.label.replace(/^(?:in |on |(?!from|since))/, 'from ')}` : '';
  const newest = keys.length > found.length ? `. The newest ${found.length}` : '';
  return toOverview(
    wantsLatest
      ? `Your latest ${noun}${when}:`
      : `You have ${counted(keys.length, noun)}${when}${newest}:`,
    found.map((each) => ({ text: each.note.title, source: bestSentenceOf(each, []) })),
  );
}

/** For a question that names only a time, a kind of note or a part of a meeting. */
export async function overviewOf(index: Index, question: Question, scope: Scope) {
  if (hasSubject(question)) return null;
  const section = await readSection(index, question, scope.keys);
  const wantsNotes = !isGiven(scope) && (question.section ?? 'summary') === 'summary';
  const isOfAnyKind = question.kinds.length === 0;
  return wantsNotes && (!section || isOfAnyKind) ? listNotes(index, question, scope.keys) : section;
}

export function readOpening(found: Found): Overview {
  const source = bestSentenceOf({ ...found, passages: [OPENING] }, []);
  return toOverview(`“${found.note.title}” begins:`, [{ text: source.quote.text, source }]);
}

/** "What do I know about Lisbon": what each note says of it. */
export function gather(found: Found[], { terms }: Question): Overview {
  const sources = found.slice(0, MOST_GATHERED).map((each) => bestSentenceOf(each, terms));
  return toOverview(
    'Here is what your notes say:',
    sources.map((source) => ({ text: source.quote.text, source })),
  );
}
