import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PASSAGES_ROOM, passageTokens } from '@/types/modelRoom';
import { NOTE_KINDS } from '@/types/note';
import { must } from '../../support/phone';
import { daysAgo, phoneWith, PRICING, said } from './support';

const GATE = 'Gate code\nIt is 7781';
const filler = (count) => Array.from({ length: count }, (_, n) => `Item ${n} was looked at again.`);

test('a note is answered from the moment it is saved, with the place of its quote', async () => {
  const phone = await phoneWith();
  void phone.services.queue.holdFor(() => new Promise(() => {}));
  const { body } = await phone.save(GATE);
  const { outcome, text, sources, unread } = await phone.ask('what is the gate code');
  expect({ outcome, text, unread }).toEqual({ outcome: 'answered', text: 'It is 7781', unread: 1 });
  expect(body.slice(sources[0].range.start, sources[0].range.end)).toBe('It is 7781');
  expect((await phone.ask('where is my bike')).text).toMatch(/1 note is still being read/);
});

test('with nothing saved about it, the model is not asked, and close notes are offered', async () => {
  const phone = await phoneWith([GATE]);
  const calls = phone.modelSays();
  const nothing = { outcome: 'nothing', text: 'Nothing saved about that yet.', titles: [] };
  expect(await phone.ask('where is my bike')).toMatchObject({ ...nothing, close: [] });
  expect(await phone.ask('what is my bike lock code')).toMatchObject({
    ...nothing,
    close: [{ note: { title: 'Gate code' } }],
  });
  expect(calls).toEqual([]);
});

test.each(NOTE_KINDS)('a %s can be asked about', async (kind) => {
  const phone = await phoneWith([['Locker\nThe locker number is 214.', { kind }]]);
  expect((await phone.ask('what is my locker number?')).quotes).toEqual([
    'The locker number is 214.',
  ]);
});

test('a fact at the foot of a long note is found and quoted in place', async () => {
  const body = `# Log\n${filler(4000).join(' ')}\n\nThe **stopcock** is behind the dryer.\n`;
  const phone = await phoneWith([body, GATE]);
  const [{ quote, range }] = (await phone.ask('Where is the stopcock?')).sources;
  expect(quote.text).toBe('The stopcock is behind the dryer.');
  expect(body.slice(range.start, range.end)).toBe('The **stopcock** is behind the dryer.');
});

test('a fact in hour three of a meeting opens at its moment, and fits the model', async () => {
  const phone = await phoneWith();
  const transcript = filler(2800).map((text, n) => said(n * 5, text));
  transcript[1800] = said(9000, 'The warehouse lease ends in October.', 'Ana');
  await phone.addMeeting({ title: 'Planning day', transcript });
  expect((await phone.ask('when does the warehouse lease end')).sources).toMatchObject([
    { startMs: 9_000_000, quote: { text: 'The warehouse lease ends in October.' } },
  ]);
  const calls = phone.modelSays();
  await phone.ask('which item was looked at?');
  expect(passageTokens(calls[0].passages[0])).toBeLessThanOrEqual(PASSAGES_ROOM);
});

test.each([
  [
    'front matter',
    'Blade Runner.md',
    '---\ndirector:\n  - "[[Ridley Scott]]"\nyear: 1982\n---\n',
    'who is the director of Blade Runner',
    'director: Ridley Scott',
  ],
  [
    'Chinese',
    '钥匙.md',
    '今天下雨。备用钥匙放在厨房的抽屉里。明天开会。',
    '备用钥匙在哪里？',
    '备用钥匙放在厨房的抽屉里。',
  ],
  [
    'German',
    'Haus.md',
    'Der Ersatzschlüssel liegt bei Tom.',
    'Wo ist mein Ersatzschlussel?',
    'Der Ersatzschlüssel liegt bei Tom.',
  ],
  [
    'Windows line ends',
    'Flat.md',
    '\uFEFF# Flat\r\n\r\nRent is high.\r\nThe Wi-Fi password is otter52\r\n',
    'wifi password?',
    'The Wi-Fi password is otter52',
  ],
  [
    'a heading',
    'Flat.md',
    '# Flat\n\n## Rent\n\nToo high\n\n## Wifi\n\notter52\n',
    'what is the Wi-Fi',
    'otter52',
  ],
  [
    'wrapped lines',
    'Car.md',
    'After a long search through every garage in town, the winter tyres\nwere bought from Reifen Paul.\n',
    'where did I buy tyres',
    'After a long search through every garage in town, the winter tyres were bought from Reifen Paul.',
  ],
  [
    'a link',
    'Sleep.md',
    'See [Tired? Try naps](https://example.org/a).',
    'naps',
    'See Tired? Try naps.',
  ],
])('the best sentence is found in %s', async (_, path, text, question, quote) => {
  const phone = await phoneWith([GATE], { files: { [path]: text } });
  phone.setModel('phone');
  expect((await phone.ask(question)).sources[0]).toMatchObject({
    note: { path },
    quote: { text: quote },
  });
});

