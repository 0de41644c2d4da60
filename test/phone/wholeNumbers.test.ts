import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expect, test } from 'vitest';
import { castWholeNumbers } from '@/native/wholeNumbers';

const { oo1, capi } = await loadSqlite({ print: () => undefined });

function selectAsOnIos(sql, params) {
  const statement = new oo1.DB().prepare(castWholeNumbers(sql, [params])).bind(params);
  params.forEach((value, place) => {
    if (typeof value === 'number') capi.sqlite3_bind_double(statement.pointer, place + 1, value);
  });
  statement.step();
  return statement.get([]);
}

test.each([
  ['SELECT typeof(?), typeof(?), typeof(?)', [7, 0.5, '7'], ['integer', 'real', 'text']],
  [
    'SELECT ? / 2, ? || ?, ?',
    [7, 'part ', 1_800_000_000_000, null],
    [3, 'part 1800000000000', null],
  ],
  ['SELECT typeof(?2), typeof(?1), typeof(?)', [0.5, 1, 2], ['integer', 'real', 'integer']],
  [`SELECT 'it''s?' AS "why?", /* ? */ ? -- what's this?\n, ? / 2`, ['a', 3], ["it's?", 'a', 1]],
])('%s reads whole numbers as integers', (sql, params, expected) => {
  expect(selectAsOnIos(sql, params)).toEqual(expected);
});

test('a parameter that is a fraction in any set keeps its fraction', () => {
  const sets = [
    [1, 1],
    [2, 0.5],
  ];
  expect(castWholeNumbers('VALUES (?, ?)', sets)).toBe('VALUES (CAST(? AS INTEGER), ?)');
});
