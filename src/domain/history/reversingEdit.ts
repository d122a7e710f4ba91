import { confirmDate } from '../reconciliation/fieldOrder';
import { restoreOutrankedDate } from '../reconciliation/outrankedDates';
import { getCollection, type TroopRecord } from '../records/collections';
import { omitOutrankedDates } from '../records/dateLog';
import { reviseRecord } from '../records/edits';
import { getFieldGroup, getFieldValue } from '../records/fields';
import { getFieldVersion, getUndoneEntryKey, NO_VERSION } from '../records/versions';
import type { HistoryEntry } from './types';
import type { WrittenRow } from './writtenRows';

/**
 * Once exported, this phone's own change is reversed by a new edit, and so is a date that an import
 * replaced or a value that the user chose from a backup. A merge or an import has no authority to
 * delete records on other phones.
 */
export function needsReversingEdit(
  { summary, isExported, createdAt }: HistoryEntry,
  { collectionName, previous, current, fieldNames }: WrittenRow,
): boolean {
  if (!isExported) return false;
  if (summary.type !== 'reconciliation' || summary.sourceType === 'duplicate') return true;
  if (!previous || previous.deleted) return false;
  if (summary.sourceType === 'import') return getCollection(collectionName).dateField !== undefined;
  // A user's choice has the time of the write as its version, and a merged value has the source's.
  return (
    summary.sourceType === 'backup' &&
    fieldNames.length > 0 &&
    fieldNames.every((name) => getFieldVersion(current, name) === createdAt)
  );
}

/** Annotates each field of `row` that had never been filled, so that its blank erases no older value. */
function annotateUndoneEntries(
  row: TroopRecord,
  { previous = row, current, fieldNames }: WrittenRow,
  { createdAt }: HistoryEntry,
): TroopRecord {
  return fieldNames
    .filter(
      (name) =>
        getFieldValue(previous, name) === null && getFieldVersion(previous, name) === NO_VERSION,
    )
    .reduce((result, name) => {
      // A merge of duplicates copies an older version, or none from an imported value.
      const version = getFieldVersion(current, name);
      if (version === NO_VERSION || getFieldValue(current, name) === null) return result;
      const annotation = { [getUndoneEntryKey(name)]: version < createdAt ? version : createdAt };
      return { ...result, fieldVersions: { ...result.fieldVersions, ...annotation } };
    }, row);
}

/**
 * Returns an edit that reverses the write on every phone that has received it. It has the time of the
 * write, so it replaces no later correction that this phone has yet to receive.
 */
export function createReversingEdit(
  entry: HistoryEntry,
  writtenRow: WrittenRow,
  now: string,
): TroopRecord {
  const { collectionName, previous, current, fieldNames } = writtenRow;
  // Unlike a reset, this retracts no date that another phone entered.
  if (!previous || previous.deleted)
    return reviseRecord(collectionName, omitOutrankedDates(current), { deleted: true }, now);

  const { dateField } = getCollection(collectionName);
  // A deletion changes no other field, and a tombstone can have taken another phone's edits since.
  if (current.deleted && !dateField) {
    const fields = getFieldGroup(collectionName, previous, 'deleted');
    return reviseRecord(collectionName, current, fields, entry.createdAt);
  }

  const row = fieldNames.reduce((result, fieldName) => {
    const fields = getFieldGroup(collectionName, previous, fieldName);
    // A removed line must also leave a note that another phone has since added to.
    return reviseRecord(
      collectionName,
      result,
      fields,
      fieldName === 'notes' ? now : entry.createdAt,
    );
  }, current);
  if (!dateField || !fieldNames.includes(dateField))
    return annotateUndoneEntries(row, writtenRow, entry);
  const restoredRow = restoreOutrankedDate(collectionName, row);
  return restoredRow === row ? confirmDate(collectionName, row) : restoredRow;
}
