import { describe, expect, test } from 'vitest';
import { daysAgo, phoneWith, PRICING, said } from './support';

const OFFSITE = {
  title: 'Offsite',
  decisions: [{ text: 'Go to Lisbon', startMs: 5000 }],
  transcript: [said(5, 'Yesterday’s meeting decided on Lisbon.')],
};

describe('time and kind', () => {
  test('"last week" is a span of dates, not two words', async () => {
    const phone = await phoneWith(
      [
        ['Boiler\nThe boiler was serviced.', daysAgo(6)],
        ['Last week\nA note about what I did last week to the boiler.', daysAgo(40)],
        ['Soup\nLentils.', daysAgo(0)],
      ],
      { files: { '2027-03-02.md': 'Ran 10 km.' } },
    );
    expect(await phone.ask('what did I note last week')).toMatchObject({
      outcome: 'answered',
      heading: 'You have 2 notes from last week:',
      titles: ['Boiler', '2027-03-02'],
    });
    expect((await phone.ask('what did I note about the boiler last week?')).text).toBe(
      'The boiler was serviced.',
    );
    expect((await phone.ask('what did I note about soup last week?')).outcome).toBe('nothing');
    expect((await phone.ask('what did I note yesterday?')).outcome).toBe('nothing');
  });

  test.each([
    ['what did we decide in yesterday’s meeting', 'Raise prices by 8%'],
    ["What decisions were made in yesterday's call?", 'Raise prices by 8%'],
    ['what did we agree in the last meeting?', 'Go to Lisbon'],
    ['what did we decide in the pricing review', 'Raise prices by 8%'],
    ['action items from yesterday', expect.stringMatching(/^Draft the customer email.*Maya/)],
    ['summarise yesterday’s meeting', 'Prices go up from March.'],
  ])('"%s" reads that meeting', async (question, text) => {
    const phone = await phoneWith([['Diary\nI decided to skip the meeting.', daysAgo(1)]]);
    await phone.addMeeting(PRICING, daysAgo(1));
    await phone.addMeeting(OFFSITE, daysAgo(0));
    expect((await phone.ask(question)).statements).toEqual([{ text, sources: [0] }]);
  });

  test('a named day is answered from the days just after it, not from another month’s 4th', async () => {
    const phone = await phoneWith([], {
      files: {
        '2026-12-05.md': 'Sam was skating yesterday.',
        '2027-01-04.md': '4 January. Sam was painting.',
        '2027-03-01.md': 'Sam was baking.',
      },
    });
    expect((await phone.ask('what was Sam doing on 4 December 2026')).titles[0]).toBe('2026-12-05');
  });

  test.each([
    ['Mom’s favorite color is teal', 'what is my mother’s favourite colour'],
    ['Kids’ bday list: Lego', 'what is on the children’s birthday list'],
  ])('"%s" is found by its other spellings', async (note, question) => {
    const phone = await phoneWith([note, 'Soup']);
    expect((await phone.ask(question)).titles).toEqual([note]);
  });

  test('a decision is backed by what was said at its moment', async () => {
    const phone = await phoneWith();
    await phone.addMeeting(PRICING);
    expect((await phone.ask('what did we decide?')).sources).toMatchObject([
      { startMs: 724_000, quote: { text: 'So we decided to raise prices eight percent.' } },
    ]);
  });

  test('a meeting with no notes yet is read itself', async () => {
    const phone = await phoneWith();
    phone.setModel('phone');
    await phone.addMeeting({ stage: 'needsModel', transcript: PRICING.transcript }, daysAgo(1));
    expect((await phone.ask('summarise yesterday’s meeting')).outcome).toBe('keywords');
  });

  test('words in quote marks are not read as a date', async () => {
    const phone = await phoneWith([['Dentist on Monday\nBring the X-ray.', daysAgo(30)]]);
    expect((await phone.ask('What did I note about “Dentist on Monday”?')).outcome).toBe(
      'answered',
    );
  });

  test('a kind narrows a list', async () => {
    const phone = await phoneWith([
      'Soup\nLentils.',
      ['Boarding pass\nGate 14', { kind: 'screenshot' }],
    ]);
    expect((await phone.ask('what screenshots did I take today')).titles).toEqual([
      'Boarding pass',
    ]);
  });

  test.each([
    'The gate code is 9902',
    'Gate code\nIt is 9902',
    `Diary\n${'A slow day with little to report. '.repeat(30)}The landlord changed the gate code to 9902.`,
  ])('a later value leads an earlier one (%#)', async (later) => {
    const phone = await phoneWith([
      [later, daysAgo(2)],
      ['Gate code\nThe gate code is 7781', daysAgo(30)],
      'Soup\nLentils.',
    ]);
    phone.setModel('phone');
    const { quotes } = await phone.ask('what is the gate code');
    expect(quotes).toEqual([expect.stringContaining('9902'), 'The gate code is 7781']);
  });

  test('a later note that only mentions it does not lead', async () => {
    const phone = await phoneWith([
      ['Gate code\nIt is 7781', daysAgo(9)],
      'Forgot the gate code again',
    ]);
    expect((await phone.ask('what is the gate code')).titles[0]).toBe('Gate code');
  });

  test('a weekday in the present tense is a word, not last week’s date', async () => {
    const phone = await phoneWith([
      ['I run intervals on Tuesday', daysAgo(40)],
      ['I ran for the bus', daysAgo(1)],
    ]);
    expect((await phone.ask('what do I run on Tuesday')).titles[0]).toMatch(/intervals/);
  });

  test('the newest of very many like notes leads', async () => {
    const old = (n) => [`Car ${n}.md`, `---\ncreated: 2026-01-01\n---\nI parked on level ${n}`];
    const files = Object.fromEntries(Array.from({ length: 320 }, (_, n) => old(n)));
    const phone = await phoneWith(['I parked behind the old bakery on Mill Lane'], { files });
    expect((await phone.ask('where did I park?')).titles[0]).toMatch(/bakery/);
  });

  test('a date that a note speaks of is found as words, and the model is told when it was written', async () => {
    const phone = await phoneWith([
      ['Dentist tomorrow at 3pm', daysAgo(1)],
      'The oil crisis began in 1973',
    ]);
    expect((await phone.ask('what happened in 1973')).titles).toEqual([
      'The oil crisis began in 1973',
    ]);
    const calls = phone.modelSays({ text: 'On Wednesday 10 March at 15:00.', passages: [0] });
    expect((await phone.ask('when is the dentist today?')).outcome).toBe('answered');
    expect(calls[0].passages[0].date).toBe(daysAgo(1).createdAt);
  });
});

