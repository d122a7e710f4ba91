import { TODAY } from '@test/builders';
import { chooseBrowserFile } from '@test/imports/browserFileChooser';
import { buildWorkbook } from '@test/imports/buildWorkbook';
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
  await app.selectScreenTab('Skipped');
  await captureScreen(app, 'import-unapproved');
  await app.pressButton('Import');
  await app.getHeading('Import complete').waitFor();
  await captureScreen(app, 'import-success');

  await chooseBrowserFile(app, 'Troop0214_advancement.csv', advancementCsv);
  await app.getText('Nothing new in what was read').waitFor();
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
  await app.page.getByRole('radio', { name: /Camp or other$/ }).click();
  await captureScreen(app, 'import-origin');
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
  await app.selectScreenTab('Scouts');
  await app.getCheckbox(/^Tavi Quillon/).click();
  await captureScreen(app, 'import-restore');
});

test('sheets and columns', async ({ app, page }) => {
  const workbook = buildWorkbook({
    Roster: [
      ['Kid', 'B-Day', 'Shirt', 'Patrol', '2nd Class', 'First Aid', 'Position'],
      ['Quillon, Octavian', '14/3/2013', 'Youth L', 'Otter', '3/3/2025', '18/7/2025', 'Scribe'],
      ['Quillon, Robin', '2/6/1981'],
    ],
    Dues: [['Paid']],
  });
  await openImport(app);
  await chooseBrowserFile(app, 'Troop roster.xlsx', workbook);
  await app.getText('Which sheet?').waitFor();
  await captureScreen(app, 'import-sheets');
  await app.pressButton(/^Roster,/);
  await captureScreen(app, 'import-columns');
  await app.pressButton(/^Kid,/);
  await captureScreen(app, 'import-column-role');
  await page.getByRole('radio', { name: 'Full name' }).click();
  await app.selectScreenTab('Changes');
  await captureScreen(app, 'import-day-first');
});

test('rows without a name, and notes', async ({ app }) => {
  await openImport(app);
  await chooseBrowserFile(
    app,
    'camp.csv',
    joinLines(
      'Name,Badge,Date,Notes',
      'Ida Pike,Art,7/6/2026,see me',
      ',Golf,7/7/2026,',
      ',Chess,7/8/2026,did not finish',
    ),
  );
  await app.getText('Some rows have no name').waitFor();
  await captureScreen(app, 'import-assumptions');
});

test('probable matches and a missing award', async ({ app, page }) => {
  const buildExport = (...rows: string[]) =>
    joinLines(
      'Name,Patrol,DOB,Advancement Type,Advancement,Date Completed,Leader Approved By',
      ...rows.map((row) => `${row},7/10/2026,Pell Ardwick`),
    );
  await openImport(app);
  await chooseBrowserFile(
    app,
    'July.csv',
    buildExport(
      'Sam Ardwick,Otter,3/14/2013,Merit Badge,Art',
      'Theo Thistlewood,Wolf,5/2/2014,Merit Badge,Art',
      'Hana Ashgrove Pike,Wolf,,Merit Badge,Art',
    ),
  );
  await app.pressButton('Import');
  await chooseBrowserFile(
    app,
    'August.csv',
    buildExport(
      'Samuel Ardwick,,,Merit Badge,Kayaking',
      'Theo Thistlewood Jr.,,,Merit Badge,Leatherwork',
      'Hana Ashgrove-Pike,Heron,,Merit Badge,Chess',
    ),
  );
  await page.getByRole('radio', { name: /Sam Ardwick$/ }).click();
  await captureScreen(app, 'import-questions');
  await app.pressButton('More choices for Theo Thistlewood Jr.');
  await captureScreen(app, 'import-scout-target');
  await app.pressButton('Back');
  await app.selectScreenTab('Changes');
  await captureScreen(app, 'import-differences');
  await app.pressButton(/^2 reported awards/);
  await captureScreen(app, 'import-missing-awards');
});

test('uncertain last names and notes', async ({ app }) => {
  const csv = joinLines(
    'Name,Merit Badge,Date,Notes',
    'Mary Jo Fern,Art,7/6/2026,needs 4b',
    'Hana Ashgrove Pike,Chess,7/6/2026,',
    'Remy Oakhollow,Archery,7/6/2026,no show',
    'Remy Oakhollow,Kayaking,7/6/2026,only did 1-3',
  );
  await openImport(app);
  await chooseBrowserFile(app, 'camp.csv', csv);
  await app.pressButton(/^2 last names to check/);
  await captureScreen(app, 'import-last-names');
  await app.selectScreenTab('Skipped');
  await captureScreen(app, 'import-skipped-notes');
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
    'photo.jpg': '',
    'damaged-workbook.xlsx': 'PK',
    'cut-off.csv': readFixture('cut_off.csv'),
    'not-utf8.csv': readFixture('not_utf8.csv'),
    'empty.csv': '',
    'embedded-record.csv': buildAdvancementCsv('Award Requirements,"Cut of\r\n900000001""",Tavi'),
  };
  await openImport(app);
  for (const [fileName, text] of Object.entries(textByFileName)) {
    await chooseBrowserFile(app, fileName, text);
    await app.getText(/^Nothing was imported from/).waitFor();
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
