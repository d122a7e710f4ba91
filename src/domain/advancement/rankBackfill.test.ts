import { applyPlan, buildScout, NOW } from '@test/builders';
import type { ScoutRecords } from '../records/troop';
import { getCompletionDate } from './completions';
import { planBackfillDateChange, planRankBackfill } from './rankBackfill';
import { getRankProgress } from './rankProgress';

const listRankDates = (records: ScoutRecords) =>
  getRankProgress(records).awards.map(({ awardedOn }) => awardedOn);

test('a backfill keeps the date of an existing completion', () => {
  const records = buildScout({ requirements: { 'scout.1a': '2025-01-01' } });

  const result = applyPlan(records, planRankBackfill(records, 'tenderfoot', '2026-01-01', NOW));

  expect(result.requirementCompletions).toHaveLength(45);
  expect(getCompletionDate(result, { type: 'requirement', id: 'scout.1a' })).toBe('2025-01-01');
});

test('a backfill marks only the ranks that it completes as presented', () => {
  const records = buildScout({ ranks: { scout: '2025-01-01' } });

  expect(
    planRankBackfill(records, 'tenderfoot', '2026-01-01', NOW).changes.awardSteps,
  ).toMatchObject([{ awardId: 'tenderfoot' }]);
});

test('a date change moves the lower ranks of the same backfill, and no higher rank', () => {
  const records = buildScout({
    backfilledRanks: { scout: '2024-01-01', first_class: '2026-01-01' },
  });

  const result = applyPlan(
    records,
    planBackfillDateChange(records, 'second_class', '2025-06-01', NOW),
  );

  expect(listRankDates(result)).toEqual(['2024-01-01', '2025-06-01', '2025-06-01', '2026-01-01']);
});

test('a date change keeps the date of an individual completion', () => {
  const records = buildScout({
    backfilledRanks: { scout: '2026-01-01' },
    requirements: { 'scout.1a': '2025-09-09' },
  });

  const result = applyPlan(records, planBackfillDateChange(records, 'scout', '2025-06-01', NOW));

  expect(listRankDates(result)).toEqual(['2025-09-09']);
});
