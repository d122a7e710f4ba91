import { groupBy, indexById } from '../arrays';
import {
  getCollection,
  isScoutCollection,
  type CollectionName,
  type RootCollectionName,
  type TroopRecord,
} from '../records/collections';
import { getDateLog } from '../records/dateLog';
import { getFieldValue } from '../records/fields';
import { listNoteLines } from '../records/noteLines';
import { createRecordSet, listRows } from '../records/troop';
import type { Changes, RecordSet, WritePlan } from '../records/types';
import { copyField, getFieldVersion } from '../records/versions';
import { combineRows } from './combineRows';
import { mergeOriginals } from './mergeOriginals';
import {
  assignDerivedId,
  getOriginKey,
  getRootIds,
  hasRoots,
  listOriginals,
  mapRootIds,
  moveRecord,
  setOriginals,
  setRootIds,
  type RootIds,
  type RootRecord,
} from './originals';
import { copySeparations, markSeparated } from './separationMarks';

/** The ids of duplicates that leave the scout or activity into which they were merged. */
export type SeparatedIds = Record<RootCollectionName, ReadonlySet<string>>;

/** Returns the record of `rootIds` that `originals` combine into. */
function combineOriginals(
  name: CollectionName,
  originals: readonly TroopRecord[],
  rootIds: RootIds,
): TroopRecord {
  const row = originals
    .map((original) => moveRecord(name, original, rootIds))
    .reduce((first, second) => combineRows(name, first, second));
  return assignDerivedId(name, row);
}

/** Keeps each value of `row` that did not come from a lost original, such as a choice among the others. */
function rebuildRow(
  name: CollectionName,
  row: TroopRecord,
  keptOriginals: readonly TroopRecord[],
): TroopRecord {
  const rebuiltRow = combineOriginals(name, keptOriginals, getRootIds(name, row));
  if (!rebuiltRow.originals) return rebuiltRow;
  const lostOriginals = listOriginals(name, row).filter((each) => !keptOriginals.includes(each));
  const isLost = (hasValue: (original: TroopRecord) => boolean) =>
    lostOriginals.some(hasValue) && !keptOriginals.some(hasValue);
  const { versionedFields, dateField } = getCollection(name);
  const result = versionedFields
    .filter((fieldName) =>
      fieldName === 'notes'
        ? !listNoteLines(row).some((line) => isLost((each) => listNoteLines(each).includes(line)))
        : !isLost((each) => getFieldValue(each, fieldName) === getFieldValue(row, fieldName)),
    )
    .reduce((target, fieldName) => copyField(name, target, row, fieldName), rebuiltRow);
  if (!dateField) return result;
  const dateLog = getDateLog(result).filter(
    ({ date }) => !isLost((each) => getFieldValue(each, dateField) === date),
  );
  return Object.assign({}, result, { dateLog: dateLog.length > 0 ? dateLog : null });
}

/** Returns `row`, which may be absent, with the `originals` that return to it. */
function restoreOriginals(
  name: CollectionName,
  row: TroopRecord | undefined,
  originals: readonly TroopRecord[],
  rootIds: RootIds,
): TroopRecord {
  const storedOriginals = row ? listOriginals(name, row) : [];
  const merged = mergeOriginals(name, [...storedOriginals, ...originals]);
  if (row?.originals && setOriginals(name, row, merged) === row) return row;
  return combineOriginals(name, merged, rootIds);
}

/** Marks each record of `rows` that loses a duplicate. */
function markSeparations(rows: readonly RootRecord[], separatedIds: ReadonlySet<string>) {
  const rowById = indexById(rows);
  for (const row of rows.filter(({ id }) => separatedIds.has(id))) {
    const target = rowById.get(row.mergedIntoId ?? '');
    if (target)
      rowById.set(target.id, markSeparated(target, row.id, getFieldVersion(row, 'deleted')));
  }
  return rowById;
}

/**
 * Returns `records` with the originals of `separatedIds` moved back to them, with their versions and
 * without a tombstone. An original whose scout or activity is absent is dropped. No scout or activity
 * changes its `deleted`.
 */
export function separateRecords(records: Changes, separatedIds: SeparatedIds): RecordSet {
  const rootById = {
    scouts: markSeparations(records.scouts ?? [], separatedIds.scouts),
    activities: markSeparations(records.activities ?? [], separatedIds.activities),
  };
  function resolveId(id: string, name: RootCollectionName): string {
    const mergedIntoId = !separatedIds[name].has(id) && rootById[name].get(id)?.mergedIntoId;
    return mergedIntoId ? resolveId(mergedIntoId, name) : id;
  }
  function findDestination(originIds: RootIds, holderIds: RootIds): RootIds {
    return mapRootIds(holderIds, (holderId, name) => {
      const id = resolveId(originIds[name] ?? holderId, name);
      return separatedIds[name].has(id) && id !== resolveId(holderId, name) ? id : holderId;
    });
  }
  const isPresent = (rootIds: RootIds) => hasRoots(rootIds, (name, id) => rootById[name].has(id));

  /** A record of such a scout can still differ from its one original, by a default that the duplicate decided. */
  function hasNoDuplicateLeft(row: TroopRecord): boolean {
    const scout = rootById.scouts.get(String(getFieldValue(row, 'scoutId')));
    if (!scout || row.originals?.length !== 1) return false;
    return listOriginals('scouts', scout).every(
      ({ id }) =>
        id === scout.id ||
        findDestination({ scouts: id }, { scouts: scout.id }).scouts !== scout.id,
    );
  }

  return createRecordSet((name) => {
    const rows = isScoutCollection(name) ? listRows(records, name) : [...rootById[name].values()];
    const rowByKey = new Map(rows.map((row) => [getOriginKey(name, row), row]));
    const moves = rows.flatMap((row) => {
      if (!row.originals) return [];
      const rowMoves = listOriginals(name, row).map((original) => {
        const rootIds = findDestination(getRootIds(name, original), getRootIds(name, row));
        return { original, rootIds, key: getOriginKey(name, setRootIds(name, row, rootIds)) };
      });
      const rowKey = getOriginKey(name, row);
      const kept = rowMoves.filter(({ key }) => key === rowKey).map(({ original }) => original);
      if (kept.length === 0) rowByKey.delete(rowKey);
      else if (kept.length < rowMoves.length || hasNoDuplicateLeft(row))
        rowByKey.set(rowKey, rebuildRow(name, row, kept));
      return rowMoves.filter(({ key, rootIds }) => key !== rowKey && isPresent(rootIds));
    });
    for (const [key, group] of groupBy(moves, (move) => move.key)) {
      const originals = group.map(({ original }) => original);
      const rootIds = group[0]?.rootIds ?? {};
      rowByKey.set(key, restoreOriginals(name, rowByKey.get(key), originals, rootIds));
    }
    if (isScoutCollection(name)) return [...rowByKey.values()];
    return rows.map((root) => {
      const row = rowByKey.get(getOriginKey(name, root)) ?? root;
      return row === root ? root : copySeparations(copyField(name, row, root, 'deleted'), root);
    });
  });
}

/** Returns the write that turns `records` into `result`. */
export function planReplacement(records: RecordSet, result: RecordSet): WritePlan {
  return {
    changes: createRecordSet((name) => {
      const unchangedRows = new Set(listRows(records, name));
      return listRows(result, name).filter((row) => !unchangedRows.has(row));
    }),
    removals: createRecordSet((name) => {
      const rowById = indexById(listRows(result, name));
      return listRows(records, name).filter(({ id }) => !rowById.has(id));
    }),
  };
}
