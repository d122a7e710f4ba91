import { applyPlan, buildScout, NOW } from '@test/builders';
import { findRankDrop, planCompletion, planReset } from './completions';

const item = { type: 'requirement', id: 'tenderfoot.1a' } as const;

test('completing after a reset reuses the row', () => {
  const completed = buildScout({ requirements: { [item.id]: '2026-01-01' } });
  const reset = applyPlan(completed, planReset(completed, item, NOW));

  const { requirementCompletions } = applyPlan(
    reset,
    planCompletion(reset, item, '2026-02-02', NOW),
  );

  expect(requirementCompletions).toMatchObject([
    { id: completed.requirementCompletions[0]?.id, deleted: false, completedOn: '2026-02-02' },
  ]);
});

test('saving an unchanged date writes nothing', () => {
  const records = buildScout({ requirements: { [item.id]: '2026-01-01' } });

  expect(planCompletion(records, item, '2026-01-01', NOW).changes).toEqual({});
});

test('resetting a requirement of a lower rank drops every rank from that one', () => {
  const records = buildScout({ ranks: { star: '2026-01-01' } });

  expect(findRankDrop(records, item)).toMatchObject({
    previousRank: { code: 'star' },
    resultingRank: { code: 'scout' },
  });
});

test('resetting a requirement of the next rank drops no rank', () => {
  const records = buildScout({
    ranks: { scout: '2026-01-01' },
    requirements: { [item.id]: '2026-02-01' },
  });

  expect(findRankDrop(records, item)).toBeNull();
});
