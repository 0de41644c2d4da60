import { expect, test } from '../support/flow';
import { folderOf, rowOf } from '../support/folder';

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.openTab('Notes');
});

test('search keeps the spelling, and filters count facts as notes', async ({ app }) => {
  await app.save('Breakfast\nWe met at the Café in Łódź');
  await app.save('The cafe shuts at five', { kind: 'fact' });
  await app.save('Cafes of Porto', { kind: 'saved' });
  await app.save('Boiler');
  await app.field('Search notes').fill('cafe');
  await expect(app.text(/^Café$/)).toBeVisible();
  await expect(rowOf(app, 'Boiler')).toBeHidden();
  await app.phone.getByRole('radio', { name: 'Notes' }).click();
  await expect(rowOf(app, 'Cafes of Porto')).toBeHidden();
  await expect(rowOf(app, 'The cafe shuts')).toBeVisible();
  await app.expectAccessible();
  await app.field('Search notes').fill('tea"');
  await expect(app.text('Nothing matches “tea"”')).toBeVisible();
});

test('the list pages down to the oldest note', async ({ app }) => {
  await app.save('Oldest');
  await folderOf(app).write(
    Object.fromEntries(Array.from({ length: 70 }, (_, place) => [`Entry ${place}.md`, 'x'])),
  );
  await expect(rowOf(app, 'Entry').first()).toBeVisible();
  await expect(rowOf(app, 'Oldest')).toBeHidden();
  await expect(async () => {
    await rowOf(app, 'Entry')
      .last()
      .evaluate((row) => row.scrollIntoView());
    await expect(rowOf(app, 'Oldest')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('a swipe asks before it deletes, and a long press offers the same', async ({ app, page }) => {
  await app.save('Gate code');
  const { x, y, width } = await rowOf(app, 'Gate code').boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(app.text('Delete “Gate code”?')).toBeVisible();
  await app.button('Cancel').click();
  expect(await folderOf(app).paths()).toEqual(['Gate code.md']);

  await rowOf(app, 'Gate code').hover();
  await page.mouse.down();
  await expect(app.button('Link to a note')).toBeVisible();
  await page.mouse.up();
  await app.button('Delete').click();
  await app.button('Delete').click();
  await expect(app.text('No notes yet')).toBeVisible();
  await expect.poll(() => folderOf(app).read('.trash/Gate code.md')).toContain('Gate code');
});

test('a row’s menu keeps its note when a newer one takes the row', async ({ app, page }) => {
  await app.save('Gate code');
  await rowOf(app, 'Gate code').hover();
  await page.mouse.down();
  await expect(app.button('Link to a note')).toBeVisible();
  await page.mouse.up();
  await app.save('Newcomer');
  await expect(page.locator('main').getByText('Newcomer').first()).toBeAttached();
  await app.button('Delete').click();
  await app.button('Delete').click();
  await expect(rowOf(app, 'Newcomer')).toBeVisible();
  await expect.poll(() => folderOf(app).read('.trash/Gate code.md')).toContain('Gate code');
});

test('an unreachable folder and a missing file each say so, with a way out', async ({ app }) => {
  await app.save('Gate code');
  const files = await app.panel('Files');
  await files.getByLabel('Notes folder can be reached').uncheck();
  await expect(app.phone.getByRole('alert')).toContainText('folder');
  await files.getByLabel('Notes folder can be reached').check();
  await files.getByRole('button', { name: 'Delete its file' }).click();
  await expect(rowOf(app, 'Gate code')).toContainText('no longer in the notes folder');
  await app.button('Remove').click();
  await app.button('Delete').click();
  await expect(app.text('No notes yet')).toBeVisible();
});

test('notes move to a picked folder and back, after a warning about sync', async ({ app }) => {
  await app.openTab('Settings');
  async function choose(place) {
    await rowOf(app, 'Notes location').click();
    await rowOf(app, place).click();
  }
  await choose('Pick a folder');
  await expect(app.text('If another service syncs this folder')).toBeVisible();
  await expect(app.button('Bring my notes')).toBeHidden();
  await app.button('Use this folder').click();
  await expect(rowOf(app, 'Notes location')).toContainText('My vault');

  await app.save('Gate code');
  await choose('App folder');
  await app.button('Bring my notes').click();
  await expect(rowOf(app, 'Notes location')).toContainText('App folder');
  expect(await folderOf(app).paths()).toEqual(['Gate code.md']);
});
