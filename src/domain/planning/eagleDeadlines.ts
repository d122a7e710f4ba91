import { getBadge, getRank, RANKS, type MeritBadge, type Rank } from '@/catalogue';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { getUnearnedStartByBadgeId } from '../advancement/badgeStarts';
import { findRankAward, getRankProgress } from '../advancement/rankProgress';
import { addDays, addMonths, type CalendarDate } from '../dates';
import { getTenureMonthCount } from '../eligibility/tenure';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import { compareStrings } from '../text';

const AGE_LIMIT_MONTH_COUNT = 18 * 12;
const BOARD_EXTENSION_MONTH_COUNT = 24;

export const MILESTONE_RANKS = RANKS.filter(({ order }) => order >= getRank('first_class').order);

/** Required badges that take a fixed minimum time. */
export const TIMED_BADGES = [
  { badge: getBadge('personal_management'), dayCount: 13 * 7 },
  { badge: getBadge('family_life'), dayCount: 90 },
  { badge: getBadge('personal_fitness'), dayCount: 12 * 7 },
];

export type Deadline = { date: CalendarDate } & (
  { type: 'rank'; rank: Rank } | { type: 'badgeStart'; badge: MeritBadge } | { type: 'eagleBoard' }
);

export function getEighteenthBirthday(birthDate: CalendarDate): CalendarDate {
  return addMonths(birthDate, AGE_LIMIT_MONTH_COUNT);
}

export function isAwaitingEagleBoard(records: ScoutRecords): boolean {
  const { nextRank, incompleteRequirements } = getRankProgress(records);
  return (
    nextRank?.code === 'eagle' &&
    incompleteRequirements.every(({ kind }) => kind === 'board_of_review')
  );
}

function countMonthsToEagle(rank: Rank): number {
  return RANKS.slice(rank.order).reduce((count, { code }) => count + getTenureMonthCount(code), 0);
}

function listRankDeadlines(
  records: ScoutRecords,
  birthday: CalendarDate,
  lastDay: CalendarDate,
): Deadline[] {
  if (isAwaitingEagleBoard(records)) {
    return [{ type: 'eagleBoard', date: addMonths(birthday, BOARD_EXTENSION_MONTH_COUNT) }];
  }
  const unearnedRanks = MILESTONE_RANKS.filter(
    ({ code }) => !findRankAward(getRankProgress(records), code),
  );
  return unearnedRanks.map((rank) => ({
    type: 'rank',
    rank,
    date: addMonths(lastDay, -countMonthsToEagle(rank)),
  }));
}

/** A badge that is earned, or was started in time, has no start-by date. */
function listBadgeDeadlines(records: ScoutRecords, lastDay: CalendarDate): Deadline[] {
  const { awardByBadgeId } = getBadgeProgress(records);
  const unearnedBadges = TIMED_BADGES.filter(({ badge }) => !awardByBadgeId.has(badge.id));
  return unearnedBadges.flatMap<Deadline>(({ badge, dayCount }) => {
    const date = addDays(lastDay, -dayCount);
    const start = getUnearnedStartByBadgeId(records).get(badge.id);
    return start && start.startedOn <= date ? [] : { type: 'badgeStart', badge, date };
  });
}

/** Ascending by date. Empty for an Eagle Scout and for a scout without a birth date. */
export const listDeadlines = memoizeByReference((records: ScoutRecords): readonly Deadline[] => {
  if (records.scout.birthDate === null || getRankProgress(records).nextRank === null) return [];
  const birthday = getEighteenthBirthday(records.scout.birthDate);
  const lastDay = addDays(birthday, -1);
  const deadlines = [
    ...listRankDeadlines(records, birthday, lastDay),
    ...listBadgeDeadlines(records, lastDay),
  ];
  return deadlines.sort((first, second) => compareStrings(first.date, second.date));
});
