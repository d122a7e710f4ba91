import { getCompletionDate } from '@/domain/advancement/completions';
import { planBackfillRemoval } from '@/domain/advancement/rankBackfill';
import { getRankProgress, listRankCompletions } from '@/domain/advancement/rankProgress';
import { flattenRecords } from '@/domain/records/troop';
import { buildScout } from '../builders';
import { createPhones, DAY_MS, getScout1aDate, importRows, MAYA } from './dateScenarios';
import type { SimulatedPhone } from './SimulatedPhone';

describe('a rank that a file gave only by its date', () => {
  const removeTenderfoot = (phone: SimulatedPhone) =>
    phone.commitPlan(planBackfillRemoval(phone.getRecords(MAYA), 'tenderfoot', phone.now));

  test.each(['2025-10-07', '2026-12-01'])(
    'keeps the corrected date %s when the file is imported again',
    async (date) => {
      const { first } = createPhones();
      await importRows(first, 'Rank,Tenderfoot,10/7/2026');
      first.backfillRank(MAYA, 'tenderfoot', date);

      await importRows(first, 'Rank,Tenderfoot,10/7/2026');

      const rows = listRankCompletions(getRankProgress(first.getRecords(MAYA)), 'tenderfoot');
      expect(new Set(rows.map((row) => row.completedOn))).toEqual(new Set([date]));
    },
  );

  test('does not replace the older estimates of a rank date that a person entered', async () => {
    const { first } = createPhones();
    first.clockOffsetMs = -DAY_MS;
    first.completeItem(MAYA, { type: 'requirement', id: 'scout.7' }, '2026-12-01');
    first.backfillRank(MAYA, 'scout', '2026-12-01');
    first.clockOffsetMs = 0;

    await importRows(first, 'Rank,Scout,10/7/2026');

    expect(getScout1aDate(first)).toBe('2026-12-01');
  });

  test('is removed with its board of review, also on a phone that received it', async () => {
    const { first, second } = createPhones();
    await importRows(second, 'Rank,Tenderfoot,10/7/2026');
    first.mergeFrom(second);
    removeTenderfoot(second);

    first.mergeFrom(second);

    expect(
      getCompletionDate(first.getRecords(MAYA), { type: 'requirement', id: 'tenderfoot.11' }),
    ).toBeNull();
  });

  test('is removed without removing another phone’s exact records', async () => {
    const { first, second } = createPhones();
    first.commitChanges(
      flattenRecords([buildScout({ id: MAYA, ranks: { tenderfoot: '2025-07-22' } })]),
    );
    await importRows(second, 'Rank,Tenderfoot,10/7/2026');
    removeTenderfoot(second);

    first.mergeFrom(second);

    expect(first.getRankDates(MAYA).tenderfoot).toBe('2025-07-22');
  });
});
