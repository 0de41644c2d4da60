import { expect, test } from '../support/flow';

const GATE = 'Gate code\nIt is 7781';

async function openAsk(app) {
  await app.start();
  await app.save(GATE);
  await app.settle();
  await app.openTab('Ask');
}

const card = (app, name) => app.phone.getByRole('button', { name });
const setModel = (app, model) =>
  app.run(({ device }, model) => device.intelligence.switches.setState({ model }), model);

test('check 4: the answer holds the code, and its source card opens the note', async ({ app }) => {
  await openAsk(app);
  await app.send('what is the gate code');
  await expect(app.text(/^It is 7781/)).toBeVisible();
  await app.expectAccessible();
  await app.button('Copy the answer').click();
  await expect(app.text('Answer copied')).toBeVisible();
  await card(app, /Gate code.*7781/).click();
  await expect(app.page).toHaveURL(/\/note\/.*start=10&end=20/);
  await expect(app.text('Gate code')).toBeVisible();
});

test('check 5: a question with no match says that nothing is saved', async ({ app }) => {
  await openAsk(app);
  await app.send('where is my bike');
  await expect(app.text('Nothing saved about that yet.')).toBeVisible();
  await app.button('Save as a note').click();
  await expect(app.page).toHaveURL(/\/note\//);
  await expect(app.text('where is my bike')).toBeVisible();
});

test('a fact is remembered in its own words, answers a question, and can be undone', async ({
  app,
}) => {
  await openAsk(app);
  await app.send('Remember the spare key is with Tom');
  await expect(app.button('Edit')).toBeVisible();
  await app.send('who has the spare key?');
  await expect(card(app, /The spare key is with Tom/)).toBeVisible();
  await app.button('Undo').click();
  await expect(app.text('Undone')).toBeVisible();
  expect(await app.run(({ services }) => services.notes.count())).toBe(1);
});

test('a slow answer can be stopped, and with no model the best sentences show', async ({ app }) => {
  await openAsk(app);
  await setModel(app, 'hanging');
  await card(app, 'What did I note about “Gate code”?').click();
  await expect(app.text('Reading 1 note…')).toBeVisible();
  await app.button('Stop').click();
  await expect(app.text('Stopped.')).toBeVisible();
  await setModel(app, 'switchedOff');
  await app.send('what is the gate code');
  await expect(app.text('Needs on-device intelligence')).toBeVisible();
  await expect(card(app, /It is 7781/)).toBeVisible();
  await app.expectAccessible();
});

test('a spoken question gets a spoken answer, unless muted or denied', async ({ app }) => {
  await openAsk(app);
  const panel = await app.panel('Ask’s microphone');
  const spoken = () => app.run(({ device }) => device.speaker.state.getState().spoken);
  async function speak(words) {
    await panel.getByRole('textbox').fill(words);
    await panel.getByRole('button', { name: 'Say' }).click();
    await app.button('Speak').click();
  }
  await speak('what is the gate code');
  await expect.poll(spoken).toEqual(['It is 7781']);
  await app.button('Mute spoken answers').click();
  await speak('where is my bike');
  await expect(app.text('Nothing saved about that yet.')).toBeVisible();
  expect(await spoken()).toHaveLength(1);

  await app.run(({ device }) => device.permissions.states.setState({ microphone: 'denied' }));
  await app.button('Speak').click();
  await expect(app.button('Open Settings')).toBeVisible();
});

test('a link fills the input and sends nothing, and can confine Ask to one note', async ({
  app,
}) => {
  await openAsk(app);
  const { id } = await app.save('Shed\nThe code is 42.');
  await app.page.goto(`/ask?about=${id}&text=what+is+the+code`);
  await expect(card(app, 'About “Shed”')).toBeVisible({ timeout: 60_000 });
  await expect(app.field('Ask or remember')).toHaveValue('what is the code');
  await app.button('Send').click();
  await expect(card(app, /The code is 42/)).toBeVisible();
  await card(app, 'About “Shed”').click();
  await app.send('what is the gate code');
  await expect(card(app, /It is 7781/)).toBeVisible();
});

test('without a subscription, asking opens the Paywall', async ({ app }) => {
  await openAsk(app);
  await app.run(({ device }) => device.billing.setEntitlement('expired'));
  await expect(app.text('Read-only')).toBeVisible();
  await app.send('what is the gate code');
  await expect(app.page).toHaveURL(/paywall/);
});
