import { groupBy, indexById } from '../arrays';
import { addSeparations } from '../reconciliation/addSeparations';
import { getRootIds, hasRoots } from '../reconciliation/originals';
import { copySeparations } from '../reconciliation/separationMarks';
import { COLLECTION_NAMES, isScoutCollection, type TroopRecord } from '../records/collections';
import { getFieldValue, listChangedFieldGroups } from '../records/fields';
import {
  createRecordSet,
  findRoot,
  listRows,
  listScoutIds,
  selectStoredRecords,
  type Troop,
} from '../records/troop';
import type { Changes, Settings, WritePlan } from '../records/types';
import { copyField } from '../records/versions';
import { createReversingEdit, needsReversingEdit } from './reversingEdit';
import { listSkippedRows } from './skippedRows';
import type { HistoryEntry, Reversal, WriteSet } from './types';
import { reverseWithOriginals, updateSeparationMarks } from './undoOriginals';
import { followSeparations } from './writtenOriginals';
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
    changes: toRecordSet(rows, (row) => reverseWithOriginals(row, restoreFields)),
    removals: createRecordSet((name) => [
      ...new Set([...createdRows[name], ...(isScoutCollection(name) ? ownedRows[name] : [])]),
    ]),
  };
}

/** Restores the values that a row shows if it still has another duplicate after the separation. */
function restoreCombinedRow(entry: HistoryEntry, row: WrittenRow, now: string) {
  if (!row.previous) return undefined;
  const restoredRow = entry.isExported ? createReversingEdit(entry, row, now) : restoreFields(row);
  const { current } = row;
  return restoredRow && { ...copySeparations(restoredRow, current), originals: current.originals };
}

/** Returns those of `removedRows` that are not stored again, and whose scout and activity still are. */
function selectRestorableRows(troop: Troop, { removedRows = {} }: Reversal): Changes {
  const stored = selectStoredRecords(troop, listScoutIds(removedRows));
  return createRecordSet((name) => {
    const storedById = indexById(listRows(stored, name));
    return listRows(removedRows, name).filter(
      (row) =>
        !storedById.has(row.id) &&
        hasRoots(
          getRootIds(name, row),
          (rootName, id) => findRoot(troop, rootName, id) !== undefined,
        ),
    );
  });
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

function indexWrittenOriginals(rows: readonly WrittenRow[]): Reversal['writtenOriginals'] {
  const index: Reversal['writtenOriginals'] = {};
  for (const { collectionName, current, writtenOriginals } of rows) {
    if (writtenOriginals) (index[collectionName] ??= {})[current.id] = writtenOriginals;
  }
  return index;
}

function createRemainingReversal(
  { movedOriginals }: Reversal,
  rows: readonly WrittenRow[],
): Reversal {
  const createdRows = toRecordSet(rows, getCreatedRow);
  return {
    scoutIds: listScoutIds(toRecordSet(rows, ({ current }) => current)),
    replacedRows: toRecordSet(rows, ({ previous }) => previous),
    writtenOriginals: indexWrittenOriginals(rows),
    movedOriginals: rows.length > 0 ? movedOriginals : undefined,
    changedFieldsById: Object.fromEntries(
      rows.filter((row) => row.previous).map((row) => [row.current.id, row.fieldNames]),
    ),
    createdIds: Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, createdRows[name].map(({ id }) => id)]),
    ),
    addedDecisionKeys: [],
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
  const rows = followSeparations(troop, reversal, listWrittenRows(troop, reversal));
  const skippedRowSet = new Set(listSkippedRows(troop, rows, laterWriteSets));
  // The separation rebuilds the records that a merge of duplicates combined, whatever has changed since.
  const isCombined = ({ collectionName, current, fieldNames }: WrittenRow) =>
    entry.summary.type === 'reconciliation' &&
    entry.summary.sourceType === 'duplicate' &&
    current.originals !== null &&
    (isScoutCollection(collectionName) || !fieldNames.includes('deleted'));
  const skippedRows = [...skippedRowSet].filter((row) => !isCombined(row));
  const reversedRows = rows.filter((row) => !skippedRowSet.has(row) && !isCombined(row));
  if (skippedRows.length > 0 && reversedRows.every(({ fieldNames }) => fieldNames.length === 0)) {
    return { changes: {}, skippedRows, status: entry.status, remainingReversal: reversal };
  }

  const editedRows = reversedRows.filter((row) => needsReversingEdit(entry, row));
  const edits = toRecordSet(editedRows, (row) =>
    reverseWithOriginals(row, (each) => createReversingEdit(entry, each, now)),
  );
  const uncombinedRows = toRecordSet(
    rows.filter((row) => !skippedRowSet.has(row) && isCombined(row)),
    (row) => restoreCombinedRow(entry, row, now),
  );
  const removedRows = selectRestorableRows(troop, reversal);
  const { changes, removals } = planExactReversal(
    troop,
    reversedRows.filter((row) => !needsReversingEdit(entry, row)),
  );
  const plan = {
    changes: createRecordSet((name) =>
      [changes, edits, uncombinedRows, removedRows].flatMap((each) => listRows(each, name)),
    ),
    removals,
  };
  return {
    ...addSeparations(troop, updateSeparationMarks(troop, plan, editedRows)),
    settings: reverseSettings(reversal, settings),
    removedDecisionKeys: reversal.addedDecisionKeys,
    skippedRows,
    status: skippedRows.length > 0 ? 'partlyUndone' : 'undone',
    remainingReversal: createRemainingReversal(reversal, skippedRows),
  };
}
