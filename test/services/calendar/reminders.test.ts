import { format } from 'date-fns/format';
import { describe, expect, it } from 'vitest';
import { must, START_TIME, startPhone } from '../../support/phone';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const local = (text) => new Date(text).getTime();
const shown = (time) => format(time, 'MM-dd HH:mm');

async function startPlanner(options) {
  const phone = await startPhone(options);
  return Object.assign(phone, {
    async add(title, time, more = {}) {
      const input = { title, type: 'reminder', repeat: 'none', dueAt: local(time), ...more };
      const note = must(await phone.services.calendar.add(input));
      await phone.settle();
      return note;
    },
    between: (start, end) =>
      phone.services.calendar.between({
        start: local(`${start}T00:00`),
        end: local(`${end}T00:00`),
      }),
    waiting: () => phone.device.notifications.waiting.getState(),
    tray: () => phone.device.notifications.shown.getState(),
    async press(action, notificationId = phone.tray()[0].id) {
      await phone.device.notifications.press({ action, notificationId });
      await phone.settle();
    },
    mirrored: () =>
      Object.values(phone.device.systemCalendars.calendars.getState()).flatMap(Object.values),
  });
}

const reminderFile = (id, fields) =>
  `---\nid: ${id}\nkind: reminder\ncreatedAt: 2027-03-01T09:00:00Z\n${fields}\n---\nTask ${id}\n`;

describe('a reminder', () => {
  it('keeps its time in the front matter and in searchable words', async () => {
    const phone = await startPlanner();
    await phone.add('Dentist', '2027-03-12T09:00');
    expect(phone.outside.read('Dentist.md')).toContain(
      'dueAt: 2027-03-12T09:00:00+01:00\nrepeat: none\nstate: pending\n---\nDentist\nDue on Friday 12 March 2027 at 09:00.\n',
    );
    expect(
      (await phone.services.assistant.ask('When is the dentist?')).answer.sources[0].quote.text,
    ).toContain('Friday 12 March');
  });

  it('is edited without touching what else the note says, and its notification follows', async () => {
    const phone = await startPlanner();
    const { id } = await phone.add('Dentist', '2027-03-12T09:00');
    await phone.services.notes.update(id, ({ body }) => ({ body: `# ${body}\nBring the X-ray.` }));
    const edit = {
      title: 'Hygienist',
      type: 'event',
      repeat: 'none',
      dueAt: local('2027-03-15T14:00'),
    };
    const note = must(await phone.services.calendar.edit(id, edit));
    expect(note).toMatchObject({
      kind: 'event',
      body: '# Hygienist\nTakes place on Monday 15 March 2027 at 14:00.\n\nBring the X-ray.',
    });
    expect(phone.waiting()).toMatchObject([{ title: 'Hygienist', at: edit.dueAt }]);
    await phone.services.notes.remove(id);
    await phone.settle();
    expect(phone.waiting()).toEqual([]);
  });

  it('snoozes once however often the press arrives, rings again, and ends on Done', async () => {
    const phone = await startPlanner();
    await phone.services.calendar.snoozeMinutes.set(15);
    await phone.add('Tea', '2027-03-10T10:00');
    const [{ id }] = phone.tray();
    await phone.press('snooze');
    await phone.pass(14 * MINUTE);
    await phone.press('snooze', id);
    expect(phone.tray()).toEqual([]);
    await phone.restart();
    await phone.pass(MINUTE);
    expect(phone.tray()).toMatchObject([{ title: 'Tea' }]);
    await phone.press('done');
    expect(phone.outside.read('Tea.md')).toContain('state: done\n---');
    expect([...phone.tray(), ...phone.waiting()]).toEqual([]);
  });

  it('says why Done did nothing without a subscription, and still rings', async () => {
    const phone = await startPlanner();
    await phone.add('Tea', '2027-03-10T10:05');
    phone.device.billing.setEntitlement('expired');
    await phone.returnToApp();
    await phone.pass(5 * MINUTE);
    await phone.press('done');
    expect(phone.outside.read('Tea.md')).toContain('state: pending');
    expect(phone.tray()).toMatchObject([
      { title: 'Tea' },
      { body: expect.stringContaining('read-only'), route: '/paywall' },
    ]);
  });

  it('follows files written by hand, and leaves out copies and unreadable times', async () => {
    const files = {
      'a.md': reminderFile('a', 'dueAt: 2027-03-12 14:30\nrepeat:'),
      'a copy.md': reminderFile('a', 'dueAt: 2027-03-12 14:30'),
      'b.md': reminderFile('b', 'dueAt: 2027-03-13\nstate: Pending').replaceAll('\n', '\r\n'),
      'c.md': reminderFile('c', 'dueAt: 2027-02-31'),
    };
    const phone = await startPlanner({
      files,
      prepare: (device) => device.permissions.request('notifications'),
    });
    expect(phone.waiting().map(({ at }) => shown(at))).toEqual(['03-12 14:30', '03-13 09:00']);
  });
});

