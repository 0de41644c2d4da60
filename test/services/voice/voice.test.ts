import { expect, test } from 'vitest';
import { must, startPhone } from '../../support/phone';

async function dictating(words, prepare = undefined) {
  const phone = await startPhone({ prepare });
  const { voice } = phone.services;
  if (words) phone.device.dictation.say(words);
  return { phone, voice, heard: voice.dictate() };
}

test('words show as they come, and are given at the end of speech', async () => {
  const { phone, voice, heard } = await dictating('what is the gate code');
  await phone.pass(500);
  expect(voice.state.getState()).toEqual({ phase: 'listening', words: 'what is' });
  await phone.pass(3000);
  expect(must(await heard)).toBe('what is the gate code');
  expect(voice.state.getState().phase).toBe('idle');
});

test('a recogniser that never finishes is ended, and its words stand', async () => {
  const { phone, heard } = await dictating(
    'gate code',
    ({ dictation }) => (dictation.finish = () => {}),
  );
  await phone.pass(5000);
  expect(must(await heard)).toBe('gate code');
});

test('silence closes the microphone', async () => {
  const { phone, heard } = await dictating('');
  await phone.pass(8000);
  expect((await heard).reason).toBe('silence');
});

test.each([
  ['a call', ({ device }) => device.dictation.interrupt(), 'failed'],
  ['leaving the app', (phone) => phone.leaveApp(), 'cancelled'],
  ['Listen starting', ({ services }) => services.listen.start(), 'cancelled'],
])('half a sentence cut off by %s is kept and not sent', async (_, cutOff, reason) => {
  const { phone, voice, heard } = await dictating('remember the code is 7781');
  await phone.pass(750);
  await cutOff(phone);
  expect((await heard).reason).toBe(reason);
  expect(voice.state.getState()).toEqual({ phase: 'idle', words: 'remember the code' });
});

test.each([
  ['denied', ({ permissions }) => permissions.states.setState({ microphone: 'denied' })],
  ['language', ({ recogniser }) => recogniser.switches.setState({ installed: [] })],
])('the microphone stays closed when the fault is "%s"', async (reason, prepare) => {
  const { voice, heard } = await dictating('gate code', prepare);
  expect((await heard).reason).toBe(reason);
  expect(voice.state.getState()).toEqual({ phase: 'idle', words: '' });
});

test('while Listen records, nothing is dictated or spoken', async () => {
  const { services, device } = await startPhone();
  must(await services.listen.start());
  expect((await services.voice.dictate()).reason).toBe('busy');
  await services.voice.speak('It is 7781');
  expect(device.speaker.state.getState().spoken).toEqual([]);
});

test('muting lasts across a restart, and a missing voice is named', async () => {
  const phone = await startPhone();
  phone.device.speaker.state.setState({ hasVoice: false });
  expect((await phone.services.voice.speak('It is 7781')).reason).toBe('noVoice');
  await phone.services.voice.isMuted.set(true);
  await phone.restart();
  must(await phone.services.voice.speak('It is 7781'));
  expect(phone.device.speaker.state.getState().spoken).toEqual([]);
});
