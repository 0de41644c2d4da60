import { describe, expect, it } from 'vitest';
import { must, startPhone } from '../../support/phone';

const folderNamed = (handle) => ({ handle, name: handle });
const moveTo = (phone, handle, bringNotes = true) =>
  phone.services.folder.changeLocation(handle && folderNamed(handle), { bringNotes });

describe('changing the notes folder', () => {
  it('brings the notes beside what is there, and back without other tools’ files', async () => {
    const phone = await startPhone();
    const { id } = await phone.save('Plan\nours');
    await phone.device.vaults.open(folderNamed('v')).write('Plan.md', Buffer.from('theirs'));
    must(await moveTo(phone, 'v'));
    await phone.restart();
    expect(phone.outside.paths('documents/')).toEqual([]);
    expect(await phone.services.notes.get(id)).toMatchObject({
      path: 'Plan 2.md',
      status: 'ready',
    });
    expect(await phone.listNotes()).toHaveLength(2);

    must(await moveTo(phone, null));
    expect(phone.outside.paths('folders/v/')).toEqual(['Plan.md']);
    expect(await phone.listNotes()).toMatchObject([{ id, status: 'ready' }]);
  });

  it('does not call notes left behind missing', async () => {
    const phone = await startPhone();
    await phone.save('Plan');
    must(await moveTo(phone, 'v', false));
    expect(await phone.listNotes()).toEqual([]);
    expect(phone.outside.paths('documents/')).toEqual(['Plan.md']);
  });

  it('ends a conversation about the folder that was left', async () => {
    const phone = await startPhone({ files: { 'Gate.md': 'The gate code is 7781' } });
    const { conversation } = phone.services.assistant;
    expect((await conversation.send('what is the gate code')).answer.sources).toHaveLength(1);
    await moveTo(phone, 'v', false);
    expect(conversation.state.getState().exchanges).toEqual([]);
  });

  it('stays put when a copy does not verify', async () => {
    const phone = await startPhone();
    await phone.save('Plan');
    phone.around = ({ name, args }, proceed) => {
      if (name === 'vault.write') args[1] = args[1].slice(1);
      return proceed();
    };
    expect((await moveTo(phone, 'v')).message).toContain('“Plan.md” did not copy whole');
    expect(phone.services.folder.state.getState().location).toBeNull();
    expect(phone.outside.paths()).toEqual(['Plan.md']);
  });

  it.each([
    ['itself', 'v/a', 'v/a', ['a/Plan.md']],
    ['its parent', 'v/a', 'v', ['a/Plan.md']],
    ['a folder inside it', 'v', 'v/a', ['a/Plan.md']],
  ])('loses and doubles nothing when the new folder is %s', async (_, from, to, paths) => {
    const phone = await startPhone();
    await moveTo(phone, from);
    await phone.save('Plan');
    must(await moveTo(phone, to));
    expect(phone.outside.paths('folders/v/')).toEqual(paths);
    expect(await phone.listNotes()).toMatchObject([{ title: 'Plan', status: 'ready' }]);
  });
});
