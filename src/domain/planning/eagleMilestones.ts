import { findRankRequirement, type Rank } from '@/catalogue';
import { findRankAward, getRankProgress } from '../advancement/rankProgress';
import { addDays, addMonths, getLaterDate, type CalendarDate } from '../dates';
import { findPositionTime } from '../eligibility/positionTime';
import { getTenureMonthCount } from '../eligibility/tenure';
import type { ScoutRecords } from '../records/troop';
import { getEighteenthBirthday, isAwaitingEagleBoard, MILESTONE_RANKS } from './eagleDeadlines';

export interface Milestone {
  rank: Rank;
  isEarned: boolean;
  /** The date of the award when `isEarned`, and otherwise the earliest possible date. */
  date: CalendarDate;
}

/** Returns `today` unless a recorded position leaves the position requirement of `rank` unmet. */
function getEarliestPositionDate(
  records: ScoutRecords,
  rank: Rank,
  today: CalendarDate,
): CalendarDate {
  const requirement = findRankRequirement(rank.code, 'position');
  if (!requirement || !getRankProgress(records).incompleteRequirements.includes(requirement))
    return today;
  const positionTime = findPositionTime(records, requirement);
  if (positionTime?.status === 'sufficient') return positionTime.eligibleOn;
  return positionTime?.status === 'interrupted'
    ? addDays(today, positionTime.missingDayCount)
    : today;
}

export function listMilestones(records: ScoutRecords, today: CalendarDate): Milestone[] {
  const milestones: Milestone[] = [];
  for (const rank of MILESTONE_RANKS) {
    const award = findRankAward(getRankProgress(records), rank.code);
    const tenureDate = addMonths(milestones.at(-1)?.date ?? today, getTenureMonthCount(rank.code));
    const earliestDate = [today, tenureDate, getEarliestPositionDate(records, rank, today)].reduce(
      getLaterDate,
    );
    milestones.push({
      rank,
      isEarned: award !== undefined,
      date: award?.awardedOn ?? earliestDate,
    });
  }
  return milestones;
}

/** Sources differ by one day on the age limit, so a finish on the birthday itself is not too late. */
export function isEagleDeadlineMissed(records: ScoutRecords, today: CalendarDate): boolean {
  const { birthDate } = records.scout;
  if (birthDate === null || isAwaitingEagleBoard(records)) return false;
  const birthday = getEighteenthBirthday(birthDate);
  return listMilestones(records, today).some(({ isEarned, date }) => !isEarned && date > birthday);
}
