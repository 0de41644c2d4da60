import { expect, test } from '../support/flow';

async function openAssistant(app) {
  const panel = await app.panel('Assistant and lock screen');
  async function submit(field, text) {
    await panel.getByRole('textbox', { name: field }).fill(text);
    await panel.getByRole('textbox', { name: field }).press('Enter');
  }
  return {
    panel,
    reply: panel.getByRole('status'),
    press: (name) => panel.getByRole('button', { name }).click(),
    openLink: (link) => submit('A starkept:// link', link),
    async say(action, text) {
      await panel.getByLabel('Phrase').selectOption(action);
      await submit('What you say next', text);
    },
  };
}

const setInFront = (app, inFront) =>
  app.run(({ device }, inFront) => device.lifecycle.setState({ inFront }), inFront);

const countNotes = (app) => app.run(({ services }) => services.notes.count());

test('a fact told to the assistant is the source of its next answer', async ({ app }) => {
  await app.start();
  await setInFront(app, false);
  const { say, reply } = await openAssistant(app);

  await say('remember', 'the spare key is with Tom');
  await expect(reply).toHaveText('Remembered: The spare key is with Tom');
  await say('ask', 'who has the spare key');
  await expect(reply.getByRole('paragraph')).toContainText('Tom');
  await expect(reply.getByRole('listitem')).toHaveText([/^The spare key is with Tom/]);

  await setInFront(app, true);
  await app.openTab('Notes');
  await expect(app.text('The spare key is with Tom')).toBeVisible();
});

test('Listen starts and stops from the lock screen', async ({ app }) => {
  await app.start();
  await app.run(({ device }) =>
    device.permissions.states.setState({ microphone: 'granted', speech: 'granted' }),
  );
  await setInFront(app, false);
  const { panel, press, reply } = await openAssistant(app);

  await press('Start Listen');
  await expect(reply).toHaveText('Listening.');
  await app.run(({ device }) => {
    device.microphone.hush();
    device.microphone.say('Good morning.');
    device.microphone.say('We decided to raise prices.');
    device.clock.pass(10_000);
  });
  await expect(panel).toContainText(/Starkept is listening, 0?0:1\d/);
  await press('Stop Listen');
  await expect(reply).toHaveText('Stopped. The recording is saved.');
  await expect(panel).toContainText('Listen is off');

  await setInFront(app, true);
  await app.openTab('Notes');
  await expect(app.text(/raise prices/i).first()).toBeVisible();
});

test('launcher shortcuts open a voice sheet that remembers and answers', async ({ app }) => {
  await app.start();
  const { press } = await openAssistant(app);
  const dictate = (words) => app.run(({ device }, words) => device.dictation.say(words), words);

  await press('Remember shortcut');
  await dictate('the gate code is 7781');
  await expect(app.phone.getByRole('dialog', { name: 'Remember' })).toContainText('Remembered');
  await app.button('Close').click();

  await press('Ask shortcut');
  await dictate('what is the gate code');
  const sheet = app.phone.getByRole('dialog', { name: 'Ask' });
  await expect(sheet).toContainText('7781');
  const spoken = await app.run(({ device }) => device.speaker.state.getState().spoken);
  expect(spoken).toEqual([expect.stringContaining('Remembered'), expect.stringContaining('7781')]);
  await app.expectAccessible();

  await sheet
    .getByRole('button', { name: /The gate code is 7781/ })
    .last()
    .click();
  await expect(sheet).toBeHidden();
  await expect(app.page).toHaveURL(/\/note\//);
});

test('a link fills a draft, and only the user saves it', async ({ app }) => {
  await app.start();
  const { openLink } = await openAssistant(app);

  await openLink('starkept://note/new?text=See%20a%2520b');
  await expect(app.phone.getByRole('textbox')).toHaveValue('See a%20b');
  await app.run(({ device }) => device.clock.pass(10_000));
  await setInFront(app, false);
  await setInFront(app, true);
  await app.button('Back').click();

  await openLink('starkept://voice/remember?text=the%20bins%20go%20out%20on%20Tuesday');
  const sheet = app.phone.getByRole('dialog', { name: 'Remember' });
  await expect(sheet.getByRole('textbox')).toHaveValue('the bins go out on Tuesday');
  await app.settle();
  expect(await countNotes(app)).toBe(0);
  expect(await app.run(({ services }) => services.voice.state.getState().phase)).toBe('idle');

  await sheet.getByRole('button', { name: 'Send' }).click();
  await expect(sheet).toContainText('Remembered');
  expect(await countNotes(app)).toBe(1);
});
