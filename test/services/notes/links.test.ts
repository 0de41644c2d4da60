import { describe, expect, it } from 'vitest';
import { must, startPhone } from '../../support/phone';

const paths = (notes) => notes.map(({ path }) => path).sort();

describe('links', () => {
  it.each([
    ['plan', 'z.md', 'a/Plan.md'],
    ['Plan#Goals|the plan', 'b/c/z.md', 'b/c/Plan.md'],
    ['c/Plan.md', 'z.md', 'b/c/Plan.md'],
    ['../../a/Plan', 'b/c/z.md', 'a/Plan.md'],
    ['Cafe\u0301', 'z.md', 'Café.md'],
    ['x/Plan', 'z.md', undefined],
  ])('resolves %s from %s as Obsidian does', async (target, from, path) => {
    const phone = await startPhone({
      files: { 'a/Plan.md': '1', 'b/c/Plan.md': '2', 'Café.md': '3' },
    });
    expect((await phone.services.links.resolve(target, from))?.path).toBe(path);
  });

  it('links with one call, never to itself and never twice', async () => {
    const phone = await startPhone({ files: { 'Odd #1.md': 'x' } });
    const { links, notes } = phone.services;
    const [from, to] = [await phone.save('From'), await phone.save('Q1>Q2')];
    const odd = await notes.getByPath('Odd #1.md');
    for (const target of [to, to, from, odd, odd]) must(await links.add(from.id, target));
    expect((await notes.get(from.id)).body).toBe(
      'From\n\n[[Q1 Q2|Q1>Q2]]\n\n[Odd #1](<Odd %231.md>)\n',
    );
    expect(paths(await links.incoming(to.id))).toEqual(['From.md']);
    expect(paths(await links.outgoing(from.id))).toEqual(['Odd #1.md', 'Q1 Q2.md']);
  });

  it('mends only the links when a note is retitled', async () => {
    const text = (wiki, address) =>
      `---\r\nup: "[[${wiki}]]"\r\n---\r\n[[${wiki}#Goals|see]] ![[${wiki}]] [x](${address}.md)\r\n` +
      '`[[Plan]]` [[Planet]] [[old/Plan]]\r\n```\r\n[[Plan]]\r\n```\r\n';
    const phone = await startPhone();
    const { id } = await phone.save('Plan');
    await phone.outside.write('old/Plan.md', 'another');
    await phone.outside.write('theirs.md', text('Plan', 'Plan'));
    await phone.returnToApp();
    must(await phone.services.notes.update(id, () => ({ body: 'New plan' })));
    expect(phone.outside.read('theirs.md')).toBe(text('New plan', 'New%20plan'));
    expect(paths(await phone.services.links.incoming(id))).toEqual(['theirs.md']);
  });

  it('shows local pictures and loads no remote one', async () => {
    const { links } = (await startPhone({ files: { 'img/a b.png': 'picture' } })).services;
    expect(await links.resolveImage('a%20b.png', 'x.md')).toMatch(/^blob:/);
    for (const target of [
      'https://example.com/a b.png',
      '//example.com/a b.png',
      'media/a/../../x',
    ]) {
      expect(await links.resolveImage(target, 'x.md')).toBeNull();
    }
  });
});
