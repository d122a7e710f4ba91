import type { AppPage } from '../support/AppPage';
import { openAwardsTroop } from '../support/awardsTroop';
import { test } from '../support/fixtures';
import { printToPdf } from '../support/printToPdf';

const PRINT = 'Print or save as PDF';

async function savePdf(app: AppPage, name: string, buttonName: string | RegExp = PRINT) {
  await app.pressButton(buttonName);
  await printToPdf(app, `screenshots/pdf/${name.toLowerCase().replaceAll(' ', '-')}.pdf`);
}

test('troop reports', async ({ app, page }) => {
  await app.open({ sample: '40' });
  await app.openTab('Reports');
  for (const title of [
    'Group report',
    'Path to Eagle',
    'Plan a meeting',
    'Boards of review',
    'Record check',
  ]) {
    await app.pressButton(new RegExp(`^${title},`));
    await savePdf(app, title);
    await app.pressButton('Back');
  }
  await app.pressButton(/^Committee report/);
  await page.getByRole('radio', { name: 'Last month' }).click();
  await savePdf(app, 'Committee report');
  await app.pressButton('Back');
  await app.pressButton(/^Email a group/);
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await savePdf(app, 'Individual reports');
});

test('scout lists', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.pressButton(/^Star, /);
  await savePdf(app, 'Filtered scouts');
  await app.openTab('Reports');
  await app.pressButton(/^Group report,/);
  for (const tabName of ['Age', 'Badge']) {
    await app.selectScreenTab(tabName);
    await savePdf(app, `Group report by ${tabName}`);
  }
});

test('a Star Scout’s reports', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openScout('Zoë Castellan');
  await app.pressButton('Report');
  await savePdf(app, 'Individual report');
  await app.openTab('Reports');
  await app.pressButton(/^Path to Eagle,/);
  await app.pressButton(/^Ben Adler,/);
  await savePdf(app, 'Star path to Eagle');
});

test('badge wall chart', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openTab('Badges');
  await app.pressButton(/^Camping,/);
  await savePdf(app, 'Badge wall chart', 'Print the wall chart');
});

test('wall chart', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.pressButton('Chart');
  await savePdf(app, 'Wall chart', 'Print the wall chart');
});

test('award papers', async ({ app }) => {
  await openAwardsTroop(app);
  await app.openTab('Reports');
  await app.pressButton(/^Awards/);
  const titlesByTab = {
    'Buy 111': ['Advancement report', 'Shopping list'],
    'Present 111': ['Ceremony script', 'Bag slips'],
  };
  for (const [tabName, titles] of Object.entries(titlesByTab)) {
    await app.selectScreenTab(tabName);
    await app.pressButton(PRINT);
    for (const title of titles) await savePdf(app, title, new RegExp(`^${title},`));
    await app.pressButton('Close');
  }
});

test('a scout’s papers', async ({ app }) => {
  await openAwardsTroop(app);
  await app.openScout('Theodora Quillon');
  for (const title of ['Path to Eagle', 'Eagle worksheet', 'Advancement record']) {
    await app.pressButton(new RegExp(`^${title},`));
    await savePdf(app, `Scout ${title}`);
    await app.pressButton('Back');
  }
});
