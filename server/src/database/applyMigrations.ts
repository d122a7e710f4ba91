import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations. Concurrent calls run one after the other. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const database = drizzle(databaseUrl);
  try {
    // A second connection holds the lock in a transaction: PgBouncer would leak a session lock.
    await database.transaction(async (lockTransaction) => {
      await lockTransaction.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
      await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    });
  } finally {
    await database.$client.end();
  }
}
