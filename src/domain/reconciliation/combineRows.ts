import { getCollection, type CollectionName, type TroopRecord } from '../records/collections';
import { addLoggedDates, getDateLog } from '../records/dateLog';
import { getFieldValue } from '../records/fields';
import { getNotes } from '../records/noteLines';
import { copyField } from '../records/versions';
import { compareProvenances, hasExactDate, overrideField, sortByField } from './fieldOrder';
import { mergeOriginals } from './mergeOriginals';
import { getJoinedNotes, joinNotes } from './notes';
import { listOriginals, setOriginals } from './originals';

/**
 * Of two duplicates, returns the one whose value of `fieldName` loses the least: a live record, a
 * filled field, more archived periods, or the earlier of two comparable dates. Returns null when
 * neither does.
 */
export function findPreferredDuplicate(
  collectionName: CollectionName,
  first: TroopRecord,
  second: TroopRecord,
  fieldName: string,
): TroopRecord | null {
  const firstValue = getFieldValue(first, fieldName);
  const secondValue = getFieldValue(second, fieldName);
  if (firstValue === secondValue || fieldName === 'archivedOn') return null;
  if (fieldName === 'deleted' || fieldName === 'isAbsent') return firstValue ? second : first;
  if (firstValue === null) return second;
  if (secondValue === null) return first;
  if (fieldName === 'archivedPeriods')
    return String(firstValue).length < String(secondValue).length ? second : first;
  if (fieldName !== getCollection(collectionName).dateField) return null;
  const evidenceOrder =
    hasExactDate(first) && hasExactDate(second) ? 0 : compareProvenances(first, second);
  if (evidenceOrder !== 0) return evidenceOrder > 0 ? first : second;
  return firstValue < secondValue ? first : second;
}

/** Combines the rows of two duplicates that another phone has merged, and keeps the id of `first`. */
export function combineRows(
  collectionName: CollectionName,
  first: TroopRecord,
  second: TroopRecord,
): TroopRecord {
  const { versionedFields, dateField } = getCollection(collectionName);
  const result = versionedFields.reduce((row, fieldName) => {
    if (fieldName === dateField && first.deleted !== second.deleted) {
      return copyField(collectionName, row, first.deleted ? second : first, fieldName);
    }
    const [winner, loser] = sortByField(collectionName, first, second, fieldName);
    if (fieldName === 'notes') {
      return getJoinedNotes(collectionName, first, second) === getNotes(winner)
        ? copyField(collectionName, row, winner, fieldName)
        : joinNotes(collectionName, row, second);
    }
    if (findPreferredDuplicate(collectionName, first, second, fieldName) === loser)
      return overrideField(collectionName, row, { fieldName, chosen: loser, refused: winner });
    const copy = copyField(collectionName, row, winner, fieldName);
    return fieldName === dateField ? addLoggedDates(copy, getDateLog(loser)) : copy;
  }, first);
  const originals = [first, second].flatMap((row) => listOriginals(collectionName, row));
  return setOriginals(collectionName, result, mergeOriginals(collectionName, originals));
}
