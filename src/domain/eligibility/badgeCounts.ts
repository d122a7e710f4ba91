import { EAGLE_SLOTS, getRequirement, type RankCode, type Requirement } from '@/catalogue';
import type { BadgeAward } from '../advancement/badgeProgress';
import type { Counter } from './counters';

const EAGLE_BADGE_COUNT = getRequirement('eagle.3').targets.badgeCount;
export const EAGLE_ELECTIVE_COUNT = EAGLE_BADGE_COUNT - EAGLE_SLOTS.length;

/** The earliest badge of a slot fills it, and every other badge is an elective. `awards` ascends by date. */
export function splitEagleAwards(awards: readonly BadgeAward[]) {
  const slotAwards = EAGLE_SLOTS.flatMap(
    (slot) => awards.find(({ badge }) => slot.badges.includes(badge)) ?? [],
  );
  return { slotAwards, electiveAwards: awards.filter((award) => !slotAwards.includes(award)) };
}

/** Star and Life count every required badge. Eagle counts one per slot. */
function countRequiredBadges(awards: readonly BadgeAward[], rankCode: RankCode): number {
  if (rankCode === 'eagle') return splitEagleAwards(awards).slotAwards.length;
  return awards.filter(({ badge }) => badge.required).length;
}

export function getBadgeCounters(
  awards: readonly BadgeAward[],
  { rankCode, targets }: Requirement,
): Counter[] {
  return [
    { unit: 'badges', actual: awards.length, target: targets.badgeCount },
    {
      unit: 'requiredBadges',
      actual: countRequiredBadges(awards, rankCode),
      target: targets.requiredBadgeCount,
    },
  ];
}

const BADGES_PER_PALM = 5;
const PALM_CYCLE = ['bronze', 'gold', 'silver'] as const;

/** The first Palm has `ordinal` 1. */
export function getPalmColor(ordinal: number) {
  return PALM_CYCLE[(ordinal - 1) % PALM_CYCLE.length] ?? PALM_CYCLE[0];
}

/** Returns the Palms that an Eagle Scout with `badgeCount` badges qualifies for, in order. */
export function getPalmProgress(badgeCount: number) {
  const palmCount = Math.max(0, Math.floor((badgeCount - EAGLE_BADGE_COUNT) / BADGES_PER_PALM));
  return {
    palms: Array.from({ length: palmCount }, (_, index) => getPalmColor(index + 1)),
    nextPalm: getPalmColor(palmCount + 1),
    missingBadgeCount: EAGLE_BADGE_COUNT + (palmCount + 1) * BADGES_PER_PALM - badgeCount,
  };
}
