// A scout or an activity that lost a duplicate has a mark in `fieldVersions`, with the version of the
// merge that was reversed. It reaches a phone that must not receive the duplicate itself.
import { sha1 } from 'js-sha1';
import type { VersionedRecord } from '../records/types';
import { addAnnotation, mergeAnnotations, NO_VERSION } from '../records/versions';

const KEY_PREFIX = 'separated:';
/** Enough to tell the duplicates of one record apart, and too short to identify a scout. */
const HASH_LENGTH = 4;

const getMarkKey = (duplicateId: string) => KEY_PREFIX + sha1(duplicateId).slice(0, HASH_LENGTH);

export function markSeparated<Row extends VersionedRecord>(
  row: Row,
  duplicateId: string,
  mergeVersion: string,
): Row {
  return addAnnotation(row, getMarkKey(duplicateId), mergeVersion);
}

/** Returns the version of the last reversed merge of `duplicateId` into `row`, or `NO_VERSION`. */
export function getSeparatedVersion(row: VersionedRecord | undefined, duplicateId: string): string {
  return row?.fieldVersions?.[getMarkKey(duplicateId)] ?? NO_VERSION;
}

/** True when the merge of `duplicateId` into `row` at `mergeVersion` was reversed. */
export function isSeparated(
  row: VersionedRecord | undefined,
  duplicateId: string,
  mergeVersion: string,
): boolean {
  const version = getSeparatedVersion(row, duplicateId);
  return version !== NO_VERSION && version >= mergeVersion;
}

/** Returns `row` itself when it has every mark of `source`. */
export function copySeparations<Row extends VersionedRecord>(row: Row, source: Row): Row {
  return mergeAnnotations(row, source, KEY_PREFIX);
}

export function unmarkSeparated<Row extends VersionedRecord>(
  row: Row,
  duplicateId: string,
  mergeVersion: string,
): Row {
  return isSeparated(row, duplicateId, mergeVersion)
    ? omitMarks(row, getMarkKey(duplicateId))
    : row;
}

export function omitMarks<Row extends VersionedRecord>(row: Row, keyPrefix = KEY_PREFIX): Row {
  const entries = Object.entries(row.fieldVersions ?? {});
  const otherEntries = entries.filter(([key]) => !key.startsWith(keyPrefix));
  if (otherEntries.length === entries.length) return row;
  return {
    ...row,
    fieldVersions: otherEntries.length > 0 ? Object.fromEntries(otherEntries) : null,
  };
}
