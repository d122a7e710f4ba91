import { POSITIONS } from '@/catalogue';
import { addPositionTerms } from '@test/activityBuilders';
import { buildScout } from '@test/builders';
import { expect, test } from '../support/fixtures';
import { openTroop } from '../support/openTroop';
import { expectTapCountWithin, startTapCounter } from '../support/tapCounter';

// Each count starts on the Troop tab, where the app opens.

test.describe('in two patrols of ten', () => {
  const scouts = Array.from({ length: 20 }, (_, index) =>
    buildScout({ firstName: `Member${10 + index}`, patrol: index % 2 === 0 ? 'Otter' : 'Wolf' }),
  );

  test.beforeEach(async ({ app, page }) => {
    await openTroop(app, scouts);
    await startTapCounter(page);
  });

  test('a patrol’s campout and three requirements of three ranks take at most 20 taps', async ({
    app,
    page,
  }) => {
    await app.pressButton('Attendance');
    await app.pressButton('Log an activity');
    await app.fillField('Name', 'Winter campout');
    await app.fillField('Nights', '2');
    await app.pressButton(/^Date,/);
    await page.locator('input[type=date]').fill('2027-01-02');
    await app.pressButton('Next: choose scouts');
    await page.getByRole('radio', { name: 'Otter' }).click();
    await app.pressButton('Select all');
    await app.pressButton('Save and sign off');
    await app.pressButton(/^Tenderfoot,/);
    await app.getCheckbox(/^Tenderfoot 1a,/).click();
    for (const rank of ['Second Class', 'First Class']) {
      await page.getByRole('radio', { name: rank }).click();
      await app.getCheckbox(new RegExp(`^${rank} 1b,`)).click();
    }
    await app.pressButton('Next: choose scouts');
    await expect(app.getText('10 selected')).toBeVisible();
    await app.pressButton('Next: choose the date');
    await expect(app.getButton(/Jan 2, 2027/)).toBeVisible();
    await app.pressButton('Confirm');

    await expect(app.getButton(/^Winter campout, Jan 2, 2027 · 10 scouts/)).toBeVisible();
    await expectTapCountWithin(page, 20);
    await app.openTab('Settings');
    await app.pressButton(/^History/);
    await expect(app.getText('Tenderfoot 1a, Second Class 1b and First Class 1b')).toBeVisible();
  });

  test('moving 20 scouts to another patrol takes at most 26 taps', async ({ app, page }) => {
    await app.openTab('Scouts');
    await app.pressButton('Select scouts');
    for (const { scout } of scouts) {
      await app.getCheckbox(new RegExp(`^${scout.firstName},`)).check();
    }
    await app.pressButton('Move to a patrol');
    await app.fillField('Patrol', 'Heron');
    await app.pressButton('Move 20 scouts');

    await expectTapCountWithin(page, 26);
    await app.pressButton('Positions and patrols');
    await expect(app.getButton('Heron, 20 scouts')).toBeVisible();
  });

  test('adding eight scouts to one patrol takes at most 45 taps', async ({ app, page }) => {
    const firstNames = ['Abe', 'Bea', 'Cal', 'Dot', 'Edie', 'Flo', 'Gus', 'Hal'];
    await app.openTab('Scouts');
    await app.pressButton('Add scout');
    await app.pressButton('Wolf');
    await app.chooseDate('Join date', '2027-01-05');
    for (const firstName of firstNames) {
      await expect(page.getByRole('textbox', { name: 'First name' })).toBeEmpty();
      await app.fillField('First name', firstName);
      await app.fillField('Last name', 'Newcomb');
      await app.pressButton(firstName === 'Hal' ? 'Save' : 'Save and add another');
    }

    await expect(app.getHeading('Hal Newcomb')).toBeVisible();
    await expectTapCountWithin(page, 45);
    await app.pressButton('Back');
    await app.pressButton('Positions and patrols');
    await expect(app.getButton('Wolf, 18 scouts')).toBeVisible();
  });
});

test('ten handbook entries on one past date take at most 20 taps', async ({ app, page }) => {
  await openTroop(
    app,
    ['Ada', 'Ben', 'Eli', 'Maya'].map((firstName) => buildScout({ firstName })),
  );
  await startTapCounter(page);

  await app.openScout('Maya');
  await app.pressButton('Select several');
  for (let index = 0; index < 10; index += 1) await page.getByRole('checkbox').nth(index).click();
  await app.pressButton('Sign off 10');
  await app.chooseDate('Sign-off date', '2026-11-17');
  await app.pressButton('Save');

  await expect(app.getCheckbox(/Nov 17, 2026$/)).toHaveCount(10);
  await expectTapCountWithin(page, 20);
});

test('electing 12 officers and ending the old terms takes at most 40 taps', async ({
  app,
  page,
}) => {
  const positions = POSITIONS.slice(0, 12);
  await openTroop(
    app,
    positions.flatMap(({ id }, index) => [
      buildScout({ firstName: `Successor${index}` }),
      addPositionTerms(buildScout({ firstName: `Holder${index}` }), [
        { positionId: id, startedOn: '2026-07-07' },
      ]),
    ]),
  );
  await startTapCounter(page);

  await app.openTab('Scouts');
  await app.pressButton('Positions and patrols');
  await app.pressButton(/^Positions,/);
  await app.pressButton('Record an election');
  await app.chooseDate('New terms start', '2027-01-05');
  for (const [index, { title }] of positions.entries()) {
    await app.pressButton(`${title}, Holder${index}`);
    const successor = app.getButton(new RegExp(`^Successor${index},`));
    await app.scrollUntilVisible(successor);
    await successor.click();
  }
  await app.pressButton('Save');

  await expect(app.getButton(/Successor\d+ · Since Jan 5, 2027/)).toHaveCount(12);
  await expect(app.getButton(/Holder/)).toHaveCount(0);
  await expectTapCountWithin(page, 40);
});
