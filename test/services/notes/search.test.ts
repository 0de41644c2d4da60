import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { startPhone } from '../../support/phone';

const marked = ({ text, marks }) => marks.map(({ start, end }) => text.slice(start, end));

describe('search', () => {
  let phone;
  const search = (text, page = {}) => phone.services.notes.search(text, { limit: 20, ...page });

  beforeAll(async () => {
    phone = await startPhone({
      files: { 'Blade Runner.md': '---\ndirector: "[[Ridley Scott]]"\nyear: 1982\n---\n' },
    });
    for (const body of [
      'A\nSam’s birthday',
      'B\nThe Wi-Fi is slow',
      'C\nLearning C++ now',
      'D\nThe gate code is 7781',
      'E\nMeet at Café Central',
      'F\nA cre\u0300me bru\u0302le\u0301e',
      'G\nTrain to Łódź',
      'H\nLange Straße 4',
      'I\n明天去東京開會',
      'J\n🧠Brain snake_case',
      `K\n${'Filler words here. '.repeat(500)}The **needle** is last`,
    ]) {
      await phone.save(body);
    }
    await phone.save('L\nA gate in a screenshot', { kind: 'fact' });
  });

  it.each([
    ["Sam's", 'A', 'Sam'],
    ['wi-fi', 'B', 'Wi-Fi'],
    ['wifi', 'B', 'Wi-Fi'],
    ['C++', 'C', 'C++'],
    ['code?', 'D', 'code'],
    ['"code', 'D', 'code'],
    ["code '", 'D', 'code'],
    ['cafe', 'E', 'Café'],
    ['cafe\u0301', 'E', 'Café'],
    ['brûlée', 'F', 'bru\u0302le\u0301e'],
    ['lodz', 'G', 'Łódź'],
    ['strasse', 'H', 'Straße'],
    ['東京', 'I', '東京'],
    ['brain', 'J', 'Brain'],
    ['snake_case', 'J', 'snake_case'],
    ['needl', 'K', 'needl'],
    ['ridley', 'Blade Runner', 'Ridley'],
  ])('finds %s and marks it in its own spelling', async (text, title, mark) => {
    const hits = await search(text);
    expect(hits.map(({ note }) => note.title)).toEqual([title]);
    expect(marked(hits[0].snippet)).toEqual([mark]);
  });

  it('keeps the match near the start of a snippet', async () => {
    expect((await search('needle'))[0].snippet.text).toBe('…words here. The needle is last');
  });

  it('needs every word, and filters by kind', async () => {
    expect(await search('gate')).toHaveLength(2);
    expect(await search('gate birthday')).toEqual([]);
    expect((await search('gate', { kinds: ['fact'] })).map(({ note }) => note.title)).toEqual([
      'L',
    ]);
    expect(await search('_fact')).toEqual([]);
  });

  it('reads nothing typed as syntax', async () => {
    const pieces = fc.constantFrom(
      ...'" \' * ( ) : ^ - + \\ NEAR OR NOT % _ \ud83e [ $ 🧠 é'.split(' '),
      ' ',
    );
    const text = fc.array(pieces).map((parts) => parts.join(''));
    const findsNothing = async (typed) =>
      expect(await search(`${typed} absent`)).toEqual([]) && true;
    await fc.assert(fc.asyncProperty(text, findsNothing), { seed: 1 });
  });

  it('puts titles first and whole words before longer ones, and pages to the oldest', async () => {
    phone = await startPhone();
    await phone.save('Cat');
    await phone.save('Old\nmy cat');
    for (let place = 0; place < 30; place++) await phone.save(`N${place}\ncategory`);
    const hits = [...(await search('cat')), ...(await search('cat', { offset: 20 }))];
    const titles = hits.map(({ note }) => note.title);
    expect(titles.slice(0, 3)).toEqual(['Cat', 'Old', 'N29']);
    expect(new Set(titles).size).toBe(32);
  });
});
