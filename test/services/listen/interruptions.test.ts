import { expect, test } from 'vitest';
import { must } from '../../support/phone';
import { SCRIPT, startListenPhone, startRecording, wordsOf } from './support';

test('a call pauses the recording, which then resumes and marks the gap', async () => {
  const phone = await startRecording();
  await phone.talk(['Before the call.']);
  phone.device.microphone.setTaken(true);
  const { elapsedMs } = phone.state();
  await phone.skip(120_000);
  expect(phone.state()).toMatchObject({ phase: 'interrupted', elapsedMs });
  phone.device.microphone.setTaken(false);
  await phone.talk(['After the call.']);
  expect(phone.state()).toMatchObject({ phase: 'recording', notices: [] });

  const { transcript, gaps } = await phone.stop();
  expect(wordsOf(transcript)).toBe('Before the call. After the call.');
  expect(gaps).toMatchObject([{ text: 'The microphone was interrupted for 2 minutes.' }]);
  expect(gaps[0].startMs - elapsedMs).toBeLessThan(1000);
});

test('when it cannot resume it notifies, and resumes once the app is opened', async () => {
  const phone = await startRecording();
  const { microphone } = phone.device;
  await phone.leaveApp();
  microphone.state.setState({ canResume: false });
  microphone.setTaken(true);
  await phone.pass(5000);
  microphone.setTaken(false);
  await phone.settle();
  expect(phone.notified()).toEqual(['Listen could not resume']);

  microphone.state.setState({ canResume: true });
  await phone.returnToApp();
  expect([phone.state().phase, phone.notified()]).toEqual(['recording', []]);
});

test('the end of a call does not undo the user’s own pause', async () => {
  const phone = await startRecording();
  phone.listen().pause();
  phone.device.microphone.setTaken(true);
  phone.device.microphone.setTaken(false);
  await phone.talk(['Private.']);
  expect(phone.state()).toMatchObject({ phase: 'paused', elapsedMs: 0 });
});

test('a change of headset goes unnoticed', async () => {
  const phone = await startRecording();
  phone.device.microphone.say(SCRIPT[2]);
  await phone.pass(3000);
  phone.device.microphone.changeHeadset();
  await phone.talk([]);
  const { transcript, gaps } = await phone.stop();
  expect([wordsOf(transcript), gaps]).toEqual([SCRIPT[2], []]);
});

test('a stream that stops without a word is started again', async () => {
  const phone = await startListenPhone();
  const { microphone } = phone.device;
  const { open } = microphone;
  microphone.open = (listener) => open((event) => event.type === 'audio' && listener(event));
  await phone.start();
  microphone.changeHeadset();
  await phone.pass(2000);
  await phone.talk(['Still here.']);
  expect(phone.liveWords()).toBe('Still here.');
});

test('killed at 45 s, the meeting is there as failed with its audio, and Retry finishes it', async () => {
  const phone = await startRecording();
  const said = [...SCRIPT, ...SCRIPT.slice(0, 2)];
  for (const line of said) phone.device.microphone.say(line);
  expect(phone.device.microphone.waitingMs()).toBeGreaterThan(35_000);
  await phone.pass(45_000);
  await phone.restart();

  expect(await phone.note()).toMatchObject({
    status: 'failed',
    problem: expect.stringMatching(/closed while recording/),
  });
  expect((await phone.meeting()).durationMs).toBeGreaterThanOrEqual(44_800);
  must(await phone.services.notes.retry(phone.id));
  await phone.settle();
  const meeting = await phone.meeting();
  expect([meeting.stage, wordsOf(meeting.transcript)]).toEqual(['done', said.join(' ')]);
});

test('a kill at any write after Stop loses and doubles nothing', async () => {
  const WRITES = /^(vault|files)\.(write|overwrite|remove|move)/;
  for (let survived = 0, wasKilled = true; wasKilled; survived++) {
    const phone = await startRecording();
    await phone.talk([SCRIPT[0]]);
    phone.device.microphone.say(SCRIPT[3]);
    await phone.pass(2500);
    let writes = 0;
    wasKilled = await new Promise((resolve) => {
      phone.around = ({ name }, proceed) =>
        WRITES.test(name) && writes++ >= survived ? new Promise(() => resolve(true)) : proceed();
      phone.stop().then(() => resolve(false));
    });
    await phone.restart();
    await phone.services.notes.retry(phone.id);
    await phone.settle();
    expect(wordsOf((await phone.meeting()).transcript)).toBe(`${SCRIPT[0]} ${SCRIPT[3]}`);
    expect(await phone.mediaFiles()).toEqual(['recording.m4a']);
  }
}, 60_000);

test('a meeting that another phone is recording into a synced folder is left alone', async () => {
  const other = await startRecording();
  const { path } = await other.note();
  const phone = await startListenPhone({ files: { [path]: other.outside.read(path) } });
  expect(phone.outside.read(path)).toBe(other.outside.read(path));
});

test('starting again while notes are being written gives two whole meetings', async () => {
  const phone = await startRecording();
  const { intelligence } = phone.device;
  const { summarize } = intelligence;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  intelligence.summarize = (...args) => held.then(() => summarize(...args));
  await phone.talk(SCRIPT);
  const firstId = must(await phone.listen().stop()).meetingId;
  await phone.pass(100);
  expect((await phone.meeting()).stage).toBe('writing');

  await phone.start();
  await phone.talk(['We agreed to hire a second baker.']);
  expect(phone.liveWords()).toBe('We agreed to hire a second baker.');
  release();
  const second = await phone.stop();
  phone.id = firstId;
  const first = await phone.meeting();
  expect(wordsOf(first.transcript)).toBe(SCRIPT.join(' '));
  expect(first.decisions).toMatchObject([{ text: expect.stringMatching(/raise prices/) }]);
  expect(second.decisions).toMatchObject([{ text: expect.stringMatching(/second baker/) }]);
});
