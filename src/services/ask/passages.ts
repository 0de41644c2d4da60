import { chunk } from 'es-toolkit/array';
import type { Note, TextRange } from '@/types/note';
import type { Indexer } from '@/types/queue';
import { LIST, list } from '../index/lists';
import { nameOf } from '../markdown/paths';
import { withoutTimeMarks } from '../meetings/file/places';
import { propertiesOf } from '../notes/properties';
import { indexedWords } from '../notes/search';
import { cutAtBreaks } from '../text/cut';

/** In characters: about 60 words, which is one thought, and few enough for one vector to hold. */
const SHORTEST_PASSAGE = 200;
const LONGEST_PASSAGE = 440;
/** Enough places for the passages of a 5 MB note. */
export const PLACE_BITS = 15;
/** Well within SQLite's 32,766 parameters. */
const ROWS_A_STATEMENT = 1000;
/** `[plan]: work/plan.md`, which is not shown. */
export const LINK_DEFINITION = /^\[[^\]^\n]+\]: \S+(?: ["'].*)?$/m;
const LINK_ADDRESS = new RegExp(`\\]\\([^)\\s]*\\)|${LINK_DEFINITION.source}`, 'gm');

export const keyOf = (passageId: number) => Math.floor(passageId / 2 ** PLACE_BITS);

/** A stretch of a note's body. Front matter is not in the body, so its range ends at or below 0. */
export interface Passage extends TextRange {
  id: number;
  markdown: string;
}

/** A note's telling front matter as lines, which are taken to stand just before its body. */
export const propertyLines = (note: Note) =>
  propertiesOf(note)
    .filter(([, text]) => text !== note.title)
    .map(([key, text]) => `${key}: ${text}\n`)
    .join('');

export function passagesOf(note: Note): Passage[] {
  const cut = (text: string, offset: number) =>
    cutAtBreaks(text, SHORTEST_PASSAGE, LONGEST_PASSAGE).map(({ start, end }) => ({
      start: start + offset,
      end: end + offset,
      markdown: text.slice(start, end),
    }));
  const properties = propertyLines(note);
  // An empty file still has a title to be found by.
  return [...cut(note.body || ' ', 0), ...cut(properties, -properties.length)]
    .slice(0, 2 ** PLACE_BITS)
    .map(({ start, end, markdown }, place) => ({
      id: note.key * 2 ** PLACE_BITS + place,
      start,
      end,
      markdown: note.kind === 'meeting' ? withoutTimeMarks(markdown) : markdown,
    }));
}

function rowsOf(note: Note) {
  const name = nameOf(note.path);
  const title = indexedWords(
    note.ours || name === note.title ? note.title : `${note.title} ${name}`,
  );
  return passagesOf(note).map(({ id, start, end, markdown }) => {
    const words = markdown.includes(']') ? markdown.replace(LINK_ADDRESS, ']') : markdown;
    return [id, title, indexedWords(words), start, end];
  });
}

export const passageIndexer: Indexer = {
  async add(sql, notes) {
    // Many rows a statement, as each call crosses to native code. FTS5 wants rising rowids.
    const all = [...notes].sort((a, b) => a.key - b.key).flatMap(rowsOf);
    for (const rows of chunk(all, ROWS_A_STATEMENT)) {
      await sql.query(
        `INSERT INTO passages (rowid, title, words, start, finish)
         VALUES ${rows.map(() => '(?, ?, ?, ?, ?)').join()}`,
        rows.flat(),
      );
    }
  },
  async remove(sql, keys) {
    await sql.query(
      `DELETE FROM passages WHERE rowid IN (
         SELECT passages.rowid FROM json_each(?) CROSS JOIN passages
         WHERE passages.rowid >= value << ${PLACE_BITS} AND passages.rowid < (value + 1) << ${PLACE_BITS})`,
      [list(keys)],
    );
    await sql.query(`UPDATE vectors SET passage = NULL WHERE key IN ${LIST} AND passage NOT NULL`, [
      list(keys),
    ]);
  },
};
