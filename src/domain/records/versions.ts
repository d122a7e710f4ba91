import { getCollection, type CollectionName, type RecordOf } from './collections';
import { getFieldValue, listFieldGroup } from './fields';
import type { VersionedRecord } from './types';

// A version is the UTC instant of a field's last change, and compares as a string.

/** The version of a field that was never filled, or that only an import has set. It sorts first. */
export const NO_VERSION = '';

/** A later instant would not have a four-digit year. */
const MAX_VERSION_MS = Date.parse('9999-12-31T23:59:59.999Z');

const MIN_INVALID_VERSION = '2100-01-01T00:00:00.000Z';

export function toVersion(timeMs: number): string {
  return new Date(Math.min(timeMs, MAX_VERSION_MS)).toISOString();
}

export function addMilliseconds(version: string, durationMs: number): string {
  return toVersion(Date.parse(version) + durationMs);
}

/** True for a version that says nothing about the order of edits. It is so on every phone, whatever its clock. */
export function isInvalidVersion(version: string): boolean {
  return version >= MIN_INVALID_VERSION;
}

/** Returns the later of `now` and a valid `previousVersion` plus 1 ms, so an edit wins on a slow clock. */
export function getNextVersion(previousVersion: string, now: string): string {
  if (isInvalidVersion(previousVersion) && !isInvalidVersion(now)) return now;
  return now > previousVersion ? now : addMilliseconds(previousVersion, 1);
}

function getImpliedVersion(row: VersionedRecord, fieldName: string, updatedAt: string): string {
  return getFieldValue(row, fieldName) === null ? NO_VERSION : updatedAt;
}

/** Unless `row.fieldVersions` lists it, a filled field has `updatedAt` and a blank one no version. */
export function getFieldVersion(row: VersionedRecord, fieldName: string): string {
  const listedVersion = row.fieldVersions?.[fieldName];
  if (listedVersion === undefined) return getImpliedVersion(row, fieldName, row.updatedAt);
  return listedVersion ?? NO_VERSION;
}

/** An annotation is an entry of `fieldVersions` with the key `<fieldName>:<label>`. It is copied with its field. */
function selectAnnotations(
  { fieldVersions }: VersionedRecord,
  isSelected: (fieldName: string) => boolean,
): VersionedRecord['fieldVersions'] {
  if (!fieldVersions) return null;
  const entries = Object.entries(fieldVersions).filter(([key]) => {
    const [fieldName = '', label] = key.split(':');
    return label !== undefined && isSelected(fieldName);
  });
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Returns `row` with the annotation `key` at `version`, or `row` itself when it has one that is no older. */
export function addAnnotation<Row extends VersionedRecord>(
  row: Row,
  key: string,
  version: string | null,
): Row {
  if (!version || version <= (row.fieldVersions?.[key] ?? NO_VERSION)) return row;
  return { ...row, fieldVersions: { ...row.fieldVersions, [key]: version } };
}

/** Returns `row` with each annotation of `source` whose key starts with `keyPrefix`. */
export function mergeAnnotations<Row extends VersionedRecord>(
  row: Row,
  source: VersionedRecord,
  keyPrefix: string,
): Row {
  if (!source.fieldVersions) return row;
  return Object.entries(source.fieldVersions)
    .filter(([key]) => key.startsWith(keyPrefix))
    .reduce((result, [key, version]) => addAnnotation(result, key, version), row);
}

/** The key of an annotation that gives the version of a field's first value, which an undo has removed. */
export function getUndoneEntryKey(fieldName: string): string {
  return `${fieldName}:undone`;
}

/** Returns `row` with the versions that `getVersion` gives, stored in their shortest form. */
export function setFieldVersions<Row extends VersionedRecord>(
  collectionName: CollectionName,
  row: Row,
  getVersion: (fieldName: string) => string,
): Row {
  const entries = getCollection(collectionName).versionedFields.map((fieldName) => ({
    fieldName,
    version: getVersion(fieldName),
  }));
  const latestVersion = entries.reduce(
    (latest, { version }) => (version > latest ? version : latest),
    NO_VERSION,
  );
  const updatedAt = latestVersion || row.updatedAt;
  let fieldVersions = selectAnnotations(row, () => true);
  for (const { fieldName, version } of entries) {
    if (version === getImpliedVersion(row, fieldName, updatedAt)) continue;
    fieldVersions ??= {};
    fieldVersions[fieldName] = version || null;
  }
  return { ...row, updatedAt, fieldVersions };
}

/** Returns `target` with the value and dependent fields of `fieldName` taken from `source`. */
export function copyField<Row extends VersionedRecord>(
  collectionName: CollectionName,
  target: Row,
  source: Row,
  fieldName: string,
  version = getFieldVersion(source, fieldName),
): Row {
  const copiedNames = listFieldGroup(collectionName, fieldName);
  if (fieldName === getCollection(collectionName).dateField) copiedNames.push('dateLog');
  const values = Object.fromEntries(copiedNames.map((name) => [name, getFieldValue(source, name)]));
  const fieldVersions = {
    ...selectAnnotations(target, (name) => name !== fieldName),
    ...selectAnnotations(source, (name) => name === fieldName),
  };
  return setFieldVersions(collectionName, { ...target, ...values, fieldVersions }, (name) =>
    name === fieldName ? version : getFieldVersion(target, name),
  );
}

/** Returns `row` with `fieldNames` blank and without versions, so that they change nothing in a merge. */
export function omitFields<Row extends VersionedRecord>(
  collectionName: CollectionName,
  row: Row,
  fieldNames: readonly string[],
): Row {
  const blankValues = Object.fromEntries(fieldNames.map((name) => [name, null]));
  const fieldVersions = selectAnnotations(row, (name) => !fieldNames.includes(name));
  return setFieldVersions(collectionName, { ...row, ...blankValues, fieldVersions }, (name) =>
    fieldNames.includes(name) ? NO_VERSION : getFieldVersion(row, name),
  );
}

/** Omits the originals of `scout`, and every versioned field but its first name and `deleted`. */
export function omitProfile(scout: RecordOf<'scouts'>): RecordOf<'scouts'> {
  const fieldNames = getCollection('scouts').versionedFields.filter(
    (name) => name !== 'deleted' && name !== 'firstName',
  );
  return omitFields('scouts', { ...scout, originals: null }, fieldNames);
}
