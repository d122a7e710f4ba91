import { MERIT_BADGES, RANKS } from '@/catalogue';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { getRankProgress } from '../advancement/rankProgress';
import { groupBy } from '../arrays';
import type { CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { excludeDeleted, upsertItemRecord } from '../records/edits';
import { getScoutRecords, type ScoutRecords, type Troop } from '../records/troop';
import type { AwardStep, WritePlan } from '../records/types';

/** A rank or badge that is earned and not yet presented. */
export interface PendingAward extends Pick<AwardStep, 'scoutId' | 'awardId'> {
  awardType: 'rank' | 'badge';
  name: string;
  earnedOn: CalendarDate;
}

export function getAwardKey({ scoutId, awardType, awardId }: PendingAward | AwardStep): string {
  return `${scoutId}:${awardType}:${awardId}`;
}

/** Ranks first, then badges, each in the order earned. */
export const listPendingAwards = memoizeByReference(
  (records: ScoutRecords): readonly PendingAward[] => {
    const scoutId = records.scout.id;
    const presentedKeys = new Set(
      excludeDeleted(records.awardSteps)
        .filter(({ step }) => step === 'presentation')
        .map(getAwardKey),
    );
    const rankAwards = getRankProgress(records).awards.map(({ rank, awardedOn }): PendingAward => ({
      scoutId,
      awardType: 'rank',
      awardId: rank.code,
      name: rank.title,
      earnedOn: awardedOn,
    }));
    const badgeAwards = getBadgeProgress(records).awards.map(
      ({ badge, earnedOn }): PendingAward => ({
        scoutId,
        awardType: 'badge',
        awardId: badge.id,
        name: badge.name,
        earnedOn,
      }),
    );
    return [...rankAwards, ...badgeAwards].filter(
      (award) => !presentedKeys.has(getAwardKey(award)),
    );
  },
);

/** Returns the quantity of each rank and badge among `awards`, in catalogue order. */
export function countAwardQuantities(awards: readonly PendingAward[]) {
  const awardsByItem = groupBy(awards, ({ awardType, awardId }) => `${awardType}:${awardId}`);
  const getQuantity = (itemKey: string) => awardsByItem.get(itemKey)?.length ?? 0;
  return {
    ranks: RANKS.map((rank) => ({ rank, quantity: getQuantity(`rank:${rank.code}`) })).filter(
      ({ quantity }) => quantity > 0,
    ),
    badges: MERIT_BADGES.map((badge) => ({
      badge,
      quantity: getQuantity(`badge:${badge.id}`),
    })).filter(({ quantity }) => quantity > 0),
  };
}

export function planPresentations(
  troop: Troop,
  awards: readonly PendingAward[],
  presentedOn: CalendarDate,
  now: string,
): WritePlan {
  const awardSteps = awards.map(({ scoutId, awardType, awardId }) =>
    upsertItemRecord(
      'awardSteps',
      getScoutRecords(troop, scoutId),
      { awardType, awardId, step: 'presentation', completedOn: presentedOn, provenance: 'entered' },
      now,
    ),
  );
  return { changes: { awardSteps } };
}
