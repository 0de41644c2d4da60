import { randomBytes } from 'node:crypto';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { splitIntoParts } from '@/services/ownership/exportAll';
import { NOTE_KINDS } from '@/types/note';
import { must, startPhone } from '../support/phone';

const PICKED = { handle: 'v', name: 'v' };
const exportAll = (phone, options = {}) =>
  phone.services.ownership.exportAll({
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });

async function startWithPicture() {
  const phone = await startPhone();
  const picture = randomBytes(1_000_000);
  await phone.device.files.write('media/shot/1.png', picture);
  await phone.save('Café 東京', {
    id: 'shot',
    kind: 'screenshot',
    fields: { images: ['media/shot/1.png'] },
  });
  await phone.settle();
  return { phone, picture };
}

describe('export', () => {
  it('gives, after a wipe, a vault that opens whole with its media', async () => {
    const { phone, picture } = await startWithPicture();
    for (const kind of NOTE_KINDS) await phone.save(`A ${kind}\ntext`, { kind });
    await phone.device.files.write('media/deleted-note/1.png', picture);
    phone.device.billing.setEntitlement('expired');
    await phone.settle();
    const before = await phone.listNotes();
    const [fractions, appended] = [[], []];
    phone.around = ({ name, args }, proceed) => (
      name === 'files.append' && appended.push(args[1].length),
      proceed()
    );

    const [path] = must(
      await exportAll(phone, { onProgress: (fraction) => fractions.push(fraction) }),
    );
    expect(fractions.at(-1)).toBe(1);
    expect(Math.max(...appended)).toBeLessThan(picture.length / 2);
    const zip = await JSZip.loadAsync(await phone.device.files.read(path), { checkCRC32: true });
    expect(zip.file('media/deleted-note/1.png')).toBeNull();

    must(await phone.services.ownership.wipe({ deleteFromPickedFolder: false }));
    await phone.settle();
    expect(phone.host.disk.below('')).toEqual([]);
    expect(await phone.listNotes()).toEqual([]);

    for (const file of Object.values(zip.files)) {
      await phone.device.vaults.open(PICKED).write(file.name, await file.async('uint8array'));
    }
    must(await phone.services.folder.changeLocation(PICKED, { bringNotes: false }));
    expect(await phone.listNotes()).toEqual(before);
    expect(picture.equals(await phone.device.files.read('media/shot/1.png'))).toBe(true);
  });

  it('refuses at once without room, and leaves nothing when cancelled', async () => {
    const { phone } = await startWithPicture();
    const controller = new AbortController();
    const cancelled = await exportAll(phone, {
      signal: controller.signal,
      onProgress: (done) => done > 0.5 && controller.abort(),
    });
    expect(cancelled.reason).toBe('cancelled');
    expect(await phone.device.files.list('export')).toEqual([]);
    phone.host.disk.isFull = true;
    expect((await exportAll(phone)).message).toBe(
      'The export needs 2 MB more free space on this phone.',
    );
  });

  it('goes into parts before a zip’s limits', () => {
    const lengths = (sizes) =>
      splitIntoParts(sizes.map((size) => ({ size }))).map((part) => part.length);
    expect(lengths([1e9, 1e9, 1e9, 5])).toEqual([2, 2]);
    expect(lengths(Array(70_000).fill(1))).toEqual([60_000, 10_000]);
  });
});

describe('wiping with a picked folder', () => {
  const THEIRS = {
    '.obsidian/app.json': '{}',
    '.trash/old.md': 'old',
    'a/b.md': '---\r\nid: 7\r\n---\r\nx',
  };

  it('gives up its access to the folder', async () => {
    const { device, services } = await startPhone();
    const picked = await device.vaults.pickFolder();
    must(await services.folder.changeLocation(picked, { bringNotes: false }));
    must(await services.ownership.wipe({ deleteFromPickedFolder: false }));
    await expect(device.vaults.open(picked).list()).rejects.toThrow();
  });

  it.each([
    [false, ['.trash/Deleted.md', 'Ours.md']],
    [true, []],
  ])(
    'deleting our notes %s, touches no other tool’s file',
    async (deleteFromPickedFolder, oursLeft) => {
      const phone = await startPhone();
      const { folder, notes, ownership, lock, subscription } = phone.services;
      await folder.changeLocation(PICKED, { bringNotes: false });
      for (const [path, text] of Object.entries(THEIRS)) await phone.outside.write(path, text);
      await phone.save('Ours');
      await notes.remove((await phone.save('Deleted')).id);
      await lock.turn(true);
      phone.device.billing.store.setState({ fault: 'unreachable' });

      must(await ownership.wipe({ deleteFromPickedFolder }));
      expect(phone.outside.paths('folders/v/')).toEqual(
        [...Object.keys(THEIRS), ...oursLeft].sort(),
      );
      for (const [path, text] of Object.entries(THEIRS)) {
        expect(Buffer.from(phone.host.disk.get(`folders/v/${path}`).bytes).toString()).toBe(text);
      }
      expect(folder.state.getState().location).toBeNull();
      expect(lock.state.getState().isOn).toBe(false);
      expect(subscription.isActive()).toBe(true);
    },
  );
});

it('keeps a deleted note’s media for 30 days', async () => {
  const { phone } = await startWithPicture();
  await phone.services.notes.remove('shot');
  for (const [days, filesLeft] of [
    [29, 1],
    [2, 0],
  ]) {
    phone.device.clock.pass(days * 86_400_000);
    await phone.restart();
    expect(await phone.device.files.list('media')).toHaveLength(filesLeft);
  }
});
