// A review shows a record but not its originals, which become records when duplicates are separated.
import { indexById } from '../arrays';
import {
  getOriginKey,
  getRootIds,
  listOriginals,
  ROOT_COLLECTION_NAMES,
  setRootIds,
  type RootRecord,
} from '../reconciliation/originals';
import {
  isScoutCollection,
  type CollectionName,
  type RootCollectionName,
  type TroopRecord,
} from '../records/collections';
import { getFieldValue } from '../records/fields';
import { createRecordSet, findRoot, listRows, type Troop } from '../records/troop';
import type { RecordSet } from '../records/types';
import { isRedactedActivity } from './sharedActivities';

/** True when each original of `row` has its own origin, and is an unmerged root or a record of the same item. */
export function hasValidOriginals(name: CollectionName, row: TroopRecord): boolean {
  if (!row.originals) return true;
  const originals = listOriginals(name, row);
  const getKey = (record: TroopRecord) => getOriginKey(name, record);
  const isValid = (original: TroopRecord) =>
    isScoutCollection(name)
      ? getKey(setRootIds(name, original, getRootIds(name, row))) === getKey(row)
      : getFieldValue(original, 'mergedIntoId') === null;
  return new Set(originals.map(getKey)).size === originals.length && originals.every(isValid);
}

/** Omits the originals of each record that a merge would move to an unrelated live scout or activity. */
export function omitForeignOriginals(troop: Troop, records: RecordSet): RecordSet {
  const rootById = {
    scouts: indexById<RootRecord>(records.scouts),
    activities: indexById<RootRecord>(records.activities),
  };
  function isForeign(name: RootCollectionName, holderId = '', originId = ''): boolean {
    const holder = rootById[name].get(holderId);
    if (!holder || isRedactedActivity(holder) || originId === holderId) return false;
    if (listOriginals(name, holder).some(({ id }) => id === originId)) return false;
    return [rootById[name].get(originId), findRoot(troop, name, originId)].some(
      (root) => root?.deleted === false,
    );
  }
  function hasForeignOriginal(collectionName: CollectionName, row: TroopRecord): boolean {
    if (!row.originals || !isScoutCollection(collectionName)) return false;
    const holderIds = getRootIds(collectionName, row);
    return listOriginals(collectionName, row).some((original) => {
      const originIds = getRootIds(collectionName, original);
      return ROOT_COLLECTION_NAMES.some((name) =>
        isForeign(name, holderIds[name], originIds[name]),
      );
    });
  }
  return createRecordSet((name) =>
    listRows(records, name).map((row) =>
      hasForeignOriginal(name, row) ? { ...row, originals: null } : row,
    ),
  );
}
