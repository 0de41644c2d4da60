// Where two areas meet: the lock, a lapse or a wipe, in the middle of something else.
import { expect, test } from '../support/flow';
import { folderOf, rowOf } from '../support/folder';

const LOCKER = 'The locker code is 4410';

const share = (app) => app.run(({ device }, text) => device.shareIn({ text }), LOCKER);
const setBiometrics = (app, outcome) =>
  app.run(({ device }, outcome) => device.guard.biometrics.setState({ outcome }), outcome);

async function lock(app) {
  await app.run(({ services }) => services.lock.turn(true));
  await setBiometrics(app, 'failed');
  await (await app.panel('Lock')).getByRole('button', { name: 'Leave for 2 min' }).click();
  await expect(app.text('could not confirm that it is you')).toBeVisible();
}

async function unlock(app) {
  await expect(app.phone.getByRole('button')).toHaveText([/Unlock/]);
  await setBiometrics(app, 'passed');
  await app.button('Unlock').click();
}

async function startRecording(app) {
  await app.start();
  await app.button('Listen').click();
  await app.record();
  await app.listenUntil(5);
}

test('a share waits behind onboarding and its Paywall', async ({ app }) => {
  await app.install();
  await share(app);
  await app.continueTimes(5);
  await expect(app.text(LOCKER)).toBeHidden();
  await app.button('Start 7-day free trial').click();
  await app.button('Save').click();
  await expect(app.text(`Saved “${LOCKER}”`)).toBeVisible();
});

test('a share waits behind the lock with its comment, also through a restart', async ({ app }) => {
  await app.start();
  await share(app);
  await app.field('Add a comment (optional)').fill('At the pool');
  await lock(app);
  await app.page.keyboard.press('Escape');
  await expect(app.text(LOCKER)).toBeHidden();
  await app.settle();
  await app.restart();
  await unlock(app);
  await app.button('Save').click();
  await app.button('Open').click();
  await expect(app.text('At the pool')).toBeVisible();
});

test('a link or a notification opens its note only after unlocking', async ({ app }) => {
  await app.start();
  const { id } = await app.save('Gate code\nIt is 7781');
  await app.run(({ services }) => services.assistant.say('Remind me in 1 minute to stretch'));
  await lock(app);
  await (await app.panel('Notifications')).getByRole('button', { name: 'Open' }).click();
  await unlock(app);
  await expect(app.phone.getByRole('checkbox', { name: 'Done: Stretch' })).toBeVisible();

  await lock(app);
  const link = (await app.panel('Assistant and lock screen')).getByLabel('A starkept:// link');
  await link.fill(`starkept://note/${id}`);
  await link.press('Enter');
  await expect(app.page).toHaveURL(new RegExp(id));
  await expect(app.text('It is 7781')).toBeHidden();
  await unlock(app);
  await expect(app.text('It is 7781')).toBeVisible();

  await setBiometrics(app, 'failed');
  await app.page.reload();
  await unlock(app);
  await expect(app.text('It is 7781')).toBeVisible();
});

test('a recording goes on beneath the lock and through a lapse', async ({ app }) => {
  await startRecording(app);
  await lock(app);
  await expect(app.text('Listen is still recording.')).toBeVisible();
  await app.run(({ device }) => device.billing.setEntitlement('expired'));
  await app.run(({ device }) => device.microphone.say('We decided to paint the studio.'));
  await app.listenUntil(135);
  await expect(app.text(/raise prices/)).toBeHidden();
  await unlock(app);

  await app.button('Close').click();
  await app.button('Listen').click();
  await app.button('Stop').click();
  await app.openTab('Decisions');
  await expect(app.text(/raise prices/)).toBeVisible();
  await expect(app.text(/paint the studio/)).toBeVisible();
});

test('a wipe ends a recording and leaves nothing of it', async ({ app }) => {
  await startRecording(app);
  await app.button('Close').click();
  await app.openTab('Notes');
  await expect(rowOf(app, 'Meeting')).toContainText('Still recording');
  await app.openTab('Settings');
  await app.button(/^Wipe data/).click();
  await app.button('Wipe everything').click();
  await app.continueTimes(5);
  await expect(app.text('Your brain is empty')).toBeVisible();
  await expect(app.button(/Back to Listen/)).toBeHidden();

  const left = await app.run(async ({ device, services }) => {
    device.clock.pass(40_000);
    await services.settled();
    return {
      isOpen: device.microphone.state.getState().isOpen,
      files: await device.files.list(''),
    };
  });
  expect(left).toEqual({ isOpen: false, files: [] });
  expect(await folderOf(app).paths()).toEqual([]);
});

test('a note that is still being processed can be removed from its row', async ({ app }) => {
  await startRecording(app);
  await app.run(({ device }) => device.intelligence.switches.setState({ model: 'hanging' }));
  await app.listenUntil(22);
  await app.button('Stop').click();
  await app.button('Back').click();
  await app.openTab('Notes');
  await app.button(/^Remove Meeting/).click();
  await app.button('Delete').click();
  await expect(app.text('No notes yet')).toBeVisible();
});

test('deleting a meeting stops its recording, and Undo brings back what was said', async ({
  app,
}) => {
  await startRecording(app);
  await app.button('Close').click();
  await app.openTab('Notes');
  await rowOf(app, 'Meeting').click();
  await app.button('More').click();
  await app.button('Delete the meeting').click();
  await expect(app.text('The recording stops.')).toBeVisible();
  await app.button('Delete').click();
  await app.button('Undo').click();
  await expect(app.button(/pottery workshop/)).toBeVisible();
  await expect(app.button(/Back to Listen/)).toBeHidden();
});
