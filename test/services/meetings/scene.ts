import { succeed } from '@/types/result';
import { must, startPhone } from '../../support/phone';

/** Lines ten seconds apart. `Tom: Hello` names the speaker. */
export const spoken = (lines, fromMs = 0) =>
  lines.map((line, place) => {
    const [, speaker = '', text] = /^(?:(\w+): )?([^]*)/.exec(line);
    return {
      startMs: fromMs + place * 10_000,
      endMs: fromMs + place * 10_000 + 5000,
      speaker,
      text,
    };
  });

const SUBJECTS = [
  'The warehouse',
  'Customer support',
  'The spring catalogue',
  'Our supplier',
  'The website',
];
const REMARKS = ['looked slower than usual', 'came up in the survey', 'costs more than last year'];

/** Talk that decides nothing: a line every 4 s, about 170 words a minute. */
export const chatter = (minutes, said = {}) =>
  Array.from({ length: minutes * 15 }, (_, place) => ({
    startMs: place * 4000,
    endMs: place * 4000 + 3800,
    speaker: '',
    text:
      said[place / 15] ??
      `${SUBJECTS[place % 5]} ${REMARKS[place % 3]}, according to report ${place}.`,
  }));

export const texts = (items) => items.map(({ text }) => text);

export const reply = (findings, more = {}) =>
  succeed({ title: '', summary: '', findings, ...more });

/** `model.summarize`, `model.restate` and `model.condense` may answer in the stand-in's place. */
export async function startScene(model = {}) {
  const calls = [];
  const phone = await startPhone({
    prepare({ intelligence }) {
      for (const name of ['summarize', 'restate', 'condense']) {
        const standIn = intelligence[name];
        intelligence[name] = async (input, language) => {
          const call = { name, input };
          calls.push(call);
          return (call.result = await (model[name]?.(input) ?? standIn(input, language)));
        };
      }
    },
  });
  const id = 'meeting';
  const note = () => phone.services.notes.get(id);
  const read = async () => {
    await phone.settle();
    return phone.services.meetings.read(await note());
  };
  const create = async (transcript, more = {}) =>
    must(
      await phone.services.meetings.create(
        { stage: 'writing', source: 'mic', language: 'en-GB', transcript, ...more },
        { id },
      ),
    );
  return {
    ...{ phone, calls, id, note, read, create },
    async write(transcript, more = {}) {
      await create(transcript, more);
      return read();
    },
    async update(changes) {
      must(await phone.services.meetings.update(id, () => changes));
      return read();
    },
  };
}
