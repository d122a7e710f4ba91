import { getRankProgress } from '@/domain/advancement/rankProgress';
import { getBadgeDates, getOnlyScout, importLines, listScouts } from './importText';
import { summarizeImport } from './summarizeImport';

test.each([
  ['Merit Badges', '"Art, Chess"', ['art', 'chess']],
  ['Merit Badges', '"Signs, Signals, and Codes"', ['signs_signals_and_codes']],
  ['Badge', 'Personal Mgmt*', ['personal_management']],
  ['MB 1,MB 2,MB 3', 'Art,Rifle,', ['art', 'rifle_shooting']],
  ['Item', '"Scout 1a, 2b"', ['scout.1a', 'scout.2b']],
  ['Rank,Requirement', 'Scout,1a-c', ['scout.1a', 'scout.1b', 'scout.1c']],
  ['Rank,Requirement', 'Star,1-2 and 4', ['star.1', 'star.2', 'star.4']],
  ['Type,Item,Requirement', 'Rank,Star,3', ['star.3']],
  ['Badge,2,3,4a', 'Art,X,,X', ['art started', '2026:2', '2026:4.a']],
  ['Rank,1a,1b', 'Scout,,X', ['scout.1b']],
])('%s with %s gives %j', async (headings, cells, expectedNames) => {
  expect(await summarizeImport(`Name,Date,${headings}`, `Ida,7/6/2026,${cells}`)).toEqual(
    expectedNames.map((name) => `Ida: ${name}`),
  );
});

test('a Type column keeps a conference from earning its rank', async () => {
  expect(
    await summarizeImport(
      'Name,Type,Item,Date',
      'Ida,Merit Badge,Art,9/14/2026',
      'Ida,Scoutmaster Conference,Star,9/14/2026',
      'Ida,Merit Badge,Chess,',
    ),
  ).toEqual(['Ida: art', 'row 3: unknownType', 'row 4: missingDate']);
});

test('each badge of a series has its own date', async () => {
  const { troop } = await importLines(
    'Name,Badge 1,Date 1,Badge 2,Date 2',
    'Ida,Art,7/6/2026,Chess,7/8/2026',
  );

  expect(getBadgeDates(getOnlyScout(troop))).toEqual({ art: '2026-07-06', chess: '2026-07-08' });
});

test('a chart can name its ranks above the requirement numbers', async () => {
  expect(await summarizeImport(',Scout,,Star', 'Name,1a,1b,1', 'Ida,,7/6/2026,7/8/2026')).toEqual([
    'Ida: star.1',
    'Ida: scout.1b',
  ]);
});

test('the dates under "Started" earn no badge', async () => {
  expect(
    await summarizeImport(
      ',Started,,Earned',
      'Name,Art,Chess,Art',
      'Ida,1/5/2026,1/5/2026,7/6/2026',
    ),
  ).toEqual(['Ida: art']);
});

test('a "P" in a badge’s column starts the badge', async () => {
  expect(await summarizeImport('Name,Swimming', 'Ida,P')).toEqual(['Ida: swimming started']);
});

test('a history of ranks gives each its date, and none for an undated row', async () => {
  const { troop } = await importLines(
    'Scout,Rank,Date Earned',
    'Ida,Second Class,',
    'Ida,Tenderfoot,6/5/2024',
    'Ida,Scout,1/5/2024',
  );

  expect(getRankProgress(getOnlyScout(troop)).awards).toMatchObject([
    { awardedOn: '2024-01-05' },
    { awardedOn: '2024-06-05' },
  ]);
});

describe('a row without a name', () => {
  const summarizeNames = (...names: string[]) =>
    summarizeImport(
      'Name,Badge,Date',
      ...['Art', 'Chess', 'Golf'].map((badge, index) => `${names[index]},${badge},7/6/2026`),
    );

  test.each([
    ['', ''],
    ['""""', 'same'],
  ])('continues the scout above, as in [%s] and [%s]', async (...names) => {
    expect(await summarizeNames('Ida', ...names)).toEqual(['Ida: art', 'Ida: chess', 'Ida: golf']);
  });

  test('is reported when it is the only one', async () => {
    expect(await summarizeNames('Ida', '', 'Remy')).toContain('row 3: missingName');
  });
});

test('a second table is not read by the headings of the first', async () => {
  const { troop, skippedRows } = await importLines(
    'Name,Patrol,DOB',
    'Ida,Otter,3/4/2012',
    'Name,Phone,Joined',
    'Robin,555-0100,3/4/2019',
  );

  expect(listScouts(troop)).toMatchObject([{ firstName: 'Ida' }]);
  expect(skippedRows).toMatchObject([{ rowNumber: 4, reason: 'otherTable' }]);
});

test('a counselor’s email is not the family’s', async () => {
  const { troop } = await importLines('Name,Badge,Counselor,Email', 'Ida,Art,Dana,d@example.com');

  expect(getOnlyScout(troop).scout.familyEmails).toBeNull();
});

describe('a log', () => {
  test.each([
    ['Campout,Start Date,End Date', 'Pine,10/9/2026,10/11/2026', { nightCount: 2 }],
    ['Date,Type,Location,Amount', '10/9/2026,Camping,Pine,2', { nightCount: 2, serviceHours: 0 }],
    ['Date,Type,Location,Amount', '10/9/2026,Serv Proj,Pine,3', { nightCount: 0, serviceHours: 3 }],
    ['Project,Date,Hours', 'Food drive,10/9/2026,2:30', { serviceHours: 2.5 }],
    ['Project,Date,Hours', 'Food drive,10/9/2026,1 1/2 hrs', { serviceHours: 1.5 }],
    ['Activity,Date,Hours', 'Ridge hike,10/9/2026,3', { serviceHours: 0, isOutdoor: true }],
  ])('with %s reads %s as %j', async (headings, cells, expectedFields) => {
    const { changes } = await importLines(`Name,${headings}`, `Ida,${cells}`);

    expect(changes.activities).toMatchObject([expectedFields]);
  });

  test.each([
    ['Attended', 'Camporee,10/9/2026,No', 'absent'],
    ['Notes', 'Camporee,10/9/2026,Did not attend', 'absent'],
    ['Notes', 'Troop meeting,10/9/2026,', 'unknownLogType'],
  ])('with a column "%s" skips %s as %s', async (heading, cells, reason) => {
    const { changes, skippedRows } = await importLines(
      `Name,Event,Date,${heading}`,
      `Ida,${cells}`,
    );

    expect(changes.attendances).toEqual([]);
    expect(skippedRows).toMatchObject([{ reason }]);
  });
});

test.each([
  ['Patrol Leader (Assistant)', ['assistant_patrol_leader']],
  ['Scribe / Historian', ['scribe', 'historian']],
  ['Patrol Leader [Fire & Ice] Patrol', ['patrol_leader']],
])('the position "%s" is %j', async (title, expectedIds) => {
  const { changes } = await importLines('Name,Position,Start', `Ida,${title},3/1/2026`);

  expect(changes.positionTerms?.map(({ positionId }) => positionId)).toEqual(expectedIds);
});
