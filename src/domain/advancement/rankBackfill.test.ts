import { applyPlan, buildScout, NOW } from '@test/builders';
import type { ScoutRecords } from '../records/troop';
import { getCompletionDate, planReset } from './completions';
import { findRankPresentation, planRankBackfill } from './rankBackfill';
import { getRankProgress } from './rankProgress';
import { findStartingRank, planStartingRank } from './startingRank';

const listRankDates = (records: ScoutRecords) =>
  getRankProgress(records).awards.map(({ awardedOn, dateStatus }) =>
    dateStatus === 'unknown' ? null : awardedOn,
  );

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

test('a backfill can leave the rank to be presented, and a later save can withdraw the mark', () => {
  const scout = buildScout();
  const presented = applyPlan(scout, planRankBackfill(scout, 'scout', '2026-01-01', NOW));

  for (const records of [scout, presented]) {
    const plan = planRankBackfill(records, 'scout', '2026-01-01', NOW, { isPresented: false });
    expect(findRankPresentation(applyPlan(records, plan), 'scout')).toBeUndefined();
  }
});

test('a date added to one lower rank leaves the others unknown', () => {
  const records = buildScout({ backfilledRanks: { first_class: '2026-01-01' } });

  const result = applyPlan(records, planRankBackfill(records, 'second_class', '2025-06-01', NOW));

  expect(listRankDates(result)).toEqual([null, null, '2025-06-01', '2026-01-01']);
});

test('a mistyped year and its correction change no other rank', () => {
  const dates = {
    scout: '2024-01-01',
    tenderfoot: '2024-07-01',
    second_class: '2025-02-01',
    first_class: '2026-01-01',
  };
  const records = buildScout({ backfilledRanks: dates });
  const mistyped = applyPlan(records, planRankBackfill(records, 'first_class', '2020-01-01', NOW));

  const result = applyPlan(mistyped, planRankBackfill(mistyped, 'first_class', '2026-01-01', NOW));

  expect(listRankDates(result)).toEqual(Object.values(dates));
});

describe('a starting rank of which one requirement was reset', () => {
  const scout = buildScout({ backfilledRanks: { second_class: '2026-01-01' } });
  const records = applyPlan(
    scout,
    planReset(scout, { type: 'requirement', id: 'second_class.12' }, NOW),
  );

  test('is still the starting rank', () => {
    expect(findStartingRank(records)?.code).toBe('second_class');
  });

  test.each([
    ['tenderfoot', [null, '2025-03-01']],
    ['second_class', [null, null, '2025-03-01']],
    ['first_class', [null, null, null, '2025-03-01']],
  ] as const)('can be corrected to %s', (rankCode, expectedDates) => {
    const result = applyPlan(records, planStartingRank(records, rankCode, '2025-03-01', NOW));

    expect(listRankDates(result)).toEqual(expectedDates);
    expect(findStartingRank(result)?.code).toBe(rankCode);
  });
});

test('a date change keeps the date of an individual completion', () => {
  const records = buildScout({
    backfilledRanks: { scout: '2026-01-01' },
    requirements: { 'scout.1a': '2025-09-09' },
  });

  const result = applyPlan(records, planRankBackfill(records, 'scout', '2025-06-01', NOW));

  expect(listRankDates(result)).toEqual(['2025-09-09']);
});
