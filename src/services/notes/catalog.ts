import type { Notes, UpdateOptions } from '@/types/library';
import type { FileFault, Note, NoteSummary } from '@/types/note';
import type { Index, Indexer } from '@/types/queue';
import { createEmitter } from '@/types/signal';
import type { Sql, StoredFile } from '@/types/storage';
import type { Clock } from '@/types/system';
import { LIST, list } from '../index/lists';
import type { NoteFile } from '../markdown/noteFile';
import { comparable, nameOf } from '../markdown/paths';
import { imagesOf } from './media';
import { toNote, toSummary, type NoteRow, type TextRow } from './noteRows';
import { searchIndexer } from './search';

const COLUMNS = `id, file_id, revision, path, name, kind, title, snippet, thumbnail,
  status, problem, fault, created_at, updated_at, size, modified_at, read_at`;
const WRITE_NOTE = `INSERT INTO notes (key, ${COLUMNS}) VALUES (?, ${COLUMNS.replace(/\w+/g, '?')})
  ON CONFLICT (key) DO UPDATE SET ${COLUMNS.replace(/\w+/g, '$& = excluded.$&')}`;

const keysOf = (rows: NoteRow[]) => rows.map(({ key }) => key);

export interface CatalogEntry extends Pick<UpdateOptions, 'onWritten'> {
  id: string;
  file: StoredFile;
  content: NoteFile;
  fault?: FileFault;
  /** The row that this replaces. */
  previous?: TextRow;
  /** From `reserveRevisions`; the newest by default. */
  revision?: number;
}

/** The only writer of the index's note tables. */
export interface Catalog {
  changed: Notes['changed'];
  addIndexer(indexer: Indexer): void;
  /** The highest of a run of revisions, so that a scan can index its newest files first. */
  reserveRevisions(count: number): number;
  put(entries: CatalogEntry[]): Promise<Note[]>;
  drop(rows: NoteRow[]): Promise<void>;
  /** Records the size and time of files whose text has not changed. */
  touch(files: (StoredFile & { key: number })[]): Promise<void>;
}

export async function openCatalog(index: Index, clock: Clock): Promise<Catalog> {
  const changed = createEmitter<{ saved: NoteSummary[]; removed: NoteSummary[] }>();
  const indexers: Indexer[] = [];
  const [newest] = await index.query<{ revision: number | null }>(
    'SELECT max(revision) AS revision FROM notes',
  );
  let lastRevision = newest?.revision ?? 0;
  const reserveRevisions = (count: number) => (lastRevision += count);

  function toRow({ id, file, content, fault, previous, revision }: CatalogEntry): TextRow {
    const { fields, text, bodyStart, kind, title, snippet } = content;
    const unchanged = previous?.text === text ? previous : undefined;
    const isNewer = revision !== undefined && revision > (previous?.revision ?? 0);
    const newRevision = unchanged?.revision ?? (isNewer ? revision : reserveRevisions(1));
    const updatedAt = unchanged?.updatedAt ?? (Math.round(file.modifiedAt) || clock.now());
    const { status, problem } = fields;
    return {
      path: file.path,
      size: file.size,
      modifiedAt: file.modifiedAt,
      id,
      text,
      bodyStart,
      kind,
      title,
      snippet,
      updatedAt,
      key: previous?.key ?? newRevision,
      revision: newRevision,
      fileId: content.id,
      fields: JSON.stringify(fields),
      createdAt: content.createdAt ?? updatedAt,
      status: status === 'processing' || status === 'failed' ? status : 'ready',
      problem: status === 'failed' && typeof problem === 'string' ? problem : null,
      fault: fault ?? null,
      thumbnail: imagesOf(fields)[0] ?? null,
    };
  }

  async function unindex(sql: Sql, rows: NoteRow[]) {
    if (rows.length === 0) return;
    for (const indexer of [searchIndexer, ...indexers]) await indexer.remove(sql, keysOf(rows));
  }

  async function erase(sql: Sql, rows: NoteRow[]) {
    if (rows.length === 0) return;
    await sql.query(`DELETE FROM notes WHERE key IN ${LIST}`, [list(keysOf(rows))]);
    await sql.query(`DELETE FROM texts WHERE key IN ${LIST}`, [list(keysOf(rows))]);
  }

  /** In place: reads share the connection, and one must not find a note gone while it is saved. */
  async function write(sql: Sql, rows: TextRow[]) {
    await sql.runEach(
      'INSERT OR REPLACE INTO texts (key, body_start, fields, text) VALUES (?, ?, ?, ?)',
      rows.map((row) => [row.key, row.bodyStart, row.fields, row.text]),
    );
    await sql.runEach(
      WRITE_NOTE,
      rows.map((row) => [
        ...[row.key, row.id, row.fileId, row.revision, row.path, comparable(nameOf(row.path))],
        ...[row.kind, row.title, row.snippet, row.thumbnail, row.status, row.problem, row.fault],
        ...[row.createdAt, row.updatedAt, row.size, row.modifiedAt, clock.now()],
      ]),
    );
  }

  return {
    changed,
    reserveRevisions,
    addIndexer: (indexer) => void indexers.push(indexer),

    async put(entries) {
      if (entries.length === 0) return [];
      const rows = entries.map(toRow);
      const notes = rows.map(toNote);
      notes.forEach((note, place) => entries[place]?.onWritten?.(note));
      const readable = notes.filter((note) => !note.fault);
      const replaced = entries.flatMap(({ previous }) => previous ?? []);
      const removed = entries.flatMap(({ id, previous }) =>
        previous && previous.id !== id ? previous : [],
      );
      await index.transaction(async (sql) => {
        await unindex(sql, replaced);
        await erase(sql, removed);
        await write(sql, rows);
        // A file that cannot be read is still found by its name.
        await searchIndexer.add(
          sql,
          notes.filter(({ fault }) => fault !== 'missing'),
        );
        for (const indexer of indexers) await indexer.add(sql, readable);
      });
      changed.emit({ saved: rows.map(toSummary), removed: removed.map(toSummary) });
      return notes;
    },

    async drop(rows) {
      if (rows.length === 0) return;
      await index.transaction(async (sql) => {
        await unindex(sql, rows);
        await erase(sql, rows);
      });
      changed.emit({ saved: [], removed: rows.map(toSummary) });
    },

    async touch(files) {
      if (files.length === 0) return;
      await index.transaction((sql) =>
        sql.runEach(
          'UPDATE notes SET size = ?, modified_at = ?, read_at = ? WHERE key = ?',
          files.map(({ size, modifiedAt, key }) => [size, modifiedAt, clock.now(), key]),
        ),
      );
    },
  };
}
