import { indexById } from '../arrays';
import {
  getCollection,
  type RecordOf,
  type RootCollectionName,
  type ScoutCollectionName,
} from '../records/collections';
import { omitOutrankedDates } from '../records/dateLog';
import type { Changes, ScoutOwnedRecord } from '../records/types';
import { compareField } from './fieldOrder';
import { getDifferenceKey, UNASSIGNED_ID, type Choices } from './types';

// Either side may still hold a scout or an activity that the other side has merged into another.
// Such a duplicate and its records are paired under the canonical id.

export type RootRecord = RecordOf<RootCollectionName>;

/** Maps the id of each merged duplicate to its canonical id. */
export type Aliases = ReadonlyMap<string, string>;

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
export function reassignRecord<Row extends ScoutOwnedRecord>(
  collectionName: ScoutCollectionName,
  row: Row,
  scoutId: string,
): Row {
  const id = getCollection(collectionName).getNaturalKey
    ? UNASSIGNED_ID
    : xorIds(row.id, row.scoutId, scoutId);
  // An outranked date would stay with `scoutId` if the two scouts were separated again.
  return { ...omitOutrankedDates(row), id, scoutId };
}

export function findAliases(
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
export function selectLiveAliases(aliases: Aliases, rows: readonly RootRecord[] = []): Aliases {
  const liveIds = new Set(rows.filter((row) => !row.deleted).map((row) => row.id));
  return new Map([...aliases].filter(([id]) => liveIds.has(id)));
}

/** Presents the records of one side as if it had already merged every duplicate. */
export function createCanonicalView(
  records: Changes,
  aliases: Record<RootCollectionName, Aliases>,
) {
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
