import { TODAY } from '@test/builders';
import { chooseBrowserFile } from '@test/imports/browserFileChooser';
import { buildAdvancementCsv, joinLines, readFixture } from '@test/imports/csvText';
import {
  createScoutbookAdvancementCsv,
  createScoutbookRosterCsv,
} from '../../dev/sample/scoutbookExport';
import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openImport(app: AppPage, query?: Record<string, string>): Promise<void> {
  await app.open(query);
  await app.pressButton('Import a file');
}

test('troop import', async ({ app }) => {
  const advancementCsv = createScoutbookAdvancementCsv(45, TODAY);
  await openImport(app);
  await captureScreen(app, 'import-start');

  await chooseBrowserFile(app, 'Troop0214_advancement.csv', advancementCsv);
  await app.getButton('Import').waitFor();
  await captureScreen(app, 'import-preview');
  await app.selectScreenTab('Waiting');
  await captureScreen(app, 'import-unapproved');
  await app.pressButton('Import');
  await app.getHeading('Import complete').waitFor();
  await captureScreen(app, 'import-success');

  await chooseBrowserFile(app, 'Troop0214_advancement.csv', advancementCsv);
  await app.getText('Nothing new to import').waitFor();
  await captureScreen(app, 'import-no-changes');

  await chooseBrowserFile(app, 'RosterReport.csv', createScoutbookRosterCsv(47, TODAY));
  await app.getButton('Import').waitFor();
  await app.selectScreenTab('Scouts');
  await captureScreen(app, 'import-scouts');
});

test('skipped rows and a deleted scout', async ({ app }) => {
  const csv = buildAdvancementCsv(
    'Merit Badge,Kayaking,7/10/2026,1',
    'Merit Badge,Underwater Origami,7/10/2026,1',
    'Merit Badge,Canoeing,7/10/2026,',
    'Merit Badge,Archery,2/30/2026,1',
    'Merit Badge,Chess,7/10/2062,1',
    'Rank Requirement,Second Class #14z,7/6/2026,1',
  );
  await openImport(app);
  await chooseBrowserFile(app, 'camp.csv', csv);
  await app.selectScreenTab('Skipped');
  await captureScreen(app, 'import-skipped');

  await app.pressButton('Import');
  await app.pressButton('Done');
  await app.openScout('Tavi Quillon');
  await app.pressButton(/^Edit/);
  await app.pressButton(/^Delete/);
  await app.pressButton('Delete');
  await app.openTab('Settings');
  await app.pressButton(/^Import a file,/);
  await chooseBrowserFile(app, 'camp.csv', csv);
  await app.getCheckbox(/^Restore Tavi Quillon/).click();
  await captureScreen(app, 'import-restore');
});

test('pending read', async ({ app, page }) => {
  await openImport(app);
  await page.evaluate(() => {
    File.prototype.text = () => new Promise(() => undefined);
  });
  await chooseBrowserFile(app, 'camp.csv', readFixture('summer_camp.csv'));
  await app.getHeading('Reading the file').waitFor();
  await captureScreen(app, 'import-reading');
});

test('pending write', async ({ app, page }) => {
  await openImport(app);
  await chooseBrowserFile(app, 'camp.csv', readFixture('summer_camp.csv'));
  // SQLite runs in a worker, so a dropped message leaves the transaction pending.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
  await app.pressButton('Import');
  await app.getHeading('Importing').waitFor();
  await captureScreen(app, 'import-writing');
});

test('rejected files', async ({ app }) => {
  const textByFileName = {
    'workbook.xlsx': '',
    'not-utf8.csv': readFixture('not_utf8.csv'),
    'empty.csv': '',
    'unknown-format.csv': joinLines('Campout,Cost', 'Fall camporee,25'),
    'missing-column.csv': joinLines('Name,Patrol', 'Tavi Quillon,Otter'),
    'day-first.csv': joinLines('First Name,Birth Date', 'Tavi,14/03/2014'),
    'embedded-record.csv': buildAdvancementCsv('Award Requirements,"Cut of\r\n900000001""",Tavi'),
  };
  await openImport(app);
  for (const [fileName, text] of Object.entries(textByFileName)) {
    await chooseBrowserFile(app, fileName, text);
    await app.getText(`Nothing was imported from ${fileName}.`).waitFor();
    await captureScreen(app, `import-error-${fileName.replace(/\.\w+$/, '')}`);
  }
});

test('oversized file', async ({ app, page }) => {
  await openImport(app);
  await page.evaluate(() => {
    Object.defineProperty(File.prototype, 'size', { value: 150_000_000 });
  });
  await chooseBrowserFile(app, 'council.csv', '');
  await captureScreen(app, 'import-error-too-large');
});

test('failed import write', async ({ app }) => {
  await openImport(app, { fault: 'databaseWrite' });
  await chooseBrowserFile(app, 'camp.csv', readFixture('summer_camp.csv'));
  await app.pressButton('Import');
  await captureScreen(app, 'import-error-write');
});
