import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { ClosedShareState, RecordCounts } from '../api/schemas.js';
import type { Transaction } from '../database/database.js';
import { shareSessions, shareSnapshots } from '../database/schema.js';

export type Share =
  { state: 'open'; counts: RecordCounts; expiresAt: Date } | { state: ClosedShareState };

/** Returns false, and stores nothing, when another session has the same `codeHash`. */
export async function insertShare(
  transaction: Transaction,
  session: typeof shareSessions.$inferInsert,
  snapshot: RecordCounts & { encryptedSnapshot: Buffer },
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(shareSessions)
    .values(session)
    .onConflictDoNothing();
  if (rowCount === 0) return false;
  await transaction.insert(shareSnapshots).values({ ...snapshot, codeHash: session.codeHash });
  return true;
}

/** Returns the share as of `now`, whether or not the cleanup has processed it. */
export async function findShare(
  transaction: Transaction,
  codeHash: Buffer,
  now: Date,
): Promise<Share | undefined> {
  const { scoutCount, requirementCount, badgeCount } = shareSnapshots;
  const [row] = await transaction
    .select({
      state: shareSessions.state,
      expiresAt: shareSessions.expiresAt,
      counts: { scoutCount, requirementCount, badgeCount },
    })
    .from(shareSessions)
    .leftJoin(shareSnapshots, eq(shareSnapshots.codeHash, shareSessions.codeHash))
    .where(and(eq(shareSessions.codeHash, codeHash), gt(shareSessions.retainedUntil, now)));

  if (!row) return undefined;
  if (row.state !== 'open') return { state: row.state };
  if (row.expiresAt <= now || !row.counts) return { state: 'expired' };
  return { state: 'open', counts: row.counts, expiresAt: row.expiresAt };
}

/**
 * Closes an open share, and deletes and returns its encrypted snapshot. Of concurrent calls, the
 * first takes the session's row lock; the others then match no open row and return undefined.
 */
export async function closeShare(
  transaction: Transaction,
  codeHash: Buffer,
  now: Date,
  changes: { state: ClosedShareState; retainedUntil: Date },
): Promise<Buffer | undefined> {
  const { rowCount } = await transaction
    .update(shareSessions)
    .set(changes)
    .where(
      and(
        eq(shareSessions.codeHash, codeHash),
        eq(shareSessions.state, 'open'),
        gt(shareSessions.expiresAt, now),
      ),
    );
  if (rowCount === 0) return undefined;

  const [snapshot] = await transaction
    .delete(shareSnapshots)
    .where(eq(shareSnapshots.codeHash, codeHash))
    .returning();
  return snapshot?.encryptedSnapshot;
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
