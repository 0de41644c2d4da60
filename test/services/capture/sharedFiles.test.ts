import { describe, expect, test } from 'vitest';
import { encodeWav } from '@/services/listen/wav';
import { outsideFile } from '../../../dev/standins/capture';
import { speak } from '../../../dev/standins/listen/voice';
import { must, startPhone } from '../../support/phone';
import { bytesOf, page, picture, shareAndSave, waitingShares } from './support';

async function shareFile(name, bytes, mimeType = undefined) {
  const phone = await startPhone();
  const [note] = await shareAndSave(phone, { files: [outsideFile(name, bytes, mimeType)] });
  return { phone, note };
}

async function retry(phone, { id }) {
  must(await phone.services.notes.retry(id));
  await phone.settle();
  return phone.services.notes.get(id);
}

describe('pictures', () => {
  const files = [
    outsideFile('image.png', picture('Custard tarts', 'Six yolks')),
    outsideFile('IMAGE.png', picture('The pastry', 'Cold butter')),
  ];

  test('several make one note, even under one name', async () => {
    const [note, ...others] = await shareAndSave(await startPhone(), { files }, 'For Sunday');
    expect(others).toEqual([]);
    expect(note.fields.images).toHaveLength(2);
    expect(note.body).toBe(
      '# Custard tarts\n\nFor Sunday\n\nSix yolks\n\n---\n\nThe pastry\n\nCold butter\n',
    );
  });

  test('Retry reads only the one that failed', async () => {
    const phone = await startPhone();
    const { textReader } = phone.device;
    const { read } = textReader;
    textReader.read = (path) =>
      path.includes('IMAGE') ? Promise.reject(new Error('Busy')) : read(path);
    const [failed] = await shareAndSave(phone, { files });
    expect(failed).toMatchObject({ status: 'failed', body: '# Custard tarts\n\nSix yolks\n' });
    textReader.read = read;
    expect(await retry(phone, failed)).toMatchObject({
      status: 'ready',
      body: '# Custard tarts\n\nSix yolks\n\nThe pastry\n\nCold butter\n',
    });
  });
});

describe('a PDF', () => {
  test('is read page by page, and keeps its first as a cover', async () => {
    const views = [page('Tenancy agreement', 'Rent is 900'), page('Pets', 'One cat')];
    const { phone, note } = await shareFile('scan_0042.pdf', bytesOf({ views }));
    expect(note.body).toBe('# Tenancy agreement\n\nRent is 900\n\nPets\n\nOne cat\n');
    const kept = (await phone.device.files.list('media')).map(({ path }) => path);
    expect(kept).toEqual([note.fields.file, note.thumbnail]);
  });

  test.each([
    [bytesOf({ views: Array(201).fill(page('Page')) }), /up to 200 pages/],
    [bytesOf('%PDF-1.7 cut short'), /damaged or need a password/],
  ])('that cannot be read is kept, with the cause', async (bytes, cause) => {
    const { phone, note } = await shareFile('Manual.pdf', bytes);
    expect(note).toMatchObject({
      title: 'Manual',
      status: 'failed',
      problem: expect.stringMatching(cause),
    });
    expect(await phone.device.files.read(note.fields.file)).toEqual(bytes);
  });
});

test('a video gives each caption once, and its speech on a later try', async () => {
  const captions = ['Warm the milk', 'Warm the milk', 'Add six yolks'];
  const views = captions.map((caption) => page('Custard in a minute', caption));
  const { phone, note } = await shareFile('clip.mp4', bytesOf({ views, durationMs: 12_000 }));
  expect(note).toMatchObject({ status: 'failed', fields: { unread: ['speech'] } });
  phone.services.listen.speechOf = async () => ({ ok: true, value: 'Keep stirring.' });
  expect((await retry(phone, note)).body).toBe(
    '# Custard in a minute\n\n## On screen\n\nCustard in a minute\nWarm the milk\nAdd six yolks\n\n## Speech\n\nKeep stirring.\n',
  );
});

