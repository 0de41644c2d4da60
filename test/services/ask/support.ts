import { succeed } from '@/types/result';
import { must, START_TIME, startPhone } from '../../support/phone';

export const daysAgo = (days) => ({ createdAt: START_TIME - days * 24 * 3600_000 });

/** A phone holding these notes, each a body or `[body, more]`. */
export async function phoneWith(notes = [], options = {}) {
  const phone = await startPhone(options);
  for (const note of notes) await phone.save(...[note].flat());
  await phone.settle();
  const flatten = (reply) => ({
    ...reply,
    ...reply.answer,
    titles: reply.answer?.retrieved.map(({ title }) => title),
    quotes: reply.answer?.sources.map(({ quote }) => quote.text),
  });
  return Object.assign(phone, {
    ask: async (text, more) => flatten(await phone.services.assistant.ask(text, more)),
    say: async (text) => flatten(await phone.services.assistant.conversation.send(text)),
    setModel: (model) => phone.device.intelligence.switches.setState({ model }),

    /** Has the model give these claims, and returns the calls made to it. */
    modelSays(...claims) {
      const calls = [];
      phone.device.intelligence.answer = async (question, passages, context) => {
        calls.push({ question, passages, context });
        return succeed(claims);
      };
      return calls;
    },

    async addMeeting(meeting, when = {}) {
      const whole = { stage: 'done', source: 'mic', language: 'en-GB', ...meeting };
      return must(await phone.services.meetings.create(whole, when));
    },
  });
}

export const said = (seconds, text, speaker = '') => ({
  ...{ text, speaker },
  startMs: seconds * 1000,
  endMs: seconds * 1000 + 3000,
});

export const PRICING = {
  title: 'Pricing review',
  summary: 'Prices go up from March.',
  decisions: [{ text: 'Raise prices by 8%', startMs: 724_000 }],
  actions: [{ text: 'Draft the customer email', startMs: 735_000, owner: 'Maya' }],
  transcript: [
    said(724, 'So we decided to raise prices eight percent.', 'Tom'),
    said(735, 'I can draft the customer email.', 'Maya'),
  ],
};
