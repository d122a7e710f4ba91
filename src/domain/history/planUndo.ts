import { groupBy } from '../arrays';
import { COLLECTION_NAMES, isScoutCollection, type TroopRecord } from '../records/collections';
import { getFieldValue, listChangedFieldGroups } from '../records/fields';
import { createRecordSet, listRows, selectStoredRecords, type Troop } from '../records/troop';
import type { Settings, WritePlan } from '../records/types';
import { copyField } from '../records/versions';
import { createReversingEdit, needsReversingEdit } from './reversingEdit';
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

/** Reverses a write, except the records that were changed again since. */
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

  const edits = toRecordSet(reversedRows, (row) =>
    needsReversingEdit(entry, row) ? createReversingEdit(entry, row, now) : undefined,
  );
  const { changes, removals } = planExactReversal(
    troop,
    reversedRows.filter((row) => !needsReversingEdit(entry, row)),
  );
  return {
    changes: createRecordSet((name) => listRows(changes, name).concat(edits[name])),
    removals,
    settings: reverseSettings(reversal, settings),
    removedDeclinedKeys: reversal.addedDeclinedKeys,
    skippedRows,
    status: skippedRows.length > 0 ? 'partlyUndone' : 'undone',
    remainingReversal: createRemainingReversal(reversal, skippedRows),
  };
}
