import { memoizeByReference } from '../memoize';
import { getCollection, type CollectionName, type TroopRecord } from '../records/collections';
import {
  addLoggedDates,
  getDateLog,
  hasDateStatus,
  markRetracted,
  toLoggedDate,
} from '../records/dateLog';
import { getFieldValue, getProvenance, listFieldGroup, type FieldValue } from '../records/fields';
import { isExactProvenance, PROVENANCES } from '../records/fieldSchemas';
import { addLineTombstones } from '../records/noteLines';
import type { LoggedDate } from '../records/types';
import {
  addMilliseconds,
  copyField,
  getFieldVersion,
  getNextVersion,
  isInvalidVersion,
} from '../records/versions';
import { compareStrings } from '../text';
import type { Clock } from './types';

const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

const getMaxVersion = memoizeByReference((clock: Clock) =>
  addMilliseconds(clock.now, MAX_CLOCK_SKEW_MS),
);

/** True when this phone's clock is slow, or the clock that produced `version` was fast. */
export function isFutureVersion(version: string, clock: Clock): boolean {
  return version > getMaxVersion(clock);
}

/** The result is positive when the date of `first` has the stronger evidence. */
export function compareProvenances(
  first: TroopRecord | LoggedDate,
  second: TroopRecord | LoggedDate,
): number {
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

/** Like `compareField`, without regard to retractions. */
export function compareEvidence(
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

/** The order on one versioned field, equal on every phone. The result is positive when `first` wins. */
export function compareField(
  collectionName: CollectionName,
  first: TroopRecord,
  second: TroopRecord,
  fieldName: string,
): number {
  const retractionOrder =
    fieldName === getCollection(collectionName).dateField
      ? Number(hasDateStatus(collectionName, second, 'retracted', first)) -
        Number(hasDateStatus(collectionName, first, 'retracted', second))
      : 0;
  return retractionOrder || compareEvidence(collectionName, first, second, fieldName);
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

/** Returns the later of two valid versions of `fieldName`, or `first.updatedAt` when neither has one. */
export function getLatestVersion(
  first: TroopRecord,
  second: TroopRecord,
  fieldName: string,
): string {
  const versions = [first, second].map((row) => getFieldVersion(row, fieldName));
  return (
    versions
      .filter((version) => !isInvalidVersion(version))
      .sort()
      .at(-1) || first.updatedAt
  );
}

/** Marks the date of `row` as a user's choice over the dates that its log retracts. */
export function confirmDate(collectionName: CollectionName, row: TroopRecord): TroopRecord {
  return addLoggedDates(row, [toLoggedDate(collectionName, row, 'confirmed')]);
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
  const replacedDates = [chosen, refused].flatMap((side) => [
    toLoggedDate(collectionName, side, 'retracted'),
    ...getDateLog(side).map(markRetracted),
  ]);
  const result = addLoggedDates(row, replacedDates);
  if (now === undefined) return result;
  const evidence = {
    provenance: hasExactDate(chosen) ? 'entered' : getProvenance(chosen),
  } as const;
  return confirmDate(collectionName, { ...result, ...evidence });
}
