import { createRecord, createTombstones, reviseRecord, upsertItemRecord } from '../records/edits';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Activity, Attendance, WriteContext, WritePlan } from '../records/types';
import { getFieldVersion, setFieldVersions } from '../records/versions';
import { getFullRoster } from '../scouts/roster';
import type { ActivityFormValues } from './activityForm';
import { findAttendance, getAttendanceAmounts, type AttendanceAmounts } from './attendance';
import { TROOP_AUDIENCE, type MeetingAudience } from './meetingAudience';
import { getMeetingRoster, type MeetingRosterEntry } from './meetingRoster';
import { listNonAttendees } from './patrolAbsences';

const NO_OWN_AMOUNTS: AttendanceAmounts = { nightCount: null, serviceHours: null };

export function createAttendance(
  records: ScoutRecords,
  activityId: string,
  now: string,
  amounts = NO_OWN_AMOUNTS,
): Attendance {
  return upsertItemRecord('attendances', records, { activityId, isAbsent: false, ...amounts }, now);
}

/** An attendee needs both `deleted` and `isAbsent` to be false, so both get the version of the edit. */
function renewPresenceVersions(row: Attendance): Attendance {
  return setFieldVersions('attendances', row, (name) =>
    name === 'deleted' || name === 'isAbsent' ? row.updatedAt : getFieldVersion(row, name),
  );
}

function createAbsence(records: ScoutRecords, activityId: string, now: string): Attendance {
  const fields = { activityId, isAbsent: true, ...NO_OWN_AMOUNTS };
  return upsertItemRecord('attendances', records, fields, now);
}

export function planAttendanceAmounts(
  records: ScoutRecords,
  activityId: string,
  amounts: AttendanceAmounts,
  now: string,
): WritePlan {
  return { changes: { attendances: [createAttendance(records, activityId, now, amounts)] } };
}

export type AmountsByScoutId = ReadonlyMap<string, AttendanceAmounts>;

export interface ActivityEntry {
  /** Undefined for a new activity. */
  activityId?: string;
  values: ActivityFormValues;
  /** Defaults to the whole troop, which is also the audience of every outing. */
  audience?: MeetingAudience;
  attendeeIds: ReadonlySet<string>;
  /** An attendee without an entry keeps the stored amounts. */
  amountsByScoutId?: AmountsByScoutId;
  /** The members whom the user marked as having missed a patrol's meeting. */
  absenteeIds?: ReadonlySet<string>;
}

/** The troop's meeting needs an absence only for a scout whose record does not show membership on its date. */
function listAbsentees(
  troop: Troop,
  { id: activityId, occurredOn, isMeeting, isTroopWide, patrol }: Activity,
  { attendeeIds, absenteeIds }: ActivityEntry,
): MeetingRosterEntry[] {
  if (isMeeting && isTroopWide)
    return getMeetingRoster(troop, occurredOn).filter((entry) => entry.isMembershipAssumed);
  if (patrol === null) return [];
  return listNonAttendees(troop, { activityId, occurredOn, patrol, attendeeIds }).filter(
    ({ records, isMember, isAbsent }) =>
      absenteeIds && isMember ? absenteeIds.has(records.scout.id) : isAbsent,
  );
}

/**
 * A patrol's absentees are stored, so that a scout's later move to or from the patrol does not change
 * who was expected. A row that changes only in whether the scout was expected is versioned at the
 * activity's creation, so that attendance taken on another phone wins over it.
 */
function listAttendanceChanges(
  troop: Troop,
  activity: Activity,
  entry: ActivityEntry,
  now: string,
): Attendance[] {
  const { attendeeIds, amountsByScoutId } = entry;
  const activityId = activity.id;
  const previous = troop.activityById.get(activityId);
  const hasNewAmounts =
    previous?.nightCount !== activity.nightCount || previous.serviceHours !== activity.serviceHours;
  const absentees = new Set(listAbsentees(troop, activity, entry).map(({ records }) => records));
  const activityCreatedAt = getFieldVersion(activity, 'deleted') || now;
  return getFullRoster(troop).flatMap((records) => {
    const scoutId = records.scout.id;
    const attendance = findAttendance(records, activityId);
    const wasAttendee = attendance?.isAbsent === false;
    if (attendeeIds.has(scoutId)) {
      const amounts =
        amountsByScoutId?.get(scoutId) ??
        (hasNewAmounts ? getAttendanceAmounts(records, previous) : undefined);
      if (wasAttendee && !amounts) return [];
      const row = createAttendance(records, activityId, now, amounts);
      return wasAttendee ? row : renewPresenceVersions(row);
    }
    const isAbsent = absentees.has(records);
    if (isAbsent && attendance?.isAbsent) return [];
    const changedAt = wasAttendee ? now : activityCreatedAt;
    return isAbsent
      ? createAbsence(records, activityId, changedAt)
      : createTombstones('attendances', attendance ? [attendance] : [], changedAt);
  });
}

/** Writes only the rows that differ, so that a merge keeps another leader's edits to the others. */
export function planActivitySave(
  troop: Troop,
  entry: ActivityEntry,
  { now, createId }: WriteContext,
): WritePlan {
  const { activityId = createId(), values, audience = TROOP_AUDIENCE } = entry;
  const fields = { ...values, ...audience, mergedIntoId: null };
  const previous = troop.activityById.get(activityId);
  const activity = previous
    ? reviseRecord('activities', previous, { ...fields, deleted: false }, now)
    : createRecord(activityId, fields, now);
  const attendances = listAttendanceChanges(troop, activity, entry, now);
  return { changes: { activities: [activity], attendances } };
}

/** Tombstones the activity row alone; its attendances are filtered on read. */
export function planActivityDeletion(troop: Troop, activityId: string, now: string): WritePlan {
  const activity = troop.activityById.get(activityId);
  return {
    changes: { activities: createTombstones('activities', activity ? [activity] : [], now) },
  };
}
