import { expect, test } from 'vitest';
import { checkClaims, faultOf } from '@/services/ask/check';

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
  ['the parcel is in the USA', 'It is in the United States.'],
  ['Ana lives in New York', 'Ana lives in NYC.'],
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

const CHAT = [
  'Tom: Hi, Ana! I got promoted at work.',
  'I am a team lead now.',
  'Ana: Well done! You earned that corner office.',
  'I adopted a greyhound.',
  'Tom: I heard that Ana is learning the cello.',
].join('\n');
const FILLER =
  'Nothing else happened that day, and the weather stayed much as it had been all week.';
const apart = (first, last) => [first, FILLER, FILLER, FILLER, FILLER, last].join('\n');

test.each([
  ['another speaker', CHAT, 'what was ana promoted to', 'Ana was promoted to team lead.'],
  ['another speaker', CHAT, 'What did Tom adopt?', 'I adopted a greyhound.'],
  [null, CHAT, 'What was Tom promoted to?', 'Tom was promoted to team lead.'],
  [null, CHAT, 'Which office did Tom get?', 'Tom got the corner office.'],
  [null, CHAT, 'What is Ana learning?', 'Ana learns the cello.'],
  [null, CHAT, 'Who adopted a dog?', 'Ana adopted a greyhound.'],
  [
    null,
    'Wifi: otter\nNote: I keep the wifi router in the hall',
    'where is the wifi router',
    'It is in the hall.',
  ],
  ['reversed', 'The gym opens at 7.', 'when does the gym close', 'The gym closes at 7.'],
  ['reversed', 'The flight departs at 9:15.', 'when do I land', 'The flight lands at 9:15.'],
  ['reversed', 'Sam eats fish.', 'what does Sam avoid', 'Sam does not eat fish.'],
  [
    null,
    'The gym opens at 7.\nIt shuts at 22.',
    'when does the gym close',
    'The gym closes at 22.',
  ],
  [null, 'Gym open 7-22', 'when does the gym close', 'The gym closes at 22.'],
  [null, 'Lent Tom my drill', 'what did Tom borrow', 'Tom borrowed your drill.'],
  [null, 'Left the parcel with Ana', 'where did the parcel arrive', 'The parcel arrived with Ana.'],
  [null, 'Sam is allergic to nuts.', 'what can’t Sam eat', 'Sam can’t eat nuts.'],
  [
    'reversed',
    'Sam is not allergic to nuts.',
    'what is Sam allergic to',
    'Sam is allergic to nuts.',
  ],
  [null, 'Sam did not return until May.', 'when did Sam return', 'Sam returned in May.'],
  [null, 'Don’t forget the key is with Tom', 'where is the key', 'The key is with Tom.'],
  ['reversed', 'Mum wants a scarf.', 'what does Dad want', 'Dad wants a scarf.'],
  ['reversed', 'The cellar is locked.', 'which room is unlocked', 'The cellar is unlocked.'],
  [
    'reversed',
    'Bus from Faro to Porto at 9',
    'when is the bus',
    'The bus from Porto to Faro is at 9.',
  ],
  [null, 'Bus from Faro to Porto at 9', 'when is the bus', 'The bus from Faro to Porto is at 9.'],
  [
    null,
    apart('Sam left the choir for a quieter hobby', 'He did not sleep well.'),
    'why did Sam leave the choir',
    'Sam left the choir for a quieter hobby, as he did not sleep.',
  ],
  [
    null,
    'Our new kitten is Miso',
    'what is our second kitten called',
    'Your second kitten is Miso.',
  ],
  [null, 'Bike lock 4410', 'what opens the bike', '4410 unlocks the bike.'],
  [null, 'Ana is the sister of Tom.', 'who is Ana’s brother', 'Ana’s brother is Tom.'],
  ['empty', 'Ana loves painting.', 'what does Ana paint', 'Ana paints.'],
  ['assumed: 12', 'Locker 58 has code 4410', 'what code has locker 12', 'Locker 12 has code 4410.'],
  [null, 'Parked on level 3', 'where is my Volvo', 'Your Volvo is on level 3.'],
  ['invented: 1234', 'the code is 7781', 'is the code 1234?', 'Yes, the code is 1234.'],
  [null, 'the code is 7781', 'is the code 1234?', 'No, it is 7781, not 1234.'],
  [null, 'the code is 7781', 'is the code 7781?', 'Yes, the code is 7781.'],
  [
    'stitched',
    apart('The plumber came about the boiler.', 'Lunch cost 40 euros.'),
    'what did the plumber charge for the boiler',
    'The plumber charged 40 euros for the boiler.',
  ],
  [
    null,
    apart('Boiler and plumber', 'The bill was 40 euros.'),
    'what did the plumber charge for the boiler',
    'The plumber charged 40 euros for the boiler.',
  ],
])('the fault is %s, in case %#', async (fault, note, question, claim) => {
  expect(await check(note, claim, question)).toBe(fault);
});

const passages = (...texts) =>
  texts.map((text) => ({ title: 'Jottings', date: WEDNESDAY_3_MARCH, text }));

test.each([
  [[0], 'The key is with Tom.', [1]],
  [[0, 1, 2], 'The key is with Tom.', [1]],
  [[1, 2], 'The keys are with Tom and Ana.', [1, 2]],
])('a claim that cites %j, “%s”, rests on %j', async (cited, text, sources) => {
  const given = passages('Soup needs salt', 'One key is with Tom', 'Ana has the other key');
  expect(await checkClaims([{ text, passages: cited }], given, 'who has a key')).toEqual([
    { text, passages: sources },
  ]);
});

test('what one note says of Tom is not pinned on the Ana of another', async () => {
  const given = passages('Tom moved to Porto', 'Ana likes soup');
  const claim = { text: 'Ana moved to Porto.', passages: [0] };
  expect(await faultOf(claim, given, 'Where did Ana move?')).toBe('assumed: Ana');
});

test('a note need not have the whole of a name', async () => {
  const given = passages('Priya moved to Porto', 'Priya Shah likes soup');
  const claim = { text: 'Priya Shah moved to Porto.', passages: [0] };
  expect(await faultOf(claim, given, 'Where did Priya Shah move?')).toBeNull();
});

test('an outdated note with more of the question’s words is not the source', async () => {
  const given = passages('The side gate entry code is 7781', 'Gate is 9000 now');
  const claim = { text: 'The side gate entry code is 9000.', passages: [1] };
  expect(await checkClaims([claim], given, 'what is the side gate entry code')).toEqual([claim]);
});
