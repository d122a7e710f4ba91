import type { Activity } from '../records/types';

/** Sums in hundredths, so that floating-point error cannot leave a total just below its target. */
export function sumServiceHours(activities: readonly Activity[]): number {
  return (
    activities.reduce((sum, { serviceHours }) => sum + Math.round(serviceHours * 100), 0) / 100
  );
}

/** Nights count only outdoors. */
export function getActivityTotals(activities: readonly Activity[]) {
  const outdoorActivities = activities.filter(({ isOutdoor }) => isOutdoor);
  return {
    activityCount: activities.length,
    outdoorActivityCount: outdoorActivities.length,
    overnightActivityCount: outdoorActivities.filter(({ nightCount }) => nightCount > 0).length,
    nightCount: outdoorActivities.reduce((sum, { nightCount }) => sum + nightCount, 0),
    serviceHours: sumServiceHours(activities),
    conservationHours: sumServiceHours(activities.filter(({ isConservation }) => isConservation)),
  };
}
