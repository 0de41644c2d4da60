import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wipe } from '@/services/ownership/wipe';
import { outsideFile } from '../../../dev/standins/capture';
import { must, nextTurn, START_TIME, startPhone } from '../../support/phone';
import { bytesOf, dieAfter, picture, setEntitlement, startSavingScreenshots } from './support';

const DAY = 86_400_000;
const titles = async (phone) => (await phone.listNotes()).map(({ title }) => title).sort();
const stateOf = (phone, name) => phone.services.capture.screenshots[name].getState();
const onlyNote = async (phone) => phone.services.notes.get((await phone.listNotes())[0].id);

async function take(phone, ...texts) {
  const id = await phone.device.photos.takeScreenshot(picture(...texts));
  await phone.settle();
  return id;
}

test('saving is off at first, and starts from when it is turned on', async () => {
  const phone = await startPhone();
  await take(phone, 'Before it all');
  await phone.returnToApp();
  expect(await phone.device.permissions.check('photos')).toBe('undetermined');
  await phone.pass(1000);
  await phone.services.capture.screenshots.turnOn();
  await take(phone, 'While on');
  await phone.services.capture.screenshots.turnOff();
  await take(phone, 'While off');
  await phone.pass(1000);
  await phone.services.capture.screenshots.turnOn();
  await phone.restart();
  expect(await titles(phone)).toEqual(['While on']);
});

test('a screenshot becomes a searchable note, dated when it was taken', async () => {
  const phone = await startSavingScreenshots();
  phone.kill();
  const bytes = picture('Flight to Lisbon', 'Gate 14');
  const id = await phone.device.photos.takeScreenshot(bytes);
  await phone.restart();
  await phone.device.photos.deleteScreenshot(id);

  const note = await onlyNote(phone);
  expect(note).toMatchObject({
    kind: 'screenshot',
    status: 'ready',
    createdAt: START_TIME,
    path: 'Flight to Lisbon.md',
    body: '# Flight to Lisbon\n\nGate 14\n',
  });
  expect(Object.keys(note.fields)).toEqual(['id', 'kind', 'createdAt', 'images']);
  expect(await phone.device.files.read(note.thumbnail)).toEqual(bytes);
  expect(await phone.services.notes.search('gate', { limit: 5 })).toHaveLength(1);
});

test('a picture with no text is kept under a dated title', async () => {
  const phone = await startSavingScreenshots();
  await take(phone);
  expect(await onlyNote(phone)).toMatchObject({
    title: 'Screenshot 10 Mar 2027, 10:00',
    status: 'ready',
  });
});

test.each(['denied', 'limited'])('%s access leaves saving off and says why', async (answer) => {
  const phone = await startPhone();
  phone.device.permissions.prompt.setState({ answer });
  await phone.services.capture.screenshots.turnOn();
  expect([stateOf(phone, 'savingSince'), stateOf(phone, 'stoppedBy')]).toEqual([null, answer]);
});

test('access that is taken away turns saving off, and the reason outlives a restart', async () => {
  const phone = await startSavingScreenshots();
  phone.device.permissions.states.setState({ photos: 'denied' });
  await phone.returnToApp();
  await phone.restart();
  expect([stateOf(phone, 'savingSince'), stateOf(phone, 'stoppedBy')]).toEqual([null, 'revoked']);
});

test('one that reaches the library after a newer one is still saved', async () => {
  const phone = await startSavingScreenshots();
  phone.device.clock.pass(30 * DAY);
  await take(phone, 'Newer one');
  await phone.device.photos.takeScreenshot(picture('Synced late'), START_TIME + 28 * DAY);
  await phone.settle();
  expect(await titles(phone)).toEqual(['Newer one', 'Synced late']);
});

test('screenshots taken during a lapse wait, however long it lasts', async () => {
  const phone = await startSavingScreenshots();
  await setEntitlement(phone, 'expired');
  await take(phone, 'During the lapse');
  phone.device.clock.pass(60 * DAY);
  await phone.restart();
  expect(stateOf(phone, 'holdUp')).toMatchObject({ reason: 'readOnly', count: 1 });
  expect(await titles(phone)).toEqual([]);
  await setEntitlement(phone, 'active');
  expect(await titles(phone)).toEqual(['During the lapse']);
  expect(stateOf(phone, 'holdUp')).toBeNull();
});

test('one that cannot be copied holds up no other, and is tried again', async () => {
  const phone = await startSavingScreenshots();
  const { photos } = phone.device;
  const { fileOf } = photos;
  photos.fileOf = () => Promise.reject(new Error('Only in the cloud'));
  const stuck = await take(phone, 'In the cloud');
  photos.fileOf = (id) => (id === stuck ? Promise.reject(new Error('Still')) : fileOf(id));
  await take(phone, 'On the phone');
  expect(await titles(phone)).toEqual(['On the phone']);
  expect(stateOf(phone, 'holdUp')).toMatchObject({ reason: 'unavailable', count: 1 });
  await phone.restart();
  expect(await titles(phone)).toEqual(['In the cloud', 'On the phone']);
});

test('a damaged picture is kept as failed, and can be left unread', async () => {
  const phone = await startSavingScreenshots();
  await phone.device.photos.takeScreenshot(bytesOf('not a picture'));
  await phone.settle();
  const { id, status, problem, thumbnail } = await onlyNote(phone);
  expect([status, problem]).toEqual(['failed', 'A picture could not be read. It may be damaged.']);
  must(await phone.services.capture.leaveUnread(id));
  expect(await onlyNote(phone)).toMatchObject({ status: 'ready', thumbnail });
});

