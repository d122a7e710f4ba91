import { addBadgeRequirements, CAMP_DATE, getAttempt } from '@test/badgeBuilders';
import { applyPlan, buildScout, NOW, TODAY } from '@test/builders';
import type { ScoutRecords } from '../records/troop';
import { getCellId, listOpenCellIds, listRowSelections } from './chartCells';
import { createChart, getDefaultBadgeSubject, getDefaultRankSubject } from './chartSubjects';
import type { Chart } from './types';

const tenderfootChart = createChart({ type: 'rank', rankCode: 'tenderfoot' });
const campingChart = createChart({ type: 'badge', badgeId: 'camping', editionYear: 2027 });

const buildCamper = (numbers: string, date = TODAY) =>
  addBadgeRequirements(buildScout(), 'camping', numbers, date);

function getStatusByNumber({ columns, getRow }: Chart, records: ScoutRecords) {
  return Object.fromEntries(
    columns.map(({ number }, index) => [number, getRow(records).statuses[index]]),
  );
}

describe('a rank chart', () => {
  const holder = buildScout({ ranks: { tenderfoot: '2026-03-01' } });
  const candidate = buildScout({ ranks: { scout: '2026-03-01' } });
  const newcomer = buildScout({ requirements: { 'tenderfoot.1a': '2026-12-01' } });
  const roster = [holder, newcomer, candidate];

  test('lists those working on the rank first and its holders last', () => {
    expect(tenderfootChart.listScouts(roster)).toEqual([candidate, newcomer, holder]);
  });

  test('a whole column skips completions, hidden ones included', () => {
    expect(listOpenCellIds(tenderfootChart, roster, 0)).toEqual([getCellId(candidate.scout.id, 0)]);
  });

  test('a save writes only the selected cells that are still open', () => {
    const cellIds = new Set([
      getCellId(candidate.scout.id, 0),
      getCellId(newcomer.scout.id, 0),
      getCellId(newcomer.scout.id, 2),
    ]);

    const selections = listRowSelections(tenderfootChart, [candidate, newcomer], cellIds);

    const expectedFields = { completedOn: TODAY, source: 'group' };
    expect(
      tenderfootChart.planCompletions(selections, TODAY, NOW).changes.requirementCompletions,
    ).toMatchObject([
      { ...expectedFields, scoutId: candidate.scout.id, requirementId: 'tenderfoot.1a' },
      { ...expectedFields, scoutId: newcomer.scout.id, requirementId: 'tenderfoot.1c' },
    ]);
  });

  test('opens on the rank that most scouts are working on', () => {
    expect(getDefaultRankSubject([...roster, candidate])).toEqual(tenderfootChart.subject);
  });
});

describe('a badge chart', () => {
  test('lists only the scouts with a partial', () => {
    const camper = buildCamper('2');
    const holder = addBadgeRequirements(buildScout({ badges: { camping: TODAY } }), 'camping', '2');

    expect(campingChart.listScouts([buildScout(), camper, holder])).toEqual([camper]);
  });

  test('the other options of a met choice are unneeded', () => {
    expect(getStatusByNumber(campingChart, buildCamper('3b'))).toMatchObject({
      '3a': 'unneeded',
      '3b': 'completed',
      '4a': 'open',
    });
  });

  test('a scout on another edition can complete only the shared requirements', () => {
    expect(getStatusByNumber(campingChart, buildCamper('2', CAMP_DATE))).toMatchObject({
      '2': 'completed',
      '9a': 'unneeded',
      '9c': 'open',
    });
  });

  test('a save dated in the previous year keeps the edition of a scout without a start record', () => {
    const camper = buildCamper('9a');
    const cellIds = new Set([getCellId(camper.scout.id, 0)]);
    const selections = listRowSelections(campingChart, [camper], cellIds);

    const records = applyPlan(camper, campingChart.planCompletions(selections, CAMP_DATE, NOW));

    expect(getAttempt(records, 'camping').editionYear).toBe(2027);
  });

  test('opens on the edition that most scouts are working on', () => {
    const roster = [TODAY, CAMP_DATE, CAMP_DATE].map((date) => buildCamper('2', date));

    expect(getDefaultBadgeSubject(roster, 'camping', TODAY)).toMatchObject({ editionYear: 2026 });
  });
});
