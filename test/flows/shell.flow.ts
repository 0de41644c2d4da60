import { expect, test } from '../support/flow';

test('files and the index survive a reload', async ({ app }) => {
  await app.start();
  const { id, revision } = await app.save('Gate code\nIt is 7781');
  await app.restart();
  await app.settle();
  const note = await app.run(({ services }, id) => services.notes.get(id), id);
  expect(note).toMatchObject({ title: 'Gate code', status: 'ready', revision });
});

test('a second tab says why it cannot open', async ({ app, context }) => {
  await app.start();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Starkept is open in another tab')).toBeVisible();
});

test('every tab opens on the sample library with no serious access fault', async ({ app }) => {
  await app.startWithSamples();
  for (const name of ['Notes', 'Ask', 'Calendar', 'Spending', 'Settings', 'Home']) {
    await app.openTab(name);
    await expect(app.phone.getByRole('tab', { name, selected: true })).toBeVisible();
    await app.expectAccessible();
  }
});

test('on a narrow window the app has the whole width', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.start();
  expect(await app.phone.boundingBox()).toEqual({ x: 0, y: 0, width: 320, height: 640 });
});

test('a sheet takes the keyboard’s focus, and Escape closes the top one', async ({ app, page }) => {
  await app.start();
  await app.openTab('Settings');
  const row = app.button(/^Notes location/);
  await row.press('Enter');
  await expect(app.phone.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.phone.getByRole('dialog')).toBeHidden();
  await expect(row).toBeFocused();

  await app.openTab('Spending');
  await app.button('New purchase').click();
  await app.field('Merchant').fill('Bakery');
  await page.keyboard.press('Escape');
  await expect(app.text('Discard your changes?')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.text('Discard your changes?')).toBeHidden();
  await expect(app.field('Merchant')).toHaveValue('Bakery');
});
