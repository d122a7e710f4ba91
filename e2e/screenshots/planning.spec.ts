import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test.beforeEach(({ app }) => app.open({ sample: '40' }));

test('path to Eagle', async ({ app }) => {
  await app.openTab('Reports');
  await app.pressButton(/^Path to Eagle/);
  await captureScreen(app, 'eagle-troop');
  await app
    .getButton(/Life board of review by/)
    .first()
    .click();
  await captureScreen(app, 'eagle-scout');
});

test('path to Eagle without a birth date', async ({ app }) => {
  await app.openScout('Owen Gale');
  await app.pressButton(/\d left$/);
  await app.pressButton(/^Path to Eagle/);
  await captureScreen(app, 'eagle-no-birth-date');
});

test('meeting and boards', async ({ app }) => {
  await app.pressButton('Plan a meeting');
  await captureScreen(app, 'meeting');
  await app.openTab('Reports');
  await app.pressButton(/^Boards of review/);
  await captureScreen(app, 'boards');
});

test('activities', async ({ app }) => {
  await app.pressButton('Attendance');
  await captureScreen(app, 'activity-log');
  await app.selectScreenTab('Outings');
  await captureScreen(app, 'activity-outings');
  await app.pressButton(/^Pine Ridge campout/);
  await app.fillField('Service hours', '-3');
  await app.pressButton('Next: choose scouts');
  await captureScreen(app, 'activity-form-error');
  await app.fillField('Service hours', '3');
  await app.pressButton('Next: choose scouts');
  await captureScreen(app, 'activity-attendees');
});

test('empty activity log', async ({ app }) => {
  await app.open();
  await app.addScout('Maya');
  await app.selectScreenTab('Activity');
  await captureScreen(app, 'detail-activity-empty');
  await app.openTab('Troop');
  await captureScreen(app, 'troop-one-scout');
  await app.pressButton('Attendance');
  await captureScreen(app, 'activity-log-empty');
  await app.pressButton('Log an activity');
  await captureScreen(app, 'activity-form');
});

test('positions and badges in progress', async ({ app, page }) => {
  await app.openScout('Zoë Castellan');
  await app.selectScreenTab('Activity');
  await captureScreen(app, 'detail-activity');
  await app.pressButton('Add position');
  await app.pressButton('Choose a position');
  await captureScreen(app, 'position-sheet');
  await page.getByRole('radio', { name: 'Bugler' }).click();
  await app.chooseDate('End date', '2026-01-01');
  await app.pressButton('Save');
  await captureScreen(app, 'position-form-error');
  await app.pressButton('Clear End date');
  await app.pressButton('Save');
  await app.selectScreenTab('Badges');
  await app
    .getButton(/complete\?$/)
    .first()
    .click();
  await app.pressButton('Mark as started');
  await app.fillField('Counselor', 'Dana Whitfield');
  await captureScreen(app, 'badge-start-form');
  await app.pressButton('Save');
  await captureScreen(app, 'detail-badge-in-progress');
});

test('help and about', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Help/);
  await captureScreen(app, 'help');
  await app.pressButton('Back');
  await app.pressButton('About');
  await captureScreen(app, 'about');
});

test('path to Eagle after the deadline', async ({ app }) => {
  await app.pressButton(/short of time for Eagle/);
  await app.pressButton(/Time has run out/);
  await captureScreen(app, 'eagle-deadline-missed');
});

test('path to Eagle of an Eagle Scout', async ({ app }) => {
  await app.openScout('Noor Farouk');
  await app.pressButton(/^Path to Eagle/);
  await captureScreen(app, 'eagle-palms');
});
