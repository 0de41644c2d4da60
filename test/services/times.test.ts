import { expect, it } from 'vitest';
import { shortWhen } from '@/services/text/times';

it.each([
  ['2027-01-08T09:05', '09:05'],
  ['2027-01-04T09:05', 'Mon'],
  ['2026-12-20T09:05', '20 Dec'],
  ['2026-01-20T09:05', '20 Jan 2026'],
  ['2028-01-02T09:05', '2 Jan 2028'],
])('on 8 January 2027, a row shows %s as %s', (time, shown) => {
  expect(shortWhen(Date.parse(time), Date.parse('2027-01-08T12:00'))).toBe(shown);
});
