import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const doubleTap = (target: Locator) => target.dblclick({ delay: 40 });

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.addScout('Maya');
});

test('a double tap on Next does not press Confirm', async ({ app }) => {
  await app.openTab('Badges');
  await app.pressButton(/^Cooking/);
  await app.pressButton('Assign to scouts');
  await app.pressButton('Select all');

  await doubleTap(app.getButton('Next: choose the date'));
  await app.chooseDate('Completed on', '2026-08-02');
  await app.pressButton('Confirm');

  await expect(app.getButton(/^Maya,.*Aug 2, 2026$/)).toBeVisible();
});

test('a double tap on a requirement leaves its sheet open', async ({ app }) => {
  await doubleTap(app.getCheckbox(/^Scout 1a,/));
  await app.chooseDate('Completed on', '2026-08-02');
  await app.pressButton('Save');

  await expect(app.getCheckbox(/^Scout 1a,/)).toBeChecked();
});
