import { expect, test, vi } from 'vitest';
import { createUtterances } from '@/services/listen/utterances';
import { must } from '../../support/phone';
import { SCRIPT, startListenPhone, startRecording, wordsOf } from './support';

const ALL = SCRIPT.join(' ');

/** A `|` at the end marks a final result. */
test.each([
  [['we', 'we raise', 'We raised prices.|'], 'We raised prices.'],
  [['no', 'No.|', 'no', 'No.|'], 'No. No.'],
  [['no', 'no no', 'No, no.|', 'No, no.|'], 'No, no.'],
  [['thank you', 'Thank you.|', 'thank you', 'Thank you.|'], 'Thank you. Thank you.'],
  [['Yes.|', ' we', ' we agree'], 'Yes. we agree'],
  [['We agree.|', 'We agree. So', 'We agree. So do I.|'], 'We agree. So do I.'],
  [['we meet on Monday', 'we', 'we pay then|'], 'we meet on Monday we pay then'],
  [['sounds good', 'Tom', 'Tom agrees|'], 'sounds good Tom agrees'],
  [['I scream', 'ice cream', 'Ice cream.|'], 'Ice cream.'],
  [['one hundred and twenty', '120', '120 euros|'], '120 euros'],
  [
    [
      'It rose by eight percent in the first quarter.|',
      'good',
      'It rose by 8% in the first quarter. Good.|',
    ],
    'It rose by 8% in the first quarter. Good.',
  ],
  [['we agree', '|'], 'we agree'],
  [['我们', '我们同意。|', '好', '好的。|'], '我们同意。好的。'],
])('results %j read as %j', (results, expected) => {
  const utterances = createUtterances();
  for (const result of results)
    utterances.add({ text: result.replace('|', ''), isFinal: result.endsWith('|') });
  expect(utterances.text()).toBe(expected);
});

test.each(['echoes', 'accumulates', 'replaces', 'neverFinal'])(
  'nothing is doubled or dropped by a recogniser that %s',
  async (habit) => {
    const phone = await startRecording();
    phone.setHabit(habit);
    await phone.talk(SCRIPT);
    expect(phone.liveWords()).toBe(ALL);
  },
);

test.each(['dies', 'hangs'])(
  'phrases on which it %s are redone before notes are written',
  async (habit) => {
    const phone = await startRecording();
    await phone.talk(SCRIPT.slice(0, 3));
    phone.setHabit(habit);
    await phone.talk(SCRIPT.slice(3));
    await phone.pass(40_000);
    expect(phone.state().notices).toEqual(['recogniserStalled']);
    phone.setHabit('none');
    await phone.talk(['Goodbye.']);
    expect(phone.liveWords()).toBe([...SCRIPT.slice(0, 3), 'Goodbye.'].join(' '));

    const { transcript, decisions, gaps } = await phone.stop();
    expect([wordsOf(transcript), gaps]).toEqual([`${ALL} Goodbye.`, []]);
    expect(wordsOf(decisions)).toMatch(/raise prices/);
  },
);

test('Stop does not wait for a recogniser that hangs', async () => {
  const phone = await startRecording();
  phone.setHabit('hangs');
  await phone.talk([SCRIPT[0]]);
  expect(await phone.listen().stop()).toMatchObject({ ok: true });
});

test('a recogniser that stays dead fails the meeting, and Retry finishes it', async () => {
  const phone = await startRecording();
  phone.setHabit('dies');
  await phone.talk(SCRIPT);
  expect((await phone.stop()).problem).toMatch(/recognition stopped working/);
  phone.setHabit('none');
  await phone.services.notes.retry(phone.id);
  await phone.settle();
  expect(wordsOf((await phone.meeting()).transcript)).toBe(ALL);
});

