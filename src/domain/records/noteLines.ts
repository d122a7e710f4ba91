import { sha1 } from 'js-sha1';
import { getFieldValue } from './fields';
import type { VersionedRecord } from './types';

// A line that was removed from `notes` has a tombstone in `fieldVersions`: a hash of the line, with
// the version of its removal. It lets a merge tell a correction from a note written separately.

const TOMBSTONE_KEY_PREFIX = 'notes:';
const HASH_LENGTH = 8;

function getLineKey(line: string): string {
  return TOMBSTONE_KEY_PREFIX + sha1(line).slice(0, HASH_LENGTH);
}

export function getNotes(row: VersionedRecord): string {
  return String(getFieldValue(row, 'notes') ?? '');
}

export function listNoteLines(row: VersionedRecord): string[] {
  return getNotes(row).split('\n').filter(Boolean);
}

function listLineTombstones({ fieldVersions }: VersionedRecord) {
  if (!fieldVersions) return [];
  return Object.entries(fieldVersions).filter(([key]) => key.startsWith(TOMBSTONE_KEY_PREFIX));
}

export function isLineRemovedAfter(row: VersionedRecord, line: string, version: string): boolean {
  return (row.fieldVersions?.[getLineKey(line)] ?? version) > version;
}

/** Returns `row` with the tombstones of `replacedRows`, and one for each of their lines that it lacks. */
export function addLineTombstones<Row extends VersionedRecord>(
  row: Row,
  replacedRows: readonly VersionedRecord[],
  version: string,
): Row {
  const lines = new Set(listNoteLines(row));
  const tombstones = replacedRows.flatMap(listLineTombstones);
  for (const line of replacedRows.flatMap(listNoteLines)) {
    if (!lines.has(line)) tombstones.push([getLineKey(line), version]);
  }
  if (tombstones.length === 0) return row;
  const fieldVersions = { ...row.fieldVersions };
  for (const [key, removedAt] of tombstones) {
    if (removedAt && removedAt > (fieldVersions[key] ?? '')) fieldVersions[key] = removedAt;
  }
  return { ...row, fieldVersions };
}
