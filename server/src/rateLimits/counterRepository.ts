import { and, eq, gt, gte, inArray, lte, max, or, sql } from 'drizzle-orm';
import { addSeconds } from '../clock.js';
import type { Transaction } from '../database/database.js';
import { rateLimitCounters } from '../database/schema.js';

/** Allows `limit` hits in a fixed window that starts at the first hit. */
export interface Quota {
  key: string;
  limit: number;
  windowSeconds: number;
}

const { key, hitCount, resetsAt } = rateLimitCounters;

/** Serializes the transactions that check and then count against `quota`, on all instances. */
export async function lockQuota(transaction: Transaction, quota: Quota): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${quota.key}))`);
}

/** Returns when the last exhausted quota resets, or undefined when none is exhausted. */
export async function findBlockedUntil(
  transaction: Transaction,
  quotas: Quota[],
  now: Date,
): Promise<Date | undefined> {
  const isExhausted = or(
    ...quotas.map((quota) => and(eq(key, quota.key), gte(hitCount, quota.limit))),
  );
  const [row] = await transaction
    .select({ blockedUntil: max(resetsAt) })
    .from(rateLimitCounters)
    .where(and(isExhausted, gt(resetsAt, now)));
  return row?.blockedUntil ?? undefined;
}

export async function recordHits(
  transaction: Transaction,
  quota: Quota,
  now: Date,
  addedCount = 1,
): Promise<void> {
  await transaction.delete(rateLimitCounters).where(and(eq(key, quota.key), lte(resetsAt, now)));
  await transaction
    .insert(rateLimitCounters)
    .values({
      key: quota.key,
      hitCount: addedCount,
      resetsAt: addSeconds(now, quota.windowSeconds),
    })
    .onConflictDoUpdate({ target: key, set: { hitCount: sql`${hitCount} + ${addedCount}` } });
}

/** Skips the rows that a request has locked, because waiting for them could deadlock. */
export async function deleteExpiredCounters(transaction: Transaction, now: Date): Promise<void> {
  const expiredKeys = transaction
    .select({ key })
    .from(rateLimitCounters)
    .where(lte(resetsAt, now))
    .for('update', { skipLocked: true });
  await transaction.delete(rateLimitCounters).where(inArray(key, expiredKeys));
}
