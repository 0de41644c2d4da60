import { expect, test, vi } from 'vitest';
import { doubtAbout } from '@/services/ask/check/doubts';
import { succeed } from '@/types/result';
import { modelFailure } from '../../../modules/intelligence/src/failures';
import { phoneWith } from './support';

const BOILER = 'The boiler was serviced by Hartley.';
const FILLER = 'Nothing else happened that day, and the weather stayed as it had been all week.\n';

const doubtOver = (note, thread, text = 'It was Hartley.') =>
  doubtAbout({ text, passages: [0] }, [{ title: 'Jottings', date: 0, text: note }], thread);

async function askWith(likeness, question, notes = [BOILER]) {
  const phone = await phoneWith(notes);
  phone.modelSays({ text: BOILER, passages: [0] });
  const compare = (phone.device.intelligence.compare = vi.fn(async () => likeness));
  return { compare, reply: await phone.ask(question) };
}

test.each([
  ['who installed the boiler?', ['installed']],
  ['who serviced the spare gas boiler, or repaired it', ['spare gas', 'repaired']],
  ['who serviced my boiler', undefined],
  ['hey Siri, what did I note last week about the boiler', undefined],
  ['who serviced the boiler in the screenshot', undefined],
  ['where is the stopcock\nand who serviced the boiler', undefined],
])('the source of an answer to %j lacks %j', (thread, lacking) => {
  expect(doubtOver(BOILER, thread)?.lacking).toEqual(lacking);
});

test('a long source is cut to what bears on the answer, under its speakers’ names', () => {
  const chat = `Ana: Hello.\n${FILLER.repeat(20)}Our boiler broke.\nTom: Oh.\n${FILLER.repeat(20)}Hartley came.`;
  const [{ text }] = doubtOver(chat, 'who mended the boiler').evidence;
  expect(text).toMatch(/^Ana: [^:]*Our boiler broke\.\nTom: [^:]*Hartley came\.$/);
  expect(text.length).toBeLessThan(500);
});

test('an answer in the question’s own words costs no second call', async () => {
  const { compare, reply } = await askWith(succeed('different'), 'who serviced the boiler');
  expect(reply.text).toBe(BOILER);
  expect(compare).not.toHaveBeenCalled();
});

test.each([
  [succeed('same'), { outcome: 'answered', text: BOILER }],
  [succeed('unsure'), { outcome: 'answered', text: BOILER }],
  [succeed('different'), { outcome: 'nothing', close: [{ quote: { text: BOILER } }] }],
  [modelFailure('busy'), { outcome: 'keywords', statements: [], quotes: [BOILER] }],
])('a second opinion of %j', async (likeness, expected) => {
  expect((await askWith(likeness, 'who serviced the spare boiler')).reply).toMatchObject(expected);
});

test.each([
  ['same', 'answered'],
  ['unsure', 'nothing'],
])('a note far down the matches, found %s, is %s', async (likeness, outcome) => {
  const notes = [
    BOILER,
    'Spare boiler, to be serviced',
    'Spare boiler serviced?',
    'Spare key',
    'Spare bulb',
    'Spare tyre',
  ];
  const { reply } = await askWith(succeed(likeness), 'who serviced the spare boiler', notes);
  expect([reply.titles.indexOf(BOILER), reply.outcome]).toEqual([2, outcome]);
});
