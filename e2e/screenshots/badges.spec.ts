import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('a badge and a partial', async ({ app, page }) => {
  await app.open({ sample: '40' });
  await app.openTab('Badges');
  await app.selectScreenTab('In progress');
  await captureScreen(app, 'badge-partials');
  await app.selectScreenTab('Required');
  await app.pressButton(/^Camping,/);
  await captureScreen(app, 'badge-page');
  await app.selectScreenTab('Requirements');
  await captureScreen(app, 'badge-page-requirements');
  await app.selectScreenTab('Scouts');
  await app
    .getButton(/Needs 8d/)
    .first()
    .click();
  await captureScreen(app, 'badge-partial');
  await app.pressButton('Details');
  await page.getByRole('radio', { name: /By choice/ }).click();
  await captureScreen(app, 'badge-edition-switch');
  await app.pressButton('Save');
  for (const number of ['8d', '9', '10']) await app.getCheckbox(new RegExp(`^${number},`)).click();
  await captureScreen(app, 'badge-ready');
});

test('the badge grid and the completion sheet', async ({ app, page }) => {
  await app.open({ sample: '40' });
  await app.openScout('Ben Adler');
  await page.getByRole('checkbox', { checked: false }).first().click();
  await captureScreen(app, 'badge-rank-details');
  await app.pressButton('Close');
  await app.pressButton('Add badge');
  await app.searchFor('plant');
  await app.pressButton('Plant Science');
  await app.pressButton('Requirements');
  for (const number of ['1', '2', '3']) await app.getCheckbox(new RegExp(`^${number},`)).click();
  await app.scrollBy(1700);
  await captureScreen(app, 'badge-nested');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton(/^Hiking,/);
  await app.pressButton('Requirements');
  for (const number of ['1', '2']) await app.getCheckbox(new RegExp(`^${number},`)).click();
  await app.pressButton('Back');
  await captureScreen(app, 'badge-grid-ring');
  await app.pressButton(/^Hiking,/);
  await captureScreen(app, 'badge-sheet');
});

test('a class and its chart', async ({ app, page }) => {
  await app.open({ sample: '40' });
  await app.openTab('Badges');
  await app.pressButton(/^Camping,/);
  await app.pressButton('Run a class');
  await app.fillField('Counselor', 'Dana Wexley');
  await app.pressButton('Select all');
  await captureScreen(app, 'chart-class');
  await app.pressButton(/^Start a class/);
  await app.pressButton(/^Whole column, 1c,/);
  await captureScreen(app, 'chart-badge');
  await app.pressButton(/^1c /);
  await captureScreen(app, 'chart-requirement');
  await app.pressButton('Close');
  await app.pressButton('Change date');
  await captureScreen(app, 'chart-date');
  await app.pressButton('Close');
  await app.pressButton(/^Save \d+/);
  await app.pressButton(/Choose a rank or badge$/);
  await captureScreen(app, 'chart-subjects');
  await page.getByRole('radio', { name: 'Tenderfoot' }).click();
  await app.pressButton(/^Whole column, 3b,/);
  await captureScreen(app, 'chart-rank');
  await app.pressButton('Print the wall chart');
  await captureScreen(app, 'chart-print');
});

test('no partials', async ({ app }) => {
  await app.open();
  await app.openTab('Badges');
  await app.selectScreenTab('In progress');
  await captureScreen(app, 'badge-no-partials');
});
