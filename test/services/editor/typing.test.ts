import { expect, test } from 'vitest';
import { continueList, insertLink, styleLines } from '@/services/editor/typing';

/** One ‸ marks the caret, and two mark a selection. */
function typing(marked) {
  const start = marked.indexOf('‸');
  return {
    text: marked.replaceAll('‸', ''),
    selection: { start, end: Math.max(start, marked.lastIndexOf('‸') - 1) },
  };
}

const shown = ({ text, selection: { start, end } }) =>
  `${text.slice(0, start)}‸${start < end ? `${text.slice(start, end)}‸` : ''}${text.slice(end)}`;

test.each([
  ['heading', '‸', '# ‸'],
  ['heading', '‸\nb', '# ‸\nb'],
  ['heading', '# Pl‸an', '## Pl‸an'],
  ['heading', '#‸## Plan', '‸Plan'],
  ['list', 'a\nmilk‸\nb', 'a\n- milk‸\nb'],
  ['list', '  - milk‸', '  milk‸'],
  ['checkbox', '> - milk‸', '> - [ ] milk‸'],
  ['checkbox', '- [x] milk‸', 'milk‸'],
  ['checkbox', '‸a\n\n- [x] b\n‸c', '‸- [ ] a\n\n- [x] b‸\nc'],
])('%s turns %j into %j', (style, before, after) => {
  expect(shown(styleLines(typing(before), style))).toBe(after);
});

test.each([
  ['‸', '[[Plan]]‸'],
  ['Ti‸tle\nb', 'Title\n[[Plan]]‸\nb'],
  ['Title\nSee‸', 'Title\nSee [[Plan]]‸'],
  ['Title\nSee ‸this', 'Title\nSee [[Plan]] ‸this'],
  ['Title\n‸kept‸.', 'Title\nkept [[Plan]]‸.'],
])('a link at %j gives %j', (before, after) => {
  expect(shown(insertLink(typing(before), '[[Plan]]', true))).toBe(after);
});

test.each([
  ['- milk‸', '- milk\n- ‸'],
  ['  - [x] mi‸lk', '  - [x] mi\n  - [ ] ‸lk'],
  ['9. milk‸\nb', '9. milk\n10. ‸\nb'],
  ['- milk\n- ‸', '- milk\n\n‸'],
  ['‸- milk', null],
  ['# Title‸', null],
  ['-5 degrees‸', null],
])('Return at %j gives %j', (before, after) => {
  const { text, selection } = typing(before);
  const continued = continueList(text, before.replace('‸', '\n'), selection.start);
  expect(continued && shown(continued)).toBe(after);
});

test('pasted lines are left as they are', () => {
  expect(continueList('- a', '- a\nb', 3)).toBeNull();
});
