import type { Requirement } from '@/catalogue';
import { getActivityTotals } from '../activities/activityTotals';
import type { Activity, Scout } from '../records/types';
import type { Counter } from './counters';

export function excludeBeforeJoining(
  activities: readonly Activity[],
  { joinDate }: Scout,
): Activity[] {
  return activities.filter(({ occurredOn }) => joinDate === null || occurredOn >= joinDate);
}

export function getActivityCounters(
  activities: readonly Activity[],
  { targets }: Requirement,
): Counter[] {
  const totals = getActivityTotals(activities);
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
