import { inArray, sql } from 'drizzle-orm';
import { splitIntoChunks } from '@/domain/arrays';
import { countRecords } from '@/domain/records/troop';
import {
  COLLECTION_NAMES,
  DEFAULT_SETTINGS,
  type Changes,
  type RecordSet,
  type Settings,
  type VersionedRecord,
} from '@/domain/records/types';
import { selectAllRows, upsertRows } from './bulkQueries';
import type { Database } from './database';
import * as tables from './schema';

const BATCH_ROW_COUNT = 2000;

export async function readRecords(database: Database): Promise<RecordSet> {
  return {
    scouts: await selectAllRows(database, tables.scouts),
    activities: await selectAllRows(database, tables.activities),
    requirementCompletions: await selectAllRows(database, tables.requirementCompletions),
    badgesEarned: await selectAllRows(database, tables.badgesEarned),
    badgeStarts: await selectAllRows(database, tables.badgeStarts),
    presentations: await selectAllRows(database, tables.presentations),
    attendances: await selectAllRows(database, tables.attendances),
    positionTerms: await selectAllRows(database, tables.positionTerms),
  };
}

export async function readSettings(database: Database): Promise<Settings> {
  const [settings] = await database.select().from(tables.settings);
  return settings ?? DEFAULT_SETTINGS;
}

export interface TransactionContents {
  changes: Changes;
  removals?: Changes;
  settings?: Settings;
}

export interface WriteOptions {
  /** Called after each batch with the fraction of records written, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rolls the transaction back and rejects with `WriteAbortedError`. */
  signal?: AbortSignal;
}

export class WriteAbortedError extends Error {
  constructor() {
    super('The transaction was rolled back because options.signal was aborted.');
  }
}

/** Writes `contents` in one transaction. Calls must not overlap: they share one connection. */
export async function writeTransaction(
  database: Database,
  { changes, removals = {}, settings }: TransactionContents,
  { onProgress, signal }: WriteOptions = {},
): Promise<void> {
  const totalRowCount = countRecords(changes);
  let writtenRowCount = 0;

  await database.transaction(async (transaction) => {
    for (const { table, rows } of listBatches(changes)) {
      await upsertRows(transaction, table, rows);
      writtenRowCount += rows.length;
      onProgress?.(writtenRowCount / totalRowCount);
      if (signal?.aborted) throw new WriteAbortedError();
    }
    for (const { table, rows } of listBatches(removals)) {
      const ids = rows.map((row) => row.id);
      await transaction.delete(table).where(inArray(table.id, ids));
    }
    if (settings) {
      await transaction.delete(tables.settings);
      await transaction.insert(tables.settings).values(settings);
    }
  });
}

export async function deleteAllRows(database: Database): Promise<void> {
  // Without secure_delete, deleted rows stay readable in the free pages of the file.
  await database.run(sql`PRAGMA secure_delete = ON`);
  await database.transaction(async (transaction) => {
    for (const table of Object.values(tables)) await transaction.delete(table);
  });
}

function listBatches(changes: Changes) {
  return COLLECTION_NAMES.flatMap((name) =>
    splitIntoChunks<VersionedRecord>(changes[name] ?? [], BATCH_ROW_COUNT).map((rows) => ({
      table: tables[name],
      rows,
    })),
  );
}
