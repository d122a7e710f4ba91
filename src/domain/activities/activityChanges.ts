import { createRecord, createTombstones, reviseRecord, upsertItemRecord } from '../records/edits';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Attendance, WriteContext, WritePlan } from '../records/types';
import { getFullRoster } from '../scouts/roster';
import type { ActivityFormValues } from './activityForm';
import { findAttendance, type AttendanceAmounts } from './attendance';

export function createAttendance(
  records: ScoutRecords,
  activityId: string,
  now: string,
  amounts: AttendanceAmounts = { nightCount: null, serviceHours: null },
): Attendance {
  return upsertItemRecord('attendances', records, { activityId, ...amounts }, now);
}

interface ActivityEntry {
  /** Undefined for a new activity. */
  activityId?: string;
  values: ActivityFormValues;
  attendeeIds: ReadonlySet<string>;
}

/** Writes only the rows that differ, so that a merge keeps another leader's edits to the others. */
export function planActivitySave(
  troop: Troop,
  entry: ActivityEntry,
  { now, createId }: WriteContext,
): WritePlan {
  const { activityId = createId(), values, attendeeIds } = entry;
  const previous = troop.activityById.get(activityId);
  const activity = previous
    ? reviseRecord('activities', previous, { ...values, deleted: false, mergedIntoId: null }, now)
    : createRecord(activityId, { isMeeting: false, mergedIntoId: null, ...values }, now);
  const attendances = getFullRoster(troop)
    .filter(
      (records) =>
        Boolean(findAttendance(records, activityId)) !== attendeeIds.has(records.scout.id),
    )
    .flatMap((records) =>
      attendeeIds.has(records.scout.id)
        ? createAttendance(records, activityId, now)
        : createTombstones(
            'attendances',
            records.attendances.filter((row) => row.activityId === activityId),
            now,
          ),
    );
  return { changes: { activities: [activity], attendances } };
}

/** Tombstones the activity row alone; its attendances are filtered on read. */
export function planActivityDeletion(troop: Troop, activityId: string, now: string): WritePlan {
  const activity = troop.activityById.get(activityId);
  return {
    changes: { activities: createTombstones('activities', activity ? [activity] : [], now) },
  };
}
