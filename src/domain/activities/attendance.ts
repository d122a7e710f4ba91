import { excludeDeleted } from '../records/edits';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Activity } from '../records/types';
import { getFullRoster, type Roster } from '../scouts/roster';
import { compareStrings } from '../text';

/** The id breaks ties, so that every phone assigns the same projects to the same rank. */
function sortActivities(activities: readonly Activity[]): Activity[] {
  return excludeDeleted(activities).sort(
    (first, second) =>
      compareStrings(first.occurredOn, second.occurredOn) || compareStrings(first.id, second.id),
  );
}

/** Ascending by date. */
export function listActivities(activityById: Troop['activityById']): Activity[] {
  return sortActivities([...activityById.values()]);
}

/** Ascending by date. */
export function listAttendedActivities(
  records: ScoutRecords,
  activityById: Troop['activityById'],
): Activity[] {
  return sortActivities(
    excludeDeleted(records.attendances).flatMap(
      ({ activityId }) => activityById.get(activityId) ?? [],
    ),
  );
}

export function hasAttended(records: ScoutRecords, activityId: string): boolean {
  return records.attendances.some((row) => row.activityId === activityId && !row.deleted);
}

export function listAttendeeIds(troop: Troop, activityId: string): string[] {
  return getFullRoster(troop)
    .filter((records) => hasAttended(records, activityId))
    .map(({ scout }) => scout.id);
}

export function countAttendeesByActivityId(roster: Roster): Map<string, number> {
  const countByActivityId = new Map<string, number>();
  for (const { activityId } of roster.flatMap((records) => excludeDeleted(records.attendances))) {
    countByActivityId.set(activityId, (countByActivityId.get(activityId) ?? 0) + 1);
  }
  return countByActivityId;
}
