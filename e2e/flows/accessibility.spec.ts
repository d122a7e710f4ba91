import { listSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.open({ sample: '40' }));

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the five tabs have no serious violation in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    for (const tabName of ['Troop', 'Scouts', 'Badges', 'Reports', 'Settings']) {
      await app.openTab(tabName);
      expect(await listSeriousViolations(page), tabName).toEqual([]);
    }
  });
}

test('Scout Detail has no serious violation', async ({ app, page }) => {
  await app.openScout('Maya Okafor');
  for (const tabName of ['Ranks', 'Badges', 'Activity']) {
    await app.selectScreenTab(tabName);
    expect(await listSeriousViolations(page), tabName).toEqual([]);
  }
});

test('the scout form has no serious violation', async ({ app, page }) => {
  await app.openTab('Scouts');
  await app.pressButton('Add scout');

  expect(await listSeriousViolations(page)).toEqual([]);
});
