import { readFileSync } from 'node:fs';
import { expect, test } from '../support/flow';
import { folderOf, rowOf } from '../support/folder';

test.beforeEach(({ app }) => app.start());

async function open(app, title) {
  await app.openTab('Notes');
  await rowOf(app, title).click();
}

test('check 2: a typed note appears, and has a Markdown file', async ({ app, page }) => {
  await app.button('New note').click();
  await expect(app.field('Note')).toBeFocused();
  await page.keyboard.type('Gate code\nIt is 7781');
  await app.button('Back').click();
  await app.openTab('Notes');
  await expect(rowOf(app, 'Gate code')).toContainText('It is 7781');
  expect(await folderOf(app).paths()).toEqual(['Gate code.md']);
  expect(await folderOf(app).read('Gate code.md')).toMatch(
    /^---\nid: .+\nkind: note\ncreatedAt: .+\n---\nGate code\nIt is 7781$/,
  );
});

test('check 3: a blank note is discarded', async ({ app }) => {
  await app.button('New note').click();
  await app.button('Back').click();
  await app.button('New note').click();
  await app.field('Note').fill('Saved by itself, then emptied');
  await expect(app.text(/^Saved$/)).toBeVisible();
  expect(await folderOf(app).paths()).toHaveLength(1);
  await app.field('Note').fill(' \n');
  await app.button('Back').click();
  await expect(app.text('Your brain is empty')).toBeVisible();
  await expect.poll(folderOf(app).paths).toEqual([]);
});

test('the bar formats and links, and the link leads both ways', async ({ app, page }) => {
  await app.save('Bakeries\nThe best are in Lisbon.');
  await app.button('New note').click();
  await app.button('Heading').click();
  await page.keyboard.type('Trip\n');
  await app.button('Checkbox').click();
  await page.keyboard.type('Passport\nFly to Lisbon\n\nSee');
  for (let times = 0; times < 2; times++) {
    await app.button('Link').click();
    await app.field('Find a note').fill('bak');
    await rowOf(app, 'Bakeries').click();
  }
  await expect(app.text('Already linked to “Bakeries”')).toBeVisible();
  await page.keyboard.type('.');
  await expect(app.field('Note')).toHaveValue(
    '# Trip\n- [ ] Passport\n- [ ] Fly to Lisbon\n\nSee [[Bakeries]].',
  );

  await app.button('Lisbon').click();
  await expect(app.phone.getByRole('dialog')).toContainText(/Place\s*2 notes/);
  await app.button('Close').click();
  await app.button('Done').click();
  await app.phone.getByRole('link', { name: 'Bakeries' }).click();
  await expect(app.text('What links here')).toBeVisible();
  await expect(rowOf(app, 'Trip')).toBeVisible();
});

test('another tool’s note shows its own pictures only, and a tick changes one byte', async ({
  app,
}) => {
  const text =
    '\uFEFF---\r\nzip: "01234" # home\r\n---\r\n- [ ] Milk\r\n- [ ] Milk\r\n\r\n![[bell.png]]\r\n![Tracker](https://example.org/a.png)\r\n\r\n| a |\r\n|---|\r\n| [[Gone]] |\r\n';
  const picture = [...readFileSync('assets/images/notification-icon.png')];
  await folderOf(app).write({ 'Shopping.md': text, 'pictures/bell.png': picture });
  await open(app, 'Shopping');
  await expect(app.phone.getByRole('img', { name: 'bell.png' })).toBeVisible();
  await expect(app.text('Tracker: pictures on the web are not loaded')).toBeVisible();
  await app.phone.getByRole('checkbox', { name: 'Milk' }).last().check();
  await expect
    .poll(() => folderOf(app).read('Shopping.md'))
    .toBe(text.replace('[ ] Milk\r\n\r', '[x] Milk\r\n\r'));
  await app.expectAccessible();
  await app.button('Edit').click();
  await app.expectAccessible();
});

