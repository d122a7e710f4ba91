import { excludeDeleted } from '../records/edits';
import {
  findCanonicalScout,
  flattenRecords,
  type ScoutRecords,
  type Troop,
} from '../records/troop';
import type { RecordSet, Settings } from '../records/types';
import { getFieldVersion, NO_VERSION } from '../records/versions';
import { omitDeletedText, omitWithheldText } from './redactScout';
import { listSharedActivities } from './sharedActivities';
import { SNAPSHOT_FORMAT, SNAPSHOT_FORMAT_VERSION, type Snapshot } from './snapshot';

export type SnapshotScope =
  | { type: 'troop' }
  | { type: 'backup' }
  | { type: 'scouts'; scoutIds: ReadonlySet<string>; includesNotes?: boolean };

export function createSnapshot(
  troop: Troop,
  { troopName, userName, themePreference }: Settings,
  scope: SnapshotScope,
  now: string,
): Snapshot {
  return {
    format: SNAPSHOT_FORMAT,
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    createdAt: now,
    troopName,
    senderName: userName,
    backupSettings: scope.type === 'backup' ? { themePreference } : null,
    ...selectSnapshotRecords(troop, scope),
  };
}

export function selectSnapshotRecords(troop: Troop, scope: SnapshotScope): RecordSet {
  const records = flattenRecords(
    listIncludedScouts(troop, scope)
      .map(omitDeletedText)
      .map((scout) =>
        scope.type === 'scouts' ? omitWithheldText(scout, scope.includesNotes) : scout,
      ),
    troop.activityById.values(),
  );
  // The attendances of a merged duplicate were copied to the canonical activity.
  const attendances = records.attendances.filter(
    (row) => troop.activityById.get(row.activityId)?.mergedIntoId === null,
  );
  if (scope.type !== 'scouts') return { ...records, attendances };

  const attendedIds = new Set(excludeDeleted(attendances).map((row) => row.activityId));
  const activities = listSharedActivities(troop.activityById, attendedIds);
  return { ...records, attendances, activities };
}

/**
 * A chosen scout includes the tombstones of its duplicates, which the receiver may still hold. A
 * tombstone without a version hides a separated duplicate on this phone alone.
 */
function listIncludedScouts(troop: Troop, scope: SnapshotScope): ScoutRecords[] {
  return [...troop.recordsByScoutId.values()].filter((records) => {
    const { scout } = findCanonicalScout(troop, records.scout.id) ?? records;
    if (scout.deleted && getFieldVersion(scout, 'deleted') === NO_VERSION) return false;
    return scope.type !== 'scouts' || scope.scoutIds.has(scout.id);
  });
}
