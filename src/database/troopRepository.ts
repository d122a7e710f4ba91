import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks } from '@/domain/collections';
import { countRecords } from '@/domain/records/troop';
import {
  COLLECTION_NAMES,
  DEFAULT_SETTINGS,
  type Changes,
  type RecordSet,
  type Settings,
  type VersionedRecord,
} from '@/domain/records/types';
import type { Database } from './database';
import * as tables from './schema';

const BATCH_ROW_COUNT = 2000;

export async function readRecords(database: Database): Promise<RecordSet> {
  return {
    scouts: await database.select().from(tables.scouts),
    activities: await database.select().from(tables.activities),
    requirementCompletions: await database.select().from(tables.requirementCompletions),
    badgesEarned: await database.select().from(tables.badgesEarned),
    badgeStarts: await database.select().from(tables.badgeStarts),
    presentations: await database.select().from(tables.presentations),
    attendances: await database.select().from(tables.attendances),
    positionTerms: await database.select().from(tables.positionTerms),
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

/** Binds `rows` as one JSON parameter, so the cost of building the statement is constant. */
async function upsertRows(
  database: Database,
  table: SQLiteTable,
  rows: readonly VersionedRecord[],
): Promise<void> {
  const fieldNames = Object.keys(getTableColumns(table)) as (keyof VersionedRecord)[];
  const rowsJson = JSON.stringify(rows.map((row) => fieldNames.map((name) => row[name])));
  const fieldValues = sql.join(
    fieldNames.map((_name, index) => sql.raw(`value ->> ${index}`)),
    sql`, `,
  );
  const excludedValues = Object.fromEntries(
    fieldNames
      .filter((name) => name !== 'id')
      .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
  await database
    .insert(table)
    // SQLite requires a WHERE clause between SELECT and ON CONFLICT.
    .select(sql`SELECT ${fieldValues} FROM json_each(${rowsJson}) WHERE true`)
    .onConflictDoUpdate({ target: sql`id`, set: excludedValues });
}
