import { groupBy, indexById } from '../arrays';
import {
  COLLECTION_NAMES,
  SCOUT_COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
  type RootCollectionName,
  type ScoutCollectionName,
  type TroopRecord,
} from './collections';
import type {
  Activity,
  Changes,
  RecordSet,
  Scout,
  ScoutOwnedRecord,
  VersionedRecord,
  WritePlan,
} from './types';

type OwnedRecordSet = Pick<RecordSet, ScoutCollectionName>;

/** A scout with every record that the scout owns, tombstones included. */
export interface ScoutRecords extends OwnedRecordSet {
  scout: Scout;
}

/** The immutable in-memory copy of the database, tombstones included. */
export interface Troop {
  recordsByScoutId: ReadonlyMap<string, ScoutRecords>;
  activityById: ReadonlyMap<string, Activity>;
  /**
   * The questions that this phone's user has answered: each refused change, dismissed duplicate
   * suggestion and confirmed match of an import. They are never shared.
   */
  decisionKeys: ReadonlySet<string>;
}

export const EMPTY_TROOP: Troop = {
  recordsByScoutId: new Map(),
  activityById: new Map(),
  decisionKeys: new Set(),
};

function mapCollections<Name extends CollectionName>(
  names: readonly Name[],
  listRows: (name: Name) => readonly VersionedRecord[],
) {
  return Object.fromEntries(names.map((name) => [name, listRows(name)])) as Pick<RecordSet, Name>;
}

/** `listRows` must return records of the collection that it is called with. */
export function createRecordSet(
  listRows: (name: CollectionName) => readonly VersionedRecord[],
): RecordSet {
  return mapCollections(COLLECTION_NAMES, listRows);
}

const NO_OWNED_RECORDS = mapCollections(SCOUT_COLLECTION_NAMES, () => []);

export function createScoutRecords(scout: Scout): ScoutRecords {
  return { scout, ...NO_OWNED_RECORDS };
}

/** `listRows` must return records of the collection that it is called with. */
export function mapScoutRecords(
  scout: Scout,
  listRows: (name: ScoutCollectionName) => readonly VersionedRecord[],
): ScoutRecords {
  return { scout, ...mapCollections(SCOUT_COLLECTION_NAMES, listRows) };
}

export function flattenRecords(
  scouts: readonly ScoutRecords[],
  activities: Iterable<Activity> = [],
): RecordSet {
  return {
    scouts: scouts.map(({ scout }) => scout),
    activities: [...activities],
    ...mapCollections(SCOUT_COLLECTION_NAMES, (name) =>
      scouts.flatMap<ScoutOwnedRecord>((records) => records[name]),
    ),
  };
}

export function flattenTroop({ recordsByScoutId, activityById }: Troop): RecordSet {
  return flattenRecords([...recordsByScoutId.values()], activityById.values());
}

/** Returns every scout or every activity, tombstones included, and nothing for another collection. */
export function listRoots(troop: Troop, name: CollectionName): RecordOf<RootCollectionName>[] {
  if (name === 'scouts') return Array.from(troop.recordsByScoutId.values(), ({ scout }) => scout);
  return name === 'activities' ? [...troop.activityById.values()] : [];
}

export function findRoot(
  troop: Troop,
  name: RootCollectionName,
  id: string,
): RecordOf<RootCollectionName> | undefined {
  return name === 'scouts' ? troop.recordsByScoutId.get(id)?.scout : troop.activityById.get(id);
}

export function listRows(changes: Changes, name: CollectionName): readonly TroopRecord[] {
  return changes[name] ?? [];
}

export function countRecords(changes: Changes): number {
  return COLLECTION_NAMES.reduce((count, name) => count + listRows(changes, name).length, 0);
}

function groupByScoutId(changes: Changes, name: ScoutCollectionName) {
  return groupBy<ScoutOwnedRecord, string>(changes[name] ?? [], (row) => row.scoutId);
}

/** Returns the ids of the scouts in `changes`, and of the owners of its other records. */
export function listScoutIds(changes: Changes): string[] {
  const scoutIds = new Set(changes.scouts?.map(({ id }) => id));
  for (const name of SCOUT_COLLECTION_NAMES) {
    for (const { scoutId } of changes[name] ?? []) scoutIds.add(scoutId);
  }
  return [...scoutIds];
}

/** Returns every activity, and the stored records of the scouts with `scoutIds`. */
export function selectStoredRecords(troop: Troop, scoutIds: readonly string[]): RecordSet {
  return flattenRecords(
    scoutIds.flatMap((id) => troop.recordsByScoutId.get(id) ?? []),
    troop.activityById.values(),
  );
}

