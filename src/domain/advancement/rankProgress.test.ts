import { getRankRequirements } from '@/catalogue';
import { buildScout, mapIdsToDate } from '@test/builders';
import { getRankProgress, isRankHidden } from './rankProgress';

test('a complete rank is not earned while a lower rank is incomplete', () => {
  const requirementIds = getRankRequirements('tenderfoot').map(({ id }) => id);
  const records = buildScout({ requirements: mapIdsToDate(requirementIds, '2026-01-01') });

  expect(getRankProgress(records).currentRank).toBeNull();
});

test('a rank takes the latest date among its requirements', () => {
  const records = buildScout({
    ranks: { scout: '2026-01-01' },
    requirements: { 'scout.2a': '2026-02-03' },
  });

  expect(getRankProgress(records).awards[0]?.awardedOn).toBe('2026-02-03');
});

test('an Eagle Scout has no next rank', () => {
  const progress = getRankProgress(buildScout({ ranks: { eagle: '2026-01-01' } }));

  expect(progress).toMatchObject({
    currentRank: { code: 'eagle' },
    nextRank: null,
    incompleteRequirements: [],
  });
});

test('only ranks above the next rank are hidden', () => {
  const progress = getRankProgress(buildScout({ ranks: { tenderfoot: '2026-01-01' } }));

  expect(isRankHidden(progress, 'second_class')).toBe(false);
  expect(isRankHidden(progress, 'first_class')).toBe(true);
});
