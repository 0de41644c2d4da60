import { lightFormat } from 'date-fns/lightFormat';
import type { NewNote, NoteEdit, Notes, UpdateOptions, WriteResult } from '@/types/library';
import type { Note } from '@/types/note';
import { fail, succeed } from '@/types/result';
import { applyEdit, restoreLineEnds } from '../markdown/editFile';
import { newHead } from '../markdown/frontMatter';
import { asBody, isNoteId, titleOf, withUnixLineEnds } from '../markdown/noteFile';
import { fileNameFor, folderOf, nameOf } from '../markdown/paths';
import { findFreePath } from './freePath';
import { toNote, type TextRow } from './noteRows';
import type { Renamer } from './rename';
import type { Shelf } from './shelf';
import { unreadable, type WritePath } from './writePath';

const BLANK = fail('blank', 'There is nothing to save: the note is empty.');

export interface TypedText {
  body: string;
  /** The bodies that the editor has seen or sent. Any other in the file is someone else's edit. */
  seen: readonly string[];
  typedAt: number;
}

export type Saving = ReturnType<typeof createSaving>;

export function createSaving(shelf: Shelf, writes: WritePath, renamer: Renamer) {
  const { clock, newId } = shelf.device;

  function newFileText(id: string, { kind, body, fields, createdAt = clock.now() }: NewNote) {
    const identity = { id, kind, createdAt: new Date(createdAt).toISOString() };
    return newHead({ ...identity, ...fields }) + asBody(body);
  }

  const create: Notes['create'] = (note, options = {}) => {
    const id = note.id ?? newId();
    if (!isNoteId(id)) throw new Error('A note id is up to 64 letters, digits, _ or -.');
    return writes.run(options, async () => {
      if (!note.body.trim()) return BLANK;
      const existing = await writes.rowOf(id);
      if (existing) return succeed(toNote(existing));
      const wanted = `${fileNameFor(titleOf(note.body))}.md`;
      const { path, found } = await findFreePath(shelf, wanted, id);
      return found
        ? writes.putOne({ ...found, id })
        : writes.store(id, path, newFileText(id, note));
    });
  };

  async function storeEdit(
    row: TextRow,
    edit: NoteEdit | null,
    { onWritten }: UpdateOptions,
  ): Promise<WriteResult> {
    if (edit?.body?.trim() === '') return BLANK;
    const text = edit ? applyEdit(row.text, row.fileId ? edit : { body: edit.body }) : row.text;
    if (text === row.text) return succeed(toNote(row));
    return writes.store(row.id, row.path, text, { previous: row, onWritten });
  }

  const update: Notes['update'] = async (id, edit, options = {}) => {
    let oldTitle = '';
    const saved = await writes.runOn(id, options, async (row) => {
      oldTitle = row.title;
      return row.fault ? unreadable(row) : storeEdit(row, edit(toNote(row)), options);
    });
    if (!saved.ok || saved.value.title === oldTitle) return saved;
    // The text is safe whether or not the file takes its new name.
    const renamed = await renamer.nameAfterTitle(id);
    return renamed.ok ? renamed : saved;
  };

  /** A copy of ours becomes a plain note, so that a reminder or a purchase does not count twice. */
  async function keepConflictCopy(row: TextRow, body: string) {
    const id = newId();
    const mark = `conflict ${lightFormat(clock.now(), 'yyyy-MM-dd HHmm')}`;
    const wanted = `${folderOf(row.path)}${fileNameFor(nameOf(row.path))} (${mark}).md`;
    const fields = row.fileId ? { id, kind: 'note', status: undefined } : {};
    const { path } = await findFreePath(shelf, wanted);
    return writes.store(id, path, applyEdit(row.text, { body, fields }));
  }

  async function storeTyped(row: TextRow, body: string, isWholeFile: boolean) {
    const text = isWholeFile
      ? restoreLineEnds(row.text, (/^\uFEFF/.exec(row.text)?.[0] ?? '') + body)
      : applyEdit(row.text, { body });
    // Typed words outlive a file deleted under them.
    const path = row.fault ? (await findFreePath(shelf, row.path)).path : row.path;
    if (text === row.text && !row.fault) return succeed(toNote(row));
    return writes.store(row.id, path, text, { previous: row });
  }

  /** Saves from the editor. If the file changed too, the newer wins and the other is kept beside it. */
  const saveTyped = (id: string, { body, seen, typedAt }: TypedText) =>
    writes.runOn<{ note: Note; conflictCopy: Note | null }>(id, { underWay: true }, async (row) => {
      if (row.fault && row.fault !== 'missing') return unreadable(row);
      const theirs = toNote(row);
      // Front matter typed into a file that had none is in the editor's text, not in the body.
      const isWholeFile = seen.includes(withUnixLineEnds(row.text).replace(/^\uFEFF/, ''));
      const crossed = !isWholeFile && theirs.body !== body && !seen.includes(theirs.body);
      const theirsWins = crossed && row.modifiedAt > typedAt && !row.fault;
      const loser = theirsWins ? body : theirs.body;
      const copy = crossed && loser.trim() ? await keepConflictCopy(row, loser) : null;
      if (copy && !copy.ok) return copy;
      const saved = theirsWins ? succeed(theirs) : await storeTyped(row, body, isWholeFile);
      return saved.ok ? succeed({ note: saved.value, conflictCopy: copy?.value ?? null }) : saved;
    });

  const retry: Notes['retry'] = (id) =>
    update(id, ({ status }) =>
      status === 'failed' ? { fields: { status: 'processing', problem: undefined } } : null,
    );

  return { create, update, retry, saveTyped };
}
