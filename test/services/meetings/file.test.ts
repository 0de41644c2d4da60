import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findLinks } from '@/services/markdown/linkSyntax';
import { layoutOf } from '@/services/meetings/file/layout';
import { meetingLines } from '@/services/meetings/file/places';
import { must, startPhone } from '../../support/phone';

const PRICING = {
  ...{ title: 'Pricing review', stage: 'done', source: 'mic', language: 'en-GB' },
  durationMs: 2_528_000,
  unheard: [{ startMs: 5010, endMs: 9020 }],
  summary: 'Prices go up 8% from March.',
  keyPoints: [{ text: 'Support costs doubled', startMs: 701_000 }],
  decisions: [{ text: 'Raise prices eight percent', startMs: 724_130 }],
  actions: [{ text: 'Draft the email', startMs: 735_000, owner: 'Maya', due: 'by Friday' }],
  jottings: [{ text: 'Ask about students', startMs: 730_000 }],
  transcript: [
    { startMs: 701_000, endMs: 705_200, speaker: '', text: 'Support costs doubled.' },
    { startMs: 724_130, endMs: 727_800, speaker: 'Tom', text: 'So we decided to raise prices.' },
  ],
};

async function withMeeting(meeting = PRICING) {
  const phone = await startPhone();
  const note = must(await phone.services.meetings.create(meeting, { id: 'pricing' }));
  return {
    phone,
    note,
    text: () => phone.outside.read(note.path),
    read: async () => phone.services.meetings.read(await phone.services.notes.get(note.id)),
    update: async (edit) => must(await phone.services.meetings.update(note.id, edit)),
    async editOutside(edit) {
      await phone.pass(5000);
      await phone.outside.write(note.path, edit(phone.outside.read(note.path)));
      await phone.returnToApp();
    },
  };
}

test('a meeting is plain Markdown that holds all of it', async () => {
  const { note, read } = await withMeeting();
  expect(note.body).toBe(`# Pricing review

Prices go up 8% from March.

## Key points

- Support costs doubled \`11:41\`

## Decisions

- Raise prices eight percent \`12:04\` <!--t130-->

## Actions

- [ ] Draft the email · **Owner:** Maya · **Due:** by Friday \`12:15\`

## My jottings

- Ask about students \`12:10\`

## Transcript

- \`11:41\` Support costs doubled. <!--t0d4200-->
- \`12:04\` **Tom:** So we decided to raise prices. <!--t130d3670-->

<!--written t0xuvq4tr-->
`);
  expect(await read()).toMatchObject(PRICING);
});

