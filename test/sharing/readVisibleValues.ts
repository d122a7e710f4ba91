import { COLLECTION_NAMES, getCollection } from '@/domain/records/collections';
import { getFieldValue, getRecordKey, type FieldValue } from '@/domain/records/fields';
import { listRows } from '@/domain/records/troop';
import { selectSnapshotRecords } from '@/domain/sharing/createSnapshot';
import type { SimulatedPhone } from './SimulatedPhone';

/** Returns each field of each record that a user can see, by the key of a difference in it. */
export function readVisibleValues({ troop }: SimulatedPhone): Record<string, FieldValue> {
  const records = selectSnapshotRecords(troop, { type: 'troop' });
  const values: Record<string, FieldValue> = {};
  for (const name of COLLECTION_NAMES) {
    for (const row of listRows(records, name)) {
      const activity = troop.activityById.get(String(getFieldValue(row, 'activityId')));
      if (row.deleted || activity?.deleted) continue;
      const key = [getFieldValue(row, 'scoutId'), getRecordKey(name, row)]
        .filter(Boolean)
        .join(':');
      for (const fieldName of getCollection(name).versionedFields)
        values[`${key}:${fieldName}`] = getFieldValue(row, fieldName);
    }
  }
  return values;
}
