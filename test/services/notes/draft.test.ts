import { describe, expect, it } from 'vitest';
import { must, startPhone } from '../../support/phone';

const bodies = async (phone) =>
  Object.fromEntries(
    await Promise.all(
      (await phone.listNotes()).map(async ({ id, path }) => [
        path,
        (await phone.services.notes.get(id)).body,
      ]),
    ),
  );

async function openPlan() {
  const phone = await startPhone();
  const draft = phone.services.openDraft(await phone.save('Plan\none'));
  const editOutside = (word) =>
    phone.outside.write('Plan.md', phone.outside.read('Plan.md').replace('one', word));
  return { phone, draft, editOutside };
}

const CONFLICT = 'Plan (conflict 2027-03-10 1000).md';

describe('a draft', () => {
  it('saves every 2 s of unbroken typing, and takes its name on leaving', async () => {
    const phone = await startPhone();
    const draft = phone.services.openDraft(null);
    for (const text of ['G', 'Ga', 'Gat', 'Gate', 'Gate code']) {
      draft.setText(text);
      await phone.pass(550);
    }
    expect(await bodies(phone)).toEqual({ 'Gate.md': 'Gate' });
    expect(draft.state.getState().status).toBe('unsaved');
    must(await draft.close());
    expect(await bodies(phone)).toEqual({ 'Gate code.md': 'Gate code' });
  });

  it('saves on going to the background', async () => {
    const { phone, draft } = await openPlan();
    draft.setText('Trip\ntwo');
    await phone.leaveApp();
    await phone.restart();
    expect(await bodies(phone)).toEqual({ 'Trip.md': 'Trip\ntwo' });
  });

  it('discards a note left blank, keeping its last text in the trash', async () => {
    const { phone, draft } = await openPlan();
    must(await phone.services.openDraft(null).close());
    draft.setText(' \n');
    await phone.pass(5000);
    must(await draft.close());
    expect(await phone.listNotes()).toEqual([]);
    expect(phone.outside.read('.trash/Plan.md')).toContain('Plan\none');
  });

  it('keeps the text and says why when a save fails, then saves by itself', async () => {
    const { phone, draft } = await openPlan();
    phone.host.disk.isFull = true;
    draft.setText('Plan\ntwo');
    expect((await draft.close()).message).toContain('out of storage');
    expect(draft.state.getState()).toMatchObject({ text: 'Plan\ntwo', status: 'failed' });
    phone.host.disk.isFull = false;
    await phone.pass(2000);
    expect(await bodies(phone)).toEqual({ 'Plan.md': 'Plan\ntwo' });
  });

  it('keeps both versions when the file was edited outside before the typing', async () => {
    const { phone, draft, editOutside } = await openPlan();
    await editOutside('theirs');
    await phone.pass(100);
    draft.setText('Plan\nmine');
    must(await draft.close());
    expect(await bodies(phone)).toEqual({ 'Plan.md': 'Plan\nmine', [CONFLICT]: 'Plan\ntheirs' });
    expect(draft.state.getState().conflictCopy.path).toBe(CONFLICT);
  });

  it('lets a later outside edit win, and keeps the typing beside it', async () => {
    const { phone, draft, editOutside } = await openPlan();
    draft.setText('Plan\nmine');
    await phone.pass(100);
    await editOutside('theirs');
    must(await draft.save());
    expect(await bodies(phone)).toEqual({ 'Plan.md': 'Plan\ntheirs', [CONFLICT]: 'Plan\nmine' });
    expect(draft.state.getState().text).toBe('Plan\ntheirs');
  });

  it('shows an outside edit while nothing is unsaved', async () => {
    const { phone, draft, editOutside } = await openPlan();
    await editOutside('theirs');
    await phone.returnToApp();
    draft.setText(`${draft.state.getState().text} and mine`);
    await draft.close();
    expect(await bodies(phone)).toEqual({ 'Plan.md': 'Plan\ntheirs and mine' });
  });

  it.each([
    ['renamed', (outside) => outside.move('Plan.md', 'x/Other.md'), 'x/Other.md'],
    ['deleted', (outside) => outside.remove('Plan.md'), 'Plan.md'],
    ['briefly empty', (outside) => outside.write('Plan.md', ''), 'Plan.md'],
  ])('saves once into a file that was %s under it', async (_, interfere, path) => {
    const { phone, draft } = await openPlan();
    await interfere(phone.outside);
    draft.setText('Plan\ntwo');
    must(await draft.close());
    expect(await bodies(phone)).toEqual({ [path]: 'Plan\ntwo' });
  });

  it('leaves B untouched when it is opened at once after typing in A', async () => {
    const { phone, draft } = await openPlan();
    const other = await phone.save('B\nsame');
    draft.setText('Plan\ntwo');
    await Promise.all([draft.close(), phone.services.openDraft(other).close()]);
    expect(await bodies(phone)).toEqual({ 'Plan.md': 'Plan\ntwo', 'B.md': 'B\nsame' });
  });

  it('does not double front matter typed into another tool’s file', async () => {
    const phone = await startPhone({ files: { 'x.md': 'text' } });
    const draft = phone.services.openDraft(await phone.services.notes.getByPath('x.md'));
    for (const text of ['---\na: 1\n---\ntext', '---\na: 12\n---\ntext!']) {
      draft.setText(text);
      await phone.pass(2000);
    }
    expect(phone.outside.paths()).toEqual(['x.md']);
    expect(phone.outside.read('x.md')).toBe('---\na: 12\n---\ntext!');
  });

  it('saves an edit under way when the subscription lapses, and starts no new one', async () => {
    const { phone, draft } = await openPlan();
    phone.device.billing.setEntitlement('expired');
    await phone.settle();
    draft.setText('Trip\ntwo');
    must(await draft.close());
    expect(await bodies(phone)).toEqual({ 'Trip.md': 'Trip\ntwo' });
    expect(phone.services.openDraft(null).editable).toBe(false);
  });
});
