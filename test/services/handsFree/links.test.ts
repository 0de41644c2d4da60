import fc from 'fast-check';
import { expect, test } from 'vitest';
import { redirectSystemPath } from '../../../app/+native-intent';

const routeFor = (path) => redirectSystemPath({ path, initial: false });

test.each([
  ['starkept://', '/'],
  ['starkept:///', '/'],
  ['STARKEPT://notes/', '/notes'],
  ['starkept://listen?start=1&source=mic', '/listen'],
  ['starkept://note/abc-123?text=overwrite', '/note/abc-123'],
  ['starkept://meeting/abc#top', '/meeting/abc'],
  ['starkept://note/new?text=Milk+%26+eggs&save=1', '/note/new?text=Milk%20%26%20eggs'],
  ['starkept://ask?text=gate%20code%3F&about=abc', '/ask?text=gate%20code%3F'],
  ['starkept://voice/remember?text=100%', '/voice/remember?text=100%2525'],
  ['starkept://voice/listen', '/listen'],
])('%s opens %s', (link, route) => {
  expect(routeFor(link)).toBe(route);
});

test.each([
  'starkept://_sitemap',
  'starkept://settings/wipe',
  'starkept://note/../settings',
  'starkept://note/%2e%2e',
  'starkept://payment-automation',
  'starkept://dataUrl=starkeptShareKey?nonce=1#media',
  'https://example.com/notes',
  `starkept://note/new?text=${'a'.repeat(20_001)}`,
])('link %# leaves the app where it is, or opens Home', (path) => {
  expect(routeFor(path)).toBeNull();
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
});

test('a draft’s text stays one parameter, whatever it holds', () => {
  const stays = fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (typed) => {
    const text = `${typed}&id=1#?/`;
    const route = routeFor(`starkept://note/new?text=${encodeURIComponent(text)}`);
    const { pathname, searchParams } = new URL(route, 'app://app');
    expect([pathname, ...searchParams.keys()]).toEqual(['/note/new', 'text']);
    expect(decodeURIComponent(searchParams.get('text'))).toBe(text);
  });
  fc.assert(stays, { seed: 7 });
});
