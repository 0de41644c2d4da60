import { millisecondsInDay } from 'date-fns/constants';
import type { Occurrence, Reminder, Span } from '@/types/calendar';
import type { Note, NoteFields } from '@/types/note';
import type { Index, Indexer } from '@/types/queue';
import type { SqlValue } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { occurrencesOf } from './occurrences';
import { isReminderNote, readReminder } from './reminderFile';

const NEVER = Number.MAX_SAFE_INTEGER;
/** A time without an offset was indexed in whatever zone the phone was in then. */
const ZONE_MARGIN = 2 * millisecondsInDay;

export const reminderIndexer: Indexer = {
  async add(sql, notes) {
    const rows = notes.filter(isReminderNote).flatMap((note) => {
      const reminder = readReminder(note);
      if (!reminder.ok) return [];
      const { dueAt, repeat, snooze } = reminder.value;
      const lastAt = repeat === 'none' ? Math.max(dueAt, snooze?.until ?? dueAt) : NEVER;
      return [[note.key, JSON.stringify(note.fields), dueAt, lastAt]];
    });
    if (rows.length > 0) await sql.runEach('INSERT INTO reminders VALUES (?, ?, ?, ?)', rows);
  },
  async remove(sql, keys) {
    await sql.query(`DELETE FROM reminders WHERE key IN ${LIST}`, [list(keys)]);
  },
};

async function select(index: Index, where: string, params: SqlValue[]): Promise<Reminder[]> {
  const rows = await index.query<Pick<Note, 'id' | 'kind' | 'title'> & { fields: string }>(
    `SELECT id, kind, title, fields FROM reminders JOIN notes USING (key) WHERE ${where}`,
    params,
  );
  return rows.flatMap((row) => {
    const reminder = readReminder({ ...row, fields: JSON.parse(row.fields) as NoteFields });
    return reminder.ok ? reminder.value : [];
  });
}

/** Every reminder that may occur in that time, and a few that do not. */
export const remindersAround = (index: Index, start: number, end?: number) =>
  select(index, 'last_at >= ? AND first_at < ?', [
    start - ZONE_MARGIN,
    end === undefined ? NEVER : end + ZONE_MARGIN,
  ]);

export const remindersWithIds = (index: Index, noteIds: string[]) =>
  select(index, `id IN ${LIST}`, [list(noteIds)]);

const byTime = (a: Occurrence, b: Occurrence) =>
  a.at - b.at || (a.reminder.title < b.reminder.title ? -1 : 1);

export async function occurrencesIn(index: Index, span: Span): Promise<Occurrence[]> {
  return (await remindersAround(index, span.start, span.end))
    .flatMap((reminder) => occurrencesOf(reminder, span))
    .sort(byTime);
}

/** Each reminder's first that is still to come and not done. */
export async function nextOccurrences(index: Index, now: number): Promise<Occurrence[]> {
  return (await remindersAround(index, now))
    .flatMap((reminder) => {
      const coming = occurrencesOf(reminder, { start: now, limit: reminder.doneOn.length + 1 });
      return coming.find(({ state }) => state !== 'done') ?? [];
    })
    .sort(byTime);
}
