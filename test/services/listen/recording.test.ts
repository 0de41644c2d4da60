import { expect, test } from 'vitest';
import { StorageError } from '@/types/storage';
import { must } from '../../support/phone';
import { SCRIPT, startListenPhone, startRecording, wordsOf } from './support';

const MINUTE = 60_000;

test('speech shows live, and Stop leads to notes and one compressed file', async () => {
  const phone = await startRecording();
  await phone.talk([...SCRIPT, ...SCRIPT]);
  expect(phone.liveWords()).toBe([...SCRIPT, ...SCRIPT].join(' '));
  expect(await phone.mediaFiles()).toContain('chunks/0001.wav');

  const meeting = await phone.stop();
  expect(wordsOf(meeting.transcript)).toBe([...SCRIPT, ...SCRIPT].join(' '));
  expect(meeting).toMatchObject({ stage: 'done', unheard: [], gaps: [] });
  expect(wordsOf(meeting.decisions)).toMatch(/raise prices/);
  expect(await phone.mediaFiles()).toEqual(['recording.m4a']);
  expect(await phone.device.files.list('listen')).toEqual([]);
  expect(phone.device.microphone.state.getState().isOpen).toBe(false);
});

test('words being spoken show only while a screen asks for them', async () => {
  const phone = await startRecording();
  const provisional = () => phone.listen().liveText.getState().provisional;
  phone.device.microphone.say(SCRIPT[2]);
  await phone.pass(3000);
  expect(provisional()).toBeNull();
  phone.listen().showProvisionalText();
  await phone.pass(200);
  expect(provisional().text).toMatch(/^We went through every line/);
  await phone.talk([]);
  expect([provisional(), phone.liveWords()]).toEqual([null, SCRIPT[2]]);
});

test('Stop in the middle of a sentence keeps its words', async () => {
  const phone = await startRecording();
  phone.device.microphone.say(SCRIPT[2]);
  await phone.pass(2000);
  expect(wordsOf((await phone.stop()).transcript)).toMatch(/^We went through every line/);
});

test('a pause records nothing and holds the timer', async () => {
  const phone = await startRecording();
  await phone.talk(['Before the break.']);
  phone.listen().pause();
  const { elapsedMs } = phone.state();
  await phone.talk(['This is off the record.']);
  expect(phone.state()).toMatchObject({ phase: 'paused', elapsedMs });
  await phone.listen().resume();
  await phone.talk(['After the break.']);
  expect(wordsOf((await phone.stop()).transcript)).toBe('Before the break. After the break.');
});

test('jottings, speakers and edits made to the file meanwhile are all kept', async () => {
  const phone = await startRecording();
  await phone.talk(['The colour is teal.']);
  await phone.listen().jot('  ask about # of units ');
  const { path } = await phone.note();
  await phone.outside.write(path, phone.outside.read(path).replace('teal', 'steel'));
  await phone.listen().nameSpeaker(0, 'Maya');
  await phone.talk(['Thank you.']);
  const { transcript, jottings } = await phone.stop();
  expect(transcript).toMatchObject([
    { speaker: 'Maya', text: 'The colour is steel.' },
    { speaker: '', text: 'Thank you.' },
  ]);
  expect(jottings).toMatchObject([{ text: 'ask about # of units' }]);
});

test('starting twice at once makes one meeting, and stopping twice ends it once', async () => {
  const phone = await startListenPhone();
  const { start, stop } = phone.listen();
  const [first, second] = await Promise.all([start(), start()]);
  expect(second).toEqual(first);
  expect(await Promise.all([stop(), stop()])).toMatchObject([{ ok: true }, { reason: 'idle' }]);
  await phone.settle();
  expect(await phone.listNotes()).toMatchObject([{ status: 'ready' }]);
});

test('a skipped permission is asked for at the first start, but never from the background', async () => {
  const phone = await startListenPhone();
  const { permissions } = phone.device;
  await phone.leaveApp();
  expect(await phone.listen().start()).toMatchObject({ reason: 'denied' });
  expect(await permissions.check('microphone')).toBe('undetermined');
  await phone.returnToApp();
  must(await phone.listen().start());
  await phone.settle();
  expect(permissions.states.getState()).toMatchObject({
    microphone: 'granted',
    speech: 'granted',
    notifications: 'granted',
  });
});

