import type { VersionedRecord } from './types';

/**
 * Replaces the clock in an import, so that a person's edit on any phone wins a merge: a new record
 * takes this value, and a revised record advances by 1 ms.
 */
export const UNIX_EPOCH = new Date(0).toISOString();

const PROVISIONAL_OFFSET_MS = 200 * 365 * 24 * 60 * 60 * 1000;

/**
 * Shifts `now` to before `UNIX_EPOCH`. A provisional record therefore loses a merge to any entered
 * or imported record, while provisional records keep their order among themselves.
 */
export function toProvisionalInstant(now: string): string {
  return new Date(Date.parse(now) - PROVISIONAL_OFFSET_MS).toISOString();
}

export function isProvisional({ updatedAt }: VersionedRecord): boolean {
  return updatedAt < UNIX_EPOCH;
}

/** Returns the later of `now` and `previous.updatedAt` plus 1 ms, so an edit wins on a slow clock. */
export function getNextUpdatedAt(previous: VersionedRecord | undefined, now: string): string {
  if (!previous || now > previous.updatedAt) return now;
  return new Date(Date.parse(previous.updatedAt) + 1).toISOString();
}

export function reviseRecord<Row extends VersionedRecord>(
  previous: Row,
  fields: Partial<Row>,
  now: string,
): Row {
  return { ...previous, ...fields, updatedAt: getNextUpdatedAt(previous, now) };
}

export function createTombstone<Row extends VersionedRecord>(previous: Row, now: string): Row {
  return { ...previous, deleted: true, updatedAt: getNextUpdatedAt(previous, now) };
}

export function excludeDeleted<Row extends VersionedRecord>(rows: readonly Row[]): Row[] {
  return rows.filter((row) => !row.deleted);
}

export function createTombstones<Row extends VersionedRecord>(
  rows: readonly Row[],
  now: string,
): Row[] {
  return excludeDeleted(rows).map((row) => createTombstone(row, now));
}

/**
 * Returns the row that stores a form's `fields`, or no row when `previous` already has them. An
 * unchanged form must not advance `updatedAt`, or it would override another phone's edit in a merge.
 */
export function listRowsToSave<Fields extends object>(
  id: string,
  previous: (VersionedRecord & NoInfer<Fields>) | undefined,
  fields: Fields,
  now: string,
): (VersionedRecord & Fields)[] {
  const fieldNames = Object.keys(fields) as (keyof Fields)[];
  if (previous?.deleted === false && fieldNames.every((name) => previous[name] === fields[name]))
    return [];
  return [{ ...fields, id, updatedAt: getNextUpdatedAt(previous, now), deleted: false }];
}
