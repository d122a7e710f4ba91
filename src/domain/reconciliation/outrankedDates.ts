import {
  getCollection,
  isCompletionCollection,
  type CollectionName,
  type TroopRecord,
} from '../records/collections';
import {
  addLoggedDates,
  getDateLog,
  getLogKey,
  hasDateStatus,
  hasRetractedDate,
  isRetracted,
  markRetracted,
  retractLoggedDates,
  toLoggedDate,
} from '../records/dateLog';
import { getDateField, getRecordDate } from '../records/fields';
import { isExactProvenance } from '../records/fieldSchemas';
import type { SourceType } from '../records/types';
import { addMilliseconds, copyField, getFieldVersion, NO_VERSION } from '../records/versions';
import {
  compareField,
  compareProvenances,
  hasExactDate,
  overrideField,
  sortByField,
} from './fieldOrder';
import type { RecordPair } from './types';

type RowPair = Pick<RecordPair, 'collectionName' | 'incoming'> & { local: TroopRecord };

/** True when the phone that wrote `tombstone` had `date` for that record, then or before. */
export function isResetOfDate(
  collectionName: CollectionName,
  tombstone: TroopRecord,
  date: string | null,
): boolean {
  return getRecordDate(collectionName, tombstone) === date || hasRetractedDate(tombstone, date);
}

/** Returns `row` with the strongest outranked date in its log, if its own date is retracted or weaker. */
export function restoreOutrankedDate(
  collectionName: CollectionName,
  row: TroopRecord,
): TroopRecord {
  const strongestEntry = getDateLog(row)
    .filter((entry) => !isRetracted(entry) && isExactProvenance(entry.provenance))
    .sort(compareProvenances)
    .at(-1);
  if (!strongestEntry) return row;
  if (
    compareProvenances(strongestEntry, row) <= 0 &&
    !hasDateStatus(collectionName, row, 'retracted')
  )
    return row;
  const dateField = getDateField(collectionName);
  const { date, provenance, enteredBy, version } = strongestEntry;
  const fields = {
    [dateField]: date,
    provenance,
    ...(isCompletionCollection(collectionName) && { enteredBy }),
  };
  return copyField(collectionName, row, { ...row, ...fields }, dateField, version ?? NO_VERSION);
}

/**
 * Returns `incoming`, unless one side retracts or resets the other's date. The date which that one
 * had outranked then returns, and the result has it in place of the date of `incoming`.
 */
export function offerOutrankedDate({ collectionName, local, incoming }: RowPair): TroopRecord {
  const { dateField } = getCollection(collectionName);
  if (!dateField || [local, incoming].every((row) => getDateLog(row).every(isRetracted)))
    return incoming;

  if (local.deleted === incoming.deleted) {
    const [winner, loser] = sortByField(collectionName, local, incoming, dateField);
    const merged = addLoggedDates(winner, getDateLog(loser));
    const restored = restoreOutrankedDate(collectionName, merged);
    return restored === merged
      ? incoming
      : copyField(collectionName, incoming, restored, dateField);
  }

  const [winner, loser] = sortByField(collectionName, local, incoming, 'deleted');
  if (!winner.deleted) return incoming;
  const resetDates = [toLoggedDate(collectionName, loser, 'retracted'), ...getDateLog(loser)]
    .filter(({ date }) => isResetOfDate(collectionName, winner, date))
    .map(markRetracted);
  const merged = addLoggedDates(loser, [...resetDates, ...getDateLog(winner)]);
  const restored = restoreOutrankedDate(collectionName, merged);
  if (restored === merged) return incoming;
  return overrideField(collectionName, restored, {
    fieldName: 'deleted',
    chosen: restored,
    refused: winner,
  });
}

/** Returns `row`, the result of a merge, with the logs of both sides and the date that lost. */
export function logLosingDates(
  { collectionName, local, incoming }: RowPair,
  row: TroopRecord,
  sourceType: SourceType,
): TroopRecord {
  const { dateField } = getCollection(collectionName);
  if (!dateField) return row;
  // A winner that this phone leaves out must not retract the date that stays.
  if (!incoming.deleted && compareField(collectionName, incoming, row, dateField) > 0) return row;

  // A file and a duplicate keep their own dates, and an inexact date never returns.
  const logsIncoming =
    (sourceType === 'share' || sourceType === 'backup') && hasExactDate(incoming);
  const losingDates = (logsIncoming ? [local, incoming] : [local])
    .filter((side) => side !== row)
    .map((side) => toLoggedDate(collectionName, side, side.deleted ? 'retracted' : 'outranked'))
    .filter(
      (entry) => getLogKey(entry) !== getLogKey(toLoggedDate(collectionName, row, entry.status)),
    );
  const result = addLoggedDates(row, [
    ...getDateLog(local),
    ...getDateLog(incoming),
    ...losingDates,
  ]);
  if (result.deleted) return retractLoggedDates(result);
  if (!hasDateStatus(collectionName, result, 'retracted')) return result;

  // A record that is kept against a reset needs a version of its date that is not retracted.
  const version = addMilliseconds(getFieldVersion(result, dateField) || result.updatedAt, 1);
  return copyField(collectionName, result, result, dateField, version);
}
