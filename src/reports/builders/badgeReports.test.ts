import { createChart } from '@/domain/charts/chartSubjects';
import { addBadgeRequirements, CAMP_DATE } from '@test/badgeBuilders';
import { buildScout, TODAY } from '@test/builders';
import type { ReportSection } from '../report';
import { buildPartialSections } from './partialSections';
import { buildWallChartReport } from './wallChartReport';

function buildCampingSections(numbers: string) {
  return buildPartialSections(addBadgeRequirements(buildScout(), 'camping', numbers, CAMP_DATE));
}

const joinMarkers = (section?: ReportSection) =>
  section?.rows.map(({ marker }) => marker).join(' ');

test('a nearly finished partial lists each remaining entry below its parent', () => {
  const [, section] = buildCampingSections('1 2 3 4 5 6 7 8a 8b 8c 9a 9b(2) 9c 10');

  expect(section).toMatchObject({ title: 'Left to do for Camping', caption: '2026 requirements' });
  expect(joinMarkers(section)).toBe('8 8d 9 9b 9b(1) 9b(3) 9b(4) 9b(5) 9b(6)');
  expect(section?.rows[3]?.detail).toBe('Any 1 of 5 choices');
});

test('a barely begun partial lists an outline', () => {
  expect(joinMarkers(buildCampingSections('1a')[1])).toBe('1 1b 1c 2 3 4 5 6 7 8 9 10');
});

test('a partial with every requirement met is ready for the counselor', () => {
  expect(buildCampingSections('1 2 3 4 5 6 7 8 9 10')).toMatchObject([
    { rows: [{ label: 'Camping', value: 'Ready for the counselor' }] },
  ]);
});

test('a wall chart gives only the count of hidden completions', () => {
  const requirements = { 'tenderfoot.1b': TODAY };
  const scouts = [
    buildScout({ firstName: 'Ada', ranks: { scout: TODAY }, requirements }),
    buildScout({ firstName: 'Ben', requirements }),
  ];

  const [table] = buildWallChartReport(
    createChart({ type: 'rank', rankCode: 'tenderfoot' }),
    scouts,
  ).sections;

  expect(table?.rows.map(({ label, cells }) => [label, cells?.indexOf('✓')])).toEqual([
    ['Ada', 1],
    ['Ben · 1 hidden sign-off', -1],
  ]);
});
