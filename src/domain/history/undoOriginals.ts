import { listOriginals, ROOT_COLLECTION_NAMES, setOriginals } from '../reconciliation/originals';
import { copySeparations, markSeparated, unmarkSeparated } from '../reconciliation/separationMarks';
import type { TroopRecord } from '../records/collections';
import { getFieldValue } from '../records/fields';
import { composePlans, findRoot, listRows, type Troop } from '../records/troop';
import type { WritePlan } from '../records/types';
import { getFieldVersion } from '../records/versions';
import { findOriginalChange, indexOriginals } from './writtenOriginals';
import type { WrittenRow } from './writtenRows';

/**
 * Applies `reverseRow` to `writtenRow`, and to each of its originals that the write changed.
 * `reverseRow` returns undefined for a record that the undo removes.
 */
export function reverseWithOriginals(
  writtenRow: WrittenRow,
  reverseRow: (row: WrittenRow) => TroopRecord | undefined,
): TroopRecord | undefined {
  const { collectionName, previous, current, writtenOriginals } = writtenRow;
  const reversedRow = reverseRow(writtenRow);
  const row = reversedRow && copySeparations(reversedRow, current);
  if (!row || (!previous?.originals && !current.originals)) return row;

  const previousById = indexOriginals(collectionName, previous);
  const currentById = indexOriginals(collectionName, current);
  const originalById = new Map([...previousById, ...currentById]);
  // A write that met no duplicate changed the record's own original, and a merge came later.
  const ownChange = !writtenOriginals && previous && currentById.get(previous.id);
  const changes = ownChange
    ? [{ ...writtenRow, current: ownChange }]
    : (writtenOriginals ?? []).flatMap((written) => {
        const original = currentById.get(written.id);
        const previousOriginal = previousById.get(written.id);
        return (
          (original && findOriginalChange(collectionName, previousOriginal, written, original)) ??
          []
        );
      });
  for (const change of changes) {
    const original = reverseRow(change);
    if (original)
      originalById.set(original.id, listOriginals(collectionName, original)[0] ?? original);
    else originalById.delete(change.current.id);
  }
  return setOriginals(collectionName, row, [...originalById.values()]);
}

/** Marks the target of each merge of duplicates that `editedRows` reverse, and unmarks that of each one that `plan` restores. */
export function updateSeparationMarks(
  troop: Troop,
  plan: WritePlan,
  editedRows: readonly WrittenRow[],
): WritePlan {
  return ROOT_COLLECTION_NAMES.reduce((rootPlan, name) => {
    const reversedRows = editedRows.filter((row) => row.collectionName === name);
    const updates = [
      ...reversedRows.map(({ current }) => ({ row: current, updateMark: markSeparated })),
      ...listRows(plan.changes, name).map((row) => ({ row, updateMark: unmarkSeparated })),
    ].filter(({ row }) => getFieldValue(row, 'mergedIntoId') !== null);
    return updates.reduce((result, { row, updateMark }) => {
      const targetId = String(getFieldValue(row, 'mergedIntoId'));
      const target =
        listRows(result.changes, name).find(({ id }) => id === targetId) ??
        findRoot(troop, name, targetId);
      if (!target) return result;
      const updatedRow = updateMark(target, row.id, getFieldVersion(row, 'deleted'));
      return composePlans(result, { changes: { [name]: [updatedRow] } });
    }, rootPlan);
  }, plan);
}
