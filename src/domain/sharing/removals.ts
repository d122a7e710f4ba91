import { groupBy } from '../arrays';
import type { ScoutRecords, Troop } from '../records/troop';
import {
  SCOUT_COLLECTION_NAMES,
  type Changes,
  type CollectionName,
  type Scout,
  type VersionedRecord,
} from '../records/types';
import { excludeDeleted, getNextUpdatedAt } from '../records/versions';
import type { ProfileFieldName } from '../scouts/profileFields';
import { getFullRoster } from '../scouts/roster';
import {
  getRecordKey,
  reassignRecord,
  resolveScout,
  type ScoutOwnedRecord,
  type TroopRecord,
} from './recordIdentity';

/** A record that loses to a tombstone in a merge. */
export interface Removal<Row extends TroopRecord = TroopRecord> {
  collectionName: CollectionName;
  record: Row;
  tombstone: VersionedRecord;
  /** Null when a whole scout or an activity is removed. */
  owner: Scout | null;
  /** Set when a scout loses only these fields; `tombstone` is then the version that lacks them. */
  clearedFields?: Exclude<ProfileFieldName, 'archivedOn'>[];
}

/** Lists the records that `troop` shows and `mergedTroop` has deleted. */
export function listRemovals(troop: Troop, mergedTroop: Troop): Removal[] {
  const roster = getFullRoster(troop);
  const scouts = roster.map(({ scout }) => scout);
  const ownedRemovals = roster
    .flatMap((records) => listOwnedRemovals(records, resolveScout(mergedTroop, records.scout.id)))
    .filter(({ record }) => !isAttendanceOfDeletedActivity(record, troop));
  return [
    ...listScoutRemovals(scouts, mergedTroop),
    ...listActivityRemovals(troop, mergedTroop),
    ...deduplicateRemovals(ownedRemovals),
  ];
}

/** A duplicate counts as removed only when the scout that it was merged into is deleted. */
export function listScoutRemovals(scouts: readonly Scout[], mergedTroop: Troop): Removal<Scout>[] {
  const removals = excludeDeleted(scouts).flatMap<Removal<Scout>>((record) => {
    const tombstone = resolveScout(mergedTroop, record.id).scout;
    return tombstone.deleted ? { collectionName: 'scouts', record, tombstone, owner: null } : [];
  });
  return deduplicateRemovals(removals);
}

function listActivityRemovals(troop: Troop, mergedTroop: Troop): Removal[] {
  return excludeDeleted([...troop.activityById.values()]).flatMap<Removal>((record) => {
    const tombstone = mergedTroop.activityById.get(record.id);
    if (!tombstone?.deleted) return [];
    return { collectionName: 'activities', record, tombstone, owner: null };
  });
}

function listOwnedRemovals(records: ScoutRecords, mergedRecords: ScoutRecords): Removal[] {
  return SCOUT_COLLECTION_NAMES.flatMap((collectionName) => {
    const mergedRows: readonly ScoutOwnedRecord[] = mergedRecords[collectionName];
    if (mergedRows === records[collectionName]) return [];
    const tombstoneByKey = new Map(
      mergedRows.filter((row) => row.deleted).map((row) => [getRecordKey(row), row]),
    );
    return excludeDeleted<ScoutOwnedRecord>(records[collectionName]).flatMap((row) => {
      const record = reassignRecord(row, mergedRecords.scout.id);
      const tombstone = tombstoneByKey.get(getRecordKey(record));
      return tombstone ? { collectionName, record, tombstone, owner: records.scout } : [];
    });
  });
}

function isAttendanceOfDeletedActivity(record: TroopRecord, troop: Troop): boolean {
  return 'activityId' in record && troop.activityById.get(record.activityId)?.deleted === true;
}

/** A scout and its duplicate can lose to the same tombstone. The newer record represents both. */
function deduplicateRemovals<Row extends TroopRecord>(removals: Removal<Row>[]): Removal<Row>[] {
  return [...groupBy(removals, ({ tombstone }) => tombstone).values()].map((group) =>
    group.reduce((first, second) =>
      second.record.updatedAt > first.record.updatedAt ? second : first,
    ),
  );
}

/** Adds an edit to `changes` for each removal. It is newer than the tombstone on every phone. */
export function revertRemovals(
  changes: Changes,
  removals: readonly Removal[],
  now: string,
): Changes {
  let result = changes;
  for (const [name, group] of groupBy(removals, (removal) => removal.collectionName)) {
    const rowById = new Map<string, TroopRecord>(changes[name]?.map((row) => [row.id, row]));
    for (const { record, tombstone } of group) {
      const { id } = tombstone;
      rowById.set(id, { ...record, id, updatedAt: getNextUpdatedAt(tombstone, now) });
    }
    result = { ...result, [name]: [...rowById.values()] };
  }
  return result;
}
