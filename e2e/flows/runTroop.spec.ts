import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';

test('tapping a chart bar lists its scouts', async ({ app }) => {
  await app.open({ sample: '40' });

  await app.pressButton('Age unknown, 1 scout');

  await expect(app.getButton(/^Owen Gale,/)).toBeVisible();
});

test('an email shows markup in a name as text', async ({ app, page }) => {
  await app.open();
  await app.addScout('<b>&"');

  await app.pressButton('Email');

  await expect(page.frameLocator('iframe').getByRole('heading', { level: 1 })).toHaveText('<b>&"');
});

test('the exported CSV is UTF-8 with a byte order mark', async ({ app, page }) => {
  await app.open({ sample: '40' });
  await app.openTab('Settings');

  const download = page.waitForEvent('download');
  await app.pressButton(/^Export CSV/);
  const text = await readFile(await (await download).path(), 'utf8');

  expect(text).toMatch(/^\uFEFFscout_id,/);
  expect(text).toContain(',Zoë,Castellan,');
});
