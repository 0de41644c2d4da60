import { expect, test } from '../support/flow';

async function openListen(app) {
  await app.start();
  await app.button('Listen').click();
}

test('check 6: a minute of Listen shows a live transcript, and the meeting lists its decision', async ({
  app,
}) => {
  await openListen(app);
  await app.expectAccessible();
  await app.record();
  await app.listenUntil(22);
  await expect(app.text(/we decided to raise prices/)).toBeInViewport();
  await app.expectAccessible();
  await app.listenUntil(60);
  await expect(app.text(/see you next week/)).toBeInViewport();

  await app.button('Stop').click();
  await app.openTab('Decisions');
  await expect(app.text(/raise prices/i)).toBeVisible();
});

test('killed at 45 s, the meeting is there as failed, and Retry finishes it', async ({ app }) => {
  await openListen(app);
  await app.record();
  const heardMs = await app.listenUntil(45);
  await app.restart();
  await app.settle();

  const note = await app.run(async ({ services: { notes } }) =>
    notes.get((await notes.list({ limit: 1 }))[0].id),
  );
  expect(note.status).toBe('failed');
  expect(note.fields.durationMs).toBeGreaterThanOrEqual(heardMs);
  await app.openTab('Notes');
  await app.text(note.title).click();
  await app.button('Retry').click();
  await app.settle();
  await app.openTab('Transcript');
  await expect(app.text(/update the booking page/)).toBeVisible();
  await app.openTab('Decisions');
  await expect(app.text(/raise prices/i)).toBeVisible();
});

test('the user can scroll back, leave the screen and jot while it records', async ({ app }) => {
  await openListen(app);
  await app.record();
  await app.listenUntil(40);
  await app.phone.getByRole('region', { name: 'Live transcript' }).hover();
  await app.page.mouse.wheel(0, -5000);
  await expect(app.button('Jump to the latest')).toBeVisible();
  await app.listenUntil(60);
  await expect(app.text(/talk about prices/)).toBeInViewport();
  await app.button('Jump to the latest').click();
  await expect(app.text(/see you next week/)).toBeInViewport();

  await app.field('Jot something down').fill('Check the kiln warranty');
  await app.button('Close').click();
  await app.button('Listening. Back to Listen').click();
  await expect(app.text('Check the kiln warranty')).toBeInViewport();
  await app.field('Jot something down').fill('Left in the field');
  const id = await app.run(({ services }) => services.listen.state.getState().meetingId);
  await app.button('Stop').click();
  await expect(app.page).toHaveURL(new RegExp(id));
  const { body } = await app.run(({ services }, id) => services.notes.get(id), id);
  expect(body.match(/kiln warranty|Left in the field/g)).toHaveLength(2);
});

test('a call whose audio is withheld says so, and offers the microphone', async ({ app }) => {
  await openListen(app);
  const panel = await app.panel('Listen');
  await panel.getByLabel('Other apps’ audio').selectOption('withheld');
  await app.phone.getByRole('radio', { name: 'Call in other app' }).click();
  await app.record();
  await app.listenUntil(9);
  await expect(app.text('No sound from the other app')).toBeVisible();
  await app.expectAccessible();

  await app.button('Use the microphone').click();
  await panel.getByLabel('Say in the room').fill('Can you hear me now?');
  await panel.getByRole('button', { name: 'Speak' }).click();
  await expect(app.text('Can you hear me now?')).toBeVisible();
});

test('a damaged file is refused by name, and a sound one becomes a meeting', async ({ app }) => {
  async function importFile(file) {
    const chooser = app.page.waitForEvent('filechooser');
    await app.button('Import audio or video').click();
    await (await chooser).setFiles(file);
  }

  await openListen(app);
  await importFile({ name: 'Call.m4a', mimeType: 'audio/mp4', buffer: Buffer.from('not audio') });
  await expect(app.phone.getByRole('alert')).toContainText(/Call\.m4a.*damaged/);

  const download = app.page.waitForEvent('download');
  await (await app.panel('Listen')).getByText('Download it, to import').click();
  await importFile(await (await download).path());
  await app.openTab('Decisions');
  await expect(app.text(/repair the kiln/i)).toBeVisible();
});

test('a refused microphone says so until it is allowed in Settings', async ({ app }) => {
  await openListen(app);
  const permissions = await app.panel('Permissions');
  await permissions.getByLabel('When the app asks').selectOption('denied');
  await app.button('Start recording').click();
  await expect(app.text('may not use the microphone')).toBeVisible();
  await permissions.getByLabel('Microphone').selectOption('granted');
  await expect(app.text('may not use the microphone')).toBeHidden();
});
