import { compareStrings } from '../text';
import type { TroopRecord } from './recordIdentity';

type Fields = Readonly<Record<string, string | number | boolean | null>>;

/** A total order on the versions of one record. The result is positive when `first` wins. */
export function compareVersions(first: TroopRecord, second: TroopRecord): number {
  return (
    compareMergedIntoIds(first, second) ||
    compareStrings(first.updatedAt, second.updatedAt) ||
    Number(first.deleted) - Number(second.deleted) ||
    compareContents(first, second)
  );
}

/**
 * The tombstone of a duplicate scout wins over any edit: its records have already moved, so reviving
 * it would double them. Of two such tombstones, the lower `mergedIntoId` wins.
 */
function compareMergedIntoIds(first: TroopRecord, second: TroopRecord): number {
  const firstId = 'mergedIntoId' in first ? first.mergedIntoId : null;
  const secondId = 'mergedIntoId' in second ? second.mergedIntoId : null;
  if (firstId !== null && secondId !== null) return compareStrings(secondId, firstId);
  return Number(firstId !== null) - Number(secondId !== null);
}

export function hasEqualContents(first: TroopRecord, second: TroopRecord): boolean {
  return first === second || compareContents(first, second) === 0;
}

/** Null sorts first, so that a tie between two imports of a scout keeps the one with a birth date. */
function getSortKey(value: Fields[string] | undefined): string {
  return value === null ? '' : JSON.stringify(value);
}

/** Compares the alphabetically first field that differs. */
function compareContents(first: Fields, second: Fields): number {
  const [fieldName] = Object.keys(first)
    .filter((name) => first[name] !== second[name] && name !== 'id' && name !== 'updatedAt')
    .sort();
  if (fieldName === undefined) return 0;
  return compareStrings(getSortKey(first[fieldName]), getSortKey(second[fieldName]));
}
