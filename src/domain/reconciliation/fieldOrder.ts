import { memoizeByReference } from '../memoize';
import { getCollection, type CollectionName, type TroopRecord } from '../records/collections';
import { getFieldValue, getProvenance, listFieldGroup, type FieldValue } from '../records/fields';
import { isExactProvenance, PROVENANCES } from '../records/fieldSchemas';
import { addLineTombstones } from '../records/noteLines';
import { addMilliseconds, copyField, getFieldVersion, getNextVersion } from '../records/versions';
import { compareStrings } from '../text';
import type { Clock } from './types';

const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

const getMaxVersion = memoizeByReference((clock: Clock) =>
  addMilliseconds(clock.now, MAX_CLOCK_SKEW_MS),
);

/** True for a version that a wrong clock must have produced. */
export function isFutureVersion(version: string, clock: Clock): boolean {
  return version > getMaxVersion(clock);
}

/** The result is positive when the date of `first` has the stronger evidence. */
export function compareProvenances(first: TroopRecord, second: TroopRecord): number {
  return PROVENANCES.indexOf(getProvenance(first)) - PROVENANCES.indexOf(getProvenance(second));
}

export function hasExactDate(row: TroopRecord): boolean {
  return isExactProvenance(getProvenance(row));
}

/** A value sorts after a blank. */
function compareValues(first: FieldValue, second: FieldValue): number {
  if (first === null || second === null) return Number(first !== null) - Number(second !== null);
  return compareStrings(String(first), String(second));
}

/** A total order on one versioned field, equal on every phone. The result is positive when `first` wins. */
export function compareField(
  collectionName: CollectionName,
  first: TroopRecord,
  second: TroopRecord,
  fieldName: string,
): number {
  const isDate = fieldName === getCollection(collectionName).dateField;
  const order =
    (isDate ? compareProvenances(first, second) : 0) ||
    compareStrings(getFieldVersion(first, fieldName), getFieldVersion(second, fieldName));
  if (order !== 0) return order;
  for (const name of listFieldGroup(collectionName, fieldName)) {
    const valueOrder = compareValues(getFieldValue(first, name), getFieldValue(second, name));
    // Of two dates with equal evidence and versions, the earlier wins.
    if (valueOrder !== 0) return isDate && name === fieldName ? -valueOrder : valueOrder;
  }
  return 0;
}

/** Returns the row that wins `fieldName`, and then the other. */
export function sortByField(
  collectionName: CollectionName,
  first: TroopRecord,
  second: TroopRecord,
  fieldName: string,
): [winner: TroopRecord, loser: TroopRecord] {
  return compareField(collectionName, first, second, fieldName) >= 0
    ? [first, second]
    : [second, first];
}

/** Returns the later of two versions of `fieldName`, or `first.updatedAt` when neither has one. */
export function getLatestVersion(
  first: TroopRecord,
  second: TroopRecord,
  fieldName: string,
): string {
  const firstVersion = getFieldVersion(first, fieldName);
  const secondVersion = getFieldVersion(second, fieldName);
  return (firstVersion > secondVersion ? firstVersion : secondVersion) || first.updatedAt;
}

interface Override {
  fieldName: string;
  chosen: TroopRecord;
  refused: TroopRecord;
  /**
   * The time of a user's choice. A rule's choice omits it and is only 1 ms newer than both sides, so
   * that it never replaces a later edit that this phone has not received.
   */
  now?: string;
}

/** Returns `target` with the value of `chosen`, as an edit that wins over `refused` on every phone. */
export function overrideField(
  collectionName: CollectionName,
  target: TroopRecord,
  { fieldName, chosen, refused, now }: Override,
): TroopRecord {
  const latestVersion = getLatestVersion(chosen, refused, fieldName);
  const version = getNextVersion(latestVersion, now ?? latestVersion);
  const row = copyField(collectionName, target, chosen, fieldName, version);
  if (fieldName === 'notes') return addLineTombstones(row, [refused], version);
  if (fieldName !== getCollection(collectionName).dateField) return row;
  const strongerRow = compareProvenances(chosen, refused) > 0 ? chosen : refused;
  const evidence = {
    provenance: hasExactDate(strongerRow) ? 'entered' : getProvenance(strongerRow),
  } as const;
  return { ...row, ...evidence };
}
