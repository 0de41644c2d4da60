import { expect, test, vi } from 'vitest';
import { modelFailure } from '../../../modules/intelligence/src/failures';
import { must } from '../../support/phone';
import { chatter, reply, spoken, startScene, texts } from './scene';

const DECISIONS = {
  5: 'We decided to raise prices.',
  120: 'We decided to hire a designer.',
  235: 'We decided to move the office to Lisbon.',
};
const PRICES = spoken(['Support costs doubled over the last two years.', DECISIONS[5]]);

test('a 4-hour meeting lists its three decisions, and at most 3 calls remain at Stop', async () => {
  const { calls, write, update } = await startScene();
  const transcript = chatter(240, DECISIONS);
  await write([], { stage: 'recording' });
  for (let minute = 18; minute < 240; minute += 20)
    await update({ transcript: transcript.slice(0, minute * 15) });

  const callsBeforeStop = calls.length;
  const meeting = await update({ transcript, stage: 'writing' });
  expect(meeting.decisions).toEqual(
    Object.entries(DECISIONS).map(([minute, text]) => ({ text, startMs: minute * 60_000 })),
  );
  expect(calls.length - callsBeforeStop).toBeLessThanOrEqual(3);
  // The stand-in refuses a call over the model's limit.
  expect(calls.filter(({ result }) => !result.ok)).toEqual([]);
}, 60_000);

test('long summaries are condensed during the meeting, and a late phrase redoes one window', async () => {
  const { calls, write, update } = await startScene({
    summarize: (lines) => reply([], { summary: texts(lines.slice(0, 10)).join(' ') }),
  });
  const transcript = chatter(120);
  await write(
    transcript.filter((_, place) => place !== 3),
    { stage: 'recording' },
  );
  expect(calls.some(({ name }) => name === 'condense')).toBe(true);

  const kindsOfCall = async (changes) => {
    const before = calls.length;
    await update(changes);
    return calls.slice(before).map(({ name }) => name);
  };
  expect(await kindsOfCall({ transcript })).toEqual(['summarize', 'condense']);
  expect(await kindsOfCall({ stage: 'writing' })).toEqual(['summarize', 'condense']);
  expect(calls.filter(({ result }) => !result.ok)).toEqual([]);
});

test('after a kill, writing goes on from the window that it had reached', async () => {
  const scene = await startScene({
    summarize: () => (scene.calls.length === 3 ? new Promise(() => {}) : undefined),
  });
  await scene.create(chatter(20, DECISIONS));
  await vi.waitUntil(() => scene.calls.length === 3, 10_000);
  expect(scene.phone.services.queue.progress.getState().meeting.label).toBe(
    'Writing notes… part 3 of 4',
  );

  await scene.phone.restart();
  expect(texts((await scene.read()).decisions)).toEqual([DECISIONS[5]]);
  expect(scene.calls[3].input).toEqual(scene.calls[2].input);
  expect(await scene.phone.device.files.list('media')).toEqual([]);
});

test('a meeting stopped in the background notifies, and is written on return', async () => {
  const { phone, calls, write, update, read } = await startScene();
  const showNow = vi.spyOn(phone.device.notifications, 'showNow');
  await write([], { stage: 'recording' });
  await phone.leaveApp();
  await update({ transcript: chatter(20, DECISIONS) });
  await update({ stage: 'writing' });
  expect(calls).toEqual([]);
  expect(showNow.mock.calls).toMatchObject([[{ route: '/meeting/meeting' }]]);

  await phone.returnToApp();
  expect(texts((await read()).decisions)).toEqual([DECISIONS[5]]);
});

test.each([
  [[]],
  [['test test test']],
  [['Testing, testing, one two three.', 'Hello, can you hear me? Is this thing on?', 'Okay, bye.']],
])('%j makes no meeting up', async (lines) => {
  const { calls, write } = await startScene();
  const meeting = await write(spoken(lines));
  expect(meeting).toMatchObject({ stage: 'done', summary: '', keyPoints: [], gaps: [] });
  expect(meeting.title).toBe('Meeting on 10 Mar at 10.00');
  expect(calls).toEqual([]);
});

