import { describe, expect, it } from 'vitest';
import { linkIn } from '@/services/capture/shares/links';
import { applyEdit } from '@/services/markdown/editFile';
import { findLinks, retargetLinks } from '@/services/markdown/linkSyntax';
import { parseNoteFile, titleOf } from '@/services/markdown/noteFile';
import { fileNameFor } from '@/services/markdown/paths';
import { markMatches, phrasePattern } from '@/services/text/marks';
import { plainText } from '@/services/text/plainText';

it.each([
  '# \n\nPlan',
  '---\nPlan',
  '---\ntags: [a]\n---\n\n# Plan',
  '```js\nPlan\n```',
  '\u200b\nPlan',
])('takes the title of %j from its first words', (body) => expect(titleOf(body)).toBe('Plan'));

it('keeps the stars in the title of a fact', () => {
  const text = '---\nid: a\nkind: fact\ncreatedAt: 2027-03-01\n---\nThe password is a*b*c';
  expect(parseNoteFile('a.md', text).title).toBe('The password is a*b*c');
});

it('leaves invisible marks out of a file’s name', () => {
  expect(['\u200b', '\u202aPlan\u202c'].map(fileNameFor)).toEqual(['Untitled', 'Plan']);
});

it('reads and edits a file whose lines end in a lone carriage return', () => {
  const text = '---\rid: a\rkind: fact\rcreatedAt: 2027-03-01\r---\rPlan\rOne\r';
  expect(parseNoteFile('a.md', text)).toMatchObject({ kind: 'fact', body: 'Plan\nOne\n' });
  expect(applyEdit(text, { body: 'Plan\nTwo\n', fields: { kind: 'note' } })).toBe(
    text.replace('One', 'Two').replace('fact', 'note'),
  );
});

// Long enough that work which grows with the square of the length would never end.
describe('a very long line', () => {
  const many = (text) => text.repeat(300_000);

  it.each(['[', '[[a', '![[', '![a', '[a](', '[[a|', '*a ', '==a ', '~~a '])(
    'of unclosed %j is its own plain text, and holds no link',
    (mark) => {
      expect(plainText(many(mark))).toHaveLength(many(mark).trim().length);
      expect(findLinks(many(mark))).toEqual([]);
    },
  );

  it('after an unclosed address holds no link', () => {
    expect(findLinks(`[a](${many('abc')} [b](<${many('abc')}`)).toEqual([]);
  });

  it('of links has them all mended', () => {
    const text = many('[[a]] ');
    expect(retargetLinks(text, findLinks(text), 'b') === many('[[b]] ')).toBe(true);
  });

  it('of matches has the first ones marked', () => {
    expect(markMatches(many('a '), phrasePattern([['a']])).marks[1]).toEqual({ start: 2, end: 3 });
  });

  it.each(['.', ')', ').'])('of %j is no part of a shared address', (mark) => {
    const share = { text: `https://a.b/c_(d)${many(mark)}`, title: '', description: '' };
    expect(linkIn(share).url).toBe('https://a.b/c_(d)');
  });
});
