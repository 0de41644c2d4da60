import { expect, it } from 'vitest';
import { plainText } from '@/services/text/plainText';

it.each([
  ['## **Bold** and `code`', 'Bold and code'],
  ['- [x] See [[Plan|the plan]] and [this](https://a.b) ![](c.png)', 'See the plan and this'],
  ['| Day | Run |\n| --- | --- |\n| Tue | 8 km |', 'Day Run Tue 8 km'],
  ['a\\*b\\*c \\[\\[x]]', 'a*b*c [[x]]'],
  ['2 * 3 * 4, a < b, snake_case', '2 * 3 * 4, a < b, snake_case'],
  ['[Python](https://a.b/Python_(language))', 'Python'],
  ['Cut <!-- off', 'Cut'],
])('reads %j as plain text', (markdown, text) => expect(plainText(markdown)).toBe(text));
