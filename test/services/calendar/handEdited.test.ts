import { format } from 'date-fns/format';
import { expect, it } from 'vitest';
import { readReminder } from '@/services/calendar/reminderFile';
import { parseNoteFile } from '@/services/markdown/noteFile';
import { must } from '../../support/phone';

const read = (lines) =>
  readReminder(
    parseNoteFile('a.md', `---\nid: a\nkind: reminder\ncreatedAt: 2027-03-01\n${lines}\n---\nRun`),
  );

it.each([
  ['2027-03-12 9:30', '09:30'],
  ['2027-03-12 2:30pm', '14:30'],
  ['2027-03-12 14.30', '14:30'],
  ['2027-03-12 14:30:00 +02:00', '13:30'],
  ['12 March 2027 at 14:30', '14:30'],
  ['12 March 2027', '09:00'],
  ['"[[2027-03-12]]"', '09:00'],
])('reads dueAt: %s', (written, time) => {
  const { dueAt } = must(read(`dueAt: ${written}`));
  expect(format(dueAt, 'yyyy-MM-dd HH:mm')).toBe(`2027-03-12 ${time}`);
});

it.each(['03/04/2027', '2027-02-30', '2027-03-12 25:00', 'Friday', '""'])(
  'names the key when dueAt is %s',
  (written) => expect(read(`dueAt: ${written}`).message).toContain('“dueAt”'),
);

it('reads a cleared property as absent, and one done day without its list', () => {
  expect(
    must(read('dueAt: 2027-03-12\nrepeat: ""\nsnoozedUntil: ""\ndoneOn: 2027-03-12')),
  ).toMatchObject({ repeat: 'none', snooze: null, doneOn: ['2027-03-12'] });
});
