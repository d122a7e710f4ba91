import { captureScreen } from '../support/captureScreen';
import {
  createBackup,
  createShareCode,
  deleteScout,
  enterShareCode,
  importSnapshotFile,
  openSettingsRow,
  selectScouts,
  test,
} from '../support/relayFixtures';

test('sending and receiving by code', async ({ app, otherApp, relay }) => {
  await app.open({ relay, sample: '40' });
  await openSettingsRow(app, 'Share data');
  await captureScreen(app, 'share-send');
  const code = await createShareCode(app);
  await captureScreen(app, 'share-code');
  await app.pressButton('Back');
  await captureScreen(app, 'share-leave');
  await app.pressButton('Keep waiting');

  await otherApp.open({ relay });
  await otherApp.pressButton('Enter a share code');
  await captureScreen(otherApp, 'share-receive');
  await enterShareCode(otherApp, code);
  await otherApp.getButton('Merge').waitFor();
  await captureScreen(otherApp, 'share-preview');
  await otherApp.pressButton('Merge');
  await otherApp.getButton('Done').waitFor();
  await captureScreen(otherApp, 'share-result');
  await otherApp.pressButton(/^Share back/);
  await captureScreen(otherApp, 'share-back');

  await app.getButton('Done').waitFor();
  await captureScreen(app, 'share-received');
});

test('network failures and expiry', async ({ app, context, page, relay }) => {
  await app.open({ relay, sample: '40' });
  await openSettingsRow(app, 'Share data');
  await enterShareCode(app, 'ZZZZZZ');
  await page.getByRole('alert').waitFor();
  await captureScreen(app, 'share-receive-expired');

  await app.selectScreenTab('Send');
  await selectScouts(app, ['Ben Adler']);
  await captureScreen(app, 'share-scouts');
  await context.setOffline(true);
  await app.pressButton('Get a code');
  await captureScreen(app, 'share-offline');

  await context.setOffline(false);
  await createShareCode(app);
  await context.setOffline(true);
  await app.getText('Can’t check whether it was received').waitFor();
  await captureScreen(app, 'share-code-offline');
  await page.clock.setFixedTime(Date.now() + 660_000);
  await app.getButton('Get a new code').waitFor();
  await captureScreen(app, 'share-expired');
});

test('a build without a relay', async ({ app }) => {
  await app.open({ relay: '' });
  await openSettingsRow(app, 'Share data');
  await captureScreen(app, 'share-no-scouts');
  await app.open({ relay: '', sample: '5' });
  await openSettingsRow(app, 'Share data');
  await captureScreen(app, 'share-no-relay');
});

test('backups', async ({ app }) => {
  await app.open({ sample: '40' });
  const backup = await createBackup(app);
  await captureScreen(app, 'share-settings');
  await deleteScout(app, 'Ben Adler');
  await importSnapshotFile(app, backup.subarray(0, 1000));
  await captureScreen(app, 'share-file-damaged');
  await app.pressButton('Back');
  await importSnapshotFile(app, backup);
  await captureScreen(app, 'share-file-preview');
  await app.pressButton('Merge');
  await captureScreen(app, 'share-restore');
});
