import { toCalendarDate } from '@/domain/dates';
import { chooseBrowserFile } from '@test/imports/browserFileChooser';
import { readFixture, readFixtureBytes } from '@test/imports/csvText';
import {
  createScoutbookAdvancementCsv,
  createScoutbookRosterCsv,
} from '../../dev/sample/scoutbookExport';
import { expect, test } from '../support/fixtures';

test('a Scoutbook export and Roster Report fill an empty app', async ({ app, page }) => {
  const today = toCalendarDate(new Date());
  await app.open();
  await app.pressButton('Import a file');

  await chooseBrowserFile(app, 'advancement.csv', createScoutbookAdvancementCsv(45, today));
  await app.pressButton('Import');
  await expect(app.getHeading('Import complete')).toBeVisible();
  await chooseBrowserFile(app, 'roster.csv', createScoutbookRosterCsv(45, today));
  await app.selectScreenTab('Scouts');
  await expect(app.getHeading('Matched')).toBeVisible();
  await app.pressButton('Import');
  await app.pressButton('Done');
  await page.reload();

  await expect(app.getButton('Age unknown, 1 scout')).toBeVisible();
  await app.openTab('Scouts');
  await expect(page.getByPlaceholder('Search 45 scouts')).toBeVisible();
});

test('Undo after an import leaves the app empty', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Import a file');
  await chooseBrowserFile(app, 'camp.csv', readFixture('summer_camp.csv'));
  await app.pressButton('Import');

  await app.pressButton('Undo');
  await expect(app.getText('Undone')).toBeVisible();
  await page.reload();

  await expect(app.getHeading('No scouts yet')).toBeVisible();
});

test('a workbook is imported, and a nickname finds and names its scout', async ({ app }) => {
  await app.open();
  await app.pressButton('Import a file');
  await chooseBrowserFile(app, 'roster.xlsx', readFixtureBytes('roster.xlsx'));
  await app.pressButton('Import');
  await app.pressButton('Done');

  await app.openScout('José Peñaluna');
  await app.pressButton('Edit');
  await app.fillField('Nickname', 'Pepe');
  await app.pressButton('Save');
  await expect(app.getHeading('José “Pepe” Peñaluna')).toBeVisible();
  await app.pressButton('Back');
  await app.searchFor('pepe');

  await expect(app.getButton(/^José “Pepe” Peñaluna,/)).toBeVisible();
});
