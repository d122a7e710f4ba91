import { getRankRequirements } from '@/catalogue';
import { buildScout, mapIdsToDate } from '@test/builders';
import type { ScoutRecords } from '../records/troop';
import { listCompletionWarnings } from './completionWarnings';

const listWarnings = (records: ScoutRecords, id: string, date: string) =>
  listCompletionWarnings(records, [{ type: 'requirement', id }], date);

describe('with First Class on 2026-01-15 and six badges on 2026-06-01', () => {
  const records = buildScout({
    ranks: { first_class: '2026-01-15' },
    badges: mapIdsToDate(
      ['swimming', 'cycling', 'first_aid', 'cooking', 'art', 'chess'],
      '2026-06-01',
    ),
  });

  test.each([
    ['2026-05-14', ['rankTooSoon', 'badgeCount']],
    ['2026-05-15', ['badgeCount']],
    ['2026-06-01', []],
  ])('a Star board on %s has the warnings %j', (date, expectedTypes) => {
    expect(listWarnings(records, 'star.8', date).map(({ type }) => type)).toEqual(expectedTypes);
  });

  test('a requirement dated after its rank warns that the rank date moves', () => {
    expect(listWarnings(records, 'first_class.1a', '2026-02-01')).toMatchObject([
      { type: 'rankDate', previousDate: '2026-01-15', resultingDate: '2026-02-01' },
    ]);
  });

  test('a requirement dated before its rank has no warning', () => {
    expect(listWarnings(records, 'first_class.1a', '2025-12-01')).toEqual([]);
  });
});

test('a missing requirement dated after the final review warns that the rank date moves', () => {
  const completedIds = getRankRequirements('scout')
    .slice(1)
    .map(({ id }) => id);
  const records = buildScout({ requirements: mapIdsToDate(completedIds, '2026-01-15') });

  expect(listWarnings(records, 'scout.1a', '2026-09-01')).toMatchObject([
    { type: 'rankDate', previousDate: '2026-01-15' },
  ]);
});