test('one phrase that always fails is named as a gap, and costs no other', async () => {
  const phone = await startRecording();
  const { recogniser } = phone.device;
  const { recognise } = recogniser;
  recogniser.recognise = async (request, onHypothesis, signal) => {
    let hasChoked = false;
    await recognise(
      request,
      (heard) => (hasChoked ||= /jinx/.test(heard.text)) || onHypothesis(heard),
      signal,
    );
    return hasChoked ? 'failed' : 'done';
  };
  await phone.talk([SCRIPT[0], 'Half of jinx this.', SCRIPT[3]]);
  const { stage, transcript, gaps } = await phone.stop();
  expect([stage, wordsOf(transcript)]).toEqual(['done', `${SCRIPT[0]} Half of ${SCRIPT[3]}`]);
  expect(gaps).toMatchObject([{ startMs: transcript.at(-2).startMs }]);
});

test('phrases that fail in the background wait for the app to come to the front', async () => {
  const phone = await startRecording();
  phone.setHabit('diesInBackground');
  await phone.settle();
  await phone.leaveApp();
  await phone.talk(SCRIPT);
  await phone.returnToApp();
  await phone.pass(100);
  expect(phone.liveWords()).toBe(ALL);

  await phone.leaveApp();
  await phone.talk(SCRIPT);
  expect(await phone.stop()).toMatchObject({ stage: 'transcribing', problem: null });
  await phone.returnToApp();
  expect(wordsOf((await phone.meeting()).transcript)).toBe(`${ALL} ${ALL}`);
});

test('a recogniser that takes the microphone is put aside until Stop', async () => {
  const phone = await startRecording();
  phone.setHabit('takesMicrophone');
  const recognise = vi.spyOn(phone.device.recogniser, 'recognise');
  await phone.talk(SCRIPT);
  expect(phone.state()).toMatchObject({
    phase: 'recording',
    notices: ['recogniserTookMicrophone'],
  });
  expect(recognise).toHaveBeenCalledTimes(2);
  expect(wordsOf((await phone.stop()).transcript)).toBe(ALL);
});

test('without the exact language it records, recognises nothing, and transcribes after the download', async () => {
  const phone = await startListenPhone();
  phone.device.recogniser.switches.setState({ installed: ['en-US'] });
  const recognise = vi.spyOn(phone.device.recogniser, 'recognise');
  await phone.start();
  await phone.talk(SCRIPT);
  expect(await phone.stop()).toMatchObject({ stage: 'transcribing', problem: null });
  expect(recognise).not.toHaveBeenCalled();
  expect(await phone.listen().peekSpeech('en-GB')).toMatchObject({ canDownload: true });
  expect(Object.values(phone.services.queue.progress.getState())).toMatchObject([
    { label: 'Waiting for speech recognition' },
  ]);

  await phone.restart();
  must(await phone.listen().downloadLanguage('en-GB'));
  await phone.settle();
  expect(wordsOf((await phone.meeting()).transcript)).toBe(ALL);
});

test('changing the language while recording transcribes from the start', async () => {
  const phone = await startRecording();
  await phone.talk(['Misheard.']);
  await phone.talk(['Guten Morgen.'], undefined, 'de');
  await phone.listen().jot('saved so far');
  await phone.listen().downloadLanguage('de-DE');
  await phone.listen().language.set('de-DE');
  await phone.talk(['Fangen wir an.'], undefined, 'de');
  const { language, transcript } = await phone.stop();
  expect([language, wordsOf(transcript)]).toEqual(['de-DE', 'Guten Morgen. Fangen wir an.']);
});

test.each([
  ['en-DE', 'en-GB'],
  ['zh-Hans-CN', 'zh-CN'],
  ['cy-GB', 'cy-GB'],
])('a phone set to %s listens in %s', async (locale, expected) => {
  const prepare = (device) => (device.locale = () => ({ language: locale, currency: 'EUR' }));
  const phone = await startListenPhone({ prepare });
  expect(phone.listen().language.getState()).toBe(expected);
});

test('known names go in as hints', async () => {
  const phone = await startListenPhone();
  await phone.save('Trip\nWe fly to Lisbon in May.');
  await phone.settle();
  const recognise = vi.spyOn(phone.device.recogniser, 'recognise');
  await phone.start();
  await phone.talk(['Hello.']);
  expect(recognise.mock.lastCall[0].hints).toContain('Lisbon');
});
