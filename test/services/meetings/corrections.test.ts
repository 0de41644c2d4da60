import { expect, test } from 'vitest';
import { must } from '../../support/phone';
import { spoken, startScene, texts } from './scene';

const TALK = spoken([
  'We decided to raise prizes.',
  'We decided to hire a designer.',
  'We agreed to paint the kitchen.',
  'We agreed to close the shop on Mondays.',
  'I will draft the email by Friday.',
  'Tom will update the plans page.',
]);

test('writing again renews the app’s own notes and keeps every edit of the user’s', async () => {
  const { phone, id, write, read, note } = await startScene();
  const { meetings } = phone.services;
  const first = await write(TALK);
  must(await meetings.rename(id, 'Pricing review'));
  must(await meetings.correctItem(id, 'decisions', first.decisions[1], { text: 'Hire Ana' }));
  must(await meetings.removeLine(id, 'decisions', first.decisions[2]));
  must(await meetings.correctItem(id, 'actions', first.actions[1], { done: true }));
  must(
    await meetings.correctLine(id, TALK[0], { speaker: '', text: 'We decided to raise prices.' }),
  );
  must(await meetings.correctLine(id, TALK[4], { ...TALK[4], speaker: 'Maya' }));
  const file = phone.outside.read('Pricing review.md');
  await phone.outside.write(
    'Pricing review.md',
    file.replace('- We agreed to close the shop on Mondays.', '- Buy milk\n- Closed on Mondays'),
  );

  for (let round = 0; round < 2; round++) {
    must(await meetings.writeAgain(await note()));
    const again = await read();
    expect(again.title).toBe('Pricing review');
    expect(again.summary).toContain('raise prices');
    expect(texts(again.decisions)).toEqual([
      'We decided to raise prices.',
      'Hire Ana',
      'Buy milk',
      'Closed on Mondays',
    ]);
    expect(again.actions).toMatchObject([
      { owner: 'Maya', due: 'by Friday' },
      { owner: 'Tom', done: true },
    ]);
  }
});

test('links put on the app’s words in another app outlive writing again', async () => {
  const { phone, write, update, note } = await startScene();
  await write(TALK);
  const { path } = await note();
  await phone.outside.write(path, phone.outside.read(path).replaceAll('designer', '[[designer]]'));
  await update({ stage: 'writing', transcript: spoken(['We decided to sell the van.']) });
  expect((await note()).body).toMatch(
    /\[\[designer\]\][^]*## Decisions\n\n.*van.*\n.*\[\[designer\]\].*\n\n## Transcript/,
  );
});

test('a name goes on the whole turn, or everywhere that the old one stood', async () => {
  const { phone, id, write, read } = await startScene();
  const { meetings } = phone.services;
  const [opening, reply, closing] = spoken([
    'Hello.',
    'Mya: I will book the room.',
    'Mya: Thanks.',
  ]);
  const sameBreath = { ...opening, startMs: 5000, endMs: 6000, text: 'Shall we start?' };
  await write([opening, sameBreath, reply, closing]);

  must(await meetings.correctLine(id, sameBreath, { ...sameBreath, speaker: 'Tom' }));
  must(await meetings.correctLine(id, closing, { ...closing, speaker: 'Maya', everywhere: true }));
  const { transcript, actions } = await read();
  expect(transcript.map(({ speaker }) => speaker)).toEqual(['Tom', 'Tom', 'Maya', 'Maya']);
  expect(actions).toMatchObject([{ owner: 'Maya' }]);
});

test('a blank correction, or one to a line that has changed, is refused', async () => {
  const { phone, id, write, note } = await startScene();
  const { meetings } = phone.services;
  const [decision] = (await write(TALK)).decisions;
  const { body } = await note();
  expect(await meetings.rename(id, ' ')).toMatchObject({ reason: 'blank' });
  expect(await meetings.correctItem(id, 'decisions', decision, { text: '\n' })).toMatchObject({
    reason: 'blank',
  });
  expect(
    await meetings.removeLine(id, 'decisions', { ...decision, text: 'Older words' }),
  ).toMatchObject({ reason: 'changed' });
  expect((await note()).body).toBe(body);
});

test('a correction is given once its file is written, and one that cannot be written is not', async () => {
  const { phone, id, write, read, note } = await startScene();
  const { meetings } = phone.services;
  await write(TALK);
  const { path } = await note();
  const shown = [];
  meetings.corrected.subscribe((corrected) => shown.push(meetings.read(corrected).summary));

  let letIndexGoOn;
  const held = new Promise((resolve) => (letIndexGoOn = resolve));
  phone.around = ({ args }, proceed) => (args[0] === 'BEGIN' ? held.then(proceed) : proceed());
  must(await meetings.correctSummary(id, 'Prices go up.'));
  expect(shown).toEqual(['Prices go up.']);
  expect(phone.outside.read(path)).toContain('Prices go up.');
  letIndexGoOn();
  expect((await read()).summary).toBe('Prices go up.');

  phone.host.disk.isFull = true;
  expect(await meetings.correctSummary(id, 'Prices fall.')).toMatchObject({ reason: 'storage' });
  expect(shown).toEqual(['Prices go up.']);
});

test('the shared copy has the notes and transcript, and none of the app’s marks', async () => {
  const { phone, write, note } = await startScene();
  await write(TALK);
  must(await phone.services.meetings.shareAsMarkdown(await note()));
  const [path] = phone.device.systemUi.log.getState().sharedPaths;
  const shared = new TextDecoder().decode(await phone.device.files.read(path));
  expect(shared).toMatch(
    /^# We decided[^]*## Decisions[^]*- `00:50` Tom will update the plans page.\n$/,
  );
  expect(shared).not.toContain('<!--');
});

test('deleting the audio keeps the notes, and waits for the transcript', async () => {
  const { phone, id, write, update, read } = await startScene();
  const audioPath = 'media/meeting/recording.m4a';
  await phone.device.files.write(audioPath, new Uint8Array(100));
  await write(TALK, { audioPath, stage: 'transcribing', problem: 'It was cut short.' });
  expect(await phone.services.meetings.deleteAudio(id)).toMatchObject({ reason: 'unfinished' });
  expect(await phone.device.files.stat(audioPath)).not.toBeNull();

  const before = await update({ stage: 'writing', problem: null });
  must(await phone.services.meetings.deleteAudio(id));
  expect(await read()).toEqual({ ...before, audioPath: null });
  expect(await phone.device.files.list('media')).toEqual([]);
});
