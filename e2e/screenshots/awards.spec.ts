import type { AppPage } from '../support/AppPage';
import { openAwardsTroop } from '../support/awardsTroop';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openAwards(app: AppPage) {
  await app.openTab('Reports');
  await app.pressButton(/^Awards/);
}

test('awards from Report to Done', async ({ app, page }) => {
  await openAwardsTroop(app);
  await openAwards(app);
  await app.getCheckbox(/^Ada Abara, Scout,/).click();
  await captureScreen(app, 'awards-report');
  await app.pressButton('Mark 1 reported');
  await app.selectScreenTab('Buy 111');
  await app.getCheckbox(/^Scout, 19 to buy/).click();
  await captureScreen(app, 'awards-buy');
  await app.pressButton('Mark 19 bought');
  await app.selectScreenTab('Present 111');
  await app.getCheckbox('Ada Abara, 5 awards').click();
  await captureScreen(app, 'awards-present');
  await app.pressButton('Print or save as PDF');
  await captureScreen(app, 'awards-print');
  await app.pressButton('Close');
  await app.pressButton('Mark 5 presented');
  await app.chooseDate('Earned on or before', '2020-01-01');
  await captureScreen(app, 'awards-cutoff');
  await app.selectScreenTab('Done');
  await app.getCheckbox(/^Ada Abara, Scout,/).click();
  await captureScreen(app, 'awards-done');
  await page.getByRole('radio', { name: 'Bought' }).click();
  await app.searchFor('chess');
  await captureScreen(app, 'awards-done-no-match');
});

test('awards of the sample troop', async ({ app, page }) => {
  await app.open({ sample: '40' });
  await openAwards(app);
  await page.getByRole('checkbox').first().click();
  await captureScreen(app, 'awards-sample');
});

test('no awards', async ({ app }) => {
  await app.open();
  await app.addScout('Maya');
  await openAwards(app);
  await captureScreen(app, 'awards-empty');
  await app.selectScreenTab('Done');
  await captureScreen(app, 'awards-done-empty');
});

test('a scout’s papers', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openScout('Noor Farouk');
  await app.getButton(/^Eagle worksheet/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'papers-links');
  await app.pressButton(/^Eagle worksheet/);
  await captureScreen(app, 'papers-worksheet');
  await app.pressButton('Back');
  await app.pressButton('Edit');
  await app.getButton(/^Delete scout/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'papers-transfer');
  await app.pressButton(/^Advancement record/);
  await captureScreen(app, 'papers-record');
});

test('records for a board of review', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openTab('Reports');
  await app.pressButton(/^Boards of review/);
  await app.pressButton('Print advancement records');
  await captureScreen(app, 'papers-records');
});
