import { expect, test } from 'vitest';
import { createMixer } from '@/services/listen/mixer';
import { must } from '../../support/phone';
import { SCRIPT, startListenPhone, startRecording, wordsOf } from './support';

const CALL = { source: 'systemAudio' };

async function startWithheldCall() {
  const phone = await startListenPhone();
  phone.device.systemAudio.state.setState({ sharing: 'withheld' });
  await phone.start(CALL);
  await phone.settle();
  return phone;
}

test('both sides of a call are transcribed, and a long turn of one’s own raises no alarm', async () => {
  const phone = await startRecording(CALL);
  await phone.talk([SCRIPT[0]], phone.device.systemAudio);
  await phone.talk([SCRIPT[2]]);
  expect(phone.state().notices).toEqual([]);
  await phone.talk([SCRIPT[3]], phone.device.systemAudio);
  const { source, transcript } = await phone.stop();
  expect([source, wordsOf(transcript)]).toEqual([
    'systemAudio',
    `${SCRIPT[0]} ${SCRIPT[2]} ${SCRIPT[3]}`,
  ]);
  expect(phone.device.systemAudio.state.getState().isOpen).toBe(false);
});

test('withheld audio is noticed within 10 s, and the microphone takes over', async () => {
  const phone = await startWithheldCall();
  await phone.leaveApp();
  await phone.pass(10_000);
  expect(phone.notified()).toEqual(['No sound from the other app']);

  must(await phone.listen().switchSource('mic'));
  await phone.talk([SCRIPT[3]]);
  expect(phone.state()).toMatchObject({ source: 'mic', notices: [] });
  expect(phone.liveWords()).toBe(SCRIPT[3]);
});

test('a chime on joining does not pass for the call’s audio', async () => {
  const phone = await startRecording(CALL);
  phone.device.systemAudio.say('ding');
  await phone.pass(10_000);
  expect(phone.state().notices).toEqual(['callSilent']);
});

test('five minutes of nothing from a withheld call end the recording', async () => {
  const phone = await startWithheldCall();
  await phone.skip(6 * 60_000);
  await phone.settle();
  expect(phone.state().phase).toBe('idle');
  expect(wordsOf((await phone.meeting()).gaps)).toMatch(/nothing was heard from the call/);
});

test('when the call takes the microphone, the other side is still recorded', async () => {
  const phone = await startRecording(CALL);
  phone.device.microphone.setTaken(true);
  await phone.talk([SCRIPT[3]], phone.device.systemAudio);
  expect(phone.state()).toMatchObject({ phase: 'recording', notices: ['ownVoiceMissing'] });
  expect(wordsOf((await phone.stop()).transcript)).toBe(SCRIPT[3]);
});

test('when sharing ends, it says so and goes on with the microphone', async () => {
  const phone = await startRecording(CALL);
  phone.device.systemAudio.endSharing();
  await phone.talk([SCRIPT[3]]);
  expect(phone.state()).toMatchObject({ source: 'mic', notices: ['callEnded'] });
  expect(phone.liveWords()).toBe(SCRIPT[3]);
});

test('refusing to share records nothing', async () => {
  const phone = await startListenPhone();
  phone.device.systemAudio.state.setState({ sharing: 'declined' });
  expect(await phone.listen().start(CALL)).toMatchObject({ reason: 'declined' });
  expect(await phone.listNotes()).toEqual([]);
});

test('the mixer adds pieces of any size, and clips rather than wraps', () => {
  const mixer = createMixer();
  const pieces = [
    mixer.add('mic', Int16Array.of(1, 30_000, -30_000, 4)),
    mixer.add('systemAudio', Int16Array.of(10)),
    mixer.add('systemAudio', Int16Array.of(30_000, -30_000)),
    mixer.drain(),
  ];
  expect(pieces.map((piece) => [...piece])).toEqual([[], [11], [32_767, -32_768], [4]]);
});
