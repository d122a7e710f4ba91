import { asc, eq, gt, lt, not, sql } from 'drizzle-orm';
import type { HistoryEntry, Reversal, WriteSet } from '@/domain/history/types';
import type { Database } from './database';
import { history } from './schema';

export type HistoryRow = HistoryEntry & { reversal: Reversal };

/** Deletes the entries created before `minCreatedAt` and returns the others, oldest first. */
export async function pruneHistory(
  database: Database,
  minCreatedAt: string,
): Promise<HistoryEntry[]> {
  const { id, createdAt, summary, scoutIds, isExported, status } = history;
  await database.delete(history).where(lt(createdAt, minCreatedAt));
  return database
    .select({ id, createdAt, summary, scoutIds, isExported, status })
    .from(history)
    .orderBy(asc(id));
}

export async function readReversal(database: Database, entryId: number): Promise<Reversal> {
  const [row] = await database
    .select({ reversal: history.reversal })
    .from(history)
    .where(eq(history.id, entryId));
  if (!row) throw new Error(`No history entry has the id ${entryId}.`);
  return row.reversal;
}

export async function readLaterWriteSets(database: Database, entryId: number): Promise<WriteSet[]> {
  const rows = await database
    .select({
      json: sql<string>`json_object('createdIds', ${history.reversal} -> 'createdIds', 'changedFieldsById', ${history.reversal} -> 'changedFieldsById')`,
    })
    .from(history)
    .where(gt(history.id, entryId));
  return rows.map(({ json }) => JSON.parse(json) as WriteSet);
}

export async function upsertHistoryRow(database: Database, row: HistoryRow): Promise<void> {
  await database
    .insert(history)
    .values(row)
    .onConflictDoUpdate({
      target: history.id,
      set: { status: row.status, reversal: sql`excluded.reversal` },
    });
}

export async function markHistoryExported(database: Database): Promise<void> {
  await database.update(history).set({ isExported: true }).where(not(history.isExported));
}
