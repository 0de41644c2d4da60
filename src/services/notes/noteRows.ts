import type { Notes } from '@/types/library';
import type { FileFault, Note, NoteFields, NoteSummary } from '@/types/note';
import type { Index } from '@/types/queue';
import type { SqlValue, StoredFile } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { withUnixLineEnds } from '../markdown/noteFile';

export const FAULT_WORDS: Record<FileFault, string> = {
  missing: 'Its file is no longer in the notes folder.',
  notUtf8: 'This file is not UTF-8 text. Save it as UTF-8 in the app that made it.',
  tooLarge: 'This file is over 5 MB, the most that a note can hold. Split it in another app.',
  notDownloaded: 'This file is still downloading to the phone.',
  unreadable: 'The phone would not open this file.',
};

/** A note as the index holds it. */
export interface NoteRow extends Omit<NoteSummary, 'ours'>, StoredFile {
  key: number;
  revision: number;
  fileId: string | null;
}

export interface TextRow extends NoteRow {
  text: string;
  bodyStart: number;
  fields: string;
}

const COLUMNS = `notes.key, id, file_id AS fileId, notes.revision, path, kind, title, snippet,
  thumbnail, status, problem, fault, created_at AS createdAt, updated_at AS updatedAt, size,
  modified_at AS modifiedAt`;

export function toSummary(row: NoteRow): NoteSummary {
  const { id, kind, title, path, snippet, createdAt, updatedAt, fault, thumbnail } = row;
  return {
    id,
    kind,
    title,
    path,
    snippet,
    createdAt,
    updatedAt,
    fault,
    thumbnail,
    status: fault ? 'failed' : row.status,
    problem: fault ? FAULT_WORDS[fault] : row.problem,
    ours: row.fileId !== null,
  };
}

export const toNote = (row: TextRow): Note => ({
  ...toSummary(row),
  key: row.key,
  revision: row.revision,
  body: withUnixLineEnds(row.text.slice(row.bodyStart)),
  fields: JSON.parse(row.fields) as NoteFields,
});

export const selectRows = (index: Index, clauses: string, params: SqlValue[] = []) =>
  index.query<NoteRow>(`SELECT ${COLUMNS} FROM notes ${clauses}`, params);

export async function selectTexts(index: Index, clauses: string, params: SqlValue[] = []) {
  // The space shields a BOM, which SQLite's bindings drop from the start of a string.
  const rows = await index.query<TextRow>(
    `SELECT ${COLUMNS}, ' ' || text AS text, body_start AS bodyStart, fields
     FROM notes JOIN texts USING (key) ${clauses}`,
    params,
  );
  for (const row of rows) row.text = row.text.slice(1);
  return rows;
}

type NoteReader = Pick<Notes, 'get' | 'getByPath' | 'summaries' | 'list' | 'count'>;

export function createNoteReader(index: Index): NoteReader {
  async function first(clauses: string, value: string) {
    const [row] = await selectTexts(index, clauses, [value]);
    return row ? toNote(row) : null;
  }

  return {
    get: (id) => first('WHERE id = ?', id),
    getByPath: (path) => first('WHERE path = ? ORDER BY fault IS NOT NULL', path),

    async summaries(keys) {
      const rows = await selectRows(index, `WHERE key IN ${LIST}`, [list(keys)]);
      const byKey = new Map(rows.map((row) => [row.key, toSummary(row)]));
      return keys.flatMap((key) => byKey.get(key) ?? []);
    },

    async list({ kinds, limit, after }) {
      const page = '(updated_at, id) < (?, ?) ORDER BY updated_at DESC, id DESC LIMIT ?';
      const bounds = [after?.updatedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', limit];
      // A query a kind walks its index in order; one with IN would sort every note of those kinds.
      const pages = await Promise.all(
        kinds?.map((kind) =>
          selectRows(index, `WHERE kind = ? AND ${page}`, [kind, ...bounds]),
        ) ?? [selectRows(index, `WHERE ${page}`, bounds)],
      );
      return pages
        .flat()
        .sort((a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? 1 : -1))
        .slice(0, limit)
        .map(toSummary);
    },

    async count() {
      const [row] = await index.query<{ count: number }>('SELECT count(*) AS count FROM notes');
      return row?.count ?? 0;
    },
  };
}
