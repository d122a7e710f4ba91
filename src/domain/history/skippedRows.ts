import { getRootIds, listOriginals } from '../reconciliation/originals';
import { COLLECTION_NAMES, isScoutCollection, type TroopRecord } from '../records/collections';
import { getFieldValue, type FieldValue } from '../records/fields';
import { findRoot, flattenTroop, listRows, type Troop } from '../records/troop';
import type { WriteSet } from './types';
import type { WrittenRow } from './writtenRows';

const REFERENCE_FIELDS = ['scoutId', 'activityId', 'mergedIntoId'];

type FieldNamesById = ReadonlyMap<string, readonly string[]>;

/** Creating a record counts as a change of `deleted`. */
function mergeWriteSets(writeSets: readonly WriteSet[]): FieldNamesById {
  const fieldNamesById = new Map<string, readonly string[]>();
  for (const { createdIds, changedFieldsById } of writeSets) {
    for (const id of Object.values(createdIds).flat()) fieldNamesById.set(id, ['deleted']);
    for (const [id, fieldNames] of Object.entries(changedFieldsById))
      fieldNamesById.set(id, fieldNames.concat(fieldNamesById.get(id) ?? []));
  }
  return fieldNamesById;
}

/** True when the scout or the activity of `row` was merged into another, which now has a copy of `row`. */
function hasMoved({ recordsByScoutId, activityById }: Troop, row: TroopRecord): boolean {
  return Boolean(
    recordsByScoutId.get(String(getFieldValue(row, 'scoutId')))?.scout.mergedIntoId ??
    activityById.get(String(getFieldValue(row, 'activityId')))?.mergedIntoId,
  );
}

/** True when the undo would restore an attendance of an activity that another undo has removed. */
function hasLostActivity({ activityById }: Troop, { previous, current }: WrittenRow): boolean {
  const activityId = getFieldValue(current, 'activityId');
  return (
    previous?.deleted === false && activityId !== null && !activityById.has(String(activityId))
  );
}

function hasLaterChange(troop: Troop, rootId: string, laterFieldsById: FieldNamesById): boolean {
  const stored = flattenTroop(troop);
  return COLLECTION_NAMES.some((name) =>
    listRows(stored, name).some(
      (row) => laterFieldsById.has(row.id) && Object.values(getRootIds(name, row)).includes(rootId),
    ),
  );
}

/**
 * True when the undo would merge a duplicate again, although it was changed since, or its target was
 * removed or merged into another.
 */
function restoresStaleMerge(
  troop: Troop,
  { collectionName, previous, fieldNames }: WrittenRow,
  laterFieldsById: FieldNamesById,
): boolean {
  if (isScoutCollection(collectionName) || !previous || !fieldNames.includes('deleted'))
    return false;
  const targetId = getFieldValue(previous, 'mergedIntoId');
  if (typeof targetId !== 'string') return false;
  const target = findRoot(troop, collectionName, targetId);
  if (!target) return true;
  if (target.mergedIntoId && laterFieldsById.get(targetId)?.includes('deleted')) return true;
  return hasLaterChange(troop, previous.id, laterFieldsById);
}

/** True when the write added the record, and another duplicate has gained the same one since. */
function hasGainedOriginal({
  collectionName,
  previous,
  current,
  writtenOriginals,
}: WrittenRow): boolean {
  if (!current.originals || previous?.deleted === false) return false;
  const writtenIds = (writtenOriginals ?? [current]).map(({ id }) => id);
  return listOriginals(collectionName, current).some(
    ({ id, deleted }) => !deleted && !writtenIds.includes(id),
  );
}

/** A scout or activity that the write created stays whole while a live record that stays refers to it. */
function addReferencedRows(
  troop: Troop,
  rows: readonly WrittenRow[],
  skippedRows: readonly WrittenRow[],
): readonly WrittenRow[] {
  const createdRootIds = new Set<FieldValue>(
    rows
      .filter((row) => !row.previous && !isScoutCollection(row.collectionName))
      .map(({ current }) => current.id),
  );
  if (createdRootIds.size === 0) return skippedRows;

  const skippedRecords = new Set(skippedRows.map(({ current }) => current));
  const writtenRecords = new Set(rows.map(({ current }) => current));
  const retainedIds = new Set<FieldValue>(skippedRows.map(({ current }) => current.id));
  const stored = flattenTroop(troop);
  for (const name of COLLECTION_NAMES) {
    for (const row of stored[name]) {
      if (writtenRecords.has(row) && !skippedRecords.has(row)) continue;
      for (const fieldName of row.deleted ? ['mergedIntoId'] : REFERENCE_FIELDS)
        retainedIds.add(getFieldValue(row, fieldName));
    }
  }
  const isRetained = (id: FieldValue) => createdRootIds.has(id) && retainedIds.has(id);
  const expandedRows = rows.filter(
    ({ current }) =>
      skippedRecords.has(current) ||
      isRetained(current.id) ||
      isRetained(getFieldValue(current, 'scoutId')) ||
      (isRetained(getFieldValue(current, 'activityId')) &&
        !createdRootIds.has(getFieldValue(current, 'scoutId'))),
  );
  return expandedRows.length === skippedRows.length
    ? skippedRows
    : addReferencedRows(troop, rows, expandedRows);
}

/** Returns those of a write's `rows` that undoing it must leave, because a later write depends on them. */
export function listSkippedRows(
  troop: Troop,
  rows: readonly WrittenRow[],
  laterWriteSets: readonly WriteSet[],
): readonly WrittenRow[] {
  const laterFieldsById = mergeWriteSets(laterWriteSets);
  // Reversing a part of a separation would hide the duplicate's records.
  if (rows.some((row) => restoresStaleMerge(troop, row, laterFieldsById)))
    return rows.filter(({ fieldNames }) => fieldNames.length > 0);
  const changedRows = rows.filter((row) => {
    const { current, fieldNames } = row;
    const laterFields = laterFieldsById.get(current.id) ?? [];
    const isChanged = laterFields.some((name) => name === 'deleted' || fieldNames.includes(name));
    return (
      fieldNames.length > 0 &&
      (isChanged ||
        hasMoved(troop, current) ||
        hasGainedOriginal(row) ||
        hasLostActivity(troop, row))
    );
  });
  return addReferencedRows(troop, rows, changedRows);
}
