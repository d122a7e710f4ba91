import { addAttendances, buildActivity, buildRuleContext } from '@test/activityBuilders';
import { buildScout } from '@test/builders';
import type { Activity } from '../records/types';
import { getCampingCounter } from './campingNights';

function getCounter(activityFields: Partial<Activity>[]) {
  const activities = activityFields.map(buildActivity);
  const records = addAttendances(buildScout({ joinDate: '2026-01-01' }), activities);
  return getCampingCounter(records, buildRuleContext(activities).activityById);
}

test.each([
  [[6, 6, 7, 2, 2], 14],
  [[5, 7], 8],
  [[5, 4, 4], 13],
  [[], 0],
])('camps of %j nights count as %i of 20', (nightCounts, expectedCount) => {
  expect(getCounter(nightCounts.map((nightCount) => ({ nightCount })))).toMatchObject({
    actual: expectedCount,
    target: 20,
  });
});

test('indoor nights and nights before the join date do not count', () => {
  const counter = getCounter([
    { nightCount: 2, isOutdoor: false },
    { nightCount: 2, occurredOn: '2025-12-31' },
  ]);

  expect(counter.actual).toBe(0);
});
