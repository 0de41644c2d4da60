import { describe, expect, it } from 'vitest';
import { must, startPhone } from '../../support/phone';

describe('saving a note', () => {
  it('writes a Markdown file with id, kind and createdAt', async () => {
    const phone = await startPhone();
    const note = await phone.save('Gate code\nIt is 7781');
    expect(note).toMatchObject({ title: 'Gate code', snippet: 'It is 7781', status: 'ready' });
    expect(phone.outside.read('Gate code.md')).toBe(
      `---\nid: ${note.id}\nkind: note\ncreatedAt: 2027-03-10T09:00:00.001Z\n---\nGate code\nIt is 7781`,
    );
  });

  it.each([
    ['\n\n## Trip ##\ntext', 'Trip'],
    ['# C# tips', 'C# tips'],
    ['- [ ] **Buy** milk', 'Buy milk'],
    ['😀'.repeat(130), '😀'.repeat(120)],
  ])('titles %j', async (body, title) => {
    expect((await (await startPhone()).save(body)).title).toBe(title);
  });

  it('gives awkward titles distinct legal names inside the vault', async () => {
    const phone = await startPhone();
    const titles = ['Plan', 'plan', 'Q1>Q2', 'Q1?Q2', '../x', 'CON', '.hidden', '???'];
    const paths = [];
    for (const title of [...titles, '東'.repeat(120), `${'東'.repeat(119)}京`]) {
      paths.push((await phone.save(title)).path);
    }
    expect(paths).toEqual([
      ...['Plan.md', 'plan 2.md', 'Q1 Q2.md', 'Q1 Q2 2.md', 'x.md', 'CON_.md', 'hidden.md'],
      ...['Untitled.md', `${'東'.repeat(60)}.md`, `${'東'.repeat(60)} 2.md`],
    ]);
  });

  it('does not overwrite a file that it has not yet indexed', async () => {
    const phone = await startPhone();
    await phone.outside.write('plan.md', 'theirs');
    expect((await phone.save('Plan')).path).toBe('Plan 2.md');
    expect(phone.outside.read('plan.md')).toBe('theirs');
  });

  it('keeps a body that looks like front matter as text', async () => {
    const phone = await startPhone();
    const body = '---\nkind: purchase\n---\nhello';
    const { id } = await phone.save(body);
    await phone.host.database.destroy();
    await phone.restart();
    expect(await phone.services.notes.get(id)).toMatchObject({ kind: 'note', body });
  });

  it('makes one note of a request repeated with its id', async () => {
    const phone = await startPhone();
    await Promise.all([phone.save('Once', { id: 'a1' }), phone.save('Once', { id: 'a1' })]);
    expect(phone.outside.paths()).toEqual(['Once.md']);
  });

  it('refuses blank and oversized text, and any write without a subscription', async () => {
    const phone = await startPhone();
    const { notes, subscription } = phone.services;
    const { id } = await phone.save('Kept');
    expect((await notes.create({ kind: 'note', body: ' \n' })).reason).toBe('blank');
    expect((await notes.update(id, () => ({ body: ' ' }))).reason).toBe('blank');
    expect((await notes.create({ kind: 'note', body: 'é'.repeat(3e6) })).reason).toBe('tooLarge');

    phone.device.billing.setEntitlement('expired');
    await subscription.refresh();
    expect((await notes.create({ kind: 'note', body: 'New' })).reason).toBe('readOnly');
    expect((await notes.update(id, () => ({ body: 'Changed' }))).reason).toBe('readOnly');
    expect((await notes.remove(id)).reason).toBe('readOnly');
    expect((await notes.get(id)).body).toBe('Kept');
    expect(phone.outside.paths()).toEqual(['Kept.md']);
  });

  it('moves a deleted file to the trash, and Undo brings it back', async () => {
    const phone = await startPhone({ files: { 'work/Plan.md': 'first', 'Plan.md': 'second' } });
    const { notes } = phone.services;
    const first = await notes.getByPath('work/Plan.md');
    const removal = must(await notes.remove(first.id));
    await notes.remove((await notes.getByPath('Plan.md')).id);
    expect(phone.outside.paths()).toEqual(['.trash/Plan 2.md', '.trash/Plan.md']);
    expect(await notes.search('first', { limit: 5 })).toEqual([]);

    expect(must(await removal.undo())).toMatchObject({ id: first.id, path: 'work/Plan.md' });
    expect(phone.outside.read('work/Plan.md')).toBe('first');
  });

  it('pages the list by updated date and filters it by kind', async () => {
    const phone = await startPhone();
    for (const [place, kind] of ['note', 'fact', 'saved', 'note', 'fact'].entries()) {
      await phone.save(`N${place}`, { kind });
      await phone.pass(1000);
    }
    const page = { kinds: ['note', 'fact'], limit: 3 };
    const first = await phone.services.notes.list(page);
    const second = await phone.services.notes.list({ ...page, after: first.at(-1) });
    expect([...first, ...second].map(({ title }) => title)).toEqual(['N4', 'N3', 'N1', 'N0']);
  });
});
