import { EAGLE_SLOTS, MERIT_BADGES } from '@/catalogue';
import { listAwards } from '@/domain/awards/awards';
import { getEagleApplication } from '@/domain/planning/eagleApplication';
import type { ScoutRecords } from '@/domain/records/troop';
import {
  addAttendances,
  addPositionTerms,
  buildActivity,
  buildRuleContext,
} from '@test/activityBuilders';
import { addBadgeRequirements } from '@test/badgeBuilders';
import { buildScout, mapIdsToDate, TODAY } from '@test/builders';
import { renderReportPages } from '../renderers/print/renderReportPages';
import { renderReportText } from '../renderers/renderReportText';
import type { Report } from '../report';
import { buildAdvancementRecord } from './advancementRecord';
import { AWARD_REPORT_BUILDERS } from './awardReports';
import { buildEagleWorksheet } from './eagleWorksheet';

const METADATA = { troopName: '', date: '', footer: 'Footer' };

function renderText(report: Report): string {
  return renderReportText(report, METADATA);
}

describe('award papers', () => {
  const awards = [
    buildScout({
      firstName: 'Ada',
      memberId: '900000131',
      ranks: { scout: '2026-03-01', tenderfoot: '2026-12-01' },
      badges: { chess: '2026-12-16' },
    }),
    buildScout({ firstName: 'Nia', badges: { chess: '2026-12-15', art: '2026-12-20' } }),
  ].flatMap(listAwards);

  test('the advancement report is ordered by item and date, and flags a missing member id', () => {
    const text = renderText(AWARD_REPORT_BUILDERS.advancementReport(awards));

    expect(text).toContain('1 scout has no member ID');
    expect(text).toContain(`Merit badges
- Art (Date earned: Dec 20, 2026 · Scout: Nia · Member ID: No member ID)
- Chess (Date earned: Dec 15, 2026 · Scout: Nia · Member ID: No member ID)
- Chess (Date earned: Dec 16, 2026 · Scout: Ada · Member ID: 900000131)`);
  });

  test('the shopping list sums each item over scouts and dates', () => {
    expect(renderText(AWARD_REPORT_BUILDERS.shoppingList(awards))).toContain(
      'Merit badges (3 to buy)\n- [1] Art\n- [2] Chess',
    );
  });

  test.each([72, 96, 120, 143])(
    'the shopping list of %i different badges has one page',
    (count) => {
      const badgeIds = MERIT_BADGES.filter(({ active }) => active)
        .slice(0, count)
        .map(({ id }) => id);
      const records = buildScout({
        ranks: { eagle: TODAY },
        badges: mapIdsToDate(badgeIds, TODAY),
      });

      const html = renderReportPages(
        AWARD_REPORT_BUILDERS.shoppingList(listAwards(records)),
        METADATA,
      );

      expect(html.match(/Page \d of \d/g)).toEqual(['Page 1 of 1']);
    },
  );

  test('the ceremony script calls scouts and ranks in rising rank order', () => {
    const { sections } = AWARD_REPORT_BUILDERS.ceremonyScript(awards);

    expect(sections.map(({ title, rows }) => [title, ...rows.map(({ label }) => label)])).toEqual([
      ['Merit badges', 'Nia', 'Ada'],
      ['Scout', 'Ada'],
      ['Tenderfoot', 'Ada'],
    ]);
  });
});

