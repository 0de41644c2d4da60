import { expect, test } from '../support/flow';

const open = (app, path) => app.page.goto(`/meeting/${path}`);
const current = (app) => app.phone.locator('[aria-current="true"]');
const position = (app) => app.phone.getByRole('slider', { name: 'Position' });

async function pick(app, name) {
  await app.button('More').click();
  await app.phone.getByRole('button', { name }).click();
}

async function startWithMeeting(app, model) {
  await app.start();
  await app.run(async ({ device, services }, model) => {
    device.intelligence.switches.setState({ model });
    const transcript = [
      { startMs: 2000, endMs: 5000, speaker: '', text: 'We decided to raise prices.' },
    ];
    await services.meetings.create(
      { stage: 'writing', source: 'mic', language: 'en-GB', transcript },
      { id: 'short' },
    );
  }, model);
  await open(app, 'short');
}

test('an item plays from its moment, and the transcript marks the line', async ({ app }) => {
  await app.startWithSamples();
  await open(app, 'sample-pricing-review');
  await expect(app.text('Ask about a student discount')).toBeVisible();
  await app.expectAccessible();

  await app.openTab('Actions');
  await expect(app.text('Maya · by Friday')).toBeVisible();
  await app.expectAccessible();

  await app.openTab('Decisions');
  await app.text('raise prices eight percent').click();
  await app.button('Pause').click();
  await app.openTab('Transcript');
  await expect(current(app)).toContainText('raise prices eight percent');
  await app.expectAccessible();

  await app.button('Speed 1×').click();
  await app.button('Play').click();
  await expect(current(app)).toContainText('draft the customer email', { timeout: 20_000 });

  await app.button('Pause').click();
  const { width } = await position(app).boundingBox();
  await position(app).click({ position: { x: width - 2, y: 20 } });
  await expect(current(app)).toContainText('Thanks, Maya');
  await expect(current(app)).toBeInViewport();
});

test('corrections outlive writing the notes again and deleting the audio', async ({ app }) => {
  await app.startWithSamples();
  await open(app, 'sample-pricing-review');
  await pick(app, 'Rename');
  await app.field('Title').fill('prices');
  await app.field('Title').press('Home');
  await app.field('Title').pressSequentially('New ');
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await app.button('Save').click();

  await app.openTab('Decisions');
  await app.phone.getByRole('button', { name: /^Correct: .*yearly plan/ }).click();
  await app.field('Words').fill('The yearly plan goes first');
  await app.button('Save').click();

  await app.openTab('Transcript');
  await app.field('Search the transcript').fill('EIGHT perc');
  await expect(app.text('1 line')).toBeVisible();
  await app.text('So we decided').click();
  await app.button('Pause').click();
  await app.button('Correct this line or name its speaker').click();
  await app.field('Words').fill('So we decided to raise prices nine percent.');
  await app.field('Speaker').fill('Daniel');
  await app.button('Save').click();
  await app.button('Only here').click();
  await app.button('End the search').click();
  await expect(current(app)).toContainText('Daniel');

  await pick(app, 'Write the notes again');
  await app.openTab('Decisions');
  await expect(app.text('nine percent')).toBeVisible();
  await pick(app, 'Delete the audio');
  await app.button('Delete audio').click();
  await expect(position(app)).toBeHidden();
  await expect(app.text('The yearly plan goes first')).toBeVisible();
  await expect(app.phone.getByRole('heading', { name: 'New prices' })).toBeVisible();
});

test('writing shows progress, and a failure can be retried', async ({ app }) => {
  await startWithMeeting(app, 'hanging');
  await expect(app.phone.getByRole('progressbar', { name: 'Writing notes…' })).toHaveAttribute(
    'aria-valuenow',
    '45',
  );
  await app.run(({ device }) => {
    device.intelligence.switches.setState({ model: 'ready' });
    device.clock.pass(120_000);
  });
  await expect(app.text('stopped answering')).toBeVisible();
  await app.button('Retry').click();
  await app.openTab('Decisions');
  await expect(app.button('Show what was said at 00:02')).toBeVisible();
});

test('with no model it opens on the transcript, and notes follow later', async ({ app }) => {
  await startWithMeeting(app, 'switchedOff');
  await expect(app.phone.getByRole('tab', { selected: true })).toHaveText('Transcript');
  await app.openTab('Decisions');
  await expect(app.text('Needs on-device intelligence')).toBeVisible();
  await (await app.panel('Intelligence')).getByLabel('Model').selectOption('ready');
  await expect(app.button('Show what was said at 00:02')).toBeVisible();
});

test('a 4-hour transcript opens at a moment without drawing every line', async ({ app }) => {
  await app.start();
  await app.run(async ({ services }) => {
    const transcript = Array.from({ length: 3600 }, (_, place) => ({
      ...{ startMs: place * 4000, endMs: place * 4000 + 3000, speaker: '' },
      text: `This is line ${place}.${' And so it goes on.'.repeat(place % 7)}`,
    }));
    await services.meetings.create(
      { stage: 'done', source: 'mic', language: 'en-GB', transcript },
      { id: 'long' },
    );
  });
  await open(app, `long?at=${3525 * 4000}`);
  await expect(current(app)).toContainText('This is line 3525.');
  await expect(current(app)).toBeInViewport({ ratio: 1 });
  expect(await app.phone.getByText('This is line').count()).toBeLessThan(100);
});

test('a long list of actions is drawn as it is scrolled, and a tick that is not saved goes back', async ({
  app,
}) => {
  await startWithMeeting(app, 'ready');
  await expect(app.button('Correct the summary')).toBeVisible();
  await app.run(({ services }) =>
    services.meetings.update('short', () => ({
      actions: Array.from({ length: 40 }, (_, at) => ({ text: `Task ${at + 1}`, startMs: 2000 })),
    })),
  );
  await app.openTab('Actions');
  const last = app.phone.getByRole('checkbox', { name: 'Done: Task 40' });
  await expect(app.phone.getByRole('checkbox').first()).toBeVisible();
  await expect(last).toHaveCount(0);
  await expect(async () => {
    await app.phone
      .getByRole('checkbox')
      .last()
      .evaluate((box) => box.scrollIntoView());
    await expect(last).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 30_000 });
  await last.click();
  await app.settle();
  await expect(last).toBeChecked();

  await app.run(({ device }) => void (device.disk.isFull = true));
  await last.click();
  await expect(app.text('out of storage')).toBeVisible();
  await expect(last).toBeChecked();
});
