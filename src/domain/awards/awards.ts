import { findRequirement } from '@/catalogue';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { findRankAward, getRankProgress } from '../advancement/rankProgress';
import { groupBy } from '../arrays';
import type { CalendarDate } from '../dates';
import { getPalmProgress } from '../eligibility/badgeCounts';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import type { AwardStep } from '../records/types';

export const AWARD_TYPES = ['rank', 'badge', 'palm'] as const satisfies AwardStep['awardType'][];

export type AwardItem = Pick<AwardStep, 'awardType' | 'awardId'>;

interface EarnedItem extends AwardItem {
  /** Null when the date is unknown. */
  earnedOn: CalendarDate | null;
  /** True when only a higher rank or a roster implies the award. Its steps default to complete. */
  isImplied: boolean;
  palmColor?: ReturnType<typeof getPalmProgress>['nextPalm'];
}

/** A rank, merit badge or Eagle Palm that one scout has earned. */
export interface Award extends EarnedItem {
  /** Unique within the troop. */
  key: string;
  records: ScoutRecords;
  /** The award's stored steps, tombstones included. */
  stepRows: readonly AwardStep[];
}

function listEarnedRanks(records: ScoutRecords): EarnedItem[] {
  const impliedRankCodes = new Set(
    records.requirementCompletions
      .filter(({ provenance, deleted }) => provenance === 'implied' && !deleted)
      .map(({ requirementId }) => findRequirement(requirementId)?.rankCode),
  );
  return getRankProgress(records).awards.map(({ rank, awardedOn, dateStatus }) => ({
    awardType: 'rank',
    awardId: rank.code,
    earnedOn: dateStatus === 'unknown' ? null : awardedOn,
    isImplied: impliedRankCodes.has(rank.code),
  }));
}

function listEarnedBadges(records: ScoutRecords): EarnedItem[] {
  return getBadgeProgress(records).awards.map(({ badge, earnedOn }) => ({
    awardType: 'badge',
    awardId: badge.id,
    earnedOn,
    isImplied: false,
  }));
}

/** A Palm's id is its ordinal, and its date is the later of the Eagle date and that of its fifth badge. */
function listEarnedPalms(records: ScoutRecords): EarnedItem[] {
  const eagleAward = findRankAward(getRankProgress(records), 'eagle');
  if (!eagleAward) return [];
  const eagleDate = eagleAward.dateStatus === 'unknown' ? null : eagleAward.awardedOn;
  const palms: EarnedItem[] = [];
  for (const [index, badgeAward] of getBadgeProgress(records).awards.entries()) {
    const palmColor = getPalmProgress(index + 1).palms[palms.length];
    if (!palmColor) continue;
    const earnedOn = badgeAward.earnedOn > eagleAward.awardedOn ? badgeAward.earnedOn : eagleDate;
    const awardId = String(palms.length + 1);
    palms.push({ awardType: 'palm', awardId, earnedOn, isImplied: earnedOn === null, palmColor });
  }
  return palms;
}

/** Ranks, then badges, then Palms, each in the order earned. */
export const listAwards = memoizeByReference((records: ScoutRecords): readonly Award[] => {
  const rowsByAwardId = groupBy(records.awardSteps, (row) => row.awardId);
  return [
    ...listEarnedRanks(records),
    ...listEarnedBadges(records),
    ...listEarnedPalms(records),
  ].map((item) => ({
    ...item,
    key: `${records.scout.id}:${item.awardType}:${item.awardId}`,
    records,
    stepRows:
      rowsByAwardId.get(item.awardId)?.filter((row) => row.awardType === item.awardType) ?? [],
  }));
});

export function filterByType(awards: readonly Award[], awardType: Award['awardType']): Award[] {
  return awards.filter((award) => award.awardType === awardType);
}
