import { captureScreen } from '../support/captureScreen';
import { dropFile } from '../support/dropFile';
import { test } from '../support/fixtures';

test('backup', async ({ app }) => {
  await app.open({ sample: '5' });
  await app.openTab('Settings');
  await app.pressButton(/^Back up,/);
  await captureScreen(app, 'backup-sheet');
  await app.pressButton('Save to a folder');
  await app.getText('Backup saved').waitFor();
  await captureScreen(app, 'backup-saved');
});

test('empty date', async ({ app }) => {
  await app.open();
  await app.pressButton('Add scout');
  await app.pressButton(/^Birth date/);
  await captureScreen(app, 'date-picker-empty');
});

test('unreadable file', async ({ app }) => {
  await app.open({ fault: 'fileOpen' });
  await app.getButton('Add scout').waitFor();
  await dropFile(app, 'roster.csv', '');
  await app.getText('This file didn’t open').waitFor();
  await captureScreen(app, 'import-error-unreadable');
});
