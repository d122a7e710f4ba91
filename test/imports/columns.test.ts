import { getRankProgress } from '@/domain/advancement/rankProgress';
import { findHeadingRole } from '@/domain/imports/columns/headings';
import { detectLayout } from '@/domain/imports/columns/layout';
import { assignRole, type ColumnRole } from '@/domain/imports/columns/roles';
import { readTable } from '@/domain/imports/readTable';
import { createCsvTables } from '@/domain/imports/tables/csvTable';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { buildScout, buildTroop, TODAY } from '../builders';
import {
  getBadgeDates,
  getOnlyScout,
  importFile,
  importFixture,
  importLines,
  importText,
  listScouts,
} from './importText';

const listRankDates = (records: ScoutRecords) =>
  getRankProgress(records).awards.map(({ awardedOn }) => awardedOn);

/** Imports `text` after the user has given `roles` to its columns. */
async function importWithRoles(text: string, roles: (ColumnRole | null)[]) {
  const layout = detectLayout(createCsvTables(text));
  const columns = roles.reduce(
    (result, role, index) => assignRole(result, index, role),
    layout.columns,
  );
  return importFile(await readTable({ ...layout, columns }, TODAY));
}

test.each<[string, ColumnRole | null]>([
  ['Name (Last, First)', 'fullName'],
  ['Youth Name', 'fullName'],
  ['Child’s first name', 'firstName'],
  ['D.O.B.', 'birthDate'],
  ['Birthdate (mm/dd/yyyy)', 'birthDate'],
  ['Member #', 'memberId'],
  ['Mom’s e-mail', 'familyEmail'],
  ['Scout Rank', 'currentRank'],
  ['Scout Rank Date', { type: 'rank', id: 'scout' }],
  ['1st Class BOR', { type: 'rank', id: 'first_class' }],
  ['Eagle Scout', { type: 'rank', id: 'eagle' }],
  ['Cit. in the World', { type: 'badge', id: 'citizenship_in_the_world' }],
  ['Family Life', { type: 'badge', id: 'family_life' }],
  ['2nd Class 2a', { type: 'requirement', id: 'second_class.2a' }],
  ['Tenderfoot 3a (square knot)', { type: 'requirement', id: 'tenderfoot.3a' }],
  ['Camping (date completed)', { type: 'badge', id: 'camping' }],
  ['Camping (Eagle required)', { type: 'badge', id: 'camping' }],
  ['Camping (started)', null],
  ['First Aid (partial)', null],
  ['Swimming (test date)', null],
  ['Eagle (target date)', null],
  ['Rank (working on)', null],
  ['Parent Last Name', null],
  ['Emergency contact name', null],
  ['Date Joined Patrol', null],
  ['Unit Number', null],
  ['Troop Name', null],
])('the heading "%s" has the role %j', (heading, expectedRole) => {
  expect(findHeadingRole(heading)).toEqual(expectedRole);
});

test('one column can hold the full name', async () => {
  expect(listScouts((await importFixture('one_name_column.csv')).troop)).toMatchObject([
    { firstName: 'Remy', lastName: 'Oakhollow' },
    { firstName: 'Octavian', lastName: 'Quillon' },
  ]);
});

test('loose headings give the scouts and not their parents', async () => {
  const { troop, skippedRows, unreadHeadings } = await importFixture('loose_headings.csv');

  expect(listScouts(troop)).toMatchObject([
    {
      firstName: 'Sam',
      lastName: 'Ardwick',
      birthDate: '2012-09-20',
      memberId: '900000101',
      joinDate: null,
    },
    { firstName: 'Sam', lastName: 'Eversleigh', birthDate: '2013-01-17', memberId: '900000107' },
  ]);
  expect(skippedRows).toEqual([
    {
      rowNumber: 2,
      scoutName: 'Sam Ardwick',
      reason: 'invalidDate',
      value: 'Sep-24',
      columnIndex: 4,
    },
  ]);
  expect(unreadHeadings).toEqual(['First Name (Parent)', 'Health form: Date Completed']);
});

