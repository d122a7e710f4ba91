import type { BadgeRequirement } from '@/catalogue';
import { getCampingCounter } from '../eligibility/campingNights';
import type { Counter } from '../eligibility/counters';
import type { ScoutRecords, Troop } from '../records/troop';

/** Returns what the activity log counts toward `requirement`. Only Camping 9a has a count. */
export function findRequirementCounter(
  records: ScoutRecords,
  badgeId: string,
  requirement: BadgeRequirement,
  activityById: Troop['activityById'],
): Counter | undefined {
  const isCampingNights = badgeId === 'camping' && requirement.path === '9.a';
  return isCampingNights ? getCampingCounter(records, activityById) : undefined;
}
