import { escapeIdentifier, type Client } from 'pg';

export async function countRows(client: Client, tableName: string): Promise<number> {
  const { rows } = await client.query(`SELECT FROM ${escapeIdentifier(tableName)}`);
  return rows.length;
}

/** Returns every value of every table as text, with binary values decoded as Latin-1. */
export async function dumpDatabase(client: Client): Promise<string> {
  const tables = await client.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const values: unknown[] = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query<Record<string, unknown>>(
      `TABLE ${escapeIdentifier(tablename)}`,
    );
    values.push(...rows.flatMap((row) => Object.values(row)));
  }
  return values
    .map((value) => (Buffer.isBuffer(value) ? value.toString('latin1') : JSON.stringify(value)))
    .join('\n');
}
