import { describe, expect, test } from 'vitest';
import { hostOf } from '@/services/capture/shares/links';
import { outsideFile } from '../../../dev/standins/capture';
import { must, startPhone } from '../../support/phone';
import { bytesOf, dieAfter, picture, setEntitlement, shareAndSave, waitingShares } from './support';

const URL = 'https://www.example.com/2027/03/tiled-bakeries-of-lisbon.html?ref=feed';

describe('words and links', () => {
  test('a link keeps its address, app, title and comment', async () => {
    const phone = await startPhone();
    const share = {
      text: URL,
      title: 'Tiled bakeries',
      description: 'Five shops.',
      sourceApp: 'Chrome',
    };
    const [note] = await shareAndSave(phone, share, 'Go before ten');
    expect(note).toMatchObject({
      kind: 'saved',
      status: 'ready',
      fields: { sourceUrl: URL, sourceApp: 'Chrome' },
      body: `# Tiled bakeries\n\nGo before ten\n\nFive shops.\n\n${URL}\n`,
    });
    expect(await phone.device.files.list('shares')).toEqual([]);
  });

  test.each([
    [URL, 'Tiled bakeries of lisbon', URL],
    ['https://youtu.be/dQw4-9WgXcQ', 'youtu.be', 'https://youtu.be/dQw4-9WgXcQ'],
    ['Best tarts in town: https://a.example/x.', 'Best tarts in town', 'https://a.example/x'],
    [
      'See (https://a.example/Nata_(tart)) first',
      'See (https://a.example/Nata_(tart)) first',
      'https://a.example/Nata_(tart)',
    ],
    [
      'Both https://a.example and https://b.example',
      'Both https://a.example and https://b.example',
      undefined,
    ],
    ['Packing list\r\nSocks', 'Packing list', undefined],
    ['---\nid: other\n---\nHello', 'id: other', undefined],
  ])('%j is titled %j', async (text, title, sourceUrl) => {
    const [note] = await shareAndSave(await startPhone(), { text });
    expect([note.title, note.fields.sourceUrl]).toEqual([title, sourceUrl]);
  });

  test('only a web address counts as a source, under its true host', () => {
    const sources = [
      'javascript:alert(1)',
      'starkept://listen',
      7,
      'https://bank.example@evil.example/',
    ];
    expect(sources.map(hostOf)).toEqual([null, null, null, 'evil.example']);
  });
});

describe('waiting', () => {
  const photo = (...texts) => outsideFile('image.png', picture(...texts));

  test('a cold start, a second share and a kill lose nothing', async () => {
    let isFirst = true;
    const phone = await startPhone({
      prepare(device) {
        if (isFirst) device.shareIn({ files: [photo('Cold start')] });
        isFirst = false;
      },
    });
    await phone.pass(1);
    phone.device.shareIn({ text: 'Second share' });
    phone.services.capture.shares.setComment(waitingShares(phone)[1].id, 'Half a thought');
    await phone.leaveApp();
    await phone.restart();
    phone.around = ({ name }, proceed) =>
      name === 'files.copyIn' ? Promise.reject(new Error('The address has expired')) : proceed();

    const saved = [];
    for (const { id } of waitingShares(phone)) {
      saved.push(...must(await phone.services.capture.shares.save(id)));
    }
    await phone.settle();
    const notes = await Promise.all(saved.map(({ id }) => phone.services.notes.get(id)));
    expect(notes.map(({ body }) => body)).toEqual([
      '# Cold start\n',
      'Second share\n\nHalf a thought\n',
    ]);
  });

  test('a kill at any step of saving ends with each note once', async () => {
    for (let steps = 0; steps < 110; steps += 5) {
      const phone = await startPhone();
      phone.device.shareIn({
        files: [photo('A menu'), outsideFile('Plan.md', bytesOf('Go early'))],
      });
      await phone.settle();
      const saveAll = () =>
        Promise.all(waitingShares(phone).map(({ id }) => phone.services.capture.shares.save(id)));
      await Promise.race([dieAfter(phone, steps), saveAll().then(phone.settle)]);
      await phone.restart();
      await saveAll().then(phone.settle);
      const notes = (await phone.listNotes()).map(({ title, snippet }) => `${title}|${snippet}`);
      expect(notes.sort()).toEqual(['A menu|', 'Plan|Go early']);
    }
  }, 60_000);

  test('without a subscription it says why and waits', async () => {
    const phone = await startPhone();
    await setEntitlement(phone, 'expired');
    phone.device.shareIn({ files: [photo('Kept for later')] });
    const [{ id }] = waitingShares(phone);
    expect(await phone.services.capture.shares.save(id)).toMatchObject({ reason: 'readOnly' });
    await phone.settle();
    await phone.restart();
    await setEntitlement(phone, 'active');
    expect(must(await phone.services.capture.shares.save(id))).toHaveLength(1);
  });

  test('discarding leaves nothing on the phone', async () => {
    const phone = await startPhone();
    phone.device.shareIn({ files: [photo('Secret'), outsideFile('a.zip', bytesOf('PK'))] });
    must(await phone.services.capture.shares.discard(waitingShares(phone)[0].id));
    expect(await phone.device.files.list('')).toEqual([]);
  });

  test('closing the sheet during a save takes nothing from the note', async () => {
    const phone = await startPhone();
    const { shares } = phone.services.capture;
    phone.device.shareIn({ files: [photo('Saved in time')] });
    const [{ id }] = waitingShares(phone);
    await Promise.all([shares.save(id), shares.discard(id)]);
    await phone.settle();
    expect(await phone.listNotes()).toMatchObject([{ title: 'Saved in time', status: 'ready' }]);
  });

  test('a full phone says so, and the share can be saved once there is room', async () => {
    const phone = await startPhone();
    phone.host.disk.isFull = true;
    phone.device.shareIn({ files: [photo('No room yet')] });
    const [{ id }] = waitingShares(phone);
    expect((await phone.services.capture.shares.save(id)).message).toMatch(/out of storage/);
    phone.host.disk.isFull = false;
    must(await phone.services.capture.shares.save(id));
    await phone.settle();
    expect((await phone.listNotes()).map(({ title }) => title)).toEqual(['No room yet']);
  });

  test('a file over the limit, or withheld, is refused by name and the rest is saved', async () => {
    const phone = await startPhone();
    const huge = { ...outsideFile('Film.mov', bytesOf('x')), size: 2_000_000_001 };
    const withheld = { ...outsideFile('Gone.pdf', bytesOf('x')), uri: 'content://gone' };
    phone.device.shareIn({ files: [huge, withheld, photo('Small one')] });
    await phone.settle();
    const [{ id, files }] = waitingShares(phone);
    expect(files.map(({ problem }) => problem)).toEqual([
      'Too large to keep. The limit is 2 GB a file.',
      'The other app would not hand this over. Share it again.',
      null,
    ]);
    expect(must(await phone.services.capture.shares.save(id))).toHaveLength(1);
    expect(await phone.device.files.list('media')).toHaveLength(1);
  });
});
