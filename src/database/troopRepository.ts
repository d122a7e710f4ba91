import { inArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks } from '@/domain/arrays';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type TroopRecord,
} from '@/domain/records/collections';
import {
  applyWritePlan,
  countRecords,
  createRecordSet,
  EMPTY_TROOP,
  type Troop,
} from '@/domain/records/troop';
import {
  DEFAULT_SETTINGS,
  type Changes,
  type Settings,
  type VersionedRecord,
  type WritePlan,
} from '@/domain/records/types';
import { selectAllRows, upsertRows } from './bulkQueries';
import type { Database } from './database';
import { upsertHistoryRow, type HistoryRow } from './historyRepository';
import * as tables from './schema';

const BATCH_ROW_COUNT = 2000;

export async function readTroop(database: Database): Promise<Troop> {
  const rowsByName = new Map<CollectionName, TroopRecord[]>();
  for (const name of COLLECTION_NAMES)
    rowsByName.set(name, await selectAllRows(database, tables[name]));
  const decisionRows = await selectAllRows(database, tables.decisionKeys);
  return applyWritePlan(EMPTY_TROOP, {
    changes: createRecordSet((name) => rowsByName.get(name) ?? []),
    addedDecisionKeys: decisionRows.map(({ key }) => key),
  });
}

export async function readSettings(database: Database): Promise<Settings> {
  const [settings] = await database.select().from(tables.settings);
  return settings ?? DEFAULT_SETTINGS;
}

interface TransactionContents extends WritePlan {
  settings?: Settings;
  historyRow?: HistoryRow;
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

export async function upsertChanges(
  transaction: Database,
  changes: Changes,
  { onProgress, signal }: WriteOptions = {},
): Promise<void> {
  const totalRowCount = countRecords(changes);
  let writtenRowCount = 0;
  for (const { table, rows } of listBatches(changes)) {
    await upsertRows(transaction, table, rows);
    writtenRowCount += rows.length;
    onProgress?.(writtenRowCount / totalRowCount);
    if (signal?.aborted) throw new WriteAbortedError();
  }
}

async function writeDecisionKeys(
  transaction: Database,
  { addedDecisionKeys = [], removedDecisionKeys = [] }: WritePlan,
): Promise<void> {
  const { decisionKeys } = tables;
  for (const keys of splitIntoChunks(addedDecisionKeys, BATCH_ROW_COUNT)) {
    await transaction
      .insert(decisionKeys)
      .values(keys.map((key) => ({ key })))
      .onConflictDoNothing();
  }
  for (const keys of splitIntoChunks(removedDecisionKeys, BATCH_ROW_COUNT)) {
    await transaction.delete(decisionKeys).where(inArray(decisionKeys.key, keys));
  }
}

/** Writes `contents` in one transaction. Calls must not overlap: they share one connection. */
export async function writeTransaction(
  database: Database,
  contents: TransactionContents,
  options?: WriteOptions,
): Promise<void> {
  const { changes, removals = {}, settings, historyRow } = contents;
  await database.transaction(async (transaction) => {
    await upsertChanges(transaction, changes, options);
    for (const { table, rows } of listBatches(removals)) {
      const ids = rows.map((row) => row.id);
      await transaction.delete(table).where(inArray(table.id, ids));
    }
    await writeDecisionKeys(transaction, contents);
    if (settings) {
      await transaction.delete(tables.settings);
      await transaction.insert(tables.settings).values(settings);
    }
    if (historyRow) await upsertHistoryRow(transaction, historyRow);
  });
}

async function eraseTables(
  database: Database,
  erasedTables: readonly SQLiteTable[],
): Promise<void> {
  // Without secure_delete, deleted rows stay readable in the free pages of the file.
  await database.run(sql`PRAGMA secure_delete = ON`);
  await database.transaction(async (transaction) => {
    for (const table of erasedTables) await transaction.delete(table);
  });
}

export function deleteAllRows(database: Database): Promise<void> {
  return eraseTables(database, Object.values(tables));
}

export function deleteHistory(database: Database): Promise<void> {
  return eraseTables(database, [tables.history]);
}

function listBatches(changes: Changes) {
  return COLLECTION_NAMES.flatMap((name) =>
    splitIntoChunks<VersionedRecord>(changes[name] ?? [], BATCH_ROW_COUNT).map((rows) => ({
      table: tables[name],
      rows,
    })),
  );
}