test('a long video holds up no other note, and deleting it stops the listening', async () => {
  const phone = await startPhone();
  const { listen, capture, queue, notes } = phone.services;
  let signal;
  listen.speechOf = (_path, work) => new Promise(() => (signal = work.signal));
  const files = [
    outsideFile('a.png', picture('Read meanwhile')),
    outsideFile('Lecture.mp4', bytesOf('x')),
  ];
  phone.device.shareIn({ files });
  const [photo, video] = must(await capture.shares.save(waitingShares(phone)[0].id));
  await queue.drained();
  expect((await notes.get(photo.id)).title).toBe('Read meanwhile');
  expect(signal.aborted).toBe(false);
  must(await notes.remove(video.id));
  expect(signal.aborted).toBe(true);
});

describe('a recording', () => {
  test('becomes an imported meeting, with the comment as a jotting', async () => {
    const phone = await startPhone();
    const file = outsideFile('Call with Maya.wav', encodeWav(speak('we decided to raise prices')));
    const [note] = await shareAndSave(phone, { files: [file] }, 'Tell Tom');
    const { source, transcript, jottings } = phone.services.meetings.read(note);
    expect([note.kind, source, jottings[0].text]).toEqual(['meeting', 'imported', 'Tell Tom']);
    expect(transcript[0].text).toMatch(/we decided to raise prices/i);
  });

  test('that will not play is kept as a file', async () => {
    const { phone, note } = await shareFile('Call.m4a', bytesOf('cut short'));
    expect(note).toMatchObject({ kind: 'saved', title: 'Call', status: 'failed' });
    expect(await phone.device.files.read(note.fields.file)).toEqual(bytesOf('cut short'));
  });
});

describe('a text file', () => {
  const MARKDOWN = '---\nid: theirs\ntags: [food]\n---\n\n# Café list\n\n- Manteigaria\n- Aloma\n';

  test.each([
    ['as it is', MARKDOWN],
    ['with a byte order mark and Windows line ends', `\uFEFF${MARKDOWN.replaceAll('\n', '\r\n')}`],
    ['with old Mac line ends', MARKDOWN.replaceAll('\n', '\r')],
  ])('reads the same %s', async (_, text) => {
    const { note } = await shareFile('list.md', bytesOf(text), 'application/octet-stream');
    expect(note).toMatchObject({
      body: '# Café list\n\n- Manteigaria\n- Aloma\n',
      fields: { tags: ['food'] },
    });
    expect(note.id).not.toBe('theirs');
  });

  test.each([
    ['Milk\nEggs', '# Shopping\n\nMilk\nEggs\n'],
    ['', '# Shopping\n'],
  ])('without a heading goes by its name', async (text, body) => {
    const { note } = await shareFile('Shopping.TXT', bytesOf(text));
    expect(note).toMatchObject({ body, status: 'ready' });
  });

  test.each([
    ['Windows-1252', Buffer.from('Café', 'latin1'), /not UTF-8/],
    ['UTF-16', Buffer.from('\uFEFFCafe', 'utf16le'), /not UTF-8/],
    ['UTF-16 with no mark', Buffer.from('Cafe', 'utf16le'), /not UTF-8/],
    ['over 5 MB', Buffer.alloc(6_000_000, 'a'), /5 MB/],
  ])('that is %s is kept unread, with the cause', async (_, bytes, cause) => {
    const { note } = await shareFile('Notes.txt', new Uint8Array(bytes));
    expect(note).toMatchObject({ body: '# Notes\n', problem: expect.stringMatching(cause) });
  });
});

test.each([
  ['Budget 2027.xlsx', 'Budget 2027.xlsx'],
  ['../../index.db', 'index.db'],
  ['.env', 'Untitled.env'],
])('any other file, such as %j, is kept under its name in its own folder', async (name, kept) => {
  const { phone, note } = await shareFile(name, bytesOf('content'));
  expect(note).toMatchObject({
    title: name,
    status: 'ready',
    fields: { file: `media/${note.id}/${kept}` },
  });
  expect(await phone.device.files.read(note.fields.file)).toEqual(bytesOf('content'));
});
