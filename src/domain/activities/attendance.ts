import { memoizeByReference } from '../memoize';
import { excludeDeleted } from '../records/edits';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Activity, Attendance } from '../records/types';
import { getFullRoster, type Roster } from '../scouts/roster';
import { compareStrings } from '../text';

export type ActivityAmounts = Pick<Activity, 'nightCount' | 'serviceHours'>;

/** One scout's own nights and hours. A null amount means the activity's amount. */
export type AttendanceAmounts = Pick<Attendance, keyof ActivityAmounts>;

/** The id breaks ties, so that every phone assigns the same projects to the same rank. */
function sortActivities(activities: readonly Activity[]): Activity[] {
  return excludeDeleted(activities).sort(
    (first, second) =>
      compareStrings(first.occurredOn, second.occurredOn) || compareStrings(first.id, second.id),
  );
}

/** Meetings and outings, ascending by date. */
export const listActivities = memoizeByReference(
  (activityById: Troop['activityById']): readonly Activity[] =>
    sortActivities([...activityById.values()]),
);

export function hasOwnAmounts({ nightCount, serviceHours }: AttendanceAmounts): boolean {
  return nightCount !== null || serviceHours !== null;
}

export function applyAmounts<Values extends ActivityAmounts>(
  activity: Values,
  amounts: AttendanceAmounts,
): Values {
  if (!hasOwnAmounts(amounts)) return activity;
  return {
    ...activity,
    nightCount: amounts.nightCount ?? activity.nightCount,
    serviceHours: amounts.serviceHours ?? activity.serviceHours,
  };
}

/** An amount that equals the activity's becomes null, so that it follows later edits of `activity`. */
export function toAttendanceAmounts(
  activity: ActivityAmounts,
  { nightCount, serviceHours }: ActivityAmounts,
): AttendanceAmounts {
  return {
    nightCount: nightCount === activity.nightCount ? null : nightCount,
    serviceHours: serviceHours === activity.serviceHours ? null : serviceHours,
  };
}

function excludeAbsences(attendances: readonly Attendance[]): Attendance[] {
  return attendances.filter(({ deleted, isAbsent }) => !deleted && !isAbsent);
}

/** The outings that count toward totals, ascending by date, with the scout's own nights and hours. */
export function listAttendedActivities(
  records: ScoutRecords,
  activityById: Troop['activityById'],
): Activity[] {
  return sortActivities(
    excludeAbsences(records.attendances).flatMap((attendance) => {
      const activity = activityById.get(attendance.activityId);
      return activity && !activity.isMeeting ? applyAmounts(activity, attendance) : [];
    }),
  );
}

/** Ascending by date. */
export function listAttendedMeetings(
  records: ScoutRecords,
  activityById: Troop['activityById'],
): Activity[] {
  return sortActivities(
    excludeAbsences(records.attendances)
      .flatMap(({ activityId }) => activityById.get(activityId) ?? [])
      .filter(({ isMeeting }) => isMeeting),
  );
}

/** The result may be an absence. */
export function findAttendance(records: ScoutRecords, activityId: string): Attendance | undefined {
  return records.attendances.find((row) => row.activityId === activityId && !row.deleted);
}

/**
 * An amount is null when the scout did not attend or it equals that of `activity`. An import stores
 * equal amounts too, because another phone may derive the activity's from other scouts' rows.
 */
export function getAttendanceAmounts(
  records: ScoutRecords,
  activity: Activity | undefined,
): AttendanceAmounts {
  const row = activity && findAttendance(records, activity.id);
  return row
    ? toAttendanceAmounts(activity, applyAmounts(activity, row))
    : { nightCount: null, serviceHours: null };
}

const getAttendedActivityIds = memoizeByReference(
  (attendances: ScoutRecords['attendances']): ReadonlySet<string> =>
    new Set(excludeAbsences(attendances).map(({ activityId }) => activityId)),
);

/** A null `activityId` selects every scout. */
export function filterByAttendance(roster: Roster, activityId: string | null): Roster {
  if (activityId === null) return roster;
  return roster.filter(({ attendances }) => getAttendedActivityIds(attendances).has(activityId));
}

export function listAttendeeIds(troop: Troop, activityId: string): string[] {
  return filterByAttendance(getFullRoster(troop), activityId).map(({ scout }) => scout.id);
}
