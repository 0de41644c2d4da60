import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { succeed } from '@/types/result';
import { must, startPhone } from '../../support/phone';

const spelled = (entities) => entities.map(({ type, name }) => `${type} ${name}`);

async function withNotes(...bodies) {
  const phone = await startPhone();
  const notes = [];
  for (const body of bodies) {
    notes.push(await phone.save(body));
    await phone.settle();
  }
  return {
    phone,
    notes,
    chips: async (note) => spelled(await phone.services.names.ofNote(note.id)),
    hubs: async () => spelled(await phone.services.names.hubs(100)),
    async rewrite(note, body) {
      must(await phone.services.notes.update(note.id, () => ({ body })));
      await phone.settle();
    },
  };
}

const LONG_NOTE = Array.from(
  { length: 150 },
  (_, day) => `On day ${day} it rained until noon, so we stayed indoors and read.\n\n`,
).join('');

test('two notes that mention Lisbon share one place hub', async () => {
  const { phone, notes } = await withNotes(
    'Lisbon',
    'Food\nBest pastries in Lisbon',
    'Trip to Porto',
  );
  const { names } = phone.services;
  const hubs = await names.hubs(10);
  expect(hubs).toMatchObject([{ type: 'place', name: 'Lisbon', noteCount: 2 }]);
  expect((await names.notesWith(hubs[0].id, 10)).map(({ title }) => title)).toEqual([
    'Food',
    'Lisbon',
  ]);
  expect(await names.hubLinks([notes[0].id, notes[2].id])).toEqual([
    { noteId: notes[0].id, entityId: hubs[0].id },
  ]);
  expect(await names.hints()).toEqual(['Lisbon', 'Porto']);
});

test.each([
  ['place Lisbon', 'We flew to Lisbon', 'I loved LISBON’s trams'],
  ['place New York', 'Hotels in New York', 'we fly to new   york soon'],
  ['place São Paulo', 'We moved to São Paulo', 'It is warm in Sao Paulo'],
  ['person Ngozi Okafor', 'Lunch with Ngozi Okafor', "borrowed ngozi  okafor's ladder"],
  ['person Priya', 'Call Priya about the boiler', 'lent the drill to priya'],
  ['person Sarah', 'Sarah has the keys', 'ask sarah about it'],
  ['topic Zentaro', 'We signed the Zentaro contract', 'Zentaro renewal is due'],
])('%s is one hub, whichever note comes first', async (hub, ...bodies) => {
  expect(await (await withNotes(...bodies)).hubs()).toEqual([hub]);
  expect(await (await withNotes(...bodies.reverse())).hubs()).toEqual([hub]);
});

test('a person and a place of one name stay apart', async () => {
  const { chips, notes } = await withNotes('Florence said yes', 'We fly to Florence on Friday');
  expect([await chips(notes[0]), await chips(notes[1])]).toEqual([
    ['person Florence'],
    ['place Florence'],
  ]);
});

test('an ordinary word is not linked to a person who is named after it', async () => {
  const { hubs } = await withNotes(
    'Lunch with Mark',
    'Please mark the date',
    'Mark the exam papers',
  );
  expect(await hubs()).toEqual([]);
});

test('one note does not make a place of what the others take for a product', async () => {
  const { hubs } = await withNotes(
    'I wrote this in Obsidian.',
    ...['plugins', 'themes', 'files'].map((things) => `I like the Obsidian ${things}`),
  );
  expect(await hubs()).toEqual(['topic Obsidian']);
});

test('chips stay through an autosave, and follow the text once it has been read', async () => {
  const { phone, notes, chips } = await withNotes('Trip\nMaya Chen is in Lisbon');
  const { names, queue } = phone.services;
  const before = await names.ofNote(notes[0].id);
  await queue.holdFor(async () => {
    await phone.services.notes.update(notes[0].id, () => ({
      body: 'Trip\nMaya Chen is in Madrid',
    }));
    expect(await names.ofNote(notes[0].id)).toEqual(before);
  });
  await phone.settle();
  expect(await chips(notes[0])).toEqual(['person Maya Chen', 'place Madrid']);
  expect(await names.get(before[0].id)).toEqual(before[0]);
  expect(await names.get(before[1].id)).toBeNull();
});

test('a deleted note leaves no name behind, not even through a note that was unsure of it', async () => {
  const { phone, notes, chips } = await withNotes('Call Priya in Lisbon', 'lent it to priya');
  must(await phone.services.notes.remove(notes[0].id));
  await phone.settle();
  expect(await chips(notes[1])).toEqual([]);
  expect(await phone.services.names.hints()).toEqual([]);
  expect(
    JSON.stringify(await phone.services.index.query('SELECT * FROM named_pieces')),
  ).not.toContain('Lisbon');
});

test('code, addresses and Markdown marks name nothing', async () => {
  const { chips, notes } = await withNotes(
    '# Plans\n**Maya Chen** is in [[Lisbon]]\n```\nJohn Smith\n```\n`Paris` https://example.com/London',
  );
  expect(await chips(notes[0])).toEqual(['person Maya Chen', 'place Lisbon']);
});

