import { groupBy, indexById } from '../arrays';
import {
  COLLECTION_NAMES,
  getCollection,
  isScoutCollection,
  type TroopRecord,
} from '../records/collections';
import { reviseRecord } from '../records/edits';
import {
  getFieldValue,
  getProvenance,
  listChangedFields,
  listFieldGroup,
  type FieldValue,
} from '../records/fields';
import {
  createRecordSet,
  flattenRecords,
  listRows,
  selectStoredRecords,
  type Troop,
} from '../records/troop';
import type { Changes, Settings, WritePlan } from '../records/types';
import type { HistoryEntry, Reversal } from './types';
import { listWrittenRows, type WrittenRow } from './writtenRows';

export interface UndoRequest {
  entry: HistoryEntry;
  reversal: Reversal;
  /** The rows that each later write replaced, oldest write first. */
  laterReplacedRows: readonly Changes[];
}

export interface UndoPlan extends WritePlan {
  /** The records that were changed again since, and stay as they are. */
  skippedRows: readonly WrittenRow[];
  status: HistoryEntry['status'];
  /** Reverses `skippedRows` once the later changes are undone. */
  remainingReversal: Reversal;
}

const REFERENCE_FIELDS = ['scoutId', 'activityId', 'mergedIntoId'];

function listAllRows(changes: Changes): TroopRecord[] {
  return COLLECTION_NAMES.flatMap((name) => listRows(changes, name));
}

function toRecordSet(
  rows: readonly WrittenRow[],
  getRow: (row: WrittenRow) => TroopRecord | undefined,
) {
  const rowsByCollection = groupBy(rows, (row) => row.collectionName);
  return createRecordSet((name) =>
    (rowsByCollection.get(name) ?? []).flatMap((row) => getRow(row) ?? []),
  );
}

/** A record of a scout who was since merged into another has moved, so it counts as changed. */
function listChangedRows(
  troop: Troop,
  rows: readonly WrittenRow[],
  laterReplacedRows: readonly Changes[],
): WrittenRow[] {
  // The first later write to replace a row holds the state in which this write left it.
  const writtenStateById = indexById([...laterReplacedRows].reverse().flatMap(listAllRows));
  return rows.filter(({ collectionName, current }) => {
    const writtenState = writtenStateById.get(current.id) ?? current;
    const owner = troop.recordsByScoutId.get(String(getFieldValue(current, 'scoutId')));
    return (
      Boolean(owner?.scout.mergedIntoId) ||
      listChangedFields(collectionName, writtenState, current).length > 0
    );
  });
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
  for (const row of listAllRows(
    flattenRecords([...troop.recordsByScoutId.values()], troop.activityById.values()),
  )) {
    if (writtenRecords.has(row) && !skippedRecords.has(row)) continue;
    for (const fieldName of row.deleted ? ['mergedIntoId'] : REFERENCE_FIELDS)
      retainedIds.add(getFieldValue(row, fieldName));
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

/** Writes no tombstone, because another phone may hold real records under the same ids. */
function planExactReversal(troop: Troop, rows: readonly WrittenRow[]): WritePlan {
  const createdRows = toRecordSet(rows, ({ previous, current }) =>
    previous ? undefined : current,
  );
  // A removed scout can own tombstones that later writes created.
  const ownedRows = selectStoredRecords(
    troop,
    createdRows.scouts.map(({ id }) => id),
  );
  return {
    changes: toRecordSet(rows, ({ previous }) => previous),
    removals: createRecordSet((name) => [
      ...new Set([...createdRows[name], ...(isScoutCollection(name) ? ownedRows[name] : [])]),
    ]),
  };
}

/** Returns an edit that reverses the write on every phone that has received it. */
function createReversingEdit(
  { collectionName, previous, current }: WrittenRow,
  now: string,
): TroopRecord {
  if (!previous || previous.deleted)
    return reviseRecord(collectionName, current, { deleted: true }, now);
  const { versionedFields, dateField } = getCollection(collectionName);
  const fields = Object.fromEntries(
    versionedFields
      .flatMap((fieldName) => listFieldGroup(collectionName, fieldName))
      .map((name) => [name, getFieldValue(previous, name)]),
  );
  // As `imported`, the previous date would lose to the entered date that it replaces.
  if (dateField && !current.deleted && getProvenance(previous) === 'imported')
    fields.provenance = 'entered';
  return reviseRecord(collectionName, current, fields, now);
}

/** Restores each setting that still has the value that the write gave it. */
function reverseSettings(
  { settings }: Reversal,
  currentSettings: Settings,
): Partial<Settings> | undefined {
  if (!settings) return undefined;
  return Object.fromEntries(
    Object.entries(settings.written)
      .filter(([name, value]) => getFieldValue(currentSettings, name) === value)
      .map(([name]) => [name, getFieldValue(settings.previous, name)]),
  );
}

/**
 * Reverses a write. This phone's own change, once exported, is reversed by new edits. Any other write
 * is reversed exactly: a merge or an import has no authority to delete records on other phones.
 */
export function planUndo(
  troop: Troop,
  settings: Settings,
  { entry, reversal, laterReplacedRows }: UndoRequest,
  now: string,
): UndoPlan {
  const rows = listWrittenRows(troop, reversal);
  const skippedRows = addReferencedRows(
    troop,
    rows,
    listChangedRows(troop, rows, laterReplacedRows),
  );
  const skippedRowSet = new Set(skippedRows);
  const reversedRows = rows.filter((row) => !skippedRowSet.has(row));
  if (reversedRows.length === 0 && skippedRows.length > 0) {
    return { changes: {}, skippedRows, status: entry.status, remainingReversal: reversal };
  }

  const isOwnChange =
    entry.summary.type !== 'reconciliation' || entry.summary.sourceType === 'duplicate';
  const skippedCreations = toRecordSet(skippedRows, ({ previous, current }) =>
    previous ? undefined : current,
  );
  return {
    ...(isOwnChange && entry.isExported
      ? { changes: toRecordSet(reversedRows, (row) => createReversingEdit(row, now)) }
      : planExactReversal(troop, reversedRows)),
    settings: reverseSettings(reversal, settings),
    removedDeclinedKeys: reversal.addedDeclinedKeys,
    skippedRows,
    status: skippedRows.length > 0 ? 'partlyUndone' : 'undone',
    remainingReversal: {
      scoutIds: reversal.scoutIds,
      replacedRows: toRecordSet(skippedRows, ({ previous }) => previous),
      createdIds: Object.fromEntries(
        COLLECTION_NAMES.map((name) => [name, skippedCreations[name].map(({ id }) => id)]),
      ),
      addedDeclinedKeys: [],
      settings: null,
    },
  };
}
