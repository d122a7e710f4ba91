import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from './connection';
import type { Database } from './database';
import { extractFormat1Records } from './format1Migration';
import migrations from './migrations/statements.json';
import { upsertChanges } from './troopRepository';

export class NewerDatabaseError extends Error {
  constructor(userVersion: number) {
    super(
      `The database has user_version ${userVersion}; this app supports up to ${migrations.length}.`,
    );
  }
}

/**
 * Wraps `connection` in Drizzle and applies pending migrations. It uses the proxy driver because
 * Drizzle's expo-sqlite driver commits an async transaction that throws.
 */
export async function initializeDatabase(
  connection: SqlConnection,
  now: string,
): Promise<Database> {
  const database = drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await connection.execute(statement, parameters);
      return { rows: method === 'get' ? (rows[0] ?? []) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
  await applyMigrations(database, now);
  return database;
}

/** `PRAGMA user_version` holds the count of applied migrations. */
async function applyMigrations(database: Database, now: string): Promise<void> {
  const [userVersion] = await database.get<[number]>(sql`PRAGMA user_version`);
  if (userVersion > migrations.length) throw new NewerDatabaseError(userVersion);
  if (userVersion === migrations.length) return;

  await database.transaction(async (transaction) => {
    const upgradedRecords = userVersion === 1 ? await extractFormat1Records(transaction, now) : {};
    for (const statement of migrations.slice(userVersion).flat()) {
      await transaction.run(sql.raw(statement));
    }
    await upsertChanges(transaction, upgradedRecords);
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
