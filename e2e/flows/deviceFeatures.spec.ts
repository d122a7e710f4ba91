import type { Locator } from '@playwright/test';
import { dropFile } from '../support/dropFile';
import { expect, test } from '../support/fixtures';

test('a file opened over a form is imported, and the form keeps its text', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pressButton('Add scout');
  await app.fillField('First name', 'Luis');

  await dropFile(app, 'roster.csv', 'First Name,Last Name\nMaya,Okafor');
  await app.pressButton('Import');
  await app.pressButton('Done');

  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Luis');
});

test('a file opened over a sheet closes the sheet', async ({ app, page }) => {
  await app.open({ sample: '3' });
  await app.openTab('Settings');
  await app.pressButton(/^Back up/);
  await expect(page.getByRole('dialog')).toBeVisible();

  await dropFile(app, 'roster.csv', 'First Name,Last Name\nZenobia,Quill');

  await expect(page.getByRole('dialog')).toBeHidden();
  await app.pressButton('Import');
});

test.describe('on a short screen, an opened date picker scrolls into view', () => {
  test.use({ viewport: { width: 320, height: 280 } });

  async function pressAtBottomEdge(field: Locator): Promise<void> {
    await field.click({ trial: true });
    await field.evaluate((element) => element.scrollIntoView({ block: 'end' }));
    await field.press('Enter');
  }

  test('in a form', async ({ app }) => {
    await app.open();
    await app.pressButton('Add scout');

    await pressAtBottomEdge(app.getButton(/^Birth date/));

    await expect(app.getButton(/^Use /)).toBeInViewport({ ratio: 1 });
  });

  test('in a sheet', async ({ app, page }) => {
    await app.open();
    await app.addScout('Maya');
    await app.getButton('Add badge').scrollIntoViewIfNeeded();
    await app.getCheckbox(/^Scout 1a,/).click();

    await pressAtBottomEdge(app.getButton(/Change date$/));

    await expect(page.locator('input[type=date]')).toBeInViewport({ ratio: 1 });
  });

  test('above a list', async ({ app, page }) => {
    await app.open({ sample: '5' });
    await app.openTab('Reports');
    await app.pressButton(/^Committee report/);

    await pressAtBottomEdge(app.getButton(/Change date$/).last());

    await expect(page.locator('input[type=date]')).toBeInViewport({ ratio: 1 });
  });

  test('just after a scroll', async ({ app, page }) => {
    await app.open({ sample: '5' });
    await app.openTab('Reports');
    await app.pressButton(/^Committee report/);

    await app.getButton(/^End date/).evaluate(async (field: HTMLElement) => {
      field.scrollIntoView({ block: 'start' });
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      field.scrollIntoView({ block: 'end' });
      field.click();
    });

    await expect(page.locator('input[type=date]')).toBeInViewport({ ratio: 1 });
  });
});
