import { captureScreen } from '../support/captureScreen';
import { createConflictingShare } from '../support/conflictingShare';
import { test } from '../support/fixtures';
import {
  createBackup,
  deleteScout,
  importSnapshotFile,
  openSettingsRow,
} from '../support/relayFixtures';

test('reviewing a share and combining duplicates', async ({ app, page }) => {
  await app.open({ sample: '5' });
  const backup = await createBackup(app);
  await app.openScout('Luis Delgado');
  await app.pressButton(/^Edit/);
  await app.fillField('Notes', 'Allergic to peanuts.');
  await app.pressButton('Save');
  await importSnapshotFile(app, createConflictingShare(backup));
  await app.pressButton('Merge');
  await captureScreen(app, 'review');
  await app.pressButton('Choose for all');
  await captureScreen(app, 'review-choose-for-all');
  await app.pressButton('As suggested');
  await page.getByRole('radio', { name: /Keep$/ }).click();
  await app.pressButton('Show what is new for Ben Adler');
  await app.getCheckbox(/^Bugling,/).click();
  await captureScreen(app, 'review-additions');
  await app.pressButton('Merge');
  await app.getButton('Done').waitFor();
  await captureScreen(app, 'review-result');

  await app.pressButton(/^Possible duplicates/);
  await captureScreen(app, 'duplicates');
  await app.pressButton('Combine');
  await captureScreen(app, 'duplicates-review');
  await app.pressButton('Combine');
  await captureScreen(app, 'duplicates-none');
  await app.pressButton(/^Choose two scouts/);
  await captureScreen(app, 'duplicates-picker');
});

test('History', async ({ app }) => {
  await app.open({ sample: '5' });
  await openSettingsRow(app, 'Restore a backup');
  await captureScreen(app, 'restore-backup');
  await app.pressButton('Back');
  await openSettingsRow(app, 'History');
  await captureScreen(app, 'history-empty');
  await app.pressButton('Back');

  await importSnapshotFile(app, createConflictingShare(await createBackup(app)));
  for (const label of ['Merge', 'Choose for all', 'Dana Wexley', 'Merge', 'Done'])
    await app.pressButton(label);
  await app.openTab('Badges');
  await app.searchFor('Oceanography');
  for (const label of [/^Oceanography,/, /^Assign/, 'Select all', /^Next/, 'Confirm'])
    await app.pressButton(label);
  await deleteScout(app, 'Benjamin Adler');
  await openSettingsRow(app, 'History');
  await captureScreen(app, 'history');
  await app.pressButton(/^Change the date:/);
  await captureScreen(app, 'history-redate');
  await app.pressButton('Close');
  await app.pressButton('Undo: Merged from Dana Wexley');
  await captureScreen(app, 'history-confirm');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Undo' }).click();
  await app.getButton('OK').waitFor();
  await captureScreen(app, 'history-partly-undone');
  await app.pressButton('OK');
  await app.searchFor('Nobody');
  await captureScreen(app, 'history-no-match');

  await app.openScout('Ben Adler');
  await app.selectScreenTab('Activity');
  await app.pressButton(/^History,/);
  await captureScreen(app, 'history-scout');
});
