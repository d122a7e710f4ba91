import { listAttendedActivities } from '../activities/attendance';
import type { ScoutRecords, Troop } from '../records/troop';
import { excludeBeforeJoining } from './activityCounts';
import type { Counter } from './counters';

const REQUIRED_NIGHT_COUNT = 20;
const MIN_LONG_TERM_NIGHT_COUNT = 5;
const LONGEST_CAMP_MAX_NIGHT_COUNT = 6;
const OTHER_LONG_TERM_NIGHT_COUNT = 2;

export function listCampouts(records: ScoutRecords, activityById: Troop['activityById']) {
  return listAttendedActivities(records, activityById).filter(
    ({ isOutdoor, nightCount }) => isOutdoor && nightCount > 0,
  );
}

/** The nights toward Camping 9a. One long-term camp counts for up to 6 nights, and each other for 2. */
export function getCampingCounter(
  records: ScoutRecords,
  activityById: Troop['activityById'],
): Counter {
  const [longestNightCount = 0, ...otherNightCounts] = excludeBeforeJoining(
    listCampouts(records, activityById),
    records.scout,
  )
    .map(({ nightCount }) => nightCount)
    .sort((first, second) => second - first);
  const actual = otherNightCounts.reduce(
    (sum, count) =>
      sum + (count >= MIN_LONG_TERM_NIGHT_COUNT ? OTHER_LONG_TERM_NIGHT_COUNT : count),
    Math.min(longestNightCount, LONGEST_CAMP_MAX_NIGHT_COUNT),
  );
  return { unit: 'nights', actual, target: REQUIRED_NIGHT_COUNT };
}
