import { format } from 'date-fns/format';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { findPeriod } from '@/services/english/periods';
import { findWhen } from '@/services/calendar/spoken/findWhen';
import { START_TIME, startPhone } from '../../support/phone';

const shown = (time) => format(time, 'yy-MM-dd HH:mm');
const local = (text) => new Date(text).getTime();

describe('said on Wednesday 10 March 2027 at 10:00', () => {
  let phone;
  const say = (text, options = {}) => phone.services.calendar.command(text, options);
  beforeAll(async () => void (phone = await startPhone()));

  it.each([
    ['to pay rent on the 31st', '27-03-31 09:00', 'Pay rent'],
    ['to pay rent on the first', '27-04-01 09:00', 'Pay rent'],
    ['to call mum at 5', '27-03-10 17:00', 'Call mum'],
    ['to call mum at eight', '27-03-10 20:00', 'Call mum'],
    ['to call mum at 11', '27-03-10 11:00', 'Call mum'],
    ['to call mum at 05:00', '27-03-11 05:00', 'Call mum'],
    ['to call mum at five thirty', '27-03-10 17:30', 'Call mum'],
    ['to call mum at 5 p.m.', '27-03-10 17:00', 'Call mum'],
    ['to call mum at 12 am', '27-03-11 00:00', 'Call mum'],
    ['at 5 to call mum', '27-03-10 17:00', 'Call mum'],
    ['at 5 to call mum tomorrow', '27-03-11 17:00', 'Call mum'],
    ['to buy sun cream tomorrow', '27-03-11 09:00', 'Buy sun cream'],
    ['to sit in the sun at 3', '27-03-10 15:00', 'Sit in the sun'],
    ['to swim on Sat', '27-03-13 09:00', 'Swim'],
    ['to leave at half past three tomorrow', '27-03-11 15:30', 'Leave'],
    ['half past three tomorrow to leave', '27-03-11 15:30', 'Leave'],
    ['at quarter to one to leave', '27-03-10 12:45', 'Leave'],
    ['to leave at ten to eight tomorrow', '27-03-11 07:50', 'Leave'],
    ['to lock up tonight', '27-03-10 20:00', 'Lock up'],
    ['to lock up tonight at 1', '27-03-11 01:00', 'Lock up'],
    ['to lock up at midnight', '27-03-11 00:00', 'Lock up'],
    ['to stretch today', '27-03-10 11:00', 'Stretch'],
    ['to stretch on Wednesday', '27-03-17 09:00', 'Stretch'],
    ['to stretch Wednesday evening', '27-03-10 18:00', 'Stretch'],
    ['to stretch on Monday', '27-03-15 09:00', 'Stretch'],
    ['to stretch next week', '27-03-17 09:00', 'Stretch'],
    ['to stretch at the weekend', '27-03-13 09:00', 'Stretch'],
    ['to stretch in three days', '27-03-13 09:00', 'Stretch'],
    ['to stretch in twenty-five minutes', '27-03-10 10:25', 'Stretch'],
    ['to stretch in an hour and a half', '27-03-10 11:30', 'Stretch'],
    ['to run for 30 minutes tomorrow morning', '27-03-11 09:00', 'Run for 30 minutes'],
    [
      'to buy two first-class stamps by Friday, please',
      '27-03-12 09:00',
      'Buy two first-class stamps',
    ],
    [
      'to look at 3 flats on the 2nd floor tomorrow',
      '27-03-11 09:00',
      'Look at 3 flats on the 2nd floor',
    ],
    ['to call April at noon', '27-03-10 12:00', 'Call April'],
    ['to watch 28 Days Later at 9pm', '27-03-10 21:00', 'Watch 28 Days Later'],
    ['to watch 28 days later tomorrow', '27-03-11 09:00', 'Watch 28 days later'],
    ['to put the oven at 200 tonight', '27-03-10 20:00', 'Put the oven at 200'],
    ['to bake the bread at 220 tomorrow', '27-03-11 09:00', 'Bake the bread at 220'],
    ['to call mum at 530', '27-03-10 17:30', 'Call mum'],
    ['to turn the oven on at 5:30', '27-03-10 17:30', 'Turn the oven on'],
    ['to bring 20p tomorrow', '27-03-11 09:00', 'Bring 20p'],
    ['to turn the heating on at 6', '27-03-10 18:00', 'Turn the heating on'],
    ['to turn the heating on tomorrow', '27-03-11 09:00', 'Turn the heating on'],
    ['to read this tomorrow', '27-03-11 09:00', 'Read this'],
    ['to send Monday’s weekly report tomorrow', '27-03-11 09:00', 'Send Monday’s weekly report'],
    ['tomorrow to book a table for Friday at 8', '27-03-11 09:00', 'Book a table for Friday at 8'],
    ['to book the hall for 5 June tomorrow', '27-03-11 09:00', 'Book the hall for 5 June'],
    ['about dinner on Friday at 7', '27-03-12 19:00', 'Dinner'],
    ['to renew it on 4 March', '28-03-04 09:00', 'Renew it'],
    ['to renew it on October 14', '27-10-14 09:00', 'Renew it'],
    ['to renew it next week on Tuesday', '27-03-16 09:00', 'Renew it'],
    ['on Friday to buy the evening paper', '27-03-12 09:00', 'Buy the evening paper'],
    ['to renew it on March 10', '27-03-10 11:00', 'Renew it'],
    ['a week on Friday to renew it', '27-03-19 09:00', 'Renew it'],
    ['to wake up at 6', '27-03-11 06:00', 'Wake up'],
    ['tomorrow 3-4pm to study', '27-03-11 15:00', 'Study'],
    ['to read John 3:16 tomorrow at 9am', '27-03-11 09:00', 'Read John 3:16'],
    ['to watch Saturday Night Live tomorrow', '27-03-11 09:00', 'Watch Saturday Night Live'],
    ['to work out 2*3*4 for [[x]] tomorrow', '27-03-11 09:00', 'Work out 2*3*4 for [[x]]'],
    ['to renew it on 3/4', '27-04-03 09:00', 'Renew it'],
    ['to renew it on the twenty-second of June at 2:15pm', '27-06-22 14:15', 'Renew it'],
    ['to renew it on June the 22nd', '27-06-22 09:00', 'Renew it'],
    ['to renew it on 29 February', '28-02-29 09:00', 'Renew it'],
    ['to renew it on Friday the 13th', '27-08-13 09:00', 'Renew it'],
    ['to invoice at the end of the month', '27-03-31 09:00', 'Invoice'],
    ['to invoice on the last Friday of April', '27-04-30 09:00', 'Invoice'],
  ])('remind me %s', async (words, time, title) => {
    const reply = await say(`Remind me ${words}`);
    expect([reply.dueAt && shown(reply.dueAt), reply.note?.title]).toEqual([time, title]);
  });

  it.each([
    ['Remember to call Ana tomorrow', 'I’ll remind you tomorrow at 09:00: Call Ana.'],
    [
      'OK, please don’t forget to vote on 6 May',
      'I’ll remind you on Thursday 6 May at 09:00: Vote.',
    ],
    ['Tomorrow at 4, remind me to vote', 'I’ll remind you tomorrow at 16:00: Vote.'],
    [
      'Remind me on Mondays to run',
      'I’ll remind you every Monday at 09:00, starting on Monday 15 March: Run.',
    ],
    ['Set a reminder for 5 to vote', 'I’ll remind you today at 17:00: Vote.'],
    [
      'Remind me every day at 8 to take my pills',
      'I’ll remind you every day at 08:00, starting tomorrow: Take my pills.',
    ],
    [
      'Remind me to put the bins out every Tuesday evening',
      'I’ll remind you every Tuesday at 18:00, starting on Tuesday 16 March: Put the bins out.',
    ],
    [
      'Remind me to pay rent on the 1st of every month',
      'I’ll remind you every month on the 1st at 09:00, starting on Thursday 1 April: Pay rent.',
    ],
    [
      'Add lunch with Tom to my calendar on Friday at 1',
      'It’s in your calendar on Friday 12 March at 13:00: Lunch with Tom.',
    ],
    [
      'Schedule a review tomorrow from 10 to 11',
      'It’s in your calendar tomorrow at 10:00: Review.',
    ],
  ])('%s', async (words, text) => {
    expect(await phone.services.assistant.say(words)).toMatchObject({ did: 'remind', text });
  });

  it.each([
    'Remind me what the gate code is',
    'Remind me, when is the dentist on Friday?',
    'Can you remind me of the gate code',
    'Remind me about the call yesterday',
    'Remember the bins go out on Tuesday',
    'What is my schedule tomorrow',
    'Create a meeting agenda for tomorrow',
    'Remind me Ana’s birthday',
    'Remember to always lock the door',
  ])('leaves alone: %s', async (words) => expect(await say(words)).toBeNull());

  it.each([
    'to buy sun cream',
    'to renew it on 31 February at 5',
    'to call at 25:70 tomorrow',
    'to call at 5pm EST',
  ])('asks when: remind me %s', async (words) =>
    expect((await say(`Remind me ${words}`)).text).toBe('When should I remind you?'),
  );

  it('takes the time, or the task, from the next words', async () => {
    const noTime = await say('Remind me to call Ana');
    expect((await noTime.resume('six', {})).text).toBe('I’ll remind you today at 18:00: Call Ana.');
    expect((await noTime.resume('um, make it Friday please', {})).text).toContain(
      'Friday 12 March',
    );
    expect((await noTime.resume('What happened today?', {})).failure.reason).toBe('noDate');
    const noTask = await say('Set a reminder for tomorrow');
    expect((await noTask.resume('call Ana', {})).text).toBe(
      'I’ll remind you tomorrow at 09:00: Call Ana.',
    );
  });

  it('reads a request that waited from when it was said, and rings if that time has come', async () => {
    const reply = await say('Remind me in an hour to leave', { saidAt: local('2027-03-10T07:00') });
    await phone.settle();
    expect(shown(reply.dueAt)).toBe('27-03-10 08:00');
    expect(phone.device.notifications.shown.getState()).toMatchObject([{ title: 'Leave' }]);
  });

  it('sets nothing for a time gone by or a repeat that it lacks', async () => {
    const before = await phone.services.notes.count();
    expect((await say('Remind me to run today at 8am')).text).toMatch(/^That time has passed/);
    expect((await say('Remind me to run every other day')).failure.reason).toBe('repeat');
    expect(await phone.services.notes.count()).toBe(before);
  });
});

