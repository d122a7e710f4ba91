import { z } from 'zod';
import { ApiError } from '../api/ApiError.js';
import { createValidationError, parseInput } from '../api/parseInput.js';
import { snapshotRecordSchema, snapshotSchema, type RecordCounts } from '../api/schemas.js';
import { CollectionParser } from './CollectionParser.js';
import { inflateText } from './inflateText.js';

/** Bounds the time spent on tiny elements. The smallest valid record has 61 bytes. */
const MIN_BYTES_PER_ELEMENT = 32;

/** Unlike the loose schema, this one does not copy the other fields. */
const recordSchema = z.object(snapshotRecordSchema.shape);
const collectionIndexSchema = z.tuple([z.int()]);
const rootSchema = z.object({
  formatVersion: snapshotSchema.shape.formatVersion,
  scouts: collectionIndexSchema,
  requirementCompletions: collectionIndexSchema,
  badgesEarned: collectionIndexSchema,
});

interface CollectionSummary {
  activeCount: number;
  firstInvalidRecord?: { index: number; error: z.ZodError };
}

/** Summarizes every collection, because their names are known only once the root is parsed. */
async function summarizeCollections(texts: AsyncIterable<string>, maxElementCount: number) {
  const summaries: CollectionSummary[] = [];
  let elementCount = 0;
  const parser = new CollectionParser((element, collectionIndex, index) => {
    elementCount += 1;
    if (elementCount > maxElementCount) {
      throw new ApiError('snapshot_too_large', `The snapshot exceeds ${maxElementCount} records.`);
    }
    const summary = (summaries[collectionIndex] ??= { activeCount: 0 });
    if (summary.firstInvalidRecord) return;
    const { data: record, error } = recordSchema.safeParse(element);
    if (error) summary.firstInvalidRecord = { index, error };
    else if (!record.deleted) summary.activeCount += 1;
  });

  try {
    for await (const text of texts) parser.writeText(text);
    return { root: parser.parseRoot(), summaries };
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    // The message of `error` quotes the body.
    throw new ApiError('invalid_request', 'The body is not valid JSON.');
  }
}

/** Returns the counts of non-deleted records, or throws a 400 or 413 `ApiError`. */
export async function validateEnvelope(
  gzipChunks: Buffer[],
  maxBytes: number,
): Promise<RecordCounts> {
  const { root, summaries } = await summarizeCollections(
    inflateText(gzipChunks, maxBytes),
    Math.floor(maxBytes / MIN_BYTES_PER_ELEMENT),
  );
  const envelope = parseInput(rootSchema, root, ['snapshot']);

  function getActiveCount(name: Exclude<keyof typeof envelope, 'formatVersion'>): number {
    const [collectionIndex] = envelope[name];
    const { activeCount = 0, firstInvalidRecord } = summaries[collectionIndex] ?? {};
    if (!firstInvalidRecord) return activeCount;
    throw createValidationError(firstInvalidRecord.error, [
      'snapshot',
      name,
      firstInvalidRecord.index,
    ]);
  }

  return {
    scoutCount: getActiveCount('scouts'),
    requirementCount: getActiveCount('requirementCompletions'),
    badgeCount: getActiveCount('badgesEarned'),
  };
}
