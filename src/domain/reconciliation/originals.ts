// A record of a merged scout or activity lists its `originals`: the rows that the duplicates would
// have if they had stayed separate. A record without them is its own single original.
import {
  getCollection,
  isScoutCollection,
  type CollectionName,
  type RecordOf,
  type RootCollectionName,
  type TroopRecord,
} from '../records/collections';
import { getFieldValue, getRecordKey, listChangedFields } from '../records/fields';
import { deriveItemRecordId } from '../records/ids';
import type { VersionedRecord } from '../records/types';
import { copyField, NO_VERSION } from '../records/versions';
import { compareStrings } from '../text';
import { omitMarks } from './separationMarks';
import { UNASSIGNED_ID } from './types';

export type RootRecord = RecordOf<RootCollectionName>;

/** The scout and the activity that a record is or belongs to. */
export type RootIds = Partial<Record<RootCollectionName, string>>;

export const ROOT_COLLECTION_NAMES = ['scouts', 'activities'] as const;

const getScoutId = (row: VersionedRecord) => String(getFieldValue(row, 'scoutId'));

export function getRootIds(collectionName: CollectionName, row: TroopRecord): RootIds {
  if (!isScoutCollection(collectionName)) return { [collectionName]: row.id };
  const activityId = getFieldValue(row, 'activityId');
  return {
    scouts: getScoutId(row),
    ...(activityId !== null && { activities: String(activityId) }),
  };
}

export function mapRootIds(
  rootIds: RootIds,
  mapId: (id: string, name: RootCollectionName) => string,
): RootIds {
  const { scouts, activities } = rootIds;
  return {
    ...(scouts && { scouts: mapId(scouts, 'scouts') }),
    ...(activities && { activities: mapId(activities, 'activities') }),
  };
}

export function hasRoots(
  rootIds: RootIds,
  hasRoot: (name: RootCollectionName, id: string) => boolean,
): boolean {
  return ROOT_COLLECTION_NAMES.every((name) => !rootIds[name] || hasRoot(name, rootIds[name]));
}

/** Unlike a hash, XOR gives one id whether a record moves from scout C to A directly or through B. */
function xorIds(recordId: string, sourceScoutId: string, targetScoutId: string): string {
  return recordId.replace(/[^-]/g, (_digit, index: number) => {
    const readDigit = (id: string) => parseInt(id.charAt(index), 16);
    return (readDigit(recordId) ^ readDigit(sourceScoutId) ^ readDigit(targetScoutId)).toString(16);
  });
}

/** Returns `row` as a record of `rootIds`. Its id will be equal on every phone. */
export function setRootIds<Row extends TroopRecord>(
  collectionName: CollectionName,
  row: Row,
  { scouts, activities }: RootIds,
): Row {
  if (!isScoutCollection(collectionName)) return { ...row, id: scouts ?? activities ?? row.id };
  const scoutId = scouts ?? getScoutId(row);
  const id = getCollection(collectionName).getNaturalKey
    ? UNASSIGNED_ID
    : xorIds(row.id, getScoutId(row), scoutId);
  return { ...row, id, scoutId, ...(activities && { activityId: activities }) };
}

export function assignDerivedId<Row extends TroopRecord>(
  collectionName: CollectionName,
  row: Row,
): Row {
  if (row.id !== UNASSIGNED_ID) return row;
  return { ...row, id: deriveItemRecordId(getScoutId(row), getRecordKey(collectionName, row)) };
}

/** Identifies `row` within its collection, with or without an assigned id. */
export function getOriginKey(collectionName: CollectionName, row: VersionedRecord): string {
  return `${getScoutId(row)}:${getRecordKey(collectionName, row)}`;
}

/** Returns a scout or an activity that is merged into no other. Without `version` its `deleted` loses to any edit. */
export function unlinkRoot<Row extends TroopRecord>(
  name: RootCollectionName,
  row: Row,
  deleted: boolean,
  version = NO_VERSION,
): Row {
  return copyField(name, row, { ...row, deleted, mergedIntoId: null }, 'deleted', version);
}

export function listOriginals<Row extends TroopRecord>(
  collectionName: CollectionName,
  row: Row,
): readonly Row[] {
  if (row.originals) return row.originals as Row[];
  if (isScoutCollection(collectionName)) return [assignDerivedId(collectionName, row)];
  // Only the row itself says whether a scout or an activity is deleted or merged.
  return [omitMarks(row.deleted ? unlinkRoot(collectionName, row, false) : row)];
}

/** Returns a scout or an activity as it would be without its duplicates. */
export function findOwnOriginal<Row extends RootRecord>(
  name: RootCollectionName,
  root: Row | undefined,
): Row | undefined {
  return root && listOriginals(name, root).find(({ id }) => id === root.id);
}

/** Returns `row` with `originals` in their stored form: sorted, or null when they say no more than `row`. */
export function setOriginals<Row extends TroopRecord>(
  collectionName: CollectionName,
  row: Row,
  originals: readonly TroopRecord[],
): Row {
  const getKey = (record: TroopRecord) => getOriginKey(collectionName, record);
  const isRowItself = (original: TroopRecord) =>
    getKey(original) === getKey(row) &&
    (!isScoutCollection(collectionName) ||
      listChangedFields(collectionName, original, row).length === 0);
  if (originals.every(isRowItself)) return row.originals ? { ...row, originals: null } : row;
  const sorted = [...originals].sort((first, second) =>
    compareStrings(getKey(first), getKey(second)),
  );
  const isUnchanged =
    row.originals?.length === sorted.length &&
    sorted.every((original, index) => original === row.originals?.[index]);
  return isUnchanged ? row : { ...row, originals: sorted };
}

/** Like `setRootIds`, and the result lists the originals of `row`. */
export function moveRecord<Row extends TroopRecord>(
  collectionName: CollectionName,
  row: Row,
  rootIds: RootIds,
): Row {
  const movedRow = setRootIds(collectionName, row, rootIds);
  return setOriginals(collectionName, movedRow, listOriginals(collectionName, row));
}

/** Returns the id of the duplicate whose name `root` shows. What a user enters is meant for that one. */
export function getDisplayedOriginId(name: RootCollectionName, root: RootRecord): string {
  const hasRootName = (original: RootRecord) =>
    ['firstName', 'lastName', 'name'].every(
      (fieldName) =>
        getFieldValue(original, fieldName) === null ||
        getFieldValue(original, fieldName) === getFieldValue(root, fieldName),
    );
  return listOriginals(name, root).find(hasRootName)?.id ?? root.id;
}