it.each([
  ['Sunday morning', '2027-03-14T19:00', '27-03-21 09:00'],
  ['tonight', '2027-03-14T21:10', '27-03-14 22:00'],
  ['tonight', '2027-03-14T23:10', '27-03-14 23:59'],
  ['on the 31st', '2027-04-02T10:00', '27-05-31 09:00'],
  ['tomorrow at 8', '2027-03-27T23:30', '27-03-28 08:00'],
  ['in 2 days', '2027-03-27T23:30', '27-03-29 09:00'],
  ['in 2 days', '2027-10-30T00:30', '27-11-01 09:00'],
  ['in 2 hours', '2027-03-28T01:30', '27-03-28 04:30'],
])('reads "%s" at %s', (words, now, time) => {
  expect(shown(findWhen(words, local(now), 'en-GB').dueAt)).toBe(time);
});

it('reads 3/4 as the phone’s region does', () => {
  expect(shown(findWhen('on 3/4', START_TIME, 'en-US').dueAt)).toBe('28-03-04 09:00');
});

it.each([
  ['today', '27-03-10', '27-03-11'],
  ['yesterday', '27-03-09', '27-03-10'],
  ['last week', '27-03-01', '27-03-08'],
  ['last month', '27-02-01', '27-03-01'],
  ['last weekend', '27-03-06', '27-03-08'],
  ['in the last seven days', '27-03-04', '27-03-11'],
  ['two weeks ago', '27-02-22', '27-03-01'],
  ['on Friday', '27-03-05', '27-03-06'],
  ['last Wednesday', '27-03-03', '27-03-04'],
  ['in April', '26-04-01', '26-05-01'],
  ['in 2026', '26-01-01', '27-01-01'],
  ['on the 24th of December', '26-12-24', '26-12-25'],
  ['on February 14', '27-02-14', '27-02-15'],
  ['from 1 to 5 March', '27-03-01', '27-03-06'],
  ['between February 3 and 9', '27-02-03', '27-02-10'],
  ['last quarter', '26-10-01', '27-01-01'],
  ['since Monday', '27-03-08', '27-03-11'],
  ['between 1 February and 3 March', '27-02-01', '27-03-04'],
])('finds the period "%s"', (words, start, end) => {
  const period = findPeriod(`Two notes ${words} about Ana`, START_TIME);
  expect([shown(period.start), shown(period.end), period.rest]).toEqual([
    `${start} 00:00`,
    `${end} 00:00`,
    'Two notes about Ana',
  ]);
});

it('gives a real moment or nothing for any jumble of date words', () => {
  const word = fc.constantFrom(
    ...'at on the in to of every last since from and 0 5 31st 99 2026 12:30 pm half past twenty first May Feb Friday sun tonight days ago hours'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 7 }), (words) => {
      expect(findWhen(words.join(' '), START_TIME, 'en-GB')?.dueAt).not.toBeNaN();
      expect(findPeriod(words.join(' '), START_TIME)?.start).not.toBeNaN();
    }),
    { seed: 1, numRuns: 1500 },
  );
});

it.each([
  ['every day at 2:30 am', '27-03-29 02:30'],
  ['every Sunday at 2:30 am', '27-04-04 02:30'],
  ['every day at 3:30 am', '27-03-28 03:30'],
  ['every day at midnight', '27-03-28 00:00'],
  ['tomorrow at 2:30 am', '27-03-28 03:30'],
])('on the eve of the clocks going forward, “%s” starts at %s', (text, expected) => {
  expect(shown(findWhen(text, local('2027-03-27T10:00'), 'en-GB').dueAt)).toBe(expected);
});
