import { getFullRoster } from '@/domain/scouts/roster';
import {
  getBadgeDates,
  getOnlyScout,
  getRequirementDates,
  getScoutByFirstName,
  importFixture,
  importLines,
} from './importText';

describe('a row for each item', () => {
  test('earns a complete badge and starts a partial one', async () => {
    const { troop } = await importFixture('badge_list.csv');

    expect(getFullRoster(troop).map(getBadgeDates)).toEqual([
      { wood_carving: '2026-07-09' },
      { kayaking: '2026-07-10' },
    ]);
    expect(getScoutByFirstName(troop, 'Octavian').badgeStarts).toMatchObject([
      { badgeId: 'archery', startedOn: '2026-07-10' },
    ]);
  });

  test.each([
    ['Maybe,7/10/2026', 'unknownStatus'],
    ['No show,7/10/2026', 'absent'],
    ['Complete,', 'missingDate'],
  ])('with "%s" is skipped as %s', async (cells, reason) => {
    const { skippedRows } = await importLines('Scout,Badge,Result,Date', `Remy,Art,${cells}`);

    expect(skippedRows).toMatchObject([{ reason }]);
  });

  test.each([
    ['a requirement number', 'Name,Merit Badge,Req #,Date', 'Remy,Camping,3b,7/6/2026'],
    ['a number after the name', 'Name,Item,Date', 'Remy,Camping 3b,7/6/2026'],
    ['a Completed column', 'Name,Class,Completed?,Date', 'Remy,Camping,No,7/6/2026'],
    ['a percentage', 'Name,Merit Badge,% Complete,Date', 'Remy,Camping,60%,7/6/2026'],
    ['a spelled percentage', 'Name,Badge,Percent Complete,Date', 'Remy,Camping,60%,7/6/2026'],
    ['a Finished column', 'Name,Badge,Finished,Date', 'Remy,Camping,N,7/6/2026'],
    ['a Partial column', 'Name,Merit Badge,Partial?,Date', 'Remy,Camping,Yes,7/6/2026'],
    ['a note after the name', 'Name,Merit Badge,Date', 'Remy,Camping (partial),7/6/2026'],
    [
      'remaining requirements',
      'Name,Merit Badge,Requirements left,Date',
      'Remy,Camping,9a,7/6/2026',
    ],
  ])('with %s does not earn the badge', async (_description, ...lines) => {
    expect(getOnlyScout((await importLines(...lines)).troop)).toMatchObject({
      badgesEarned: [],
      badgeStarts: [{ badgeId: 'camping' }],
    });
  });

  test.each([
    ['unknownBadge', ['Name,Badge,Date', 'Remy,Camping (needs 9a),7/6/2026']],
    ['unknownStatus', ['Name,Badge,Reqs Completed,Date', 'Remy,Camping,"1a, 2",7/6/2026']],
    ['unknownStatus', ['Name,Badge,Completed?,Date', 'Ida,Art,X,7/6/2026', 'Remy,Art,,7/6/2026']],
    [
      'missingDate',
      ['Name,Badge,Date,Date Completed', 'Ida,Art,3/1/2026,7/6/2026', 'Remy,Art,3/1/2026,'],
    ],
  ])('that may be incomplete is skipped as %s in %j', async (reason, lines) => {
    const { troop, skippedRows } = await importLines(...lines);

    expect(skippedRows).toMatchObject([{ reason }]);
    expect(getScoutByFirstName(troop, 'Remy').badgesEarned).toEqual([]);
  });

  test('with a rank and a requirement number does not earn the rank', async () => {
    const { troop } = await importLines(
      'Name,Rank,Requirement,Date',
      'Remy,Tenderfoot,4a,3/4/2024',
    );

    expect(getRequirementDates(getOnlyScout(troop))).toEqual({ 'tenderfoot.4a': '2024-03-04' });
  });
});