test('a very long note opens at the place asked for, drawing little else', async ({
  app,
  page,
}) => {
  const body = `Log\n${Array.from({ length: 5000 }, (_, day) => `On day ${day} it rained. Then it stopped.`).join('\n\n')}`;
  const { id } = await app.save(body);
  const words = 'On day 4321 it rained.';
  const start = body.indexOf(words);
  await page.goto(`/note/${id}?start=${start}&end=${start + words.length}`);
  await expect(app.phone.getByText(words, { exact: true })).toBeInViewport();
  expect(await app.text(/On day/).count()).toBeLessThan(100);
});

test('a failed save keeps the text and says why', async ({ app }) => {
  const storageIsFull = (await app.panel('Files')).getByLabel('Storage is full');
  await app.button('New note').click();
  await storageIsFull.check();
  await app.field('Note').fill('Precious words');
  await app.button('Back').click();
  await expect(app.phone.getByRole('dialog', { name: 'This note is not saved' })).toContainText(
    /full|space/,
  );
  await app.button('Keep editing').click();
  await expect(app.field('Note')).toHaveValue('Precious words');
  await expect(app.text(/^Not saved$/)).toBeVisible();
  await storageIsFull.uncheck();
  await app.button('Back').click();
  await expect.poll(folderOf(app).paths).toEqual(['Precious words.md']);
});

test('leaving by the system’s Back saves the note and renames its file', async ({ app, page }) => {
  await app.save('Old name\nBody');
  await open(app, 'Old name');
  await app.text(/^Body$/).click();
  await app.field('Note').fill('New name\nBody');
  await page.goBack();
  await expect(rowOf(app, 'New name')).toBeVisible();
  await expect.poll(folderOf(app).paths).toEqual(['New name.md']);
});

test('an edit outside that crosses with typing keeps both versions', async ({ app }) => {
  await folderOf(app).write({ 'Plan.md': 'First' });
  await open(app, 'Plan');
  await app.button('Edit').click();
  await app.run(({ services }) =>
    services.folder.vault().write('Plan.md', new TextEncoder().encode('Theirs')),
  );
  await app.field('Note').fill('Mine');
  await app.button('Open the copy').click();
  await expect(app.text(/^Theirs$/)).toBeVisible();
  expect(await folderOf(app).read('Plan.md')).toBe('Mine');
});

test('words from a link are saved only when kept', async ({ app, page }) => {
  await page.goto('/note/new?text=Planted');
  await expect(app.field('Note')).toHaveValue('Planted');
  await app.run(({ device }) => device.clock.pass(5000));
  await app.button('Back').click();
  await expect(app.text('Your brain is empty')).toBeVisible();
  await page.goto('/note/new?text=Wanted');
  await app.button('Keep').click();
  await expect.poll(folderOf(app).paths).toEqual(['Wanted.md']);
});

test('a note deleted from the editor comes back with Undo', async ({ app }) => {
  await app.save('Draft\nOne');
  await open(app, 'Draft');
  await app.button('Edit').click();
  await app.field('Note').fill('Draft\nTwo');
  await app.button('More').click();
  await app.button('Delete').click();
  await app.button('Delete').click();
  await expect(app.text('No notes yet')).toBeVisible();
  await app.button('Undo').click();
  await expect(rowOf(app, 'Draft')).toContainText('Two');
});

test('a note opened without a subscription can be edited once there is one', async ({ app }) => {
  await app.save('Kept\nStill readable');
  await app.run(({ device }) => device.billing.setEntitlement('expired'));
  await open(app, 'Kept');
  await expect(app.text(/^Read-only$/)).toBeVisible();
  await app.button('Edit').click();
  await expect(app.page).toHaveURL(/paywall/);
  await app.page.goBack();
  await app.run(({ device }) => device.billing.setEntitlement('active'));
  await app.button('Edit').click();
  await app.field('Note').fill('Kept\nChanged');
  await expect.poll(() => folderOf(app).read('Kept.md')).toContain('Changed');
});
