import { groupBy } from '../arrays';
import {
  COLLECTION_NAMES,
  SCOUT_COLLECTION_NAMES,
  type Activity,
  type Changes,
  type RecordSet,
  type Scout,
  type ScoutCollectionName,
  type VersionedRecord,
} from './types';

/** A scout with every record that the scout owns, tombstones included. */
export interface ScoutRecords extends Pick<RecordSet, ScoutCollectionName> {
  scout: Scout;
}

/** The immutable in-memory copy of the database, tombstones included. */
export interface Troop {
  recordsByScoutId: ReadonlyMap<string, ScoutRecords>;
  activityById: ReadonlyMap<string, Activity>;
}

export const EMPTY_TROOP: Troop = { recordsByScoutId: new Map(), activityById: new Map() };

export function createScoutRecords(scout: Scout): ScoutRecords {
  return {
    scout,
    requirementCompletions: [],
    badgesEarned: [],
    badgeStarts: [],
    presentations: [],
    attendances: [],
    positionTerms: [],
  };
}

export function countRecords(changes: Changes): number {
  return COLLECTION_NAMES.reduce((count, name) => count + (changes[name]?.length ?? 0), 0);
}

/** Returns `troop` with `changes` upserted. Unchanged scouts keep their object identity. */
export function applyChanges(troop: Troop, changes: Changes): Troop {
  const recordsByScoutId = new Map(troop.recordsByScoutId);
  for (const scout of changes.scouts ?? []) {
    const records = recordsByScoutId.get(scout.id);
    recordsByScoutId.set(scout.id, records ? { ...records, scout } : createScoutRecords(scout));
  }
  for (const name of SCOUT_COLLECTION_NAMES) {
    for (const [scoutId, changedRows] of groupByScoutId(changes, name)) {
      const records = recordsByScoutId.get(scoutId);
      if (!records) throw new Error(`A record of ${name} has the unknown scoutId "${scoutId}".`);
      recordsByScoutId.set(scoutId, { ...records, [name]: upsertRows(records[name], changedRows) });
    }
  }

  if (!changes.activities?.length) return { ...troop, recordsByScoutId };
  const activityById = new Map(troop.activityById);
  for (const activity of changes.activities) activityById.set(activity.id, activity);
  return { recordsByScoutId, activityById };
}

type Rows = readonly VersionedRecord[];

function upsertRows(storedRows: Rows, changedRows: Rows): Rows {
  if (storedRows.length === 0) return changedRows;
  const changedIds = new Set(changedRows.map((row) => row.id));
  return [...storedRows.filter((row) => !changedIds.has(row.id)), ...changedRows];
}

export function groupByScoutId(changes: Changes, name: ScoutCollectionName): Map<string, Rows> {
  return groupBy<VersionedRecord & { scoutId: string }, string>(
    changes[name] ?? [],
    (row) => row.scoutId,
  );
}

/** Throws when `scoutId` is unknown or deleted. */
export function getScoutRecords(troop: Troop, scoutId: string): ScoutRecords {
  const records = troop.recordsByScoutId.get(scoutId);
  if (!records || records.scout.deleted) throw new Error(`No scout has the id "${scoutId}".`);
  return records;
}
