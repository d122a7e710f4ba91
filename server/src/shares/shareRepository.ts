import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { ClosedShareState, RecordCounts } from '../api/schemas.js';
import type { Transaction } from '../database/database.js';
import { shareSessions, shareSnapshots, snapshotChunks } from '../database/schema.js';

type Session = Omit<typeof shareSessions.$inferSelect, 'state'>;

export type OpenShare = Session & { state: 'open'; counts: RecordCounts; byteCount: number };
export type Share = OpenShare | (Session & { state: ClosedShareState });

/** Returns false, and stores nothing, when another session has the same `codeHash`. */
export async function insertShare(
  transaction: Transaction,
  session: typeof shareSessions.$inferInsert,
  snapshot: RecordCounts & { byteCount: number },
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(shareSessions)
    .values(session)
    .onConflictDoNothing();
  if (rowCount === 0) return false;
  await transaction.insert(shareSnapshots).values({ ...snapshot, codeHash: session.codeHash });
  return true;
}

export async function insertChunk(
  transaction: Transaction,
  chunk: typeof snapshotChunks.$inferInsert,
): Promise<void> {
  await transaction.insert(snapshotChunks).values(chunk);
}

/** Yields the encrypted chunks in order, one query each. The caller must hold the share's lock. */
export async function* readChunks(
  transaction: Transaction,
  codeHash: Buffer,
): AsyncIterable<Buffer> {
  for (let chunkIndex = 0; ; chunkIndex += 1) {
    const [chunk] = await transaction
      .select()
      .from(snapshotChunks)
      .where(and(eq(snapshotChunks.codeHash, codeHash), eq(snapshotChunks.chunkIndex, chunkIndex)));
    if (!chunk) return;
    yield chunk.encryptedBytes;
  }
}

/** Keeps other transactions from claiming or closing the share until this one ends. */
export async function lockShare(transaction: Transaction, codeHash: Buffer): Promise<void> {
  await transaction
    .select()
    .from(shareSessions)
    .where(eq(shareSessions.codeHash, codeHash))
    .for('update');
}

/** Returns the share as of `now`, whether or not the cleanup has processed it. */
export async function findShare(
  transaction: Transaction,
  codeHash: Buffer,
  now: Date,
): Promise<Share | undefined> {
  const { scoutCount, requirementCount, badgeCount, byteCount } = shareSnapshots;
  const [row] = await transaction
    .select({
      session: shareSessions,
      counts: { scoutCount, requirementCount, badgeCount },
      byteCount,
    })
    .from(shareSessions)
    .leftJoin(shareSnapshots, eq(shareSnapshots.codeHash, shareSessions.codeHash))
    .where(and(eq(shareSessions.codeHash, codeHash), gt(shareSessions.retainedUntil, now)));

  if (!row) return undefined;
  const { state, ...session } = row.session;
  if (state !== 'open') return { ...session, state };
  if (session.expiresAt <= now || !row.counts) return { ...session, state: 'expired' };
  return { ...session, state, counts: row.counts, byteCount: row.byteCount ?? 0 };
}

export async function updateSession(
  transaction: Transaction,
  codeHash: Buffer,
  changes: Partial<typeof shareSessions.$inferInsert>,
): Promise<void> {
  await transaction.update(shareSessions).set(changes).where(eq(shareSessions.codeHash, codeHash));
}

export async function deleteSnapshot(transaction: Transaction, codeHash: Buffer): Promise<void> {
  await transaction.delete(shareSnapshots).where(eq(shareSnapshots.codeHash, codeHash));
}

export async function closeExpiredShares(transaction: Transaction, now: Date): Promise<void> {
  const sessions = await transaction
    .update(shareSessions)
    .set({ state: 'expired' })
    .where(and(eq(shareSessions.state, 'open'), lte(shareSessions.expiresAt, now)))
    .returning();
  const codeHashes = sessions.map((session) => session.codeHash);
  await transaction.delete(shareSnapshots).where(inArray(shareSnapshots.codeHash, codeHashes));
}

export async function deleteSessionsPastRetention(
  transaction: Transaction,
  now: Date,
): Promise<void> {
  await transaction.delete(shareSessions).where(lte(shareSessions.retainedUntil, now));
}
