import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('loading', async ({ app, page }) => {
  await app.open({ fault: 'databasePending' });
  await page.getByRole('progressbar').waitFor();
  await captureScreen(app, 'failure-none-loading');
});

for (const fault of ['databaseOpen', 'databaseNewer']) {
  test(fault, async ({ app }) => {
    await app.open({ fault });
    await app.getButton('Try again').waitFor();
    await captureScreen(app, `failure-${fault}`);
  });
}

test('render error', async ({ app }) => {
  await app.open({ fault: 'datePickerRender' });
  await app.pressButton('Add scout');
  await app.pressButton(/^Birth date/);
  await captureScreen(app, 'failure-render');
});

test('failed write', async ({ app }) => {
  await app.open({ fault: 'databaseWrite' });
  await app.pressButton('Add scout');
  await app.fillField('First name', 'Maya');
  await app.pressButton('Save');
  await captureScreen(app, 'failure-write');
});

test('no mail account', async ({ app }) => {
  await app.open({ fault: 'noMailAccount' });
  await app.addScout('Maya');
  await app.pressButton('Email');
  await captureScreen(app, 'failure-no-mail-account');
});
