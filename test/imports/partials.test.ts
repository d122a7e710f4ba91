import { listPartials } from '@/domain/badgeRequirements/attempts';
import { listBadgeTasks } from '@/domain/planning/timedTasks';
import { upsertItemRecord } from '@/domain/records/edits';
import { formatStartDate } from '@/formatting/badges';
import { buildScout, buildTroop, NOW, TODAY } from '../builders';
import { joinLines } from './csvText';
import { getOnlyScout, getScoutByFirstName, importFixture, importText } from './importText';

const HEADER = 'Name,Advancement,Version,Date Completed';

test('the in-progress report starts badges and keeps its list as text', async () => {
  const { changes } = await importFixture('badges_in_progress.csv');

  expect(changes.badgeStarts).toMatchObject([
    {
      badgeId: 'chess',
      editionYear: 2026,
      counselorName: 'Dana Wexley',
      notes: 'Requirements: 1, 2a',
    },
    { badgeId: 'cooking', editionYear: 2026, counselorName: null, notes: null },
  ]);
  expect(changes.badgeRequirementCompletions).toEqual([]);
});

test('the requirements of a bundled edition are completed', async () => {
  const { troop } = await importFixture('badge_requirements.csv');

  expect(getScoutByFirstName(troop, 'Octavian')).toMatchObject({
    badgeStarts: [
      { badgeId: 'camping', editionYear: 2026, startedOn: '2026-07-06', notes: null },
      { badgeId: 'chess', editionYear: 2027, notes: null },
    ],
    badgeRequirementCompletions: [
      { requirementId: '2026:3.b' },
      { requirementId: '2026:9.b.4' },
      { requirementId: '2026:8.a.1' },
      { badgeId: 'chess', requirementId: '2027:8.a' },
    ],
  });
});

test('the requirements of an older edition are kept as text', async () => {
  const { troop } = await importFixture('badge_requirements.csv');

  expect(getScoutByFirstName(troop, 'Remy')).toMatchObject({
    badgeStarts: [{ badgeId: 'chess', notes: '2a, 6b of the 2013 requirements' }],
    badgeRequirementCompletions: [],
  });
});

test.each([
  ['Archery #5a Opt A,2026,7/6/2026', ['2026:5.A.a'], null],
  ['Camping #3b,,7/6/2026', ['2026:3.b'], null],
  ['Camping #3b,,7/6/2025', [], '3b of the requirements'],
  ['Camping #3z,2024,7/6/2026', [], '3z of the 2024 requirements'],
])('"%s" completes %j and notes %j', async (cells, expectedIds, notes) => {
  const { changes } = await importText(joinLines(HEADER, `Maya,${cells}`));

  expect(changes.badgeRequirementCompletions?.map((row) => row.requirementId)).toEqual(expectedIds);
  expect(changes.badgeStarts).toMatchObject([{ notes }]);
});

test('a typed start keeps its date, edition and counselor', async () => {
  const records = buildScout();
  const fields = {
    badgeId: 'chess',
    startedOn: '2027-01-02',
    editionYear: null,
    counselorName: 'Lee',
    notes: null,
  };
  const badgeStarts = [upsertItemRecord('badgeStarts', records, fields, NOW)];

  const { troop } = await importText(
    'Name,Badge,Started,Counselor\nMaya,Chess (2026),7/6/2026,Dana',
    buildTroop([{ ...records, badgeStarts }]),
  );

  expect(getOnlyScout(troop).badgeStarts).toEqual(badgeStarts);
});

describe('a badge in progress without a date', () => {
  const UNDATED_CSV = 'Name,Badge,Status\nMaya,Family Life,Partial';

  test('shows no start date', async () => {
    const { troop } = await importText(UNDATED_CSV);

    expect(listPartials(getOnlyScout(troop)).map(formatStartDate)).toEqual(['Start date unknown']);
  });

  test('does not count its days from the import', async () => {
    const { troop } = await importText(UNDATED_CSV);

    const tasks = listBadgeTasks(getOnlyScout(troop), TODAY, '2030-01-01');

    expect(tasks.filter(({ isStarted }) => isStarted)).toMatchObject([
      { earliestFinishDate: TODAY, latestStartDate: null },
    ]);
  });

  test('takes the date of a later file', async () => {
    const first = await importText(UNDATED_CSV);

    const { troop } = await importText(
      'Name,Badge,Started\nMaya,Family Life,7/6/2026',
      first.troop,
    );

    expect(getOnlyScout(troop).badgeStarts).toMatchObject([{ startedOn: '2026-07-06' }]);
  });
});
