import { screen } from '@testing-library/react-native';
import { deriveScoutId } from '@/domain/records/ids';
import { EMPTY_TROOP } from '@/domain/records/troop';
import { DEFAULT_SETTINGS } from '@/domain/records/types';
import { NO_VERSION, setFieldVersions } from '@/domain/records/versions';
import { createSnapshot } from '@/domain/sharing/createSnapshot';
import { buildScout, buildTroop, NOW } from '../builders';
import { buildWorkbook } from '../imports/buildWorkbook';
import { getBadgeDates, getOnlyScout } from '../imports/importText';
import { createPickedFile, openFile } from '../imports/openFile';
import {
  advanceTimers,
  getButton,
  pressButton,
  pressCheckbox,
  pressRadio,
  queryButton,
  selectScreenTab,
} from '../interactions';
import { buildPickedFile } from '../pickedFile';
import { readStoredTroop } from '../testStore';

test('the preview shows what is new, names the unread columns and writes nothing', async () => {
  const { connection } = await openFile(createPickedFile('truncated_record.csv'));

  expect(screen.getByText(/^New scout · Scout · /)).toBeOnTheScreen();
  expect(getButton(/^5 columns aren’t read, Middle Name, Marked Completed By/)).toBeOnTheScreen();
  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
});

test('Import saves the file and points to the Roster Report for birth dates', async () => {
  const { connection } = await openFile(createPickedFile('summer_camp.csv'));

  await pressButton('Import');

  expect(screen.getByText('Import complete')).toBeOnTheScreen();
  expect(screen.getByText(/Roster Report has birth dates/)).toBeOnTheScreen();
  expect(getBadgeDates(getOnlyScout(await readStoredTroop(connection)))).toEqual({
    kayaking: '2026-07-10',
  });
});

test('Undo removes every imported record', async () => {
  const { connection } = await openFile(createPickedFile('truncated_record.csv'));
  await pressButton('Import');

  await pressButton('Undo');

  expect(await readStoredTroop(connection)).toEqual(EMPTY_TROOP);
  expect(getButton('Import')).toBeOnTheScreen();
});

test('a file adds the approver to a badge that 1.0.0 imported, and Undo removes it', async () => {
  const records = buildScout({ badges: { art: '2024-03-04' } });
  const badgesEarned = records.badgesEarned.map((row) =>
    setFieldVersions('badgesEarned', { ...row, provenance: 'imported' as const }, () => NO_VERSION),
  );
  const { connection } = await openFile(
    createPickedFile('badges.csv', 'Name,Badge,Date,Approved By\nMaya,Art,3/4/2024,Pell'),
    [{ ...records, badgesEarned }],
  );
  const readBadges = async () => getOnlyScout(await readStoredTroop(connection)).badgesEarned;

  await pressButton('Import');
  expect(await readBadges()).toMatchObject([{ enteredBy: 'Pell' }]);

  await pressButton('Undo');
  expect(await readBadges()).toMatchObject([{ enteredBy: null, deleted: false }]);
});

test('the same file again has nothing to import', async () => {
  await openFile(createPickedFile('badge_list.csv'));
  await pressButton('Import');

  await pressButton('Import another file');

  expect(screen.getByText('Everything in this file is already here.')).toBeOnTheScreen();
  expect(queryButton('Import')).toBeNull();
});

