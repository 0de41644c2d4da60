import { expect, test } from '../support/flow';

/** Wednesday 10 March 2027, 10:00. */
const setClock = (app) =>
  app.run(({ device }) => device.clock.set(new Date(2027, 2, 10, 10).getTime()));

test('check 8: Snooze marks a due reminder snoozed, and it rings again after 10 minutes', async ({
  app,
}) => {
  await app.start();
  await setClock(app);
  await app.openTab('Calendar');
  const id = await app.run(
    async ({ services }) =>
      (await services.assistant.say('Remind me right now to call Ana')).note.id,
  );
  const state = () =>
    app.run(async ({ services }, id) => (await services.notes.get(id)).fields.state, id);
  const pass = (minutes) =>
    app.run(({ device }, minutes) => device.clock.pass(minutes * 60_000), minutes);
  const notification = (await app.panel('Notifications')).getByRole('article', {
    name: 'Call Ana',
  });

  await notification.getByRole('button', { name: 'Snooze' }).click();
  await expect(app.text(/Snoozed until 10:1\d/)).toBeVisible();
  expect(await state()).toBe('snoozed');
  await pass(8);
  await expect(notification).toBeHidden();
  await pass(2);
  await notification.getByRole('button', { name: 'Done' }).click();
  await expect(app.phone.getByRole('checkbox', { name: 'Done: Call Ana' })).toBeChecked();
  await expect(notification).toBeHidden();
});

test('a repeating reminder is added, ticked off, edited and deleted', async ({ app }) => {
  const choose = (name) => app.phone.getByRole('radio', { name }).click();
  await app.start();
  await setClock(app);
  await app.openTab('Calendar');
  await app.button('New reminder or event').click();
  await app.button('Save').click();
  await expect(app.text('Give the reminder a title.')).toBeVisible();
  await app.field('Title').fill('Pay rent');
  await app.phone.getByLabel('Date and time').fill('2027-03-31T09:00');
  await choose('Monthly');
  await app.expectAccessible();
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await app.button('Save').click();

  const tick = app.phone.getByRole('checkbox');
  await tick.click();
  await expect(tick).toBeChecked();
  await choose(/^Month$/);
  await app.button('Next month').click();
  await choose('Friday 30 April, 1 item');
  await expect(tick).not.toBeChecked();
  await app.expectAccessible();

  await app.text('Pay rent').click();
  await app.field('Title').fill('Pay Helen');
  await app.button('Save').click();
  await app.text('Pay Helen').click();
  await app.button('Delete series').click();
  await app.button('Delete').click();
  await expect(app.text('Nothing on this day')).toBeVisible();
});

test('a tapped notification opens its reminder, and a lapsed subscription changes nothing', async ({
  app,
}) => {
  await app.start();
  await app.run(async ({ device, services }) => {
    await services.assistant.say('Remind me in 5 minutes to stretch');
    device.clock.pass(5 * 60_000);
    device.billing.setEntitlement('expired');
  });
  await (await app.panel('Notifications')).getByRole('button', { name: 'Open' }).click();
  await app.phone.getByRole('checkbox', { name: 'Done: Stretch' }).click();
  await expect(app.button('Restore')).toBeVisible();
});

test('a notification tapped while the app is closed opens its note', async ({ app }) => {
  await app.start();
  const { id } = await app.save('Gate code\nIt is 7781');
  await app.page.evaluate(
    (route) => localStorage.setItem('tappedNotice', JSON.stringify({ route })),
    `/note/${id}`,
  );
  await app.restart();
  await expect(app.text('It is 7781')).toBeVisible();
  await app.button('Back').click();
  await expect(app.phone.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
