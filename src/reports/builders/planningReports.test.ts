import { EAGLE_SLOTS, getRankRequirements, type RankCode } from '@/catalogue';
import { planBackfillRemoval } from '@/domain/advancement/rankBackfill';
import { listAtRiskDeadlines } from '@/domain/planning/deadlineRisk';
import type { ScoutRecords } from '@/domain/records/troop';
import { addPositionTerms, buildRuleContext, type TermOptions } from '@test/activityBuilders';
import { applyPlan, buildScout, buildTroop, mapIdsToDate, NOW, TODAY } from '@test/builders';
import type { Report } from '../report';
import { buildReviewSections } from './boardReport';
import { buildCommitteeReport } from './committeeReport';
import { formatAtRiskSummary, getEagleStatus } from './eagleStatus';
import { buildIndividualReport } from './individualReport';
import { buildTroopEagleReport } from './troopEagleReport';

const TIMED_BADGE_IDS = ['personal_management', 'family_life', 'personal_fitness'];
const REQUIRED_BADGE_IDS = EAGLE_SLOTS.flatMap(({ badges }) => badges[0]?.id ?? []);

/** Returns each row's detail, prefixed with the title of its section. */
const listRowTexts = ({ sections }: Pick<Report, 'sections'>) =>
  sections.flatMap(({ title, rows }) => rows.map(({ detail }) => `${title}: ${detail ?? ''}`));

describe('path to Eagle', () => {
  function buildLifeScout(birthDate: string, terms: TermOptions[], badgeIds = TIMED_BADGE_IDS) {
    const badges = mapIdsToDate(badgeIds, '2026-01-01');
    return addPositionTerms(
      buildScout({ birthDate, ranks: { life: '2026-01-01' }, badges }),
      terms,
    );
  }

  const listTroopRows = (records: ScoutRecords) =>
    listRowTexts(buildTroopEagleReport([records], TODAY));
  const bugler = buildLifeScout('2009-05-20', [{ positionId: 'bugler', startedOn: '2026-01-01' }]);

  test.each([
    ['who was only ever Bugler', bugler, 'Jul 9, 2027'],
    [
      'who has not started Personal Management',
      buildLifeScout('2009-02-20', [{ startedOn: '2026-01-01' }], TIMED_BADGE_IDS.slice(1)),
      'Apr 10, 2027',
    ],
  ])('time has run out for a scout %s', (_description, records, expectedDate) => {
    const { title, message } = getEagleStatus(records, TODAY);

    expect(title).toBe('Time has run out');
    expect(message).toContain(`earliest possible finish is ${expectedDate}`);
    expect(listTroopRows(records)[0]).toMatch(/^Short of time for Eagle: Time has run out/);
  });

  test('a scout with no position recorded is short of time, and the row says so', () => {
    expect(listTroopRows(buildLifeScout('2009-05-20', []))).toEqual([
      'Short of time for Eagle: No position recorded; one is needed from Nov 19, 2026',
    ]);
  });

  test('with 173 days to serve in 196, the row gives the date by which to take a position', () => {
    const records = buildLifeScout('2009-07-25', [
      { startedOn: '2026-01-01', endedOn: '2026-01-08' },
    ]);

    expect(listTroopRows(records)).toEqual([
      'Short of time for Eagle: Start a position by Feb 1, 2027',
    ]);
  });

  test('a scout whose undated Life rank may be too late is short of time', () => {
    const eagleScout = buildScout({ birthDate: '2009-05-20', backfilledRanks: { eagle: TODAY } });
    const records = applyPlan(eagleScout, planBackfillRemoval(eagleScout, 'eagle', NOW));

    expect(listTroopRows(records)).toEqual([
      'Short of time for Eagle: Life has no date; it was due by Nov 19, 2026',
    ]);
  });

  test('the notice offers no deadline to a scout whose time has run out', () => {
    const roster = [buildLifeScout('2009-05-20', [{ startedOn: '2027-01-01' }])];

    expect(formatAtRiskSummary(listAtRiskDeadlines(roster, TODAY), roster, TODAY)).toBe(
      'Maya would need an extension',
    );
  });
});

describe('boards of review', () => {
  const completeExcept = (rankCode: RankCode, openIds: string[]) =>
    mapIdsToDate(
      getRankRequirements(rankCode)
        .map(({ id }) => id)
        .filter((id) => !openIds.includes(id)),
      '2026-12-05',
    );
  const badges = mapIdsToDate(
    [...REQUIRED_BADGE_IDS, 'art', 'chess', 'golf', 'law', 'music'],
    '2026-01-01',
  );
  const listBoardRows = (records: ScoutRecords) =>
    listRowTexts({ sections: buildReviewSections([records], TODAY) });

  test.each([
    ['2026-08-01', /^Ready for a board of review: .* · Star 1 can be signed$/],
    ['2026-09-20', /^Waiting on time in rank: Board for Star · ready from Jan 20, 2027/],
  ])('First Class on %s with only Star 1 and the board open gives %s', (date, expectedText) => {
    const requirements = completeExcept('star', ['star.1', 'star.8']);
    const records = buildScout({ ranks: { first_class: date }, requirements, badges });

    expect(listBoardRows(records)).toEqual([expect.stringMatching(expectedText)]);
  });

  test('a scout with 18 badges is not ready for the Eagle board', () => {
    const requirements = completeExcept('eagle', ['eagle.7']);
    const records = buildScout({ backfilledRanks: { life: '2026-01-01' }, requirements, badges });

    expect(listBoardRows(records)).toEqual([
      expect.stringMatching(/^Check the record first: .*18 of 21 badges/),
    ]);
  });
});

describe('committee report', () => {
  const buildDecemberReport = (records: ScoutRecords, statusDate?: string) =>
    buildCommitteeReport(
      buildTroop([records]),
      { start: '2026-12-01', end: '2026-12-31' },
      statusDate,
    );

  test('a scout added as Life counts as one rank and no requirements', () => {
    const report = buildDecemberReport(buildScout({ backfilledRanks: { life: '2026-12-05' } }));

    expect(report.totals?.map(({ value }) => value)).toEqual(['1', '0', '0']);
    expect(JSON.stringify(report)).not.toContain('Nothing was completed');
  });

  test('hidden completions are counted by scout, without their items or dates', () => {
    const records = buildScout({ requirements: mapIdsToDate(['star.2', 'life.2'], '2026-12-10') });

    expect(buildDecemberReport(records).sections.flatMap(({ rows }) => rows)).toEqual([
      {
        label: '2 sign-offs toward later ranks',
        detail: 'Saved, and listed once the rank before is earned',
        scoutId: records.scout.id,
      },
    ]);
  });

  test.each([
    [undefined, false],
    [TODAY, true],
  ])(
    'with the statusDate %s, the presence of Looking ahead is %s',
    (statusDate, expectedResult) => {
      const { sections } = buildDecemberReport(buildScout(), statusDate);

      expect(sections.some(({ groupTitle }) => groupTitle?.startsWith('Looking ahead'))).toBe(
        expectedResult,
      );
    },
  );
});

test('the individual report shows no date for a rank whose date nobody gave', () => {
  const records = buildScout({ backfilledRanks: { tenderfoot: '2026-12-05' } });
  const { sections } = buildIndividualReport(records, buildRuleContext());

  expect(sections.find(({ title }) => title === 'Ranks earned')?.rows).toMatchObject([
    { label: 'Scout', value: 'Date unknown' },
    { label: 'Tenderfoot', value: 'Dec 5, 2026' },
  ]);
});