test.each([
  ['denied', ({ permissions }) => permissions.prompt.setState({ answer: 'denied' })],
  ['busy', ({ microphone }) => microphone.setTaken(true)],
  ['storage', ({ disk }) => (disk.isFull = true)],
  ['readOnly', ({ billing }) => billing.setEntitlement('expired')],
])('a start refused as %s leaves nothing behind', async (reason, arrange) => {
  const phone = await startListenPhone();
  arrange(phone.device);
  await phone.settle();
  expect(await phone.listen().start()).toMatchObject({ reason });
  expect(phone.state().phase).toBe('idle');
  expect(await phone.listNotes()).toEqual([]);
  expect(phone.device.microphone.state.getState().isOpen).toBe(false);
});

test('a recording under way when the subscription lapses is saved whole', async () => {
  const phone = await startRecording();
  await phone.talk(SCRIPT.slice(0, 1));
  phone.device.billing.setEntitlement('expired');
  await phone.services.subscription.refresh();
  await phone.talk(SCRIPT.slice(1));
  await phone.listen().jot('still mine');
  const meeting = await phone.stop();
  expect(wordsOf(meeting.transcript)).toBe(SCRIPT.join(' '));
  expect(meeting).toMatchObject({ stage: 'done', jottings: [{ text: 'still mine' }] });
});

test('it asks after 15 silent minutes, goes on unanswered, and speech takes the question back', async () => {
  const phone = await startRecording();
  await phone.leaveApp();
  await phone.skip(15 * MINUTE - 1000);
  expect(phone.notified()).toEqual([]);
  await phone.skip(2 * MINUTE);
  expect(phone.state()).toMatchObject({ phase: 'recording', notices: ['silence'] });
  expect(phone.notified()).toEqual(['Still recording?']);
  await phone.talk(['Sorry, I am back.']);
  expect([phone.state().notices, phone.notified()]).toEqual([[], []]);
});

test.each([
  ['nearly', (device) => (device.files.freeBytes = async () => 1024 ** 2)],
  ['suddenly', (device) => (device.disk.isFull = true)],
])('on a disk that is %s full it stops with what it has', async (_, fill) => {
  const phone = await startRecording();
  await phone.talk([SCRIPT[3]]);
  fill(phone.device);
  await phone.listen().jot('typed at the last moment');
  await phone.skip(MINUTE);
  expect(phone.state().phase).toBe('idle');
  expect(phone.notified()).toContain('Listen has stopped');

  phone.device.disk.isFull = false;
  await phone.returnToApp();
  expect(await phone.meeting()).toMatchObject({
    stage: 'done',
    transcript: [{ text: SCRIPT[3] }],
    jottings: [{ text: 'typed at the last moment' }],
    gaps: [{ text: expect.stringMatching(/storage is full/) }],
  });
});

test('a notes folder that goes away for a while costs nothing', async () => {
  const phone = await startRecording();
  const { around } = phone;
  phone.around = async ({ name }, proceed) => {
    if (name.startsWith('vault.')) throw new StorageError('unreachable');
    return proceed();
  };
  await phone.talk([...SCRIPT, ...SCRIPT]);
  expect(phone.state()).toMatchObject({ phase: 'recording', notices: ['notSaved'] });
  expect(must(await phone.listen().stop()).remark).toMatch(/audio is safe/);
  await phone.pass(MINUTE);
  phone.around = around;
  await phone.returnToApp();
  expect(wordsOf((await phone.meeting()).transcript)).toBe([...SCRIPT, ...SCRIPT].join(' '));
  expect((await phone.note()).status).toBe('ready');
});

test.each([
  ['deleting its note', (phone) => phone.services.notes.remove(phone.id)],
  ['Stop in the notification', (phone) => phone.device.microphone.pressStopInNotification()],
])('%s ends the recording', async (_, act) => {
  const phone = await startRecording();
  await phone.pass(2000);
  await act(phone);
  await phone.settle();
  expect(phone.state().phase).toBe('idle');
  expect(phone.device.microphone.state.getState().isOpen).toBe(false);
});
