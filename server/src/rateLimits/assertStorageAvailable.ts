import { sum } from 'drizzle-orm';
import { ApiError } from '../api/ApiError.js';
import type { Transaction } from '../database/database.js';
import { shareSnapshots, uploads } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';

const RETRY_AFTER_SECONDS = 60;

async function countStoredBytes(transaction: Transaction): Promise<number> {
  let storedByteCount = 0;
  for (const table of [shareSnapshots, uploads]) {
    const [row] = await transaction.select({ byteCount: sum(table.byteCount) }).from(table);
    storedByteCount += Number(row?.byteCount ?? 0);
  }
  return storedByteCount;
}

/**
 * Throws a 503 `ApiError` unless `byteCount` more bytes fit in MAX_STORED_BYTES. It takes no lock,
 * so concurrent uploads can overshoot by the bytes that they have in flight.
 */
export async function assertStorageAvailable(
  { database, settings }: Dependencies,
  byteCount: number,
): Promise<void> {
  if ((await database.runTransaction(countStoredBytes)) + byteCount > settings.MAX_STORED_BYTES) {
    throw new ApiError('storage_full', 'Open shares and uploads occupy MAX_STORED_BYTES.', {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
}
