import { excludeDeleted } from '../records/edits';
import {
  createScoutRecords,
  findCanonicalScout,
  flattenRecords,
  type ScoutRecords,
  type Troop,
} from '../records/troop';
import type { RecordSet, Settings } from '../records/types';
import { omitFields, omitProfile } from '../records/versions';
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
    listIncludedScouts(troop, scope).map((scout) => redactScout(scout, scope)),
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

/** A chosen scout includes the tombstones of its duplicates, which the receiver may still hold. */
function listIncludedScouts(troop: Troop, scope: SnapshotScope): ScoutRecords[] {
  const allScouts = [...troop.recordsByScoutId.values()];
  if (scope.type !== 'scouts') return allScouts;
  return allScouts.filter(({ scout }) =>
    scope.scoutIds.has(findCanonicalScout(troop, scout.id)?.scout.id ?? scout.id),
  );
}

/**
 * A deleted scout contributes a tombstone with the first name alone, and none of its records. The text
 * of a deleted badge start is left out, since it may be that of a duplicate who was separated again.
 */
function redactScout(records: ScoutRecords, scope: SnapshotScope): ScoutRecords {
  const { scout, badgeStarts } = records;
  if (scout.deleted) return createScoutRecords(omitProfile(scout));
  const includesNotes = scope.type !== 'scouts' || scope.includesNotes;
  return {
    ...records,
    scout: includesNotes ? scout : omitFields('scouts', scout, ['notes']),
    badgeStarts: badgeStarts.map((row) => {
      if (row.deleted) return omitFields('badgeStarts', row, ['counselorName', 'notes']);
      return includesNotes ? row : omitFields('badgeStarts', row, ['notes']);
    }),
  };
}