describe('a repeat', () => {
  it('stays at 08:00 across a clock change', async () => {
    const phone = await startPlanner();
    await phone.add('Pills', '2027-03-27T08:00', { repeat: 'daily' });
    const [first, second] = phone.waiting();
    expect([shown(second.at), second.at - first.at]).toEqual(['03-28 08:00', DAY - 60 * MINUTE]);
  });

  it('goes from 31 January to 28 February and back to 31 March', async () => {
    const phone = await startPlanner({ now: local('2027-01-31T09:00') });
    await phone.add('Rent', '2027-01-31T09:00', { repeat: 'monthly' });
    await phone.press('done');
    expect(
      phone
        .waiting()
        .slice(0, 3)
        .map(({ at }) => shown(at)),
    ).toEqual(['02-28 09:00', '03-31 09:00', '04-30 09:00']);
  });

  it('is done or snoozed one occurrence at a time', async () => {
    const phone = await startPlanner();
    await phone.add('Pills', '2027-03-10T10:00', { repeat: 'daily' });
    await phone.press('done');
    await phone.pass(DAY);
    await phone.press('snooze');
    const [, , third] = await phone.between('2027-03-10', '2027-03-14');
    must(await phone.services.calendar.setDone(third, true));
    const days = await phone.between('2027-03-09', '2027-03-14');
    expect(days.map(({ state }) => state)).toEqual(['done', 'snoozed', 'done', 'pending']);
    expect(
      phone
        .waiting()
        .slice(0, 2)
        .map(({ at }) => shown(at)),
    ).toEqual(['03-11 10:10', '03-13 10:00']);
    expect(phone.waiting()).toHaveLength(60);
  });
});

describe('the schedule', () => {
  const hourly = Object.fromEntries(
    Array.from({ length: 100 }, (_, n) => [
      `${n}.md`,
      reminderFile(`r${n}`, `dueAt: ${new Date(START_TIME + (n + 1) * 60 * MINUTE).toISOString()}`),
    ]),
  );

  it('holds the nearest 60 once notifications are allowed, and refills', async () => {
    const phone = await startPlanner({ files: hourly });
    expect(await phone.services.calendar.obstacle()).toBe('notifications');
    await phone.services.calendar.removeObstacle();
    const ends = () => [
      phone.waiting().length,
      phone.waiting()[0].title,
      phone.waiting().at(-1).title,
    ];
    expect(ends()).toEqual([60, 'Task r0', 'Task r59']);
    await phone.pass(DAY);
    await phone.returnToApp();
    expect(ends()).toEqual([60, 'Task r24', 'Task r83']);
    phone.device.notifications.waiting.setState([], true);
    await phone.restart();
    expect(ends()).toEqual([60, 'Task r24', 'Task r83']);
  });

  it('comes back whole, with purchases and nothing doubled, after the database is deleted', async () => {
    const phone = await startPlanner({ files: hourly });
    await phone.add('Tea', '2027-03-10T10:00', { repeat: 'daily' });
    await phone.press('snooze');
    await phone.add('Unanswered', '2027-03-10T10:00');
    must(await phone.services.calendar.mirror.turnOn());
    must(await phone.services.spending.logPayment({ merchant: 'Lidl', amount: '12,50 €' }));
    const everything = async () => ({
      days: await phone.between('2027-03-01', '2027-04-01'),
      totals: await phone.services.spending.totals(),
      ...{ waiting: phone.waiting(), tray: phone.tray(), mirrored: phone.mirrored() },
    });
    const before = await everything();
    expect([before.waiting.length, before.tray.length, before.totals.week.length]).toEqual([
      60, 1, 1,
    ]);
    phone.kill();
    await phone.host.database.destroy();
    await phone.restart();
    expect(await everything()).toEqual(before);
    await phone.services.index.reset();
    await phone.settle();
    expect(await everything()).toEqual(before);
  });

  it('takes a Done that launches the app, before the index is back', async () => {
    const phone = await startPlanner();
    await phone.add('Tea', '2027-03-10T10:00');
    phone.kill();
    await phone.host.database.destroy();
    await phone.launch();
    await phone.press('done');
    expect(phone.outside.read('Tea.md')).toContain('state: done');
  });
});

