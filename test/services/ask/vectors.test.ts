import { expect, test } from 'vitest';
import { hashOf } from '@/services/names/pieces';
import { succeed } from '@/types/result';
import { toUnitLength } from '../../../modules/intelligence/src/vectors';
import { must } from '../../support/phone';
import { phoneWith } from './support';

function noise(text, length = 128, centre = 0.5) {
  let seed = (hashOf(text) >>> 2) + 1;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  return toUnitLength(Float32Array.from({ length }, () => random() - centre));
}

const knowsBicycles = (text) => noise(/bike|bicycle/.test(text) ? 'two wheels' : text);
const paragraphs = (count) =>
  Array.from({ length: count }, (_, n) => `Entry ${n}. ${'Nothing to report. '.repeat(15)}`).join(
    '\n\n',
  );

async function withEmbedder(notes, vectorOf = knowsBicycles) {
  const embedder = { model: 'first', texts: [] };
  const prepare = ({ intelligence }) => {
    intelligence.extractEntities = async () => succeed([]);
    intelligence.embed = async (text) => {
      embedder.texts.push(text);
      return succeed({ model: embedder.model, vector: vectorOf(text) });
    };
  };
  const phone = await phoneWith(notes, { prepare });
  const stored = () =>
    phone.services.index.query('SELECT model, count(*) AS count FROM vectors GROUP BY 1');
  return { phone, embedder, stored };
}

test.each([1, 12_500])(
  'a strong vector match needs no shared word, among %d passages',
  async (count) => {
    const { phone } = await withEmbedder([
      `Log\n${paragraphs(count)}`,
      'The bicycle stands in the cellar',
    ]);
    expect((await phone.ask('where is my bike')).titles[0]).toBe(
      'The bicycle stands in the cellar',
    );
  },
);

test.each([
  ['noisy', (text) => noise(text, 16)],
  ['uncentred', (text) => noise(text, 128, 0)],
  ['all the same', () => noise('')],
])('vectors that are %s change no result', async (_, vectorOf) => {
  const { phone } = await withEmbedder(
    [`Log\n${paragraphs(60)}`, 'Gate code\nIt is 7781'],
    vectorOf,
  );
  expect((await phone.ask('what is the gate code')).titles[0]).toBe('Gate code');
  expect((await phone.ask('where is my bike')).titles).toEqual([]);
});

test('only changed passages are embedded again, and a deleted note leaves no vector', async () => {
  const { phone, embedder, stored } = await withEmbedder([
    [`Log\n${paragraphs(40)}`, { id: 'log' }],
  ]);
  embedder.texts.length = 0;
  const edit = ({ body }) => ({ body: body.replace('Entry 7.', 'Entry 7, about a bicycle.') });
  must(await phone.services.notes.update('log', edit));
  await phone.settle();
  expect(embedder.texts).toEqual([expect.stringContaining('bicycle')]);
  expect(await stored()).toEqual([{ model: 'first', count: 40 }]);
  must(await phone.services.notes.remove('log'));
  await phone.settle();
  expect(await stored()).toEqual([]);
});

test('a new embedding model replaces every vector', async () => {
  const { phone, embedder, stored } = await withEmbedder([
    'The bicycle stands in the cellar',
    'Soup',
  ]);
  embedder.model = 'second';
  await phone.restart();
  expect(await stored()).toEqual([{ model: 'second', count: 2 }]);
});

test('with no embedder, no note counts as unread', async () => {
  const prepare = ({ intelligence }) => intelligence.switches.setState({ hasEmbedder: false });
  const phone = await phoneWith(['Gate code\nIt is 7781'], { prepare });
  expect(await phone.ask('gate code')).toMatchObject({ text: 'It is 7781', unread: 0 });
});

const onlyAbout = (pattern) => (text) => noise(pattern.test(text) ? 'one meaning' : text);

test('a line of a daily list is found by its own meaning', async () => {
  const day =
    '2027-03-09\n- Call the plumber back\n- **Parked** on level 3\n- Soup needs more salt';
  const { phone, embedder } = await withEmbedder(
    [day, `Log\n${paragraphs(30)}`],
    onlyAbout(/^Parked on level 3$|leave the car/),
  );
  expect(embedder.texts).toContain('Soup needs more salt');
  expect((await phone.ask('where did I leave the car')).titles).toEqual(['2027-03-09']);
});

test('a name that is all over the library is left out of the question’s vector', async () => {
  const { phone, embedder } = await withEmbedder([`Priya\n${paragraphs(30)}`, 'Tom likes soup']);
  await phone.ask('what did Tom think of Priya’s report');
  expect(embedder.texts.at(-1)).toBe('what did Tom think of their report');
});

test('a note just under the floor is shown as close, and is never a source', async () => {
  const at = (cosine) => Float32Array.of(cosine, Math.sqrt(1 - cosine ** 2));
  const { phone } = await withEmbedder(['Lent Tom 50 euros', 'Soup'], (text) =>
    at({ 'who owes me money': 1, 'Lent Tom 50 euros': 0.28 }[text] ?? 0.1),
  );
  expect(await phone.ask('who owes me money')).toMatchObject({
    text: 'Nothing saved about that yet.',
    titles: [],
    close: [{ quote: { text: 'Lent Tom 50 euros' } }],
  });
});

test('what a note does not show is not embedded', async () => {
  const links = '[plans]: work/plans.md "Garden plans"\n[tools]: work/tools.md "Garden tools"';
  const { embedder } = await withEmbedder([`Index\nSee [[plans]]\n\n${links}`]);
  expect(embedder.texts.filter((text) => text.includes('plans'))).toEqual(['Index See plans']);
});
