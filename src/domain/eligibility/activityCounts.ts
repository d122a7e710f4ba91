import { getRequirement, type Requirement } from '@/catalogue';
import { getActivityTotals, sumServiceHours } from '../activities/activityTotals';
import type { ScoutRecords } from '../records/troop';
import type { Activity, Scout } from '../records/types';
import type { Counter } from './counters';
import { findPreviousRankDate } from './tenure';

const TENDERFOOT_HOURS = getRequirement('tenderfoot.7b').targets.serviceHours;
const SECOND_CLASS_HOURS = getRequirement('second_class.8e').targets.serviceHours;

export function excludeBeforeJoining(
  activities: readonly Activity[],
  { joinDate }: Scout,
): Activity[] {
  return activities.filter(({ occurredOn }) => joinDate === null || occurredOn >= joinDate);
}

export function getActivityCounters(
  { scout }: ScoutRecords,
  activities: readonly Activity[],
  { targets }: Requirement,
): Counter[] {
  const totals = getActivityTotals(excludeBeforeJoining(activities, scout));
  const counters: Counter[] = [
    { unit: 'nights', actual: totals.nightCount, target: targets.nightCount },
    { unit: 'activities', actual: totals.activityCount, target: targets.activityCount },
    {
      unit: 'outdoorActivities',
      actual: totals.outdoorActivityCount,
      target: targets.outdoorActivityCount,
    },
    {
      unit: 'overnightActivities',
      actual: totals.overnightActivityCount,
      target: targets.overnightActivityCount,
    },
  ];
  return counters.filter(({ target }) => target > 0);
}

/** Whole activities cover the hours of the two lower ranks; only later ones count for First Class. */
function listFirstClassService(activities: readonly Activity[]): Activity[] {
  const usedActivities: Activity[] = [];
  for (const activity of activities) {
    if (sumServiceHours(usedActivities) >= TENDERFOOT_HOURS + SECOND_CLASS_HOURS) break;
    usedActivities.push(activity);
  }
  return activities.slice(usedActivities.length);
}

function listCountedService(
  records: ScoutRecords,
  activities: readonly Activity[],
  { rankCode }: Requirement,
): Activity[] {
  const projects = activities.filter(({ serviceHours }) => serviceHours > 0);
  if (rankCode === 'tenderfoot' || rankCode === 'second_class') return projects;
  if (rankCode === 'first_class') return listFirstClassService(projects);
  const startDate = findPreviousRankDate(records, rankCode);
  return projects.filter(({ occurredOn }) => startDate !== null && occurredOn >= startDate);
}

/** `activities` must be in ascending date order. */
export function getServiceCounters(
  records: ScoutRecords,
  activities: readonly Activity[],
  requirement: Requirement,
): Counter[] {
  const { rankCode, targets } = requirement;
  const totals = getActivityTotals(listCountedService(records, activities, requirement));
  const usedHours = rankCode === 'second_class' ? TENDERFOOT_HOURS : 0;
  const counters: Counter[] = [
    {
      unit: 'serviceHours',
      actual: Math.max(0, totals.serviceHours - usedHours),
      target: targets.serviceHours,
    },
    {
      unit: 'conservationHours',
      actual: totals.conservationHours,
      target: targets.conservationHours,
    },
  ];
  return counters.filter(({ target }) => target > 0);
}
