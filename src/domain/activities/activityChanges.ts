import { createItemVersion } from '../advancement/itemRecords';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Attendance, WriteContext, WritePlan } from '../records/types';
import { createTombstone, listRowsToSave } from '../records/versions';
import { getFullRoster } from '../scouts/roster';
import type { ActivityFormValues } from './activityForm';
import { hasAttended } from './attendance';

export function createAttendance(
  records: ScoutRecords,
  activityId: string,
  now: string,
): Attendance {
  const previous = records.attendances.find((row) => row.activityId === activityId);
  return {
    ...createItemVersion(records.scout.id, 'attendance', activityId, previous, now),
    activityId,
  };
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
  const activities = listRowsToSave(activityId, troop.activityById.get(activityId), values, now);
  const attendances = getFullRoster(troop)
    .filter((records) => hasAttended(records, activityId) !== attendeeIds.has(records.scout.id))
    .map((records) => ({
      ...createAttendance(records, activityId, now),
      deleted: !attendeeIds.has(records.scout.id),
    }));
  return { changes: { activities, attendances } };
}

/** Tombstones the activity row alone; its attendances are filtered on read. */
export function planActivityDeletion(troop: Troop, activityId: string, now: string): WritePlan {
  const activity = troop.activityById.get(activityId);
  return { changes: { activities: activity ? [createTombstone(activity, now)] : [] } };
}
