import { format } from 'date-fns/format';
import { beforeAll, describe, expect, it } from 'vitest';
import { startPhone } from '../../support/phone';

let phone;
beforeAll(async () => void (phone = await startPhone()));

/** Said on Wednesday 10 March 2027 at 10:00. */
async function expectSet(words, time, title) {
  const { dueAt, note } = await phone.services.assistant.say(words);
  expect([dueAt && format(dueAt, 'MM-dd HH:mm'), note?.title]).toEqual([time, title]);
}
const expectReminder = (words, time, title) => expectSet(`Remind me ${words}`, time, title);

describe('a time that belongs to the task stays in its title', () => {
  it.each([
    ['at 6 to cancel my 9am appointment', '03-10 18:00', 'Cancel my 9am appointment'],
    ['at 5 to set the alarm for 6:30', '03-10 17:00', 'Set the alarm for 6:30'],
    ['tonight to set the alarm for 6am', '03-10 20:00', 'Set the alarm for 6am'],
    ['tomorrow to move the call to 4pm', '03-11 09:00', 'Move the call to 4pm'],
    ['at 8pm to pack for tomorrow', '03-10 20:00', 'Pack for tomorrow'],
    ['tomorrow to book a table for 4 at 5pm', '03-11 17:00', 'Book a table for 4'],
    ['tomorrow at 7 to start dinner', '03-11 19:00', 'Start dinner'],
    ['at ten to eight to leave', '03-10 19:50', 'Leave'],
    ['to move the 3pm meeting tomorrow morning', '03-11 09:00', 'Move the 3pm meeting'],
    ['to catch the 7:42 train tomorrow', '03-11 07:42', 'Catch the 7:42 train'],
    ['to install version 2.10 on Monday', '03-15 09:00', 'Install version 2.10'],
    ['tomorrow to revise for Monday’s exam at 3', '03-11 15:00', 'Revise for Monday’s exam'],
    ['on Monday to go to the 3rd floor at 2pm', '03-15 14:00', 'Go to the 3rd floor'],
    ['at 6 to book the hall for the 20th', '03-10 18:00', 'Book the hall for the 20th'],
    ['to read chapter 5 tonight', '03-10 20:00', 'Read chapter 5'],
    ['to go to room 12 tomorrow', '03-11 09:00', 'Go to room 12'],
    ['to take 2 tomorrow morning', '03-11 09:00', 'Take 2'],
    ['to do pages 10 to 12 tomorrow', '03-11 09:00', 'Do pages 10 to 12'],
    ['to buy everyday shoes on Saturday', '03-13 09:00', 'Buy everyday shoes'],
    ['tomorrow to ask about weekends', '03-11 09:00', 'Ask about weekends'],
    ['tomorrow to have them call each other', '03-11 09:00', 'Have them call each other'],
  ])('%s', expectReminder);
});

describe('a loosely said time', () => {
  it.each([
    ['later today', '03-10 11:00'],
    ['first thing tomorrow', '03-11 09:00'],
    ['early tomorrow morning', '03-11 09:00'],
    ['same time tomorrow', '03-11 10:00'],
    ['this time next week', '03-17 10:00'],
    ['tomorrow after lunch', '03-11 14:00'],
    ['this coming Monday', '03-15 09:00'],
    ['Monday week', '03-22 09:00'],
    ['a week tomorrow', '03-18 09:00'],
    ['two weeks on Monday', '03-29 09:00'],
    ['the week after next', '03-24 09:00'],
    ['in a week’s time', '03-17 09:00'],
    ["in three weeks' time", '03-31 09:00'],
    ['in three quarters of an hour', '03-10 10:45'],
    ['in an hour or so', '03-10 11:00'],
    ['in another five minutes', '03-10 10:05'],
    ['in a couple hours', '03-10 12:00'],
    ['in 5m', '03-10 10:05'],
    ['in 1h30', '03-10 11:30'],
    ['at 18h30', '03-10 18:30'],
    ['@ 6pm', '03-10 18:00'],
    ['on Monday after 5', '03-15 17:00'],
    ['at 6 sharp', '03-10 18:00'],
    ['around 3ish', '03-10 15:00'],
    ['an hour before 7pm', '03-10 18:00'],
    ['at the start of next month', '04-01 09:00'],
    ['in mid June', '06-15 09:00'],
    ['at the end of the year', '12-31 09:00'],
  ])('%s', (words, time) => expectReminder(`${words} to leave`, time, 'Leave'));

  it('keeps "early" when it is the task’s, and asks when it cannot tell the day', async () => {
    await expectReminder('to leave early tomorrow, thanks', '03-11 09:00', 'Leave early');
    const reply = await phone.services.assistant.say('Remind me the day before the trip to pack');
    expect(reply.text).toBe('When should I remind you?');
  });
});

it.each([
  ['Reminder: dentist tomorrow at 11', '03-11 11:00', 'Dentist'],
  ['I need to remember to renew it on Monday', '03-15 09:00', 'Renew it'],
  ['Dentist on Friday at 3, remind me', '03-12 15:00', 'Dentist'],
  ['Give me a reminder at 6 to leave', '03-10 18:00', 'Leave'],
  ['Add milk to my reminders for tomorrow', '03-11 09:00', 'Milk'],
  ['Add to calendar: dentist Friday 3pm', '03-12 15:00', 'Dentist'],
  ['Add a dentist appointment on Friday at 3', '03-12 15:00', 'Dentist appointment'],
  ['Book a call with Sam tomorrow at 11', '03-11 11:00', 'Call with Sam'],
])('%s', expectSet);