test.each(['refused', 'garbled'])(
  'one %s part costs no other findings, and is named',
  async (fault) => {
    const { write } = await startScene({
      summarize: (lines) =>
        texts(lines).includes('Something unrepeatable.') ? modelFailure(fault) : undefined,
      condense: () => modelFailure(fault),
    });
    const meeting = await write(
      chatter(20, { ...DECISIONS, 7: 'Something unrepeatable.', 19: DECISIONS[120] }),
    );
    expect(texts(meeting.decisions)).toEqual([DECISIONS[5], DECISIONS[120]]);
    expect(meeting.summary).not.toBe('');
    expect(texts(meeting.gaps)).toEqual([
      expect.stringMatching(/^No notes from 0[67]:\d\d to 0[78]:\d\d: the phone’s model/),
    ]);
  },
);

test('a model with less room than expected, or one endless line, still gets all of it', async () => {
  const { write } = await startScene({
    summarize: (lines) => (lines.length > 4 ? modelFailure('tooLong') : undefined),
  });
  const meeting = await write(spoken([texts(chatter(20, { 19: DECISIONS[5] })).join(' ')]));
  expect(meeting).toMatchObject({ decisions: [{ text: DECISIONS[5] }], gaps: [] });
});

test('without a model the meeting is ready, and its notes follow when there is one', async () => {
  const { phone, write, read, note } = await startScene();
  phone.device.intelligence.switches.setState({ model: 'switchedOff' });
  expect(await write(PRICES)).toMatchObject({ stage: 'needsModel', transcript: PRICES });
  expect((await note()).status).toBe('ready');
  expect(await phone.services.meetings.writeAgain(await note())).toMatchObject({
    reason: 'unavailable',
  });

  phone.device.intelligence.switches.setState({ model: 'ready' });
  await phone.returnToApp();
  expect(await read()).toMatchObject({ stage: 'done', decisions: [{ startMs: 10_000 }] });
});

test('a busy model is waited for, and one that hangs fails the meeting until Retry', async () => {
  const { phone, calls, id, write, read } = await startScene();
  const { switches } = phone.device.intelligence;
  switches.setState({ model: 'busy' });
  expect(await write(PRICES)).toMatchObject({ stage: 'writing', problem: null });

  switches.setState({ model: 'hanging' });
  await phone.pass(2000);
  await vi.waitUntil(() => calls.length === 2);
  await phone.pass(120_000);
  expect((await read()).problem).toMatch(/stopped answering/);

  switches.setState({ model: 'ready' });
  must(await phone.services.notes.retry(id));
  expect(texts((await read()).decisions)).toEqual([DECISIONS[5]]);
});

test('a model that refuses everything leaves the earlier notes in place', async () => {
  const { phone, id, write, read, note } = await startScene();
  const { decisions } = await write(PRICES);
  phone.device.intelligence.switches.setState({ model: 'refused' });
  must(await phone.services.meetings.writeAgain(await note()));
  expect(await read()).toMatchObject({
    decisions,
    problem: expect.stringMatching(/would not write/),
  });
  expect(must(await phone.services.meetings.keepAsItIs(id)).status).toBe('ready');
});

test('a decision reversed in a later window shows as it ended, in the summary too', async () => {
  const { write } = await startScene();
  const ended = 'We decided not to raise prices after all.';
  const meeting = await write(chatter(20, { 0: DECISIONS[5], 19: ended }));
  expect(meeting.decisions).toEqual([{ text: ended, startMs: 19 * 60_000 }]);
  expect(meeting.keyPoints[0]).toEqual({ text: `Later changed: ${DECISIONS[5]}`, startMs: 0 });
  expect(meeting.summary).not.toContain(DECISIONS[5]);
});

test('jottings never reach the model', async () => {
  const { calls, write } = await startScene();
  const jottings = [{ text: 'We decided to sack Tom, I wish', startMs: 5000 }];
  expect(await write(PRICES, { jottings })).toMatchObject({
    jottings,
    decisions: [{ text: DECISIONS[5] }],
  });
  expect(JSON.stringify(calls)).not.toContain('sack');
});
