import type { VersionedRecord } from './types';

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