test('an edited or deleted note no longer answers as it did', async () => {
  const phone = await phoneWith([[GATE, { id: 'gate' }], 'Alarm\nIt is 1234']);
  must(await phone.services.notes.update('gate', () => ({ body: 'Gate code\nIt is 9902' })));
  expect((await phone.ask('gate code')).text).toBe('It is 9902');
  must(await phone.services.notes.remove('gate'));
  expect((await phone.ask('gate code')).outcome).toBe('nothing');
  expect((await phone.ask('alarm')).text).toBe('It is 1234');
});

test('any words are only words, in a note and in a question', async () => {
  const phone = await phoneWith([GATE]);
  const pieces = [
    ...'"\'*:()^-+%\\\0 \n😀语',
    '\ud83d',
    ' AND ',
    'NEAR',
    'gate ',
    'title:',
    'constructor',
  ];
  const words = fc.array(fc.constantFrom(...pieces)).map((parts) => `${parts.join('')}?`);
  const isTakenAsText = fc.asyncProperty(words, async (text) => {
    await phone.save(`Odd\n${text}`);
    expect((await phone.ask(text)).failure).toBeUndefined();
  });
  await fc.assert(isTakenAsText, { seed: 5, numRuns: 60 });
});

test('every suggested question has an answer', async () => {
  const phone = await phoneWith([
    [GATE, daysAgo(7)],
    ['The spare key is with Tom', { kind: 'fact' }],
  ]);
  const { id } = await phone.addMeeting(PRICING, daysAgo(1));
  await phone.settle();
  expect(await phone.services.ask.suggest()).toContain('What did we decide in “Pricing review”?');
  for (const aboutNoteId of [undefined, id]) {
    const suggestions = await phone.services.ask.suggest(aboutNoteId);
    expect(suggestions).toHaveLength(4);
    for (const question of suggestions) {
      expect((await phone.ask(question, { aboutNoteId })).outcome, question).toBe('answered');
    }
  }
});

test('a greeting is no part of the question', async () => {
  const phone = await phoneWith(['My passport is in the hall']);
  expect(
    (await phone.say('Hey, can you tell me where my passport is please?')).titles,
  ).toHaveLength(1);
});

test('a note is cited rather than a link to it', async () => {
  const files = { '睡眠质量.md': '睡前不要喝咖啡。', '目录.md': '另见 [[睡眠质量]]' };
  const phone = await phoneWith([], { files });
  expect((await phone.ask('睡眠质量如何？')).quotes).toEqual(['睡前不要喝咖啡。']);
});

test('a slip in a long word is forgiven', async () => {
  const phone = await phoneWith(['The password is otter52']);
  expect((await phone.ask('what is the pasword')).titles).toEqual(['The password is otter52']);
  expect((await phone.ask('where is the passport')).titles).toEqual([]);
});

test('"what do I know about" gathers what each note says', async () => {
  const phone = await phoneWith([
    GATE,
    'Food\nSardines are best in Lisbon.',
    'Ana lived in Lisbon',
  ]);
  const { outcome, quotes } = await phone.ask('What do I know about Lisbon?');
  expect([outcome, ...quotes.sort()]).toEqual([
    'answered',
    'Ana lived in Lisbon',
    'Sardines are best in Lisbon.',
  ]);
});
