import { expect } from '../support/fixtures';
import {
  createBackup,
  createShareCode,
  enterShareCode,
  importSnapshotFile,
  openSettingsRow,
  selectScouts,
  startDownload,
  test,
} from '../support/relayFixtures';

test('a share code transfers every record to a second phone, and sharing back changes nothing', async ({
  app,
  otherApp,
  relay,
}) => {
  await app.open({ relay, sample: '5' });
  await openSettingsRow(app, 'Share data');
  const code = await createShareCode(app);

  await startDownload(otherApp, relay, code.toLowerCase());

  await expect(otherApp.getText('5 scouts changed on this phone.')).toBeVisible();
  await expect(app.getHeading('The other phone received it')).toBeVisible();

  await otherApp.pressButton(/^Share back/);
  await enterShareCode(app, await createShareCode(otherApp));
  await app.pressButton('Merge');

  await expect(app.getText('Already up to date')).toBeVisible();
});

test('a parent receives only the chosen scout', async ({ app, otherApp, relay }) => {
  await app.open({ relay, sample: '40' });
  await openSettingsRow(app, 'Share data');
  await selectScouts(app, ['Zoë Castellan']);

  await startDownload(otherApp, relay, await createShareCode(app));

  await expect(otherApp.getText('1 scout changed on this phone.')).toBeVisible();
  await expect(otherApp.getText('Zoë Castellan')).toBeVisible();
});

test('leaving the code cancels the share on the relay', async ({ app, otherApp, relay }) => {
  await app.open({ relay, sample: '5' });
  await openSettingsRow(app, 'Share data');
  const code = await createShareCode(app);

  await app.pressButton('Back');
  await app.pressButton('Cancel share');
  await otherApp.open({ relay });
  await otherApp.pressButton('Enter a share code');
  await enterShareCode(otherApp, code);

  await expect(otherApp.getText('Code expired, ask the sender for a new one')).toBeVisible();
});

test('the countdown is right on a phone whose clock is a day ahead', async ({
  app,
  page,
  relay,
}) => {
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await app.open({ relay, sample: '5' });
  await openSettingsRow(app, 'Share data');

  await createShareCode(app);

  await expect(page.getByRole('timer')).toHaveText(/expires in 9:[45]\d$/);
});

test('a backup file restores the troop on a new phone', async ({ app, otherApp }) => {
  await app.open({ sample: '40' });
  await otherApp.open();

  await importSnapshotFile(otherApp, await createBackup(app));
  await otherApp.pressButton('Merge');

  await expect(otherApp.getText('43 scouts changed on this phone.')).toBeVisible();
  await otherApp.pressButton('Done');
  await expect(otherApp.getButton('Troop name, Troop 214')).toBeVisible();
});
