import { describe, expect, it } from 'vitest';
import { must, startPhone } from '../../support/phone';

async function openOne(path, content) {
  const phone = await startPhone({ files: { [path]: content } });
  return { phone, note: await phone.services.notes.getByPath(path) };
}

describe('another tool’s file', () => {
  it.each([
    ['comments and quoting', '---\n# mine\nzip: "01234"\nb:   1\na: [x,y]\n---\nold\n'],
    ['CRLF and a BOM', '\uFEFF---\r\na: 1\r\n---\r\nfirst\r\nold\r\nlast'],
    ['a BOM alone', '\uFEFF# Title\nold'],
    ['mixed line ends', 'a\r\n\nb\nold\r\nc\n\r\nd\n'],
    ['lone carriage returns', 'a\rold\rb'],
    ['broken YAML', '---\na: [1,\n\tb: }\n---\nold'],
    ['an anchor that holds itself', '---\na: &a [*a]\n---\nold'],
    [
      'aliases that multiply',
      `---\na0: &a0 [x]\n${Array.from({ length: 40 }, (_, n) => `a${n + 1}: &a${n + 1} [*a${n}, *a${n}]\n`).join('')}---\nold`,
    ],
    ['prose between two rules', '---\nold\n---\nmore'],
  ])('keeps %s byte for byte through an edit', async (_, text) => {
    const { phone, note } = await openOne('x.md', text);
    expect(note.status).toBe('ready');
    expect(note.body).not.toMatch(/[\r\uFEFF]/);
    const edit = ({ body }) => ({ body: body.replace('old', 'new'), fields: { added: 1 } });
    must(await phone.services.notes.update(note.id, edit));
    expect(phone.outside.read('x.md')).toBe(text.replace('old', 'new'));
  });

  it('gives new lines the line end of the file', async () => {
    const { phone, note } = await openOne('x.md', '---\r\na: 1\r\n---');
    await phone.services.notes.update(note.id, () => ({ body: 'one\ntwo' }));
    expect(phone.outside.read('x.md')).toBe('---\r\na: 1\r\n---\r\none\r\ntwo');
  });

  it('goes by its opening heading, else by its file name, and is never renamed', async () => {
    const { phone, note } = await openOne('a/My file.md', 'Just text');
    expect(note).toMatchObject({ title: 'My file', snippet: 'Just text', ours: false });
    const edited = must(await phone.services.notes.update(note.id, () => ({ body: '# New' })));
    expect(edited).toMatchObject({ title: 'New', path: 'a/My file.md' });
  });

  it.each([
    ['x.md', '---\ncreated: 2021-05-04\n---\n', new Date(2021, 4, 4)],
    ['2020-01-01.md', '---\ndate: "[[2022-06-07]]"\n---\n', new Date(2022, 5, 7)],
    ['2023-09-12 Standup.md', 'text', new Date(2023, 8, 12)],
  ])('dates %s before looking at its file time', async (path, text, date) => {
    expect((await openOne(path, text)).note.createdAt).toBe(date.getTime());
  });

  it.each([
    ['not UTF-8', Uint8Array.of(0x43, 0x61, 0x66, 0xe9)],
    ['not UTF-8', Buffer.from('\uFEFFhello', 'utf16le')],
    ['over 5 MB', new Uint8Array(5 * 2 ** 20 + 1).fill(97)],
  ])('is listed as %s and never rewritten', async (reason, bytes) => {
    const { phone, note } = await openOne('x.md', bytes);
    expect(note).toMatchObject({ status: 'failed', problem: expect.stringContaining(reason) });
    expect(await phone.services.notes.search('x', { limit: 5 })).toHaveLength(1);
    expect(phone.services.openDraft(note).editable).toBe(false);
    const refusal = await phone.services.notes.update(note.id, () => ({ body: 'x' }));
    expect(refusal.message).toContain(reason);
    expect(phone.host.disk.get('documents/x.md').bytes === bytes).toBe(true);
  });
});

it('keeps the user’s comments in our own front matter when a field changes', async () => {
  const head = '---\r\nid: a\r\nkind: note # mine\r\ncreatedAt: 2027-01-01\r\nzip: "01234"\r\n';
  const { phone } = await openOne('x.md', `${head}---\r\nx`);
  await phone.services.notes.update('a', () => ({ fields: { sourceApp: '$& $1' } }));
  expect(phone.outside.read('x.md')).toBe(`${head}sourceApp: $& $1\r\n---\r\nx`);
});
