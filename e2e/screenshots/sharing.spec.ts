import { randomUUID } from 'node:crypto';
import { createTombstone } from '@/domain/records/versions';
import { parseSnapshot } from '@/domain/sharing/validateSnapshot';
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

/** Returns a share from a phone that has deleted one scout and a few records, and retyped two scouts. */
function createConflictingShare(backup: Buffer): Buffer {
  const snapshot = parseSnapshot(backup.toString());
  const { scouts, requirementCompletions, badgesEarned, createdAt } = snapshot;
  return Buffer.from(
    JSON.stringify({
      ...snapshot,
      backupSettings: null,
      scouts: [
        ...scouts.map((row) => (row.firstName === 'Theo' ? createTombstone(row, createdAt) : row)),
        ...scouts.slice(0, 2).map((row) => ({ ...row, id: randomUUID(), memberId: null })),
      ],
      requirementCompletions: requirementCompletions
        .slice(0, 2)
        .map((row) => createTombstone(row, createdAt)),
      badgesEarned: badgesEarned.slice(0, 1).map((row) => createTombstone(row, createdAt)),
    }),
  );
}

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

test('removals and duplicates', async ({ app }) => {
  await app.open({ sample: '5' });
  await importSnapshotFile(app, createConflictingShare(await createBackup(app)));
  await app.pressButton('Merge');
  await captureScreen(app, 'share-removals');
  await app.pressButton('Keep');
  await app.getButton('Done').waitFor();
  await captureScreen(app, 'share-result-duplicates');
  await app.pressButton(/^Possible duplicates/);
  await captureScreen(app, 'share-duplicates');
  await app.getButton('Combine these two').first().click();
  await captureScreen(app, 'share-duplicates-confirm');
  await app.pressButton('Combine');
  await app.getButton('Undo').waitFor();
  await app.pressButton('Combine these two');
  await app.pressButton('Combine');
  await captureScreen(app, 'share-duplicates-none');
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
