import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { deleteScout, openSettingsRow } from '../support/relayFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a deletion is undone from History after a restart on the next day', async ({ app, page }) => {
  await app.open({ sample: '5' });
  await deleteScout(app, 'Ben Adler');
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();

  await openSettingsRow(app, 'History');
  await app.getHeading('Yesterday').waitFor();
  await app.getButton('Undo: Deleted Ben Adler').dblclick();
  await app.pressButton('Undo');

  await app.openTab('Scouts');
  await expect(app.getButton(/^Ben Adler, Eagle/)).toBeVisible();
});
