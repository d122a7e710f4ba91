import { createRecord, createTombstones, reviseRecord, upsertItemRecord } from '../records/edits';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Attendance, WriteContext, WritePlan } from '../records/types';
import { getFullRoster } from '../scouts/roster';
import type { ActivityFormValues } from './activityForm';
import { findAttendance, getAttendanceAmounts, type AttendanceAmounts } from './attendance';

export function createAttendance(
  records: ScoutRecords,
  activityId: string,
  now: string,
  amounts: AttendanceAmounts = { nightCount: null, serviceHours: null },
): Attendance {
  return upsertItemRecord('attendances', records, { activityId, isAbsent: false, ...amounts }, now);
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
  attendeeIds: ReadonlySet<string>;
  /** An attendee without an entry keeps the stored amounts. */
  amountsByScoutId?: AmountsByScoutId;
}

/** Writes only the rows that differ, so that a merge keeps another leader's edits to the others. */
export function planActivitySave(
  troop: Troop,
  entry: ActivityEntry,
  { now, createId }: WriteContext,
): WritePlan {
  const { activityId = createId(), values, attendeeIds, amountsByScoutId } = entry;
  const previous = troop.activityById.get(activityId);
  const activity = previous
    ? reviseRecord('activities', previous, { ...values, deleted: false, mergedIntoId: null }, now)
    : createRecord(
        activityId,
        { mergedIntoId: null, isTroopWide: true, patrol: null, ...values },
        now,
      );
  const hasNewAmounts =
    previous?.nightCount !== values.nightCount || previous.serviceHours !== values.serviceHours;
  const attendances = getFullRoster(troop).flatMap((records) => {
    const scoutId = records.scout.id;
    const attendance = findAttendance(records, activityId);
    if (!attendeeIds.has(scoutId))
      return createTombstones('attendances', attendance ? [attendance] : [], now);
    const amounts =
      amountsByScoutId?.get(scoutId) ??
      (hasNewAmounts ? getAttendanceAmounts(records, previous) : undefined);
    return attendance && !amounts ? [] : createAttendance(records, activityId, now, amounts);
  });
  return { changes: { activities: [activity], attendances } };
}

/** Tombstones the activity row alone; its attendances are filtered on read. */
export function planActivityDeletion(troop: Troop, activityId: string, now: string): WritePlan {
  const activity = troop.activityById.get(activityId);
  return {
    changes: { activities: createTombstones('activities', activity ? [activity] : [], now) },
  };
}
