import { sql } from 'drizzle-orm';
import { toCamelCase, toSnakeCase } from 'drizzle-orm/casing';
import type { RecordSet } from '@/domain/records/types';
import {
  FORMAT_1_COLLECTION_NAMES,
  format1RowSchema,
  upgradeRecords,
  type Format1Row,
} from '@/domain/records/upgradeRecords';
import type { Database } from './database';

const BOOLEAN_COLUMN_PATTERN = /^(deleted$|is_)/;

/** The current Drizzle schema does not describe these tables, so SQLite supplies their columns. */
async function readTable(database: Database, tableName: string): Promise<Format1Row[]> {
  const columnNames = await database.values<[string]>(
    sql`SELECT name FROM pragma_table_info(${tableName})`,
  );
  const entries = columnNames.map(([name]) => {
    const column = sql.identifier(name);
    const value = BOOLEAN_COLUMN_PATTERN.test(name)
      ? sql`json(iif(${column}, 'true', 'false'))`
      : column;
    return sql`${toCamelCase(name)}, ${value}`;
  });
  const [rowsJson] = await database.get<[string]>(
    sql`SELECT json_group_array(json_object(${sql.join(entries, sql`, `)})) FROM ${sql.identifier(tableName)}`,
  );
  return format1RowSchema.array().parse(JSON.parse(rowsJson));
}

/** Empties the record tables of a format 1 database, and returns their rows in the current format. */
export async function extractFormat1Records(database: Database, now: string): Promise<RecordSet> {
  const rowsByName = new Map<string, Format1Row[]>();
  for (const name of FORMAT_1_COLLECTION_NAMES) {
    const tableName = toSnakeCase(name);
    rowsByName.set(name, await readTable(database, tableName));
    await database.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
  }
  // The rows are not validated: one invalid row must not lock the user out of all the others.
  return upgradeRecords((name) => rowsByName.get(name) ?? [], now) as RecordSet;
}