test('text read while the user types goes below their words, under their title', async () => {
  const phone = await startSavingScreenshots();
  const { textReader, photos } = phone.device;
  const { read } = textReader;
  const reached = new Promise((resolve) => {
    textReader.read = (path) => new Promise((finish) => resolve(() => finish(read(path))));
  });
  await photos.takeScreenshot(picture('Flight to Lisbon', 'Gate 14'));
  const finishReading = await reached;

  const draft = phone.services.openDraft(await onlyNote(phone));
  draft.setText('# Our trip\nAsk for a window seat');
  finishReading();
  for (let second = 0; second < 20; second++) {
    await phone.settle();
    await phone.pass(1000);
  }
  expect(await titles(phone)).toEqual(['Our trip']);
  expect(draft.state.getState().text).toBe(
    '# Our trip\nAsk for a window seat\n\nFlight to Lisbon\n\nGate 14\n',
  );
});

test('picking one by hand needs no access, and makes no second note of it', async () => {
  const phone = await startSavingScreenshots();
  const id = await take(phone, 'Found by itself');
  phone.device.permissions.states.setState({ photos: 'denied' });
  const again = { ...outsideFile('IMG_1.PNG', picture('Found by itself')), id };
  const older = {
    ...outsideFile('IMG_2.PNG', picture('Last year')),
    takenAt: START_TIME - 365 * DAY,
  };
  phone.device.systemUi.log.setState({ nextPick: [again, older] });
  must(await phone.services.capture.screenshots.addOlder());
  const [, added] = must(await phone.services.capture.screenshots.addOlder());
  await phone.settle();
  expect(await titles(phone)).toEqual(['Found by itself', 'Last year']);
  expect(added.createdAt).toBe(older.takenAt);
});

test('a backlog shows its progress, and lets a note be saved meanwhile', async () => {
  const phone = await startSavingScreenshots();
  phone.kill();
  for (let number = 0; number < 60; number++) {
    await phone.device.photos.takeScreenshot(picture(`Receipt ${number}`), START_TIME + number);
  }
  await phone.launch();
  const shown = [];
  phone.services.capture.screenshots.progress.subscribe((progress) => shown.push(progress));
  while (!stateOf(phone, 'progress')) await nextTurn();
  await phone.save('Typed meanwhile');
  expect(stateOf(phone, 'progress').done).toBeLessThan(10);
  await phone.settle();
  expect(shown).toContainEqual({ done: 30, total: 60 });
  expect(shown.at(-1)).toBeNull();
  expect((await phone.listNotes()).filter(({ status }) => status === 'ready')).toHaveLength(61);
});

test('a wipe in the middle of a backlog leaves no note, picture or waiting share', async () => {
  const phone = await startSavingScreenshots();
  phone.device.shareIn({ files: [outsideFile('a.png', picture('Waiting'))] });
  await Promise.all([1, 2, 3, 4].map(() => phone.device.photos.takeScreenshot(picture('Private'))));
  await nextTurn();
  must(await wipe(phone.services, { deleteFromPickedFolder: false }));
  await phone.returnToApp();
  expect([phone.outside.paths(), await phone.device.files.list('')]).toEqual([[], []]);
  expect([stateOf(phone, 'savingSince'), stateOf(phone, 'progress')]).toEqual([null, null]);
});

const happening = fc.record({
  what: fc.constantFrom('take', 'take', 'takeTwins', 'repeat', 'deletePhoto', 'deleteNote', 'wait'),
  which: fc.nat(20),
  dieAfterSteps: fc.option(fc.nat(70), { freq: 2 }),
});

test('repeated events, deletions and kills end with one note a screenshot', async () => {
  async function live(happenings) {
    const phone = await startSavingScreenshots();
    const photoIds = new Map();
    const deleted = new Set();

    async function takeAnother() {
      const title = `Ticket number ${photoIds.size}`;
      photoIds.set(title, await phone.device.photos.takeScreenshot(picture(title, 'Admit one')));
    }

    for (const { what, which, dieAfterSteps } of happenings) {
      const notes = await phone.listNotes();
      const note = notes[which % notes.length];
      if (what === 'deleteNote' && note) {
        must(await phone.services.notes.remove(note.id));
        deleted.add(note.title);
      }
      if (what === 'wait') phone.device.clock.pass(which * DAY);
      const death = dieAfter(phone, dieAfterSteps ?? Infinity);
      if (what === 'take' || what === 'takeTwins') await takeAnother();
      if (what === 'takeTwins') await takeAnother();
      if (what === 'deletePhoto' && note) {
        await phone.device.photos.deleteScreenshot(photoIds.get(note.title));
      }
      for (let times = which % 4; times > 0; times--) phone.device.photos.changed.emit();
      await Promise.race([phone.returnToApp(), death]);
      if (dieAfterSteps !== null) await phone.restart();
    }

    await phone.services.index.reset();
    await phone.restart();
    const expected = [...photoIds.keys()].filter((title) => !deleted.has(title));
    const files = phone.outside.paths().filter((path) => !path.startsWith('.trash'));
    expect(files.map((path) => phone.outside.read(path).split('---\n')[2]).sort()).toEqual(
      expected.map((title) => `# ${title}\n\nAdmit one\n`).sort(),
    );
  }
  const happenings = fc.array(happening, { minLength: 8, maxLength: 16 });
  await fc.assert(fc.asyncProperty(happenings, live), { seed: 6, numRuns: 20 });
}, 120_000);

test('a note deleted before its screenshot was recorded as saved does not come back', async () => {
  const phone = await startSavingScreenshots();
  phone.around = ({ name }, proceed) =>
    name === 'files.append' ? Promise.reject(new Error('Killed')) : proceed();
  await take(phone, 'Unwanted one');
  must(await phone.services.notes.remove((await onlyNote(phone)).id));
  await phone.restart();
  expect(await titles(phone)).toEqual([]);
});