function excludeRows(rows: readonly VersionedRecord[], excludedRows: readonly VersionedRecord[]) {
  if (rows.length === 0) return rows;
  const excludedIds = new Set(excludedRows.map((row) => row.id));
  return rows.filter((row) => !excludedIds.has(row.id));
}

/** Returns `troop` with `changes` upserted. Unchanged scouts keep their object identity. */
export function applyChanges(troop: Troop, changes: Changes): Troop {
  if (countRecords(changes) === 0) return troop;
  const recordsByScoutId = new Map(troop.recordsByScoutId);
  for (const scout of changes.scouts ?? []) {
    const records = recordsByScoutId.get(scout.id);
    recordsByScoutId.set(scout.id, records ? { ...records, scout } : createScoutRecords(scout));
  }
  for (const name of SCOUT_COLLECTION_NAMES) {
    for (const [scoutId, rows] of groupByScoutId(changes, name)) {
      const records = recordsByScoutId.get(scoutId);
      if (!records) throw new Error(`A record of ${name} has the unknown scoutId "${scoutId}".`);
      recordsByScoutId.set(scoutId, {
        ...records,
        [name]: excludeRows(records[name], rows).concat(rows),
      });
    }
  }
  if (!changes.activities?.length) return { ...troop, recordsByScoutId };
  const activityById = new Map(troop.activityById);
  for (const activity of changes.activities) activityById.set(activity.id, activity);
  return { ...troop, recordsByScoutId, activityById };
}

function applyRemovals(troop: Troop, removals: Changes): Troop {
  const recordsByScoutId = new Map(troop.recordsByScoutId);
  for (const { id } of removals.scouts ?? []) recordsByScoutId.delete(id);
  for (const name of SCOUT_COLLECTION_NAMES) {
    for (const [scoutId, rows] of groupByScoutId(removals, name)) {
      const records = recordsByScoutId.get(scoutId);
      if (records)
        recordsByScoutId.set(scoutId, { ...records, [name]: excludeRows(records[name], rows) });
    }
  }
  const activityById = new Map(troop.activityById);
  for (const { id } of removals.activities ?? []) activityById.delete(id);
  return { ...troop, recordsByScoutId, activityById };
}

export function applyWritePlan(troop: Troop, plan: WritePlan): Troop {
  const { changes, removals, addedDecisionKeys = [], removedDecisionKeys = [] } = plan;
  const result = applyChanges(removals ? applyRemovals(troop, removals) : troop, changes);
  if (addedDecisionKeys.length + removedDecisionKeys.length === 0) return result;
  const decisionKeys = new Set([...troop.decisionKeys, ...addedDecisionKeys]);
  for (const key of removedDecisionKeys) decisionKeys.delete(key);
  return { ...result, decisionKeys };
}

/** Returns the changes and removals of one write that has the effect of `first` followed by `second`. */
export function composePlans(first: WritePlan, second: WritePlan): WritePlan {
  const listRemovals = (plan: WritePlan, name: CollectionName) =>
    listRows(plan.removals ?? {}, name);
  return {
    changes: createRecordSet((name) => {
      const firstRows = excludeRows(listRows(first.changes, name), listRemovals(second, name));
      return [...indexById([...firstRows, ...listRows(second.changes, name)]).values()];
    }),
    removals: createRecordSet((name) => [
      ...excludeRows(listRemovals(first, name), listRows(second.changes, name)),
      ...listRemovals(second, name),
    ]),
  };
}

/** Throws when `scoutId` is unknown or deleted. */
export function getScoutRecords(troop: Troop, scoutId: string): ScoutRecords {
  const records = troop.recordsByScoutId.get(scoutId);
  if (!records || records.scout.deleted) throw new Error(`No scout has the id "${scoutId}".`);
  return records;
}

/** Throws when `activityId` is unknown or deleted. */
export function getActivity(troop: Troop, activityId: string): Activity {
  const activity = troop.activityById.get(activityId);
  if (!activity || activity.deleted) throw new Error(`No activity has the id "${activityId}".`);
  return activity;
}

/** Follows `mergedIntoId` to the canonical scout. Each step lowers the id, so it terminates. */
export function findCanonicalScout(troop: Troop, scoutId: string): ScoutRecords | undefined {
  const records = troop.recordsByScoutId.get(scoutId);
  return records?.scout.mergedIntoId
    ? findCanonicalScout(troop, records.scout.mergedIntoId)
    : records;
}
