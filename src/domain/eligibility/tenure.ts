import { findPreviousRank, findRankRequirement, type RankCode } from '@/catalogue';
import { findRankDate, getRankProgress } from '../advancement/rankProgress';
import { addMonths, type CalendarDate } from '../dates';
import type { ScoutRecords } from '../records/troop';

/** The months required in the previous rank; 0 below Star. */
export function getTenureMonthCount(rankCode: RankCode): number {
  return findRankRequirement(rankCode, 'tenure')?.targets.monthCount ?? 0;
}

/** Returns null when the rank before `rankCode` does not exist, is not earned or has no date. */
export function findPreviousRankDate(
  records: ScoutRecords,
  rankCode: RankCode,
): CalendarDate | null {
  const previousRank = findPreviousRank(rankCode);
  return previousRank ? findRankDate(getRankProgress(records), previousRank.code) : null;
}

/** Returns the date on which the time in rank for `rankCode` is met, or null when there is none. */
export function findTenureDate(records: ScoutRecords, rankCode: RankCode): CalendarDate | null {
  const monthCount = getTenureMonthCount(rankCode);
  const startDate = findPreviousRankDate(records, rankCode);
  return startDate && monthCount > 0 ? addMonths(startDate, monthCount) : null;
}
