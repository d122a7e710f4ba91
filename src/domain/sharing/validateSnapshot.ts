import { indexById } from '../arrays';
import {
  COLLECTION_NAMES,
  SCOUT_COLLECTION_NAMES,
  type RecordOf,
  type RootCollectionName,
} from '../records/collections';
import { getRecordKey } from '../records/fields';
import { InvalidRecordError, parseRecords, parseRows } from '../records/parseRecords';
import type { Troop } from '../records/troop';
import type { RecordSet, ScoutOwnedRecord } from '../records/types';
import { format1RowSchema, upgradeRecords } from '../records/upgradeRecords';
import {
  SNAPSHOT_FORMAT_VERSION,
  SnapshotError,
  snapshotHeaderSchema,
  type Snapshot,
} from './snapshot';
import { hasValidOriginals } from './validateOriginals';

const formatSchema = snapshotHeaderSchema.pick({ format: true, formatVersion: true }).loose();

/** Parses the text of a snapshot file. Throws `SnapshotError`. */
export function parseSnapshot(text: string): Snapshot {
  return validateSnapshot(parseJson(text));
}

function parseJson(text: string): unknown {
  try {
    // Trimming removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw new SnapshotError('invalidContent', 'The text is not valid JSON.');
  }
}

/** Returns `value` in the current format, with every record and reference checked. Throws `SnapshotError`. */
export function validateSnapshot(value: unknown): Snapshot {
  const fields = formatSchema.safeParse(value).data;
  if (!fields)
    throw new SnapshotError('unknownFormat', 'The format or formatVersion field is invalid.');
  if (fields.formatVersion > SNAPSHOT_FORMAT_VERSION) {
    throw new SnapshotError('newerFormat', `formatVersion ${fields.formatVersion} is unsupported.`);
  }
  const header = snapshotHeaderSchema.safeParse(fields).data;
  assertIntegrity(header !== undefined, 'The value does not match snapshotHeaderSchema.');
  const records = readRecords(fields, header.createdAt);
  assertReferences(records);
  return { ...header, formatVersion: SNAPSHOT_FORMAT_VERSION, ...records };
}

function readRecords(fields: Record<string, unknown>, createdAt: string): RecordSet {
  try {
    return parseRecords(
      fields.formatVersion === 1
        ? upgradeRecords((name) => parseRows(name, format1RowSchema, fields[name]), createdAt)
        : fields,
    );
  } catch (error) {
    throw error instanceof InvalidRecordError
      ? new SnapshotError('invalidContent', error.message)
      : error;
  }
}

function assertReferences(records: RecordSet): void {
  for (const name of COLLECTION_NAMES) {
    const ids = new Set(records[name].map((row) => row.id));
    assertIntegrity(ids.size === records[name].length, `Two records of ${name} have the same id.`);
    assertIntegrity(
      records[name].every((row) => hasValidOriginals(name, row)),
      `The originals of a record of ${name} repeat an origin or describe another record.`,
    );
  }
  const scoutById = indexById(records.scouts);
  const activityById = indexById(records.activities);
  assertMergedIntoIds('scouts', scoutById);
  assertMergedIntoIds('activities', activityById);
  for (const name of SCOUT_COLLECTION_NAMES) {
    assertIntegrity(
      records[name].every((row) => scoutById.has(row.scoutId)),
      `A scoutId in ${name} is missing from scouts.`,
    );
  }
  assertIntegrity(
    records.attendances.every((row) => row.deleted || activityById.has(row.activityId)),
    'An activityId in attendances is missing from activities.',
  );
}

function assertMergedIntoIds(
  name: RootCollectionName,
  rowById: ReadonlyMap<string, RecordOf<RootCollectionName>>,
): void {
  assertIntegrity(
    [...rowById.values()].every(
      ({ id, deleted, mergedIntoId }) =>
        mergedIntoId === null || (deleted && mergedIntoId < id && rowById.has(mergedIntoId)),
    ),
    `A mergedIntoId in ${name} does not lead from a tombstone to an included record with a lower id.`,
  );
}

/** Throws `SnapshotError` when a record of `snapshot` has the id of a different record of `troop`. */
export function assertCompatibleIds(troop: Troop, snapshot: Snapshot): void {
  const storedScouts = [...troop.recordsByScoutId.values()];
  if (storedScouts.length === 0) return;
  for (const name of SCOUT_COLLECTION_NAMES) {
    const incomingRowById = indexById<ScoutOwnedRecord>(snapshot[name]);
    const isCompatible = (storedRow: ScoutOwnedRecord) => {
      const row = incomingRowById.get(storedRow.id);
      return (
        !row ||
        (storedRow.scoutId === row.scoutId &&
          getRecordKey(name, storedRow) === getRecordKey(name, row))
      );
    };
    assertIntegrity(
      storedScouts.every((records) => records[name].every(isCompatible)),
      `An id in ${name} belongs to a different stored record.`,
    );
  }
}

function assertIntegrity(isValid: boolean, message: string): asserts isValid {
  if (!isValid) throw new SnapshotError('invalidContent', message);
}
