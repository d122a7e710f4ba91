import { getRank, type Rank, type Requirement } from '@/catalogue';
import { listAttendedActivities } from '../activities/attendance';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { getRankProgress } from '../advancement/rankProgress';
import type { RuleContext } from '../advancement/ruleContext';
import type { CalendarDate } from '../dates';
import type { ScoutRecords } from '../records/troop';
import { excludeBeforeJoining, getActivityCounters } from './activityCounts';
import { getBadgeCounters } from './badgeCounts';
import { areCountersMet, type Counter } from './counters';
import { findPositionTime, type PositionTime } from './positionTime';
import { isRankDateIssue, listCompletionIssues } from './recordChecks/recordIssues';
import { getServiceCounters } from './serviceHours';
import { findTenureDate, getTenureMonthCount } from './tenure';

export type RequirementHint = { isMet: boolean } & (
  | { type: 'tenure'; eligibleOn: CalendarDate }
  /** `excludedCount` counts the activities that precede the join date. */
  | { type: 'counters'; counters: Counter[]; excludedCount: number }
  | { type: 'position'; positionTime: PositionTime }
  /** The requirement counts from the date of `rank`, which is unknown or fails a record check. */
  | { type: 'unknownRankDate' | 'invalidRankDate'; rank: Rank }
);

const KINDS_COUNTED_FROM_RANK_DATE: readonly Requirement['kind'][] = [
  'tenure',
  'position',
  'service',
];

function createCounterHint(counters: Counter[], excludedCount = 0): RequirementHint {
  return { type: 'counters', counters, excludedCount, isMet: areCountersMet(counters) };
}

function findRankDateHint(
  records: ScoutRecords,
  { rankCode, kind }: Requirement,
): RequirementHint | null {
  if (!KINDS_COUNTED_FROM_RANK_DATE.includes(kind) || getTenureMonthCount(rankCode) === 0)
    return null;
  const previousAward = getRankProgress(records).awards[getRank(rankCode).order - 2];
  if (!previousAward) return null;
  const { rank, dateStatus } = previousAward;
  if (dateStatus === 'unknown') return { type: 'unknownRankDate', rank, isMet: false };
  return listCompletionIssues(records).some((issue) => isRankDateIssue(issue, rank))
    ? { type: 'invalidRankDate', rank, isMet: false }
    : null;
}

function measureRequirement(
  records: ScoutRecords,
  requirement: Requirement,
  { today, activityById }: RuleContext,
): RequirementHint | null {
  switch (requirement.kind) {
    case 'tenure': {
      const eligibleOn = findTenureDate(records, requirement.rankCode);
      return eligibleOn ? { type: 'tenure', eligibleOn, isMet: eligibleOn <= today } : null;
    }
    case 'badges':
      return createCounterHint(getBadgeCounters(getBadgeProgress(records).awards, requirement));
    case 'activities':
    case 'service': {
      const activities = listAttendedActivities(records, activityById);
      if (activities.length === 0) return null;
      if (requirement.kind === 'service')
        return createCounterHint(getServiceCounters(records, activities, requirement));
      const countedActivities = excludeBeforeJoining(activities, records.scout);
      return createCounterHint(
        getActivityCounters(countedActivities, requirement),
        activities.length - countedActivities.length,
      );
    }
    case 'position': {
      const positionTime = findPositionTime(records, requirement);
      const isMet = positionTime?.status === 'sufficient' && positionTime.eligibleOn <= today;
      return positionTime && { type: 'position', positionTime, isMet };
    }
    default:
      return null;
  }
}

/** Returns null when `requirement` is not measurable, or the scout has no records that measure it. */
export function findRequirementHint(
  records: ScoutRecords,
  requirement: Requirement,
  context: RuleContext,
): RequirementHint | null {
  const rankDateHint = findRankDateHint(records, requirement);
  if (rankDateHint?.type === 'unknownRankDate') return rankDateHint;
  const hint = measureRequirement(records, requirement, context);
  // A requirement is never reported as met from a date that fails a record check.
  return hint?.isMet ? (rankDateHint ?? hint) : hint;
}
