// expo-sqlite converts each value between SQLite and JavaScript separately, which dominates the cost
// of a large query. These queries transfer all their rows as one JSON value instead.
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { VersionedRecord } from '@/domain/records/types';
import type { Database } from './database';

export async function selectAllRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): Promise<Table['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table)).map(([name, column]) => ({
    name,
    column,
  }));
  const columnList = sql.join(
    columns.map(({ column }) => column),
    sql`, `,
  );
  const [result] = await database
    .select({ rowsJson: sql<string>`json_group_array(json_array(${columnList}))` })
    .from<SQLiteTable>(table);

  return (JSON.parse(result?.rowsJson ?? '[]') as unknown[][]).map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, column }, index) => {
      row[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
  });
}

export async function upsertRows(
  database: Database,
  table: SQLiteTable,
  rows: readonly VersionedRecord[],
): Promise<void> {
  const fieldNames = Object.keys(getTableColumns(table)) as (keyof VersionedRecord)[];
  // About half of the columns have one value in a whole batch, which is then transferred once.
  const [firstRow] = rows;
  const varyingNames = fieldNames.filter((name) =>
    rows.some((row) => row[name] !== firstRow?.[name]),
  );
  const rowsJson = JSON.stringify(rows.map((row) => varyingNames.map((name) => row[name])));
  const fieldValues = sql.join(
    fieldNames.map((name) =>
      varyingNames.includes(name)
        ? sql.raw(`json_extract(fields, '$[${varyingNames.indexOf(name)}]')`)
        : sql`json_extract(${JSON.stringify([firstRow?.[name]])}, '$[0]')`,
    ),
    sql`, `,
  );
  const excludedValues = Object.fromEntries(
    fieldNames
      .filter((name) => name !== 'id')
      .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
  // Without MATERIALIZED, SQLite would parse a row's JSON text again for each column.
  const parsedRows = sql`parsed_rows AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(${rowsJson}))`;
  await database
    .insert(table)
    // SQLite requires a WHERE clause between SELECT and ON CONFLICT.
    .select(sql`WITH ${parsedRows} SELECT ${fieldValues} FROM parsed_rows WHERE true`)
    .onConflictDoUpdate({ target: sql`id`, set: excludedValues });
}
