import { listOriginals } from '../reconciliation/originals';
import type { CollectionName } from '../records/collections';
import { excludeDeleted } from '../records/edits';
import { listNoteLines } from '../records/noteLines';
import {
  createScoutRecords,
  findCanonicalScout,
  flattenRecords,
  type ScoutRecords,
  type Troop,
} from '../records/troop';
import type { BadgeStart, RecordSet, Scout, Settings } from '../records/types';
import { getFieldVersion, NO_VERSION, omitFields, omitProfile } from '../records/versions';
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

/** Omits the notes of each original that has a line which `row` lacks: the user erased or withheld it. */
function omitHiddenNotes<Row extends Scout | BadgeStart>(name: CollectionName, row: Row): Row {
  if (!row.originals) return row;
  const lines = listNoteLines(row);
  const originals = listOriginals(name, row).map((original) =>
    lines.length > 0 && listNoteLines(original).every((line) => lines.includes(line))
      ? original
      : omitFields(name, original, ['notes']),
  );
  return { ...row, originals };
}

/**
 * A deleted scout contributes a tombstone with the first name alone, and none of its records. A deleted
 * badge start has no text.
 */
function redactScout(records: ScoutRecords, scope: SnapshotScope): ScoutRecords {
  const { scout } = records;
  if (scout.deleted) return createScoutRecords(omitProfile(scout));
  const badgeStarts = records.badgeStarts.map((row) =>
    row.deleted ? omitFields('badgeStarts', row, ['counselorName', 'notes']) : row,
  );
  if (scope.type !== 'scouts') return { ...records, badgeStarts };
  const redactNotes = <Row extends Scout | BadgeStart>(name: CollectionName, row: Row) =>
    omitHiddenNotes(name, scope.includesNotes ? row : omitFields(name, row, ['notes']));
  return {
    ...records,
    scout: redactNotes('scouts', scout),
    badgeStarts: badgeStarts.map((row) => redactNotes('badgeStarts', row)),
  };
}
