import {
  getCollection,
  type CollectionName,
  type RecordOf,
  type ScoutCollectionName,
} from './collections';
import { addLoggedDates, retractLoggedDates, toLoggedDate } from './dateLog';
import { getRecordKey, listChangedFieldGroups } from './fields';
import { deriveItemRecordId } from './ids';
import { addLineTombstones } from './noteLines';
import type { ScoutRecords } from './troop';
import type { VersionedRecord } from './types';
import { getFieldVersion, getNextVersion, NO_VERSION, setFieldVersions } from './versions';

/** A record without its id, its version fields and its `dateLog`. */
export type RecordFields<Name extends CollectionName> = Omit<
  RecordOf<Name>,
  keyof VersionedRecord | 'dateLog'
>;
export type ItemFields<Name extends ScoutCollectionName> = Omit<RecordFields<Name>, 'scoutId'>;

/** Returns a record that a person entered: each filled field has the version `now`. */
export function createRecord<Fields extends object>(
  id: string,
  fields: Fields,
  now: string,
): VersionedRecord & Fields {
  return { id, updatedAt: now, deleted: false, fieldVersions: null, originals: null, ...fields };
}

/** Like `createRecord`, with an empty `dateLog` when the collection has a `dateField`. */
function createCollectionRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string,
  fields: object,
  now: string,
): RecordOf<Name> {
  const logField = getCollection(collectionName).dateField ? { dateLog: null } : undefined;
  const row: VersionedRecord = createRecord(id, { ...fields, ...logField }, now);
  return row as RecordOf<Name>;
}

/** Returns a record read from a file. Only its `dateField` has a version, so any edit wins over it. */
export function createImportedRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string,
  fields: RecordFields<Name>,
  now: string,
) {
  const { dateField } = getCollection(collectionName);
  const row = createCollectionRecord(collectionName, id, fields, now);
  return setFieldVersions(collectionName, row, (fieldName) =>
    fieldName === dateField ? now : NO_VERSION,
  );
}

/**
 * Gives a new version to each field that `fields` changes, and returns `previous` itself when there
 * is none. Restoring a tombstone also renews its date. The date that is replaced is retracted.
 */
export function reviseRecord<Row extends VersionedRecord>(
  collectionName: CollectionName,
  previous: Row,
  fields: Partial<NoInfer<Row>> | Pick<VersionedRecord, 'deleted'>,
  now: string,
): Row {
  const { dateField } = getCollection(collectionName);
  const row = { ...previous, ...fields };
  const changedFields = listChangedFieldGroups(collectionName, previous, row);
  if (changedFields.length === 0) return previous;
  if (dateField && previous.deleted && !row.deleted) changedFields.push(dateField);
  let result = setFieldVersions(collectionName, row, (fieldName) => {
    const version = getFieldVersion(previous, fieldName);
    return changedFields.includes(fieldName) ? getNextVersion(version, now) : version;
  });
  if (changedFields.includes('notes'))
    result = addLineTombstones(result, [previous], getFieldVersion(result, 'notes'));
  if (dateField && changedFields.includes(dateField))
    result = addLoggedDates(result, [toLoggedDate(collectionName, previous, 'retracted')]);
  return result.deleted ? retractLoggedDates(result) : result;
}

export function excludeDeleted<Row extends VersionedRecord>(rows: readonly Row[]): Row[] {
  return rows.filter((row) => !row.deleted);
}

export function createTombstones<Row extends VersionedRecord>(
  collectionName: CollectionName,
  rows: readonly Row[],
  now: string,
): Row[] {
  return excludeDeleted(rows).map((row) =>
    reviseRecord(collectionName, row, { deleted: true }, now),
  );
}

/** Returns the live record that has `fields`: a new one, or the scout's record with the same natural key. */
export function upsertItemRecord<Name extends Exclude<ScoutCollectionName, 'positionTerms'>>(
  collectionName: Name,
  records: ScoutRecords,
  fields: ItemFields<Name>,
  now: string,
): RecordOf<Name> {
  const scoutId = records.scout.id;
  const draft = createCollectionRecord(collectionName, '', { scoutId, ...fields }, now);
  const key = getRecordKey(collectionName, draft);
  const storedRows: readonly VersionedRecord[] = records[collectionName];
  const previous = storedRows.find((row) => getRecordKey(collectionName, row) === key);
  const row: VersionedRecord = previous
    ? reviseRecord(collectionName, previous, { ...fields, deleted: false }, now)
    : { ...draft, id: deriveItemRecordId(scoutId, key) };
  return row as RecordOf<Name>;
}