describe('advancement record', () => {
  const renderRecord = (records: ScoutRecords, context = buildRuleContext()) =>
    renderText(buildAdvancementRecord(records, context));

  test('has the membership, ranks, requirement dates, badges, positions, nights and hours', () => {
    const activities = [buildActivity({ nightCount: 2, serviceHours: 1.5 })];
    const scout = buildScout({
      memberId: '900000112',
      joinDate: '2025-03-01',
      ranks: { scout: '2025-06-01' },
      badges: { chess: '2026-02-01' },
    });
    const records = addPositionTerms(addAttendances(scout, activities), [
      { startedOn: '2026-09-01' },
    ]);

    expect(renderRecord(records, buildRuleContext(activities)).split('\n')).toEqual(
      expect.arrayContaining([
        'Nights camped: 2',
        'Service hours: 1.5',
        '- Member ID: 900000112',
        '- Join date: Mar 1, 2025',
        '- Scout: Jun 1, 2025',
        '- Chess: Feb 1, 2026',
        '- Scribe: Since Sep 1, 2026',
        expect.stringMatching(/^- \[1a\] .*: Jun 1, 2025$/),
      ]),
    );
  });

  test('says what a partial still needs', () => {
    const text = renderRecord(addBadgeRequirements(buildScout(), 'camping', '1 2 3 4 5 6 7 8'));

    expect(text).toContain(
      '- Camping (Needs 9 and 10 of the 2027 requirements): Started Jan 9, 2027',
    );
  });

  test('gives hidden completions only as a count', () => {
    const text = renderRecord(buildScout({ requirements: { 'second_class.2a': '2026-07-04' } }));

    expect(text).toContain('1 sign-off toward a later rank');
    expect(text).not.toMatch(/Second Class|Jul 4/);
  });

  test('gives the date of a backfilled rank to no requirement and no lower rank', () => {
    const text = renderRecord(buildScout({ backfilledRanks: { tenderfoot: '2025-06-01' } }));

    expect(text.match(/.*Jun 1, 2025/g)).toEqual(['- Tenderfoot: Jun 1, 2025']);
  });

  test('has each Palm with its date', () => {
    const badgeIds = MERIT_BADGES.slice(0, 26).map(({ id }) => id);
    const records = buildScout({
      ranks: { eagle: '2026-11-30' },
      badges: mapIdsToDate(badgeIds, '2026-02-01'),
    });

    expect(renderRecord(records)).toContain('Eagle Palms\n- Bronze Palm: Nov 30, 2026\n\n');
  });
});

describe('Eagle worksheet', () => {
  const renderWorksheet = (records: ScoutRecords) =>
    renderText(buildEagleWorksheet(records, TODAY));

  test('has one line for each Eagle slot of the catalogue', () => {
    const { badgeLines } = getEagleApplication(buildScout());

    expect(
      new Set(badgeLines.slice(0, 13).map(({ requiredBadges }) => new Set(requiredBadges))),
    ).toEqual(new Set(EAGLE_SLOTS.map(({ badges }) => new Set(badges))));
  });

  test('numbers the badges as the form does, and uses a spare alternative as an elective', () => {
    const badges = { hiking: '2025-01-02', swimming: '2025-07-04', family_life: '2025-08-09' };

    expect(renderWorksheet(buildScout({ badges })).match(/\[\d+\].*\d$/gm)).toEqual([
      '[10] Hiking: 01/02/25',
      '[13] Family Life: 08/09/25',
      '[14] Swimming: 07/04/25',
    ]);
  });

  test('lists only qualifying positions, from the Life board onward', () => {
    const records = addPositionTerms(buildScout({ ranks: { life: '2026-03-01' } }), [
      { positionId: 'historian', startedOn: '2025-01-01', endedOn: '2026-03-01' },
      { positionId: 'scribe', startedOn: '2026-01-01', endedOn: '2026-10-01' },
      { positionId: 'bugler', startedOn: '2026-10-01' },
    ]);

    expect(renderWorksheet(records)).toContain(
      'Positions since Life\n- Scribe (Held from 01/01/26; counts from the Life board): 03/01/26 to 10/01/26\n\n',
    );
  });

  test('starts with the failed record checks and the missing, unknown and estimated dates', () => {
    const records = buildScout({ joinDate: '2026-04-01', backfilledRanks: { life: '2026-03-01' } });

    const report = buildEagleWorksheet(records, TODAY);

    const text = renderText({ title: '', sections: report.sections.slice(0, 1) });
    expect(text).toMatch(/^Check before you apply\n- .*Mar 1, 2026.*Apr 1, 2026/);
    expect(text).toContain('Birth date (Not recorded yet.)');
    expect(text).toContain('Star board of review (Complete, but its date is unknown.');
    expect(text).toContain('Life board of review (This date is estimated.');
  });

  test('omits a hidden project date', () => {
    const records = buildScout({ requirements: { 'eagle.5': '2026-05-05' } });

    expect(renderWorksheet(records)).toContain('Service project finished: Missing');
  });
});

test('every paper has the full name and not the nickname', () => {
  const records = buildScout({
    firstName: 'Theodore',
    lastName: 'Quillon',
    nickname: 'Bear',
    badges: { chess: '2026-02-01' },
  });

  const texts = [
    buildAdvancementRecord(records, buildRuleContext()),
    buildEagleWorksheet(records, TODAY),
    AWARD_REPORT_BUILDERS.advancementReport(listAwards(records)),
    AWARD_REPORT_BUILDERS.ceremonyScript(listAwards(records)),
    AWARD_REPORT_BUILDERS.bagSlips(listAwards(records)),
  ].map(renderText);

  expect(
    texts.filter((text) => !text.includes('Theodore Quillon') || text.includes('Bear')),
  ).toEqual([]);
});
