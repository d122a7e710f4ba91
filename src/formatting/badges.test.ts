import { planBadgeClass } from '@/domain/advancement/badgeStarts';
import { createChart } from '@/domain/charts/chartSubjects';
import { flattenRecords } from '@/domain/records/troop';
import type { WritePlan } from '@/domain/records/types';
import { addBadgeRequirements, getAttempt } from '@test/badgeBuilders';
import { buildScout, NOW, TODAY } from '@test/builders';
import { SimulatedPhone } from '@test/sharing/SimulatedPhone';
import { formatAttemptStatus, formatCompletionNumber } from './badges';
import { formatEntryTitle } from './history';

test.each([
  ['1 2', 'Needs 3–10'],
  ['2 5a 7', 'Needs 1, 3, 4, 5b–5e, 6 and 8–10'],
  ['1 2 3 4 5 6 7 8a 8b 8c 9c', 'Needs 8d, 9a, 9b and 10'],
  ['1 2 3 4 5 6 7 8 9 10', 'Ready for the counselor'],
])('Camping %s has the status "%s"', (numbers, expectedStatus) => {
  const records = addBadgeRequirements(buildScout(), 'camping', numbers);

  expect(formatAttemptStatus(getAttempt(records, 'camping'))).toBe(expectedStatus);
});

test.each([
  ['camping', '2026:9.b.4', '9b(4)'],
  ['plant_science', '2026:8.a', '7a (8a in 2026)'],
  ['camping', '2028:11', '2028:11'],
  ['space_farming', '2028:1', '2028:1'],
])('%s id %s is named %s', (badgeId, requirementId, expectedNumber) => {
  expect(formatCompletionNumber(badgeId, requirementId)).toBe(expectedNumber);
});

describe('History', () => {
  const scouts = [buildScout(), buildScout()];

  function formatPlanTitle(plan: WritePlan) {
    const phone = new SimulatedPhone();
    phone.commitChanges(flattenRecords(scouts));
    phone.commitPlan(plan);
    return phone.history.map((entry) => formatEntryTitle(entry, phone.troop, undefined)).at(-1);
  }

  test('names the badge of a class', () => {
    const plan = planBadgeClass(scouts, 'chess', { startedOn: TODAY, counselorName: null }, NOW);

    expect(formatPlanTitle(plan)).toBe('Started Chess');
  });

  test('names each requirement of a chart save once, in order', () => {
    const chart = createChart({ type: 'badge', badgeId: 'camping', editionYear: 2027 });
    const columns = chart.columns
      .filter(({ number }) => ['2', '9b(4)', '10'].includes(number))
      .reverse();
    const selections = scouts.map((records) => ({ records, columns }));

    expect(formatPlanTitle(chart.planCompletions(selections, TODAY, NOW))).toBe(
      'Camping 2, 9b(4) and 10',
    );
  });
});
