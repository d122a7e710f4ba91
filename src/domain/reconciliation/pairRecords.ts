import { groupBy, indexById } from '../arrays';
import {
  getCollection,
  SCOUT_COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
  type RootCollectionName,
  type ScoutCollectionName,
  type TroopRecord,
} from '../records/collections';
import { excludeDeleted } from '../records/edits';
import { getRecordKey } from '../records/fields';
import { flattenRecords, type Troop } from '../records/troop';
import type { Changes, RecordSet, ScoutOwnedRecord } from '../records/types';
import { combineRows } from './combineRows';
import { compareField } from './fieldOrder';
import { UNASSIGNED_ID, type Choices, type RecordGroup, type RecordPair } from './types';

// Either side may still hold a scout or an activity that the other side has merged into another.
// Such a duplicate and its records are paired under the canonical id.

type RootRecord = RecordOf<RootCollectionName>;

/** Maps the id of each merged duplicate to its canonical id. */
type Aliases = ReadonlyMap<string, string>;

export function getDifferenceKey(pairKey: string, fieldName: string): string {
  return `${pairKey}:${fieldName}`;
}

export function isRefusedTombstone({ id, deleted }: RootRecord, choices: Choices): boolean {
  return deleted && choices.get(getDifferenceKey(id, 'deleted')) === 'local';
}

/** Unlike a hash, XOR gives one id whether a record moves from scout C to A directly or through B. */
function xorIds(recordId: string, sourceScoutId: string, targetScoutId: string): string {
  return recordId.replace(/[^-]/g, (_digit, index: number) => {
    const readDigit = (id: string) => parseInt(id.charAt(index), 16);
    return (readDigit(recordId) ^ readDigit(sourceScoutId) ^ readDigit(targetScoutId)).toString(16);
  });
}

/** Returns `row` as a record of `scoutId`, whose id will be equal on every phone. */
export function reassignRecord(
  collectionName: ScoutCollectionName,
  row: ScoutOwnedRecord,
  scoutId: string,
): ScoutOwnedRecord {
  const id = getCollection(collectionName).getNaturalKey
    ? UNASSIGNED_ID
    : xorIds(row.id, row.scoutId, scoutId);
  return { ...row, id, scoutId };
}

function findAliases(
  name: RootCollectionName,
  stored: Changes,
  incoming: Changes,
  choices: Choices,
): Aliases {
  const winnerById = indexById<RootRecord>(stored[name] ?? []);
  for (const row of incoming[name] ?? []) {
    const storedRow = winnerById.get(row.id);
    const isRefused = isRefusedTombstone(row, choices);
    if (!storedRow || (!isRefused && compareField(name, row, storedRow, 'deleted') > 0))
      winnerById.set(row.id, row);
  }
  function resolveId(id: string): string {
    const mergedIntoId = winnerById.get(id)?.mergedIntoId;
    return mergedIntoId ? resolveId(mergedIntoId) : id;
  }
  return new Map(
    [...winnerById.values()]
      .filter((row) => row.mergedIntoId !== null)
      .map(({ id }) => [id, resolveId(id)]),
  );
}

/** Returns the aliases of the duplicates that are still live in `rows`. */
function selectLiveAliases(aliases: Aliases, rows: readonly RootRecord[] = []): Aliases {
  const liveIds = new Set(rows.filter((row) => !row.deleted).map((row) => row.id));
  return new Map([...aliases].filter(([id]) => liveIds.has(id)));
}

/** Presents the records of one side as if it had already merged every duplicate. */
function createCanonicalView(records: Changes, aliases: Record<RootCollectionName, Aliases>) {
  const liveAliases = {
    scouts: selectLiveAliases(aliases.scouts, records.scouts),
    activities: selectLiveAliases(aliases.activities, records.activities),
  };
  const attendances = records.attendances?.map((row) => {
    const activityId = liveAliases.activities.get(row.activityId);
    return activityId ? { ...row, id: UNASSIGNED_ID, activityId } : row;
  });
  return {
    listRootRows: (name: RootCollectionName): RootRecord[] =>
      (records[name] ?? []).map((row) => {
        const id = liveAliases[name].get(row.id);
        return id ? { ...row, id } : row;
      }),
    listOwnedRows: (name: ScoutCollectionName): ScoutOwnedRecord[] =>
      (({ ...records, attendances })[name] ?? []).map((row) => {
        const scoutId = liveAliases.scouts.get(row.scoutId);
        return scoutId ? reassignRecord(name, row, scoutId) : row;
      }),
  };
}

function indexByKey(
  collectionName: CollectionName,
  rows: readonly TroopRecord[] = [],
): Map<string, TroopRecord> {
  const rowByKey = new Map<string, TroopRecord>();
  for (const row of rows) {
    const key = getRecordKey(collectionName, row);
    const duplicate = rowByKey.get(key);
    rowByKey.set(key, duplicate ? combineRows(collectionName, duplicate, row) : row);
  }
  return rowByKey;
}

type RowsBySide = Record<'stored' | 'local' | 'incoming', readonly TroopRecord[] | undefined>;