test.each([
  ['Name,Scout’s Name', 'Robin Pike,Ida Pike'],
  ['First Name,Last Name,Scout Name', 'Robin,Adler,Ida Pike'],
  ['Parent,,Scout,\nFirst Name,Last Name,First Name,Last Name', 'Robin,Adler,Ida,Pike'],
  ['Name (Last First)', 'Pike Ida'],
  ['First Name,Last Name,Scout First Name,Scout Last Name', 'Robin,Adler,Ida,Pike'],
])('the header %j gives the scout’s name', async (...lines) => {
  expect(listScouts((await importLines(...lines)).troop)).toMatchObject([
    { firstName: 'Ida', lastName: 'Pike' },
  ]);
});

describe('a current rank', () => {
  test('with a qualifying note is reported and not earned', async () => {
    const { changes, skippedRows } = await importLines('Name,Rank', 'Noor,Eagle (pending)');

    expect(changes.requirementCompletions).toEqual([]);
    expect(skippedRows).toMatchObject([{ reason: 'unknownRank' }]);
  });

  test('is earned on an unknown date, and a position without a start date is not read', async () => {
    const { troop, unreadHeadings } = await importFixture('roster_with_ranks.csv');

    expect(
      getFullRoster(troop).map((records) => getRankProgress(records).awards.at(-1)),
    ).toMatchObject([
      { rank: { code: 'star' }, dateStatus: 'unknown' },
      { rank: { code: 'first_class' }, dateStatus: 'unknown' },
    ]);
    expect(unreadHeadings).toEqual(['Positions (Tenure)']);
  });

  test('takes the date beside it', async () => {
    const { troop } = await importLines('Name,Rank,Date Earned', 'Remy,Scout,3/4/2024');

    expect(listRankDates(getOnlyScout(troop))).toEqual(['2024-03-04']);
  });

  test('is no difference from the same rank with dates', async () => {
    const troop = buildTroop([buildScout({ ranks: { star: '2026-01-03' } })]);

    expect((await importText('Name,Rank\nMaya,Star', troop)).differences).toEqual([]);
  });
});

test('columns of dates give each rank and badge its own', async () => {
  const { troop } = await importFixture('rank_date_columns.csv');

  expect(getFullRoster(troop).map(listRankDates)).toEqual([
    ['2023-06-05', '2023-10-02', '2024-04-08', '2024-11-04', '2025-06-02'],
    ['2024-05-06', '2024-09-09', '2025-03-03'],
  ]);
  expect(getFullRoster(troop).map(getBadgeDates)).toEqual([
    { first_aid: '2024-07-19', swimming: '2025-07-18' },
    { first_aid: '2025-07-18' },
  ]);
});

test('a column that is named like a badge but has no dates is not read', async () => {
  expect((await importLines('Name,Camping', 'Remy,12')).unreadHeadings).toEqual(['Camping']);
});

test('a roster’s total of nights is no activity', async () => {
  expect((await importLines('Name,Nights,Date', 'Remy,22,1/5/2027')).unreadHeadings).toEqual([
    'Nights',
    'Date',
  ]);
});

describe('a file without a known heading', () => {
  test('opens with its columns and no scouts', async () => {
    const { preview } = await importLines('Kid;What;When', 'Remy Oakhollow;Chess;3/4/2024');

    expect(preview.file).toMatchObject({
      scouts: [],
      layout: { columns: [{ heading: 'Kid', example: 'Remy Oakhollow', role: null }, {}, {}] },
    });
  });

  test('is read by the roles that the user gives', async () => {
    const { troop } = await importWithRoles('Kid;What;When\nRemy Oakhollow;Chess;3/4/2024', [
      'fullName',
      'item',
      'date',
    ]);

    expect(getBadgeDates(getOnlyScout(troop))).toEqual({ chess: '2024-03-04' });
  });

  test('keeps its first row when that is no header', async () => {
    const { troop } = await importWithRoles('Remy,Scout,Eagle\nTavi,Star,Otter', [
      'firstName',
      null,
      'patrol',
    ]);

    expect(listScouts(troop)).toMatchObject([
      { firstName: 'Remy', patrol: 'Eagle' },
      { firstName: 'Tavi' },
    ]);
  });
});

test('a role moves from the column that had it', () => {
  const { columns } = detectLayout(createCsvTables('First Name,Kid\nRobin,Sam'));

  expect(assignRole(columns, 1, 'firstName')).toMatchObject([
    { role: null },
    { role: 'firstName' },
  ]);
});
