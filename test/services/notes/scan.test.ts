import { describe, expect, it } from 'vitest';
import { must, startPhone } from '../../support/phone';

const shown = async (phone) =>
  (await phone.listNotes()).map(({ path, status }) => `${path} ${status}`).sort();

describe('rescanning', () => {
  it('reads only what changed, and skips hidden folders and other files', async () => {
    const files = { 'a.md': 'a', 'sub/b.MD': 'b', '.obsidian/c.md': 'c', 'd.png': 'd' };
    const phone = await startPhone({ files });
    const read = [];
    phone.around = ({ name, args }, proceed) => (
      name === 'vault.read' && read.push(args[0]),
      proceed()
    );
    await phone.outside.write('a.md', 'changed');
    await phone.returnToApp();
    expect(read).toEqual(['a.md']);
    expect(await shown(phone)).toEqual(['a.md ready', 'sub/b.MD ready']);
    expect((await phone.services.notes.getByPath('a.md')).body).toBe('changed');
  });

  it('follows renames and moves, with or without an id', async () => {
    const phone = await startPhone({ files: { 'theirs.md': 'text', 'edited.md': 'one' } });
    await phone.save('Ours');
    const before = await phone.listNotes();
    await phone.outside.move('Ours.md', 'x/Moved.md');
    await phone.outside.move('theirs.md', 'renamed.md');
    await phone.outside.remove('edited.md');
    await phone.outside.write('y/edited.md', 'one and two');
    await phone.returnToApp();
    expect(await shown(phone)).toEqual([
      'renamed.md ready',
      'x/Moved.md ready',
      'y/edited.md ready',
    ]);
    const ids = (notes) => notes.map(({ id }) => id).sort();
    expect(ids(await phone.listNotes())).toEqual(ids(before));
  });

  it('lists a copy with the same id apart, and lets it succeed the original', async () => {
    const phone = await startPhone();
    const { notes } = phone.services;
    const { id } = await phone.save('Plan\none');
    await phone.outside.write('Plan copy.md', phone.outside.read('Plan.md'));
    await phone.returnToApp();
    const copy = await notes.getByPath('Plan copy.md');
    expect(copy.id).not.toBe(id);
    must(await notes.update(copy.id, () => ({ body: 'Plan\ntwo' })));
    expect(await notes.get(id)).toMatchObject({ path: 'Plan.md', body: 'Plan\none' });

    await phone.outside.remove('Plan.md');
    await phone.returnToApp();
    expect(await phone.listNotes()).toMatchObject([{ id, path: 'Plan copy.md', status: 'ready' }]);
  });

  it('follows a note whose file has changed places with another', async () => {
    const phone = await startPhone({ files: { 'x.md': 'theirs' } });
    const { id } = await phone.save('Plan');
    await phone.outside.write('x.md', phone.outside.read('Plan.md'));
    await phone.pass(1000);
    await phone.outside.write('Plan.md', 'theirs');
    await phone.returnToApp();
    expect(await shown(phone)).toEqual(['Plan.md ready', 'x.md ready']);
    expect((await phone.services.notes.get(id)).path).toBe('x.md');
  });

  it('marks a missing file as failed until it returns or is removed', async () => {
    const phone = await startPhone({ files: { 'a.md': 'a', 'b.md': 'bb' } });
    const { notes } = phone.services;
    await phone.outside.remove('a.md');
    await phone.outside.remove('b.md');
    await phone.returnToApp();
    expect(await shown(phone)).toEqual(['a.md failed', 'b.md failed']);
    await phone.outside.write('a.md', 'a');
    must(await notes.retry((await notes.getByPath('a.md')).id));
    must(await notes.remove((await notes.getByPath('b.md')).id));
    expect(await shown(phone)).toEqual(['a.md ready']);
  });

  it('blames an unreachable folder, not its notes', async () => {
    const phone = await startPhone({ files: { 'a.md': 'a' } });
    phone.device.vaults.switches.setState({ reachable: false });
    await phone.restart();
    expect(phone.services.folder.state.getState().problem).toContain('cannot be reached');
    expect(await shown(phone)).toEqual(['a.md ready']);
  });

  it('keeps a note whose file went to the cloud, and reads a new one once it has come', async () => {
    const phone = await startPhone({ files: { 'old.md': 'kept' } });
    await phone.outside.write('old.md', 'changed elsewhere');
    await phone.outside.write('new.md', 'new');
    phone.device.vaults.switches.setState({ placeholders: ['old.md', 'new.md'] });
    await phone.returnToApp();
    expect(await shown(phone)).toEqual(['new.md failed', 'old.md ready']);
    phone.device.vaults.switches.setState({ placeholders: [] });
    await phone.pass(10_000);
    await phone.settle();
    expect(await shown(phone)).toEqual(['new.md ready', 'old.md ready']);
  });

  it('waits out a file that is briefly empty, and believes one that stays so', async () => {
    const phone = await startPhone();
    const { id } = await phone.save('Plan\ntext');
    await phone.outside.write('Plan.md', '');
    await phone.returnToApp();
    expect((await phone.services.notes.get(id)).body).toBe('Plan\ntext');
    await phone.pass(10_000);
    await phone.settle();
    expect((await phone.services.notes.get(id)).body).toBe('');
    expect(phone.outside.paths()).toEqual(['Plan.md']);
  });
});

describe('the index', () => {
  it.each([
    ['deleted', (database) => database.destroy()],
    ['overwritten', (database) => database.damage((bytes) => bytes.fill(7))],
    ['damaged after its header', (database) => database.damage((bytes) => bytes.fill(7, 100))],
    [
      'damaged in its second half',
      (database) => database.damage((bytes) => bytes.fill(7, bytes.length / 2)),
    ],
    [
      'from a later release',
      async (database) => (await database.open()).runScript('PRAGMA user_version = 999'),
    ],
  ])('comes back from the files when %s', async (_, harm) => {
    const phone = await startPhone();
    for (let place = 0; place < 60; place++)
      await phone.save(`N${place}\n[[N0]] ${'word '.repeat(300)}`);
    const before = await phone.listNotes();
    phone.kill();
    await harm(phone.host.database);
    await phone.restart();
    // Damage shows when a page is first read.
    await phone.services.notes.search('word', { limit: 99 });
    await phone.settle();
    const { notes, links } = phone.services;
    expect(await phone.listNotes()).toEqual(before);
    expect(await notes.search('word', { limit: 99 })).toHaveLength(60);
    expect(await links.incoming((await notes.getByPath('N0.md')).id)).toHaveLength(59);
  });
});
