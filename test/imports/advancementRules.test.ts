import { MERIT_BADGES } from '@/catalogue';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { buildScout, buildTroop } from '../builders';
import { buildAdvancementCsv } from './csvText';
import { getBadgeDates, getOnlyScout, getRequirementDates, importText } from './importText';

const importRows = async (...rows: string[]) =>
  getOnlyScout((await importText(buildAdvancementCsv(...rows))).troop);

describe('ranks and requirements', () => {
  test('a scout with only undated rows is created without records', async () => {
    const records = await importRows('Rank,Scout Rank,,True', 'Merit Badges,Art MB,/  /,True');

    expect(records).toMatchObject({ requirementCompletions: [], badgesEarned: [] });
  });

  test('the earliest date of an item counts', async () => {
    const records = await importRows(
      ...['5/6/2025', '3/4/2024', '7/8/2025'].map((date) => `Scout Rank Requirements,1a,${date},1`),
    );

    expect(getRequirementDates(records)).toEqual({ 'scout.1a': '2024-03-04' });
  });

  test.each([
    ['Scout', 'scout'],
    ['Star Scout', 'star'],
  ])('%s 6 completes 6a and 6b', async (name, code) => {
    const records = await importRows(`${name} Rank Requirement,6,3/4/2024,1`);

    expect(Object.keys(getRequirementDates(records))).toEqual([`${code}.6a`, `${code}.6b`]);
  });

  test('an undated rank takes the date of the nearest dated rank above it', async () => {
    const records = await importRows('Rank,First Class,6/1/2025,1', 'Rank,Tenderfoot,2/1/2024,1');

    expect(getRankProgress(records).awards.map((award) => award.awardedOn)).toEqual([
      '2024-02-01',
      '2024-02-01',
      '2025-06-01',
      '2025-06-01',
    ]);
  });

  test('only a requirement that keeps its own date is not backfilled', async () => {
    const { requirementCompletions } = await importRows(
      'Rank,Scout,6/1/2025,1',
      'Scout Rank Requirement,1a,5/1/2025,1',
      'Scout Rank Requirement,1b,7/1/2025,1',
    );

    expect(requirementCompletions.filter((row) => row.provenance === 'imported')).toMatchObject([
      { requirementId: 'scout.1a' },
      { requirementId: 'scout.7', completedOn: '2025-06-01' },
    ]);
  });

  test.each([
    'TENDERFOOT RANK REQUIREMENTS,1A',
    'Tenderfoot Requirement,1(a)',
    'Rank Requirement,Tenderfoot # 1a.',
    'requirement,tenderfoot 1a',
  ])('"%s" is Tenderfoot 1a', async (cells) => {
    expect(getRequirementDates(await importRows(`${cells},3/4/2024,1`))).toEqual({
      'tenderfoot.1a': '2024-03-04',
    });
  });
});

describe('badges', () => {
  test('every catalogue name resolves to its own badge', async () => {
    const records = await importRows(
      ...MERIT_BADGES.map(({ name }) => `Merit Badges,"${name} MB",3/4/2024,1`),
    );

    expect(Object.keys(getBadgeDates(records))).toEqual(MERIT_BADGES.map(({ id }) => id));
  });

  test.each([
    ['Medicine (Discontinued 12/31/2021) MB', 'medicine'],
    ['Computers MB - Discontinued', 'computers'],
    ['Fish & Wildlife Management', 'fish_and_wildlife_management'],
    ['fly-fishing merit badge', 'fly_fishing'],
    ['Cinematography', 'moviemaking'],
  ])('"%s" is %s', async (name, expectedId) => {
    expect(getBadgeDates(await importRows(`Merit Badge,${name},3/4/2024,1`))).toEqual({
      [expectedId]: '2024-03-04',
    });
  });

  test('only an unearned badge with an approved, dated requirement is started', async () => {
    const { badgeStarts } = await importRows(
      'Art Merit Badge Requirements,2,5/6/2024,True',
      'Art Merit Badge Requirements,1,3/4/2024,True',
      'Chess Merit Badge Requirements,1,3/4/2024,True',
      'Merit Badges,Chess MB,5/6/2024,True',
      'Golf Merit Badge Requirements,1,3/4/2024,False',
      'Law Merit Badge Requirements,1,,True',
    );

    expect(badgeStarts).toMatchObject([{ badgeId: 'art', startedOn: '2024-03-04' }]);
  });

  test('a badge that is stored as earned is not started', async () => {
    const troop = buildTroop([
      buildScout({ firstName: 'Tavi', memberId: '900000001', badges: { art: '2025-01-01' } }),
    ]);

    const { changes } = await importText(
      buildAdvancementCsv('Merit Badge Requirement,Art #1,3/4/2024,1'),
      troop,
    );

    expect(changes.badgeStarts).toEqual([]);
  });
});

