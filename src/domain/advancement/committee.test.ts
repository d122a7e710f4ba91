import { buildScout } from '@test/builders';
import { getPresetRange, listAdvancementInRange } from './committee';

const MARCH = { start: '2026-03-01', end: '2026-03-31' };

test('a range includes its first and last day', () => {
  const records = buildScout({
    badges: {
      archery: '2026-02-28',
      art: '2026-03-01',
      chess: '2026-03-31',
      cooking: '2026-04-01',
    },
  });

  expect(listAdvancementInRange([records], MARCH)[0]?.badges.map(({ badge }) => badge.id)).toEqual([
    'art',
    'chess',
  ]);
});

test('a hidden completion is counted and not listed', () => {
  expect(
    listAdvancementInRange([buildScout({ requirements: { 'star.2': '2026-03-10' } })], MARCH),
  ).toMatchObject([{ requirements: [], hiddenCount: 1 }]);
});

test.each([
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisYear', '2027-01-01', '2027-03-31'],
] as const)('%s on 2027-03-31 is %s to %s', (preset, start, end) => {
  expect(getPresetRange(preset, '2027-03-31')).toEqual({ start, end });
});
