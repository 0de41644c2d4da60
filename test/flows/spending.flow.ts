import { expect, test } from '../support/flow';

async function sendPayment(app, payment) {
  const automation = await app.panel('Payment automation');
  for (const [field, value] of Object.entries(payment))
    await automation.getByLabel(field).fill(value);
  await automation.getByRole('button', { name: 'Send payment' }).click();
  return automation.getByRole('status');
}

test('check 9: the week’s total leaves out last week', async ({ app }) => {
  await app.start();
  await app.run(({ device }) => device.clock.set(new Date(2027, 2, 10, 10).getTime()));
  await sendPayment(app, { merchant: 'Kiosk', amount: '5 EUR', date: '2027-03-07T23:59' });
  await sendPayment(app, { merchant: 'Lidl', amount: '12,50 €', date: '2027-03-08T00:00' });
  await app.openTab('Spending');
  await app.button('New purchase').click();
  await app.field('Merchant').fill('Bakery');
  await app.button('Save').click();
  await expect(app.text('The amount is missing.')).toBeVisible();
  await app.expectAccessible();
  await app.field('Amount').fill('7.50');
  await app.button('Save').click();

  const total = (name) => app.phone.getByRole('group', { name });
  await expect(total('This week')).toContainText('20.00 EUR');
  await expect(total('This month')).toContainText('25.00 EUR');

  await app.text('Lidl').click();
  await app.button('Delete').click();
  await app.button('Delete').click();
  await expect(total('This week')).toContainText('7.50 EUR');
});

test('check 10: an amount of -3 is rejected and nothing is stored', async ({ app }) => {
  await app.start();
  await app.openTab('Spending');
  await expect(await sendPayment(app, { amount: '-3' })).toHaveText(
    'Rejected: The amount cannot be negative.',
  );
  await expect(app.text('No purchases yet')).toBeVisible();
  expect(await app.run(({ services }) => services.folder.vault().list())).toEqual([]);
});

test('the Android receiver is off until the guide turns it on', async ({ app }) => {
  const token = () => app.run(({ device }) => device.paymentReceiver.token());
  await app.start();
  await app.openTab('Spending');
  await app.text('Set up automation').click();
  expect(await token()).toBeNull();
  await app.phone.getByRole('switch', { name: 'Accept payments' }).click();
  await expect(app.text(await token())).toBeVisible();
  await app.expectAccessible();
});
