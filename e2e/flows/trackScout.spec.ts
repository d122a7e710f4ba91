import { expect, test } from '../support/fixtures';

test('a scout who completes all 18 Scout requirements has 27 left for Tenderfoot after a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await app.addScout('Maya');
  for (const number of '1a 1b 1c 1d 1e 1f 2a 2b 2c 2d 3a 3b 4a 4b 5 6a 6b 7'.split(' ')) {
    await app.getCheckbox(new RegExp(`^Scout ${number},`)).click();
    await app.pressButton('Save');
    await expect(app.getButton('Save')).toBeHidden();
  }
  await expect(app.getHeading('Maya earned Scout')).toBeVisible();
  await app.pressButton('See what’s next');
  await expect(page.getByRole('group', { name: 'Current rank: Scout' })).toBeInViewport();

  await page.reload();
  await app.openScout('Maya');
  await app.pressButton('Report');

  await expect(app.getHeading('Left to do for Tenderfoot')).toBeVisible();
  await expect(app.getText('27 left')).toBeVisible();
});

test('a dropped rank returns the list to the top', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Add scout');
  await app.fillField('First name', 'Maya');
  await page.getByRole('radio', { name: 'Eagle' }).click();
  await app.chooseDate('Date earned', '2026-12-05');
  await app.pressButton('Save');
  await app.pressButton(/^Eagle, Earned/);
  await app.scrollBy(500);
  await app.getCheckbox(/^Eagle 7,/).click();
  await app.pressButton('Reset to incomplete');
  await app.pressButton('Reset');

  await expect(page.getByRole('group', { name: 'Current rank: Life' })).toBeInViewport();
});

test('swiping a row deletes the scout after confirmation', async ({ app }) => {
  await app.open();
  await app.addScout('Maya');
  await app.pressButton('Back');

  await app.swipeLeft(app.getButton(/^Maya,/));
  await app.pressButton('Delete Maya');
  await app.pressButton('Delete');

  await expect(app.getHeading('No scouts yet')).toBeVisible();
});

test('a badge chosen in the catalogue picker appears on the grid with its date', async ({
  app,
}) => {
  await app.open();
  await app.addScout('Maya');

  await app.pressButton('Add badge');
  await app.searchFor('hiking');
  await app.pressButton(/^Hiking/);
  await app.chooseDate('Date earned', '2026-08-02');
  await app.pressButton('Save as earned');

  await expect(app.getButton('Hiking, Aug 2, 2026')).toBeVisible();
});

test('the back button closes a sheet without leaving the screen', async ({ app, page }) => {
  await app.open();
  await app.addScout('Maya');
  await app.getCheckbox(/^Scout 1a,/).click();
  await app.getButton('Save').hover();

  await page.keyboard.press('Escape');

  await expect(app.getCheckbox(/^Scout 1a,/)).not.toBeChecked();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the form scrolls to an error below the viewport', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.pressButton('Add scout');
  await page.getByRole('radio', { name: 'Star' }).click();
  await app.fillField('First name', 'Maya');

  await app.pressButton('Save');

  await expect(page.getByRole('alert')).toBeInViewport();
});