/** Pairs each incoming row, and each local row that has moved. `ownerId` is null for root records. */
function pairRows(
  collectionName: CollectionName,
  ownerId: string | null,
  rows: RowsBySide,
): RecordPair[] {
  const storedByKey = indexByKey(collectionName, rows.stored);
  const localByKey = indexByKey(collectionName, rows.local);
  const incomingByKey = indexByKey(collectionName, rows.incoming);
  localByKey.forEach((local, key) => {
    if (local !== storedByKey.get(key) && !incomingByKey.has(key)) incomingByKey.set(key, local);
  });
  return Array.from(incomingByKey, ([key, incoming]) => {
    const stored = storedByKey.get(key);
    const local = localByKey.get(key) ?? stored;
    return {
      collectionName,
      key: ownerId ? `${ownerId}:${key}` : key,
      scoutId: collectionName === 'scouts' ? key : ownerId,
      stored,
      local,
      incoming,
      isCombined: local !== stored,
    };
  });
}

const collectIds = (rows: readonly RootRecord[]) => new Set(rows.map(({ id }) => id));

/**
 * Adds the attendees to each pair of activities. A source that lacks some of them has no say in how
 * two duplicates combine here: `local` is the duplicate that the most scouts attended.
 */
function addAttendees(
  pairs: readonly RecordPair[],
  stored: RecordSet,
  incomingScouts: readonly RootRecord[],
  aliases: Record<RootCollectionName, Aliases>,
): RecordPair[] {
  const liveScoutIds = collectIds(excludeDeleted(stored.scouts));
  const incomingScoutIds = collectIds(incomingScouts);
  const attendancesByActivityId = groupBy(
    stored.attendances.filter((row) => !row.deleted && liveScoutIds.has(row.scoutId)),
    (row) => row.activityId,
  );
  const listAttendances = ({ id }: TroopRecord) => attendancesByActivityId.get(id) ?? [];
  const duplicatesById = groupBy(
    excludeDeleted(stored.activities),
    ({ id }) => aliases.activities.get(id) ?? id,
  );
  return pairs.map((pair) => {
    const duplicates = (duplicatesById.get(pair.key) ?? [pair.incoming]).sort(
      (first, second) => listAttendances(second).length - listAttendances(first).length,
    );
    const scoutIds = duplicates
      .flatMap(listAttendances)
      .map(({ scoutId }) => aliases.scouts.get(scoutId) ?? scoutId);
    const areAllInSource = scoutIds.every((id) => incomingScoutIds.has(id));
    const mostAttended = pair.isCombined && !areAllInSource ? duplicates[0] : undefined;
    return {
      ...pair,
      local: mostAttended ? { ...mostAttended, id: pair.key } : pair.local,
      attendees: { scoutIds: [...new Set(scoutIds)], areAllInSource },
    };
  });
}

/** Matches `incomingRecords` with the records of `troop`. `choices` can refuse a merge of duplicates. */
export function pairRecords(troop: Troop, incomingRecords: Changes, choices: Choices) {
  const storedRecords = flattenRecords(
    [...troop.recordsByScoutId.values()],
    troop.activityById.values(),
  );
  const aliases = {
    scouts: findAliases('scouts', storedRecords, incomingRecords, choices),
    activities: findAliases('activities', storedRecords, incomingRecords, choices),
  };
  const local = createCanonicalView(storedRecords, aliases);
  const incoming = createCanonicalView(incomingRecords, aliases);
  const pairRootRows = (name: RootCollectionName) =>
    pairRows(name, null, {
      stored: storedRecords[name],
      local: local.listRootRows(name),
      incoming: incoming.listRootRows(name),
    });

  const ownedRows = SCOUT_COLLECTION_NAMES.map((name) => ({
    name,
    localByScoutId: groupBy(local.listOwnedRows(name), (row) => row.scoutId),
    incomingByScoutId: groupBy(incoming.listOwnedRows(name), (row) => row.scoutId),
  }));
  // A scout that the source lacks can still have attended a merged activity.
  const scoutPairById = new Map(
    pairRows('scouts', null, {
      stored: storedRecords.scouts,
      local: [],
      incoming: aliases.activities.size > 0 ? storedRecords.scouts : [],
    })
      .concat(pairRootRows('scouts'))
      .map((pair) => [pair.key, pair]),
  );
  const scoutGroups = Array.from(scoutPairById, ([scoutId, root]): RecordGroup<RecordPair> => ({
    root,
    members: ownedRows.flatMap(({ name, localByScoutId, incomingByScoutId }) =>
      pairRows(name, scoutId, {
        stored: troop.recordsByScoutId.get(scoutId)?.[name],
        local: localByScoutId.get(scoutId),
        incoming: incomingByScoutId.get(scoutId),
      }),
    ),
  }));
  const activityPairs = addAttendees(
    pairRootRows('activities'),
    storedRecords,
    incoming.listRootRows('scouts'),
    aliases,
  );
  return { activityPairs, scoutGroups };
}
