import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('empty app', async ({ app }) => {
  await app.open();
  for (const tabName of ['Troop', 'Scouts', 'Reports']) {
    await app.openTab(tabName);
    await captureScreen(app, `empty-${tabName.toLowerCase()}`);
  }
});

test('scout list', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openTab('Scouts');
  await captureScreen(app, 'scouts-list');
  await app.swipeLeft(app.getButton(/^Ben Adler,/));
  await captureScreen(app, 'scouts-swiped');
  await app.pressButton('Delete Ben Adler');
  await captureScreen(app, 'scouts-delete-dialog');
  await app.pressButton('Delete');
  await app.searchFor('Adler');
  await captureScreen(app, 'scouts-no-match');
});

test('scout form', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openTab('Scouts');
  await app.pressButton('Add scout');
  await app.pressButton('Save');
  await captureScreen(app, 'form-error');
  await app.fillField('First name', 'Maya');
  await app.fillField('Last name', 'Okafor');
  await captureScreen(app, 'form-duplicate');
  await app.pressButton('Back');
  await captureScreen(app, 'form-discard-dialog');
  await app.pressButton('Keep editing');
  await app.fillField('Last name', 'Featherstonehaugh-Vanderbilt-Okafor');
  await app.pressButton('Save');
  await captureScreen(app, 'detail-new-scout');
});

test('archive', async ({ app }) => {
  await app.open();
  await app.addScout('Maya');
  await app.pressButton('Edit');
  await app.getButton('Delete scout').scrollIntoViewIfNeeded();
  await captureScreen(app, 'form-edit');
  await app.pressButton(/^Archive scout/);
  await app.pressButton(/^Archived scouts/);
  await captureScreen(app, 'scouts-archived');
  await app.pressButton(/^Maya,/);
  await captureScreen(app, 'detail-archived');
});

test('scout detail', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openScout('Zoë Castellan');
  await captureScreen(app, 'detail-ranks');
  await app.scrollBy(300);
  await captureScreen(app, 'detail-scrolled');
  await app.getCheckbox(/board of review/).click();
  await captureScreen(app, 'sheet-requirement');
  await app.chooseDate('Sign-off date', '2099-01-01');
  await captureScreen(app, 'sheet-date-error');
  await app.pressButton('Close');
  await app.pressButton('Rank already earned');
  await captureScreen(app, 'sheet-rank-backfill');
  await app.pressButton('Close');
  await app.pressButton(/\d left$/);
  await app.getText('About').scrollIntoViewIfNeeded();
  await captureScreen(app, 'detail-folded-ranks');
  await app.pressButton(/^Scout, Earned/);
  await app.getCheckbox(/^Scout 1a,/).click();
  await app.pressButton('Reset to incomplete');
  await captureScreen(app, 'sheet-rank-drop-dialog');
});

test('scout badges', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openScout('Maya Okafor');
  await app.selectScreenTab('Badges');
  await captureScreen(app, 'detail-badges');
  await app
    .getButton(/optional now/)
    .first()
    .click();
  await captureScreen(app, 'sheet-alternative-badge');
  await app.pressButton('Close');
  await app.getText('Not earned yet').scrollIntoViewIfNeeded();
  await captureScreen(app, 'detail-electives');
  await app.pressButton('Add badge');
  await app.searchFor('citizen');
  await captureScreen(app, 'badge-picker');
});

test('backfilled rank', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openScout('Zoë Castellan');
  await app.pressButton('Rank already earned');
  await app.pressButton('Save');
  await app.pressButton(/^Eagle, \d+ left/);
  await app.pressButton(/^Life, Earned/);
  await app.pressButton('Change or remove rank');
  await captureScreen(app, 'sheet-rank-change');
  await app.pressButton('Life was not earned');
  await captureScreen(app, 'sheet-rank-removal-dialog');
});
