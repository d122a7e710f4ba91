import { and, eq, lte } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { uploadParts, uploads } from '../database/schema.js';

export type Upload = typeof uploads.$inferSelect;

export async function findUpload(
  transaction: Transaction,
  tokenHash: Buffer,
): Promise<Upload | undefined> {
  const [upload] = await transaction.select().from(uploads).where(eq(uploads.tokenHash, tokenHash));
  return upload;
}

/** `upload` has the totals including this part. Of concurrent calls for one part, the first wins. */
export async function insertPart(
  transaction: Transaction,
  upload: Upload,
  encryptedBytes: Buffer,
): Promise<void> {
  const partIndex = upload.partCount - 1;
  const { rowCount } = await transaction
    .insert(uploads)
    .values(upload)
    .onConflictDoUpdate({
      target: uploads.tokenHash,
      set: upload,
      setWhere: eq(uploads.partCount, partIndex),
    });
  if (rowCount === 0) return;
  await transaction
    .insert(uploadParts)
    .values({ tokenHash: upload.tokenHash, partIndex, encryptedBytes });
}

/** Yields the encrypted parts in order, one query each. */
export async function* readParts(
  transaction: Transaction,
  tokenHash: Buffer,
): AsyncIterable<Buffer> {
  for (let partIndex = 0; ; partIndex += 1) {
    const [part] = await transaction
      .select()
      .from(uploadParts)
      .where(and(eq(uploadParts.tokenHash, tokenHash), eq(uploadParts.partIndex, partIndex)));
    if (!part) return;
    yield part.encryptedBytes;
  }
}

export async function deleteUpload(transaction: Transaction, tokenHash: Buffer): Promise<void> {
  await transaction.delete(uploads).where(eq(uploads.tokenHash, tokenHash));
}

export async function deleteExpiredUploads(transaction: Transaction, now: Date): Promise<void> {
  await transaction.delete(uploads).where(lte(uploads.expiresAt, now));
}
