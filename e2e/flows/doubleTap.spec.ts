import { chooseBrowserFile } from '@test/imports/browserFileChooser';
import { readFixture } from '@test/imports/csvText';
import { doubleTapElement, doubleTapPoint, getTapPoint } from '../support/doubleTap';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Undo does not import the file again', async ({ app }) => {
  await app.open();
  await app.pressButton('Import a file');
  await chooseBrowserFile(app, 'camp.csv', readFixture('summer_camp.csv'));
  await app.pressButton('Import');

  await doubleTapElement(app.getButton('Undo'), { revealedElement: app.getButton('Import') });
  await app.selectScreenTab('Scouts');

  await expect(app.getButton('Import')).toBeEnabled();
});

test.describe('with one scout', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.addScout('Maya');
  });

  test('a double tap on Next does not press Confirm', async ({ app }) => {
    await app.openTab('Badges');
    await app.pressButton(/^Cooking/);
    await app.pressButton('Assign to scouts');
    await app.pressButton('Select all');

    await doubleTapElement(app.getButton('Next: choose the date'));
    await app.chooseDate('Date earned', '2026-08-02');
    await app.pressButton('Confirm');

    await expect(app.getButton(/^Maya,.*Aug 2, 2026$/)).toBeVisible();
  });

  for (const [description, block] of [
    ['at the top does not close its sheet', 'start'],
    ['just above the tab bar does not press Save', 'end'],
  ] as const) {
    test(`a double tap on a requirement ${description}`, async ({ app }) => {
      const row = app.getCheckbox(/^Scout 3a,/);
      await row.evaluate((element, options) => element.scrollIntoView(options), { block });

      await doubleTapPoint(app.page, await getTapPoint(row, 0.97));
      await app.chooseDate('Sign-off date', '2026-08-02');
      await app.pressButton('Save');

      await expect(row).toHaveAccessibleName(/Aug 2, 2026$/);
    });
  }

  test('a double tap on a sheet’s backdrop does not press Back behind it', async ({
    app,
    page,
  }) => {
    const backButtonPoint = await getTapPoint(app.getButton('Back'));
    await app.getCheckbox(/^Scout 1a,/).click();
    await app.getButton('Save').hover();

    await doubleTapPoint(page, backButtonPoint);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.getHeading('Maya')).toBeVisible();
  });
});

test.describe('with a troop', () => {
  test.beforeEach(({ app }) => app.open({ sample: '40' }));

  test('a double tap in the delete dialog does not open the scout behind it', async ({ app }) => {
    await app.openTab('Scouts');
    await app.swipeLeft(app.getButton(/^Ben Adler,/));
    await app.pressButton('Delete Ben Adler');

    await doubleTapElement(app.getButton('Delete'));

    await expect(app.getText('Ben Adler deleted')).toBeVisible();
    await expect(app.getHeading('Scouts')).toBeVisible();
  });

  test('a double tap on a filter adds it once', async ({ app, page }) => {
    await app.pressButton(/^Star, /);
    await app.pressButton('Add filter');

    // Without a gap, the second tap reaches the same chip while its sheet closes.
    await doubleTapElement(page.getByRole('dialog').getByRole('button', { name: /^Age/ }).first(), {
      gapMs: 0,
    });

    await expect(app.getButton(/^Remove filter Age/)).toHaveCount(1);
  });

  test('consecutive taps down a list select every row', async ({ app, page }) => {
    await app.openTab('Reports');
    await app.pressButton(/^Email a group/);
    const points = [];
    for (const index of [0, 1, 2, 3])
      points.push(await getTapPoint(page.getByRole('checkbox').nth(index)));

    for (const { x, y } of points) await page.mouse.click(x, y);

    await expect(app.getText('4 selected')).toBeVisible();
  });
});