test('any words come back as they went in, and none becomes a link', async () => {
  const { update, read } = await withMeeting();
  const pieces = [
    ...'\\`*_[]()<>#~=%$&^|!-+:·.1aé語 ',
    '**',
    '[[Plan]]',
    '](a.md)',
    '<!--',
    '-->',
    '`12:04`',
    '<!--t1d2-->',
    ' **Due:** ',
    '[x] ',
    '## Actions',
    '😀',
  ];
  const words = fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 8 })
    .map((parts) => parts.join('').replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  await fc.assert(
    fc.asyncProperty(words, words, fc.nat(14_400_000), async (text, name, startMs) => {
      const changes = {
        summary: text,
        decisions: [{ text, startMs }],
        jottings: [{ text, startMs: null }],
        actions: [{ text, startMs, owner: name, due: text, done: true, reminderId: 'r-1' }],
        transcript: [
          { startMs, endMs: startMs + 7, speaker: name, text },
          { startMs, endMs: startMs, speaker: '', text },
        ],
      };
      const saved = await update(() => changes);
      expect(await read()).toMatchObject(changes);
      expect(findLinks(saved.body)).toEqual([]);
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('edits made in another app show here and outlive an update, byte for byte', async () => {
  const { editOutside, update, read, text } = await withMeeting();
  await editOutside((file) =>
    file
      .replace('- [ ] Draft the email', '- [x] Draft the [[Email|email]]')
      .replace('`12:15`', '`12:15` ✅ 2027-03-11\n\t- sent to legal')
      .replace(
        '## Decisions\n',
        '## Risks\n\n```\n## Actions\n- not one\n```\n\n## decisions:\n\nAll agreed.\n',
      )
      .replace('`11:41`\n', '`11:41`\n* Meet at 10:30, **sharp**\n')
      .concat('\n[[Budget]]\n')
      .replaceAll('\n', '\r\n'),
  );
  const before = text();
  expect(await read()).toMatchObject({
    keyPoints: [PRICING.keyPoints[0], { text: 'Meet at 10:30, sharp', startMs: null }],
    decisions: PRICING.decisions,
    actions: [
      {
        text: 'Draft the email ✅ 2027-03-11',
        done: true,
        due: 'by Friday',
        details: 'sent to legal',
      },
    ],
  });

  const bye = { startMs: 3_600_000, endMs: 3_600_500, speaker: '', text: 'Bye.' };
  await update(({ transcript }) => ({ transcript: [...transcript, bye] }));
  expect(text()).toBe(
    before.replace('d3670-->\r\n', 'd3670-->\r\n- `1:00:00` Bye. <!--t0d500-->\r\n'),
  );

  await update(({ actions }) => ({ actions: [{ ...actions[0], reminderId: 'r1' }] }));
  expect(text()).toMatch(
    /- \[x\] Draft the \[\[Email\|email\]\].*reminder:r1-->\r\n\t- sent to legal/,
  );
});

test('a line goes in at its place, and an emptied list loses its heading', async () => {
  const { update, read, text } = await withMeeting();
  const redone = { startMs: 710_000, endMs: 712_000, speaker: '', text: 'No, no.' };
  await update(({ transcript: [first, last] }) => ({
    transcript: [{ ...first }, redone, { ...last }],
    jottings: [],
  }));
  expect((await read()).transcript).toEqual([PRICING.transcript[0], redone, PRICING.transcript[1]]);
  expect(text()).toContain('`12:15`\n\n## Transcript');
});

test('a summary that the user gave a heading stays under it', async () => {
  const { editOutside, update, text } = await withMeeting();
  await editOutside((file) => file.replace('Prices go up', '## Summary\n\nPrices go up'));
  await update(({ summary }) => ({ summary: `${summary} Maya writes.` }));
  expect(text()).toContain(
    'review\n\n## Summary\n\nPrices go up 8% from March. Maya writes.\n\n## Key',
  );
});

test('the status follows the stage, and odd front matter falls back safely', async () => {
  const { update, read, editOutside } = await withMeeting();
  expect((await update(() => ({ stage: 'recording', problem: 'It stopped.' }))).status).toBe(
    'failed',
  );
  expect((await update(() => ({ stage: 'done', problem: null }))).status).toBe('ready');
  await editOutside((file) =>
    file.replace('durationMs: 2528000', 'durationMs: long\nstage: 7\naudio: ../index.db'),
  );
  expect(await read()).toMatchObject({ durationMs: 0, stage: 'done', audioPath: null });
});

test('each line gives its section, moment and words', async () => {
  const { note } = await withMeeting();
  const lines = meetingLines(note.body);
  expect(lines.map(({ section, startMs, text }) => [section, startMs, text])).toEqual([
    ['title', null, 'Pricing review'],
    ['summary', null, 'Prices go up 8% from March.'],
    ['keyPoints', 701_000, 'Support costs doubled'],
    ['decisions', 724_130, 'Raise prices eight percent'],
    ['actions', 735_000, 'Draft the email (owner Maya, due by Friday)'],
    ['jottings', 730_000, 'Ask about students'],
    ['transcript', 701_000, 'Support costs doubled.'],
    ['transcript', 724_130, 'So we decided to raise prices.'],
  ]);
  expect(note.body.slice(lines[2].start, lines[2].end)).toBe('- Support costs doubled `11:41`');
});

test('a meeting reads the same whatever was read before it', () => {
  const line = fc.constantFrom(
    ...['## Actions', '## Decisions', '## Transcript', '', '  a remark under it'],
    ...['- `00:01` Hello', '- `00:02` **Ana:** Bye', '- [x] Pay `00:02`', '- [ ] Pay `00:02`'],
  );
  const body = fc
    .array(line, { maxLength: 12 })
    .map((lines) => `# Talk\n## Transcript\n${lines.join('\n')}`);
  fc.assert(
    fc.property(body, body, (before, after) => {
      layoutOf('');
      const alone = structuredClone(layoutOf(after));
      layoutOf(before);
      expect(layoutOf(after)).toEqual(alone);
    }),
    { seed: 1, numRuns: 500 },
  );
});
