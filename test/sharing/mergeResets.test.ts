import { planBackfillRemoval } from '@/domain/advancement/rankBackfill';
import {
  createPhones,
  DAY_MS,
  getScout1aDate,
  importRows,
  MAYA,
  SCOUT_1A,
  shareBothWays,
} from './dateScenarios';

describe('an item that was reset here', () => {
  test('a corrected file restores a removed rank', async () => {
    const { first } = createPhones();
    await importRows(first, 'Rank,Tenderfoot,10/7/2026');
    first.commitPlan(planBackfillRemoval(first.getRecords(MAYA), 'scout', first.now));

    await importRows(first, 'Rank,Tenderfoot,10/7/2025');

    expect(first.getRankDates(MAYA).tenderfoot).toBe('2025-10-07');
  });

  test('does not block a rank that a file reports', async () => {
    const { first } = createPhones();
    first.completeItem(MAYA, SCOUT_1A);
    first.resetItem(MAYA, SCOUT_1A);

    await importRows(first, 'Rank,Scout,12/1/2026');

    expect(first.getRankDates(MAYA)).toEqual({ scout: '2026-12-01' });
  });

  test('stays reset when a file has only the older date', async () => {
    const { first } = createPhones();
    first.completeItem(MAYA, SCOUT_1A);
    first.resetItem(MAYA, SCOUT_1A);

    await importRows(first, 'Scout Rank Requirement,1a,12/1/2026');

    expect(getScout1aDate(first)).toBeNull();
  });

  test('does not remove a later completion that another phone imported', async () => {
    const { first, second } = createPhones();
    second.clockOffsetMs = -60 * DAY_MS;
    second.completeItem(MAYA, SCOUT_1A, '2026-11-01');
    second.resetItem(MAYA, SCOUT_1A);
    await importRows(first, 'Scout Rank Requirement,1a,12/1/2026');

    first.mergeFrom(second);

    expect(getScout1aDate(first)).toBe('2026-12-01');
  });
});

describe('the reset of a mistaken sign-off', () => {
  test('keeps a sign-off that another phone made with a different date', () => {
    const { first, second } = createPhones();
    first.completeItem(MAYA, SCOUT_1A, '2026-11-01');
    second.completeItem(MAYA, SCOUT_1A);
    second.resetItem(MAYA, SCOUT_1A);

    expect(shareBothWays(first, second).map(getScout1aDate)).toEqual(['2026-11-01', '2026-11-01']);
  });

  test('restores the date that the mistake had replaced on another phone', () => {
    const { first, second } = createPhones();
    first.completeItem(MAYA, SCOUT_1A, '2026-11-01');
    second.completeItem(MAYA, SCOUT_1A);
    first.mergeFrom(second);
    second.resetItem(MAYA, SCOUT_1A);

    expect(shareBothWays(first, second).map(getScout1aDate)).toEqual(['2026-11-01', '2026-11-01']);
  });

  test('keeps a rank that another phone entered as already earned', () => {
    const { first, second } = createPhones();
    first.backfillRank(MAYA, 'tenderfoot', '2026-06-01');
    second.completeItem(MAYA, SCOUT_1A);
    second.resetItem(MAYA, SCOUT_1A);

    first.mergeFrom(second);

    expect(first.getRankDates(MAYA).tenderfoot).toBe('2026-06-01');
  });

  test.each(['first', 'second'] as const)(
    'reaches the other phone after %s changed its date',
    (name) => {
      const phones = createPhones();
      const { first, second } = phones;
      first.completeItem(MAYA, SCOUT_1A);
      second.mergeFrom(first);
      phones[name].completeItem(MAYA, SCOUT_1A, '2026-11-01');
      second.resetItem(MAYA, SCOUT_1A);

      expect(shareBothWays(first, second).map(getScout1aDate)).toEqual([null, null]);
    },
  );
});

test('a reset reaches a phone that has the estimate which an import had replaced', async () => {
  const { first, second } = createPhones();
  first.backfillRank(MAYA, 'scout', '2026-06-01');
  second.mergeFrom(first);
  await importRows(first, 'Scout Rank Requirement,1a,5/1/2025');
  first.resetItem(MAYA, SCOUT_1A);

  expect(shareBothWays(first, second).map(getScout1aDate)).toEqual([null, null]);
});
