import type { Notes, SearchHit } from '@/types/library';
import type { Note, NoteKind } from '@/types/note';
import type { Index, Indexer } from '@/types/queue';
import { LIST, list } from '../index/lists';
import { textAfterTitle } from '../markdown/noteFile';
import { nameOf } from '../markdown/paths';
import { foldedWords, foldText } from '../text/fold';
import { markMatches, phrasePattern, snippetAround } from '../text/marks';
import { selectTexts, toNote, toSummary, type TextRow } from './noteRows';
import { propertiesOf } from './properties';

const MAX_QUERY_LENGTH = 200;
/** How many of the newest title matches are ranked; it bounds the cost of a very common word. */
const RANKED_TITLES = 400;
const TABLES = ['title_words', 'note_words'] as const;

/** A word that no text holds, so that FTS5 itself filters by kind. */
const kindWord = (kind: NoteKind) => `_${kind}`;

export function indexedWords(text: string): string {
  const folded = foldText(text).replaceAll('_', ' ');
  // "Wi-Fi" and "e-mail" are also found as one word.
  const joined = folded.includes('-') ? folded.match(/\b[a-z]{1,3}-[a-z]+/g) : null;
  return joined ? `${folded} ${joined.join(' ').replaceAll('-', '')}` : folded;
}

function wordsOf(note: Note) {
  const names = note.ours ? note.title : `${note.title} ${nameOf(note.path)}`;
  const title = `${indexedWords(names)} ${kindWord(note.kind)}`;
  const properties = propertiesOf(note).map(([, text]) => text);
  return {
    revision: note.revision,
    title_words: title,
    note_words: `${title} ${indexedWords([note.body, ...properties].join('\n'))}`,
  };
}

export const searchIndexer: Indexer = {
  async add(sql, notes) {
    // FTS5 writes out its buffer whenever a rowid is lower than the last.
    const rows = notes.map(wordsOf).sort((a, b) => a.revision - b.revision);
    for (const table of TABLES) {
      await sql.runEach(
        `INSERT INTO ${table} (rowid, words) VALUES (?, ?)`,
        rows.map((row) => [row.revision, row[table]]),
      );
    }
  },
  async remove(sql, keys) {
    for (const table of TABLES) {
      await sql.query(
        `DELETE FROM ${table} WHERE rowid IN (SELECT revision FROM notes WHERE key IN ${LIST})`,
        [list(keys)],
      );
    }
  },
};

/** Each typed word becomes a phrase of folded words, so nothing typed is read as FTS5 syntax. */
function phrasesOf(text: string): string[][] {
  return text
    .slice(0, MAX_QUERY_LENGTH)
    .split(/\s+/)
    .map((word) => foldedWords(word.replace(/(?<=\p{L})['’]s\b/giu, '')))
    .filter((words) => words.length > 0);
}

function matchExpression(phrases: string[][], suffix: '' | '*', kinds?: readonly NoteKind[]) {
  const terms = phrases.map((words) =>
    [...new Set([words.join(' '), words.join('')])].map((form) => `"${form}"${suffix}`),
  );
  if (kinds) terms.push(kinds.map(kindWord));
  return terms.map((forms) => `(${forms.join(' OR ')})`).join(' AND ');
}

const IN_TITLES = `
  SELECT revision FROM notes WHERE revision IN (
    SELECT rowid FROM title_words WHERE title_words MATCH ? ORDER BY rowid DESC LIMIT ${RANKED_TITLES}
  ) ORDER BY length(title), revision DESC LIMIT ?`;
const IN_NOTES =
  'SELECT rowid AS revision FROM note_words WHERE note_words MATCH ? ORDER BY rowid DESC LIMIT ?';

/** Titles lead, and whole words lead their longer forms, so "cat" is not buried by "category". */
const TIERS = [
  [IN_TITLES, ''],
  [IN_TITLES, '*'],
  [IN_NOTES, ''],
  [IN_NOTES, '*'],
] as const;

function toHit(row: TextRow, pattern: RegExp): SearchHit {
  const note = toNote(row);
  const properties = propertiesOf(note).map(([key, text]) => `${key}: ${text}`);
  const snippet = snippetAround([textAfterTitle(note), ...properties].join('\n'), pattern);
  return {
    note: toSummary(row),
    title: markMatches(note.title, pattern),
    snippet: snippet ?? { text: note.snippet, marks: [] },
  };
}

export function createSearch(index: Index): Notes['search'] {
  return async (text, { kinds, limit, offset = 0 }) => {
    const phrases = phrasesOf(text);
    if (phrases.length === 0 || kinds?.length === 0) return [];
    const wanted = offset + limit;
    const found = new Set<number>();
    for (const [query, suffix] of TIERS) {
      if (found.size >= wanted) break;
      const match = matchExpression(phrases, suffix, kinds);
      const rows = await index.query<{ revision: number }>(query, [match, wanted]);
      for (const { revision } of rows) found.add(revision);
    }
    const page = [...found].slice(offset, wanted);
    const rows = await selectTexts(index, `WHERE revision IN ${LIST}`, [list(page)]);
    const pattern = phrasePattern(phrases);
    return rows
      .sort((a, b) => page.indexOf(a.revision) - page.indexOf(b.revision))
      .map((row) => toHit(row, pattern));
  };
}
