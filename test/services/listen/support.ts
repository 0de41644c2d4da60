import { must, startPhone } from '../../support/phone';

export const SCRIPT = [
  'Good morning. Shall we begin with the prices?',
  'No, no. No. The costs come first, because they have doubled.',
  'We went through every line of the budget with the auditors last week and there is simply nothing left to cut without closing the second workshop or letting somebody go before the summer',
  'So we decided to raise prices.',
];

export const wordsOf = (lines) => lines.map(({ text }) => text).join(' ');

export async function startListenPhone(options = {}) {
  const phone = await startPhone(options);
  const helpers = {
    id: undefined,
    listen: () => phone.services.listen,
    state: () => phone.services.listen.state.getState(),
    liveWords: () => wordsOf(phone.services.listen.liveText.getState().lines),
    note: () => phone.services.notes.get(phone.id),
    meeting: async () => phone.services.meetings.read(await helpers.note()),
    notified: () => phone.device.notifications.shown.getState().map(({ title }) => title),
    mediaFiles: async () =>
      (await phone.device.files.list(`media/${phone.id}`))
        .map(({ path }) => path.split('/').slice(2).join('/'))
        .filter((name) => !name.endsWith('.json')),
    setHabit: (habit) => phone.device.recogniser.switches.setState({ habit }),

    async start(options = {}) {
      await phone.device.permissions.request('notifications');
      phone.id = must(await phone.services.listen.start(options)).meetingId;
    },

    async talk(lines, room = phone.device.microphone, language = 'en') {
      for (const line of lines) room.say(line, language);
      await phone.pass(room.waitingMs());
    },

    /** Lets a long time pass in large buffers. */
    async skip(ms) {
      for (let left = ms; left > 0; left -= 9000) {
        phone.device.clock.pass(Math.min(left, 9000));
        await phone.pass(0);
      }
    },

    async stop() {
      must(await phone.services.listen.stop());
      await phone.settle();
      return helpers.meeting();
    },
  };
  return Object.assign(phone, helpers);
}

export async function startRecording(options = {}) {
  const phone = await startListenPhone();
  await phone.start(options);
  return phone;
}