describe('flags', () => {
  test('a file without an Approved column awaits no approval', async () => {
    const { preview, changes } = await importText(
      'Name,Advancement Type,Advancement,Date Completed\nTavi,Merit Badge,Art,3/4/2024',
    );

    expect(preview.unapprovedRows).toEqual([]);
    expect(changes.badgesEarned).toHaveLength(1);
  });

  test('Awarded presents a rank or badge on its awarded date, or else its own date', async () => {
    const { awardSteps } = await importRows(
      'Rank,Scout,3/4/2024,1,1,4/5/2024',
      'Merit Badge,Art,3/4/2024,1,1',
      'Merit Badge,Chess,3/4/2024,1,0',
      'Scout Rank Requirement,1a,3/4/2024,1,1',
    );

    expect(awardSteps).toMatchObject([
      { awardType: 'rank', awardId: 'scout', completedOn: '2024-04-05' },
      { awardType: 'badge', awardId: 'art', completedOn: '2024-03-04' },
    ]);
  });

  test.each(['True', 'TRUE', '1', '1.0', ' yes ', 'x'])('"%s" approves a row', async (flag) => {
    expect((await importRows(`Merit Badge,Art,3/4/2024,${flag}`)).badgesEarned).toHaveLength(1);
  });

  test.each([
    [false, 0],
    [true, 18],
  ])(
    'with includesUnapprovedRows %s, an unapproved rank adds %i records',
    async (includesUnapprovedRows, addedRecordCount) => {
      const csv = buildAdvancementCsv('Rank,Scout,3/4/2024,False');

      const { preview, changes } = await importText(csv, undefined, { includesUnapprovedRows });

      expect(preview.unapprovedRows).toHaveLength(1);
      expect(changes.requirementCompletions).toHaveLength(addedRecordCount);
    },
  );
});

describe('excluded rows', () => {
  test.each([
    'Rank,Webelos Rank',
    'Wolf Rank Requirements,1',
    'Rank Requirement,Able #2',
    'Awards,Totin Chip',
    'Adventure,Camper',
    'Mile Swim Award Requirements,1',
  ])('"%s" is counted as untracked', async (cells) => {
    const { preview, skippedRows } = await importText(
      buildAdvancementCsv('Rank,Scout', `${cells},3/4/2024,1`),
    );

    expect(preview.file.untrackedRowCount).toBe(1);
    expect(skippedRows).toEqual([]);
  });

  test('a member with rows of other programs only is not imported', async () => {
    const csv = buildAdvancementCsv('Rank,Bear Rank,3/4/2024,1', 'Rank,Webelos Rank');

    await expect(importText(csv)).rejects.toMatchObject({ code: 'empty' });
  });

  test.each([
    ['Life Scout Rank Requirement,9z,3/4/2024', 'unknownRequirement', 'Life 9z'],
    ['Rank,Tenderfot,3/4/2024', 'unknownRank', 'Tenderfot'],
    [',Chess,3/4/2024', 'unknownType', 'Chess'],
    ['Merit Bagde,Chess,3/4/2024', 'unknownType', 'Merit Bagde'],
    ['Merit Badge,Chess,1/10/2027', 'futureDate', '1/10/2027'],
    ['Merit Badge,Chess,2/29/2025', 'invalidDate', '2/29/2025'],
    ['Merit Badge,"Chess,3/4/2024', 'malformedRow', ''],
  ])('"%s" is skipped as %s', async (cells, reason, value) => {
    const { troop, skippedRows } = await importText(
      buildAdvancementCsv(`${cells},1`, 'Merit Badge,"Art",1/9/2027,1'),
    );

    expect(skippedRows).toEqual([{ rowNumber: 2, scoutName: 'Tavi Quillon', reason, value }]);
    expect(getBadgeDates(getOnlyScout(troop))).toEqual({ art: '2027-01-09' });
  });

  test('a row dated before the stored birth date is skipped', async () => {
    const troop = buildTroop([
      buildScout({ firstName: 'Tavi', memberId: '900000001', birthDate: '2013-04-09' }),
    ]);

    const { changes, skippedRows } = await importText(
      buildAdvancementCsv('Merit Badge,Art,3/4/2004,1'),
      troop,
    );

    expect(skippedRows).toMatchObject([
      { rowNumber: 2, scoutName: 'Tavi Quillon', reason: 'beforeBirthDate' },
    ]);
    expect(changes.badgesEarned).toEqual([]);
  });
});
