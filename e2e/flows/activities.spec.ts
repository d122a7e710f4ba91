import { expect, test } from '../support/fixtures';

const PATROL_BY_NAME = { Ada: 'Otter', Ben: 'Otter', Eli: 'Wolf' };

test('a campout logged for a patrol changes the hints of each member only', async ({
  app,
  page,
}) => {
  await app.open();
  for (const [name, patrol] of Object.entries(PATROL_BY_NAME)) {
    await app.pressButton('Add scout');
    await app.fillField('First name', name);
    await app.fillField('Patrol', patrol);
    await page.getByRole('radio', { name: 'Scout' }).click();
    await app.chooseDate('Date earned', '2026-01-01');
    await app.pressButton('Save');
    await app.getHeading(name).waitFor();
    await app.pressButton('Back');
  }

  await app.openTab('Troop');
  await app.pressButton('Attendance');
  await app.pressButton('Log an activity');
  await app.fillField('Name', 'Fall campout');
  await app.fillField('Nights', '2');
  await app.pressButton('Next: choose scouts');
  await page.getByRole('radio', { name: 'Otter' }).click();
  await app.pressButton('Select all');
  await app.pressButton('Save');

  for (const [name, patrol] of Object.entries(PATROL_BY_NAME)) {
    await app.openScout(name);
    const expectedName =
      patrol === 'Otter' ? /2 nights logged · ready to sign off$/ : /helped put up$/;
    await expect(app.getCheckbox(/^Tenderfoot 1b,/)).toHaveAccessibleName(expectedName);
  }
});

test('quick taps on a stepper all count', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.pressButton('Attendance');
  await app.pressButton(/^Pine Ridge campout/);
  await app.pressButton('Next: choose scouts');
  const amountsButton = app.getButton(/^Nights and hours for/).first();
  await amountsButton.click();

  await app.getButton('Increase Nights').click({ clickCount: 3 });
  await app.pressButton('Done');

  await expect(amountsButton).toHaveAccessibleName(/, 5 nights$/);
});

test('the first chart starts on the first screen of a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open({ sample: '40' });

  await expect(app.getHeading('Scouts by rank')).toBeInViewport({ ratio: 1 });
});
