import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test.beforeEach(({ app }) => app.open({ sample: '40' }));

test('attendance', async ({ app, page }) => {
  await app.pressButton('Attendance');
  await app.selectScreenTab('By scout');
  await captureScreen(app, 'attendance-by-scout');
  await app.pressButton('Today’s meeting');
  await app.pressButton('Who came');
  await captureScreen(app, 'attendance-filter');
  await page.getByRole('dialog').getByRole('button', { name: 'Troop meeting' }).first().click();
  await app.pressButton('Select all');
  await captureScreen(app, 'attendance-meeting');
  await app.pressButton('Change');
  await captureScreen(app, 'attendance-audience');
  await app.pressButton('Close');
  await app.pressButton('Save');
  await app.selectScreenTab('Outings');
  await app.pressButton(/^Pine Ridge campout/);
  await app.pressButton('Next: choose scouts');
  await app
    .getButton(/^Nights and hours for/)
    .nth(1)
    .click();
  await app.pressButton('Decrease Nights');
  await captureScreen(app, 'attendance-amounts');
  await app.pressButton('Done');
  await captureScreen(app, 'attendance-outing');
});

test('a past patrol meeting with a guest and a move', async ({ app, page }) => {
  await app.openTab('Scouts');
  await app.pressButton('Select scouts');
  await page.getByRole('radio', { name: 'Falcon' }).click();
  await page.getByRole('checkbox').first().click();
  await app.pressButton('Move to a patrol');
  await app.pressButton('Otter');
  await app.pressButton('Move 1 scout');
  await app.openTab('Troop');
  await app.pressButton('Attendance');
  await app.pressButton('Today’s meeting');
  await app.pressButton('Details');
  await app.chooseDate('Date', '2026-12-03');
  await app.pressButton('Next: choose scouts');
  await page.getByRole('radio', { name: 'Wolf' }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio', { name: 'Otter' }).click();
  for (const index of [3, 4, 5]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen(app, 'attendance-guest');
  await app.pressButton('Save');
  await captureScreen(app, 'attendance-audience-question');
  await page.getByRole('radio', { name: 'Otter patrol' }).click();
  await captureScreen(app, 'attendance-absences');
  await app.pressButton('Back');
  await app.pressButton('Change');
  await captureScreen(app, 'attendance-audience-patrol');
});

test('patrols', async ({ app, page }) => {
  await app.openTab('Scouts');
  await app.pressButton('Select scouts');
  await page.getByRole('radio', { name: 'Falcon' }).click();
  await app.pressButton('Select all');
  await captureScreen(app, 'scouts-select');
  await app.pressButton('Archive');
  await captureScreen(app, 'scouts-archive-several');
  await app.pressButton('Close');
  await app.pressButton('Move to a patrol');
  await app.pressButton('Otter');
  await captureScreen(app, 'scouts-move');
  await app.pressButton('Move 10 scouts');
  await app.pressButton('Positions and patrols');
  await captureScreen(app, 'scouts-menu');
  await app.pressButton('Wolf, 10 scouts');
  await app.fillField('Patrol name', 'Raven');
  await captureScreen(app, 'patrol-rename');
});

test('election', async ({ app }) => {
  await app.openTab('Reports');
  await app.pressButton(/^Positions,/);
  await captureScreen(app, 'positions');
  await app.pressButton('Record an election');
  await app
    .getButton(/^Senior patrol leader,/)
    .first()
    .click();
  await captureScreen(app, 'election-successor');
  await app.pressButton(/^Ben Adler,/);
  await captureScreen(app, 'election');
});

test('family emails', async ({ app }) => {
  await app.openTab('Reports');
  await app.pressButton(/^Email each family/);
  await app.pressButton('Open draft');
  await app.pressButton('Close');
  await app.pressButton('Skip');
  await captureScreen(app, 'family-emails');
});

test('several completions', async ({ app, page }) => {
  await app.openScout('Nia Abara');
  await app.pressButton('Select several');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(app, 'rank-selection');
  await app.pressButton('Sign off 2');
  await app.chooseDate('Sign-off date', '2027-01-05');
  await captureScreen(app, 'rank-selection-sheet');
  await app.pressButton('Save');
  await app.pressButton('Show what’s left');
  await captureScreen(app, 'rank-incomplete-only');
  await page.getByRole('checkbox').first().click();
  await captureScreen(app, 'completion-last-date');
});

test('the Troop tab with every notice, and on a family’s phone', async ({ app }) => {
  await app.getHeading('Troop 214').waitFor();
  await captureScreen(app, 'troop-notices');
  await app.pressButton(/^Show \d more$/);
  await captureScreen(app, 'troop-notices-expanded');
  await app.open({ sample: '2' });
  await app.getButton(/^Maya Okafor,/).waitFor();
  await captureScreen(app, 'troop-family');
});

test('empty positions, meetings and family emails', async ({ app }) => {
  await app.open();
  await app.addScout('Maya');
  await app.openTab('Reports');
  await app.pressButton(/^Email each family/);
  await captureScreen(app, 'family-emails-empty');
  await app.pressButton('Back');
  await app.pressButton(/^Positions,/);
  await captureScreen(app, 'positions-empty');
  await app.openTab('Troop');
  await app.pressButton('Attendance');
  await app.selectScreenTab('By scout');
  await captureScreen(app, 'attendance-by-scout-empty');
});
