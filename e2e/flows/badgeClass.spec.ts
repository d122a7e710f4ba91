import { expect, test } from '../support/fixtures';
import { printToPdf } from '../support/printToPdf';
import { expectTapCountWithin, startTapCounter } from '../support/tapCounter';

test.beforeEach(({ app }) => app.open({ sample: '40' }));

test('a patrol’s class and three requirements for all take at most 12 taps', async ({
  app,
  page,
}) => {
  await startTapCounter(page);
  await app.openTab('Badges');
  await app.searchFor('welding');
  await app.pressButton(/^Welding,/);
  await app.pressButton('Run a class');
  await app.fillField('Counselor', 'Dana Wexley');
  await page.getByRole('radio', { name: 'Otter' }).click();
  await app.pressButton('Select all');
  await app.pressButton('Start a class of 10');
  for (const number of ['1a', '1b', '2a'])
    await app.pressButton(new RegExp(`^Whole column, ${number},`));
  await app.pressButton('Save 30 sign-offs');

  await expect(app.getText('30 sign-offs saved')).toBeVisible();
  await expectTapCountWithin(page, 12);
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton(/^History/);
  await expect(app.getText('Welding 1a, 1b and 2a')).toBeVisible();
  await expect(app.getText('Started Welding')).toBeVisible();
});

test('the last cell of a chart has its name and number in view, and the chart prints', async ({
  app,
  page,
}) => {
  await app.pressButton('Chart');
  await app.pressButton(/Choose a rank or badge$/);
  await page.getByRole('radio', { name: 'First Class' }).click();
  await page
    .getByLabel(/^\S+ \S+, 1b,/)
    .nth(2)
    .hover();
  await page.mouse.wheel(5000, 0);
  await app.scrollBy(5000);

  const cell = page.getByLabel(/^Lena Sorensen, 13,/);
  const header = app.getButton(/^Whole column, 13,/);
  const name = page.getByText('Lena Sorensen', { exact: true });
  for (const element of [cell, header, name]) await expect(element).toBeInViewport({ ratio: 0.9 });
  expect((await header.boundingBox())?.x).toBe((await cell.boundingBox())?.x);
  await app.pressButton('Print the wall chart');
  expect(await printToPdf(app)).toBeGreaterThan(1);
});
