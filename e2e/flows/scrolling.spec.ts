import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.open({ sample: '40' }));

test('Scout Detail keeps the name and the three tabs in view when scrolled', async ({
  app,
  page,
}) => {
  await app.openScout('Rowan Blackwood');
  await app.getCheckbox(/^First Class 4a,/).scrollIntoViewIfNeeded();

  await expect(app.getButton('Report')).not.toBeInViewport();
  await expect(app.getHeading('Rowan Blackwood')).toBeInViewport();
  for (const name of ['Ranks', 'Badges', 'Activity'])
    await expect(page.getByRole('tab', { name, exact: true }).first()).toBeInViewport();
});

test('a sheet that overflows keeps Save in view', async ({ app, page }) => {
  await app.openScout('Ben Adler');
  await page.getByRole('checkbox', { checked: false }).first().click();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate(() => window.setFontScale(2));

  await app.pressButton(/Change date$/);

  await expect(app.getButton('Close')).not.toBeInViewport();
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test('scrolling the scout list reaches its last scout', async ({ app }) => {
  await app.openTab('Scouts');

  await expect(async () => {
    await app.scrollBy(1500);
    await expect(app.getButton(/^Eli Young,/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test.describe('a chart of the Troop tab', () => {
  const getPlot = (app: AppPage, title: string) =>
    app.getHeading(title).locator('../..').getByTestId('bar-plot');

  test('has its bars when it starts inside the viewport', async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 1100 });

    await expect(getPlot(app, 'Scouts by age')).toBeInViewport();
  });

  test('has its bars when it is scrolled into the viewport', async ({ app }) => {
    await app.getHeading('Top merit badges').waitFor();
    await app.scrollBy(2000);

    await expect(getPlot(app, 'Top merit badges')).toBeInViewport();
  });
});