test('a skipped row is listed with its number, reason and scout', async () => {
  await openFile(createPickedFile('badge_names.csv'));

  await pressButton('1 row has a problem, Row 6');

  for (const text of ['Row 6', 'Unknown merit badge', 'Tavi Quillon · “Underwater Origami”']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a row that awaits approval is imported when it is included', async () => {
  const { connection } = await openFile(createPickedFile('legacy_export.csv'));
  await pressRadio(/Camp or other$/);
  await selectScreenTab('Skipped');
  expect(screen.getByText('Chess')).toBeOnTheScreen();

  await pressCheckbox(/^Include 1 row awaiting approval/);
  await pressButton('Import');

  expect(getBadgeDates(getOnlyScout(await readStoredTroop(connection))).chess).toBe('2023-08-01');
});

test('a deleted scout is restored on request', async () => {
  const deletedScout = buildScout({
    id: deriveScoutId('900000001'),
    firstName: 'Tavi',
    deleted: true,
  });
  const { connection } = await openFile(createPickedFile('summer_camp.csv'), [deletedScout]);

  await selectScreenTab('Scouts');
  await pressCheckbox(/^Tavi Quillon, Check the box to restore/);
  expect(screen.getByText(/^Will be restored/)).toBeOnTheScreen();
  await pressButton('Import');

  expect(getOnlyScout(await readStoredTroop(connection)).scout.id).toBe(deletedScout.scout.id);
});

test('a changed patrol is taken once the user chooses the file’s', async () => {
  const file = createPickedFile('roster.csv', 'Name,Patrol\nMaya,Heron Patrol');
  const { connection } = await openFile(file, [buildScout({ patrol: 'Wolf' })]);

  await pressRadio('Maya · Patrol, File, Heron');
  await pressButton('Import');

  expect(getOnlyScout(await readStoredTroop(connection)).scout.patrol).toBe('Heron');
});

test('a probable match must be answered before Import', async () => {
  const scout = buildScout({ firstName: 'Tavi', patrol: 'Otter', birthDate: '2013-03-14' });
  const { connection } = await openFile(createPickedFile('summer_camp.csv'), [scout]);
  expect(getButton('Answer 1 question to import')).toBeOnTheScreen();

  await pressRadio('Tavi Quillon, Otter · Age 13, Tavi');
  await pressButton('Import');

  expect(getOnlyScout(await readStoredTroop(connection)).scout.memberId).toBe('900000001');
});

describe('an answer about a name without a member id', () => {
  beforeEach(async () => {
    const file = createPickedFile('camp.csv', 'Name,Badge,Date\nSamuel Ardwick,Art,7/6/2026');
    await openFile(file, [buildScout({ firstName: 'Sam', lastName: 'Ardwick' })]);
    await pressRadio(/Sam Ardwick$/);
    await pressButton('Import');
  });

  test('is not asked for again', async () => {
    await pressButton('Import another file');

    expect(screen.getByText('Everything in this file is already here.')).toBeOnTheScreen();
  });

  test('is removed by Undo', async () => {
    await pressButton('Undo');

    await pressButton('Choose another file');

    expect(getButton('Answer 1 question to import')).toBeOnTheScreen();
  });
});

test('the user corrects where a last name starts', async () => {
  const { connection } = await openFile(createPickedFile('roster.csv', 'Name\nHana Ashgrove Pike'));

  await pressButton('1 last name to check, Hana Ashgrove Pike');
  await pressRadio(/Last name, Ashgrove Pike/);
  await pressButton('Import');

  expect(getOnlyScout(await readStoredTroop(connection)).scout.firstName).toBe('Hana');
});

test('the user picks a sheet and says which of its columns has the names', async () => {
  const bytes = buildWorkbook({
    Dues: [['Paid']],
    Kids: [
      ['Kid', 'DOB'],
      ['Remy Oakhollow', '11/22/2012'],
    ],
  });
  const { connection } = await openFile(buildPickedFile('Troop.xlsx', bytes));

  await pressButton('Kids, 2 rows');
  await pressButton('Kid, Not read, Remy Oakhollow');
  await pressRadio('Full name');
  await pressButton('Import');

  expect(getOnlyScout(await readStoredTroop(connection)).scout).toMatchObject({
    lastName: 'Oakhollow',
    birthDate: '2012-11-22',
  });
});

test('a backup opens the merge preview', async () => {
  const snapshot = createSnapshot(
    buildTroop([buildScout()]),
    DEFAULT_SETTINGS,
    { type: 'backup' },
    NOW,
  );

  await openFile(createPickedFile('backup.txt', JSON.stringify(snapshot)));
  await advanceTimers();

  expect(getButton(/^Merge/)).toBeOnTheScreen();
});

test('closing the file picker keeps the start screen', async () => {
  await openFile(null);

  expect(screen.getByText('Where Scoutbook keeps each file')).toBeOnTheScreen();
});
