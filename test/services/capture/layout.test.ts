import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layOut } from '@/services/capture/layout';
import { findLinks } from '@/services/markdown/linkSyntax';
import { line, page, screen } from './support';

const textOf = (...lines) => layOut(screen(...lines)).text;
const stack = (left, top, texts, size = 40) =>
  texts.map((text, place) => line(text, left, top + place * size * 1.3, size));

describe('the status bar', () => {
  test.each([
    ['an iPhone', [line('9:41', 140, 55, 48), line('5G', 900, 55), line('87', 1020, 58, 34)]],
    [
      'a carrier',
      [line('Vodafone UK 4G', 20, 10), line('9:41 AM', 520, 10), line('64%', 1040, 10)],
    ],
    ['a clock with a dot', [line('21.05', 50, 22, 31)]],
    ['a phone in a frame', [line('9:41', 170, 427, 20), line('va', 856, 423, 26, 0.82)]],
  ])('is dropped with %s', (_, bar) => {
    expect(textOf(...bar, line('Order shipped', 60, 700))).toBe('Order shipped');
  });

  test.each([
    [
      'an event at the top of a crop',
      [line('09:30', 40, 20), line('Dentist', 400, 20)],
      '09:30 · Dentist',
    ],
    ['two times', [line('07:20', 40, 20), line('10:05', 900, 20)], '07:20 · 10:05'],
    ['an alarm in large type', [line('06:45', 300, 200, 200)], '06:45'],
  ])('is not seen in %s', (_, lines, text) => {
    expect(textOf(...lines)).toBe(text);
  });
});

describe('reading order', () => {
  test('a caption is read with the value under it', () => {
    const captions = [
      line('GATE', 60, 600, 30),
      line('SEAT', 460, 600, 30),
      line('BOARDS', 800, 600, 30),
    ];
    const values = [
      line('14', 60, 645, 70),
      line('12A', 460, 645, 70),
      line('06:50', 800, 645, 70),
    ];
    expect(textOf(...values, ...captions)).toBe('GATE 14 · SEAT 12A · BOARDS 06:50');
  });

  test('a receipt is read across', () => {
    const items = stack(60, 600, ['Flat white', 'Custard tart', 'Total']);
    const prices = stack(1000, 603, ['3.20', '1.40', '4.60']);
    expect(textOf(...prices, ...items)).toBe(
      'Flat white · 3.20\nCustard tart · 1.40\nTotal · 4.60',
    );
  });

  test('columns of prose are read down, under their headline', () => {
    const left = [
      'The old tram climbs through',
      'the lanes of the quarter and',
      'stops below the castle.',
    ];
    const right = [
      'Tickets are cheaper from the',
      'machines than from the driver',
      'on every line in the city.',
    ];
    const headline = line('A morning on the number 28 tram', 60, 400, 64);
    expect(textOf(...stack(620, 560, right, 30), ...stack(60, 560, left, 30), headline)).toBe(
      [headline.text, left.join(' '), right.join(' ')].join('\n\n'),
    );
  });

  test('no word is lost or repeated, wherever the lines lie', () => {
    const place = fc.tuple(fc.nat(1000), fc.nat(2400), fc.integer({ min: 12, max: 120 }));
    fc.assert(
      fc.property(fc.array(place, { maxLength: 40 }), (places) => {
        const lines = places.map((at, number) => line(`Word${number}`, ...at));
        const words = textOf(...lines).match(/Word\d+/g) ?? [];
        expect(words.sort()).toEqual(lines.map(({ text }) => text).sort());
      }),
      { seed: 6, numRuns: 200 },
    );
  });
});

test.each([
  [
    ['Meet me by the fountain at', 'Rossio after lunch'],
    'Meet me by the fountain at Rossio after lunch',
  ],
  [['This is quite a well-', 'known place'], 'This is quite a well-known place'],
  [
    ['The committee met on four occasions to discuss the inter-', 'national rules.'],
    'The committee met on four occasions to discuss the international rules.',
  ],
  [['https://example.com/a/very/long/pa', 'th?id=7'], 'https://example.com/a/very/long/path?id=7'],
  [['juice of two lemons', 'salt and pepper'], 'juice of two lemons\nsalt and pepper'],
  [['eggs', 'milk', 'rye bread'], 'eggs\nmilk\nrye bread'],
  [
    ['• Bring a warm coat and good shoes', '• Tickets'],
    '- Bring a warm coat and good shoes\n- Tickets',
  ],
  [
    ['Maya Costa', 'Rua das Flores 12, second floor'],
    'Maya Costa\nRua das Flores 12, second floor',
  ],
  [['Sign in', 'Create an account today'], 'Sign in\nCreate an account today'],
  [['Beloved café', 'Open daily'], 'Beloved café\nOpen daily'],
])('the lines %j are joined only where they wrapped', (texts, joined) => {
  expect(textOf(...stack(60, 600, texts))).toBe(joined);
});

test('wrapped Chinese gets no space', () => {
  const wide = (text, top) => ({ ...line(text, 60, top, 60), right: 60 + text.length * 60 });
  expect(textOf(wide('明天上午十点在三楼会议室讨论新', 600), wide('的预算方案', 680))).toBe(
    '明天上午十点在三楼会议室讨论新的预算方案',
  );
});

describe('the title', () => {
  test('is the heading, not a control above it', () => {
    const bar = [line('< Back', 30, 180), line('Share', 1000, 180)];
    const laidOut = layOut(screen(...bar, ...page('Pastel de nata', 'Makes twelve').lines));
    expect(laidOut.title).toBe('Pastel de nata');
    expect(laidOut.textUnderTitle).toBe('Makes twelve');
  });

  test('is never the time or the date on a lock screen', () => {
    const clock = [line('Wednesday 10 March', 300, 260, 60), line('9:41', 300, 340, 280)];
    expect(layOut(screen(...clock)).title).toBe('');
    expect(layOut(screen(...clock, line('Parcel delivered', 90, 1900))).title).toBe(
      'Parcel delivered',
    );
  });

  test('is cut between words when long, and the text stays whole', () => {
    const sentence = `${'Lorem ipsum dolor sit amet '.repeat(5)}end`;
    const { title, textUnderTitle } = layOut(screen(line(sentence, 0, 900, 16)));
    expect(title).toBe(`${sentence.slice(0, 75)}…`);
    expect(textUnderTitle).toBe(sentence);
  });
});

test('Markdown in a picture makes no link, heading or tag', () => {
  const { text } = layOut(page('Notes', '[[Gate code]] [a](b.md)', '# 1 <b>'));
  expect(findLinks(text)).toEqual([]);
  expect(text).toContain('\\# 1 \\<b>');
});
