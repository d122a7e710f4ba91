import { indexById } from '../arrays';
import {
  COLLECTION_NAMES,
  getCollection,
  type CollectionName,
  type TroopRecord,
} from '../records/collections';
import { listRows, selectStoredRecords, type Troop } from '../records/troop';
import type { Reversal } from './types';

export interface WrittenRow {
  collectionName: CollectionName;
  /** Undefined when the write created the record. */
  previous: TroopRecord | undefined;
  current: TroopRecord;
  /** The versioned fields that the write changed: all of them when it created, deleted or restored the record. */
  fieldNames: readonly string[];
  writtenOriginals?: readonly TroopRecord[];
}

/** Returns the records of a write that are still stored. */
export function listWrittenRows(
  troop: Troop,
  { scoutIds, replacedRows, createdIds, changedFieldsById, writtenOriginals }: Reversal,
): WrittenRow[] {
  const storedRecords = selectStoredRecords(troop, scoutIds);
  return COLLECTION_NAMES.flatMap((collectionName) => {
    const previousById = indexById(listRows(replacedRows, collectionName));
    const createdIdSet = new Set(createdIds[collectionName]);
    return listRows(storedRecords, collectionName)
      .filter(({ id }) => previousById.has(id) || createdIdSet.has(id))
      .map((current) => {
        const previous = previousById.get(current.id);
        const changedFields = changedFieldsById[current.id] ?? [];
        const fieldNames =
          !previous || changedFields.includes('deleted')
            ? getCollection(collectionName).versionedFields
            : changedFields;
        return {
          collectionName,
          previous,
          current,
          fieldNames,
          writtenOriginals: writtenOriginals?.[collectionName]?.[current.id],
        };
      });
  });
}
