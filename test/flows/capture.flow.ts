import { encodeWav } from '@/services/listen/wav';
import { speak } from '../../dev/standins/listen/voice';
import { expect, test } from '../support/flow';

const BOARDING_PASS = 'dev/public/samples/boarding-pass.png';
const ADDRESS = 'https://travel.example.com/tiled-bakeries';

const panelOf = (app) => app.panel('Screenshots and sharing');
const switchOf = (app) => app.phone.getByRole('switch', { name: /Save screenshots/ });
const sheetOf = (app) => app.phone.getByRole('dialog', { name: 'Save to Starkept' });

async function turnOn(app) {
  await app.openTab('Settings');
  await switchOf(app).click();
  await app.button('Turn on').click();
}

async function pickFiles(app, button, files) {
  const chooser = app.page.waitForEvent('filechooser');
  await (await panelOf(app)).getByRole('button', { name: button }).click();
  await (await chooser).setFiles(files);
}

async function shareText(app, text) {
  const field = (await panelOf(app)).getByRole('textbox');
  await field.fill(text);
  await field.press('Enter');
}

test('a screenshot of a boarding pass answers for the gate, and opens from its source', async ({
  app,
}) => {
  await app.start();
  await turnOn(app);
  await expect(switchOf(app)).toBeChecked();
  await pickFiles(app, 'Screenshot from a file…', BOARDING_PASS);
  await app.openTab('Notes');
  await expect(app.text('Flight TP 1353 to Lisbon')).toBeVisible({ timeout: 60_000 });
  await app.settle();

  await app.openTab('Ask');
  const question = app.phone.getByRole('textbox', { name: /Ask/ });
  await question.fill('What is the gate for my flight?');
  await question.press('Enter');
  await expect(app.text(/Gate 14/).first()).toBeVisible();
  const source = app.phone.getByRole('button', { name: /Flight TP 1353 to Lisbon/ }).last();
  await expect(source.locator('img')).toHaveCount(1);
  await source.click();

  await app.button('View picture').click();
  const picture = app.phone.getByRole('dialog', { name: 'Picture' }).locator('img');
  const { width } = await picture.boundingBox();
  await app.button('Zoom').click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(width * 2);
  await app.expectAccessible();
});

test('denied photo access leaves saving off and says why, as does taking it away', async ({
  app,
}) => {
  await app.start();
  const permissions = await app.panel('Permissions');
  await permissions.getByLabel('When the app asks').selectOption('denied');
  await turnOn(app);
  await expect(app.text(/may not see your photos/)).toBeVisible();
  await expect(switchOf(app)).not.toBeChecked();
  await expect(app.button('Open Settings')).toBeVisible();
  await app.expectAccessible();

  await permissions.getByLabel('Photos').selectOption('granted');
  await turnOn(app);
  await expect(switchOf(app)).toBeChecked();
  await permissions.getByLabel('Photos').selectOption('limited');
  await expect(app.text(/only the photos you chose/)).toBeVisible();
  await expect(switchOf(app)).not.toBeChecked();
});

test('a shared link is saved with its comment, and the toast opens it', async ({ app }) => {
  await app.start();
  await shareText(app, `Tiled bakeries of Lisbon ${ADDRESS}`);
  await expect(sheetOf(app)).toContainText('travel.example.com · From Browser');
  await app.expectAccessible();
  await app.field('Add a comment (optional)').fill('Go before ten');
  await app.button('Save').click();
  await app.button('Open').click();
  await expect(
    app.phone.getByRole('button', { name: /travel.example.com.*Open in/ }),
  ).toBeVisible();
  const note = await app.run(({ services }) =>
    services.notes.getByPath('Tiled bakeries of Lisbon.md'),
  );
  expect(note.body).toContain('Go before ten');
  expect(note.fields).toMatchObject({ kind: 'saved', sourceUrl: ADDRESS, sourceApp: 'Browser' });
});

test('a shared recording becomes a meeting with its decision', async ({ app }) => {
  await app.start();
  const buffer = Buffer.from(encodeWav(speak('We decided to raise prices in March.')));
  await pickFiles(app, 'Share files…', {
    name: 'Call with Maya.wav',
    mimeType: 'audio/wav',
    buffer,
  });
  await expect(sheetOf(app)).toContainText('Becomes a meeting');
  await app.button('Save').click();
  await app.button('Open').last().click();
  await app.openTab('Decisions');
  await expect(app.text(/raise prices in March/i).first()).toBeVisible();
});

test('a share waits behind the Paywall and a restart', async ({ app }) => {
  await app.start();
  await app.run(({ device }) => device.billing.setEntitlement('expired'));
  await shareText(app, 'The locker code is 4410');
  await expect(sheetOf(app)).toContainText('read-only without a subscription');
  await app.settle();
  await app.restart();
  await app.button('See plans').last().click();
  await expect(sheetOf(app)).toBeHidden();
  await app.phone.getByRole('button', { name: /^(Start|Subscribe)/ }).click();
  await app.button('Save').click();
  await expect(app.text('Saved “The locker code is 4410”')).toBeVisible();
});
