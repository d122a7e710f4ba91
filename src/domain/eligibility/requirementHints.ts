import type { Requirement } from '@/catalogue';
import { listAttendedActivities } from '../activities/attendance';
import { getBadgeProgress } from '../advancement/badgeProgress';
import type { RuleContext } from '../advancement/ruleContext';
import type { CalendarDate } from '../dates';
import type { ScoutRecords } from '../records/troop';
import { getActivityCounters, getServiceCounters } from './activityCounts';
import { getBadgeCounters } from './badgeCounts';
import { areCountersMet, type Counter } from './counters';
import { findPositionTime, type PositionTime } from './positionTime';
import { findTenureDate } from './tenure';

export type RequirementHint = { isMet: boolean } & (
  | { type: 'tenure'; eligibleOn: CalendarDate }
  | { type: 'counters'; counters: Counter[] }
  | { type: 'position'; positionTime: PositionTime }
);

function createCounterHint(counters: Counter[]): RequirementHint {
  return { type: 'counters', counters, isMet: areCountersMet(counters) };
}

/** Returns null when `requirement` is not measurable, or the scout has no records that measure it. */
export function findRequirementHint(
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
      const getCounters = requirement.kind === 'service' ? getServiceCounters : getActivityCounters;
      return activities.length > 0
        ? createCounterHint(getCounters(records, activities, requirement))
        : null;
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
