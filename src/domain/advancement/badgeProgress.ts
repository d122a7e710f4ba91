import {
  EAGLE_SLOTS,
  findBadge,
  getAlternativeBadges,
  type EagleSlot,
  type MeritBadge,
} from '@/catalogue';
import type { CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import { compareStrings } from '../text';

export interface BadgeAward {
  badge: MeritBadge;
  earnedOn: CalendarDate;
}

export interface BadgeProgress {
  /** Earned badges that this catalogue knows, earliest first. */
  awards: readonly BadgeAward[];
  awardByBadgeId: ReadonlyMap<string, BadgeAward>;
  /** The Eagle-required slots that no earned badge fills. */
  unfilledSlots: readonly EagleSlot[];
  filledSlotCount: number;
}

export const getBadgeProgress = memoizeByReference((records: ScoutRecords): BadgeProgress => {
  const awardByBadgeId = new Map<string, BadgeAward>();
  for (const { badgeId, earnedOn, deleted } of records.badgesEarned) {
    const badge = findBadge(badgeId);
    if (badge && !deleted) awardByBadgeId.set(badgeId, { badge, earnedOn });
  }
  const awards = [...awardByBadgeId.values()].sort(
    (first, second) =>
      compareStrings(first.earnedOn, second.earnedOn) ||
      compareStrings(first.badge.id, second.badge.id),
  );
  const unfilledSlots = EAGLE_SLOTS.filter(
    (slot) => !slot.badges.some(({ id }) => awardByBadgeId.has(id)),
  );
  return {
    awards,
    awardByBadgeId,
    unfilledSlots,
    filledSlotCount: EAGLE_SLOTS.length - unfilledSlots.length,
  };
});

/** `satisfied` is a required badge whose alternative is earned. */
export type BadgeStatus = 'earned' | 'required' | 'satisfied' | 'elective';

export function getBadgeStatus({ awardByBadgeId }: BadgeProgress, badge: MeritBadge): BadgeStatus {
  if (awardByBadgeId.has(badge.id)) return 'earned';
  if (!badge.required) return 'elective';
  return getAlternativeBadges(badge).some(({ id }) => awardByBadgeId.has(id))
    ? 'satisfied'
    : 'required';
}
