import { expect, test, vi } from 'vitest';
import { encodeWav, joinSamples } from '@/services/listen/wav';
import { addressOf } from '../../../dev/standins/addresses';
import { silence, speak } from '../../../dev/standins/listen/voice';
import { must } from '../../support/phone';
import { SCRIPT, startListenPhone, startRecording, wordsOf } from './support';

const SPEECH = joinSamples(SCRIPT.flatMap((line) => [speak(line), silence(1200)]));
const picked = (bytes, name = 'Board call.wav') => ({
  uri: addressOf(bytes),
  name,
  mimeType: null,
  size: bytes.length,
});

async function importInto(phone, bytes) {
  phone.id = must(await phone.listen().importFile(picked(bytes))).id;
  await phone.settle();
  return phone.meeting();
}

function alterDecoder({ audioCodec }, change) {
  const { open } = audioCodec;
  audioCodec.open = async (path) => change(await open(path));
}

test('a long import is transcribed in steps, with progress, and no word is lost between them', async () => {
  const phone = await startListenPhone();
  const labels = new Set();
  phone.services.queue.progress.subscribe((all) => labels.add(Object.values(all)[0]?.label));
  const meeting = await importInto(phone, encodeWav(joinSamples(Array(9).fill(SPEECH))));
  expect(wordsOf(meeting.transcript)).toBe(Array(9).fill(SCRIPT).flat().join(' '));
  expect(meeting).toMatchObject({
    source: 'imported',
    stage: 'done',
    durationMs: (9 * SPEECH.length) / 16,
  });
  expect([...labels]).toEqual(
    expect.arrayContaining(['Reading the audio… 100%', 'Transcribing… 0%', 'Transcribing… 100%']),
  );
  expect(await phone.mediaFiles()).toEqual(['recording.m4a']);
}, 30_000);

test.each([
  ['corrupt', encodeWav(SPEECH).slice(0, 30), (decoder) => decoder],
  ['soundless', encodeWav(SPEECH), () => 'soundless'],
  ['tooLong', encodeWav(SPEECH), (decoder) => ({ ...decoder, durationMs: 4.01 * 3_600_000 })],
])('a %s file is refused at once and leaves nothing behind', async (reason, bytes, change) => {
  const phone = await startListenPhone();
  alterDecoder(phone.device, change);
  expect(await phone.listen().importFile(picked(bytes))).toMatchObject({ reason });
  expect([await phone.listNotes(), await phone.device.files.list('')]).toEqual([[], []]);
});

test.each([
  ['imported', encodeWav(silence(2000))],
  ['refused', new Uint8Array(3)],
])('the picker’s copy of a file is deleted once it is %s', async (_, bytes) => {
  const phone = await startListenPhone();
  const discardCopies = vi.spyOn(phone.device, 'discardCopies');
  const file = picked(bytes);
  await phone.listen().importFile(file);
  expect(discardCopies.mock.calls).toEqual([[[file.uri]]]);
  await phone.settle();
});

test('a file of silence, or one damaged further in, fails with its cause', async () => {
  const phone = await startListenPhone();
  expect((await importInto(phone, encodeWav(silence(5000)))).problem).toMatch(/has no sound/);
  alterDecoder(phone.device, (decoder) => ({
    ...decoder,
    read: () => Promise.reject(new Error()),
  }));
  expect((await importInto(phone, encodeWav(SPEECH))).problem).toMatch(/damaged/);
  expect(await phone.mediaFiles()).toEqual(['imported/original.wav']);
});

test('a file’s name cannot lead out of the meeting’s folder', async () => {
  const phone = await startListenPhone();
  const note = must(await phone.listen().importFile(picked(encodeWav(SPEECH), 'a./../../x')));
  expect(note.fields.audio).toBe(`media/${note.id}/imported/original`);
});

test('a stored file imported twice under one id makes one meeting', async () => {
  const phone = await startListenPhone();
  const shared = { id: 'shared-1', path: 'media/shared-1/call.wav', comment: 'From Ana' };
  await phone.device.files.write(shared.path, encodeWav(SPEECH));
  must(await phone.listen().importStored(shared));
  phone.id = must(await phone.listen().importStored(shared)).id;
  await phone.settle();
  expect(await phone.listNotes()).toMatchObject([{ id: 'shared-1', status: 'ready' }]);
  expect((await phone.meeting()).jottings).toMatchObject([{ text: 'From Ana' }]);
});

test('the speech of a video comes as text, and waits for dictation to end', async () => {
  const phone = await startListenPhone();
  const { files } = phone.device;
  await files.write('talk.mp4', encodeWav(SPEECH));
  await files.write('mute.mp4', encodeWav(silence(2000)));
  let endDictation;
  phone.listen().borrowRecogniser(() => new Promise((resolve) => (endDictation = resolve)));
  const speech = phone.listen().speechOf('talk.mp4');
  expect(await Promise.race([speech, phone.pass(1000)])).toBeUndefined();
  endDictation();
  expect(must(await speech)).toBe(SCRIPT.join(' '));
  expect(must(await phone.listen().speechOf('mute.mp4'))).toBe('');
  expect(await files.list('listen')).toEqual([]);
});

test('a compressed meeting is transcribed again in another language, once that is on the phone', async () => {
  const phone = await startRecording();
  await phone.talk(['Misheard words.']);
  await phone.talk(['Guten Morgen.'], undefined, 'de');
  const before = await phone.stop();
  expect(await phone.listen().transcribeAgain(phone.id, 'de-DE')).toMatchObject({
    reason: 'language',
  });
  expect(await phone.meeting()).toEqual(before);

  phone.device.audioCodec.compress = () => Promise.reject(new Error('Compressed twice'));
  await phone.listen().downloadLanguage('de-DE');
  must(await phone.listen().transcribeAgain(phone.id, 'de-DE'));
  await phone.settle();
  expect(await phone.meeting()).toMatchObject({
    language: 'de-DE',
    transcript: [{ text: 'Guten Morgen.' }],
  });
  expect(await phone.mediaFiles()).toEqual(['recording.m4a']);
});

test.each([
  ['fails', () => () => Promise.reject(new Error())],
  ['comes out short', (compress) => (chunks, path) => compress(chunks.slice(0, -1), path)],
])('the chunks stay when compressing %s, and it is tried again later', async (_, spoil) => {
  const phone = await startRecording();
  const { audioCodec } = phone.device;
  const { compress } = audioCodec;
  audioCodec.compress = spoil(compress);
  await phone.skip(31_000);
  expect((await phone.stop()).audioPath).toMatch(/chunks$/);
  expect(await phone.mediaFiles()).toEqual(['chunks/0000.wav', 'chunks/0001.wav']);

  audioCodec.compress = compress;
  await phone.returnToApp();
  expect(await phone.mediaFiles()).toEqual(['recording.m4a']);
});

test('audio deleted while it is being compressed does not come back', async () => {
  const phone = await startRecording();
  const { audioCodec, files } = phone.device;
  audioCodec.compress = async ([chunk], path) => {
    const bytes = await files.read(chunk);
    must(await phone.services.meetings.deleteAudio(phone.id));
    await files.write(path, bytes);
  };
  await phone.talk([SCRIPT[0]]);
  expect((await phone.stop()).audioPath).toBeNull();
  expect(await phone.mediaFiles()).toEqual([]);
});
