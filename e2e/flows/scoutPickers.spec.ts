import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

/** A 390 × 844 phone less its status bar and home indicator, which a browser does not have. */
test.use({ viewport: { width: 390, height: 844 - 47 - 34 } });

const OPEN_PICKER_BY_NAME: Record<string, (app: AppPage) => Promise<void>> = {
  'group advancement': async (app) => {
    await app.pressButton('Group advancement');
    await app.pressButton(/^Second Class,/);
    await app.getCheckbox(/^Second Class 1a,/).click();
    await app.pressButton('Next: choose scouts');
  },
  'badge assignment': async (app) => {
    await app.openTab('Badges');
    await app.pressButton(/^Cooking/);
    await app.pressButton('Assign to scouts');
  },
  attendance: async (app) => {
    await app.pressButton('Attendance');
    await app.pressButton('Log an activity');
    await app.fillField('Name', 'Fall campout');
    await app.pressButton('Next: choose scouts');
  },
  'group email': async (app) => {
    await app.openTab('Reports');
    await app.pressButton(/^Email a group/);
  },
  sharing: async (app) => {
    await app.openTab('Settings');
    await app.pressButton(/^Share data/);
    await app.page.getByRole('radio', { name: 'Chosen scouts' }).click();
  },
};

for (const [name, openPicker] of Object.entries(OPEN_PICKER_BY_NAME)) {
  test(`the ${name} picker starts with six scouts in view`, async ({ app, page }) => {
    await app.open({ sample: '40' });

    await openPicker(app);

    await expect(page.getByRole('checkbox').nth(5)).toBeInViewport({ ratio: 1 });
  });
}
