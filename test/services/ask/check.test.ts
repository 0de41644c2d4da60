import { expect, test } from 'vitest';
import { faultOf } from '@/services/ask/check';

const WEDNESDAY_3_MARCH = new Date(2027, 2, 3, 9).getTime();
const check = (note, text, question = 'what about it?') =>
  faultOf(
    { text, passages: [0] },
    [{ title: 'Jottings', date: WEDNESDAY_3_MARCH, text: note }],
    question,
  );

test.each([
  ['raise prices eight percent from March first', 'They go up 8% on 1 March.'],
  ['prices rise 8%', 'Prices rise by eight percent.'],
  ['rent is twelve hundred euros', 'Rent is €1,200.'],
  ['rent is 1.234,50 €', 'Rent is €1,234.50.'],
  ['we raised one and a half million', 'You raised 1.5 million.'],
  ['a budget of two hundred and fifty thousand', 'The budget is 250k.'],
  ['it costs 12,50', 'It costs 12.5.'],
  ['growth was two point five percent', 'Growth was 2.5%.'],
  ['the code is seven seven oh one', 'The code is 7701.'],
  ['call 0171 555-0123', 'Call 01715550123.'],
  ['call 5550123', 'Call 555 0123.'],
  ['born in nineteen eighty-four', 'She was born in 1984.'],
  ['Flight TP 1353, seat 12A', 'It is TP1353, seat 12a.'],
  ['Gate 14, seat 12A, with Zia-ul-Haq', 'Gate 14, seat 12A, with Zia-ul-Haq'],
  ['departs 07:20', 'It departs at 7:20 am.'],
  ['dentist at 3pm', 'The dentist is at 15:00.'],
  ['dentist at 15:00', 'The dentist is at 3 PM.'],
  ['dentist at half past three', 'The dentist is at 3:30 p.m.'],
  ['dentist tomorrow', 'Your appointment was on Thursday, March 4th, 2027.'],
  ['serviced the boiler', 'The boiler was serviced on 3 March 2027.'],
  ['moved here last year', 'You moved here in 2026.'],
  ['the key is with zoë', 'Zoe’s got the key.'],
  ['wifi is otter', 'The Wi-Fi is otter.'],
  ['existing accounts keep the old price', 'Current customers keep the old price.'],
  ['the key is with Tom', 'According to your note, Tom is the one with the key.'],
  ['备用钥匙在Tom家', '钥匙在Tom家。'],
])('"%s" supports "%s"', async (note, claim) => {
  expect(await check(note, claim)).toBeNull();
});

test.each([
  ['the code is 7781', 'The code is 7718.'],
  ['the code is 7781', 'The code is 778.'],
  ['the code is 0451', 'The code is 451.'],
  ['the code is 7781', 'The code is 2027.'],
  ['the code is 7781', 'The code is ７７８２.'],
  ['prices rise eighteen percent', 'Prices rise 8%.'],
  ['prices rise 8%', 'Prices rise nine percent.'],
  ['we raised 5 million', 'You raised 5 billion.'],
  ['Tom has two dogs', 'Tom has one dog.'],
  ['parked on level 5', 'You parked on level 3.'],
  ['seat 12A', 'The seat is 12C.'],
  ['the password is otter52', 'The password is beaver52.'],
  ['the password is amber-otter-52', 'The password is amber-beaver-52.'],
  ['the password is moonlight', 'The password is "sunshine".'],
  ['parked in row B', 'You parked in row C.'],
  ['mail ana@example.org', 'Mail ana@example.com.'],
  ['dentist at 3pm', 'The dentist is at 3am.'],
  ['dentist at 15:00', 'The dentist is at 15:30.'],
  ['dentist tomorrow', 'The dentist is on 5 March.'],
  ['dentist tomorrow', 'The dentist is on Friday.'],
  ['the lease ends in June', 'The lease ends in July.'],
  ['the key is with Tom', 'The key is with Tim.'],
  ['the key is with Tom', 'Maya has the key.'],
  ['the key is with Tom', 'Mark has the key.'],
  ['the key is with Tom', 'Will has the key.'],
  ['the key is with Tom', 'Oluwaseun has the key.'],
  ['the key is with Tom', 'Tom Baker has the key.'],
])('"%s" does not support "%s"', async (note, claim) => {
  expect(await check(note, claim)).toMatch(/^invented/);
});

test('the question may supply a name, but not the answer', async () => {
  expect(await check('she moved to Porto', 'Ana moved to Porto.', 'where is Ana?')).toBeNull();
  expect(
    await check('the password is moonlight', 'The password is sunshine.', 'what is the password'),
  ).toBe('ungrounded');
});

test('one code is not given for another', async () => {
  const gate = (question) => check('Gate code\nIt is 7781', 'It is 7781.', question);
  expect(await gate('what is the alarm code?')).toBe('another subject');
  expect(await gate('what’s my gate code')).toBeNull();
  expect(await gate('what is the new code')).toBeNull();
});
