import { readFileSync } from 'node:fs';
import JSZip from 'jszip';
import { expect, test } from '../support/flow';

test('from first launch through a purchase to Home', async ({ app }) => {
  await app.install();
  await expect(app.text('A second brain')).toBeVisible();
  await app.expectAccessible();
  await app.continueTimes(3);
  await expect(app.text('The app folder has no backup')).toBeVisible();
  await app.continueTimes(1);
  await app.button(/^Microphone/).click();
  await expect(app.text('Allowed')).toBeVisible();
  await app.expectAccessible();
  await app.continueTimes(1);

  await expect(app.text('€39.99 / year')).toBeVisible();
  await app.expectAccessible();
  await app.button('Terms and privacy').click();
  await expect(app.text('The plan renews unless you cancel')).toBeVisible();
  await app.button('Close').last().click();
  await app.button('Restore').click();
  await expect(app.text('nothing to restore')).toBeVisible();
  const store = (await app.panel('Store')).getByLabel('The store');
  await app.phone.getByRole('radio', { name: /Monthly/ }).click();
  for (const [behaviour, words] of [
    ['pending', 'waiting for approval'],
    ['cancelled', 'You have not been charged'],
    ['refused', 'refused the purchase'],
    ['unreachable', 'cannot be reached'],
    ['working', 'Your brain is empty'],
  ]) {
    await store.selectOption(behaviour);
    await app.button('Start 3-day free trial').click();
    await expect(app.text(words)).toBeVisible();
  }

  await app.restart();
  await app.openTab('Settings');
  await expect(app.button(/Monthly plan Free trial until/)).toBeVisible();
});

test('a phone without the model is told so, and promised only what works', async ({ app }) => {
  await app.install();
  await app.run(({ device }) => {
    device.intelligence.checkAvailability = async () => ({
      ok: false,
      reason: 'unavailable',
      cause: 'phone',
      message: 'This phone cannot.',
    });
  });
  await app.continueTimes(4);
  await expect(app.text('Needs on-device intelligence')).toBeVisible();
  await app.continueTimes(1);
  await expect(app.text('Meetings recorded and transcribed')).toBeVisible();
  await expect(app.text('Answers that show their source')).toBeHidden();
  await app.button('Close').click();
  await app.openTab('Settings');
  await expect(app.text('No subscription')).toBeVisible();
});

test('check 11: after two minutes away the lock blocks content until biometrics succeed', async ({
  app,
}) => {
  await app.start();
  await app.openTab('Settings');
  await app.phone.getByRole('switch', { name: /Biometric lock/ }).click();
  const lock = await app.panel('Lock');
  await lock.getByLabel('Biometrics').selectOption('failed');
  await lock.getByRole('button', { name: 'Leave for 2 min' }).click();
  await expect(app.text('could not confirm that it is you')).toBeVisible();
  await expect(app.phone.getByRole('tab')).toHaveCount(0);
  await app.expectAccessible();

  await lock.getByLabel('Biometrics').selectOption('passed');
  await app.button('Unlock').click();
  await expect(app.phone.getByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
});

test('export gives a zip, and a wipe leads back through onboarding to an empty Home', async ({
  app,
}) => {
  await app.startWithSamples();
  await app.openTab('Settings');
  await app.button(/^Export all/).click();
  const download = app.page.waitForEvent('download');
  await app.button('Save the zip').click();
  const zip = await JSZip.loadAsync(readFileSync(await (await download).path()));
  expect(await zip.file('Gate code.md').async('string')).toContain('It is 7781');
  await app.button('Close').click();

  await app.button(/^Wipe data/).click();
  await app.expectAccessible();
  await app.button('Wipe everything').click();
  await expect(app.text('Everything has been wiped')).toBeVisible();
  await app.continueTimes(5);
  await expect(app.phone.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(app.text('Your brain is empty')).toBeVisible();
});

test('check 12: with the subscription expired, Listen opens the Paywall and notes stay readable', async ({
  app,
}) => {
  await app.start();
  await app.save('Gate code\nIt is 7781');
  await (await app.panel('Store')).getByLabel('Subscription').selectOption('expired');
  await app.button('Listen').click();
  await expect(app.button('Subscribe')).toBeVisible();
  await app.button('Close').click();
  await app.openTab('Notes');
  await app.button(/^Gate code/).click();
  await expect(app.button('Back')).toBeVisible();
  await expect(app.text('It is 7781')).toBeVisible();
});
