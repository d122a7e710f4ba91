import { z } from 'zod';
import { ApiError } from '../api/ApiError.js';
import { createEnvelopeSchema, snapshotRecordSchema, type RecordCounts } from '../api/schemas.js';

/** Records are validated one by one, because zod would collect an issue for every invalid one. */
const envelopeSchema = createEnvelopeSchema(z.unknown());

const utf8Decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

function parseJson(json: Buffer): unknown {
  try {
    return JSON.parse(utf8Decoder.decode(json));
  } catch {
    // The parser's own message quotes the body.
    throw new ApiError('invalid_request', 'The body is not valid UTF-8 JSON.');
  }
}

function parseValue<T>(schema: z.ZodType<T>, value: unknown, path: (string | number)[]): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${['snapshot', ...path, ...issue.path].join('.')}: ${issue.message}`,
  );
  throw new ApiError('invalid_request', problems.join('; '));
}

function countActiveRecords(records: unknown[], collectionName: string): number {
  return records.filter(
    (record, index) => !parseValue(snapshotRecordSchema, record, [collectionName, index]).deleted,
  ).length;
}

/** Returns the counts of non-deleted records, or throws a 400 `ApiError`. */
export function validateEnvelope(json: Buffer): RecordCounts {
  const envelope = parseValue(envelopeSchema, parseJson(json), []);
  return {
    scoutCount: countActiveRecords(envelope.scouts, 'scouts'),
    requirementCount: countActiveRecords(envelope.requirementCompletions, 'requirementCompletions'),
    badgeCount: countActiveRecords(envelope.badgesEarned, 'badgesEarned'),
  };
}
