import { z } from 'zod';
import {
  COLLECTION_NAMES,
  SCOUT_COLLECTION_NAMES,
  type CollectionName,
  type Scout,
  type VersionedRecord,
} from '../records/types';
import {
  SNAPSHOT_FORMAT,
  SNAPSHOT_FORMAT_VERSION,
  SnapshotError,
  snapshotSchema,
  type Snapshot,
} from './snapshot';

/** An edit must be able to add 1 ms to `updatedAt` and keep a four-digit year. */
const MAX_UPDATED_AT = '9999-01-01T00:00:00.000Z';

const headerSchema = z.object({ format: z.literal(SNAPSHOT_FORMAT), formatVersion: z.int() });

/** Parses the text of a snapshot file. Throws `SnapshotError`. */
export function parseSnapshot(text: string): Snapshot {
  return validateSnapshot(parseJson(text));
}

function parseJson(text: string): unknown {
  try {
    // Trimming removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw new SnapshotError('damaged', 'The text is not valid JSON.');
  }
}

/** Checks every record of `value` and every reference between records. Throws `SnapshotError`. */
export function validateSnapshot(value: unknown): Snapshot {
  const header = headerSchema.safeParse(value).data;
  if (!header) throw new SnapshotError('foreign', 'The format or formatVersion field is invalid.');
  if (header.formatVersion > SNAPSHOT_FORMAT_VERSION) {
    throw new SnapshotError('newerFormat', `formatVersion ${header.formatVersion} is unsupported.`);
  }

  const snapshot = snapshotSchema.safeParse(value).data;
  assertIntegrity(snapshot !== undefined, 'The value does not match snapshotSchema.');
  for (const name of COLLECTION_NAMES) {
    assertUniqueIds(name, snapshot[name]);
    assertIntegrity(
      snapshot[name].every((row) => row.updatedAt <= MAX_UPDATED_AT),
      `An updatedAt in ${name} exceeds ${MAX_UPDATED_AT}.`,
    );
  }
  assertReferences(snapshot);
  return snapshot;
}

export function assertUniqueIds(name: CollectionName, rows: readonly VersionedRecord[]): void {
  const ids = new Set(rows.map((row) => row.id));
  assertIntegrity(ids.size === rows.length, `Two records of ${name} have the same id.`);
}

function assertReferences(snapshot: Snapshot): void {
  const scoutIds = new Set(snapshot.scouts.map(({ id }) => id));
  const activityIds = new Set(snapshot.activities.map(({ id }) => id));
  const hasValidMergedIntoId = ({ id, deleted, mergedIntoId }: Scout) =>
    mergedIntoId === null || (deleted && mergedIntoId < id && scoutIds.has(mergedIntoId));

  assertIntegrity(
    snapshot.scouts.every(hasValidMergedIntoId),
    'A mergedIntoId does not lead from a tombstone to an included scout with a lower id.',
  );
  for (const name of SCOUT_COLLECTION_NAMES) {
    assertIntegrity(
      snapshot[name].every((row) => scoutIds.has(row.scoutId)),
      `A scoutId in ${name} is missing from scouts.`,
    );
  }
  assertIntegrity(
    snapshot.attendances.every((row) => row.deleted || activityIds.has(row.activityId)),
    'An activityId in attendances is missing from activities.',
  );
}

function assertIntegrity(isValid: boolean, message: string): asserts isValid {
  if (!isValid) throw new SnapshotError('damaged', message);
}
