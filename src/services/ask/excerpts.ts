import { uniqBy } from 'es-toolkit/array';
import type { ModelPassage } from '@/types/intelligence';
import { estimateTokens, passageTokens } from '@/types/modelRoom';
import type { Note, NoteSummary, TextRange } from '@/types/note';
import type { Index } from '@/types/queue';
import { LIST, list } from '../index/lists';
import { selectTexts, toNote, toSummary } from '../notes/noteRows';
import { sentencesIn, SPEAKER, type Sentence } from './sentences';

/** The characters on each side of a leading passage: a reply often follows the line that matched. */
const SURROUNDINGS = 240;
const LONGEST_TURN = 4000;
export const LEADING_NOTES = 2;
const PASSAGES_A_NOTE = 6;

/** A note that retrieval found, and its passages, best first. */
export interface Found {
  note: Note;
  summary: NoteSummary;
  passages: TextRange[];
}

/** What the model is shown of one note. */
export interface Excerpt extends Found {
  sentences: Sentence[];
}

export async function readNotes(
  index: Index,
  hits: { key: number; passages: TextRange[] }[],
): Promise<Found[]> {
  const keys = list(hits.map(({ key }) => key));
  const rows = await selectTexts(index, `WHERE key IN ${LIST} AND fault IS NULL`, [keys]);
  return hits.flatMap(({ key, passages }) => {
    const row = rows.find((each) => each.key === key);
    return row ? { note: toNote(row), summary: toSummary(row), passages } : [];
  });
}

const lineOf = ({ label, text }: Sentence) => (label ? `${label}: ${text}` : text);

/** An excerpt that enters a chat in the middle of a turn must still say whose turn it is. */
function speakerOf({ start, label }: Sentence, before: Sentence | undefined, body: string): string {
  if (label || start <= 0) return '';
  const from = Math.max(0, start - LONGEST_TURN);
  const lineStart = from + body.slice(from, start).lastIndexOf('\n') + 1;
  if (lineStart === start || (before && before.start >= lineStart)) return '';
  return SPEAKER.exec(body.slice(lineStart, start))?.[0] ?? '';
}

export const toModelPassage = ({ note, sentences }: Excerpt): ModelPassage => ({
  title: note.title,
  date: note.createdAt,
  text: sentences
    .map((sentence, at) => speakerOf(sentence, sentences[at - 1], note.body) + lineOf(sentence))
    .join('\n'),
});

export const withSurroundings = ({ start, end }: TextRange): TextRange => ({
  start: Math.max(0, start - SURROUNDINGS),
  end: Math.max(0, end) + SURROUNDINGS,
});

export const inNoteOrder = (sentences: Sentence[]) =>
  uniqBy(sentences, ({ start }) => start).sort((a, b) => a.start - b.start);

/** Fills the model's room: each note's best passage, what surrounds the leading ones, then more. */
export function packExcerpts(found: Found[], room: number): Excerpt[] {
  const excerpts = found.map((each): Excerpt => ({ ...each, sentences: [] }));
  let left = room;

  function add(excerpt: Excerpt, range: TextRange | undefined) {
    if (!range || left < 0) return;
    for (const sentence of sentencesIn(excerpt.note, range)) {
      if (excerpt.sentences.some(({ start }) => start === sentence.start)) continue;
      const speaker = speakerOf(sentence, excerpt.sentences.at(-1), excerpt.note.body);
      left -= estimateTokens(`${speaker}${lineOf(sentence)}\n`);
      if (excerpt.sentences.length === 0) left -= passageTokens({ ...excerpt.note, text: '' });
      if (left < 0) return;
      excerpt.sentences.push(sentence);
    }
  }

  const leading = excerpts.slice(0, LEADING_NOTES);
  for (const excerpt of excerpts) add(excerpt, excerpt.passages[0]);
  for (const excerpt of leading) add(excerpt, excerpt.passages.map(withSurroundings)[0]);
  for (let rank = 1; rank < PASSAGES_A_NOTE; rank++) {
    for (const excerpt of leading) add(excerpt, excerpt.passages[rank]);
  }
  for (const excerpt of excerpts.slice(LEADING_NOTES)) add(excerpt, excerpt.passages[1]);
  return excerpts
    .filter(({ sentences }) => sentences.length > 0)
    .map((excerpt) => ({ ...excerpt, sentences: inNoteOrder(excerpt.sentences) }));
}
