import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { REPEATS, type Reminder, type ReminderInput } from '@/types/calendar';
import type { NewNote, NoteEdit } from '@/types/library';
import type { FieldChanges, Note } from '@/types/note';
import { fail, succeed, type Result } from '@/types/result';
import { toMarkup } from '../text/toMarkup';
import { readWrittenDate } from '../text/writtenDate';
import { dayOf, DEFAULT_HOUR } from './occurrences';
import { writtenTiming } from './wording';

/** A daily habit would otherwise outgrow the front matter. */
const MAX_DONE_DAYS = 400;
const MAX_DATE_LENGTH = 100;
const TIMING_LINE = /^(?:Due|Takes place) (?:on|every) .* at \d\d:\d\d(?:, from .* \d{4})?\.$/m;

/** Obsidian users write a date as a link to its daily note. */
const time = z
  .string()
  .max(MAX_DATE_LENGTH)
  .transform((text) => readWrittenDate(text.replace(/\[\[|\]\]/g, '').trim(), DEFAULT_HOUR))
  .pipe(z.number());
const oneOf = <const Word extends string>(words: readonly Word[]) =>
  z.string().toLowerCase().pipe(z.enum(words));

const fieldsSchema = z.object({
  dueAt: time,
  repeat: oneOf(REPEATS).nullish(),
  state: oneOf(['pending', 'done', 'snoozed']).nullish(),
  doneOn: z.preprocess((days) => [days ?? []].flat(), z.array(z.iso.date())),
  snoozedUntil: time.nullish(),
  snoozedFor: z.iso.date().nullish(),
});

export const isReminderNote = ({ kind }: Pick<Note, 'kind'>) =>
  kind === 'reminder' || kind === 'event';

export function readReminder(
  note: Pick<Note, 'id' | 'kind' | 'title' | 'fields'>,
): Result<Reminder> {
  if (note.fields.id !== note.id)
    return fail('copy', `This file is a copy of another ${note.kind}.`);
  const parsed = fieldsSchema.safeParse(omitBy(note.fields, (value) => value === ''));
  if (!parsed.success) {
    const field = String(parsed.error.issues[0]?.path[0]);
    return fail('field', `“${field}” in this file’s properties is missing or cannot be read.`);
  }
  const { dueAt, repeat, state, doneOn, snoozedUntil: until, snoozedFor } = parsed.data;
  return succeed({
    noteId: note.id,
    title: note.title,
    type: note.kind === 'event' ? 'event' : 'reminder',
    dueAt,
    repeat: repeat ?? 'none',
    isDone: state === 'done',
    doneOn,
    snooze: state === 'snoozed' && until ? { day: snoozedFor ?? dayOf(dueAt), until } : null,
  });
}

const PENDING = { state: 'pending', snoozedUntil: undefined, snoozedFor: undefined };

/** One moment keeps its offset. A repeat has none, so it follows the phone's own clock. */
const timingFields = ({ dueAt, repeat }: ReminderInput) => ({
  dueAt: repeat === 'none' ? formatISO(dueAt) : lightFormat(dueAt, "yyyy-MM-dd'T'HH:mm:ss"),
  repeat,
  ...PENDING,
});

/** The time in words, so that search, Ask and list rows have it. */
const timingLine = (input: ReminderInput) =>
  `${input.type === 'event' ? 'Takes place' : 'Due'} ${writtenTiming(input)}.`;

export const reminderNote = (input: ReminderInput, remark = ''): NewNote => ({
  kind: input.type,
  body: `${toMarkup(input.title)}\n${timingLine(input)}\n${remark && `\n${remark}\n`}`,
  fields: timingFields(input),
});

/** Leaves alone whatever else the user has written in the note. */
export function reminderEdit(note: Note, input: ReminderInput): NoteEdit {
  const before = readReminder(note);
  const isSameTime =
    before.ok && before.value.dueAt === input.dueAt && before.value.repeat === input.repeat;
  const keepsHistory = before.ok && input.repeat !== 'none';
  const [, opening = '', firstLine = '', rest = ''] =
    /^(\s*(?:#+ +)?)(.*)([^]*)$/.exec(note.body) ?? [];
  const line = timingLine(input);
  return {
    body:
      opening +
      (input.title === note.title ? firstLine : toMarkup(input.title)) +
      (TIMING_LINE.test(rest) ? rest.replace(TIMING_LINE, line) : `\n${line}${rest}`),
    fields: {
      kind: input.type,
      ...(!isSameTime && timingFields(input)),
      ...(!keepsHistory && { doneOn: undefined }),
    },
  };
}

export function doneFields(reminder: Reminder, day: string, isDone: boolean): FieldChanges {
  if (reminder.repeat === 'none') return { ...PENDING, state: isDone ? 'done' : 'pending' };
  const others = reminder.doneOn.filter((other) => other !== day);
  const doneOn = isDone ? [...others.slice(1 - MAX_DONE_DAYS), day].sort() : others;
  const keepsSnooze = reminder.snooze && reminder.snooze.day !== day;
  return { ...(!keepsSnooze && PENDING), doneOn: doneOn.length > 0 ? doneOn : undefined };
}

export const snoozeFields = ({ repeat }: Reminder, day: string, until: number): FieldChanges => ({
  state: 'snoozed',
  snoozedUntil: formatISO(until),
  snoozedFor: repeat === 'none' ? undefined : day,
});
