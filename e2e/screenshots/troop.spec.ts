import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test.beforeEach(({ app }) => app.open({ sample: '40' }));

test('overview and filters', async ({ app }) => {
  await app.getHeading('Troop 214').waitFor();
  await captureScreen(app, 'troop-overview');
  await app.getButton(/^(Age unknown|Unknown)/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'troop-age-chart');
  await app.scrollBy(2000);
  await captureScreen(app, 'troop-charts');
  await app.pressButton(/^Star, /);
  await captureScreen(app, 'troop-filtered');
  await app.pressButton('Add filter');
  await captureScreen(app, 'troop-filter-sheet');
});

test('group advancement', async ({ app }) => {
  await app.pressButton('Group advancement');
  await captureScreen(app, 'group-rank');
  await app.pressButton(/^Second Class/);
  await app.getCheckbox(/^Second Class 2f/).click();
  await app.getCheckbox(/^Second Class 2g/).click();
  await captureScreen(app, 'group-requirements');
  await app.pressButton('Next: choose scouts');
  await app.page.getByRole('checkbox').first().click();
  await captureScreen(app, 'group-scouts-partial');
  await app.page.getByRole('radio', { name: 'Wolf' }).click();
  await app.pressButton('Select all');
  await captureScreen(app, 'group-scouts');
  await app.pressButton('Next: choose the date');
  await captureScreen(app, 'group-confirm');
  await app.pressButton('Confirm');
  await app.pressButton('Group advancement');
  await app.pressButton(/^Second Class/);
  await app.getCheckbox(/^Second Class 2f/).click();
  await app.pressButton('Next: choose scouts');
  await app.pressButton(/^Review/);
  await captureScreen(app, 'group-hidden');
});

test('archived matches', async ({ app }) => {
  await app.openScout('Ben Adler');
  await app.pressButton('Edit');
  await app.pressButton(/^Archive scout/);
  await captureScreen(app, 'scouts-archived-match');
  await app.openTab('Reports');
  await app.pressButton(/^Email a group/);
  await app.searchFor('ben adler');
  await captureScreen(app, 'picker-archived-match');
});

test('badges', async ({ app }) => {
  await app.openTab('Badges');
  await captureScreen(app, 'badges-required');
  await app.searchFor('zzz');
  await captureScreen(app, 'badges-no-match');
  await app.searchFor('welding');
  await app.pressButton(/^Welding/);
  await captureScreen(app, 'badges-no-holders');
  await app.pressButton('Assign to scouts');
  await app.pressButton('Select all');
  await captureScreen(app, 'badges-assign-scouts');
  await app.pressButton('Next: choose the date');
  await captureScreen(app, 'badges-assign-confirm');
  await app.pressButton('Confirm');
  await captureScreen(app, 'badges-holders');
});

test('reports', async ({ app }) => {
  await app.openTab('Reports');
  await captureScreen(app, 'reports-menu');
  await app.pressButton(/^Individual report/);
  await captureScreen(app, 'reports-scouts');
  await app.pressButton(/^Ben Adler/);
  await captureScreen(app, 'reports-individual');
  await app.openTab('Reports');
  await app.pressButton(/^Group report/);
  await captureScreen(app, 'reports-group');
  await app.pressButton('Back');
  await app.pressButton(/^Email a group/);
  await captureScreen(app, 'reports-group-email');
  await app.pressButton('Back');
  await app.pressButton(/^Committee report/);
  await app.chooseDate('End date', '2020-01-01');
  await captureScreen(app, 'reports-committee-error');
  await app.page.getByRole('radio', { name: 'Last month' }).click();
  await captureScreen(app, 'reports-committee');
  await app.pressButton('Email');
  await captureScreen(app, 'reports-committee-email');
});

test('settings', async ({ app }) => {
  await app.openTab('Settings');
  await captureScreen(app, 'settings');
  await app.pressButton(/^Delete all data/);
  await captureScreen(app, 'settings-delete-dialog');
  await app.pressButton('Cancel');
  await app.pressButton(/^Troop name/);
  await captureScreen(app, 'settings-troop-name');
});
