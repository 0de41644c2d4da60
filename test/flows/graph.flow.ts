import { expect, test } from '../support/flow';
import { rowOf } from '../support/folder';

const graphOf = (app) => app.phone.getByRole('img', { name: /^Graph of/ });

test.beforeEach(({ app }) => app.start());

test('check 1: an empty Home says so, and has no dots', async ({ app }) => {
  await expect(app.text('Your brain is empty. Tap + or Listen to start.')).toBeVisible();
  await expect(app.text('0 notes · 0 hubs')).toBeVisible();
  await expect(graphOf(app)).toHaveCount(0);
  await app.expectAccessible();
});

test('check 7: two notes that mention Lisbon share a place hub', async ({ app }) => {
  for (const body of ['Flights\nWe land in Lisbon at noon.', 'Dinner\nLisbon has good sardines.']) {
    await app.button('New note').click();
    await app.field('Note').fill(body);
    await app.button('Back').click();
  }
  await expect(graphOf(app)).toHaveAccessibleName('Graph of 3 dots');
  await app.expectAccessible();
  await app.button('Place: Lisbon, 2 notes').click();
  await expect(rowOf(app, 'Dinner')).toBeVisible();
  await rowOf(app, 'Flights').click();
  await expect(app.phone.getByRole('heading', { name: 'Flights' })).toBeVisible();
});

test('the graph comes back after the index is deleted behind it', async ({ app }) => {
  await app.save('Boiler');
  await expect(graphOf(app)).toBeVisible();
  await app.openTab('Notes');
  await app.run(({ services }) => services.index.reset());
  await app.settle();
  await app.openTab('Home');
  await expect(app.button('Note: Boiler')).toBeVisible();
});

test('a drag turns the graph, and a dot’s sheet links and asks', async ({ app, page }) => {
  await app.save('Boiler\nOpen the blue valve');
  await app.save('Plumber');
  await expect(graphOf(app)).toHaveAccessibleName('Graph of 2 dots');
  const label = app.button('Note: Boiler');
  const before = await label.boundingBox();
  await label.hover();
  await page.mouse.down();
  await page.mouse.move(before.x + 120, before.y + 60, { steps: 6 });
  await page.mouse.up();
  await expect.poll(() => label.boundingBox()).not.toEqual(before);
  await expect(app.phone.getByRole('dialog')).toBeHidden();

  await label.click();
  await expect(app.text('Open the blue valve')).toBeVisible();
  await app.expectAccessible();
  await app.button('Link').click();
  await rowOf(app, 'Plumber').click();
  await expect(app.phone.getByRole('dialog', { name: 'Boiler' })).toContainText('Plumber');
  await app.button('Ask about this').click();
  await expect(app.phone.getByRole('tab', { name: 'Ask', selected: true })).toBeVisible();
});