describe('mirroring', () => {
  it('is off until chosen, follows changes, and leaves nothing after a wipe', async () => {
    const phone = await startPlanner();
    const { id } = await phone.add('Gym', '2027-03-11T18:00', { repeat: 'weekly' });
    expect(phone.mirrored()).toEqual([]);
    must(await phone.services.calendar.mirror.turnOn());
    expect(phone.mirrored()).toMatchObject([{ title: 'Gym', repeat: 'weekly' }]);
    await phone.services.notes.remove(id);
    await phone.add('Rent', '2027-03-31T09:00', { repeat: 'monthly' });
    expect(
      phone
        .mirrored()
        .slice(0, 2)
        .map(({ start }) => shown(start)),
    ).toEqual(['03-31 09:00', '04-30 09:00']);
    for (const step of phone.services.wipeSteps) await step();
    expect([phone.device.systemCalendars.calendars.getState(), phone.waiting()]).toEqual([{}, []]);
  });

  it('goes off after access is withdrawn, and says what stayed behind', async () => {
    const { services, device } = await startPlanner();
    const { mirror } = services.calendar;
    must(await mirror.turnOn());
    device.permissions.states.setState({ calendar: 'denied' });
    await mirror.turnOff();
    expect([mirror.mirrored.getState(), mirror.problem.getState().reason]).toEqual([
      null,
      'leftBehind',
    ]);
  });

  it('stays off when access is refused', async () => {
    const phone = await startPlanner();
    phone.device.permissions.prompt.setState({ answer: 'denied' });
    expect((await phone.services.calendar.mirror.turnOn()).reason).toBe('denied');
    expect(phone.services.calendar.mirror.mirrored.getState()).toBeNull();
  });
});

it('makes a meeting’s action a reminder once, counting its date from the meeting', async () => {
  const phone = await startPlanner();
  const { meetings, calendar, links } = phone.services;
  const actions = [
    { text: 'Draft the email', startMs: 1000, due: 'in three days' },
    { text: 'Book a room', startMs: 2000 },
  ];
  const meeting = must(
    await meetings.create({
      title: 'Pricing',
      stage: 'done',
      source: 'mic',
      language: 'en-GB',
      actions,
    }),
  );
  await phone.pass(DAY);
  await Promise.all([0, 0, 1].map((place) => calendar.remindOf(meeting, actions[place])));
  expect(phone.waiting().map(({ title, at }) => [title, shown(at)])).toEqual([
    ['Book a room', '03-12 09:00'],
    ['Draft the email', '03-13 09:00'],
  ]);
  expect(await links.incoming(meeting.id)).toHaveLength(2);
});

it('answers what is planned from the calendar, citing each item', async () => {
  const phone = await startPlanner();
  const ask = (words) => phone.services.calendar.agenda(words, {});
  await phone.add('Gym', '2027-03-04T18:00', { repeat: 'weekly' });
  await phone.add('Dentist', '2027-03-12T09:00');
  expect((await ask('What do I have tomorrow?')).text).toBe(
    'In your calendar:\nGym, tomorrow at 18:00.',
  );
  expect((await ask('What’s on Friday')).text).toBe(
    'In your calendar:\nDentist, on Friday 12 March at 09:00.',
  );
  for (const words of [
    'What do I need to do tomorrow?',
    'Show my reminders for tomorrow',
    'Am I free tomorrow evening?',
    'What’s my next reminder?',
  ]) {
    expect((await ask(words))?.text, words).toBe('In your calendar:\nGym, tomorrow at 18:00.');
  }
  const { answer } = await ask('Any reminders this week?');
  expect(answer.sources.map(({ note }) => note.title)).toEqual(['Gym', 'Dentist']);
  expect(await ask('What do I have today?')).toBeNull();
  expect(await ask('What is the gate code for tomorrow?')).toBeNull();
});