describe('follow-ups', () => {
  const NOTES = [
    'Launch\nThe launch email goes out on Friday. Maya owns it.',
    'Garden\nTom owns a ladder.',
    'Gate code\nIt is 7781',
    'Garage\nThe garage code is 5150.',
  ];

  test('"and who owns that?" reads the notes of the answer before', async () => {
    const phone = await phoneWith(NOTES);
    const first = await phone.say('when does the launch email go out?');
    const calls = phone.modelSays({ text: 'Maya owns it.', passages: [0] });
    expect((await phone.say('and who owns that?')).quotes).toEqual(['Maya owns it.']);
    expect(calls[0].context.previous).toEqual({
      question: 'when does the launch email go out?',
      answer: first.text,
    });
  });

  test.each([
    ['what about the garage?', 'The garage code is 5150.'],
    ['and where is my bike?', 'Nothing saved about that yet.'],
    ['where did Ana leave her bike?', 'Nothing saved about that yet.'],
    ['who owns a ladder', 'Tom owns a ladder.'],
  ])('"%s" is not answered from the question before', async (question, text) => {
    const phone = await phoneWith(NOTES);
    await phone.say('what is the gate code');
    expect((await phone.say(question)).text).toBe(text);
  });

  test('a new time keeps the subject', async () => {
    const phone = await phoneWith([
      ['I ate pizza', daysAgo(1)],
      ['I ate soup', daysAgo(2)],
      'I ate figs',
    ]);
    expect((await phone.say('what did I eat yesterday')).titles).toEqual(['I ate pizza']);
    expect((await phone.say('and on Monday?')).titles).toEqual(['I ate soup']);
  });

  test('"and the actions?" stays with the meeting', async () => {
    const phone = await phoneWith();
    await phone.addMeeting(PRICING, daysAgo(3));
    await phone.addMeeting(OFFSITE);
    await phone.say('what did we decide in the pricing review?');
    expect((await phone.say('and the actions?')).heading).toBe('Actions from “Pricing review”:');
  });

  test('a question about one note reads that note alone, matching words or not', async () => {
    const phone = await phoneWith([...NOTES, ['Shed\nThe code is 42.', { id: 'shed' }]]);
    const about = { aboutNoteId: 'shed' };
    expect(await phone.ask('what is the code?', about)).toMatchObject({
      text: 'The code is 42.',
      titles: ['Shed'],
    });
    expect((await phone.ask('What is this about?', about)).quotes).toEqual(['The code is 42.']);
    const calls = phone.modelSays();
    await phone.ask('how do I open the garage?', about);
    expect(calls[0].passages).toMatchObject([{ text: 'Shed\nThe code is 42.' }]);
  });
});
