// The parts of the path to Eagle that take a fixed time from a start that the scout chooses.
import { getBadge, getRank, type MeritBadge, type Rank } from '@/catalogue';
import { listHeldPositions } from '../activities/positionTerms';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { getRankProgress } from '../advancement/rankProgress';
import { findPartial } from '../badgeRequirements/attempts';
import { addDays, addMonths, getLaterDate, getLatestStartDate, type CalendarDate } from '../dates';
import { measurePositionTime, type PositionTime } from '../eligibility/positionTime';
import { findPreviousRankDate } from '../eligibility/tenure';
import { isExactProvenance } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';

const TIMED_BADGES = [
  { badge: getBadge('personal_management'), dayCount: 13 * 7 },
  { badge: getBadge('family_life'), dayCount: 90 },
  { badge: getBadge('personal_fitness'), dayCount: 12 * 7 },
];

/** Each runs for `dayCount` days from the completion of the one before it. */
const FITNESS_STEPS = [
  { requirementId: 'tenderfoot.6a', dayCount: 0 },
  { requirementId: 'tenderfoot.6b', dayCount: 30 },
  // The retest follows the same 30 days.
  { requirementId: 'tenderfoot.6c', dayCount: 0 },
  { requirementId: 'second_class.7a', dayCount: 4 * 7 },
  { requirementId: 'first_class.8a', dayCount: 4 * 7 },
];

interface TimedTask {
  earliestFinishDate: CalendarDate;
  /** Null when the task is under way, or has no due date. */
  latestStartDate: CalendarDate | null;
}

export interface BadgeTask extends TimedTask {
  badge: MeritBadge;
  dayCount: number;
  isStarted: boolean;
  /** True when the badge was started on an unknown date, so its days may have passed. */
  isStartDateUnknown: boolean;
}

export interface PositionTask extends TimedTask {
  rank: Rank;
  /** Null when no position is recorded since the previous rank. */
  positionTime: PositionTime | null;
  /** False when the scout has no position at all, so the months may have been served unrecorded. */
  isRecorded: boolean;
}

/** Returns the earliest date, from `today` on, with every fitness requirement through First Class complete. */
export function getFitnessFinishDate(records: ScoutRecords, today: CalendarDate): CalendarDate {
  const { completionByRequirementId } = getRankProgress(records);
  let finishDate = today;
  // Null after an inexact date, which is only an upper bound, so the next step's days may have passed.
  let startDate: CalendarDate | null = null;
  for (const { requirementId, dayCount } of FITNESS_STEPS) {
    const completion = completionByRequirementId.get(requirementId);
    if (completion) {
      startDate = isExactProvenance(completion.provenance) ? completion.completedOn : null;
    } else {
      startDate = startDate ? getLaterDate(today, addDays(startDate, dayCount)) : today;
      finishDate = getLaterDate(finishDate, startDate);
    }
  }
  return finishDate;
}

/** Returns the timed badges that are not earned. Empty once Eagle's badge requirement is complete. */
export function listBadgeTasks(
  records: ScoutRecords,
  today: CalendarDate,
  dueDate: CalendarDate | null,
): BadgeTask[] {
  if (getRankProgress(records).completionByRequirementId.has('eagle.3')) return [];
  const { awardByBadgeId } = getBadgeProgress(records);
  return TIMED_BADGES.filter(({ badge }) => !awardByBadgeId.has(badge.id)).map(
    ({ badge, dayCount }) => {
      const startedOn = findPartial(records, badge.id)?.startedOn;
      const isStarted = startedOn !== undefined;
      const isStartDateUnknown = startedOn === null;
      return {
        badge,
        dayCount,
        isStarted,
        isStartDateUnknown,
        earliestFinishDate: isStartDateUnknown ? today : addDays(startedOn ?? today, dayCount),
        latestStartDate: dueDate && !isStarted ? addDays(dueDate, -dayCount) : null,
      };
    },
  );
}

/**
 * Returns the next rank's position requirement, or null when it has none open. A later rank needs
 * no task, because its position can run alongside its time in rank.
 */
export function findPositionTask(
  records: ScoutRecords,
  today: CalendarDate,
  dueDate: CalendarDate | null,
): PositionTask | null {
  const requirement = getRankProgress(records).incompleteRequirements.find(
    ({ kind }) => kind === 'position',
  );
  if (!requirement) return null;
  const { rankCode, targets } = requirement;
  const heldPositions = listHeldPositions(records);
  // Without a date for the previous rank, every recorded term may count.
  const rankDate = findPreviousRankDate(records, rankCode) ?? heldPositions[0]?.term.startedOn;
  const positionTime = rankDate ? measurePositionTime(heldPositions, requirement, rankDate) : null;
  const task = { rank: getRank(rankCode), positionTime, isRecorded: heldPositions.length > 0 };

  if (positionTime?.status === 'sufficient')
    return { ...task, earliestFinishDate: positionTime.eligibleOn, latestStartDate: null };
  if (positionTime?.status === 'interrupted') {
    const { firstUnservedDate, missingDayCount } = positionTime;
    return {
      ...task,
      earliestFinishDate: addDays(getLaterDate(today, firstUnservedDate), missingDayCount),
      latestStartDate: dueDate && addDays(dueDate, -missingDayCount),
    };
  }
  return {
    ...task,
    earliestFinishDate: task.isRecorded ? addMonths(today, targets.monthCount) : today,
    latestStartDate: dueDate && getLatestStartDate(dueDate, targets.monthCount),
  };
}
