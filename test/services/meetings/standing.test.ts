import { expect, test } from 'vitest';
import { CUES } from '@/services/meetings/writing/cues';
import { toLines } from '@/services/meetings/writing/windows';
import { succeed } from '@/types/result';
import { modelFailure } from '../../../modules/intelligence/src/failures';
import { chatter, reply, spoken, startScene, texts } from './scene';

test.each([
  ['decision', 'So we’ll go with the blue one.', 'firm'],
  ['decision', 'Quartz it is, then.', 'firm'],
  ['decision', 'we have pretty much decided on oak', 'firm'],
  ['decision', 'The launch moves to April.', 'possible'],
  ['decision', 'We haven’t decided on the logo.', 'possible'],
  ['decision', 'If we go with oak it needs oiling.', null],
  ['decision', 'Do we go for oak', 'possible'],
  ['decision', 'Oak would be nice.', null],
  ['action', 'Priya, can you put the terms together by Thursday?', 'firm'],
  ['action', 'tom will write to the members', 'firm'],
  ['action', 'You’re going to be doing the evaluation.', 'firmAtClose'],
  ['action', 'We need to look into the costs.', 'firmAtClose'],
  ['action', 'Leave that with me.', 'possible'],
  ['action', 'I’m going to talk about sales.', null],
  ['action', 'You don’t need to buy a battery.', null],
  ['action', 'I’m gonna be so lonely.', null],
  ['action', 'Would you mind, could you send us your slides?', 'firm'],
  ['action', 'Maybe I’ll send it.', null],
])('as a %s, “%s” is %s', (type, said, cue) => {
  expect(CUES[type](said)).toBe(cue);
});

test('murmurs and echoed agreement take up none of the model’s room', () => {
  const said = ['Um, the gap is, uh, 5 mm wide.', 'Mm-hmm.', 'Yeah.', 'Okay, yeah.', 'No.'];
  const linesIn = (language, lines) => texts(toLines(spoken(lines), language));
  expect(linesIn('en-GB', said)).toEqual(['the gap is, 5 mm wide.', 'Yeah.', 'No.']);
  expect(linesIn('de-DE', ['Wir treffen uns um acht.'])).toEqual(['Wir treffen uns um acht.']);
});

const finding = (type, text) => ({ summarize: () => reply([{ type, text, line: 0 }]) });

test.each([
  [['The worktop could be made of oak.', 'Yeah.'], [], ['Discussed: Oak worktop']],
  [['The worktop could be made of oak.', 'Sounds good.'], ['Oak worktop'], []],
])(
  'from %j, a decision that the model lists gives %j and the key points %j',
  async (lines, decisions, keyPoints) => {
    const { write } = await startScene(finding('decision', 'Oak worktop'));
    const meeting = await write(spoken(lines));
    expect([texts(meeting.decisions), texts(meeting.keyPoints)]).toEqual([decisions, keyPoints]);
  },
);

test.each([
  ['Yes.', []],
  ['I’ll add it.', ['Add a power button']],
])('a task that is answered with “%s” gives %j', async (answer, actions) => {
  const { write } = await startScene(finding('action', 'Add a power button'));
  const meeting = await write(spoken(['The drawing has no power button on it.', answer]));
  expect(texts(meeting.actions)).toEqual(actions);
});

test('other languages keep what the model lists', async () => {
  const { write } = await startScene(finding('decision', 'Arbeitsplatte aus Eiche'));
  const meeting = await write(spoken(['Die Arbeitsplatte wird aus Eiche gemacht.']), {
    language: 'de-DE',
  });
  expect(texts(meeting.decisions)).toEqual(['Arbeitsplatte aus Eiche']);
});

const OVERLOOKED = spoken([
  'We still have no price from the caterer.',
  'Nadia will chase them by Monday.',
]);
const restating = (found) => ({
  summarize: () => reply([]),
  restate: () => (found.ok === false ? found : succeed([{ type: 'action', line: 1, ...found }])),
});

test('a task that the model overlooked is put to it again, and keeps its own moment', async () => {
  const action = { text: 'Chase the caterer for a price', owner: 'Nadia', due: 'by Monday' };
  const { write, calls } = await startScene(restating(action));
  expect((await write(OVERLOOKED)).actions).toMatchObject([{ ...action, startMs: 10_000 }]);
  expect(calls.map(({ name }) => name)).toEqual(['summarize', 'restate']);
});

test.each([{ text: 'Hire a band' }, { text: 'Chase them' }, modelFailure('refused')])(
  'a second look that gives %j adds nothing',
  async (found) => {
    const { write } = await startScene(restating(found));
    expect(await write(OVERLOOKED)).toMatchObject({ stage: 'done', actions: [], gaps: [] });
  },
);

test('loose talk of work is a task only while the meeting wraps up', async () => {
  const { write } = await startScene({ summarize: () => reply([]) });
  const meeting = await write(
    chatter(10, { 2: 'We need to look into the costs.', 9: 'We need to look into the venue.' }),
  );
  expect(texts(meeting.actions)).toEqual(['We need to look into the venue.']);
});
