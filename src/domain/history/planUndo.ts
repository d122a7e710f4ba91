import { groupBy } from '../arrays';
import { compareProvenances } from '../reconciliation/fieldOrder';
import { COLLECTION_NAMES, isScoutCollection, type TroopRecord } from '../records/collections';
import { reviseRecord } from '../records/edits';
import {
  getFieldValue,
  getProvenance,
  listChangedFieldGroups,
  listFieldGroup,
} from '../records/fields';
import { createRecordSet, selectStoredRecords, type Troop } from '../records/troop';
import type { Settings, WritePlan } from '../records/types';
import { copyField } from '../records/versions';
import { listSkippedRows } from './skippedRows';
import type { HistoryEntry, Reversal, WriteSet } from './types';
import { listWrittenRows, type WrittenRow } from './writtenRows';

export interface UndoRequest {
  entry: HistoryEntry;
  reversal: Reversal;
  laterWriteSets: readonly WriteSet[];
}

export interface UndoPlan extends WritePlan {
  /** The records that were changed again since, and stay as they are. */
  skippedRows: readonly WrittenRow[];
  status: HistoryEntry['status'];
  /** Reverses `skippedRows` once the later changes are undone. */
  remainingReversal: Reversal;
}

function toRecordSet(
  rows: readonly WrittenRow[],
  getRow: (row: WrittenRow) => TroopRecord | undefined,
) {
  const rowsByCollection = groupBy(rows, (row) => row.collectionName);
  return createRecordSet((name) =>
    (rowsByCollection.get(name) ?? []).map(getRow).filter((row) => row !== undefined),
  );
}

const getCreatedRow = ({ previous, current }: WrittenRow) => (previous ? undefined : current);

/** Returns `previous`, versions included, with each field that another write has changed since. */
function restoreFields({ collectionName, previous, current, fieldNames }: WrittenRow) {
  if (!previous) return undefined;
  return listChangedFieldGroups(collectionName, previous, current)
    .filter((fieldName) => !fieldNames.includes(fieldName))
    .reduce((row, fieldName) => copyField(collectionName, row, current, fieldName), previous);
}

/** Writes no tombstone, because another phone may hold real records under the same ids. */
function planExactReversal(troop: Troop, rows: readonly WrittenRow[]): WritePlan {
  const createdRows = toRecordSet(rows, getCreatedRow);
  // A removed scout can own tombstones that later writes created.
  const ownedRows = selectStoredRecords(
    troop,
    createdRows.scouts.map(({ id }) => id),
  );
  return {
    changes: toRecordSet(rows, restoreFields),
    removals: createRecordSet((name) => [
      ...new Set([...createdRows[name], ...(isScoutCollection(name) ? ownedRows[name] : [])]),
    ]),
  };
}

/** Returns an edit that reverses the write on every phone that has received it. */
function createReversingEdit(
  { collectionName, previous, current, fieldNames }: WrittenRow,
  now: string,
): TroopRecord {
  if (!previous || previous.deleted)
    return reviseRecord(collectionName, current, { deleted: true }, now);
  const fields = Object.fromEntries(
    fieldNames
      .flatMap((fieldName) => listFieldGroup(collectionName, fieldName))
      .map((name) => [name, getFieldValue(previous, name)]),
  );
  // With weaker evidence, the previous date would lose to the one that it replaces. An implied date
  // stays implied, because nobody gave it.
  const isDateRestored = 'provenance' in fields && !current.deleted;
  if (
    isDateRestored &&
    fields.provenance !== 'implied' &&
    compareProvenances(current, previous) > 0
  )
    fields.provenance = getProvenance(current);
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

function createRemainingReversal({ scoutIds }: Reversal, rows: readonly WrittenRow[]): Reversal {
  const createdRows = toRecordSet(rows, getCreatedRow);
  return {
    scoutIds: rows.length > 0 ? scoutIds : [],
    replacedRows: toRecordSet(rows, ({ previous }) => previous),
    changedFieldsById: Object.fromEntries(
      rows.filter((row) => row.previous).map((row) => [row.current.id, row.fieldNames]),
    ),
    createdIds: Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, createdRows[name].map(({ id }) => id)]),
    ),
    addedDeclinedKeys: [],
    settings: null,
  };
}

/**
 * Reverses a write. This phone's own change, once exported, is reversed by new edits. Any other write
 * is reversed exactly: a merge or an import has no authority to delete records on other phones.
 */
export function planUndo(
  troop: Troop,
  settings: Settings,
  { entry, reversal, laterWriteSets }: UndoRequest,
  now: string,
): UndoPlan {
  const rows = listWrittenRows(troop, reversal);
  const skippedRows = listSkippedRows(troop, rows, laterWriteSets);
  const skippedRowSet = new Set(skippedRows);
  const reversedRows = rows.filter((row) => !skippedRowSet.has(row));
  if (skippedRows.length > 0 && reversedRows.every(({ fieldNames }) => fieldNames.length === 0)) {
    return { changes: {}, skippedRows, status: entry.status, remainingReversal: reversal };
  }

  const isOwnChange =
    entry.summary.type !== 'reconciliation' || entry.summary.sourceType === 'duplicate';
  return {
    ...(isOwnChange && entry.isExported
      ? { changes: toRecordSet(reversedRows, (row) => createReversingEdit(row, now)) }
      : planExactReversal(troop, reversedRows)),
    settings: reverseSettings(reversal, settings),
    removedDeclinedKeys: reversal.addedDeclinedKeys,
    skippedRows,
    status: skippedRows.length > 0 ? 'partlyUndone' : 'undone',
    remainingReversal: createRemainingReversal(reversal, skippedRows),
  };
}
