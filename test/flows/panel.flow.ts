import { mkdirSync, writeFileSync } from 'node:fs';
import { expect, test } from '../support/flow';
import { folderOf, rowOf } from '../support/folder';

test('each thing that the panel suggests trying works', async ({ app, page }) => {
  await app.startWithSamples();
  const suggestions = await page.locator('#panel').getByRole('listitem').allTextContents();
  const [question, fact] = suggestions.map((words) => /“(.+)”/.exec(words)?.[1]);
  expect(suggestions.slice(2)).toEqual([
    'Tap Listen, then the beacon: a sample meeting plays',
    'Drag the graph, and tap Lisbon',
  ]);

  await app.button(/^Place: Lisbon/).click();
  await expect(rowOf(app, 'Packing for Lisbon')).toBeVisible();
  await app.button('Close').click();

  await app.openTab('Ask');
  await app.send(question);
  await expect(app.button(/Pricing review.*raise prices eight percent/)).toBeVisible();
  await app.send(fact);
  await expect(app.button('Undo')).toBeVisible();
  await app.send('When do the bins go out?');
  await expect(app.button(/Fact.*The bins go out on Tuesday/)).toBeVisible();

  await app.openTab('Home');
  await app.button('Listen').click();
  await app.record();
  await expect(app.text(/talk about prices/)).toBeVisible();
});

test('a source card of any kind opens its note with the quote in view', async ({ app }) => {
  await app.startWithSamples();
  const filler = 'Nothing much happened on this day.\n\n'.repeat(200);
  await app.save(`Diary\n\n${filler}The canoe is in **shed nine**.\n\n${filler}`);
  await app.openTab('Ask');
  for (const [question, quote] of [
    ['Where is the canoe?', 'shed nine'],
    ['Who is allergic to walnuts?', 'allergic to walnuts'],
    ['What is the gate for my flight?', 'Gate 14'],
    ['Which bakeries are cash only?', 'cash only'],
    ['Which day is the easy run in the half marathon plan?', 'Easy 8 km'],
    ['Who will draft the customer email?', 'draft the customer email'],
    ['What did we decide about prices?', 'show the yearly plan at the top'],
    ['What did I jot about a student discount?', 'Ask about a student discount'],
  ]) {
    await app.send(question);
    await app
      .button(new RegExp(`“.*${quote}`))
      .last()
      .click();
    await expect(app.button('Back')).toBeVisible();
    await expect.soft(app.text(quote).last(), question).toBeInViewport({ timeout: 5000 });
    await app.button('Back').click();
    await app.button('New conversation').click();
  }
});

test('a folder of Markdown opens as a copy, without its hidden folders', async ({ app }, info) => {
  const vault = info.outputPath('Garden');
  for (const folder of ['Beds', '.trash']) mkdirSync(`${vault}/${folder}`, { recursive: true });
  writeFileSync(`${vault}/Year.md`, '---\ntags: [garden]\n---\nStart with [[Tomatoes]].\n');
  writeFileSync(`${vault}/Beds/Tomatoes.md`, 'Sow them indoors in March.\r\n');
  writeFileSync(`${vault}/.trash/Old.md`, 'Gone');

  await app.install();
  const chooser = app.page.waitForEvent('filechooser');
  await (await app.panel('Files')).getByRole('button', { name: /Markdown folder/ }).click();
  await (await chooser).setFiles(vault);
  await app.openTab('Notes');
  await expect(app.text('2 in Garden')).toBeVisible();
  expect(await folderOf(app).paths()).toEqual(['Beds/Tomatoes.md', 'Year.md']);
  await rowOf(app, 'Year').click();
  await app.phone.getByRole('link', { name: 'Tomatoes' }).click();
  await expect(app.text('Sow them indoors in March.')).toBeVisible();
});