test('a meeting names its speakers and what was said, and none of its own labels', async () => {
  const { phone, chips } = await withNotes();
  const meeting = await phone.services.meetings.create({
    ...{ title: 'Weekly', stage: 'done', source: 'mic', language: 'en-GB' },
    actions: [{ text: 'Draft it', startMs: 0, owner: 'Sarah', due: 'by Friday' }],
    transcript: [{ startMs: 0, endMs: 900, speaker: 'Xiadani', text: 'We open in Lisbon.' }],
  });
  await phone.settle();
  expect((await chips(must(meeting))).sort()).toEqual([
    'person Sarah',
    'person Xiadani',
    'place Lisbon',
  ]);
});

test('a long note is tagged in short pieces, each in a turn of its own, and an edit tags one again', async () => {
  const { phone, chips, rewrite } = await withNotes();
  const tag = vi.spyOn(phone.device.intelligence, 'extractEntities');
  const wait = vi.spyOn(phone.device.clock, 'after');
  const note = await phone.save(`Diary\nWe left Madrid.\n${LONG_NOTE}We reached Lisbon.`);
  await phone.settle();
  expect((await chips(note)).sort()).toEqual(['place Lisbon', 'place Madrid']);
  expect(Math.max(...tag.mock.calls.map(([text]) => text.length))).toBeLessThanOrEqual(1200);
  expect(wait.mock.calls.filter(([ms]) => ms === 0).length).toBeGreaterThanOrEqual(
    tag.mock.calls.length,
  );

  tag.mockClear();
  await rewrite(note, `Diary\nWe left Madrid.\n${LONG_NOTE}We reached Berlin.`);
  expect((await chips(note)).sort()).toEqual(['place Berlin', 'place Madrid']);
  expect(tag).toHaveBeenCalledTimes(1);
});

test('the model’s topics count only while the note holds their words', async () => {
  const { phone, chips, rewrite } = await withNotes();
  const filler = ' It went well, and we will do it again when we can.'.repeat(4);
  phone.device.intelligence.suggestTopics = async () => succeed(['sourdough', 'astrology']);
  const note = await phone.save(`I baked some sourdough.${filler}`);
  await phone.settle();
  expect(await chips(note)).toEqual(['topic Sourdough']);
  await rewrite(note, 'I baked a cake.');
  expect(await chips(note)).toEqual([]);
});

test('a topic is one in the singular and the plural', async () => {
  const phone = await startPhone();
  phone.device.intelligence.suggestTopics = async () => succeed(['prices', 'price']);
  const filler = 'It was all talked over at some length, and then once more. '.repeat(4);
  await phone.save(`We looked at prices, and at one price most of all. ${filler}`);
  await phone.settle();
  await phone.save(`We set the price. ${filler}`);
  await phone.settle();
  const rows = await phone.services.index.query(
    "SELECT name, note_count FROM entities WHERE normalized LIKE 'price%'",
  );
  expect(rows).toEqual([{ name: expect.stringMatching(/^Prices?$/), note_count: 2 }]);
});

test('with no model, repeated phrases are topics', async () => {
  const { phone, chips } = await withNotes();
  phone.device.intelligence.switches.setState({ model: 'phone', hasEmbedder: false });
  const note = await phone.save('The heat pump is loud. We should get the heat pump serviced.');
  await phone.settle();
  expect(await chips(note)).toEqual(['topic Heat pump']);
});

test('an imported library costs the model only its newest notes', async () => {
  const body = (place) => `Note ${place}\n${'It was late and we were tired. '.repeat(8)}`;
  const files = Object.fromEntries(Array.from({ length: 40 }, (_, at) => [`${at}.md`, body(at)]));
  let suggest;
  await startPhone({
    files,
    prepare: (device) => void (suggest = vi.spyOn(device.intelligence, 'suggestTopics')),
  });
  expect(suggest).toHaveBeenCalledTimes(30);
});

test('after any edits and deletions, the chips are those of an index built afresh', async () => {
  const sentence = fc.constantFrom(
    'Call Priya.',
    'lent it to priya.',
    'We fly to Lisbon.',
    'I signed the Zentaro deal.',
    'Zentaro is late.',
    'It is fine.',
  );
  const step = fc.tuple(
    fc.nat(2),
    fc.option(fc.uniqueArray(sentence, { minLength: 1, maxLength: 3 })),
  );
  const agrees = async (steps) => {
    const { phone, chips, rewrite } = await withNotes();
    const notes = new Map();
    for (const [slot, sentences] of steps) {
      const note = notes.get(slot);
      if (sentences && note) await rewrite(note, sentences.join(' '));
      else if (sentences) notes.set(slot, await phone.save(sentences.join(' ')));
      else if (notes.delete(slot)) await phone.services.notes.remove(note.id);
    }
    async function everyChip() {
      await phone.settle();
      return Promise.all([...notes.values()].map(chips));
    }
    const edited = await everyChip();
    await phone.services.index.reset();
    expect(await everyChip()).toEqual(edited);
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 10 }), agrees), {
    seed: 3,
    numRuns: 15,
  });
});
