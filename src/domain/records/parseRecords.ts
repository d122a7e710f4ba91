import type { z } from 'zod';
import { COLLECTIONS, type CollectionName } from './collections';
import { createRecordSet } from './troop';
import type { RecordSet, VersionedRecord } from './types';

/** The message never quotes a record's contents. */
export class InvalidRecordError extends Error {}

/** Stops at the first invalid row: collecting the issues of a large array would exhaust memory. */
export function parseRows<Row>(
  collectionName: string,
  schema: z.ZodType<Row>,
  rows: unknown,
): Row[] {
  if (!Array.isArray(rows)) throw new InvalidRecordError(`${collectionName} is not an array.`);
  return rows.map((row, index) => {
    const result = schema.safeParse(row);
    if (result.success) return result.data;
    const fieldName = String(result.error.issues[0]?.path[0]);
    throw new InvalidRecordError(`${collectionName}[${index}].${fieldName} is invalid.`);
  });
}

/** Validates every record and drops unknown fields. Throws `InvalidRecordError`. */
export function parseRecords(value: Partial<Record<CollectionName, unknown>>): RecordSet {
  return createRecordSet((name) =>
    parseRows<VersionedRecord>(name, COLLECTIONS[name].schema, value[name]),
  );
}
