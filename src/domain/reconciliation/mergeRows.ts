import { getCollection, SCOUT_COLLECTION_NAMES, type TroopRecord } from '../records/collections';
import { getFieldValue } from '../records/fields';
import { createScoutRecords, type ScoutRecords, type Troop } from '../records/troop';
import type { Scout } from '../records/types';
import { copyField, mergeAnnotations } from '../records/versions';
import { compareField } from './fieldOrder';
import type { RecordPair } from './types';

export interface ResolvedPair {
  pair: RecordPair;
  row: TroopRecord;
}

/**
 * Returns `pair.local` with each of `fieldNames` that `pair.incoming` wins. When either side is a
 * tombstone, the date follows the winner of `deleted`, so a reset date never replaces a live one.
 */
export function mergeWinningFields(
  { collectionName, local, incoming }: Pick<RecordPair, 'collectionName' | 'local' | 'incoming'>,
  fieldNames = getCollection(collectionName).versionedFields,
): TroopRecord {
  if (!local) return incoming;
  const { dateField } = getCollection(collectionName);
  return fieldNames.reduce((row, fieldName) => {
    const followsDeleted = fieldName === dateField && (local.deleted || incoming.deleted);
    const order =
      (followsDeleted ? compareField(collectionName, incoming, local, 'deleted') : 0) ||
      compareField(collectionName, incoming, local, fieldName);
    // Two phones can give equal values equal versions, each 1 ms after the same edit.
    if (order === 0) return mergeAnnotations(row, incoming, `${fieldName}:`);
    return order > 0 ? copyField(collectionName, row, incoming, fieldName) : row;
  }, local);
}

/** Returns `row` with the `createdAt` of `other` when that is earlier. */
export function keepEarlierCreation(row: TroopRecord, other: TroopRecord): TroopRecord {
  const createdAt = String(getFieldValue(other, 'createdAt'));
  return createdAt < String(getFieldValue(row, 'createdAt')) ? { ...row, createdAt } : row;
}

/** Returns the records that the scout of `scoutPair` would have once `resolvedPairs` are written. */
export function previewScoutRecords(
  troop: Troop,
  scoutPair: RecordPair,
  resolvedPairs: readonly ResolvedPair[],
): ScoutRecords {
  const replacedRows = new Set(resolvedPairs.map(({ pair }) => pair.stored));
  return SCOUT_COLLECTION_NAMES.reduce(
    (records, name) => ({
      ...records,
      [name]: [
        ...records[name].filter((row) => !replacedRows.has(row)),
        ...resolvedPairs.filter(({ pair }) => pair.collectionName === name).map(({ row }) => row),
      ],
    }),
    troop.recordsByScoutId.get(scoutPair.key) ?? createScoutRecords(scoutPair.incoming as Scout),
  );
}
