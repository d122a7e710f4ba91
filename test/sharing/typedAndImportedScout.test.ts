// A parent types a scout whom the leader has imported from Scoutbook.
import { randomUUID } from 'node:crypto';
import { planBackfillRemoval } from '@/domain/advancement/rankBackfill';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { applyChanges, EMPTY_TROOP, type Troop } from '@/domain/records/troop';
import { planScoutCreation } from '@/domain/scouts/scoutChanges';
import { createScoutFormSchema, getScoutFormDefaults } from '@/domain/scouts/scoutForm';
import { NOW, TODAY } from '../builders';
import { readFixture } from '../imports/csvText';
import { getOnlyScout, importText } from '../imports/importText';
import { shareTroop } from './shareTroop';

const typedValues = createScoutFormSchema(TODAY, []).parse({
  ...getScoutFormDefaults(undefined),
  firstName: 'Tavi',
  memberId: '0900000001',
  notes: 'Asthma',
  earnedRankCode: 'tenderfoot',
  earnedRankDate: '2026-12-15',
});
const parentTroop = applyChanges(
  EMPTY_TROOP,
  planScoutCreation(EMPTY_TROOP, typedValues, { now: NOW, createId: randomUUID }).changes,
);

const importLeaderTroop = async (troop?: Troop) =>
  (await importText(readFixture('rank_only.csv'), troop)).troop;
const getRankDate = (troop: Troop) => getRankProgress(getOnlyScout(troop)).awards.at(-1)?.awardedOn;
const removeBackfill = (troop: Troop) =>
  applyChanges(troop, planBackfillRemoval(getOnlyScout(troop), 'scout', NOW).changes);

test('the imported rank date wins over the backfilled one on both phones', async () => {
  const leaderTroop = await importLeaderTroop();

  expect(getRankDate(shareTroop(parentTroop, leaderTroop))).toBe('2025-10-07');
  expect(getRankDate(shareTroop(leaderTroop, parentTroop))).toBe('2025-10-07');
});

test('a removed backfill does not remove the leader’s completions', async () => {
  expect(getRankDate(shareTroop(removeBackfill(parentTroop), await importLeaderTroop()))).toBe(
    '2025-10-07',
  );
});

test('a removed backfill does not block an import', async () => {
  expect(getRankDate(await importLeaderTroop(removeBackfill(parentTroop)))).toBe('2025-10-07');
});
