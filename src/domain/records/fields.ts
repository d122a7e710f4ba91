import { getCollection, type CollectionName } from './collections';
import type { Provenance } from './fieldSchemas';
import type { LoggedDate, VersionedRecord } from './types';

// Access to a record's fields by name, for code that serves every collection.

export type FieldValue = string | number | boolean | null;

export function getFieldValue(row: object, fieldName: string): FieldValue {
  return (row as Record<string, FieldValue | undefined>)[fieldName] ?? null;
}

/** A record must belong to a collection that has a `dateField`. */
export function getProvenance(row: VersionedRecord | LoggedDate): Provenance {
  return getFieldValue(row, 'provenance') as Provenance;
}

/** Throws when the collection has no `dateField`. */
export function getDateField(collectionName: CollectionName): string {
  const { dateField } = getCollection(collectionName);
  if (!dateField) throw new Error(`The collection "${collectionName}" has no dateField.`);
  return dateField;
}

/** Returns null when the collection has no `dateField`. */
export function getRecordDate(collectionName: CollectionName, row: VersionedRecord): string | null {
  const { dateField } = getCollection(collectionName);
  return dateField ? String(getFieldValue(row, dateField)) : null;
}

/** Returns the versioned field `fieldName` and its dependent fields. */
export function listFieldGroup(collectionName: CollectionName, fieldName: string): string[] {
  return [fieldName, ...(getCollection(collectionName).dependentFields?.[fieldName] ?? [])];
}

/** Returns the values of the versioned field `fieldName` and of its dependent fields. */
export function getFieldGroup(
  collectionName: CollectionName,
  row: object,
  fieldName: string,
): object {
  return Object.fromEntries(
    listFieldGroup(collectionName, fieldName).map((name) => [name, getFieldValue(row, name)]),
  );
}

/** Returns the versioned fields whose values differ. */
export function listChangedFields(
  collectionName: CollectionName,
  first: VersionedRecord,
  second: VersionedRecord,
): string[] {
  return getCollection(collectionName).versionedFields.filter(
    (fieldName) => getFieldValue(first, fieldName) !== getFieldValue(second, fieldName),
  );
}

/** Returns the versioned fields that differ in their value or in a dependent field. */
export function listChangedFieldGroups(
  collectionName: CollectionName,
  first: VersionedRecord,
  second: VersionedRecord,
): string[] {
  return getCollection(collectionName).versionedFields.filter((fieldName) =>
    listFieldGroup(collectionName, fieldName).some(
      (name) => getFieldValue(first, name) !== getFieldValue(second, name),
    ),
  );
}

/**
 * Identifies `row` within one collection of one scout. Matching by this key equals matching by
 * derived id, and an incorrect id cannot give a scout two records of one item.
 */
export function getRecordKey(collectionName: CollectionName, row: VersionedRecord): string {
  return getCollection(collectionName).getNaturalKey?.(row) ?? row.id;
}
