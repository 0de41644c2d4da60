import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { definitionsIn } from '@/services/editor/dialect';
import { findHeading } from '@/services/editor/headings';
import { cutForReading } from '@/services/editor/pieces';
import { rowsOf, toggleTask, withTitle } from '@/services/editor/rows';

const read = (body) =>
  cutForReading(body).flatMap((piece) => rowsOf(body, piece, definitionsIn(body)));
const wordsOf = (row) => row.spans.map(({ text }) => text).join('');
const tasksIn = (body) =>
  read(body).flatMap(({ gutters }) => gutters.flatMap(({ task }) => task ?? []));
const lines = (count, line) => Array.from({ length: count }, (_, place) => line(place)).join('\n');

describe('checkboxes', () => {
  test('each toggles its own byte, among look-alikes', () => {
    const body =
      'To do\n```\n- [ ] milk\n```\n- [ ] milk\n\t- [X] milk\n\n> 1. [ ] milk [ ]\n\n- [ ] ';
    expect(tasksIn(body).map((task) => toggleTask(body, task))).toEqual([
      body.replace('[ ] milk\n\t', '[x] milk\n\t'),
      body.replace('[X]', '[ ]'),
      body.replace('1. [ ]', '1. [x]'),
      body.replace(/\[ \] $/, '[x] '),
    ]);
  });

  test('each belongs to the words beside it, however blocks are nested', () => {
    const opening = fc.constantFrom('', '', '  ', '    ', '\t', '> ', '> > ', '>   ');
    const mark = fc.constantFrom(
      '- [ ] #',
      '* [x] #',
      '1. [ ] #',
      '- #',
      '- - [ ] #',
      'w#',
      '',
      '',
      '```',
      '---',
      '[a]: b',
      '| a |',
      '|---|',
    );
    const note = fc.array(fc.tuple(opening, mark), { maxLength: 14, size: 'max' });
    fc.assert(
      fc.property(note, (parts) => {
        const body = parts
          .map((part, line) => part.join('').replace('#', `item${line}`))
          .join('\n');
        for (const row of read(body)) {
          const task = row.gutters.at(-1)?.task;
          if (task && row.spans)
            expect(body.slice(task.at + 3).split('\n')[0]).toBe(wordsOf(row).match(/item\d+/)[0]);
        }
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

test('links and pictures keep their targets, and code stays as written', () => {
  const [{ spans }] = read(
    '[[Plan#Goals]] [[work/Plan|the plan]] [a](My%20note.md) [b][site] ![[cat.png|200]] `[[no]]`\n\n[site]: https://example.org/a%20b',
  );
  expect(spans.filter(({ text }) => text.trim())).toMatchObject([
    { text: 'Plan › Goals', link: { target: 'Plan#Goals', isRemote: false } },
    { text: 'the plan', link: { target: 'work/Plan' } },
    { text: 'a', link: { target: 'My note.md', isRemote: false } },
    { text: 'b', link: { target: 'https://example.org/a%20b', isRemote: true } },
    { image: 'cat.png' },
    { text: '[[no]]', styles: ['code'] },
  ]);
});

test.each([
  ['Dear <your name>, 1 < 2 &amp; R&D', 'Dear <your name>, 1 < 2 & R&D'],
  ['<b>bold</b><br>next <!-- hidden -->', 'bold\nnext '],
  ['5 \\* 3 ==marked== `a &amp; b`', '5 * 3 marked a &amp; b'],
  ['[^1]: Wikipedia', '[^1]: Wikipedia'],
  ['> [!warning]\n> Hot', 'Warning\nHot'],
])('%j reads as %j', (body, words) => {
  expect(read(body).map(wordsOf)).toEqual([words]);
});

test('words know where they stand in the note', () => {
  const body = '\n# Gate\n\n> - the **gate** code\n>   is gate `7781`\n\n| gate |\n|---|\n| gate |';
  const spans = read(body).flatMap((row) => row.spans ?? row.cells.flat(2));
  expect(spans.map(({ start, text }) => body.slice(start, start + text.length))).toEqual(
    spans.map(({ text }) => text),
  );
  expect(new Set(spans.map(({ start }) => start)).size).toBe(9);
});

test.each(['Next steps?', 'next-steps'])('a link to #%s finds its heading', (name) => {
  const body = 'Plan\nNext steps?\n## Next\n## Next steps?\nGo';
  expect(findHeading(body, name)).toEqual({ start: 28, end: 39 });
});

test('a plain first line is the title', () => {
  const rows = withTitle(read('\nGate code\nIt is 7781'));
  expect(rows.map((row) => [row.level, wordsOf(row)])).toEqual([
    [1, 'Gate code'],
    [0, 'It is 7781'],
  ]);
});

test('a long first line stays a paragraph', () => {
  expect(withTitle(read('word '.repeat(40)))).toMatchObject([{ level: 0 }]);
});

test('a numbered list counts on across blank lines', () => {
  const labels = read('1. a\n\n1. b\n\n   more\n\n1. c').map(({ gutters }) => gutters[0].label);
  expect(labels).toEqual(['1.', '2.', undefined, '3.']);
});

describe('a very long', () => {
  const bodies = {
    list: lines(3000, (place) => `- [ ] item ${place}`),
    code: `\`\`\`\n${lines(3000, (place) => `# not a heading ${place}\n`)}\`\`\``,
    table: `| n |\n|---|\n${lines(3000, (place) => `| ${place} |`)}`,
    line: `a${'😀'.repeat(20_000)}`,
  };

  test.each(Object.keys(bodies))('%s is cut into short pieces that cover it', (name) => {
    const texts = cutForReading(bodies[name]).map(({ start, end }) =>
      bodies[name].slice(start, end),
    );
    expect(texts.join('')).toBe(bodies[name]);
    expect(texts.filter((text) => text.length > 8000 || !text.isWellFormed())).toEqual([]);
  });

  test('block stays what it is on both sides of a cut', () => {
    expect(tasksIn(bodies.list)).toHaveLength(3000);
    expect(new Set(read(bodies.code).map(({ type }) => type))).toEqual(new Set(['code']));
    expect(read(bodies.table).flatMap(({ cells }) => cells.slice(1))).toHaveLength(3000);
  });

  test('list has a piece that starts just above the place to be shown', () => {
    const focus = bodies.list.indexOf('item 2222');
    const piece = cutForReading(bodies.list, focus).find(({ end }) => focus < end);
    expect(focus - piece.start).toBeLessThan(220);
  });
});

test.each(['>', '> ', '1. ', '> - ', '*'])('thousands of nested %j keep their words', (mark) => {
  const [row] = read(`${mark.repeat(1500)}deep${mark === '*' ? mark.repeat(1500) : ''}`);
  expect(wordsOf(row)).toContain('deep');
  expect(row.gutters.length).toBeLessThan(30);
});
